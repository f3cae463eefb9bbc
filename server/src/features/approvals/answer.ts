import { later } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { AppError, found } from '../../platform/errors';
import { defineJob } from '../../platform/jobs/job';
import { type Account, loadMember, withMember } from '../../platform/members/member';
import { ProviderError } from '../../platform/provider-client';
import { fetchSignatures } from '../../providers/identity/certificate-app';
import { type ApprovalAddress, failUnsettled, proceedIfApproved } from './proceed';
import { findApproval, readApproval, saveApproval, type StoredApproval } from './repository';
import { USABLE_MS, WAIT_MS } from './status';

export const WATCH_SECONDS = 1;
/** Past the five minutes, only an outage at the authority can be hiding an answer. */
const LATE_WATCH_SECONDS = 15;

/**
 * Learns the member's answer from the certificate app, if there was none yet. It asks even after
 * the five minutes, since the member may have approved in time and come back late.
 */
export async function refreshApproval(
  context: Context,
  member: Account,
  approvalId: string,
  signal?: AbortSignal,
): Promise<StoredApproval> {
  const known = await readApproval(context.db, member, approvalId);
  const isTooOld = later(known.createdAt, USABLE_MS) <= context.clock.now();
  if (known.status !== 'pending' || known.signing.method !== 'app' || isTooOld) return known;
  const isOver = later(known.createdAt, WAIT_MS) <= context.clock.now();
  const { status: answer, signatures } = await fetchSignatures(context, known.signing, signal);
  // An authority need not say that the time has run out.
  const status = answer === 'pending' && isOver ? 'expired' : answer;
  if (status === 'pending') return known;

  const saved = await withMember(context, member.id, async (tx) => {
    // A cancellation or another poll may have come first.
    const current = await readApproval(tx, member, approvalId);
    if (current.status !== 'pending') return current;
    const consents = current.consents.map((consent, index) => ({
      ...consent,
      signature: signatures[index] ?? null,
    }));
    const answered = { ...current, status, consents };
    await saveApproval(tx, member, answered);
    await proceedIfApproved(context, tx, member, answered);
    return answered;
  });
  return found(saved);
}

/** Asks after the answer to an approval with `proceed`, so that the app need not be open for it. */
export const watchJob = defineJob<ApprovalAddress>({
  name: 'approvals.watch',
  party: 'identity',
  needs: ['identity'],
  async run(context, address, { signal }) {
    const member = await loadMember(context, context.db, address.memberId);
    const known = member && (await findApproval(context.db, member, address.approvalId));
    if (!member || known?.status !== 'pending') return;

    const waitedMs = context.clock.now().getTime() - known.createdAt.getTime();
    // The member may well have approved, and would otherwise take it for sent.
    if (waitedMs >= USABLE_MS)
      return failUnsettled(context, address, new AppError('approval_expired'));
    try {
      if ((await refreshApproval(context, member, known.id, signal)).status !== 'pending') return;
    } catch (error) {
      if (signal.aborted || !(error instanceof ProviderError)) throw error;
      context.log.warn({ job: watchJob.name, error }, 'provider failed');
    }
    return { againInSeconds: waitedMs < WAIT_MS ? WATCH_SECONDS : LATE_WATCH_SECONDS };
  },
  giveUp: (context, address) => failUnsettled(context, address, new AppError('internal')),
});
