import { done, type RouteTable } from '../route';
import { user } from './schemas';

export const membersRoutes = {
  'GET /me': { summary: 'The signed-in account', access: 'signed_in', reply: user },
  'DELETE /me': {
    summary: 'Delete the account and all of its records',
    access: 'signed_in',
    reply: done,
  },
} satisfies RouteTable;
