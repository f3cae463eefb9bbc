import { combineFreshness, withGaps } from '../freshness/combine';
import type { Freshness } from '../freshness/schemas';
import type { Period } from '../ledger/entries';
import { joinPeriods, touchesMonth } from '../ledger/periods';
import { seoulMonth } from '../time/seoul';
import type { Card, Coverage, MonthOfCards } from './schemas';

/** The days for which any of these cards' purchases are known. */
export function coveredBy(cards: readonly Card[]): Period[] {
  return joinPeriods(cards.flatMap(({ covered }) => covered));
}

/** False where its `spent` is 0 only because nothing of that month was read. */
export function isSpendKnown({ covered, spent }: Card, month: string): boolean {
  return spent !== 0 || touchesMonth(covered, month);
}

/** What a figure that rests on this much of the history lacks. */
export function withCoverage(freshness: Freshness, coverage: Coverage): Freshness {
  if (coverage === 'complete') return freshness;
  const kind = coverage === 'fetching' ? 'fetching' : 'missing_rows';
  return withGaps(freshness, [{ kind, linkId: null, institutionId: null }]);
}

/** A month that was read after it ended is settled: it does not age, and a link's later trouble is not its own. */
export function freshnessOfMonth({ items, month, currentMonth, coverage }: MonthOfCards): {
  freshness: Freshness;
  isSettled: boolean;
} {
  const open = items.filter(({ closed }) => !closed);
  const all = combineFreshness((open.length > 0 ? open : items).map((card) => card.freshness));
  const wasReadSince = all.asOf !== null && month < seoulMonth(all.asOf);
  const isSettled = wasReadSince || (month < currentMonth && coverage === 'complete');
  return { freshness: withCoverage(isSettled ? { ...all, gaps: [] } : all, coverage), isSettled };
}

/** The month to open on: undefined for this one, unless the files or a stopped link end before it. */
export function openingMonth({
  items,
  firstMonth,
  currentMonth,
}: MonthOfCards): string | undefined {
  const last = coveredBy(items).at(-1)?.to.slice(0, 7) ?? currentMonth;
  const month = last < firstMonth ? firstMonth : last;
  return month < currentMonth ? month : undefined;
}
