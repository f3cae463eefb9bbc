import { defineFeature } from '../../platform/feature';
import { listTransactions, monthOfCards, setTarget } from './spending';
import { deleteCard, saveCard } from './typed';

export const cardsFeature = defineFeature({
  routes: {
    'GET /cards': (call, { query }) => monthOfCards(call, query.month),
    'POST /cards': (call, { body }) => saveCard(call, body),
    'PUT /cards/:id': (call, { params, body }) => saveCard(call, body, params.id),
    'DELETE /cards/:id': (call, { params }) => deleteCard(call, params.id),
    'PATCH /cards/:id': (call, { params, body }) => setTarget(call, params.id, body.monthlyTarget),
    'GET /cards/transactions': (call, { query }) => listTransactions(call, query),
  },
});
