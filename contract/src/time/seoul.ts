// Days are `YYYY-MM-DD` and months `YYYY-MM`, so they sort and compare as text.
// Korea keeps UTC+9 all year, so a fixed offset is exact and no time-zone data is needed.
const SEOUL_OFFSET_MS = 9 * 60 * 60 * 1000;

export const MINUTE_MS = 60 * 1000;
export const DAY_MS = 24 * 60 * MINUTE_MS;

function onSeoulWall(at: Date | string): string {
  return new Date(new Date(at).getTime() + SEOUL_OFFSET_MS).toISOString();
}

export function seoulDay(at: Date | string): string {
  return onSeoulWall(at).slice(0, 10);
}

export function seoulMonth(at: Date | string): string {
  return onSeoulWall(at).slice(0, 7);
}

/** `HH:mm:ss` on a Seoul clock. */
export function seoulTime(at: Date | string): string {
  return onSeoulWall(at).slice(11, 19);
}

/** The instant at which a Seoul clock shows this day and time. */
export function seoulInstant(day: string, time = '00:00:00'): Date {
  return new Date(`${day}T${time}+09:00`);
}

export function addDays(day: string, days: number): string {
  return new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);
}

export function daysBetween(from: string, to: string): number {
  return (Date.parse(to) - Date.parse(from)) / DAY_MS;
}

export function daysApart(first: string, second: string): number {
  return Math.abs(daysBetween(first, second));
}

/** 0 is Sunday. */
export function weekday(day: string): number {
  return new Date(day).getUTCDay();
}

export function shiftMonth(month: string, months: number): string {
  const first = new Date(`${month}-01`);
  first.setUTCMonth(first.getUTCMonth() + months);
  return first.toISOString().slice(0, 7);
}

export function lastDayOfMonth(month: string): string {
  return addDays(`${shiftMonth(month, 1)}-01`, -1);
}

/** By the calendar alone, whatever the days of the month. */
export function monthsBetween(from: string, to: string): number {
  const count = (day: string): number => Number(day.slice(0, 4)) * 12 + Number(day.slice(5, 7));
  return count(to) - count(from);
}

/** Whole months, and the days left over as a share of the next. Never below 0. */
export function monthsUntil(from: string, to: string): number {
  if (to <= from) return 0;
  const spanned = monthsBetween(from, to);
  const whole = addMonths(from, spanned) > to ? spanned - 1 : spanned;
  const [start, end] = [addMonths(from, whole), addMonths(from, whole + 1)];
  return whole + daysBetween(start, to) / daysBetween(start, end);
}

/** The same day of another month, or that month's last day when it is shorter. */
export function addMonths(day: string, months: number): string {
  const month = shiftMonth(day.slice(0, 7), months);
  const sameDay = month + day.slice(7);
  const lastDay = lastDayOfMonth(month);
  return sameDay < lastDay ? sameDay : lastDay;
}
