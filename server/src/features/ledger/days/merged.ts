import { setImmediate as nextTurn } from 'node:timers/promises';
import { groupBy } from '@csf/contract/group-by';
import { type CardEvent, entriesOfEvents } from '@csf/contract/ledger/card-events';
import type { Entry, Period } from '@csf/contract/ledger/entries';
import { mergeDay } from '@csf/contract/ledger/merge-day';
import { lengthOf } from '@csf/contract/ledger/periods';
import { withMarks } from '@csf/contract/ledger/refunds';
import { sumOf } from '@csf/contract/sums';
import type { Db } from '../../../platform/db/database';
import type { Account } from '../../../platform/members/member';
import type { Book } from '../books';
import type { StoredHolding } from '../sources/repository';
import { countDays, type DayRow, loadDays, markLostDays, openDay } from './repository';

export const ALL_TIME: Period = { from: '1900-01-01', to: '9999-12-31' };
/** Opened between two turns of the event loop, so that a long read holds up nobody else. */
const ROWS_A_QUERY = 1_000;

export function idsOf(holdings: readonly StoredHolding[]): string[] {
  return holdings.map(({ id }) => id);
}

/** The rows that one holding gives for one day. A damaged day joins its `lostDays`. */
export function entriesOf(member: Account, holding: StoredHolding, row: DayRow): Entry[] {
  const entries = holding.hasEvents
    ? entriesOfEvents(openDay<CardEvent>(member, row))
    : openDay<Entry>(member, row);
  if (row.isLost && !holding.lostDays.includes(row.day)) holding.lostDays.push(row.day);
  return holding.hidesText ? entries.map(({ memo: _, ...entry }) => entry) : entries;
}

function netsRefundsOn({ hasEvents, covered }: StoredHolding, day: string): boolean {
  return Boolean(hasEvents && covered && covered.from <= day && day <= covered.to);
}

/** One day of one account, from the stored rows of its holdings. Each transaction is there once. */
export function mergeStored(
  member: Account,
  holdings: readonly StoredHolding[],
  rows: readonly DayRow[],
  open = entriesOf,
): Entry[] {
  const tellings = rows.flatMap((row) => {
    const holding = holdings.find(({ id }) => id === row.holdingId);
    return holding ? { source: holding.source, entries: open(member, holding, row) } : [];
  });
  const merged = withMarks(mergeDay(tellings), holdings[0]?.account?.lateRefunds ?? []);
  // The issuer has taken a refund off its purchase, so a file's row for it must not count again.
  const isNetted =
    holdings.length > 1 && holdings.some((each) => netsRefundsOn(each, rows[0]?.day ?? ''));
  if (!isNetted) return merged;
  const issuers = tellings.flatMap(({ source, entries }) => (source === 'link' ? entries : []));
  const isFilesRefund = ({ amount, time }: Entry): boolean =>
    amount > 0 && !issuers.some((own) => own.amount === amount && own.time === time);
  return merged.map((entry) => (isFilesRefund(entry) ? { ...entry, isSettled: true } : entry));
}

/** These days of an account, newest first, each with its rows newest first. */
export async function mergedDays(
  db: Db,
  member: Account,
  holdings: readonly StoredHolding[],
  days: string[] | Period,
): Promise<Map<string, Entry[]>> {
  const stored = await loadDays(db, idsOf(holdings), days);
  const byDay = [...groupBy(stored, ({ day }) => day)];
  const merged = new Map(byDay.map(([day, rows]) => [day, mergeStored(member, holdings, rows)]));
  await markLostDays(db, stored);
  return merged;
}

export interface BookDay extends Pick<Book, 'facts'> {
  book: Book;
  entries: Entry[];
}

function rowsADay(books: readonly Book[]): number {
  return sumOf(
    books.flatMap(({ holdings }) => holdings),
    ({ covered, history }) => history.transactionCount / (covered ? lengthOf(covered) : 1),
  );
}

/**
 * Each day's rows of these accounts and cards side by side, newest day first. A day is opened only
 * when it is reached, and the first query asks for about `firstRows` rows.
 */
export async function* everyDay(
  db: Db,
  member: Account,
  books: readonly Book[],
  wanted: string[] | Period,
  firstRows = ROWS_A_QUERY,
): AsyncGenerator<BookDay[]> {
  const bookOf = new Map(books.flatMap((book) => book.holdings.map(({ id }) => [id, book])));
  const ids = [...bookOf.keys()];
  const days = Array.isArray(wanted)
    ? wanted
    : (await countDays(db, ids, wanted)).map(({ day }) => day);
  const perDay = Math.max(rowsADay(books), 1);
  for (let start = 0; start < days.length;) {
    if (start > 0) await nextTurn();
    const end = start + Math.ceil((start === 0 ? firstRows : ROWS_A_QUERY) / perDay);
    const stored = await loadDays(db, ids, days.slice(start, end));
    start = end;
    for (const rows of groupBy(stored, ({ day }) => day).values()) {
      const byBook = groupBy(rows, ({ holdingId }) => bookOf.get(holdingId)?.id ?? '');
      const told = books.flatMap((book) => {
        const own = byBook.get(book.id);
        return own
          ? { book, facts: book.facts, entries: mergeStored(member, book.holdings, own) }
          : [];
      });
      await markLostDays(db, rows);
      yield told;
    }
  }
}
