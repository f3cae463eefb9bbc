import { groupBy } from '@csf/contract/group-by';
import {
  type CardEvent,
  entriesOfEvents,
  isAbroad,
  mergeEvents,
} from '@csf/contract/ledger/card-events';
import { balancesChain, withoutRepeats } from '@csf/contract/ledger/chain';
import type { Entry, Money, Period } from '@csf/contract/ledger/entries';
import { awaitsWon } from '@csf/contract/ledger/purchases';
import { sumOf } from '@csf/contract/sums';
import { addDays } from '@csf/contract/time/seoul';
import type { Db } from '../../../platform/db/database';
import type { Account } from '../../../platform/members/member';
import { ALL_TIME } from './merged';
import {
  countDays,
  type DayRow,
  deleteDays,
  loadDays,
  markLostDays,
  openDay,
  saveDays,
  sealDay,
} from './repository';

/** What an institution has just said of one holding. */
export interface Told<Row> {
  holdingId: string;
  rows: Row[];
  /** The days that it gave in full: a stored row of theirs that it left out was withdrawn. */
  whole: Period | null;
}

/** Days ready to be written, and how many rows they add to what is stored. */
export interface DayChanges {
  holdingId: string;
  /** A day with no rows is deleted. */
  days: DayRow[];
  added: number;
}

function total(days: { rowCount: number }[]): number {
  return sumOf(days, ({ rowCount }) => rowCount);
}

function isWithin(period: Period | null, day: string): boolean {
  return period !== null && period.from <= day && day <= period.to;
}

/** Of days that are whole. Entries are kept newest first, as they came. */
export function sealEntries(member: Account, holdingId: string, entries: Entry[]): DayRow[] {
  return [...groupBy(entries, (entry) => entry.day)].map(([day, rows]) =>
    sealDay(member, holdingId, day, withoutRepeats(rows)),
  );
}

/** An account's day is replaced whole. */
export async function ledgerDays(
  tx: Db,
  member: Account,
  { holdingId, rows, whole }: Told<DayRow>,
): Promise<DayChanges> {
  const fetched = new Set(rows.map(({ day }) => day));
  const ends = [...fetched, ...(whole ? [whole.from, whole.to] : [])].sort();
  const [from, to] = [ends[0], ends.at(-1)];
  const stored = from && to ? await countDays(tx, [holdingId], { from, to }) : [];
  const replaced = stored.filter(({ day }) => fetched.has(day) || isWithin(whole, day));
  const withdrawn = replaced.filter(({ day }) => !fetched.has(day));
  const days = [...rows, ...withdrawn.map(({ day }) => sealDay(member, holdingId, day, []))];
  return { holdingId, days, added: total(days) - total(replaced) };
}

/**
 * A card's event is filed under the day of its purchase, whenever it happens. A change to a
 * purchase from before the history begins has nothing to change.
 */
export async function cardDays(
  tx: Db,
  member: Account,
  { holdingId, rows, whole }: Told<CardEvent>,
  stream: { coveredFrom: string; isAbroad: boolean },
): Promise<DayChanges> {
  const covered = rows.filter((event) => event.approvedOn >= stream.coveredFrom);
  const fetched = groupBy(covered, (event) => event.approvedOn);
  const otherDays = [...fetched.keys()].filter((day) => !isWithin(whole, day));
  const stored = [
    ...(whole ? await loadDays(tx, [holdingId], whole) : []),
    ...(otherDays.length > 0 ? await loadDays(tx, [holdingId], otherDays) : []),
  ];
  const before = new Map(stored.map((row) => [row.day, openDay<CardEvent>(member, row)]));
  await markLostDays(tx, stored);
  const wasAskedFor = (event: CardEvent): boolean =>
    isAbroad(event) === stream.isAbroad &&
    isWithin(whole, event.day) &&
    isWithin(whole, event.approvedOn);

  const changes: DayChanges = { holdingId, days: [], added: 0 };
  for (const day of new Set([...fetched.keys(), ...before.keys()])) {
    const known = before.get(day) ?? [];
    if (!fetched.has(day) && !known.some(wasAskedFor)) continue;
    const lost = stored.find((row) => row.isLost && row.day === day);
    // A cancellation alone would pass for the whole of a lost day.
    if (lost && !isWithin(whole, day)) continue;
    const events = mergeEvents(known, fetched.get(day) ?? [], wasAskedFor);
    changes.days.push({
      ...sealDay(member, holdingId, day, events),
      awaitsWon: events.some(isAbroad) && entriesOfEvents(events).some(awaitsWon),
    });
    changes.added += events.length - (lost?.rowCount ?? known.length);
  }
  return changes;
}

export async function saveChanges(tx: Db, { holdingId, days }: DayChanges): Promise<void> {
  const emptied = days.filter(({ rowCount }) => rowCount === 0).map(({ day }) => day);
  await deleteDays(tx, holdingId, emptied);
  await saveDays(
    tx,
    days.filter(({ rowCount }) => rowCount > 0),
  );
}

/** Whether an account's rows from a day on follow from those before. Null when none is before. */
export async function chainsFrom(
  db: Db,
  member: Account,
  holdingId: string,
  from: string,
  balances: readonly Money[],
): Promise<boolean | null> {
  const [last] = await countDays(db, [holdingId], { ...ALL_TIME, to: addDays(from, -1) }, 1);
  if (!last) return null;
  const days = await loadDays(db, [holdingId], { ...ALL_TIME, from: last.day });
  const entries = days.map((row) => openDay<Entry>(member, row));
  return balancesChain(entries.at(-1) ?? [], entries.slice(0, -1).flat(), balances);
}
