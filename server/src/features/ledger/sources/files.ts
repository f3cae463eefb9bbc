import { setImmediate as nextTurn } from 'node:timers/promises';
import { groupBy } from '@csf/contract/group-by';
import { type Entry, type Period, WON } from '@csf/contract/ledger/entries';
import type { Holding } from '@csf/contract/ledger/holdings';
import { isOpenRefund, settleRefunds } from '@csf/contract/ledger/refunds';
import { sumOf } from '@csf/contract/sums';
import { seoulInstant } from '@csf/contract/time/seoul';
import type { Context } from '../../../platform/context';
import type { Db } from '../../../platform/db/database';
import { newId } from '../../../platform/db/ids';
import { AppError } from '../../../platform/errors';
import { defineJob } from '../../../platform/jobs/job';
import { type Account, withMember } from '../../../platform/members/member';
import type { Placement } from '../accounts/regroup';
import { type DayRow, dayCountOf, deleteUnheldDays, sealDay, writeDays } from '../days/repository';
import type { NewHolding } from './repository';
import { putSource } from './write';

/** Sealed between two turns of the event loop, and stored in one statement. */
const ROWS_A_BATCH = 4_000;

/** An account or a card as a file tells it, with its rows newest first. */
export interface FiledHolding extends Pick<
  Holding,
  'institutionId' | 'last4' | 'facts' | 'covered'
> {
  /** Null when the file gives no way to tell, so that its rows or the member must. */
  key: string | null;
  entries: Entry[];
  holes?: Period[] | undefined;
}

interface ToldFile {
  kind: 'file' | 'app';
  /** The end of the last day that it covers. */
  asOf: string;
  holdings: readonly FiledHolding[];
}

/** A file whose rows are stored, but under holdings that the ledger does not have yet. */
export interface StagedFile {
  id: string;
  kind: ToldFile['kind'];
  holdings: NewHolding[];
  dayCount: number;
}

/** The lock waits out a commit that is still under way. */
async function dropUnheld(context: Context, memberId: string, holdingIds: string[]): Promise<void> {
  await withMember(context, memberId, (tx) => deleteUnheldDays(tx, holdingIds));
}

/** Clears up after a process that died while it was staging a file. */
export const dropStagedJob = defineJob<{ memberId: string; holdingIds: string }>({
  name: 'ledger.drop-staged',
  lane: 'background',
  run: (context, { memberId, holdingIds }) => dropUnheld(context, memberId, holdingIds.split(',')),
});

async function storeEntries(
  context: Context,
  member: Account,
  holdingId: string,
  entries: Entry[],
): Promise<void> {
  const days = groupBy(entries, (entry) => entry.day);
  let batch: DayRow[] = [];
  let rowCount = 0;
  for (const [index, [day, rows]] of [...days].entries()) {
    batch.push(sealDay(member, holdingId, day, rows));
    rowCount += rows.length;
    if (rowCount < ROWS_A_BATCH && index < days.size - 1) continue;
    await withMember(context, member.id, (tx) => writeDays(tx, batch));
    await nextTurn();
    [batch, rowCount] = [[], 0];
  }
}

function openingOf(oldest: Entry | undefined): number | null {
  return oldest?.currency === WON && oldest.balance !== undefined
    ? oldest.balance - oldest.amount
    : null;
}

async function stageHolding(
  context: Context,
  member: Account,
  asOf: string,
  { id, key, entries, institutionId, last4, facts, covered, holes }: FiledHolding & { id: string },
): Promise<NewHolding> {
  const settled = settleRefunds(entries);
  await storeEntries(context, member, id, settled);
  const [newest] = entries;
  const lastRowAt = newest && seoulInstant(newest.day, newest.time).toISOString();
  return {
    id,
    key: key ?? id,
    institutionId,
    last4,
    facts,
    state: 'active',
    // A filtered file may lack its latest rows too, so its balance is only as new as its last.
    asOf: holes && lastRowAt && lastRowAt < asOf ? lastRowAt : asOf,
    lastRowAt,
    covered,
    history: { status: 'complete', percent: 100, transactionCount: entries.length },
    opening: openingOf(entries.at(-1)),
    hasPurchases: entries.some(({ purpose }) => purpose === 'purchase'),
    openRefundDays: [...new Set(settled.filter(isOpenRefund).map(({ day }) => day))],
    holes,
  };
}

/**
 * For an upload. `stage` stores a file's rows in short transactions, so that others get their turn
 * at the database. No reader finds them before `addSource` commits, and they go if it never does.
 */
export async function withStaging<Result>(
  context: Context,
  member: Account,
  work: (stage: (file: ToldFile) => Promise<StagedFile>) => Promise<Result>,
): Promise<Result> {
  const stagedIds: string[] = [];

  async function stage({ kind, asOf, holdings }: ToldFile): Promise<StagedFile> {
    const filed = holdings.map((holding) => ({ ...holding, id: newId() }));
    const ids = filed.map(({ id }) => id);
    const dayCount = sumOf(filed, ({ entries }) => new Set(entries.map(({ day }) => day)).size);
    const staged: StagedFile = { id: newId(), kind, holdings: [], dayCount };
    if (ids.length === 0) return staged;
    stagedIds.push(...ids);
    const delaySeconds = Math.ceil((2 * context.settings.UPLOAD_DEADLINE_MS) / 1000);
    const left = { memberId: member.id, holdingIds: ids.join() };
    await context.jobs.enqueue(context.db, dropStagedJob, left, { delaySeconds });
    for (const each of filed) staged.holdings.push(await stageHolding(context, member, asOf, each));
    return staged;
  }

  try {
    return await work(stage);
  } finally {
    // Should this fail, the job does it.
    await dropUnheld(context, member.id, stagedIds).catch(() => undefined);
  }
}

/** Makes a staged file part of the ledger. The reply is in the order of its holdings. */
export async function addSource(
  context: Context,
  tx: Db,
  member: Account,
  { id, kind, holdings, dayCount }: StagedFile,
): Promise<Placement[]> {
  const holdingIds = holdings.map((holding) => holding.id);
  // The job can come before the upload's deadline, whose clock stands still while a computer sleeps.
  if ((await dayCountOf(tx, holdingIds)) !== dayCount) throw new AppError('timeout');
  const source = { id, kind, institutionId: null, feed: null };
  const placements = await putSource(context, tx, member, source, holdings);
  return holdingIds.flatMap((holdingId) => placements.get(holdingId) ?? []);
}
