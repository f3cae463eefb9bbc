import type { Holding, LedgerSourceKind, SourcedHolding } from '@csf/contract/ledger/holdings';
import type { RefundMark } from '@csf/contract/ledger/refunds';
import { and, eq, getTableColumns, inArray, notInArray, sql } from 'drizzle-orm';
import type { Db } from '../../../platform/db/database';
import type { Account } from '../../../platform/members/member';
import { dropEveryDigest } from '../months/repository';
import {
  historyDays,
  type HoldingRecord,
  ledgerAccounts,
  ledgerHoldings,
  ledgerSources,
  type SourceRecord,
} from '../tables';

export interface Source extends SourceRecord {
  id: string;
  kind: LedgerSourceKind;
  /** Something that it told cannot be opened. */
  isDamaged?: true | undefined;
}

export type NewHolding = Holding & Partial<HoldingRecord>;

export interface AccountRow extends Omit<
  typeof ledgerAccounts.$inferSelect,
  'memberId' | 'sealed'
> {
  lateRefunds: RefundMark[];
}

export interface StoredHolding extends SourcedHolding, HoldingRecord {
  account: AccountRow | null;
  /** Those of its days that have been found damaged. */
  lostDays: string[];
}

type HoldingRow = typeof ledgerHoldings.$inferSelect;
type HistoryColumns = Pick<
  HoldingRow,
  'coveredFrom' | 'coveredTo' | 'historyStatus' | 'historyPercent' | 'rowCount'
>;

function historyColumns({
  covered,
  history,
}: Pick<Holding, 'covered' | 'history'>): HistoryColumns {
  return {
    coveredFrom: covered?.from ?? null,
    coveredTo: covered?.to ?? null,
    historyStatus: history.status,
    historyPercent: history.percent,
    rowCount: history.transactionCount,
  };
}

function openHolding(
  member: Account,
  row: HoldingRow,
): Omit<StoredHolding, 'source' | 'account' | 'lostDays'> | undefined {
  const { id, sourceId, state, coveredFrom: from, coveredTo: to } = row;
  const record = member.vault.openIfIntact(row.sealed, ledgerHoldings, id);
  if (!record) return undefined;
  return {
    id,
    sourceId,
    state,
    asOf: row.asOf?.toISOString() ?? null,
    covered: from && to ? { from, to } : null,
    history: {
      status: row.historyStatus,
      percent: row.historyPercent,
      transactionCount: row.rowCount,
    },
    ...record,
  };
}

function openAccount(member: Account, row: typeof ledgerAccounts.$inferSelect): AccountRow {
  const { id, excluded, repeatedRows, sealed } = row;
  const lateRefunds = (sealed && member.vault.openIfIntact(sealed, ledgerAccounts, id)) ?? [];
  return { id, excluded, repeatedRows, lateRefunds };
}

function openSource(
  member: Account,
  { id, kind, sealed }: typeof ledgerSources.$inferSelect,
): Source {
  const record = member.vault.openIfIntact(sealed, ledgerSources, id);
  // Only a link's record holds anything.
  const blank = {
    institutionId: null,
    feed: null,
    ...(kind === 'link' && { isDamaged: true as const }),
  };
  return { id, kind, ...(record ?? blank) };
}

const lostDays = sql<
  string[]
>`array(select lost.day::text from ${historyDays} lost where lost.holding_id = ${ledgerHoldings.id} and lost.is_lost)`;

/**
 * In one query, so that it is of one moment. Oldest source first, each in its own order. A damaged
 * holding is left out, and its link reads as failed until a sync has written it again.
 */
export async function loadSources(
  db: Db,
  member: Account,
): Promise<{
  sources: Map<string, Source>;
  holdings: StoredHolding[];
  damagedAccountIds: string[];
}> {
  const rows = await db
    .select({
      source: ledgerSources,
      holding: ledgerHoldings,
      account: ledgerAccounts,
      lost: lostDays,
    })
    .from(ledgerSources)
    .leftJoin(ledgerHoldings, eq(ledgerHoldings.sourceId, ledgerSources.id))
    .leftJoin(ledgerAccounts, eq(ledgerAccounts.id, ledgerHoldings.accountId))
    .where(eq(ledgerSources.memberId, member.id))
    .orderBy(ledgerSources.id, ledgerHoldings.position, ledgerHoldings.id);
  const sources = new Map<string, Source>();
  const holdings: StoredHolding[] = [];
  const damagedAccountIds: string[] = [];
  for (const { source: sourceRow, holding, account, lost } of rows) {
    const source = sources.get(sourceRow.id) ?? openSource(member, sourceRow);
    sources.set(source.id, source);
    if (!holding) continue;
    const opened = openHolding(member, holding);
    if (opened) {
      holdings.push({
        ...opened,
        source: source.kind,
        lostDays: lost,
        account: account && openAccount(member, account),
      });
      continue;
    }
    source.isDamaged = true;
    if (account) damagedAccountIds.push(account.id);
    if (source.feed?.status === 'active') source.feed.status = 'failed';
  }
  return { sources, holdings, damagedAccountIds };
}

export async function saveSource(
  tx: Db,
  member: Account,
  { id, kind, ...record }: Source,
): Promise<void> {
  const sealed = member.vault.seal(record, ledgerSources, id);
  await tx
    .insert(ledgerSources)
    .values({ id, memberId: member.id, kind, sealed })
    .onConflictDoUpdate({ target: ledgerSources.id, set: { sealed } });
}

const REWRITTEN = Object.fromEntries(
  Object.entries(getTableColumns(ledgerHoldings))
    .filter(([name]) => !['id', 'memberId', 'sourceId', 'accountId'].includes(name))
    .map(([name]) => [name, sql.raw(`excluded.${name.replace(/[A-Z]/g, '_$&').toLowerCase()}`)]),
);

/** Leaves a known holding in its account, so that the member's edits outlive every sync. */
export async function saveHoldings(
  tx: Db,
  member: Account,
  sourceId: string,
  holdings: readonly NewHolding[],
): Promise<void> {
  if (holdings.length === 0) return;
  const rows = holdings.map(({ id, state, asOf, covered, history, ...told }, position) => ({
    id,
    memberId: member.id,
    sourceId,
    position,
    state,
    asOf: asOf === null ? null : new Date(asOf),
    ...historyColumns({ covered, history }),
    sealed: member.vault.seal({ opening: null, hasPurchases: false, ...told }, ledgerHoldings, id),
  }));
  await tx
    .insert(ledgerHoldings)
    .values(rows)
    .onConflictDoUpdate({ target: ledgerHoldings.id, set: REWRITTEN });
}

/** Records how far a holding's rows have come, in the transaction that stores them. */
export async function saveProgress(
  tx: Db,
  holding: Pick<Holding, 'id' | 'covered' | 'history'>,
): Promise<void> {
  await tx
    .update(ledgerHoldings)
    .set(historyColumns(holding))
    .where(eq(ledgerHoldings.id, holding.id));
}

/** Deletes a source's holdings but those kept, with their days. Nothing is decrypted. */
export async function deleteHoldings(
  tx: Db,
  member: Account,
  sourceId: string,
  keptIds: string[],
): Promise<void> {
  const gone = await tx
    .delete(ledgerHoldings)
    .where(
      and(
        eq(ledgerHoldings.memberId, member.id),
        eq(ledgerHoldings.sourceId, sourceId),
        notInArray(ledgerHoldings.id, keptIds),
      ),
    )
    .returning({ id: ledgerHoldings.id });
  const goneIds = gone.map(({ id }) => id);
  if (gone.length === 0) return;
  await tx.delete(historyDays).where(inArray(historyDays.holdingId, goneIds));
  await dropEveryDigest(tx, member.id);
}

export async function deleteSource(tx: Db, member: Account, sourceId: string): Promise<void> {
  await deleteHoldings(tx, member, sourceId, []);
  await tx
    .delete(ledgerSources)
    .where(and(eq(ledgerSources.memberId, member.id), eq(ledgerSources.id, sourceId)));
}
