import { z } from 'zod';
import { id, idParams, month, pageOf, pageQuery, type RouteTable } from '../route';
import { card, cardTransaction, monthOfCards, targetChange } from './schemas';

export const cardsRoutes = {
  'GET /cards': {
    summary: 'Cards with their spending and targets, this month unless another is given',
    access: 'member',
    query: z.object({ month: month.optional() }),
    reply: monthOfCards,
  },
  'PATCH /cards/:id': {
    summary: "Set or remove a card's monthly target",
    access: 'member',
    params: idParams,
    body: targetChange,
    reply: card,
  },
  'GET /cards/transactions': {
    summary: "A month's purchases, newest first, of one card if given",
    access: 'member',
    query: pageQuery.extend({ month: month.optional(), cardId: id.optional() }),
    reply: pageOf(cardTransaction),
  },
} satisfies RouteTable;
