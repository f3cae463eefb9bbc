import { addDays, daysBetween, lastDayOfMonth } from '../time/seoul';
import type { Period } from './entries';

/** In days, with both ends. */
export function lengthOf({ from, to }: Period): number {
  return Math.max(0, daysBetween(from, to) + 1);
}

export function joinPeriods(periods: readonly Period[]): Period[] {
  const joined: Period[] = [];
  for (const { from, to } of [...periods].sort((one, other) =>
    one.from.localeCompare(other.from),
  )) {
    const last = joined.at(-1);
    if (last && from <= addDays(last.to, 1)) last.to = to > last.to ? to : last.to;
    else joined.push({ from, to });
  }
  return joined;
}

export function withoutDays({ from, to }: Period, days: readonly string[]): Period[] {
  const cuts = days.filter((day) => from <= day && day <= to).sort();
  const ends = [...cuts.map((day) => addDays(day, -1)), to];
  return [from, ...cuts.map((day) => addDays(day, 1))]
    .map((start, index) => ({ from: start, to: ends[index] ?? to }))
    .filter((stretch) => stretch.from <= stretch.to);
}

export function touchesMonth(periods: readonly Period[], month: string): boolean {
  return periods.some(({ from, to }) => from.slice(0, 7) <= month && month <= to.slice(0, 7));
}

export function coversMonth(periods: readonly Period[], month: string): boolean {
  return periods.some(({ from, to }) => from <= `${month}-01` && to >= lastDayOfMonth(month));
}

/** For a month that these periods, oldest first, do not touch: the last before it, or the first. */
export function nearestCoveredMonth(periods: readonly Period[], month: string): string | undefined {
  const before = periods.findLast(({ to }) => to < `${month}-01`);
  return (before?.to ?? periods[0]?.from)?.slice(0, 7);
}
