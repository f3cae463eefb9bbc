import { assess } from '../bureau/score';
import { today, type World } from '../core/world';
import { ageOn } from '../life/age';
import type { LifeLoan, LoanKind } from '../life/life';
import { isOverdueOn, loanOn } from '../life/loans';
import type { Person } from '../people/person';

/** What a lender learns from its own soft inquiry at the bureau. */
export interface Borrower {
  age: number;
  score: number | null;
  overdue: boolean;
  unsecuredDebt: number;
  /** A year's principal and interest on every loan, as the debt service ratio counts them. */
  yearlyDebtService: number;
}

/** The ratio spreads a credit loan's principal over five years, whatever its term. */
export const CREDIT_LOAN_YEARS = 5;
const UNSECURED: LoanKind[] = ['credit', 'overdraft', 'card_loan', 'policy'];

function yearlyPrincipal(loan: LifeLoan, outstanding: number): number {
  if (loan.kind === 'jeonse' || loan.kind === 'deposit_secured') return 0;
  if (UNSECURED.includes(loan.kind)) return outstanding / CREDIT_LOAN_YEARS;
  return (loan.principal * 12) / loan.months;
}

export function borrowerOf(world: World, person: Person): Borrower {
  const day = today(world);
  let unsecuredDebt = 0;
  let yearlyDebtService = 0;
  for (const loan of person.life.loans) {
    const { open, outstanding } = loanOn(loan, day);
    if (!open) continue;
    if (UNSECURED.includes(loan.kind)) unsecuredDebt += outstanding;
    yearlyDebtService += yearlyPrincipal(loan, outstanding) + (outstanding * loan.rate) / 100;
  }
  return {
    age: ageOn(person.birthDate, day),
    score: assess(world, person).score,
    overdue: isOverdueOn(person.life, day),
    unsecuredDebt,
    yearlyDebtService,
  };
}
