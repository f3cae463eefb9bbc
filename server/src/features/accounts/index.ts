import { defineFeature } from '../../platform/feature';
import { excludeAccount, pairAccounts } from './edit';
import { getAccount, listAccounts, listTransactions } from './read';

export const accountsFeature = defineFeature({
  routes: {
    'GET /accounts': (call, { query }) => listAccounts(call, query),
    'PUT /accounts/pairing': (call, { body }) => pairAccounts(call, body),
    'GET /accounts/:id': (call, { params }) => getAccount(call, params.id),
    'PATCH /accounts/:id': (call, { params, body }) =>
      excludeAccount(call, params.id, body.excluded),
    'GET /accounts/:id/transactions': listTransactions,
  },
  preloadSummaries: ['GET /accounts', 'GET /accounts/:id'],
});
