import type { AccountTransaction } from '@csf/contract/accounts/schemas';
import type { Entry } from '@csf/contract/ledger/entries';
import { lineIds } from '@csf/contract/ledger/lines';
import type { Page } from '@csf/contract/route';
import { seoulInstant } from '@csf/contract/time/seoul';
import type { Db } from '../../../platform/db/database';
import type { Account } from '../../../platform/members/member';
import type { Book } from '../books';
import { ALL_TIME, idsOf, mergedDays } from './merged';
import { periodOfMonths, readPlace } from './places';
import { countDays } from './repository';

export interface AccountQuery {
  month: string | undefined;
  cursor: string | undefined;
  size: number;
}

export function presentEntry(accountId: string, entry: Entry): Omit<AccountTransaction, 'id'> {
  return {
    accountId,
    postedAt: seoulInstant(entry.day, entry.time).toISOString(),
    hasTime: entry.time !== undefined,
    type: entry.type,
    currency: entry.currency,
    amount: entry.amount,
    balance: entry.balance ?? null,
    interest: entry.interest ?? null,
    memo: entry.memo ?? null,
    note: entry.note ?? null,
    channel: entry.channel ?? null,
  };
}

/** Opens only the days that the page needs, so a page costs the same however long the history. */
export async function accountTransactionPage(
  db: Db,
  member: Account,
  { id, holdings }: Book,
  { month, cursor, size }: AccountQuery,
): Promise<Page<AccountTransaction>> {
  const after = readPlace(cursor);
  const { from, to } = month ? periodOfMonths(month, month) : ALL_TIME;
  const period = { from, to: after && after.day < to ? after.day : to };
  const unreadOf = (day: string, count: number): number =>
    day === after?.day ? Math.min(after.number, count) : count;

  const needed: string[] = [];
  let atLeast = 0;
  for (const { day, rowCount } of await countDays(db, idsOf(holdings), period, size + 2)) {
    if (atLeast > size) break;
    needed.push(day);
    atLeast += unreadOf(day, rowCount);
  }

  const items: AccountTransaction[] = [];
  let available = 0;
  for (const [day, entries] of await mergedDays(db, member, holdings, needed)) {
    const end = unreadOf(day, entries.length);
    const start = Math.max(0, end - (size - items.length));
    const shown = entries.toReversed().slice(start, end);
    const lineIdsOldestFirst = lineIds(id, entries).reverse();
    const rows = shown.map((entry, index) => ({
      ...presentEntry(id, entry),
      id: `${day}_${start + index}`,
      transactionId: lineIdsOldestFirst[start + index],
    }));
    items.push(...rows.reverse());
    available += end;
  }
  return { items, nextCursor: available > size ? (items.at(-1)?.id ?? null) : null };
}
