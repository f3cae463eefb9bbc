import { z } from 'zod';
import { rowGaps } from '../freshness/schemas';
import { month, pageOf, pageQuery, type RouteTable } from '../route';
import { categoryChange, monthFlows, netWorthTrend, searchFilter, transaction } from './schemas';

const params = z.object({ id: z.string().max(100) });

export const transactionsRoutes = {
  'GET /transactions': {
    summary: 'Search every account and card, newest first',
    access: 'member',
    query: pageQuery.extend(searchFilter.shape),
    reply: pageOf(transaction).extend(rowGaps),
  },
  'GET /transactions/month': {
    summary:
      'Money in, money out and regular costs of a month, the latest known unless given, and the one before',
    access: 'member',
    query: z.object({ month: month.optional() }),
    reply: monthFlows,
  },
  'GET /transactions/net-worth': {
    summary: "Net worth over twelve months, from the history's balances",
    access: 'member',
    reply: netWorthTrend,
  },
  'GET /transactions/:id': {
    summary: 'One transaction',
    access: 'member',
    params,
    reply: transaction,
  },
  'PUT /transactions/:id/category': {
    summary: "Change a purchase's category, once or for its merchant",
    access: 'member',
    params,
    body: categoryChange,
    reply: transaction,
  },
} satisfies RouteTable;
