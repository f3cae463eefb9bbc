import { defineFeature } from '../../platform/feature';
import { listTransactions, monthOfCards, setTarget } from './spending';

export const cardsFeature = defineFeature({
  routes: {
    'GET /cards': (call, { query }) => monthOfCards(call, query.month),
    'PATCH /cards/:id': (call, { params, body }) => setTarget(call, params.id, body.monthlyTarget),
    'GET /cards/transactions': (call, { query }) => listTransactions(call, query),
  },
});
