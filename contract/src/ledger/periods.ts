import { lastDayOfMonth } from '../time/seoul';
import type { Period } from './entries';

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
