import { isItemOpen, type Outcome } from '@csf/contract/raise/outcomes';
import type { Context } from '../../../platform/context';
import type { Db } from '../../../platform/db/database';
import { type Member, withMember } from '../../../platform/members/member';
import type { Decision } from '../../../providers/bureau-raising';
import { endSubmission } from './end-submission';
import { saveProgress } from '../requests/finish';
import { endUndecided } from './late-decision';
import type { StoredRequest, Submission, SubmissionAddress, SubmissionInRequest } from '../model';
import { findSubmission } from '../requests/repository';

/** A job's right to act on one submission. */
export type Ticket = SubmissionAddress & { turn: number };

export interface Turn extends SubmissionInRequest {
  ticket: Ticket;
  member: Member;
}

export function ticketFor(request: StoredRequest, { id, turn }: Submission): Ticket {
  return { memberId: request.memberId, requestId: request.id, submissionId: id, turn };
}

/** Undefined when the submission has ended, or a newer job has taken it over. */
export async function loadTurn(db: Db, member: Member, ticket: Ticket): Promise<Turn | undefined> {
  const found = await findSubmission(db, member, ticket);
  if (found?.submission.turn !== ticket.turn) return undefined;
  return isItemOpen(found.submission.progress.status) ? { ticket, member, ...found } : undefined;
}

/** Changes a submission under the member's lock, unless it has moved on since it was `seen`. */
export async function changeSubmission(
  context: Context,
  seen: Turn,
  change: (tx: Db, current: Turn) => Promise<void> | void,
): Promise<void> {
  await withMember(context, seen.member.id, async (tx, member) => {
    const current = await loadTurn(tx, member, seen.ticket);
    if (current?.submission.progress.status !== seen.submission.progress.status) return;
    await change(tx, current);
    await saveProgress(context, tx, member, current.request);
  });
}

export function endTurn(context: Context, seen: Turn, ending: Decision | Outcome): Promise<void> {
  return changeSubmission(context, seen, (tx, current) =>
    typeof ending === 'string'
      ? endUndecided(context, tx, current.member, current, ending)
      : endSubmission(context, tx, current.member, current, ending),
  );
}
