import { z } from 'zod';
import { rowGaps } from '../freshness/schemas';
import { done, id, idParams, month, pageOf, pageQuery, type RouteTable } from '../route';
import { listedCard } from './held-card';
import { cardInput } from './input';
import { card, cardTransaction, monthOfCards, targetChange } from './schemas';

export const cardsRoutes = {
  'GET /cards': {
    summary: 'Cards with their spending and targets, this month unless another is given',
    access: 'member',
    query: z.object({ month: month.optional() }),
    reply: monthOfCards,
  },
  'POST /cards': {
    summary: "Add a credit card's limit and use by hand. `GET /credit` lists it",
    access: 'member',
    body: cardInput,
    reply: listedCard,
  },
  'PUT /cards/:id': {
    summary: 'Change a typed card',
    access: 'member',
    params: idParams,
    body: cardInput,
    reply: listedCard,
  },
  'DELETE /cards/:id': {
    summary: 'Delete a typed card. What another source says of it stays',
    access: 'member',
    params: idParams,
    reply: done,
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
    reply: pageOf(cardTransaction).extend(rowGaps),
  },
} satisfies RouteTable;
