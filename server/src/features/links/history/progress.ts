import type { HistoryProgress } from '@csf/contract/accounts/schemas';
import type { Period } from '@csf/contract/ledger/entries';
import { sumOf } from '@csf/contract/sums';
import { addDays, daysBetween } from '@csf/contract/time/seoul';
import { streamsOf } from '../../../providers/mydata/history/history';
import { type Asset, isLive } from '../assets/repository';
import { isMidPass } from './cursor';
import type { StoredCursor } from './repository';

type Status = HistoryProgress['status'];

function percentOf(cursor: StoredCursor | undefined): number {
  if (!cursor || !isMidPass(cursor)) return cursor?.coveredThrough ? 100 : 0;
  const stored = daysBetween(cursor.remainingTo, cursor.passTo);
  return (100 * stored) / (daysBetween(cursor.passFrom, cursor.passTo) + 1);
}

function overall(statuses: Status[], asset: Asset, isSyncing: boolean): Status {
  const stopped = statuses.find((status) => status === 'failed' || status === 'over_limit');
  if (stopped) return stopped;
  if (statuses.every((status) => status === 'complete')) return 'complete';
  // What a finished sync left unread is not on its way.
  if (asset.state === 'failed' || !isSyncing) return 'failed';
  return statuses.every((status) => status === 'waiting') ? 'waiting' : 'fetching';
}

export function progressOf(
  asset: Asset,
  cursors: StoredCursor[],
  isSyncing: boolean,
): HistoryProgress {
  const own = cursors.filter((cursor) => cursor.holdingId === asset.id);
  const transactionCount = sumOf(own, ({ rowCount }) => rowCount);
  const streams = streamsOf(asset.listing).map((name) =>
    own.find((cursor) => cursor.stream === name),
  );
  if (!isLive(asset) || streams.length === 0)
    return { status: 'complete', percent: 100, transactionCount };

  const statuses = streams.map((cursor) => cursor?.status ?? 'waiting');
  const percent = sumOf(streams, percentOf) / streams.length;
  return {
    status: overall(statuses, asset, isSyncing),
    percent: Math.floor(percent),
    transactionCount,
  };
}

function storedBy(cursor: StoredCursor | undefined): Period | undefined {
  if (cursor?.coveredFrom && cursor.coveredThrough)
    return { from: cursor.coveredFrom, to: cursor.coveredThrough };
  if (!cursor || !isMidPass(cursor) || cursor.remainingTo === cursor.passTo) return undefined;
  return { from: addDays(cursor.remainingTo, 1), to: cursor.passTo };
}

/** The days that every one of the asset's streams has been read for. */
export function coveredBy(asset: Asset, cursors: StoredCursor[]): Period | null {
  const periods = streamsOf(asset.listing).map((name) =>
    storedBy(cursors.find(({ holdingId, stream }) => holdingId === asset.id && stream === name)),
  );
  if (periods.includes(undefined)) return null;
  const from = periods
    .flatMap((period) => period?.from ?? [])
    .sort()
    .at(-1);
  const to = periods.flatMap((period) => period?.to ?? []).sort()[0];
  return from && to && from <= to ? { from, to } : null;
}
