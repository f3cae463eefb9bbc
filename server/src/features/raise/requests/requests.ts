import type { BureauName } from '@csf/contract/credit/schemas';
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
import { bureausOf } from '../../../providers/bureau';
import {
  type RecordsApproval,
  refreshApproval,
  spendRecordsApproval,
} from '../../approvals/service';
import { latestSnapshot } from '../../credit/service';
import { removeNotices } from '../../notices/service';
import { saveProgress } from './finish';
import { endUndecided } from '../submissions/late-decision';
import { itemsUnderWay, shownIdOf, type StoredRequest, type Submission } from '../model';
import { toRaiseRequest } from './present';
import { findOpenRequests, findShownAs, saveRequest } from './repository';
import { keepRequest, openAtMainBureau } from '../summary';
import { queueSubmissions } from '../submissions/submission-job';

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

/** The bureaus that an approval names and the operator asks, the main one first. */
export function coveredBureaus(context: Context, consent: RecordsApproval): BureauName[] {
  return bureausOf(context).filter((bureau) => consent.bureaus.includes(bureau));
}

interface Sending {
  parcels: { bureau: BureauName; items: RaiseItem[] }[];
  consent: RecordsApproval;
  automatic: boolean;
}

/** Opens one for each bureau that has anything to get. Call it with the member locked. */
export async function openRequest(
  context: Context,
  tx: Db,
  member: Account,
  { parcels, consent, automatic }: Sending,
): Promise<StoredRequest[]> {
  const opened: StoredRequest[] = [];
  for (const { bureau, items } of parcels.filter((parcel) => parcel.items.length > 0)) {
    const request: StoredRequest = {
      id: newId(),
      leadId: opened[0]?.id ?? null,
      memberId: member.id,
      status: 'submitted',
      automatic,
      bureau,
      consent,
      scoreSeen: (await latestSnapshot(tx, member, bureau))?.score ?? null,
      submissions: items.map(newSubmission),
      scoreMove: null,
      createdAt: context.clock.now(),
      finishedAt: null,
    };
    opened.push(request);
    await keepRequest(context, tx, member, request);
    await queueSubmissions(context, tx, request, request.submissions);
  }
  if (opened.length > 0)
    await removeNotices(context, tx, member, ({ kind }) => kind === 'raise_finished');
  return opened;
}

export async function startRaise(
  call: Errand<RaiseRequest>,
  { items, approvalId }: { items: RaiseItem[]; approvalId: string },
): Promise<RaiseRequest> {
  const { context } = call;
  await refreshApproval(context, call.member, approvalId, call.signal);
  return call.commit(async (tx, member) => {
    const open = await findOpenRequests(tx, member);
    const inTheWay = openAtMainBureau(context, open);
    if (inTheWay) throw new AppError('raise_already_open', { requestId: shownIdOf(inTheWay) });
    const consent = await spendRecordsApproval(context, tx, member, {
      approvalId,
      purpose: 'raise',
      items,
    });
    const parcels = coveredBureaus(context, consent).map((bureau) => {
      const underWay = open.filter((request) => request.bureau === bureau).flatMap(itemsUnderWay);
      return { bureau, items: items.filter((item) => !underWay.includes(item)) };
    });
    const [lead, ...others] = await openRequest(context, tx, member, {
      parcels,
      consent,
      automatic: false,
    });
    if (!lead) throw new AppError('approval_mismatch');
    await removeNotices(
      context,
      tx,
      member,
      (notice) =>
        notice.kind === 'raise_not_sent' && items.some((item) => notice.items?.includes(item)),
    );
    return toRaiseRequest(lead, others);
  });
}

/** A renewal's items count too, until they are first looked at: they wait with the background work. */
function restingIn({ submissions, automatic }: StoredRequest): Submission[] {
  return submissions.filter(
    ({ isResting, watchedAt, progress }) =>
      (isResting || (automatic && !watchedAt)) && isItemOpen(progress.status),
  );
}

/** Hands resting submissions to fresh jobs, which ask the bureau eagerly again for a while. */
async function wake(context: Context, tx: Db, member: Account, id: string): Promise<void> {
  for (const request of await findShownAs(tx, member, id)) {
    const resting = restingIn(request);
    if (resting.length === 0) continue;
    for (const submission of resting) {
      submission.turn += 1;
      submission.isResting = false;
      submission.watchedAt = context.clock.now().toISOString();
    }
    await saveRequest(tx, member, request);
    await queueSubmissions(context, tx, request, resting);
  }
}

/** A member who is looking gets the decision as it is made, however long it has taken. */
export async function followRaise(
  { context, member }: ReadCall,
  id: string,
): Promise<RaiseRequest> {
  const shown = await findShownAs(context.db, member, id);
  const lead = found(shown.find(({ leadId }) => leadId === null));
  if (shown.flatMap(restingIn).length > 0) {
    await withMember(context, member.id, (tx, locked) => wake(context, tx, locked, id));
  }
  return toRaiseRequest(lead, shown);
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
