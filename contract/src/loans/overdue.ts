import { businessDayOnOrAfter } from '../time/business-days';
import type { Loan } from './schemas';

export function isOverdue({ daysPastDue }: Pick<Loan, 'daysPastDue'>): boolean {
  return daysPastDue > 0;
}

/** What falls due on a closed day can be paid on the next business day. */
export function payableDueDate(dueDate: string | null): string | null {
  return dueDate && businessDayOnOrAfter(dueDate);
}
