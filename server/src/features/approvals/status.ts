import { APPROVAL_WAIT_SECONDS } from '@csf/contract/approvals/limits';
import type { Approval, ApprovalStatus } from '@csf/contract/approvals/schemas';
import { MINUTE_MS } from '@csf/contract/time/seoul';
import { later } from '../../platform/clock';
import type { StoredApproval } from './repository';

export const WAIT_MS = APPROVAL_WAIT_SECONDS * 1000;
/** From the asking, so that a link that failed can be tried again without signing again. */
export const USABLE_MS = 30 * MINUTE_MS;

function expiryOf({ status, createdAt }: StoredApproval): Date {
  return later(createdAt, status === 'approved' ? USABLE_MS : WAIT_MS);
}

export function statusAt(approval: StoredApproval, now: Date): ApprovalStatus {
  return approval.status !== 'declined' && expiryOf(approval) <= now ? 'expired' : approval.status;
}

export function toApproval(approval: StoredApproval, now: Date): Approval {
  const { id, request, signing } = approval;
  const status = statusAt(approval, now);
  const expiresAt = expiryOf(approval);
  const isLive = status === 'pending' || status === 'approved';
  return {
    id,
    status,
    purpose: request.purpose,
    method: signing.method,
    expiresAt: expiresAt.toISOString(),
    secondsLeft: isLive ? Math.ceil((expiresAt.getTime() - now.getTime()) / 1000) : 0,
    appUrl: signing.method === 'app' && status === 'pending' ? signing.appUrl : null,
  };
}
