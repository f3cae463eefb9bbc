import { everyPage } from '../../platform/export-part';
import { defineFeature } from '../../platform/feature';
import { importFiles, undoImport } from './import-files';
import { hasImports, listImports } from './repository';
import { importSettings } from './settings';
import { imports } from './tables';

export const importsFeature = defineFeature({
  routes: {
    'POST /imports': (call, { body }) => importFiles(call, body),
    'GET /imports': ({ context, member }, { query }) => listImports(context, member, query),
    'DELETE /imports/:id': (call, { params }) => undoImport(call, params.id),
  },
  holdsRecordsOf: hasImports,
  settings: [importSettings],
  exports: [
    {
      name: 'imports',
      tables: [imports],
      rows: (call) => everyPage(call, (query) => listImports(call.context, call.member, query)),
    },
  ],
});
