import { APPROVAL_WAIT_SECONDS } from '@csf/contract/approvals/limits';
import type { Approval, ApprovalOutcome, ApprovalStatus } from '@csf/contract/approvals/schemas';
import { wordError } from '@csf/contract/errors';
import type { Language } from '@csf/contract/language';
import { MINUTE_MS } from '@csf/contract/time/seoul';
import { later } from '../../platform/clock';
import { targetsOf } from './drafts';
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

/** A caller may also spend a target by its route, which leaves no ending. */
export function isSettled({ endings, spentTargets }: StoredApproval, target: string): boolean {
  return target in endings || spentTargets.includes(target);
}

function outcomeOf(approval: StoredApproval, target: string, language: Language): ApprovalOutcome {
  const ending = approval.endings[target];
  if (approval.spentTargets.includes(target)) {
    return { target, status: 'done', id: ending && 'id' in ending ? ending.id : null, error: null };
  }
  if (!ending || 'id' in ending) return { target, status: 'working', id: null, error: null };
  const error = { code: ending.code, message: wordError(ending.code, language, ending.details) };
  return { target, status: 'failed', id: null, error };
}

function outcomesOf(approval: StoredApproval, language: Language): ApprovalOutcome[] {
  if (!approval.request.proceed) return [];
  return targetsOf(approval.request)
    .filter((target) => approval.status === 'approved' || isSettled(approval, target))
    .map((target) => outcomeOf(approval, target, language));
}

export function toApproval(approval: StoredApproval, now: Date, language: Language): Approval {
  const { id, request, signing } = approval;
  const status = statusAt(approval, now);
  const expiresAt = expiryOf(approval);
  const isLive = status === 'pending' || status === 'approved';
  const waiting = signing.method === 'app' && status === 'pending' ? signing : undefined;
  return {
    id,
    status,
    purpose: request.purpose,
    method: signing.method,
    expiresAt: expiresAt.toISOString(),
    secondsLeft: isLive ? Math.ceil((expiresAt.getTime() - now.getTime()) / 1000) : 0,
    appUrl: waiting?.appUrl ?? null,
    appLinks: waiting?.appLinks ?? null,
    outcomes: outcomesOf(approval, language),
  };
}
