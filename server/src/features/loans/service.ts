import type { HeldCard } from '@csf/contract/cards/held-card';
import { mergeCards } from '@csf/contract/cards/merge';
import { mergeLoans } from '@csf/contract/loans/merge';
import type { Loan } from '@csf/contract/loans/schemas';
import type { Summaries } from '../../platform/summaries';
import { assetsOf } from '../accounts/service';
import { creditFileOf } from '../credit/service';

export function loansOf(summaries: Summaries): Loan[] {
  return mergeLoans(creditFileOf(summaries).loans, assetsOf(summaries)?.loans ?? []);
}

export function cardsOf(summaries: Summaries): HeldCard[] {
  return mergeCards(creditFileOf(summaries).cards, assetsOf(summaries)?.cards ?? []);
}
