import { setImmediate as nextTurn } from 'node:timers/promises';
import type { Category } from '@csf/contract/cards/categories';
import { groupBy } from '@csf/contract/group-by';
import { isRealDay } from '@csf/contract/input/day';
import { type HeldDay, type Line, linesOf } from '@csf/contract/ledger/lines';
import { ownNames } from '@csf/contract/ledger/own-moves';
import { daysBetween } from '@csf/contract/time/seoul';
import { categoriser, type CategoryEdit } from '@csf/contract/transactions/category-edits';
import type { Db } from '../../../platform/db/database';
import { AppError, found } from '../../../platform/errors';
import type { Account } from '../../../platform/members/member';
import type { Book, Ledger } from '../books';
import { loadEdits } from '../categories/repository';
import { mergeStored } from './merged';
import { loadDays } from './repository';

/** Opened between two turns of the event loop, so that a long read holds up nobody else. */
const ROWS_A_QUERY = 1_000;

export interface BookLine extends Line<Book> {
  /** Of a purchase. */
  category: Category | undefined;
  edit: CategoryEdit | undefined;
}

export interface DayOfLines {
  day: string;
  lines: BookLine[];
  /** Each account's and card's own rows, before a debit purchase is made one. */
  told: HeldDay<Book>[];
}

interface Wanted {
  /** Newest first. */
  days: readonly string[];
  books?: readonly Book[];
  /** About how many rows the reader will stop after. */
  rows?: number;
  edits?: CategoryEdit[];
}

function rowsADay(books: readonly Book[]): number {
  return books
    .flatMap(({ holdings }) => holdings)
    .reduce((sum, { covered, history }) => sum + history.transactionCount / (covered ? daysBetween(covered.from, covered.to) + 1 : 1), 0);
}

/** The transactions of each of these days that has any. A day is opened only when it is reached. */
export async function* everyDayOfLines(
  db: Db,
  member: Account,
  ledger: Ledger,
  { days, books = ledger.books, rows = ROWS_A_QUERY, edits }: Wanted,
): AsyncGenerator<DayOfLines> {
  if (days.length === 0 || books.length === 0) return;
  const bookOf = new Map(books.flatMap((book) => book.holdings.map(({ id }) => [id, book])));
  const names = ownNames(member.identity?.name ?? null, ledger.books);
  const cardIds = ledger.books.flatMap(({ id, facts }) => (facts.type === 'card' ? id : []));
  const categorise = categoriser(edits ?? (await loadEdits(db, member)), new Set(cardIds));
  const perDay = Math.max(rowsADay(books), 0.1);

  for (let start = 0, wanted = rows; start < days.length; wanted = ROWS_A_QUERY) {
    if (start > 0) await nextTurn();
    const chunk = days.slice(start, (start += Math.ceil(wanted / perDay)));
    const stored = await loadDays(db, [...bookOf.keys()], chunk);
    for (const [day, ofDay] of groupBy(stored, (row) => row.day)) {
      const byBook = groupBy(ofDay, ({ holdingId }) => bookOf.get(holdingId)?.id ?? '');
      const told = books.flatMap((book) => {
        const own = byBook.get(book.id);
        return own ? { book, entries: mergeStored(member, book.holdings, own) } : [];
      });
      const plain = linesOf(told, ledger.books, names);
      const categories = categorise(plain);
      const lines = plain.map((line) => ({ category: undefined, edit: undefined, ...line, ...categories.get(line) }));
      yield { day, lines, told };
    }
  }
}

/** By its own id, or by that of its row on the account that paid. */
export async function findLine(
  db: Db,
  member: Account,
  ledger: Ledger,
  id: string,
  edits?: CategoryEdit[],
): Promise<{ line: BookLine; day: BookLine[] }> {
  const [, day = ''] = id.split('_');
  if (/^\d{4}-\d\d-\d\d$/.test(day) && isRealDay(day)) {
    for await (const { lines } of everyDayOfLines(db, member, ledger, { days: [day], edits }))
      return { line: found(lines.find((line) => line.id === id || line.paidFrom?.id === id)), day: lines };
  }
  throw new AppError('not_found');
}
