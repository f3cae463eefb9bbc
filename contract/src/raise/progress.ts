import type { RaiseItem } from './items';
import type { ItemProgress } from './schemas';

/** An item as it stands when its request is made. */
export function startingProgress(item: RaiseItem): ItemProgress {
  return {
    item,
    status: 'collecting',
    outcome: null,
    monthsFound: null,
    points: 0,
    bonusPoints: 0,
    countedUntil: null,
    retryOn: null,
    bonus: null,
    nextAttemptAt: null,
    collectedAt: null,
    submittedAt: null,
    finishedAt: null,
  };
}
