import type { RepaymentMethod } from '../loans/schemas';
import { sumOf } from '../sums';

export interface LoanTerms {
  principal: number;
  /** Percent a year. */
  rate: number;
  termMonths: number;
  repayment: RepaymentMethod;
}

export interface Instalment {
  principal: number;
  interest: number;
  payment: number;
  /** What is still owed after this payment. */
  balance: number;
}

export interface LoanCost {
  /** The first month's payment. */
  monthlyPayment: number;
  lastPayment: number;
  totalInterest: number;
}

/** Whole thousandths of a percent keep the product exact, so that half a won always rounds up. */
function monthInterest(balance: number, rate: number): number {
  return Math.round((balance * Math.round(rate * 1000)) / 1_200_000);
}

function levelPayment({ principal, rate, termMonths }: LoanTerms): number {
  if (rate === 0) return Math.round(principal / termMonths);
  const monthlyRate = rate / 1200;
  return Math.round((principal * monthlyRate) / (1 - (1 + monthlyRate) ** -termMonths));
}

function principalDue(terms: LoanTerms, interest: number): number {
  switch (terms.repayment) {
    case 'equal_payment':
      return levelPayment(terms) - interest;
    case 'equal_principal':
      return Math.round(terms.principal / terms.termMonths);
    case 'bullet':
      return 0;
  }
}

/** Each figure is rounded to the nearest won, and the last month pays off the remainder. */
export function repaymentSchedule(terms: LoanTerms): Instalment[] {
  const schedule: Instalment[] = [];
  let balance = terms.principal;
  for (let month = 1; month <= terms.termMonths; month += 1) {
    const interest = monthInterest(balance, terms.rate);
    const isLast = month === terms.termMonths;
    const principal = isLast ? balance : Math.min(balance, principalDue(terms, interest));
    balance -= principal;
    schedule.push({ principal, interest, payment: principal + interest, balance });
  }
  return schedule;
}

export function loanCost(terms: LoanTerms): LoanCost {
  const schedule = repaymentSchedule(terms);
  return {
    monthlyPayment: schedule.at(0)?.payment ?? 0,
    lastPayment: schedule.at(-1)?.payment ?? 0,
    totalInterest: sumOf(schedule, (month) => month.interest),
  };
}
