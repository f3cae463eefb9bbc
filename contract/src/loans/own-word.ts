import { addMonths } from '../time/seoul';
import { businessDayOnOrAfter } from '../time/business-days';
import { isOverdue } from './overdue';
import type { Loan } from './schemas';

/** A lender's and a bureau's word is theirs to change. */
export function isEditable({ source, freshness }: Pick<Loan, 'source' | 'freshness'>): boolean {
  return source === 'file' || freshness.sources.includes('typed');
}

/** Nothing tells us when a typed loan is paid, so its due date moves on by the month. */
export function withComingDueDate(loan: Loan, today: string): Loan {
  const { scheduledDueDate: first, maturityDate, source } = loan;
  if (!first || isOverdue(loan) || (source !== 'typed' && source !== 'file')) return loan;
  let scheduledDueDate = first;
  for (let months = 1; businessDayOnOrAfter(scheduledDueDate) < today; months += 1) {
    scheduledDueDate = addMonths(first, months);
  }
  if (maturityDate && scheduledDueDate > maturityDate) scheduledDueDate = maturityDate;
  const nextDueDate = businessDayOnOrAfter(scheduledDueDate);
  return nextDueDate < today
    ? { ...loan, scheduledDueDate: null, nextDueDate: null }
    : { ...loan, scheduledDueDate, nextDueDate };
}
