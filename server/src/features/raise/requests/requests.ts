import type { RaiseItem } from '@csf/contract/raise/items';
import { isItemOpen, type OpenItemStatus } from '@csf/contract/raise/outcomes';
import { startingProgress } from '@csf/contract/raise/progress';
import type { RaiseRequest } from '@csf/contract/raise/schemas';
import type { Context } from '../../../platform/context';
import type { Db } from '../../../platform/db/database';
import { newId } from '../../../platform/db/ids';
import { AppError, found } from '../../../platform/errors';
import type { ReadCall } from '../../../platform/http/call';
import { type Account, withMember } from '../../../platform/members/member';
import type { Errand } from '../../../platform/proceeding';
import {
  type RecordsApproval,
  refreshApproval,
  spendRecordsApproval,
} from '../../approvals/service';
import { latestSnapshot } from '../../credit/service';
import { removeNotices } from '../../notices/service';
import { saveProgress } from './finish';
import { endUndecided } from '../submissions/late-decision';
import { type StoredRequest, type Submission, toRaiseRequest } from '../model';
import { findOpenRequest, findRequest, saveRequest } from './repository';
import { saveCurrentRequest } from '../summary';
import { submissionJob } from '../submissions/submission-job';
import { ticketFor } from '../submissions/turn';

function newSubmission(item: RaiseItem): Submission {
  return {
    id: newId(),
    progress: startingProgress(item),
    decision: null,
    turn: 0,
    failingSince: null,
    watchedAt: null,
    isResting: false,
  };
}

/** Call it with the member locked, and no request open. */
export async function openRequest(
  context: Context,
  tx: Db,
  member: Account,
  {
    items,
    consent,
    automatic,
  }: { items: RaiseItem[]; consent: RecordsApproval; automatic: boolean },
): Promise<StoredRequest> {
  const bureau = context.settings.BUREAU;
  const seen = await latestSnapshot(tx, member, bureau);
  const request: StoredRequest = {
    id: newId(),
    memberId: member.id,
    status: 'submitted',
    automatic,
    bureau,
    consent,
    scoreSeen: seen?.score ?? null,
    submissions: items.map(newSubmission),
    scoreMove: null,
    createdAt: context.clock.now(),
    finishedAt: null,
  };
  await saveCurrentRequest(context, tx, member, request);
  await removeNotices(context, tx, member, ({ kind }) => kind === 'raise_finished');
  const tickets = request.submissions.map((submission) => ticketFor(request, submission));
  await context.jobs.enqueue(tx, submissionJob, tickets);
  return request;
}

export async function startRaise(
  call: Errand<RaiseRequest>,
  { items, approvalId }: { items: RaiseItem[]; approvalId: string },
): Promise<RaiseRequest> {
  const { context } = call;
  await refreshApproval(context, call.member, approvalId, call.signal);
  return call.commit(async (tx, member) => {
    const open = await findOpenRequest(tx, member);
    if (open) throw new AppError('raise_already_open', { requestId: open.id });
    const consent = await spendRecordsApproval(context, tx, member, {
      approvalId,
      purpose: 'raise',
      items,
    });
    await removeNotices(
      context,
      tx,
      member,
      (notice) =>
        notice.kind === 'raise_not_sent' && items.some((item) => notice.items?.includes(item)),
    );
    return toRaiseRequest(
      await openRequest(context, tx, member, { items, consent, automatic: false }),
    );
  });
}

function restingIn(request: StoredRequest | undefined): Submission[] {
  return (request?.submissions ?? []).filter(
    ({ isResting, progress }) => isResting && isItemOpen(progress.status),
  );
}

/** Hands resting submissions to fresh jobs, which ask the bureau eagerly again for a while. */
async function wake(context: Context, tx: Db, member: Account): Promise<void> {
  const request = await findOpenRequest(tx, member);
  const resting = restingIn(request);
  if (!request || resting.length === 0) return;
  for (const submission of resting) {
    submission.turn += 1;
    submission.isResting = false;
    submission.watchedAt = context.clock.now().toISOString();
  }
  await saveRequest(tx, member, request);
  const tickets = resting.map((submission) => ticketFor(request, submission));
  await context.jobs.enqueue(tx, submissionJob, tickets);
}

/** A member who is looking gets the decision as it is made, however long it has taken. */
export async function followRaise(
  { context, member }: ReadCall,
  id: string,
): Promise<RaiseRequest> {
  const request = found(await findRequest(context.db, member, id));
  if (restingIn(request).length > 0) {
    await withMember(context, member.id, (tx, locked) => wake(context, tx, locked));
  }
  return toRaiseRequest(request);
}

/** Ends those items of an open request that are at one of these stages. */
export async function cancelItems(
  context: Context,
  tx: Db,
  member: Account,
  request: StoredRequest,
  stages: readonly OpenItemStatus[],
): Promise<void> {
  const stopping = request.submissions.filter(({ progress }) =>
    stages.some((stage) => stage === progress.status),
  );
  if (stopping.length === 0) return;
  for (const submission of stopping) {
    await endUndecided(context, tx, member, { request, submission }, 'cancelled');
  }
  await saveProgress(context, tx, member, request);
}
