import type { HeldCard } from '@csf/contract/cards/held-card';
import { mergeCards } from '@csf/contract/cards/merge';
import type { ReplyOf } from '@csf/contract/client';
import { mergeLoans } from '@csf/contract/loans/merge';
import { repaymentRate } from '@csf/contract/loans/repayment';
import type { Loan } from '@csf/contract/loans/schemas';
import type { ReadCall } from '../../platform/http/call';
import type { Summaries } from '../../platform/summaries';
import { assetsOf } from '../accounts/service';
import { creditFileOf } from '../credit/service';

export function loansOf(summaries: Summaries): Loan[] {
  return mergeLoans(creditFileOf(summaries).loans, assetsOf(summaries)?.loans ?? []);
}

export function cardsOf(summaries: Summaries): HeldCard[] {
  return mergeCards(creditFileOf(summaries).cards, assetsOf(summaries)?.cards ?? []);
}

export async function listLoans(call: ReadCall): Promise<ReplyOf<'GET /loans'>> {
  const summaries = await call.summaries();
  const { latest, unscored } = creditFileOf(summaries);
  const loans = loansOf(summaries);
  return {
    items: loans.map((loan) => ({ ...loan, repaymentRate: repaymentRate(loan) })),
    nextCursor: null,
    outstanding: loans.reduce((sum, loan) => sum + loan.outstanding, 0),
    bureauChecked: latest !== null || unscored !== null,
  };
}
