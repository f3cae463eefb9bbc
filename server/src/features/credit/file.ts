import type { HeldCard } from '@csf/contract/cards/held-card';
import type { CreditStanding, ScoreReason } from '@csf/contract/credit/schemas';
import type { Loan } from '@csf/contract/loans/schemas';
import { defineSummary, type Summaries } from '../../platform/summaries';

/** What the bureau last said of a member. */
export interface CreditFile extends CreditStanding {
  reasons: ScoreReason[];
  loans: Loan[];
  cards: HeldCard[];
}

const NEVER_CHECKED: CreditFile = {
  latest: null,
  unscored: null,
  history: [],
  reasons: [],
  loans: [],
  cards: [],
};

export const creditSummary = defineSummary<CreditFile>({
  name: 'credit',
  version: 1,
  build: async () => null,
});

export function creditFileOf(summaries: Summaries): CreditFile {
  return summaries.get(creditSummary) ?? NEVER_CHECKED;
}
