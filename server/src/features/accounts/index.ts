import { defineFeature } from '../../platform/feature';
import { getAccount, listAccounts, listTransactions, setExcluded } from './service';

export const accountsFeature = defineFeature({
  routes: {
    'GET /accounts': (call, { query }) => listAccounts(call, query),
    'GET /accounts/:id': (call, { params }) => getAccount(call, params.id),
    'PATCH /accounts/:id': (call, { params, body }) => setExcluded(call, params.id, body.excluded),
    'GET /accounts/:id/transactions': listTransactions,
  },
  preloadSummaries: ['GET /accounts'],
});
