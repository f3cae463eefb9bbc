import { loanCost } from '../../compare/repayment';
import { monthsUntil } from '../../time/seoul';
import type { Debt } from '../facts';

const CREDIT_LOAN_YEARS = 5;
const SECURED_LOAN_YEARS = 8;
const BULLET_MORTGAGE_YEARS = 10;

function mortgageService(loan: Debt, rate: number, interest: number): number | null {
  const { startDate, maturityDate, position } = loan;
  if (position?.method === 'bullet' && startDate && maturityDate) {
    const years = Math.min(BULLET_MORTGAGE_YEARS, monthsUntil(startDate, maturityDate) / 12);
    return loan.principal / Math.max(1, years) + interest;
  }
  if (loan.monthlyPayment) return loan.monthlyPayment * 12;
  if (!position?.method || !position.monthsLeft) return null;
  const terms = {
    principal: loan.outstanding,
    rate,
    termMonths: position.monthsLeft,
    repayment: position.method,
  };
  return loanCost(terms).monthlyPayment * Math.min(12, position.monthsLeft);
}

function serviceOf(loan: Debt): number | null {
  const { kind, rate, outstanding } = loan;
  if (kind === 'deposit_secured' || outstanding === 0) return 0;
  if (rate === null) return null;
  const interest = (outstanding * rate) / 100;
  if (kind === 'jeonse') return interest;
  if (kind === 'mortgage') return mortgageService(loan, rate, interest);
  return loan.principal / (kind === 'auto' ? SECURED_LOAN_YEARS : CREDIT_LOAN_YEARS) + interest;
}

/** A year's principal and interest as DSR counts them. Null while a loan's terms are unknown. */
export function debtServiceOf(loans: readonly Debt[]): number | null {
  let total = 0;
  for (const loan of loans) {
    const service = serviceOf(loan);
    if (service === null) return null;
    total += service;
  }
  return Math.round(total);
}
