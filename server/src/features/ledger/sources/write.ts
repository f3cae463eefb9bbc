import { setImmediate as nextTurn } from 'node:timers/promises';
import { groupBy } from '@csf/contract/group-by';
import { type Entry, type Period, WON } from '@csf/contract/ledger/entries';
import type { Holding } from '@csf/contract/ledger/holdings';
import { isOpenRefund, settleRefunds } from '@csf/contract/ledger/refunds';
import { seoulInstant } from '@csf/contract/time/seoul';
import type { Context } from '../../../platform/context';
import type { Db } from '../../../platform/db/database';
import { newId } from '../../../platform/db/ids';
import type { Account } from '../../../platform/members/member';
import { type Placement, regroup } from '../accounts/regroup';
import { type DayRow, saveDays, sealDay } from '../days/repository';
import { prepareMonthsSoon } from '../months/prepare';
import {
  deleteHoldings,
  deleteSource,
  type NewHolding,
  saveHoldings,
  saveSource,
  type Source,
} from './repository';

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

/** Replaces what a source says, and gives each holding's place by its id. Lock the member first. */
export async function putSource(
  context: Context,
  tx: Db,
  member: Account,
  source: Source,
  holdings: readonly NewHolding[],
  untouchedIds: string[] = [],
): Promise<Map<string, Placement>> {
  const ids = holdings.map(({ id }) => id);
  await saveSource(tx, member, source);
  await deleteHoldings(tx, member, source.id, [...ids, ...untouchedIds]);
  await saveHoldings(tx, member, source.id, holdings);
  await prepareMonthsSoon(context, tx, member, holdings);
  return regroup(context, tx, member, { sourceId: source.id });
}

async function storeEntries(
  tx: Db,
  member: Account,
  holdingId: string,
  entries: Entry[],
): Promise<void> {
  let batch: DayRow[] = [];
  let rowCount = 0;
  for (const [day, rows] of groupBy(entries, (entry) => entry.day)) {
    batch.push(sealDay(member, holdingId, day, rows));
    rowCount += rows.length;
    if (rowCount < ROWS_A_BATCH) continue;
    await saveDays(tx, batch);
    await nextTurn();
    [batch, rowCount] = [[], 0];
  }
  await saveDays(tx, batch);
}

function openingOf(oldest: Entry | undefined): number | null {
  return oldest?.currency === WON && oldest.balance !== undefined
    ? oldest.balance - oldest.amount
    : null;
}

/** Stores a file whole, as of the end of the last day that it covers. The reply is in its order. */
export async function addSource(
  context: Context,
  tx: Db,
  member: Account,
  { id, kind, asOf }: { id: string; kind: 'file' | 'app'; asOf: string },
  filed: readonly FiledHolding[],
): Promise<Placement[]> {
  const holdings: NewHolding[] = [];
  for (const { key, entries, institutionId, last4, facts, covered, holes } of filed) {
    const holdingId = newId();
    const settled = settleRefunds(entries);
    await storeEntries(tx, member, holdingId, settled);
    const [newest] = entries;
    const lastRowAt = newest && seoulInstant(newest.day, newest.time).toISOString();
    holdings.push({
      id: holdingId,
      key: key ?? holdingId,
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
    });
  }
  const source = { id, kind, institutionId: null, feed: null };
  const placements = await putSource(context, tx, member, source, holdings);
  return holdings.flatMap((holding) => placements.get(holding.id) ?? []);
}

/** Takes away all that these sources said, and leaves what the others did. */
export async function removeSources(
  context: Context,
  tx: Db,
  member: Account,
  sourceIds: string[],
): Promise<void> {
  for (const id of sourceIds) await deleteSource(tx, member, id);
  await regroup(context, tx, member, {});
}
