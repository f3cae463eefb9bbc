import { groupBy } from '@csf/contract/group-by';
import type { CardEvent } from '@csf/contract/ledger/card-events';
import { mergeEvents } from '@csf/contract/ledger/card-events';
import type { Entry } from '@csf/contract/ledger/entries';
import type { Db } from '../../../platform/db/database';
import type { Account } from '../../../platform/members/member';
import { countDays, type DayRow, loadDays, openDay, sealDay } from './repository';

/** Days ready to be written, and how many rows they add to what is stored. */
export interface DayChanges {
  days: DayRow[];
  added: number;
}

function total(days: { rowCount: number }[]): number {
  return days.reduce((sum, day) => sum + day.rowCount, 0);
}

/** A row that arrives mid-query can push a numbered row onto the next page as well. */
function withoutRepeats(entries: Entry[]): Entry[] {
  const seen = new Set<string>();
  return entries.filter(({ reference, time, currency, amount, balance }) => {
    if (reference === undefined) return true;
    const key = [reference, time, currency, amount, balance].join('|');
    return !seen.has(key) && seen.add(key);
  });
}

/** An account's day is replaced whole. Entries are kept newest first, as they came. */
export async function ledgerDays(
  tx: Db,
  member: Account,
  holdingId: string,
  entries: Entry[],
): Promise<DayChanges> {
  const [newest, oldest] = [entries[0], entries.at(-1)];
  if (!newest || !oldest) return { days: [], added: 0 };
  const fetched = groupBy(entries, (entry) => entry.day);
  const days = [...fetched].map(([day, rows]) =>
    sealDay(member, holdingId, day, withoutRepeats(rows)),
  );
  const stored = await countDays(tx, [holdingId], { from: oldest.day, to: newest.day });
  return { days, added: total(days) - total(stored.filter(({ day }) => fetched.has(day))) };
}

/**
 * A card's event is filed under the day of its purchase, whenever it happens. A change to a
 * purchase from before the history begins has nothing to change.
 */
export async function cardDays(
  tx: Db,
  member: Account,
  holdingId: string,
  events: CardEvent[],
  coveredFrom: string,
): Promise<DayChanges> {
  const covered = events.filter((event) => event.approvedOn >= coveredFrom);
  if (covered.length === 0) return { days: [], added: 0 };
  const fetched = groupBy(covered, (event) => event.approvedOn);
  const stored = await loadDays(tx, [holdingId], [...fetched.keys()]);
  const before = new Map(stored.map((row) => [row.day, openDay<CardEvent>(member, row)]));
  const days = [...fetched].map(([day, rows]) =>
    sealDay(member, holdingId, day, mergeEvents(before.get(day) ?? [], rows)),
  );
  return { days, added: total(days) - total(stored) };
}
