import { missingRequiredConsent } from '@csf/contract/consents/rules';
import type { SnapshotCause } from '@csf/contract/credit/schemas';
import { finalStatusOf, isItemOpen, type ItemStatus } from '@csf/contract/raise/outcomes';
import { scoreMoveOf } from '@csf/contract/raise/score-move';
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
import { recordReport } from '../../credit/service';
import { addNotice } from '../../notices/service';
import { loadFile, saveFile } from '../bonuses/file';
import type { StoredRequest } from '../model';
import { findRequest, saveRequest } from './repository';
import { saveCurrentRequest } from '../summary';
import { oweSnapshot } from './snapshot';

/** The result is known by now, so it waits no longer than this for its snapshot. */
const INQUIRY_PATIENCE_MS = 1000;

function statusesOf({ submissions }: StoredRequest): ItemStatus[] {
  return submissions.map(({ progress }) => progress.status);
}

/** Only a request that moved the score is marked on the chart. */
function causeOf({ submissions }: StoredRequest): SnapshotCause {
  return submissions.some(({ progress }) => progress.points > 0) ? 'raise' : 'check';
}

async function promptReport(context: Context, member: Member): Promise<BureauReport | null> {
  const patience = AbortSignal.timeout(INQUIRY_PATIENCE_MS);
  try {
    return await softInquiry(context, identityOf(member).ci, patience);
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

function needsSnapshot(member: Account, request: StoredRequest): boolean {
  return (
    finalStatusOf(statusesOf(request)) === 'applied' && !missingRequiredConsent(member.consents)
  );
}

/** Tells the member of a result, and records the score that goes with it, now or when it can. */
async function announce(
  context: Context,
  tx: Db,
  member: Member,
  request: StoredRequest,
  report: BureauReport | null,
): Promise<void> {
  await addNotice(context, tx, member, { kind: 'raise_finished', targetId: request.id });
  if (!needsSnapshot(member, request)) return;
  if (report) {
    await recordReport(context, tx, member, report, causeOf(request));
    return;
  }
  const file = await loadFile(tx, member);
  await oweSnapshot(context, tx, member, file, causeOf(request));
  await saveFile(tx, member, file);
}

export const finishJob = defineJob<{ memberId: string; requestId: string }>({
  name: 'raise.finish',
  attempts: 20,
  async run(context, { memberId, requestId }) {
    const asker = await loadMember(context, context.db, memberId);
    const asked = asker && (await findRequest(context.db, asker, requestId));
    if (!asker || !asked || asked.finishedAt) return;
    const report = needsSnapshot(asker, asked) ? await promptReport(context, asker) : null;

    await withMember(context, memberId, async (tx, member) => {
      const request = await findRequest(tx, member, requestId);
      if (!request || request.finishedAt) return;
      await saveCurrentRequest(context, tx, member, {
        ...withResult(request),
        // The signature could still collect records, and nothing needs it now.
        consent: { ...request.consent, evidence: '' },
        finishedAt: context.clock.now(),
      });
      await announce(context, tx, member, request, report);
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
  if (!request.finishedAt) return saveRequest(tx, member, request);
  await saveRequest(tx, member, withResult(request));
  await announce(context, tx, member, request, null);
}

/** Saves an open request, and has it finished once none of its items is open. */
export async function saveProgress(
  context: Context,
  tx: Db,
  member: Account,
  request: StoredRequest,
): Promise<void> {
  await saveCurrentRequest(context, tx, member, { ...request, status: 'processing' });
  if (statusesOf(request).some(isItemOpen)) return;
  await context.jobs.enqueue(tx, finishJob, { memberId: member.id, requestId: request.id });
}
