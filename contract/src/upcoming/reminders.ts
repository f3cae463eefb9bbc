import { businessDaysBetween } from '../time/business-days';
import { daysBetween } from '../time/seoul';

const FIRST_BUSINESS_DAYS_BEFORE = 3;

/** Which of a shortfall's two texts is due. One that is found late gets only the nearer. */
export function reminderFor(date: string, today: string): 'first' | 'last' | undefined {
  if (date < today) return undefined;
  if (daysBetween(today, date) <= 1) return 'last';
  return businessDaysBetween(today, date) <= FIRST_BUSINESS_DAYS_BEFORE ? 'first' : undefined;
}
