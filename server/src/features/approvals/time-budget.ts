import { MINUTE_MS } from '@csf/contract/time/seoul';
import { LRUCache } from 'lru-cache';
import type { Context, Resource } from '../../platform/context';
import { AppError } from '../../platform/errors';
import { approvalSettings } from './settings';

/** Who is opening a file: a member, or someone signed out. */
export type Opener = { memberId: string } | { address: string };

interface Budget {
  owner: string;
  limitMs: number;
}

const millisecondsSpent: Resource<LRUCache<string, number>> = {
  open: () => new LRUCache({ max: 10_000 }),
};

/** Signed-out callers share a larger budget too, so that many addresses cannot stall members. */
function budgetsOf(context: Context, opener: Opener): Budget[] {
  const settings = context.read(approvalSettings);
  const limitMs = settings.CERTIFICATE_MS_PER_MINUTE;
  if ('memberId' in opener) return [{ owner: opener.memberId, limitMs }];
  return [
    { owner: opener.address, limitMs },
    { owner: 'signed out', limitMs: settings.CERTIFICATE_SIGN_IN_MS_PER_MINUTE },
  ];
}

/** Stretching a password holds the event loop, so each caller has so much time a minute for it. */
export function withinBudget<Result>(context: Context, opener: Opener, work: () => Result): Result {
  const spent = context.use(millisecondsSpent);
  const minute = Math.floor(context.clock.now().getTime() / MINUTE_MS);
  const budgets = budgetsOf(context, opener).map(({ owner, limitMs }) => {
    const key = `${minute}:${owner}`;
    return { key, limitMs, spentMs: spent.get(key) ?? 0 };
  });
  if (budgets.some(({ spentMs, limitMs }) => spentMs >= limitMs)) {
    const retryAt = new Date((minute + 1) * MINUTE_MS).toISOString();
    throw new AppError('rate_limited', { retryAt });
  }
  const startedAt = performance.now();
  const result = work();
  const tookMs = performance.now() - startedAt;
  for (const { key, spentMs } of budgets) spent.set(key, spentMs + tookMs);
  return result;
}
