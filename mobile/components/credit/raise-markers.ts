import type { Snapshot } from '@csf/contract/credit/schemas';
import { seoulMonth } from '@csf/contract/time/seoul';
import { signed } from '@/utils/signed';

/** The points that raising brought in each month, from snapshots that run newest first. */
export function raiseMarkers(snapshots: Snapshot[]): Record<string, string> {
  const gains = new Map<string, number>();
  snapshots.forEach(({ cause, score, fetchedAt }, index) => {
    const before = snapshots[index + 1];
    if (cause !== 'raise' || !before || score <= before.score) return;
    const month = seoulMonth(fetchedAt);
    gains.set(month, (gains.get(month) ?? 0) + score - before.score);
  });
  return Object.fromEntries([...gains].map(([month, points]) => [month, signed(points)]));
}
