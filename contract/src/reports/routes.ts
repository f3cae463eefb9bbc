import { idParams, pageOf, pageQuery, type RouteTable } from '../route';
import { report } from './schemas';

export const reportsRoutes = {
  'GET /reports': {
    summary: "The member's reports, newest first",
    access: 'member',
    query: pageQuery,
    reply: pageOf(report),
  },
  'POST /reports': {
    summary: 'Check the score and request a report on it; only one can be open at a time',
    access: 'member',
    needs: ['agents', 'bureau'],
    reply: report,
  },
  'GET /reports/:id': {
    summary: 'A report, with its content once it is published',
    access: 'member',
    params: idParams,
    reply: report,
  },
} satisfies RouteTable;
