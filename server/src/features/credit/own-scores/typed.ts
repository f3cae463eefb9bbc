import { MAX_TYPED_SCORES } from '@csf/contract/credit/errors';
import type { ScoreInput } from '@csf/contract/credit/input';
import type { OwnScore } from '@csf/contract/credit/schemas';
import { seoulDay } from '@csf/contract/time/seoul';
import type { Context } from '../../../platform/context';
import { AppError, found } from '../../../platform/errors';
import type { MemberCall } from '../../../platform/http/call';
import { refreshSummary } from '../../../platform/summaries';
import { standingSummary } from '../summary';
import { recordScore, type ScoreRecord } from './record';
import { deleteOwnScores, loadOwnScores } from './repository';

function asRecord({ clock }: Context, input: ScoreInput): ScoreRecord {
  if (input.date > seoulDay(clock.now())) throw new AppError('day_future', { field: 'date' });
  return { ...input, sourceId: 'typed', kind: 'typed' };
}

/** The same score typed twice is kept once. */
export function addScore(call: MemberCall<OwnScore>, input: ScoreInput): Promise<OwnScore> {
  const record = asRecord(call.context, input);
  return call.commit(async (tx, member) => {
    const typed = (await loadOwnScores(tx, member)).filter(({ source }) => source === 'typed');
    const thatDay = typed.find(
      ({ bureau, date }) => bureau === input.bureau && date === input.date,
    );
    if (thatDay?.score === input.score) return thatDay;
    if (typed.length >= MAX_TYPED_SCORES) throw new AppError('too_many_scores');
    return recordScore(call.context, tx, member, record);
  });
}

export function changeScore(
  call: MemberCall<OwnScore>,
  id: string,
  input: ScoreInput,
): Promise<OwnScore> {
  const record = asRecord(call.context, input);
  return call.commit(async (tx, member) => {
    const { source } = found((await loadOwnScores(tx, member)).find((each) => each.id === id));
    if (source !== 'typed') throw new AppError('score_from_file');
    return recordScore(call.context, tx, member, record, id);
  });
}

export function deleteScore(call: MemberCall<{ ok: true }>, id: string): Promise<{ ok: true }> {
  return call.commit(async (tx, member) => {
    if (!(await deleteOwnScores(tx, member, { id }))) throw new AppError('not_found');
    await refreshSummary(call.context, tx, member, standingSummary);
    return { ok: true };
  });
}
