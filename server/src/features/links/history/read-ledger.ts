import type { AccountTransaction } from '@csf/contract/accounts/schemas';
import type { Entry, Period } from '@csf/contract/ledger/entries';
import type { Page } from '@csf/contract/route';
import { lastDayOfMonth, seoulInstant } from '@csf/contract/time/seoul';
import { z } from 'zod';
import type { Db } from '../../../platform/db/database';
import { AppError } from '../../../platform/errors';
import type { Account } from '../../../platform/members/member';
import { countDays, loadDays, openDay } from './repository';

const ALL_TIME: Period = { from: '1900-01-01', to: '9999-12-31' };

/** A row's place: its day, and its number within it from the oldest, which new rows never shift. */
const place = z.tuple([
  z.iso.date().refine((day) => day >= ALL_TIME.from),
  z.coerce.number<string>().int().min(0),
]);

export interface LedgerQuery {
  accountId: string;
  month: string | undefined;
  cursor: string | undefined;
  size: number;
  showMemos: boolean;
}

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

function toTransaction(query: LedgerQuery, entry: Entry, number: number): AccountTransaction {
  return {
    id: `${entry.day}_${number}`,
    accountId: query.accountId,
    postedAt: seoulInstant(entry.day, entry.time).toISOString(),
    hasTime: entry.time !== undefined,
    type: entry.type,
    currency: entry.currency,
    amount: entry.amount,
    balance: entry.balance ?? 0,
    interest: entry.interest ?? null,
    memo: (query.showMemos ? entry.memo : undefined) ?? null,
    channel: entry.channel ?? null,
  };
}

/** Opens only the days that the page needs, so a page costs the same however long the history. */
export async function readLedgerPage(
  db: Db,
  member: Account,
  query: LedgerQuery,
): Promise<Page<AccountTransaction>> {
  const after = readPlace(query.cursor);
  const { from, to } = query.month ? periodOfMonths(query.month, query.month) : ALL_TIME;
  const period = { from, to: after && after.day < to ? after.day : to };

  const unread = new Map<string, number>();
  let available = 0;
  for (const { day, rowCount } of await countDays(db, query.accountId, period, query.size + 2)) {
    if (available > query.size) break;
    const count = day === after?.day ? Math.min(after.number, rowCount) : rowCount;
    unread.set(day, count);
    available += count;
  }

  const items: AccountTransaction[] = [];
  for (const row of await loadDays(db, query.accountId, [...unread.keys()])) {
    const oldestFirst = openDay<Entry>(member, row).reverse();
    const end = unread.get(row.day) ?? 0;
    const start = Math.max(0, end - (query.size - items.length));
    const shown = oldestFirst
      .slice(start, end)
      .map((entry, index) => toTransaction(query, entry, start + index));
    items.push(...shown.reverse());
  }
  return { items, nextCursor: available > query.size ? (items.at(-1)?.id ?? null) : null };
}
