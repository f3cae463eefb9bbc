import { groupBy } from '@csf/contract/group-by';
import type { Entry, Period } from '@csf/contract/ledger/entries';
import {
  awaitsWon,
  isSpending,
  notOnCards,
  type Purchase,
  purchasesOf,
  wonSpent,
} from '@csf/contract/ledger/purchases';
import type { Page } from '@csf/contract/route';
import { addDays } from '@csf/contract/time/seoul';
import type { Db } from '../../../platform/db/database';
import type { Account } from '../../../platform/members/member';
import type { Book, Ledger } from '../books';
import { idsOf, mergeStored } from './merged';
import { periodOfMonths, readPlace } from './places';
import { firstStoredDay, loadDays } from './repository';

const DAYS_A_QUERY = 8;

export interface CardTransaction extends Omit<Purchase, 'key'> {
  id: string;
  cardId: string;
}

/** Net won spent with one card at one merchant. */
export interface CardSpending extends Pick<
  CardTransaction,
  'cardId' | 'merchant' | 'trade' | 'amount'
> {
  /** A purchase abroad is not in the amount yet. */
  awaitsWon: boolean;
}

/** Every card whose rows some source gives, and every account whose file shows purchases. */
export function spendersIn({ books }: Ledger): Book[] {
  return books.filter(({ facts, holdings }) =>
    holdings.some((each) => (facts.type === 'card' ? each.source !== 'typed' : each.hasPurchases)),
  );
}

export function isDebitCardOf(account: Book, { facts, institutionId }: Book): boolean {
  return facts.type === 'card' && facts.kind === 'debit' && institutionId === account.institutionId;
}

/** Takes out of each account's rows the purchases that a card shows too. */
function countedOnce(day: Map<Book, Entry[]>): Map<Book, Entry[]> {
  const cards = [...day].filter(([{ facts }]) => facts.type === 'card');
  const rowsOf = (isChosen: (card: Book) => boolean): Entry[] =>
    cards.flatMap(([card, entries]) => (isChosen(card) ? entries : []));
  return new Map(
    [...day].map(([book, entries]) => {
      if (book.facts.type === 'card') return [book, entries];
      const own = rowsOf((card) => isDebitCardOf(book, card));
      const others = rowsOf((card) => !isDebitCardOf(book, card));
      return [book, notOnCards(entries, own, others)];
    }),
  );
}

/** Each day's rows by card, newest day first. A day is opened only when it is reached. */
async function* spendingDays(
  db: Db,
  member: Account,
  spenders: Book[],
  period: Period,
): AsyncGenerator<[string, Map<Book, Entry[]>]> {
  const bookOf = new Map(spenders.flatMap((book) => book.holdings.map(({ id }) => [id, book])));
  const stored = await loadDays(db, [...bookOf.keys()], period);
  for (const [day, rows] of groupBy(stored, (row) => row.day)) {
    const merged = new Map<Book, Entry[]>();
    for (const own of groupBy(rows, ({ holdingId }) => bookOf.get(holdingId)?.id ?? '').values()) {
      const book = bookOf.get(own[0]?.holdingId ?? '');
      if (book) merged.set(book, mergeStored(member, book.holdings, own));
    }
    yield [day, countedOnce(merged)];
  }
}

/** An account's purchases depend on the cards', but a card's on nothing else. */
function neededFor(ledger: Ledger, cardId: string | undefined): Book[] {
  const spenders = spendersIn(ledger);
  const chosen = spenders.find(({ id }) => id === cardId);
  return chosen?.facts.type === 'card' ? [chosen] : spenders;
}

/** What was spent in these Seoul months, by card and merchant. No other month is opened. */
export async function cardSpending(
  db: Db,
  member: Account,
  ledger: Ledger,
  query: { fromMonth: string; toMonth: string; cardId?: string | undefined },
): Promise<CardSpending[]> {
  const period = periodOfMonths(query.fromMonth, query.toMonth);
  const sums = new Map<string, CardSpending>();
  for await (const [, day] of spendingDays(db, member, neededFor(ledger, query.cardId), period)) {
    for (const [{ id: cardId }, entries] of day) {
      if (cardId !== (query.cardId ?? cardId)) continue;
      for (const entry of entries.filter(isSpending)) {
        const { memo: merchant = null, trade = null } = entry;
        const key = `${cardId} ${trade} ${merchant}`;
        const sum = sums.get(key) ?? { cardId, merchant, trade, amount: 0, awaitsWon: false };
        sum.amount += wonSpent(entry);
        sum.awaitsWon ||= awaitsWon(entry);
        sums.set(key, sum);
      }
    }
  }
  return [...sums.values()];
}

function oldestFirst(first: CardTransaction, second: CardTransaction): number {
  if (first.postedAt !== second.postedAt) return first.postedAt < second.postedAt ? -1 : 1;
  return first.id < second.id ? -1 : 1;
}

function transactionsOf(day: Map<Book, Entry[]>, only: string | undefined): CardTransaction[] {
  return [...day]
    .filter(([{ id }]) => id === (only ?? id))
    .flatMap(([{ id: cardId }, entries]) =>
      purchasesOf(entries).map(({ key, ...rest }) => ({ ...rest, id: `${cardId}.${key}`, cardId })),
    )
    .sort(oldestFirst);
}

/** One page of a month's purchases, newest first. Days are opened only until it is full. */
export async function cardTransactionPage(
  db: Db,
  member: Account,
  ledger: Ledger,
  query: { month: string; cardId?: string | undefined; cursor?: string | undefined; size: number },
): Promise<Page<CardTransaction>> {
  const after = readPlace(query.cursor);
  const spenders = neededFor(ledger, query.cardId);
  const { from: first, to: last } = periodOfMonths(query.month, query.month);
  const items: CardTransaction[] = [];
  let place = '';
  let to = after && after.day < last ? after.day : last;
  for (; to >= first; to = addDays(to, -DAYS_A_QUERY)) {
    const start = addDays(to, 1 - DAYS_A_QUERY);
    const period = { from: start < first ? first : start, to };
    for await (const [day, byCard] of spendingDays(db, member, spenders, period)) {
      const all = transactionsOf(byCard, query.cardId);
      const unread = day === after?.day ? all.slice(0, after.number) : all;
      for (const [number, transaction] of [...unread.entries()].reverse()) {
        if (items.length === query.size) return { items, nextCursor: place };
        items.push(transaction);
        place = `${day}_${number}`;
      }
    }
  }
  return { items, nextCursor: null };
}

/** The earliest day with a row on any card. */
export async function firstCardDay(db: Db, ledger: Ledger): Promise<string | null> {
  const holdingIds = spendersIn(ledger).flatMap(({ holdings }) => idsOf(holdings));
  return (await firstStoredDay(db, holdingIds)) ?? null;
}
