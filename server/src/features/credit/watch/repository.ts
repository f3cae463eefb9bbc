import { eq, inArray, lte, sql } from 'drizzle-orm';
import type { Db } from '../../../platform/db/database';
import type { Account } from '../../../platform/members/member';
import { watches } from '../tables';

/** Null while the watch is off. */
export async function nextCheckOf(db: Db, member: Account): Promise<Date | null> {
  const [row] = await db.select().from(watches).where(eq(watches.memberId, member.id));
  return row?.dueAt ?? null;
}

export async function insertWatch(tx: Db, member: Account, dueAt: Date): Promise<void> {
  await tx.insert(watches).values({ memberId: member.id, dueAt });
}

export async function deleteWatch(tx: Db, member: Account): Promise<void> {
  await tx.delete(watches).where(eq(watches.memberId, member.id));
}

/** Moves due watches on by whole days, so that each keeps its own time of day, and names them. */
export async function takeDueWatches(tx: Db, now: Date, limit: number): Promise<string[]> {
  const due = tx
    .select({ memberId: watches.memberId })
    .from(watches)
    .where(lte(watches.dueAt, now))
    .limit(limit)
    .for('update', { skipLocked: true });
  const lateBy = sql`extract(epoch from ${now.toISOString()}::timestamptz - ${watches.dueAt})`;
  const rows = await tx
    .update(watches)
    .set({ dueAt: sql`${watches.dueAt} + (floor(${lateBy} / 86400) + 1) * interval '24 hours'` })
    .where(inArray(watches.memberId, due))
    .returning({ memberId: watches.memberId });
  return rows.map(({ memberId }) => memberId);
}
