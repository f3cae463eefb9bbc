import { z } from 'zod';
import { freshness } from '../freshness/schemas';
import { done, idParams, pageOf, won, type RouteTable } from '../route';
import { loanInput } from './input';
import { managedLoan } from './schemas';

export const loansRoutes = {
  'GET /loans': {
    summary: 'Every open loan that any source knows, overdue ones first',
    access: 'member',
    reply: pageOf(managedLoan).extend({
      outstanding: won,
      freshness,
      /** False until the first score check, so an empty list may only mean that none is known. */
      bureauChecked: z.boolean(),
    }),
  },
  'POST /loans': {
    summary: 'Add a loan by hand. One that another source knows too still counts once',
    access: 'member',
    body: loanInput,
    reply: managedLoan,
  },
  'PUT /loans/:id': {
    summary: 'Change a typed loan, or correct one that only a file knows',
    access: 'member',
    params: idParams,
    body: loanInput,
    reply: managedLoan,
  },
  'DELETE /loans/:id': {
    summary: 'Delete a typed loan, or close one that only a file knows',
    access: 'member',
    params: idParams,
    reply: done,
  },
} satisfies RouteTable;
