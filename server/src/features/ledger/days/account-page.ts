import type { AccountTransaction } from '@csf/contract/accounts/schemas';
import type { Entry } from '@csf/contract/ledger/entries';
import { lineIds } from '@csf/contract/ledger/lines';
import type { PageOfRows } from '@csf/contract/freshness/schemas';
import { seoulInstant } from '@csf/contract/time/seoul';
import type { Db } from '../../../platform/db/database';
import type { Account } from '../../../platform/members/member';
import type { Book } from '../books';
import { withLostDays } from '../lost';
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
  book: Book,
  { month, cursor, size }: AccountQuery,
): Promise<PageOfRows<AccountTransaction>> {
  const { id, holdings } = book;
  const after = readPlace(cursor);
  const { from, to } = month ? periodOfMonths(month, month) : ALL_TIME;
  const period = { from, to: after && after.day < to ? after.day : to };
  const unreadOf = (day: string, count: number): number =>
    day === after?.day ? Math.min(after.number, count) : count;

  const lost = holdings.flatMap(({ lostDays }) => lostDays);
  const needed: string[] = [];
  let atLeast = 0;
  for (const { day, rowCount } of await countDays(
    db,
    idsOf(holdings),
    period,
    size + 2 + lost.length,
  )) {
    if (atLeast > size) break;
    needed.push(day);
    if (!lost.includes(day)) atLeast += unreadOf(day, rowCount);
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
  // A day found damaged just now has left the page short.
  if (holdings.flatMap(({ lostDays }) => lostDays).length > lost.length)
    return accountTransactionPage(db, member, book, { month, cursor, size });
  const nextCursor = available > size ? (items.at(-1)?.id ?? null) : null;
  return withLostDays({ items, nextCursor }, [book], { from, to });
}
