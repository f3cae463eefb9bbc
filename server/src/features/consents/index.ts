import { defineFeature } from '../../platform/feature';
import { changeConsents, consentHistory } from './service';

export const consentsFeature = defineFeature({
  routes: {
    'GET /consents': ({ member }) => member.consents,
    'PUT /consents': (call, { body }) => changeConsents(call, body),
    'GET /consents/history': (call, { query }) => consentHistory(call, query),
  },
});
