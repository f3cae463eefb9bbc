import { done, idParams, type RouteTable } from '../route';

export const noticesRoutes = {
  'DELETE /notices/:id': {
    summary: 'Dismiss a notice',
    access: 'member',
    params: idParams,
    reply: done,
  },
} satisfies RouteTable;
