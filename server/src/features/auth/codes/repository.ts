import { and, eq, gt, isNull, lte, type SQL } from 'drizzle-orm';
import type { Context } from '../../../platform/context';
import type { Db } from '../../../platform/db/database';
import { challenges, type ChallengeSecret } from '../tables';

export interface Challenge extends ChallengeSecret {
  sentAt: Date;
}

/** An account's verification or new number, one of its sign-ins, or a password reset. */
export type ChallengeOwner =
  { memberId: string; signInId?: string } | { resetId: string; memberId?: undefined };

function idOf(owner: ChallengeOwner): string {
  return owner.memberId === undefined ? owner.resetId : (owner.signInId ?? owner.memberId);
}

function rowOf(owner: ChallengeOwner): SQL | undefined {
  const { id, memberId } = challenges;
  return and(eq(id, idOf(owner)), owner.memberId ? eq(memberId, owner.memberId) : isNull(memberId));
}

export async function storeChallenge(
  context: Context,
  tx: Db,
  owner: ChallengeOwner,
  { sentAt, ...secret }: Challenge,
): Promise<void> {
  const id = idOf(owner);
  const row = { sentAt, sealed: context.keys.service.seal(secret, challenges, id) };
  await tx
    .insert(challenges)
    .values({ id, memberId: owner.memberId, ...row })
    .onConflictDoUpdate({ target: challenges.id, set: row });
}

export async function findChallenge(
  context: Context,
  db: Db,
  owner: ChallengeOwner,
): Promise<Challenge | undefined> {
  const [row] = await db.select().from(challenges).where(rowOf(owner)).for('update');
  return (
    row && { ...context.keys.service.open(row.sealed, challenges, row.id), sentAt: row.sentAt }
  );
}

export async function countChallengesSince(db: Db, memberId: string, time: Date): Promise<number> {
  return await db.$count(
    challenges,
    and(eq(challenges.memberId, memberId), gt(challenges.sentAt, time)),
  );
}

export async function spendCode(tx: Db, owner: ChallengeOwner): Promise<void> {
  await tx.delete(challenges).where(rowOf(owner));
}

export async function dropChallengesSentBy(db: Db, time: Date): Promise<void> {
  await db.delete(challenges).where(lte(challenges.sentAt, time));
}
