import type { Category } from '@csf/contract/cards/categories';
import { isRealDay } from '@csf/contract/input/day';
import { type HeldDay, type Line, linesOf } from '@csf/contract/ledger/lines';
import { ownNames } from '@csf/contract/ledger/own-moves';
import { categoriser, type CategoryEdit } from '@csf/contract/transactions/category-edits';
import type { Db } from '../../../platform/db/database';
import { AppError, found } from '../../../platform/errors';
import type { Account } from '../../../platform/members/member';
import type { Book, Ledger } from '../books';
import { loadEdits } from '../categories/repository';
import { everyDay } from './merged';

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
  days: string[];
  books?: readonly Book[];
  /** About how many rows the reader will stop after. */
  rows?: number;
  edits?: CategoryEdit[];
}

/** The transactions of each of these days that has any. */
export async function* everyDayOfLines(
  db: Db,
  member: Account,
  ledger: Ledger,
  { days, books = ledger.books, rows, edits }: Wanted,
): AsyncGenerator<DayOfLines> {
  if (days.length === 0 || books.length === 0) return;
  const names = ownNames(member.identity?.name ?? null, ledger.books);
  const cardIds = ledger.books.flatMap(({ id, facts }) => (facts.type === 'card' ? id : []));
  const categorise = categoriser(edits ?? (await loadEdits(db, member)), new Set(cardIds));

  for await (const told of everyDay(db, member, books, days, rows)) {
    const plain = linesOf(told, ledger.books, names);
    const categories = categorise(plain);
    const lines = plain.map((line) => ({
      category: undefined,
      edit: undefined,
      ...line,
      ...categories.get(line),
    }));
    if (lines[0]) yield { day: lines[0].entry.day, lines, told };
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
      return {
        line: found(lines.find((line) => line.id === id || line.paidFrom?.id === id)),
        day: lines,
      };
  }
  throw new AppError('not_found');
}
