import type { OwnScore } from '@csf/contract/credit/schemas';
import type { Context } from '../../../platform/context';
import type { Db } from '../../../platform/db/database';
import { newId } from '../../../platform/db/ids';
import type { Account } from '../../../platform/members/member';
import { refreshSummary } from '../../../platform/summaries';
import { standingSummary } from '../summary';
import { deleteOwnScores, saveOwnScore } from './repository';

export interface ScoreRecord extends Pick<OwnScore, 'bureau' | 'score' | 'date'> {
  sourceId: string;
  kind: OwnScore['source'];
}

/** Keeps a score that no bureau gave us. It is never a snapshot. Call it with the member locked. */
export async function recordScore(
  context: Context,
  tx: Db,
  member: Account,
  { sourceId, kind, bureau, score, date }: ScoreRecord,
  id = newId(),
): Promise<OwnScore> {
  const recorded = { id, bureau, score, date, source: kind };
  await saveOwnScore(tx, member, sourceId, recorded);
  await refreshSummary(context, tx, member, standingSummary);
  return recorded;
}

/** Call it with the member locked. */
export async function forgetScores(
  context: Context,
  tx: Db,
  member: Account,
  sourceId: string,
): Promise<void> {
  if (await deleteOwnScores(tx, member, { sourceId })) {
    await refreshSummary(context, tx, member, standingSummary);
  }
}
