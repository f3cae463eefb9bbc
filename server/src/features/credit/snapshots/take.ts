import { gradeOf } from '@csf/contract/credit/grade';
import type { LatestScore, Snapshot } from '@csf/contract/credit/schemas';
import type { Context } from '../../../platform/context';
import type { Db } from '../../../platform/db/database';
import { newId } from '../../../platform/db/ids';
import type { Account } from '../../../platform/members/member';
import { asLatest } from '../files/keep';
import { insertSnapshot, latestSnapshot } from './repository';

export type NewScore = Pick<Snapshot, 'bureau' | 'score' | 'cause'>;

export async function takeSnapshot(
  context: Context,
  tx: Db,
  member: Account,
  { bureau, score, cause }: NewScore,
): Promise<LatestScore> {
  const previous = await latestSnapshot(tx, member, bureau);
  // Another process's clock may run a little ahead; the newest snapshot must still sort last.
  const fetchedAt = Math.max(
    context.clock.now().getTime(),
    previous ? Date.parse(previous.fetchedAt) + 1 : 0,
  );
  const snapshot = {
    id: newId(),
    userId: member.id,
    score,
    grade: gradeOf(score, bureau),
    bureau,
    cause,
    fetchedAt: new Date(fetchedAt).toISOString(),
  };
  await insertSnapshot(tx, member, snapshot);
  return asLatest(snapshot, previous ? score - previous.score : null);
}
