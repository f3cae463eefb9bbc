import { defineFeature } from '../../platform/feature';
import { monthFlows } from './month';
import { netWorthTrend } from './net-worth';
import { changeCategory, getTransaction, searchTransactions } from './transaction';

export const transactionsFeature = defineFeature({
  routes: {
    'GET /transactions': (call, { query }) => searchTransactions(call, query),
    'GET /transactions/month': (call, { query }) => monthFlows(call, query.month),
    'GET /transactions/net-worth': (call) => netWorthTrend(call),
    'GET /transactions/:id': (call, { params }) => getTransaction(call, params.id),
    'PUT /transactions/:id/category': (call, { params, body }) =>
      changeCategory(call, params.id, body),
  },
  preloadSummaries: ['GET /transactions/net-worth'],
});
