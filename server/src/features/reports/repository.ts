import type { QueueQuery } from '@csf/contract/agent/schemas';
import type { ReportDraft, ReportRequest } from '@csf/contract/reports/schemas';
import type { Page, PageQuery } from '@csf/contract/route';
import { and, eq, ne, sql, type SQL } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/db/database';
import { paging } from '../../platform/db/paging';
import type { Account } from '../../platform/members/member';
import { members } from '../../platform/tables';
import { reports } from './tables';

type Row = typeof reports.$inferSelect;

function toRequest({ id, memberId, status, createdAt, publishedAt }: Row): ReportRequest {
  return {
    id,
    userId: memberId,
    status,
    createdAt: createdAt.toISOString(),
    publishedAt: publishedAt?.toISOString() ?? null,
  };
}

function toDraft(member: Account, row: Row): ReportDraft | undefined {
  const contents = member.vault.openIfIntact(row.sealed, reports, row.id);
  return contents && { ...toRequest(row), ...contents, revision: row.revision };
}

function toRow(member: Account, draft: ReportDraft): Row {
  const { id, status, revision, factors, tips, agentNote, basis, language, publishedAt } = draft;
  return {
    id,
    memberId: member.id,
    status,
    revision,
    sealed: member.vault.seal({ factors, tips, agentNote, basis, language }, reports, id),
    createdAt: new Date(draft.createdAt),
    publishedAt: publishedAt === null ? null : new Date(publishedAt),
  };
}

function isOpenFor(member: Account): SQL | undefined {
  return and(eq(reports.memberId, member.id), ne(reports.status, 'published'));
}

/** With the member locked. False when a request is open; a damaged one, which nobody can finish, gives way. */
export async function insertReport(tx: Db, member: Account, draft: ReportDraft): Promise<boolean> {
  if (await hasOpenReport(tx, member)) return false;
  await tx.delete(reports).where(isOpenFor(member));
  await tx.insert(reports).values(toRow(member, draft));
  return true;
}

export async function hasOpenReport(db: Db, member: Account): Promise<boolean> {
  const rows = await db.select().from(reports).where(isOpenFor(member));
  return rows.some((row) => toDraft(member, row));
}

export async function updateReport(tx: Db, member: Account, draft: ReportDraft): Promise<void> {
  await tx.update(reports).set(toRow(member, draft)).where(eq(reports.id, draft.id));
}

export async function findRequester(db: Db, id: string): Promise<string | undefined> {
  const [row] = await db
    .select({ memberId: reports.memberId })
    .from(reports)
    .where(eq(reports.id, id));
  return row?.memberId;
}

export async function findDraft(
  db: Db,
  member: Account,
  id: string,
): Promise<ReportDraft | undefined> {
  const [row] = await db
    .select()
    .from(reports)
    .where(and(eq(reports.memberId, member.id), eq(reports.id, id)));
  return row && toDraft(member, row);
}

async function listWhere<Item>(
  context: Context,
  db: Db,
  query: PageQuery,
  list: { where: SQL | undefined; oldestFirst?: boolean; toItem: (row: Row) => Item | undefined },
): Promise<Page<Item>> {
  const { where, oldestFirst, toItem } = list;
  const page = paging(context, query, { time: reports.createdAt, id: reports.id, oldestFirst });
  const rows = await page.rowsOf(db.select().from(reports), where);
  return page.toPage(rows, (row) => row.createdAt, toItem);
}

export function listDrafts(
  context: Context,
  member: Account,
  query: PageQuery,
): Promise<Page<ReportDraft>> {
  return listWhere(context, context.db, query, {
    where: eq(reports.memberId, member.id),
    toItem: (row) => toDraft(member, row),
  });
}

/** The requests that this agent may open. Nothing sealed is opened. */
export function listReportQueue(
  context: Context,
  db: Db,
  agentId: string,
  query: QueueQuery,
): Promise<Page<ReportRequest>> {
  const isWaiting = query.view === 'waiting';
  return listWhere(context, db, query, {
    where: and(
      isWaiting ? ne(reports.status, 'published') : eq(reports.status, 'published'),
      ne(reports.memberId, agentId),
      sql`(select ${members.consents} -> 'credit_query' from ${members} where ${members.id} = ${reports.memberId}) = 'true'`,
    ),
    oldestFirst: isWaiting,
    toItem: toRequest,
  });
}
