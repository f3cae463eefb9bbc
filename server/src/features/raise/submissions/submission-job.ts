import { isItemOpen } from '@csf/contract/raise/outcomes';
import type { Party } from '../../../platform/breakers';
import type { Context } from '../../../platform/context';
import type { Db } from '../../../platform/db/database';
import { defineJob } from '../../../platform/jobs/job';
import { loadMember } from '../../../platform/members/member';
import { ProviderError } from '../../../platform/provider-client';
import { laneOf, type StoredRequest, type Submission } from '../model';
import { giveUp, STEPS, waitOutOutage } from './steps';
import { loadTurn, type Ticket, ticketFor, type Turn } from './turn';

async function currentTurn(context: Context, ticket: Ticket): Promise<Turn | undefined> {
  const member = await loadMember(context, context.db, ticket.memberId);
  return member && loadTurn(context.db, member, ticket);
}

/** Whom the next step calls. */
function partyOf({ bureau }: StoredRequest, { progress }: Submission): Party {
  return progress.status === 'collecting' ? `records:${progress.item}` : `bureau:${bureau}`;
}

async function takeStep(context: Context, turn: Turn, signal: AbortSignal): Promise<number> {
  const { status } = turn.submission.progress;
  try {
    return isItemOpen(status) ? await STEPS[status](context, turn, signal) : 0;
  } catch (error) {
    if (signal.aborted || !(error instanceof ProviderError)) throw error;
    context.log.warn({ job: submissionJob.name, error }, 'provider failed');
    return waitOutOutage(context, turn);
  }
}

/**
 * Carries one item from collection to the bureau's decision. Each item has a job of its own, so that
 * none holds back another, and every step starts from what is stored, so that a kill loses nothing.
 */
export const submissionJob = defineJob<Ticket>({
  name: 'raise.submission',
  attempts: 12,
  async run(context, ticket, { signal, isInShareOf }) {
    for (;;) {
      const turn = await currentTurn(context, ticket);
      if (!turn) return;
      const party = partyOf(turn.request, turn.submission);
      if (!isInShareOf(party)) return { moveTo: party };
      const againInSeconds = await takeStep(context, turn, signal);
      if (againInSeconds > 0) return { againInSeconds };
    }
  },
  async giveUp(context, ticket) {
    const turn = await currentTurn(context, ticket);
    if (turn) await giveUp(context, turn);
  },
});

export async function queueSubmissions(
  context: Context,
  tx: Db,
  request: StoredRequest,
  submissions: Submission[],
): Promise<void> {
  for (const submission of submissions) {
    const share = { lane: laneOf(request), party: partyOf(request, submission) };
    await context.jobs.enqueue(tx, submissionJob, ticketFor(request, submission), share);
  }
}
