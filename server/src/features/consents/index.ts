import { everyPage } from '../../platform/export-part';
import { defineFeature } from '../../platform/feature';
import { changeConsents } from './change';
import { consentHistory } from './repository';
import { consentChanges } from './tables';

export const consentsFeature = defineFeature({
  routes: {
    'GET /consents': ({ member }) => member.consents,
    'PUT /consents': (call, { body }) => changeConsents(call, body),
    'GET /consents/history': (call, { query }) => consentHistory(call, query),
  },
  exports: [
    {
      name: 'consentChanges',
      tables: [consentChanges],
      rows: (call) => everyPage(call, (query) => consentHistory(call, query)),
    },
  ],
});
