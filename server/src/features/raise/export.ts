import { defineExport, everyPage } from '../../platform/export-part';
import { loadFile } from './bonuses/file';
import { toRenewal } from './overview';
import { listRecorded } from './recorded/entries';
import { listRequests } from './requests/repository';
import { raiseFiles, raiseRequests } from './tables';

export const raiseExports = [
  defineExport({
    name: 'raises',
    tables: [raiseRequests],
    rows: (call) => everyPage(call, (query) => listRequests(call.context, call.member, query)),
  }),
  defineExport({
    name: 'recordedRaises',
    tables: [raiseFiles],
    rows: async (call) => (await listRecorded(call)).items,
  }),
  defineExport({
    name: 'raiseStanding',
    tables: [raiseFiles],
    async rows({ context, member }) {
      const { attempts, bonuses, renewal } = await loadFile(context.db, member);
      return [{ attempts, bonuses, renewal: renewal && toRenewal(renewal) }];
    },
  }),
];
