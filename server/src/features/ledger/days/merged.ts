import { groupBy } from '@csf/contract/group-by';
import { type CardEvent, entriesOfEvents } from '@csf/contract/ledger/card-events';
import type { Entry, Period } from '@csf/contract/ledger/entries';
import { mergeDay } from '@csf/contract/ledger/merge-day';
import type { Db } from '../../../platform/db/database';
import type { Account } from '../../../platform/members/member';
import type { Book } from '../books';
import type { StoredHolding } from '../sources/repository';
import { countDays, type DayRow, loadDays, openDay } from './repository';

export const ALL_TIME: Period = { from: '1900-01-01', to: '9999-12-31' };
const DAYS_A_QUERY = 31;

export function idsOf(holdings: readonly StoredHolding[]): string[] {
  return holdings.map(({ id }) => id);
}

/** The rows that one holding gives for one day. */
export function entriesOf(member: Account, holding: StoredHolding, row: DayRow): Entry[] {
  const entries = holding.hasEvents
    ? entriesOfEvents(openDay<CardEvent>(member, row))
    : openDay<Entry>(member, row);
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
  const merged = mergeDay(tellings);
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
  const stored = groupBy(await loadDays(db, idsOf(holdings), days), ({ day }) => day);
  return new Map([...stored].map(([day, rows]) => [day, mergeStored(member, holdings, rows)]));
}

/** Every row of an account or a card, newest first, a few weeks at a time. */
export async function* everyEntry(
  db: Db,
  member: Account,
  { holdings }: Book,
  period = ALL_TIME,
): AsyncGenerator<Entry[]> {
  const days = (await countDays(db, idsOf(holdings), period)).map(({ day }) => day);
  for (let start = 0; start < days.length; start += DAYS_A_QUERY) {
    const merged = await mergedDays(db, member, holdings, days.slice(start, start + DAYS_A_QUERY));
    yield [...merged.values()].flat();
  }
}

export interface BookDay extends Pick<Book, 'facts'> {
  book: Book;
  entries: Entry[];
}

/** Each day's rows of these accounts and cards side by side, newest day first. */
export async function* everyDay(
  db: Db,
  member: Account,
  books: readonly Book[],
  period: Period,
): AsyncGenerator<BookDay[]> {
  const bookOf = new Map(books.flatMap((book) => book.holdings.map(({ id }) => [id, book])));
  const ids = [...bookOf.keys()];
  const days = (await countDays(db, ids, period)).map(({ day }) => day);
  for (let start = 0; start < days.length; start += DAYS_A_QUERY) {
    const stored = await loadDays(db, ids, days.slice(start, start + DAYS_A_QUERY));
    for (const rows of groupBy(stored, ({ day }) => day).values()) {
      const byBook = groupBy(rows, ({ holdingId }) => bookOf.get(holdingId)?.id ?? '');
      yield [...byBook.values()].flatMap((own) => {
        const book = bookOf.get(own[0]?.holdingId ?? '');
        if (!book) return [];
        return { book, facts: book.facts, entries: mergeStored(member, book.holdings, own) };
      });
    }
  }
}
