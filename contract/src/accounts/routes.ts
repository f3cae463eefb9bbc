import { z } from 'zod';
import { assetTotals } from '../home/schemas';
import { done, id, idParams, month, pageOf, pageQuery, type RouteTable } from '../route';
import { account, accountTransaction, pairingAnswer, pairingQuestion } from './schemas';

export const accountsRoutes = {
  'GET /accounts': {
    summary: 'Accounts from every source, with the totals (null while nothing is known)',
    access: 'member',
    query: pageQuery.extend({ linkId: id.optional() }),
    reply: pageOf(account).extend({
      totals: assetTotals.nullable(),
      questions: z.array(pairingQuestion),
    }),
  },
  'PUT /accounts/pairing': {
    summary: 'Say whether two accounts, or two cards, are one',
    access: 'member',
    body: pairingAnswer,
    reply: done,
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
