import type { ReplyOf } from '@csf/contract/client';
import { repaymentRate } from '@csf/contract/loans/repayment';
import type { Loan, ManagedLoan } from '@csf/contract/loans/schemas';
import type { ReadCall } from '../../platform/http/call';
import { creditFileOf, heldLoansOf } from '../credit/service';
import { debtsOf } from '../debts/service';

export function asManaged(loan: Loan): ManagedLoan {
  return { ...loan, repaymentRate: repaymentRate(loan) };
}

export async function listLoans(call: ReadCall): Promise<ReplyOf<'GET /loans'>> {
  const summaries = await call.summaries();
  const { latest, unscored } = creditFileOf(summaries);
  const { outstanding, freshness } = debtsOf(summaries);
  return {
    items: heldLoansOf(call.context, summaries).map(asManaged),
    nextCursor: null,
    outstanding,
    freshness,
    bureauChecked: latest !== null || unscored !== null,
  };
}
