import type { Period } from '@csf/contract/ledger/entries';
import { and, between, desc, eq, inArray, min, sql, sum } from 'drizzle-orm';
import type { Db } from '../../../platform/db/database';
import type { Account } from '../../../platform/members/member';
import { historyCursors, historyDays } from '../tables';
import { NO_PASS } from './cursor';

export type StoredCursor = typeof historyCursors.$inferSelect;
export type DayRow = typeof historyDays.$inferSelect;

export function loadCursors(db: Db, member: Account, linkId?: string): Promise<StoredCursor[]> {
  const ofLink = linkId === undefined ? undefined : eq(historyCursors.linkId, linkId);
  return db
    .select()
    .from(historyCursors)
    .where(and(eq(historyCursors.memberId, member.id), ofLink));
}

export async function saveCursor(tx: Db, cursor: StoredCursor): Promise<void> {
  await tx
    .insert(historyCursors)
    .values(cursor)
    .onConflictDoUpdate({ target: [historyCursors.holdingId, historyCursors.stream], set: cursor });
}

/** Makes the next sync read these holdings' whole year again, over what is stored. */
export async function rewindCursors(tx: Db, holdingIds: string[]): Promise<void> {
  await tx
    .update(historyCursors)
    .set({ ...NO_PASS, coveredThrough: null, status: 'waiting' })
    .where(inArray(historyCursors.holdingId, holdingIds));
}

export async function countLinkRows(db: Db, member: Account, linkId: string): Promise<number> {
  const [counted] = await db
    .select({ total: sum(historyCursors.rowCount).mapWith(Number) })
    .from(historyCursors)
    .where(and(eq(historyCursors.memberId, member.id), eq(historyCursors.linkId, linkId)));
  return counted?.total ?? 0;
}

export function openDay<Row>(member: Account, { holdingId, day, sealed }: DayRow): Row[] {
  return member.vault.open<Row[]>(sealed, historyDays, `${holdingId}:${day}`);
}

export function sealDay<Row>(member: Account, holdingId: string, day: string, rows: Row[]): DayRow {
  const sealed = member.vault.seal(rows, historyDays, `${holdingId}:${day}`);
  return { holdingId, day, memberId: member.id, rowCount: rows.length, sealed };
}

/** Newest first. */
export function loadDays(db: Db, holdingId: string, days: string[]): Promise<DayRow[]> {
  return db
    .select()
    .from(historyDays)
    .where(and(eq(historyDays.holdingId, holdingId), inArray(historyDays.day, days)))
    .orderBy(desc(historyDays.day));
}

/** Newest first, without their contents. */
export function countDays(
  db: Db,
  holdingId: string,
  { from, to }: Period,
  limit: number,
): Promise<Pick<DayRow, 'day' | 'rowCount'>[]> {
  return db
    .select({ day: historyDays.day, rowCount: historyDays.rowCount })
    .from(historyDays)
    .where(and(eq(historyDays.holdingId, holdingId), between(historyDays.day, from, to)))
    .orderBy(desc(historyDays.day))
    .limit(limit);
}

export function loadPeriod(db: Db, holdingIds: string[], { from, to }: Period): Promise<DayRow[]> {
  return db
    .select()
    .from(historyDays)
    .where(and(inArray(historyDays.holdingId, holdingIds), between(historyDays.day, from, to)))
    .orderBy(desc(historyDays.day));
}

export async function firstStoredDay(db: Db, holdingIds: string[]): Promise<string | null> {
  const [first] = await db
    .select({ day: min(historyDays.day) })
    .from(historyDays)
    .where(inArray(historyDays.holdingId, holdingIds));
  return first?.day ?? null;
}

export async function saveDays(tx: Db, days: DayRow[]): Promise<void> {
  if (days.length === 0) return;
  await tx
    .insert(historyDays)
    .values(days)
    .onConflictDoUpdate({
      target: [historyDays.holdingId, historyDays.day],
      set: { rowCount: sql`excluded.row_count`, sealed: sql`excluded.sealed` },
    });
}
