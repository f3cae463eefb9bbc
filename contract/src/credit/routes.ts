import { done, idParams, pageOf, pageQuery, type RouteTable } from '../route';
import { scoreInput } from './input';
import { checkOutcome, creditDetail, ownScore, snapshot } from './schemas';

export const creditRoutes = {
  'GET /credit': {
    summary: 'Snapshots, history, reasons, loans and cards',
    access: 'member',
    reply: creditDetail,
  },
  'POST /credit/refresh': {
    summary: 'Ask the bureau, by a soft inquiry, and store a snapshot',
    access: 'member',
    needs: ['bureau'],
    reply: checkOutcome,
  },
  'GET /credit/snapshots': {
    summary: 'Every snapshot, newest first',
    access: 'member',
    query: pageQuery,
    reply: pageOf(snapshot),
  },
  'POST /credit/scores': {
    summary: 'Record a score that the member saw elsewhere. It is not a snapshot',
    access: 'member',
    body: scoreInput,
    reply: ownScore,
  },
  'PUT /credit/scores/:id': {
    summary: 'Change a typed score',
    access: 'member',
    params: idParams,
    body: scoreInput,
    reply: ownScore,
  },
  'DELETE /credit/scores/:id': {
    summary: 'Delete a typed or imported score',
    access: 'member',
    params: idParams,
    reply: done,
  },
} satisfies RouteTable;
