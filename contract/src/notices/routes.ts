import { z } from 'zod';
import { done, id, idParams, pageOf, pageQuery, type RouteTable } from '../route';
import { notice } from './schemas';

export const noticesRoutes = {
  'GET /notices': {
    summary: 'Notices not yet dismissed, newest first',
    access: 'member',
    query: pageQuery,
    reply: pageOf(notice),
  },
  'PUT /notices/read': {
    summary: 'Say that a reply, a report or a result was read, which ends the notice of it',
    access: 'member',
    body: z.object({ targetId: id }),
    reply: z.object({ hadNotice: z.boolean() }),
  },
  'DELETE /notices/:id': {
    summary: 'Dismiss a notice',
    access: 'member',
    params: idParams,
    reply: done,
  },
} satisfies RouteTable;
