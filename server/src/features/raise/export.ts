import { defineExport, everyPage } from '../../platform/export-part';
import { loadFile } from './bonuses/repository';
import { bureausOn, recordsAt } from './model';
import { listRecorded } from './recorded/entries';
import { listRequests } from './requests/repository';
import { toRenewal } from './summary';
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
      const file = await loadFile(context.db, member);
      const bureaus = bureausOn(file).map((bureau) => {
        const { attempts, bonuses } = recordsAt(file, bureau);
        return { bureau, attempts, bonuses };
      });
      return [{ bureaus, renewal: file.renewal && toRenewal(file.renewal) }];
    },
  }),
];
