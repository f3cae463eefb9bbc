import type { Account } from '@csf/contract/accounts/schemas';

export function isFetchingHistory({ history, state }: Pick<Account, 'history' | 'state'>): boolean {
  return state === 'active' && (history.status === 'waiting' || history.status === 'fetching');
}
