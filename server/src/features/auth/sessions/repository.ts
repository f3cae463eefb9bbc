import { and, eq, inArray, isNull, lte, ne, or, type SQL, sql } from 'drizzle-orm';
import type { Db } from '../../../platform/db/database';
import { sessions, tokenPairs } from '../../../platform/tables';

export const EVERYONE = Symbol('everyone');

type SessionRow = typeof sessions.$inferSelect;

/** A member's sessions, or everyone's: all of them, unless narrowed. */
export interface Chosen {
  memberId: string | typeof EVERYONE;
  id?: string;
  exceptId?: string;
  deviceId?: string;
}

function isChosen({ memberId, id, exceptId, deviceId }: Chosen): SQL | undefined {
  return and(
    memberId === EVERYONE ? undefined : eq(sessions.memberId, memberId),
    id === undefined ? undefined : eq(sessions.id, id),
    exceptId === undefined ? undefined : ne(sessions.id, exceptId),
    deviceId === undefined ? undefined : eq(sessions.deviceId, deviceId),
  );
}

export async function insertSession(tx: Db, row: typeof sessions.$inferInsert): Promise<void> {
  await tx.insert(sessions).values(row);
}

export async function insertPair(tx: Db, row: typeof tokenPairs.$inferInsert): Promise<void> {
  await tx.insert(tokenPairs).values(row);
}

export async function findPair(
  db: Db,
  refreshHash: Buffer,
): Promise<typeof tokenPairs.$inferSelect | undefined> {
  const [pair] = await db.select().from(tokenPairs).where(eq(tokenPairs.refreshHash, refreshHash));
  return pair;
}

export async function lockSession(tx: Db, id: string): Promise<SessionRow | undefined> {
  const [session] = await tx.select().from(sessions).where(eq(sessions.id, id)).for('update');
  return session;
}

export async function updateSession(
  tx: Db,
  id: string,
  changes: Partial<SessionRow>,
): Promise<void> {
  await tx.update(sessions).set(changes).where(eq(sessions.id, id));
}

/** It gives the hashes, in hex, of the refresh tokens that devices may still hold. */
export async function deleteSessions(tx: Db, chosen: Chosen): Promise<string[]> {
  const isCurrent = or(
    eq(tokenPairs.id, sessions.lastUsedPairId),
    sql`${tokenPairs.parentId} is not distinct from ${sessions.lastUsedPairId}`,
  );
  const held = await tx
    .select({ refreshHash: tokenPairs.refreshHash })
    .from(sessions)
    .innerJoin(tokenPairs, eq(tokenPairs.sessionId, sessions.id))
    .where(and(isChosen(chosen), isCurrent));
  await tx.delete(sessions).where(isChosen(chosen));
  return held.map(({ refreshHash }) => Buffer.from(refreshHash).toString('hex'));
}

/** It says whether either token named a session. */
export async function deleteSessionByToken(
  db: Db,
  accessHash: Buffer,
  refreshHash: Buffer,
): Promise<boolean> {
  const named = db
    .select({ id: tokenPairs.sessionId })
    .from(tokenPairs)
    .where(or(eq(tokenPairs.accessHash, accessHash), eq(tokenPairs.refreshHash, refreshHash)));
  const ended = await db
    .delete(sessions)
    .where(inArray(sessions.id, named))
    .returning({ id: sessions.id });
  return ended.length > 0;
}

export function sessionsWithoutDevice(db: Db, memberId: string): Promise<{ id: string }[]> {
  return db
    .select({ id: sessions.id })
    .from(sessions)
    .where(and(eq(sessions.memberId, memberId), isNull(sessions.deviceId)));
}

export async function deleteExpired(db: Db, sessionsBy: Date, pairsBy: Date): Promise<void> {
  await db.delete(sessions).where(lte(sessions.expiresAt, sessionsBy));
  await db.delete(tokenPairs).where(lte(tokenPairs.accessExpiresAt, pairsBy));
}
