import type { OpenItemStatus } from '@csf/contract/raise/outcomes';
import type { ItemProgress } from '@csf/contract/raise/schemas';
import { MINUTE_MS } from '@csf/contract/time/seoul';
import { later } from '../../../platform/clock';
import type { Context } from '../../../platform/context';
import { identityOf } from '../../../platform/members/member';
import { readDecision, submitRecord } from '../../../providers/bureau-raising';
import { collectRecord } from '../../../providers/records';
import { endSubmission } from './end-submission';
import type { Submission } from '../model';
import { EAGER_SECONDS, outageDelay, reviewDelay, secondsSince } from './pacing';
import { dropRecord, heldRecord, holdRecord } from '../requests/repository';
import { isPastDecisionLimit, raiseSettings } from '../settings';
import { changeSubmission, endTurn, type Turn } from './turn';

/** Asks one provider one thing, stores the answer, and gives the seconds until the next step. */
type Step = (context: Context, turn: Turn, signal: AbortSignal) => Promise<number>;

const AT_ONCE = 0;

/** A provider has answered, so any outage is over. */
function moveOn(submission: Submission, progress: Partial<ItemProgress> = {}): void {
  submission.failingSince = null;
  submission.progress = { ...submission.progress, ...progress, nextAttemptAt: null };
}

const collect: Step = async (context, turn, signal) => {
  const { member, request, submission } = turn;
  const wanted = {
    ci: identityOf(member).ci,
    item: submission.progress.item,
    evidence: request.consent.evidence,
  };
  const collected = await collectRecord(context, wanted, signal);
  if (!collected.found) {
    await endTurn(context, turn, collected.outcome);
    return AT_ONCE;
  }
  await changeSubmission(context, turn, async (tx, current) => {
    await holdRecord(tx, member, submission.id, collected.document);
    const collectedAt = context.clock.now().toISOString();
    moveOn(current.submission, {
      status: 'submitting',
      monthsFound: collected.monthsFound,
      collectedAt,
    });
  });
  return AT_ONCE;
};

const submit: Step = async (context, turn, signal) => {
  const { member, request, submission } = turn;
  const document = await heldRecord(context.db, member, submission.id);
  // A record is dropped only as its submission moves on, which the next step will find.
  if (document === undefined) return EAGER_SECONDS;
  const sent = { id: submission.id, ci: identityOf(member).ci, bureau: request.bureau, document };
  const decision = await submitRecord(context, sent, signal);
  await changeSubmission(context, turn, async (tx, current) => {
    await dropRecord(tx, member, submission.id);
    moveOn(current.submission, {
      status: 'reviewing',
      submittedAt: context.clock.now().toISOString(),
    });
    if (decision) await endSubmission(context, tx, member, current, decision);
  });
  return decision ? AT_ONCE : EAGER_SECONDS;
};

const review: Step = async (context, turn, signal) => {
  const { request, submission } = turn;
  const decision = await readDecision(
    context,
    { id: submission.id, bureau: request.bureau },
    signal,
  );
  if (decision || isPastDecisionLimit(context, submission.progress.submittedAt)) {
    await endTurn(context, turn, decision ?? 'bureau_unavailable');
    return AT_ONCE;
  }
  const since = submission.watchedAt ?? submission.progress.submittedAt;
  const delay = reviewDelay(since ? secondsSince(since, context.clock.now()) : 0);
  const isResting = delay > EAGER_SECONDS;
  if (isResting !== submission.isResting || submission.failingSince) {
    await changeSubmission(context, turn, (_tx, current) => {
      moveOn(current.submission);
      current.submission.isResting = isResting;
    });
  }
  return delay;
};

export const STEPS: Record<OpenItemStatus, Step> = {
  collecting: collect,
  submitting: submit,
  reviewing: review,
};

export function giveUp(context: Context, turn: Turn): Promise<void> {
  const isCollecting = turn.submission.progress.status === 'collecting';
  return endTurn(context, turn, isCollecting ? 'source_unavailable' : 'bureau_unavailable');
}

/** Backs off, or gives up. Once the bureau has a record, its decision is worth the longer wait. */
export async function waitOutOutage(context: Context, turn: Turn): Promise<number> {
  const { submission } = turn;
  const now = context.clock.now();
  const failingSince = submission.failingSince ?? now.toISOString();
  const failingSeconds = secondsSince(failingSince, now);
  const isHopeless =
    submission.progress.status === 'reviewing'
      ? isPastDecisionLimit(context, submission.progress.submittedAt)
      : failingSeconds * 1000 >= context.read(raiseSettings).RAISE_OUTAGE_MINUTES * MINUTE_MS;
  if (isHopeless) {
    await giveUp(context, turn);
    return AT_ONCE;
  }
  const delay = outageDelay(failingSeconds);
  await changeSubmission(context, turn, (_tx, current) => {
    current.submission.failingSince = failingSince;
    current.submission.isResting = false;
    current.submission.progress.nextAttemptAt = later(now, delay * 1000).toISOString();
  });
  return delay;
}
