import { approvalsRoutes } from '@csf/contract/approvals/routes';
import type { ApprovalPurpose } from '@csf/contract/approvals/schemas';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/db/database';
import { AppError, found } from '../../platform/errors';
import { defineJob } from '../../platform/jobs/job';
import { requireAccess } from '../../platform/members/access';
import { type Account, loadMember, type Member, withMember } from '../../platform/members/member';
import type { JobErrand, Proceeding, RequestsByPurpose } from '../../platform/proceeding';
import { ProviderError } from '../../platform/provider-client';
import { targetsOf } from './drafts';
import { findApproval, readApproval, saveApproval, type StoredApproval } from './repository';
import { isSettled } from './status';
import type { Ending } from './tables';

const WAIT_OUT_SECONDS = 2;

export type ApprovalAddress = { memberId: string; approvalId: string };

function proceedingFor<Purpose extends ApprovalPurpose>(
  { features }: Context,
  purpose: Purpose,
): Proceeding<RequestsByPurpose[Purpose]> {
  for (const { proceedings } of features) {
    const proceeding = proceedings?.[purpose];
    if (proceeding) return proceeding;
  }
  throw new Error(`No feature spends an approval for ${purpose}`);
}

function unsettledTargets(approval: StoredApproval): string[] {
  return targetsOf(approval.request).filter((target) => !isSettled(approval, target));
}

async function end(
  tx: Db,
  member: Account,
  approvalId: string,
  target: string,
  ending: Ending,
): Promise<void> {
  const approval = await readApproval(tx, member, approvalId);
  const endings = { ...approval.endings, [target]: ending };
  await saveApproval(tx, member, { ...approval, endings });
}

/** Ends one target, or all, unless it has ended. It stays unspent, so a route can try it again. */
export async function failUnsettled(
  context: Context,
  { memberId, approvalId }: ApprovalAddress,
  { code, details }: AppError,
  only?: string,
): Promise<void> {
  await withMember(context, memberId, async (tx, member) => {
    const approval = await findApproval(tx, member, approvalId);
    if (!approval) return;
    const { request } = approval;
    for (const target of unsettledTargets(approval).filter((each) => each === (only ?? each))) {
      await end(tx, member, approvalId, target, { code, details });
      // The member called it off, so its end is no news to them.
      if (approval.status === 'declined') continue;
      const failed = { approvalId, request, target, code };
      await proceedingFor(context, request.purpose).tellFailure(context, tx, member, failed);
    }
  });
}

/** The ending is saved in the transaction that spends, and a target can be spent only once. */
function commitFor(
  context: Context,
  { memberId, approvalId }: ApprovalAddress,
  target: string,
): JobErrand['commit'] {
  return async (work) =>
    found(
      await withMember(context, memberId, async (tx, member) => {
        requireAccess(member, approvalsRoutes['POST /approvals']);
        const reply = await work(tx, member);
        await end(tx, member, approvalId, target, { id: 'id' in reply ? String(reply.id) : null });
        return reply;
      }),
    );
}

async function carryOut(
  context: Context,
  member: Member,
  { id: approvalId, request }: StoredApproval,
  target: string,
  shutdown: AbortSignal,
): Promise<'ended' | 'waiting'> {
  const address = { memberId: member.id, approvalId };
  const proceeding = proceedingFor(context, request.purpose);
  const deadline = AbortSignal.timeout(context.settings.REQUEST_DEADLINE_MS);
  const signal = AbortSignal.any([shutdown, deadline]);
  const errand = { context, member, signal, commit: commitFor(context, address, target) };
  try {
    await proceeding.carryOut(errand, { approvalId, request, target });
  } catch (error) {
    const cause = deadline.aborted ? new AppError('timeout') : error;
    const refusal = cause instanceof ProviderError ? cause.asRefusal() : cause;
    if (shutdown.aborted || !(refusal instanceof AppError)) throw error;
    if (refusal.code === proceeding.waitsOut) return 'waiting';
    await failUnsettled(context, address, refusal, target);
  }
  return 'ended';
}

/** A target goes by its place in the request, since the queue must not name a member's bank. */
type TargetAddress = ApprovalAddress & { place: number };

async function findUnsettled(
  context: Context,
  { memberId, approvalId, place }: TargetAddress,
): Promise<{ member: Member; approval: StoredApproval; target: string } | undefined> {
  const member = await loadMember(context, context.db, memberId);
  const approval = member && (await findApproval(context.db, member, approvalId));
  const target = approval && targetsOf(approval.request)[place];
  return member && approval && target && !isSettled(approval, target)
    ? { member, approval, target }
    : undefined;
}

/** Each target has a job of its own, so that a bank that hangs holds back no other. */
export const proceedJob = defineJob<TargetAddress>({
  name: 'approvals.proceed',
  async run(context, address, { signal }) {
    const open = await findUnsettled(context, address);
    if (!open) return;
    const state = await carryOut(context, open.member, open.approval, open.target, signal);
    if (state === 'waiting') return { againInSeconds: WAIT_OUT_SECONDS };
  },
  async giveUp(context, address) {
    const open = await findUnsettled(context, address);
    if (open) await failUnsettled(context, address, new AppError('internal'), open.target);
  },
});

/** Call it in the one transaction that stores the member's answer. */
export async function proceedIfApproved(
  context: Context,
  tx: Db,
  member: Account,
  { id, status, request }: StoredApproval,
): Promise<void> {
  if (status !== 'approved' || !request.proceed) return;
  for (const [place, target] of targetsOf(request).entries()) {
    const address = { memberId: member.id, approvalId: id, place };
    const party = request.purpose === 'link' ? (`mydata:${target}` as const) : undefined;
    await context.jobs.enqueue(tx, proceedJob, address, { party });
  }
}
