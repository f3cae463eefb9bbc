import { and, eq, inArray } from 'drizzle-orm';
import type { Db } from '../../../platform/db/database';
import { newId } from '../../../platform/db/ids';
import { lockMemberRow } from '../../../platform/members/row-lock';
import { monthDigests } from '../tables';

export type PartName = 'figures' | 'balances' | 'words';

/** Call it in the transaction that changes these days, with the member locked. */
export async function dropDigestsOf(
  tx: Db,
  days: readonly { memberId: string; day: string }[],
): Promise<void> {
  const [first] = days;
  if (!first) return;
  const months = [...new Set(days.map(({ day }) => day.slice(0, 7)))];
  await tx
    .delete(monthDigests)
    .where(and(eq(monthDigests.memberId, first.memberId), inArray(monthDigests.month, months)));
}

export async function dropEveryDigest(tx: Db, memberId: string): Promise<void> {
  await tx.delete(monthDigests).where(eq(monthDigests.memberId, memberId));
}

export function loadParts(
  db: Db,
  memberId: string,
  part: PartName,
  months: string[],
): Promise<{ month: string; basis: string | null; sealed: Uint8Array | null }[]> {
  return db
    .select({ month: monthDigests.month, basis: monthDigests.basis, sealed: monthDigests[part] })
    .from(monthDigests)
    .where(and(eq(monthDigests.memberId, memberId), inArray(monthDigests.month, months)));
}

/**
 * A digest is built with no lock held. This waits for any write under way and marks the month, and a
 * later write deletes the mark, so a digest of days that have changed since is never stored.
 */
export async function claimMonth(db: Db, memberId: string, month: string): Promise<string> {
  const claim = newId();
  await db.transaction(async (tx) => {
    if (!(await lockMemberRow(tx, memberId))) return;
    await tx
      .insert(monthDigests)
      .values({ memberId, month, claim })
      .onConflictDoUpdate({ target: [monthDigests.memberId, monthDigests.month], set: { claim } });
  });
  return claim;
}

export async function saveDigest(
  db: Db,
  {
    memberId,
    claim,
    ...contents
  }: { memberId: string; claim: string; basis: string } & Record<PartName, Uint8Array>,
): Promise<void> {
  await db
    .update(monthDigests)
    .set(contents)
    .where(and(eq(monthDigests.memberId, memberId), eq(monthDigests.claim, claim)));
}
