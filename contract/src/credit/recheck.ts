import { DAY_MS } from '../time/seoul';
import { isOwnScore } from './own-score';
import type { BureauScore } from './schemas';

/** Whether some bureau last answered over a day ago. A first check is the member's to ask for. */
export function isRecheckDue(bureaus: readonly BureauScore[], now: number): boolean {
  return bureaus.some(({ latest, unscored }) => {
    const readAt = latest && !isOwnScore(latest) ? latest.fetchedAt : unscored?.checkedAt;
    return readAt !== undefined && now - Date.parse(readAt) > DAY_MS;
  });
}
