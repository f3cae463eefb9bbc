import type { ReplyOf } from '@csf/contract/client';
import { withComingDueDate } from '@csf/contract/loans/own-word';
import { repaymentRate } from '@csf/contract/loans/repayment';
import type { Loan, ManagedLoan } from '@csf/contract/loans/schemas';
import { seoulDay } from '@csf/contract/time/seoul';
import type { ReadCall } from '../../platform/http/call';
import { creditFileOf } from '../credit/service';
import { debtsOf } from '../debts/service';

export function asManaged(loan: Loan, now: Date): ManagedLoan {
  return { ...withComingDueDate(loan, seoulDay(now)), repaymentRate: repaymentRate(loan) };
}

export async function listLoans(call: ReadCall): Promise<ReplyOf<'GET /loans'>> {
  const summaries = await call.summaries();
  const { latest, unscored } = creditFileOf(summaries);
  const { loans, outstanding, freshness } = debtsOf(summaries);
  return {
    items: loans.map((loan) => asManaged(loan, call.context.clock.now())),
    nextCursor: null,
    outstanding,
    freshness,
    bureauChecked: latest !== null || unscored !== null,
  };
}
