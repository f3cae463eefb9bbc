import type { Account } from '@csf/contract/accounts/schemas';
import { seoulMonth } from '@csf/contract/time/seoul';

export function isFetchingHistory({ history, state }: Pick<Account, 'history' | 'state'>): boolean {
  return state === 'active' && (history.status === 'waiting' || history.status === 'fetching');
}

/** By the server's dates, never the device's. Undefined where no source gives transactions. */
export function lastMonthOf({ covered, linkId, freshness }: Account): string | undefined {
  const wasSynced = linkId !== null && freshness.sources.includes('link');
  const months = [covered.at(-1)?.to, wasSynced && freshness.asOf];
  return months
    .flatMap((at) => (at ? seoulMonth(at) : []))
    .sort()
    .at(-1);
}

export function isTyped({ sources }: Account): boolean {
  return sources.some(({ kind }) => kind === 'typed');
}
