import { lastDayOfMonth } from '../time/seoul';
import type { Period } from './entries';

export function touchesMonth(periods: readonly Period[], month: string): boolean {
  return periods.some(({ from, to }) => from.slice(0, 7) <= month && month <= to.slice(0, 7));
}

export function coversMonth(periods: readonly Period[], month: string): boolean {
  return periods.some(({ from, to }) => from <= `${month}-01` && to >= lastDayOfMonth(month));
}
