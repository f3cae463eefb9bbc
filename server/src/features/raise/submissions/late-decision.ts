import { missingRequiredConsent } from '@csf/contract/consents/rules';
import { isUnconfirmed, type Outcome } from '@csf/contract/raise/outcomes';
import type { Context } from '../../../platform/context';
import type { Db } from '../../../platform/db/database';
import { defineJob } from '../../../platform/jobs/job';
import { type Account, loadMember, withMember } from '../../../platform/members/member';
import { ProviderError } from '../../../platform/provider-client';
import { type Decision, readDecision } from '../../../providers/bureau-raising';
import { endSubmission } from './end-submission';
import { amendResult } from '../requests/finish';
import type { SubmissionAddress, SubmissionInRequest } from '../model';
import { reviewDelay, secondsSince } from './pacing';
import { findSubmission } from '../requests/repository';
import { isPastDecisionLimit } from '../settings';

/** A record that was on its way as its item ended has arrived by then, or never will. */
const SETTLE_SECONDS = 60;

async function findUnconfirmed(
  db: Db,
  member: Account,
  address: SubmissionAddress,
): Promise<SubmissionInRequest | undefined> {
  if (missingRequiredConsent(member.consents)) return undefined;
  const found = await findSubmission(db, member, address);
  return found && isUnconfirmed(found.submission.progress) ? found : undefined;
}

/** Null while the bureau is reviewing, or out of reach. */
async function askAfter(
  context: Context,
  { request, submission }: SubmissionInRequest,
  signal: AbortSignal,
): Promise<Decision | 'never_arrived' | null> {
  try {
    return await readDecision(context, { id: submission.id, bureau: request.bureau }, signal);
  } catch (error) {
    if (signal.aborted || !(error instanceof ProviderError)) throw error;
    return error.status === 404 ? 'never_arrived' : null;
  }
}

/** The bureau may count a record that we gave up on. If it does, the result is put right. */
export const lateDecisionJob = defineJob<SubmissionAddress>({
  name: 'raise.late-decision',
  lane: 'background',
  async run(context, address, { signal }) {
    const asker = await loadMember(context, context.db, address.memberId);
    const asked = asker && (await findUnconfirmed(context.db, asker, address));
    const endedAt = asked?.submission.progress.finishedAt;
    if (!endedAt) return;

    const answer = await askAfter(context, asked, signal);
    if (answer === 'never_arrived') return;
    if (answer === null) {
      if (isPastDecisionLimit(context, endedAt)) return;
      const waited = secondsSince(endedAt, context.clock.now());
      return { againInSeconds: Math.max(SETTLE_SECONDS, reviewDelay(waited)) };
    }
    await withMember(context, address.memberId, async (tx, member) => {
      const current = await findUnconfirmed(tx, member, address);
      if (!current) return;
      await endSubmission(context, tx, member, current, answer);
      await amendResult(context, tx, member, current.request);
    });
  },
});

/** Ends a submission without a decision, and asks after any record that the bureau may hold. */
export async function endUndecided(
  context: Context,
  tx: Db,
  member: Account,
  { request, submission }: SubmissionInRequest,
  outcome: Outcome,
): Promise<void> {
  await endSubmission(context, tx, member, { request, submission }, outcome);
  if (!isUnconfirmed(submission.progress)) return;
  const address = { memberId: member.id, requestId: request.id, submissionId: submission.id };
  await context.jobs.enqueue(tx, lateDecisionJob, address, {
    party: `bureau:${request.bureau}`,
    delaySeconds: SETTLE_SECONDS,
  });
}
