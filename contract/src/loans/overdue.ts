import { businessDayOnOrAfter } from '../time/business-days';
import { daysBetween, seoulDay } from '../time/seoul';
import type { Loan } from './schemas';

export function isOverdue({ daysPastDue }: Pick<Loan, 'daysPastDue'>): boolean {
  return daysPastDue > 0;
}

/**
 * MyData has no overdue field, but a due date stays put until it is paid. The count stops at the
 * last successful sync, since the member may have paid after it.
 */
export function estimateDaysPastDue(
  { nextDueDate, outstanding }: Pick<Loan, 'nextDueDate' | 'outstanding'>,
  lastSyncAt: string | null,
): number {
  if (!nextDueDate || !lastSyncAt || outstanding <= 0) return 0;
  return Math.max(0, daysBetween(businessDayOnOrAfter(nextDueDate), seoulDay(lastSyncAt)));
}
