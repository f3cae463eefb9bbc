import type { LinkFailure } from '@csf/contract/links/schemas';
import { DAY_MS, MINUTE_MS, seoulTime } from '@csf/contract/time/seoul';
import { later } from '../../../platform/clock';
import type { CallReason, Org } from '../../../providers/mydata/types';

const WEEK_MS = 7 * DAY_MS;
const HOUR_MS = 60 * MINUTE_MS;
const STEP_MS = 10 * MINUTE_MS;
const RETRY_MINUTES = [1, 5, 15, 60, 360];
const SHORTEST_WAIT_MS: Partial<Record<LinkFailure, number>> = {
  busy: 15 * MINUTE_MS,
  maintenance: 2 * HOUR_MS,
  operator_fault: 6 * HOUR_MS,
};

export interface Ending {
  reason: CallReason;
  /** What went wrong, if anything is left undone. */
  trouble: LinkFailure | 'postponed' | undefined;
  /** Syncs in a row that had trouble, this one included. */
  failureCount: number;
  backgroundSync: boolean;
  orgs: Pick<Org, 'offPeak'>[];
}

export interface NextSync {
  nextSyncAt: Date | null;
  syncReason: CallReason;
}

function isOffPeak(orgs: Ending['orgs'], at: Date): boolean {
  const [hours = 0, minutes = 0] = seoulTime(at).split(':').map(Number);
  const minute = hours * 60 + minutes;
  return orgs.every(
    ({ offPeak }) =>
      offPeak.length === 0 ||
      offPeak.some(({ from, to }) =>
        from < to ? minute >= from && minute < to : minute >= from || minute < to,
      ),
  );
}

export function nextOffPeak(orgs: Ending['orgs'], earliest: Date): Date {
  for (let wait = 0; wait < DAY_MS; wait += STEP_MS) {
    if (isOffPeak(orgs, later(earliest, wait))) return later(earliest, wait);
  }
  return earliest;
}

function waitAfter({ reason, trouble, failureCount }: Ending): number {
  if (trouble === undefined) return WEEK_MS;
  if (trouble === 'postponed') return HOUR_MS;
  if (trouble === 'busy' && reason === 'scheduled') return WEEK_MS;
  const minutes = RETRY_MINUTES[failureCount - 1];
  return minutes === undefined
    ? DAY_MS
    : Math.max(minutes * MINUTE_MS, SHORTEST_WAIT_MS[trouble] ?? 0);
}

/**
 * A failed call may be repeated as it was, for a while. After that the member is taken to be away,
 * and only a consent to background syncs allows another.
 */
export function planNextSync(ending: Ending, now: Date): NextSync {
  const at = later(now, waitAfter(ending));
  const isRepeat = ending.trouble !== undefined && ending.failureCount <= RETRY_MINUTES.length;
  if (isRepeat && ending.reason !== 'scheduled')
    return { nextSyncAt: at, syncReason: ending.reason };
  return {
    nextSyncAt: ending.backgroundSync ? nextOffPeak(ending.orgs, at) : null,
    syncReason: 'scheduled',
  };
}
