import type { MonthlyScore, Snapshot } from '../credit/schemas';
import { lastDayOfMonth, seoulDay } from '../time/seoul';

/**
 * The score when a loan began: the latest snapshot or bureau month on or before that day, or null.
 * A month's score is that of its last day, so the dip that the loan itself caused is left out.
 */
export function startingScore(
  startDate: string,
  history: readonly MonthlyScore[],
  snapshots: readonly Pick<Snapshot, 'score' | 'fetchedAt'>[],
): number | null {
  const oldestFirst = [...snapshots].sort((a, b) => a.fetchedAt.localeCompare(b.fetchedAt));
  const known = [
    ...history.map(({ month, score }) => ({ day: lastDayOfMonth(month), score })),
    ...oldestFirst.map(({ fetchedAt, score }) => ({ day: seoulDay(fetchedAt), score })),
  ];
  const upToStart = known.filter(({ day }) => day <= startDate);
  return upToStart.sort((a, b) => a.day.localeCompare(b.day)).at(-1)?.score ?? null;
}
