import type { Account } from '@csf/contract/accounts/schemas';
import type { LinkedCard } from '@csf/contract/links/schemas';
import { progressOf } from '../history/progress';
import type { StoredCursor } from '../history/repository';
import { describeAccount, maskNumber } from './describe';
import { type Holding, isLive } from './repository';

const EMPTIED = { balance: 0, foreignBalances: [], debt: null };

/** Empty for a card, so that a mixed list can be flat-mapped. */
export function asAccount(
  holding: Holding,
  cursors: StoredCursor[],
  isSyncing: boolean,
): Account[] {
  const { id, linkId, institutionId, listing, figures, excluded, state } = holding;
  if (listing.type === 'card') return [];
  const { loan: _, ...facts } = describeAccount(institutionId, listing, figures);
  const history = progressOf(holding, cursors, isSyncing);
  return [
    {
      id,
      linkId,
      institutionId,
      ...facts,
      ...(!isLive(holding) && EMPTIED),
      excluded,
      state,
      history,
    },
  ];
}

/** Empty for an account. */
export function asCard(
  holding: Holding,
  cursors: StoredCursor[],
  isSyncing: boolean,
): LinkedCard[] {
  const { id, linkId, institutionId, listing, state } = holding;
  if (listing.type !== 'card') return [];
  const { name, kind, number } = listing;
  const history = progressOf(holding, cursors, isSyncing);
  return [
    { id, linkId, institutionId, name, kind, maskedNumber: maskNumber(number), state, history },
  ];
}
