import { defineExport } from '../../platform/export-part';
import { hasOptedIn, loadSignedConsents } from './repository';
import { certificateSignIns, signedConsents } from './tables';

export const approvalsExports = [
  defineExport({
    name: 'signedConsents',
    tables: [signedConsents],
    rows: ({ context, member }) => loadSignedConsents(context.db, member),
  }),
  defineExport({
    name: 'certificateSignIn',
    tables: [certificateSignIns],
    rows: async ({ context, member }) => [{ enabled: await hasOptedIn(context.db, member) }],
  }),
];
