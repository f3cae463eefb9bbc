import type { LatestScore, Snapshot } from '@csf/contract/credit/schemas';
import type { Context } from '../../../platform/context';
import type { Db } from '../../../platform/db/database';
import type { Account } from '../../../platform/members/member';
import { refreshSummary } from '../../../platform/summaries';
import { reportLoans } from '../../debts/service';
import { creditSummary, standingSummary } from '../summary';
import type { BureauFile, ReadFile } from './file';
import { saveFile } from './repository';

export function asLatest(snapshot: Snapshot, change: number | null): LatestScore {
  const { fetchedAt: asOf } = snapshot;
  return { ...snapshot, change, freshness: { sources: ['bureau'], asOf, gaps: [] } };
}

/** Call it with the member locked. */
export async function keepFile(
  context: Context,
  tx: Db,
  member: Account,
  file: BureauFile,
): Promise<void> {
  await saveFile(tx, member, file);
  await refreshSummary(context, tx, member, creditSummary);
  await refreshSummary(context, tx, member, standingSummary);
}

/** Keeps a file that has just been read whole, and hands its loans to the list of debts. */
export async function keepReadFile(
  context: Context,
  tx: Db,
  member: Account,
  file: ReadFile,
): Promise<void> {
  const { bureau, checkedAt, loans } = file;
  await reportLoans(context, tx, member, {
    sourceId: bureau,
    kind: 'bureau',
    loans: loans.map((loan) => ({ ...loan, asOf: checkedAt })),
    wholeListAt: checkedAt,
    gaps: [],
  });
  await keepFile(context, tx, member, file);
}
