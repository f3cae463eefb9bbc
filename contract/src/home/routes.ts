import type { RouteTable } from '../route';
import { home } from './schemas';

export const homeRoutes = {
  'GET /home': { summary: 'Everything that Home shows', access: 'member', reply: home },
} satisfies RouteTable;
