import { z } from 'zod';
import { pageOf, won, type RouteTable } from '../route';
import { managedLoan } from './schemas';

export const loansRoutes = {
  'GET /loans': {
    summary: 'Every loan that the bureau or a linked institution knows, overdue ones first',
    access: 'member',
    reply: pageOf(managedLoan).extend({
      outstanding: won,
      /** False until the first score check, so an empty list may only mean that none is known. */
      bureauChecked: z.boolean(),
    }),
  },
} satisfies RouteTable;
