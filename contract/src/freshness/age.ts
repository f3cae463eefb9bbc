import { daysBetween, seoulDay } from '../time/seoul';
import { datesOf } from './combine';
import type { Freshness, SourceKind } from './schemas';

/** A link syncs at least weekly, a bureau's file moves monthly, and what is typed seldom moves. */
const DAYS_CURRENT: Record<SourceKind, number> = {
  link: 7,
  file: 7,
  app: 7,
  bureau: 31,
  typed: 92,
};

/** A score moves by the month, whoever told it. */
export const SCORE_DAYS_CURRENT = DAYS_CURRENT.bureau;

export interface Age {
  source: SourceKind;
  days: number;
}

/** The oldest part that is too old to pass for current, if there is one. */
export function staleness(freshness: Freshness, now: Date, daysCurrent?: number): Age | undefined {
  return datesOf(freshness)
    .map(({ source, asOf }) => ({ source, days: daysBetween(seoulDay(asOf), seoulDay(now)) }))
    .filter(({ source, days }) => days > (daysCurrent ?? DAYS_CURRENT[source]))
    .sort((first, second) => second.days - first.days)[0];
}
