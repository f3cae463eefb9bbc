import { defineFeature } from '../../platform/feature';
import { excludeAccount, pairAccounts, unpairAccount } from './edit';
import { getAccount, listAccounts, listTransactions } from './read';
import { deleteAccount, saveAccount } from './typed';

export const accountsFeature = defineFeature({
  routes: {
    'GET /accounts': (call, { query }) => listAccounts(call, query),
    'POST /accounts': (call, { body }) => saveAccount(call, body),
    'PUT /accounts/pairing': (call, { body }) => pairAccounts(call, body),
    'GET /accounts/:id': (call, { params }) => getAccount(call, params.id),
    'PUT /accounts/:id': (call, { params, body }) => saveAccount(call, body, params.id),
    'DELETE /accounts/:id': (call, { params }) => deleteAccount(call, params.id),
    'PATCH /accounts/:id': (call, { params, body }) =>
      excludeAccount(call, params.id, body.excluded),
    'DELETE /accounts/:id/pairing': (call, { params }) => unpairAccount(call, params.id),
    'GET /accounts/:id/transactions': listTransactions,
  },
  preloadSummaries: ['GET /accounts', 'GET /accounts/:id'],
});
