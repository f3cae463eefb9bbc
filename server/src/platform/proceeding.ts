import type { ApprovalPurpose, ApprovalRequest } from '@csf/contract/approvals/schemas';
import type { ErrorCode } from '@csf/contract/errors';
import type { Context } from './context';
import type { Db } from './db/database';
import type { MemberCall } from './http/call';
import type { Account, Member } from './members/member';

/** What a service needs in order to act for a member, whether a request or a job asks it to. */
export type Errand<Reply = never> = Pick<
  MemberCall<Reply>,
  'context' | 'member' | 'signal' | 'commit'
>;

/** An errand for a job, which takes any reply. */
export interface JobErrand extends Omit<Errand, 'commit'> {
  commit<Reply extends object>(work: (tx: Db, member: Member) => Promise<Reply>): Promise<Reply>;
}

export type RequestsByPurpose = {
  [Purpose in ApprovalPurpose]: Extract<ApprovalRequest, { purpose: Purpose }>;
};

export interface Approved<Request> {
  approvalId: string;
  request: Request;
  /** For a link, one of its institutions. */
  target: string;
}

/** How a feature goes ahead with an approval that was asked for with `proceed`. */
export interface Proceeding<Request> {
  /** Spends the approval inside `errand.commit`, or refuses, just as its route does. */
  carryOut(errand: JobErrand, approved: Approved<Request>): Promise<unknown>;
  /** A refusal that passes by itself, after which it is tried again. */
  waitsOut?: ErrorCode;
  /** Runs with the member locked. */
  tellFailure(
    context: Context,
    tx: Db,
    member: Account,
    failed: Approved<Request> & { code: ErrorCode },
  ): Promise<void>;
}

export type Proceedings = { [Purpose in ApprovalPurpose]?: Proceeding<RequestsByPurpose[Purpose]> };
