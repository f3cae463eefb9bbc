import { z } from 'zod';
import { assetTotals } from '../home/schemas';
import { loan } from '../loans/schemas';
import { rowGaps } from '../freshness/schemas';
import { done, id, idParams, month, pageOf, pageQuery, type RouteTable } from '../route';
import { accountInput } from './input';
import { account, accountTransaction, pairingAnswer, pairingQuestion } from './schemas';

export const accountsRoutes = {
  'GET /accounts': {
    summary: 'Accounts from every source, with the totals (null while nothing is known)',
    access: 'member',
    query: pageQuery.extend({ linkId: id.optional() }),
    reply: pageOf(account).extend({
      totals: assetTotals.nullable(),
      /** The debts that no account stands for. */
      otherLoans: z.array(loan),
      questions: z.array(pairingQuestion),
    }),
  },
  'POST /accounts': {
    summary: 'Add an account or another asset by hand',
    access: 'member',
    body: accountInput,
    reply: account,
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
  'PUT /accounts/:id': {
    summary: 'Change a typed account',
    access: 'member',
    params: idParams,
    body: accountInput,
    reply: account,
  },
  'DELETE /accounts/:id': {
    summary: 'Delete a typed account. What another source says of it stays',
    access: 'member',
    params: idParams,
    reply: done,
  },
  'PATCH /accounts/:id': {
    summary: "Leave an account, such as a group's, out of the totals, or put it back",
    access: 'member',
    params: idParams,
    body: z.object({ excluded: z.boolean() }),
    reply: account,
  },
  'DELETE /accounts/:id/pairing': {
    summary: 'Take apart the accounts, or cards, that were joined in one. They become questions',
    access: 'member',
    params: idParams,
    reply: done,
  },
  'GET /accounts/:id/transactions': {
    summary: "An account's history, newest first, of one month if given",
    access: 'member',
    params: idParams,
    query: pageQuery.extend({ month: month.optional() }),
    reply: pageOf(accountTransaction).extend(rowGaps),
  },
} satisfies RouteTable;
