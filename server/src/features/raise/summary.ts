import type { OpenRaise } from '@csf/contract/home/schemas';
import { isItemOpen, isRequestOpen } from '@csf/contract/raise/outcomes';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/db/database';
import type { Account } from '../../platform/members/member';
import { defineSummary, refreshSummary, type Summaries } from '../../platform/summaries';
import type { StoredRequest } from './model';
import { findOpenRequest, saveRequest } from './requests/repository';

function summaryOf({ id, status, submissions }: StoredRequest): OpenRaise | null {
  if (!isRequestOpen(status)) return null;
  const finished = submissions.filter(({ progress }) => !isItemOpen(progress.status));
  return { id, status, itemCount: submissions.length, finishedCount: finished.length };
}

export const raiseSummary = defineSummary<OpenRaise>({
  name: 'raise',
  version: 1,
  async build(_context, db, member) {
    const request = await findOpenRequest(db, member);
    return request ? summaryOf(request) : null;
  },
});

export function openRaiseOf(summaries: Summaries): OpenRaise | null {
  return summaries.get(raiseSummary) ?? null;
}

/** Saves the request that is open, or has just ended, with what Home shows of it. */
export async function saveCurrentRequest(
  context: Context,
  tx: Db,
  member: Account,
  request: StoredRequest,
): Promise<void> {
  await saveRequest(tx, member, request);
  await refreshSummary(context, tx, member, raiseSummary);
}
