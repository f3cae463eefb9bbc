import type { HeldCard } from '@csf/contract/cards/held-card';
import type { AssetTotals } from '@csf/contract/home/schemas';
import type { LinkedLoan } from '@csf/contract/loans/merge';
import { defineSummary, type Summaries } from '../../platform/summaries';

export interface Assets {
  totals: AssetTotals;
  loans: LinkedLoan[];
  cards: HeldCard[];
}

export const assetsSummary = defineSummary<Assets>('assets');

/** Undefined while nothing is linked. */
export function assetsOf(summaries: Summaries): Assets | undefined {
  return summaries.get(assetsSummary);
}
