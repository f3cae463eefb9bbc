import { pageOf, pageQuery, type RouteTable } from '../route';
import { checkOutcome, creditDetail, snapshot } from './schemas';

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
} satisfies RouteTable;
