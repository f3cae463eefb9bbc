import type { Refinancing } from '@csf/contract/compare/refinance/schemas';
import { skipToken } from '@reduxjs/toolkit/query';
import { shownData } from '@/components/base/States';
import { useRefinancingQuery } from '@/services/api/compare';

/** Undefined while it loads, without a loan, and once the loan is gone. */
export function useRefinancing(loanId: string | undefined): Refinancing | undefined {
  return shownData(useRefinancingQuery(loanId ? { params: { id: loanId } } : skipToken));
}
