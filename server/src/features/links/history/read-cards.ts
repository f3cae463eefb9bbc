import { groupBy } from '@csf/contract/group-by';
import type { CardEvent } from '@csf/contract/ledger/card-events';
import { netAmountsOf, type Purchase, purchasesOf } from '@csf/contract/ledger/card-events';
import type { Page, PageQuery } from '@csf/contract/route';
import { addDays } from '@csf/contract/time/seoul';
import type { Context } from '../../../platform/context';
import { pageSize } from '../../../platform/db/paging';
import type { Account } from '../../../platform/members/member';
import { loadHoldings } from '../holdings/repository';
import { loadLinks } from '../repository';
import { periodOfMonths, readPlace } from './read-ledger';
import { type DayRow, loadPeriod, openDay } from './repository';

const DAYS_A_QUERY = 8;

export interface CardTransaction extends Omit<Purchase, 'key'> {
  id: string;
  cardId: string;
}

/** Net won spent with one card at one merchant. */
export type CardSpending = Pick<CardTransaction, 'cardId' | 'merchant' | 'amount'>;

interface MonthsQuery {
  fromMonth: string;
  toMonth: string;
  cardId?: string | undefined;
}

/** The member's cards by id, each with whether its merchants may be named. */
type Cards = Map<string, boolean>;

async function chooseCards(
  { db }: Context,
  member: Account,
  cardId: string | undefined,
): Promise<Cards> {
  const [links, holdings] = await Promise.all([loadLinks(db, member), loadHoldings(db, member)]);
  const named = new Set(links.filter(({ consent }) => consent.merchantNames).map(({ id }) => id));
  const cards = holdings.filter(
    ({ id, listing }) => listing.type === 'card' && id === (cardId ?? id),
  );
  return new Map(cards.map(({ id, linkId }) => [id, named.has(linkId)]));
}

function newestFirst(first: CardTransaction, second: CardTransaction): number {
  if (first.postedAt !== second.postedAt) return first.postedAt < second.postedAt ? 1 : -1;
  return first.id < second.id ? 1 : -1;
}

function transactionsOf(member: Account, cards: Cards, days: DayRow[]): CardTransaction[] {
  return days
    .flatMap((day) =>
      purchasesOf(openDay<CardEvent>(member, day)).map(({ key, merchant, ...purchase }) => ({
        ...purchase,
        id: `${day.holdingId}.${key}`,
        cardId: day.holdingId,
        merchant: cards.get(day.holdingId) ? merchant : null,
      })),
    )
    .sort(newestFirst);
}

/** What was spent in these Seoul months, by card and merchant. No other month is opened. */
export async function cardSpending(
  context: Context,
  member: Account,
  query: MonthsQuery,
): Promise<CardSpending[]> {
  const cards = await chooseCards(context, member, query.cardId);
  const days = await loadPeriod(
    context.db,
    [...cards.keys()],
    periodOfMonths(query.fromMonth, query.toMonth),
  );
  return [...groupBy(days, (day) => day.holdingId)].flatMap(([cardId, ownDays]) => {
    const sums = new Map<string | null, number>();
    for (const day of ownDays) {
      for (const { merchant, amount } of netAmountsOf(openDay<CardEvent>(member, day))) {
        const name = cards.get(cardId) ? merchant : null;
        sums.set(name, (sums.get(name) ?? 0) + amount);
      }
    }
    return [...sums].map(([merchant, amount]) => ({ cardId, merchant, amount }));
  });
}

/** One page of a month's purchases, newest first. Days are opened only until it is full. */
export async function cardTransactionPage(
  context: Context,
  member: Account,
  { month, cardId }: { month: string; cardId?: string | undefined },
  query: PageQuery,
): Promise<Page<CardTransaction>> {
  const size = pageSize(context, query);
  const after = readPlace(query.cursor);
  const cards = await chooseCards(context, member, cardId);
  const { from: first, to: last } = periodOfMonths(month, month);
  const items: CardTransaction[] = [];
  let place = '';

  let to = after && after.day < last ? after.day : last;
  for (; to >= first; to = addDays(to, -DAYS_A_QUERY)) {
    const start = addDays(to, 1 - DAYS_A_QUERY);
    const stored = await loadPeriod(context.db, [...cards.keys()], {
      from: start < first ? first : start,
      to,
    });
    for (const [day, rows] of groupBy(stored, (row) => row.day)) {
      const oldestFirst = transactionsOf(member, cards, rows).reverse();
      const unread = day === after?.day ? oldestFirst.slice(0, after.number) : oldestFirst;
      for (const [number, transaction] of [...unread.entries()].reverse()) {
        if (items.length === size) return { items, nextCursor: place };
        items.push(transaction);
        place = `${day}_${number}`;
      }
    }
  }
  return { items, nextCursor: null };
}
