import { setImmediate as nextTurn } from 'node:timers/promises';
import { groupBy } from '@csf/contract/group-by';
import type { Entry } from '@csf/contract/ledger/entries';
import type { Candidates } from '@csf/contract/ledger/grouping';
import { compareRows, type RowLikeness } from '@csf/contract/ledger/likeness';
import type { Db } from '../../../platform/db/database';
import type { Account } from '../../../platform/members/member';
import type { StoredHolding } from '../sources/repository';
import { entriesOf, idsOf, mergeStored } from './merged';
import { type DayRow, indexDays, loadDays } from './repository';

/** Enough to tell two accounts apart, whatever the length of their histories. */
const DAYS_COMPARED = 12;
const DAYS_A_QUERY = 31;

/** Compares the rows of each pair on the latest days on which both have any. */
export async function compareCandidates(
  db: Db,
  member: Account,
  holdings: readonly StoredHolding[],
  candidates: Candidates[],
): Promise<(Candidates & { rows: RowLikeness })[]> {
  if (candidates.length === 0) return [];
  const keys = new Set(candidates.flatMap((pair) => pair.keys));
  const involved = holdings.filter(({ key }) => keys.has(key));
  const byKey = groupBy(involved, ({ key }) => key);
  const keyOf = new Map(involved.map(({ id, key }) => [id, key]));
  const index = groupBy(
    await indexDays(db, idsOf(involved)),
    (row) => keyOf.get(row.holdingId) ?? '',
  );
  const daysOf = new Map(
    [...index].map(([key, rows]) => [key, new Set(rows.map(({ day }) => day))]),
  );

  const opened = new Map<string, Entry[]>();
  async function open(key: string, days: string[]): Promise<Entry[][]> {
    const own = byKey.get(key) ?? [];
    const unopened = days.filter((day) => !opened.has(`${key} ${day}`));
    const stored = unopened.length > 0 ? await loadDays(db, idsOf(own), unopened) : [];
    for (const [day, rows] of groupBy(stored, (row) => row.day))
      opened.set(`${key} ${day}`, mergeStored(member, own, rows));
    return days.map((day) => opened.get(`${key} ${day}`) ?? []);
  }

  const compared = [];
  for (const pair of candidates) {
    const [key, otherKey] = pair.keys;
    const shared = [...(daysOf.get(key) ?? [])]
      .filter((day) => daysOf.get(otherKey)?.has(day))
      .slice(0, DAYS_COMPARED);
    const [ones, others] = [await open(key, shared), await open(otherKey, shared)];
    compared.push({ ...pair, rows: compareRows(ones.map((day, at) => [day, others[at] ?? []])) });
  }
  return compared;
}

export interface Repeats {
  /** The rows that merging the holdings takes away. */
  inAll: number;
  /** Of those, the ones that it takes away without the newcomers. */
  before: number;
}

/** Opens only the days that two of the holdings share. */
export async function countRepeats(
  db: Db,
  member: Account,
  holdings: readonly StoredHolding[],
  isNewcomer: (holding: StoredHolding) => boolean,
): Promise<Repeats> {
  const repeats = { inAll: 0, before: 0 };
  if (holdings.length < 2) return repeats;
  const earlier = holdings.filter((holding) => !isNewcomer(holding));
  const shared = [...groupBy(await indexDays(db, idsOf(holdings)), ({ day }) => day)]
    .filter(([, rows]) => rows.length > 1)
    .map(([day]) => day);
  for (let start = 0; start < shared.length; start += DAYS_A_QUERY) {
    const stored = await loadDays(db, idsOf(holdings), shared.slice(start, start + DAYS_A_QUERY));
    for (const rows of groupBy(stored, ({ day }) => day).values()) {
      const opened = new Map<DayRow, Entry[]>();
      const repeatsAmong = (some: readonly StoredHolding[]): number => {
        let told = 0;
        const merged = mergeStored(member, some, rows, (_, holding, row) => {
          const entries = opened.get(row) ?? entriesOf(member, holding, row);
          opened.set(row, entries);
          told += entries.length;
          return entries;
        });
        return told - merged.length;
      };
      const inAll = repeatsAmong(holdings);
      repeats.inAll += inAll;
      repeats.before += earlier.length === holdings.length ? inAll : repeatsAmong(earlier);
      await nextTurn();
    }
  }
  return repeats;
}
