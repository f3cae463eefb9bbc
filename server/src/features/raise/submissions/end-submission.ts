import { OUTCOME_STATUS, type Outcome } from '@csf/contract/raise/outcomes';
import { retryDate } from '@csf/contract/raise/retry';
import { seoulDay } from '@csf/contract/time/seoul';
import type { Context } from '../../../platform/context';
import type { Db } from '../../../platform/db/database';
import type { Account } from '../../../platform/members/member';
import type { Decision } from '../../../providers/bureau-raising';
import { addNotice } from '../../notices/service';
import { adoptBonus } from '../bonuses/bonuses';
import { loadFile, saveFile } from '../bonuses/repository';
import { recordsAt, shownIdOf, type SubmissionInRequest } from '../model';
import { dropRecord } from '../requests/repository';
import { retryPolicyOf } from '../settings';

/** Gives a submission its final state, and the member's file what follows from it. The caller keeps the request, and so the summary. */
export async function endSubmission(
  context: Context,
  tx: Db,
  member: Account,
  { request, submission }: SubmissionInRequest,
  ending: Decision | Outcome,
): Promise<void> {
  const decision = typeof ending === 'string' ? null : ending;
  const outcome = typeof ending === 'string' ? ending : ending.outcome;
  const bonus = decision?.bonus ?? null;
  const { item, monthsFound } = submission.progress;
  const finishedAt = context.clock.now().toISOString();
  const today = seoulDay(finishedAt);
  const facts = {
    today,
    monthsFound,
    lastLateMonth: decision?.lastLateMonth ?? null,
    renewableFrom: bonus?.renewableFrom ?? null,
  };
  const retryOn = retryDate(outcome, facts, retryPolicyOf(context));

  const { bureau } = request;
  const file = await loadFile(tx, member);
  const { attempts } = recordsAt(file, bureau);
  // A late decision leaves the file alone when a later request has had an answer for the item.
  const lastOutcome = attempts[item]?.outcome;
  const isOvertaken =
    submission.progress.finishedAt !== null &&
    lastOutcome !== undefined &&
    OUTCOME_STATUS[lastOutcome] !== 'failed';
  if (!isOvertaken) {
    attempts[item] = { outcome, retryOn, finishedAt, score: decision?.scoreAfter ?? null };
  }
  const earner = { bureau, item, requestId: shownIdOf(request) };
  const isNewBonus =
    bonus !== null &&
    !isOvertaken &&
    (await adoptBonus(context, tx, member, file, { ...earner, bonus }, today));
  const isStandingRefused =
    outcome === 'approval_refused' && file.renewal?.approvalId === request.consent.approvalId;
  if (isStandingRefused) {
    file.renewal = null;
    await addNotice(context, tx, member, {
      kind: 'renewal_ended',
      targetId: request.consent.approvalId,
    });
  }
  await saveFile(tx, member, file);
  await dropRecord(tx, member, submission.id);

  submission.decision = decision;
  submission.progress = {
    ...submission.progress,
    status: OUTCOME_STATUS[outcome],
    outcome,
    points: decision?.points ?? 0,
    bonusPoints: bonus?.points ?? 0,
    countedUntil: bonus?.countedUntil ?? null,
    retryOn,
    bonus: isNewBonus ? 'in_force' : null,
    nextAttemptAt: null,
    finishedAt,
  };
}
