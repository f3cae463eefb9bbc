import type { Period } from '@csf/contract/ledger/entries';
import { lengthOf } from '@csf/contract/ledger/periods';
import type { Page } from '@csf/contract/route';
import { addDays, lastDayOfMonth } from '@csf/contract/time/seoul';
import { z } from 'zod';
import { AppError } from '../../../platform/errors';
import { ALL_TIME } from './merged';

/** A row's place: its day, and its number within it from the oldest, which new rows never shift. */
const place = z.tuple([
  z.iso.date().refine((day) => day >= ALL_TIME.from),
  z.coerce.number<string>().int().min(0),
]);

export function readPlace(cursor: string | undefined): { day: string; number: number } | undefined {
  if (!cursor) return undefined;
  const parts = place.safeParse(cursor.split('_')).data;
  if (!parts) throw new AppError('invalid_input', { field: 'cursor' });
  return { day: parts[0], number: parts[1] };
}

export function periodOfMonths(fromMonth: string, toMonth: string): Period {
  // PostgreSQL has no year 0, and the calendar arithmetic has no year 10000.
  const from = fromMonth < '1900' ? ALL_TIME.from : `${fromMonth}-01`;
  if (toMonth < '1900') return { from, to: ALL_TIME.from };
  return { from, to: toMonth === '9999-12' ? ALL_TIME.to : lastDayOfMonth(toMonth) };
}

/** Newest first. For a period of a month or so. */
export function daysOf(period: Period): string[] {
  return Array.from({ length: lengthOf(period) }, (_, back) => addDays(period.to, -back));
}

/**
 * Fills a page from days that come newest first, each with its items oldest first. Only the items
 * on the page are made.
 */
export async function pageOfDays<Row, Item>(
  days: AsyncIterable<[day: string, rows: Row[]]>,
  { after, size }: { after: ReturnType<typeof readPlace>; size: number },
  toItem: (row: Row) => Item,
): Promise<Page<Item>> {
  const items: Item[] = [];
  let place = '';
  for await (const [day, rows] of days) {
    const unread = day === after?.day ? rows.slice(0, after.number) : rows;
    for (const [number, row] of [...unread.entries()].reverse()) {
      if (items.length === size) return { items, nextCursor: place };
      items.push(toItem(row));
      place = `${day}_${number}`;
    }
  }
  return { items, nextCursor: null };
}
