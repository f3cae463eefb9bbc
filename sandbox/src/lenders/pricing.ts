import { z } from 'zod';
import { CREDIT_LOAN_YEARS, type Borrower } from './borrower';
import type { Lender } from './panel';

export const application = z.object({
  ci: z.string().max(100),
  purpose: z.enum(['living', 'refinance', 'housing', 'car', 'business', 'other']),
  amount: z.int().min(1),
  annual_income: z.int().min(0),
  employment: z.enum(['employee', 'public_servant', 'self_employed', 'freelancer', 'unemployed']),
  housing: z.enum(['owned', 'jeonse', 'monthly_rent', 'family']),
  term_months: z.int().min(1).max(120),
});
export type Application = z.output<typeof application>;

export type Decision =
  | { decision: 'approved'; product: string; rate: number; limit: number }
  | { decision: 'declined'; reason: string };

const ADULT_AGE = 19;
const HIGHEST_RATE = 19.9;
const ASSUMED_SCORE = 680;
const SMALL_LOAN = { product: '비상금 대출', limit: 3_000_000, surcharge: 1.2 };
const LOWEST_LIMIT = 1_000_000;
const LIMIT_STEP = 100_000;
const EMPLOYMENT_SURCHARGE = {
  public_servant: -0.3,
  employee: 0,
  self_employed: 0.5,
  freelancer: 0.8,
  unemployed: 1.5,
};

function creditProblem(lender: Lender, borrower: Borrower): string | null {
  if (borrower.age < ADULT_AGE) return 'under_age';
  if (borrower.overdue) return 'overdue';
  if (borrower.score === null) return lender.takesNoScore ? null : 'no_score';
  return borrower.score < lender.lowestScore ? 'low_score' : null;
}

function incomeProblem(lender: Lender, asked: Application): string | null {
  if (asked.employment === 'unemployed') return 'employment';
  if (asked.employment === 'freelancer' && !lender.takesFreelancers) return 'employment';
  return asked.annual_income < lender.lowestIncome ? 'low_income' : null;
}

function rateFor(lender: Lender, borrower: Borrower, asked: Application): number {
  const risk = ((1000 - (borrower.score ?? ASSUMED_SCORE)) / 100) ** 1.3;
  const burden = Math.min(1, borrower.yearlyDebtService / Math.max(1, asked.annual_income));
  const homeDiscount = asked.housing === 'owned' ? 0.15 : 0;
  const surcharge = 2 * burden + EMPLOYMENT_SURCHARGE[asked.employment] - homeDiscount;
  return lender.baseRate + lender.riskSlope * risk + surcharge;
}

/** The least of the product's ceiling, a share of a year's income, and room under the debt ratio. */
function limitFor(lender: Lender, borrower: Borrower, asked: Application, rate: number): number {
  // A refinancing loan replaces the unsecured debt, so that debt does not count against it.
  const replaced = asked.purpose === 'refinance' ? borrower.unsecuredDebt : 0;
  const incomeShare = Math.min(1, 0.5 + ((borrower.score ?? 0) - lender.lowestScore) / 500);
  const byIncome =
    asked.annual_income * Math.max(0.2, incomeShare) - borrower.unsecuredDebt + replaced;
  const yearlyRoom = asked.annual_income * lender.debtServiceCap - borrower.yearlyDebtService;
  const byRatio = yearlyRoom / (1 / CREDIT_LOAN_YEARS + rate / 100) + replaced;
  return Math.floor(Math.min(lender.highestLimit, byIncome, byRatio) / LIMIT_STEP) * LIMIT_STEP;
}

function declined(reason: string): Decision {
  return { decision: 'declined', reason };
}

function approved(product: string, rate: number, limit: number): Decision {
  return { decision: 'approved', product, rate: Math.round(rate * 100) / 100, limit };
}

export function decide(lender: Lender, borrower: Borrower, asked: Application): Decision {
  const refusal = creditProblem(lender, borrower);
  if (refusal) return declined(refusal);
  if (asked.purpose === 'business' && lender.kind === 'bank') return declined('purpose');
  const rate = rateFor(lender, borrower, asked);
  if (rate > HIGHEST_RATE) return declined('low_score');

  const shortfall = incomeProblem(lender, asked);
  if (shortfall && lender.hasSmallLoan) {
    return approved(SMALL_LOAN.product, rate + SMALL_LOAN.surcharge, SMALL_LOAN.limit);
  }
  if (shortfall) return declined(shortfall);
  const limit = limitFor(lender, borrower, asked, rate);
  return limit < LOWEST_LIMIT ? declined('high_debt') : approved(lender.product, rate, limit);
}
