import type { HistoryProgress } from '@csf/contract/accounts/schemas';
import { daysBetween } from '@csf/contract/time/seoul';
import { streamsOf } from '../../../providers/mydata/history';
import { type Holding, isLive } from '../holdings/repository';
import { isMidPass } from './cursor';
import type { StoredCursor } from './repository';

type Status = HistoryProgress['status'];

function percentOf(cursor: StoredCursor | undefined): number {
  if (!cursor || !isMidPass(cursor)) return cursor?.coveredThrough ? 100 : 0;
  const stored = daysBetween(cursor.remainingTo, cursor.passTo);
  return (100 * stored) / (daysBetween(cursor.passFrom, cursor.passTo) + 1);
}

function overall(statuses: Status[], holding: Holding, isSyncing: boolean): Status {
  const stopped = statuses.find((status) => status === 'failed' || status === 'over_limit');
  if (stopped) return stopped;
  if (statuses.every((status) => status === 'complete')) return 'complete';
  // What a finished sync left unread is not on its way.
  if (holding.state === 'failed' || !isSyncing) return 'failed';
  return statuses.every((status) => status === 'waiting') ? 'waiting' : 'fetching';
}

export function progressOf(
  holding: Holding,
  cursors: StoredCursor[],
  isSyncing: boolean,
): HistoryProgress {
  const own = cursors.filter((cursor) => cursor.holdingId === holding.id);
  const transactionCount = own.reduce((sum, cursor) => sum + cursor.rowCount, 0);
  const streams = streamsOf(holding.listing).map((name) =>
    own.find((cursor) => cursor.stream === name),
  );
  if (!isLive(holding) || streams.length === 0)
    return { status: 'complete', percent: 100, transactionCount };

  const statuses = streams.map((cursor) => cursor?.status ?? 'waiting');
  const percent = streams.reduce((sum, cursor) => sum + percentOf(cursor), 0) / streams.length;
  return {
    status: overall(statuses, holding, isSyncing),
    percent: Math.floor(percent),
    transactionCount,
  };
}
