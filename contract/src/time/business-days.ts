import { isHoliday, WEEKEND } from './holidays';
import { addDays, weekday } from './seoul';

export function isBusinessDay(day: string): boolean {
  return !WEEKEND.includes(weekday(day)) && !isHoliday(day);
}

/** The day itself when banks are open on it, or else the next day that they are. */
export function businessDayOnOrAfter(day: string): string {
  let candidate = day;
  while (!isBusinessDay(candidate)) candidate = addDays(candidate, 1);
  return candidate;
}

export function businessDayOnOrBefore(day: string): string {
  let candidate = day;
  while (!isBusinessDay(candidate)) candidate = addDays(candidate, -1);
  return candidate;
}

/** The business days after `from`, up to and including `to`. */
export function businessDaysBetween(from: string, to: string): number {
  let count = 0;
  for (let day = addDays(from, 1); day <= to; day = addDays(day, 1)) {
    if (isBusinessDay(day)) count += 1;
  }
  return count;
}

/** The `count`th business day after `day`, which itself is not counted. */
export function addBusinessDays(day: string, count: number): string {
  let reached = day;
  for (let counted = 0; counted < count; counted += 1) {
    reached = businessDayOnOrAfter(addDays(reached, 1));
  }
  return reached;
}
