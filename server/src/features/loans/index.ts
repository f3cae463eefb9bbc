import { defineFeature } from '../../platform/feature';
import { listLoans } from './list';
import { addLoan, changeLoan, deleteLoan } from './typed';

export const loansFeature = defineFeature({
  routes: {
    'GET /loans': (call) => listLoans(call),
    'POST /loans': (call, { body }) => addLoan(call, body),
    'PUT /loans/:id': (call, { params, body }) => changeLoan(call, params.id, body),
    'DELETE /loans/:id': (call, { params }) => deleteLoan(call, params.id),
  },
  preloadSummaries: ['GET /loans'],
});
