import type { LinkDetail } from '@csf/contract/links/schemas';

/** The accounts and cards whose balance, or anything, the last sync could not read. */
export function unreadNames(
  { accounts, cards }: LinkDetail,
  part: 'balance' | 'anything',
): string[] {
  return [...accounts, ...cards]
    .filter(
      ({ state, history }) =>
        state === 'failed' || (part === 'anything' && history.status === 'failed'),
    )
    .map(({ name }) => name);
}
