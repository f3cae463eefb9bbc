import { sumOf } from '../../sums';
import { repaymentSchedule } from '../repayment';
import { DEFAULT_LOAN_TERM, LOAN_TERMS } from '../rules';
import type { Position } from './schemas';

const YEAR = 12;

/** The borrower's half of 인지세, by the size of the new loan. */
const STAMP_DUTY = [
  { upTo: 50_000_000, won: 0 },
  { upTo: 100_000_000, won: 35_000 },
  { upTo: 1_000_000_000, won: 75_000 },
];
const TOP_STAMP_DUTY = 175_000;

export interface Saving {
  amount: number;
  newRate: number;
  /** Interest over the next year, or until the loan ends if that is sooner. */
  interestNow: number;
  interestAfter: number;
  fee: number;
  stampDuty: number;
  /** Net of the fee and the duty. Below 0 it is a loss. */
  wonPerYear: number;
  /** The same until the loan ends, where its schedule is known. */
  wonInAll: number | null;
}

export type Schedule = Pick<Position, 'monthsLeft' | 'monthRun' | 'method'>;

export function stampDuty(newLoan: number): number {
  return STAMP_DUTY.find(({ upTo }) => newLoan <= upTo)?.won ?? TOP_STAMP_DUTY;
}

export function prepaymentFee({ feeRate, feeShare }: Position, amount: number): number {
  return Math.round((amount * feeRate * feeShare) / 100);
}

export function isScheduleKnown({ monthsLeft, method }: Schedule): boolean {
  return monthsLeft !== null && method !== null;
}

/** With no known schedule, the balance is held as it is today. */
export function interestOver(loan: Schedule, amount: number, rate: number, months = YEAR): number {
  const { monthsLeft: termMonths, method: repayment } = loan;
  const run = termMonths !== null && termMonths <= months ? (loan.monthRun ?? 0) : 0;
  const flat = (count: number): number => Math.round((amount * rate * count) / 1200);
  if (termMonths === null || repayment === null) {
    return flat(Math.min(months, termMonths ?? YEAR) - run);
  }
  const schedule = repaymentSchedule({ principal: amount, rate, termMonths, repayment });
  return sumOf(schedule.slice(0, months), ({ interest }) => interest) - flat(run);
}

function compared(loan: Position, amount: number, newRate: number, duty: number): Saving {
  const interestNow = interestOver(loan, amount, loan.rate);
  const interestAfter = interestOver(loan, amount, newRate);
  const fee = prepaymentFee(loan, amount);
  const inAll = (rate: number): number => interestOver(loan, amount, rate, Infinity);
  return {
    amount,
    newRate,
    interestNow,
    interestAfter,
    fee,
    stampDuty: duty,
    wonPerYear: interestNow - interestAfter - fee - duty,
    wonInAll: isScheduleKnown(loan) ? inAll(loan.rate) - inAll(newRate) - fee - duty : null,
  };
}

/** Like for like: the new loan is repaid on the old one's schedule. A low `limit` moves only a part. */
export function savingOf(loan: Position, newRate: number, limit = Infinity): Saving {
  const amount = Math.min(loan.outstanding, limit);
  return compared(loan, amount, newRate, stampDuty(amount));
}

/** What repaying a part early saves. */
export function repaymentSavingOf(loan: Position, amount: number): Saving {
  return compared(loan, Math.min(loan.outstanding, amount), 0, 0);
}

/** A year's interest on one percentage point of rate, to the hundred won. */
export function wonPerPoint(loan: Position): number {
  const at = (rate: number): number => interestOver(loan, loan.outstanding, rate);
  return Math.round((at(loan.rate + 1) - at(loan.rate)) / 100) * 100;
}

/** The highest rate, in hundredths, at which moving pays within a year. Null if none does. */
export function breakEvenRate(loan: Position): number | null {
  const pays = (hundredths: number): boolean => savingOf(loan, hundredths / 100).wonPerYear > 0;
  if (!pays(0)) return null;
  let [paying, losing] = [0, Math.ceil(loan.rate * 100)];
  while (losing - paying > 1) {
    const middle = Math.floor((paying + losing) / 2);
    if (pays(middle)) paying = middle;
    else losing = middle;
  }
  return paying / 100;
}

/** The greatest saving first. Equal ones keep their order. */
export function rankBySaving<Offer extends { rate: number; limit: number }>(
  loan: Position,
  offers: readonly Offer[],
): { offer: Offer; saving: Saving }[] {
  return offers
    .map((offer) => ({ offer, saving: savingOf(loan, offer.rate, offer.limit) }))
    .sort((first, second) => second.saving.wonPerYear - first.saving.wonPerYear);
}

/** The shortest term on offer that is no shorter than what is left. */
export function termToAsk(monthsLeft: number | null): (typeof LOAN_TERMS)[number] {
  if (monthsLeft === null) return DEFAULT_LOAN_TERM;
  return LOAN_TERMS.find((term) => term >= monthsLeft) ?? 60;
}
