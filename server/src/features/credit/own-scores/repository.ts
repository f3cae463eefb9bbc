import { newestScoreFirst } from '@csf/contract/credit/standing';
import type { OwnScore } from '@csf/contract/credit/schemas';
import { and, eq } from 'drizzle-orm';
import type { Db } from '../../../platform/db/database';
import type { Account } from '../../../platform/members/member';
import { ownScores } from '../tables';

/** Newest first. */
export async function loadOwnScores(db: Db, member: Account): Promise<OwnScore[]> {
  const rows = await db.select().from(ownScores).where(eq(ownScores.memberId, member.id));
  return rows
    .flatMap(({ id, sealed }) => {
      const contents = member.vault.openIfIntact(sealed, ownScores, id);
      return contents ? { id, ...contents } : [];
    })
    .sort(newestScoreFirst);
}

export async function saveOwnScore(
  tx: Db,
  member: Account,
  sourceId: string,
  { id, ...contents }: OwnScore,
): Promise<void> {
  const changing = { sourceId, sealed: member.vault.seal(contents, ownScores, id) };
  await tx
    .insert(ownScores)
    .values({ id, memberId: member.id, ...changing })
    .onConflictDoUpdate({ target: ownScores.id, set: changing });
}

/** Whether there was any. */
export async function deleteOwnScores(
  tx: Db,
  member: Account,
  which: { id: string } | { sourceId: string },
): Promise<boolean> {
  const isMeant =
    'id' in which ? eq(ownScores.id, which.id) : eq(ownScores.sourceId, which.sourceId);
  const deleted = await tx
    .delete(ownScores)
    .where(and(eq(ownScores.memberId, member.id), isMeant))
    .returning({ id: ownScores.id });
  return deleted.length > 0;
}
