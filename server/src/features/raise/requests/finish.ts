import type { BureauName, SnapshotCause } from '@csf/contract/credit/schemas';
import { finalStatusOf, isItemOpen, type ItemStatus } from '@csf/contract/raise/outcomes';
import { scoreMoveOf } from '@csf/contract/raise/score-move';
import { MINUTE_MS } from '@csf/contract/time/seoul';
import { later } from '../../../platform/clock';
import type { Context } from '../../../platform/context';
import type { Db } from '../../../platform/db/database';
import { defineJob } from '../../../platform/jobs/job';
import {
  type Account,
  identityOf,
  loadMember,
  type Member,
  withMember,
} from '../../../platform/members/member';
import { ProviderError } from '../../../platform/provider-client';
import { type BureauReport, softInquiry } from '../../../providers/bureau';
import { latestSnapshot, recordDecidedScore, recordReport } from '../../credit/service';
import { addNotice } from '../../notices/service';
import { loadFile, saveFile } from '../bonuses/repository';
import { laneOf, shownIdOf, type StoredRequest } from '../model';
import { findRequest } from './repository';
import { keepRequest } from '../summary';
import { mayInquire, oweSnapshot } from './snapshot';

/** The result is known by now, so it waits no longer than this for its snapshot. */
const INQUIRY_PATIENCE_MS = 1000;
/** A decision is heard of within this time, unless there was an outage. */
const FRESH_DECISION_MS = 30 * MINUTE_MS;

function statusesOf({ submissions }: StoredRequest): ItemStatus[] {
  return submissions.map(({ progress }) => progress.status);
}

/** Only a request that moved the score is marked on the chart. */
function causeOf({ submissions }: StoredRequest): SnapshotCause {
  return submissions.some(({ progress }) => progress.points > 0) ? 'raise' : 'check';
}

async function promptReport(
  context: Context,
  member: Member,
  bureau: BureauName,
): Promise<BureauReport | null> {
  const patience = AbortSignal.timeout(INQUIRY_PATIENCE_MS);
  try {
    return await softInquiry(context, identityOf(member).ci, patience, bureau);
  } catch (error) {
    if (patience.aborted || error instanceof ProviderError) return null;
    throw error;
  }
}

function withResult(request: StoredRequest): StoredRequest {
  const status = finalStatusOf(statusesOf(request));
  const decisions = request.submissions.flatMap(({ decision }) => decision ?? []);
  const scoreMove =
    status === 'applied' ? scoreMoveOf(decisions, request.scoreSeen, request.bureau) : null;
  return { ...request, status, scoreMove };
}

function needsSnapshot(context: Context, member: Account, request: StoredRequest): boolean {
  return (
    finalStatusOf(statusesOf(request)) === 'applied' && mayInquire(context, member, request.bureau)
  );
}

/** Records the score that came with the decision, unless that is old news. Gives the snapshot's id. */
async function recordResultScore(
  context: Context,
  tx: Db,
  member: Member,
  request: StoredRequest,
): Promise<string | undefined> {
  const { bureau, scoreMove, submissions } = request;
  const seen = await latestSnapshot(tx, member, bureau);
  const freshFrom = later(context.clock.now(), -FRESH_DECISION_MS).toISOString();
  const isNews = submissions.some(
    ({ decision }) =>
      decision && decision.decidedAt >= freshFrom && decision.decidedAt >= (seen?.fetchedAt ?? ''),
  );
  if (!scoreMove || !isNews) return undefined;
  const decided = { bureau, score: scoreMove.after.score, cause: causeOf(request) };
  return recordDecidedScore(context, tx, member, decided);
}

function announce(context: Context, tx: Db, member: Member, request: StoredRequest): Promise<void> {
  return addNotice(context, tx, member, { kind: 'raise_finished', targetId: shownIdOf(request) });
}

async function checkLater(
  context: Context,
  tx: Db,
  member: Member,
  request: StoredRequest,
  completes?: string,
): Promise<void> {
  const file = await loadFile(tx, member);
  await oweSnapshot(context, tx, member, file, request.bureau, {
    cause: causeOf(request),
    completes,
  });
  await saveFile(tx, member, file);
}

export const finishJob = defineJob<{ memberId: string; requestId: string }>({
  name: 'raise.finish',
  attempts: 20,
  async run(context, { memberId, requestId }) {
    const asker = await loadMember(context, context.db, memberId);
    const asked = asker && (await findRequest(context.db, asker, requestId));
    if (!asker || !asked || asked.finishedAt) return;
    const report = needsSnapshot(context, asker, asked)
      ? await promptReport(context, asker, asked.bureau)
      : null;

    await withMember(context, memberId, async (tx, member) => {
      const request = await findRequest(tx, member, requestId);
      if (!request || request.finishedAt) return;
      const finished = {
        ...withResult(request),
        // The signature could still collect records, and nothing needs it now.
        consent: { ...request.consent, evidence: '' },
        finishedAt: context.clock.now(),
      };
      await keepRequest(context, tx, member, finished);
      await announce(context, tx, member, finished);
      if (!needsSnapshot(context, member, finished)) return;
      if (report) {
        await recordReport(context, tx, member, report, causeOf(finished));
        return;
      }
      const snapshotId = await recordResultScore(context, tx, member, finished);
      await checkLater(context, tx, member, finished, snapshotId);
    });
  },
});

/** Saves a request after a late decision on one of its items. */
export async function amendResult(
  context: Context,
  tx: Db,
  member: Member,
  request: StoredRequest,
): Promise<void> {
  if (!request.finishedAt) return keepRequest(context, tx, member, request);
  const amended = withResult(request);
  await keepRequest(context, tx, member, amended);
  await announce(context, tx, member, amended);
  // Late decisions come one at a time, so no one of them need hold the present score.
  if (needsSnapshot(context, member, amended)) await checkLater(context, tx, member, amended);
}

/** Saves an open request, and has it finished once none of its items is open. */
export async function saveProgress(
  context: Context,
  tx: Db,
  member: Account,
  request: StoredRequest,
): Promise<void> {
  await keepRequest(context, tx, member, { ...request, status: 'processing' });
  if (statusesOf(request).some(isItemOpen)) return;
  await context.jobs.enqueue(
    tx,
    finishJob,
    { memberId: member.id, requestId: request.id },
    {
      lane: laneOf(request),
      party: needsSnapshot(context, member, request) ? `bureau:${request.bureau}` : undefined,
    },
  );
}
