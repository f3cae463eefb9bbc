import { repaymentSchedule } from '../compare/repayment';
import type { Collection } from '../ledger/bills';
import type { Loan } from '../loans/schemas';
import { businessDayOnOrAfter } from '../time/business-days';
import { addMonths, daysBetween, monthsBetween, shiftMonth } from '../time/seoul';
import type { Repayment } from './habits';
import { dayIn, dayNumber } from './monthly';
import type { UpcomingItem } from './schemas';

export type Instalment = Pick<UpcomingItem, 'date' | 'amount' | 'basis'>;

/** What is known of a loan besides its terms. */
export interface Evidence {
  collection?: Collection | undefined;
  last?: Repayment | undefined;
}

function monthsInterest({ outstanding, rate }: Loan): number | null {
  return rate === null ? null : Math.round((outstanding * rate) / 1200);
}

/** Some lenders charge a twelfth of a year's interest, and others count the days. */
function countsDays({ outstanding, rate }: Loan, last: Repayment | undefined): boolean {
  if (!last?.interest || !rate) return false;
  const yearly = ((outstanding + last.amount - last.interest) * rate) / 100;
  const byDays = (yearly * daysBetween(addMonths(last.day, -1), last.day)) / 365;
  return Math.abs(last.interest - byDays) < Math.abs(last.interest - yearly / 12);
}

/** Each payment from the first unpaid one on. Empty where the terms do not settle them. */
function byTerms(
  loan: Loan,
  count: number | null,
  interestMonths: number,
): { principal: number; interest: number }[] {
  const { outstanding: principal, rate } = loan;
  const repayment = loan.kind === 'overdraft' || count === 1 ? 'bullet' : loan.method;
  if (rate === null || !repayment || count === null) return [];
  const waiting = Math.max(0, Math.min(interestMonths, count - 1));
  return [
    ...Array.from({ length: waiting }, () => ({
      principal: 0,
      interest: monthsInterest(loan) ?? 0,
    })),
    ...repaymentSchedule({ principal, rate, repayment, termMonths: count - waiting }),
  ];
}

function withoutTerms(loan: Loan, last: Repayment | undefined): Omit<Instalment, 'date'> {
  const interest = monthsInterest(loan);
  const isInterestOnly = loan.kind === 'overdraft' || loan.method === 'bullet';
  if (isInterestOnly && interest !== null) return { amount: interest, basis: 'terms' };
  if (last) return { amount: last.amount, basis: 'history' };
  return { amount: interest, basis: interest === null ? 'unknown' : 'interest_only' };
}

/** The dates that the lender set: 0 is the first unpaid, and -1 the one before it. */
export function scheduledDates(first: string, collection?: Collection): (index: number) => string {
  const day = collection?.dayOfMonth ?? dayNumber(first);
  // A date that was moved past a holiday may have crossed into the next month.
  const month = shiftMonth(first.slice(0, 7), day - dayNumber(first) > 15 ? -1 : 0);
  return (index) => (index === 0 ? first : dayIn(shiftMonth(month, index), day));
}

/** A loan's unpaid instalments up to a day. No source gives their amounts, unless the member did. */
export function instalmentsOf(
  loan: Loan,
  { collection, last }: Evidence,
  to: string,
): Instalment[] {
  const { scheduledDueDate: first, monthlyPayment, method } = loan;
  if (!first || loan.outstanding === 0) return [];
  const scheduled = scheduledDates(first, collection);
  // A loan that is still billed after it matured has been extended, to a day that is not known.
  const maturity =
    loan.maturityDate && businessDayOnOrAfter(loan.maturityDate) >= first
      ? loan.maturityDate
      : null;
  const count = maturity ? Math.max(1, monthsBetween(first, maturity) + 1) : null;
  const interestMonths = monthsBetween(first, collection?.interestOnlyUntil ?? '0000-00') + 1;
  const parts = byTerms(loan, count, interestMonths);
  const isByDays = method !== 'equal_payment' && countsDays(loan, last);

  const instalments: Instalment[] = [];
  for (let index = 0; index < (count ?? Infinity); index += 1) {
    const isLast = index + 1 === count;
    const date = businessDayOnOrAfter(
      isLast && index > 0 && maturity ? maturity : scheduled(index),
    );
    if (date > to) break;
    const part = parts[index];
    if (monthlyPayment && !(isLast && part && part.principal > monthlyPayment)) {
      instalments.push({ date, amount: monthlyPayment, basis: 'typed' });
    } else if (part) {
      const months = isByDays
        ? (daysBetween(scheduled(index - 1), scheduled(index)) * 12) / 365
        : 1;
      instalments.push({
        date,
        amount: part.principal + Math.round(part.interest * months),
        basis: 'terms',
      });
    } else {
      instalments.push({ date, ...withoutTerms(loan, last) });
    }
  }
  return instalments;
}
