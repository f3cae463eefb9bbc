import { done, idParams, pageOf, pageQuery, type RouteTable } from '../route';
import { notice } from './schemas';

export const noticesRoutes = {
  'GET /notices': {
    summary: 'Notices not yet dismissed, newest first',
    access: 'member',
    query: pageQuery,
    reply: pageOf(notice),
  },
  'DELETE /notices/:id': {
    summary: 'Dismiss a notice',
    access: 'member',
    params: idParams,
    reply: done,
  },
} satisfies RouteTable;
