import { z } from 'zod';
import { assetTotals } from '../home/schemas';
import { id, idParams, month, pageOf, pageQuery, type RouteTable } from '../route';
import { account, accountTransaction } from './schemas';

export const accountsRoutes = {
  'GET /accounts': {
    summary: 'Linked accounts, with the totals of them all (null while nothing is linked)',
    access: 'member',
    query: pageQuery.extend({ linkId: id.optional() }),
    reply: pageOf(account).extend({ totals: assetTotals.nullable() }),
  },
  'GET /accounts/:id': {
    summary: 'One account',
    access: 'member',
    params: idParams,
    reply: account,
  },
  'PATCH /accounts/:id': {
    summary: "Leave an account, such as a group's, out of the totals, or put it back",
    access: 'member',
    params: idParams,
    body: z.object({ excluded: z.boolean() }),
    reply: account,
  },
  'GET /accounts/:id/transactions': {
    summary: "An account's history, newest first, of one month if given",
    access: 'member',
    params: idParams,
    query: pageQuery.extend({ month: month.optional() }),
    reply: pageOf(accountTransaction),
  },
} satisfies RouteTable;
