import type { Period } from '@csf/contract/ledger/entries';
import { and, between, desc, eq, gte, inArray, max, min, not, sql } from 'drizzle-orm';
import type { Db } from '../../../platform/db/database';
import type { Account } from '../../../platform/members/member';
import { dropDigestsOf } from '../months/repository';
import { historyDays, ledgerHoldings } from '../tables';

export type DayRow = typeof historyDays.$inferSelect;

/** A damaged day gives no rows, and is flagged for `markLostDays`. */
export function openDay<Row>(member: Account, row: DayRow): Row[] {
  const rows = member.vault.openIfIntact<Row[]>(
    row.sealed,
    historyDays,
    `${row.holdingId}:${row.day}`,
  );
  row.isLost = !rows;
  return rows ?? [];
}

/** Lets readers that do not open these days know of their loss. One written anew since is left alone. */
export async function markLostDays(db: Db, opened: readonly DayRow[]): Promise<void> {
  for (const { holdingId, day, sealed } of opened.filter(({ isLost }) => isLost)) {
    const isSame = and(
      eq(historyDays.holdingId, holdingId),
      eq(historyDays.day, day),
      eq(historyDays.sealed, sealed),
    );
    await db
      .update(historyDays)
      .set({ isLost: true })
      .where(and(isSame, not(historyDays.isLost)));
  }
}

export async function holdingsWithLostDays(
  db: Db,
  holdingIds: string[],
  since: string,
): Promise<string[]> {
  const rows = await db
    .selectDistinct({ id: historyDays.holdingId })
    .from(historyDays)
    .where(
      and(
        inArray(historyDays.holdingId, holdingIds),
        historyDays.isLost,
        gte(historyDays.day, since),
      ),
    );
  return rows.map(({ id }) => id);
}

export function sealDay<Row>(member: Account, holdingId: string, day: string, rows: Row[]): DayRow {
  const sealed = member.vault.seal(rows, historyDays, `${holdingId}:${day}`);
  return {
    holdingId,
    day,
    memberId: member.id,
    rowCount: rows.length,
    awaitsWon: false,
    isLost: false,
    sealed,
  };
}

/** Newest first. */
export function loadDays(db: Db, holdingIds: string[], days: string[] | Period): Promise<DayRow[]> {
  const ofDays = Array.isArray(days)
    ? inArray(historyDays.day, days)
    : between(historyDays.day, days.from, days.to);
  return db
    .select()
    .from(historyDays)
    .where(and(inArray(historyDays.holdingId, holdingIds), ofDays))
    .orderBy(desc(historyDays.day));
}

/** Newest first, without their contents. Of several holdings, the count is the largest. */
export function countDays(
  db: Db,
  holdingIds: string[],
  { from, to }: Period,
  limit = Number.MAX_SAFE_INTEGER,
): Promise<Pick<DayRow, 'day' | 'rowCount'>[]> {
  return db
    .select({ day: historyDays.day, rowCount: max(historyDays.rowCount).mapWith(Number) })
    .from(historyDays)
    .where(and(inArray(historyDays.holdingId, holdingIds), between(historyDays.day, from, to)))
    .groupBy(historyDays.day)
    .orderBy(desc(historyDays.day))
    .limit(limit);
}

export function dayCountOf(db: Db, holdingIds: string[]): Promise<number> {
  return db.$count(historyDays, inArray(historyDays.holdingId, holdingIds));
}

/** Which holding has rows on which day, newest first. */
export function indexDays(
  db: Db,
  holdingIds: string[],
): Promise<Pick<DayRow, 'holdingId' | 'day'>[]> {
  return db
    .select({ holdingId: historyDays.holdingId, day: historyDays.day })
    .from(historyDays)
    .where(inArray(historyDays.holdingId, holdingIds))
    .orderBy(desc(historyDays.day));
}

/** Asked of each holding apart, which costs one step of the index however long its history. */
export async function firstStoredDay(db: Db, holdingIds: string[]): Promise<string | null> {
  const ofHolding = db
    .select({ day: min(historyDays.day) })
    .from(historyDays)
    .where(sql`${historyDays.holdingId} = holding.id`);
  const [first] = await db
    .select({ day: sql<string | null>`min(${ofHolding})::text` })
    .from(sql`unnest(${`{${holdingIds.join()}}`}::uuid[]) as holding (id)`);
  return first?.day ?? null;
}

/** The months in which the member has any row, newest first. */
export async function storedMonths(
  db: Db,
  memberId: string,
  { from, to }: Period,
): Promise<string[]> {
  const days = await db
    .selectDistinct({ day: historyDays.day })
    .from(historyDays)
    .where(and(eq(historyDays.memberId, memberId), between(historyDays.day, from, to)))
    .orderBy(desc(historyDays.day));
  return [...new Set(days.map(({ day }) => day.slice(0, 7)))];
}

export async function firstDayAwaitingWon(db: Db, holdingId: string): Promise<string | null> {
  const [first] = await db
    .select({ day: min(historyDays.day) })
    .from(historyDays)
    .where(and(eq(historyDays.holdingId, holdingId), historyDays.awaitsWon));
  return first?.day ?? null;
}

export async function deleteDays(tx: Db, holdingId: string, days: string[]): Promise<void> {
  if (days.length === 0) return;
  const gone = await tx
    .delete(historyDays)
    .where(and(eq(historyDays.holdingId, holdingId), inArray(historyDays.day, days)))
    .returning({ memberId: historyDays.memberId, day: historyDays.day });
  await dropDigestsOf(tx, gone);
}

/** Deletes the days of those of these holdings that the ledger does not have. */
export async function deleteUnheldDays(tx: Db, holdingIds: string[]): Promise<void> {
  const held = await tx
    .select({ id: ledgerHoldings.id })
    .from(ledgerHoldings)
    .where(inArray(ledgerHoldings.id, holdingIds));
  const unheld = holdingIds.filter((id) => !held.some((holding) => holding.id === id));
  await tx.delete(historyDays).where(inArray(historyDays.holdingId, unheld));
}

export async function saveDays(tx: Db, days: DayRow[]): Promise<void> {
  if (days.length === 0) return;
  await dropDigestsOf(tx, days);
  await writeDays(tx, days);
}

/** Leaves the digests alone, so it is only for a holding that the ledger does not have yet. */
export async function writeDays(tx: Db, days: DayRow[]): Promise<void> {
  const contents = Buffer.concat(days.map(({ sealed }) => sealed));
  let start = 1;
  const listed = days.map(({ sealed: { length: size }, ...row }) => {
    start += size;
    return { ...row, start: start - size, size };
  });
  // Two parameters, since seven for each day took a third of the statement's time.
  await tx.execute(sql`
    insert into ${historyDays} (holding_id, day, member_id, row_count, awaits_won, sealed)
    select "holdingId", day, "memberId", "rowCount", "awaitsWon",
      substring(${contents}::bytea from start for size)
    from json_to_recordset(${JSON.stringify(listed)}::text::json) as listed (
      "holdingId" uuid, day date, "memberId" uuid, "rowCount" int, "awaitsWon" boolean,
      start int, size int)
    on conflict (holding_id, day) do update set
      row_count = excluded.row_count, awaits_won = excluded.awaits_won,
      is_lost = false, sealed = excluded.sealed`);
}
