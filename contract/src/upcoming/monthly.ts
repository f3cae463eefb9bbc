import type { Period } from '../ledger/entries';
import { total } from '../sums';
import { businessDayOnOrAfter, businessDayOnOrBefore } from '../time/business-days';
import { daysApart, lastDayOfMonth, shiftMonth } from '../time/seoul';

/** A day of each month, and where it goes when banks are closed on it. */
export interface MonthlyDay {
  day: number;
  moves: 'never' | 'later' | 'earlier';
}

const MOVED = {
  never: (day: string) => day,
  later: businessDayOnOrAfter,
  earlier: businessDayOnOrBefore,
};

/** A payment made by hand strays by a day or two. */
export const MAX_STRAY_DAYS = 3;

export function dayNumber(day: string): number {
  return Number(day.slice(8));
}

/** That day, or the last of a shorter month. */
export function dayIn(month: string, day: number): string {
  const [wanted, last] = [`${month}-${String(day).padStart(2, '0')}`, lastDayOfMonth(month)];
  return wanted < last ? wanted : last;
}

export interface Occurrence {
  scheduled: string;
  date: string;
}

function occurrenceIn(month: string, { day, moves }: MonthlyDay): Occurrence {
  const scheduled = dayIn(month, day);
  return { scheduled, date: MOVED[moves](scheduled) };
}

export function occurrences(rule: MonthlyDay, { from, to }: Period): Occurrence[] {
  const found: Occurrence[] = [];
  const last = shiftMonth(to.slice(0, 7), 1);
  for (let month = shiftMonth(from.slice(0, 7), -1); month <= last; month = shiftMonth(month, 1)) {
    found.push(occurrenceIn(month, rule));
  }
  return found.filter(({ date }) => from <= date && date <= to);
}

/** How many days lie between a day and the rule's nearest. */
export function strayFrom(rule: MonthlyDay, day: string): number {
  const months = [-1, 0, 1].map((shift) => shiftMonth(day.slice(0, 7), shift));
  return Math.min(...months.map((month) => daysApart(occurrenceIn(month, rule).date, day)));
}

/** The rule that these days follow best, if any. Of equals, the first way of moving that is listed. */
export function fitMonthlyDay(
  days: readonly string[],
  ways: readonly MonthlyDay['moves'][] = ['never', 'later', 'earlier'],
): MonthlyDay | undefined {
  const seen = days.map(dayNumber);
  const numbers = new Set([
    ...seen,
    ...seen.flatMap((day) => [day - 1, day + 1, day - 2, day + 2]),
    31,
  ]);
  let best: { rule: MonthlyDay; strayed: number } | undefined;
  for (const moves of ways) {
    for (const day of [...numbers].filter((number) => number >= 1 && number <= 31)) {
      const strays = days.map((each) => strayFrom({ day, moves }, each));
      const strayed = total(strays);
      if (Math.max(...strays) > MAX_STRAY_DAYS || strayed >= (best?.strayed ?? Infinity)) continue;
      best = { rule: { day, moves }, strayed };
      if (strayed === 0) return best.rule;
    }
  }
  return best?.rule;
}
