import type { RaiseRequest } from '@csf/contract/raise/schemas';
import { seoulMonth } from '@csf/contract/time/seoul';
import { signed } from '@/utils/signed';

type Outcome = Pick<RaiseRequest, 'pointsGained' | 'finishedAt'>;

/** The points that raising brought in each month. Snapshots would mix other changes in. */
export function raiseMarkers(requests: Outcome[]): Record<string, string> {
  const gains = new Map<string, number>();
  for (const { pointsGained, finishedAt } of requests) {
    if (!pointsGained || !finishedAt) continue;
    const month = seoulMonth(finishedAt);
    gains.set(month, (gains.get(month) ?? 0) + pointsGained);
  }
  return Object.fromEntries([...gains].map(([month, points]) => [month, signed(points)]));
}
