import { and, eq, inArray } from 'drizzle-orm';
import type { Db } from '../../../platform/db/database';
import type { Account } from '../../../platform/members/member';
import { historyCursors } from '../tables';
import { NO_PASS } from './cursor';

export type StoredCursor = typeof historyCursors.$inferSelect;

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

/** Makes the next sync read these assets' whole year again, over what is stored. */
export async function rewindCursors(tx: Db, holdingIds: string[]): Promise<void> {
  await tx
    .update(historyCursors)
    .set({ ...NO_PASS, coveredThrough: null, status: 'waiting' })
    .where(inArray(historyCursors.holdingId, holdingIds));
}
