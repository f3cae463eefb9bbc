import type { RaiseRequest } from '@csf/contract/raise/schemas';
import type { Page, PageQuery } from '@csf/contract/route';
import { and, desc, eq, inArray, isNull, or, type SQL } from 'drizzle-orm';
import type { Context } from '../../../platform/context';
import type { Db } from '../../../platform/db/database';
import { paging } from '../../../platform/db/paging';
import type { Account } from '../../../platform/members/member';
import type { StoredRequest, SubmissionAddress, SubmissionInRequest } from '../model';
import { toRaiseRequest } from './present';
import { raiseRecords, raiseRequests } from '../tables';

function openRow(
  member: Account,
  { sealed, ...row }: typeof raiseRequests.$inferSelect,
): StoredRequest | undefined {
  const contents = member.vault.openIfIntact(sealed, raiseRequests, row.id);
  return contents && { ...row, ...contents };
}

async function findAll(db: Db, member: Account, condition?: SQL): Promise<StoredRequest[]> {
  const rows = await db
    .select()
    .from(raiseRequests)
    .where(and(eq(raiseRequests.memberId, member.id), condition))
    .orderBy(desc(raiseRequests.createdAt));
  return rows.flatMap((row) => openRow(member, row) ?? []);
}

export async function findRequest(
  db: Db,
  member: Account,
  id: string,
): Promise<StoredRequest | undefined> {
  return (await findAll(db, member, eq(raiseRequests.id, id))).at(0);
}

/** What the member sees under one id: one for each bureau. */
export function findShownAs(db: Db, member: Account, id: string): Promise<StoredRequest[]> {
  return findAll(db, member, or(eq(raiseRequests.id, id), eq(raiseRequests.leadId, id)));
}

export async function findLatestRequest(
  db: Db,
  member: Account,
): Promise<StoredRequest | undefined> {
  return (await findAll(db, member)).at(0);
}

export async function findSubmission(
  db: Db,
  member: Account,
  { requestId, submissionId }: SubmissionAddress,
): Promise<SubmissionInRequest | undefined> {
  const request = await findRequest(db, member, requestId);
  const submission = request?.submissions.find(({ id }) => id === submissionId);
  return request && submission && { request, submission };
}

/** Newest first. */
export function findOpenRequests(db: Db, member: Account): Promise<StoredRequest[]> {
  return findAll(db, member, isNull(raiseRequests.finishedAt));
}

export async function listRequests(
  context: Context,
  member: Account,
  query: PageQuery,
): Promise<Page<RaiseRequest>> {
  const page = paging(context, query, { time: raiseRequests.createdAt, id: raiseRequests.id });
  const rows = await page.rowsOf(
    context.db.select().from(raiseRequests),
    eq(raiseRequests.memberId, member.id),
    isNull(raiseRequests.leadId),
  );
  const ids = rows.map(({ id }) => id);
  const others = await findAll(context.db, member, inArray(raiseRequests.leadId, ids));
  return page.toPage(
    rows,
    (row) => row.createdAt,
    (row) => {
      const lead = openRow(member, row);
      return lead && toRaiseRequest(lead, others);
    },
  );
}

export async function saveRequest(tx: Db, member: Account, request: StoredRequest): Promise<void> {
  const { id, leadId, memberId, status, createdAt, finishedAt, ...contents } = request;
  const changing = { status, finishedAt, sealed: member.vault.seal(contents, raiseRequests, id) };
  await tx
    .insert(raiseRequests)
    .values({ id, leadId, memberId, createdAt, ...changing })
    .onConflictDoUpdate({ target: raiseRequests.id, set: changing });
}

function recordOf(member: Account, id: string): SQL | undefined {
  return and(eq(raiseRecords.memberId, member.id), eq(raiseRecords.id, id));
}

export async function holdRecord(
  tx: Db,
  member: Account,
  id: string,
  document: string,
): Promise<void> {
  const sealed = member.vault.seal(document, raiseRecords, id);
  await tx.insert(raiseRecords).values({ id, memberId: member.id, sealed });
}

export async function heldRecord(db: Db, member: Account, id: string): Promise<string | undefined> {
  const [row] = await db.select().from(raiseRecords).where(recordOf(member, id));
  return row && member.vault.open(row.sealed, raiseRecords, id);
}

export async function dropRecord(tx: Db, member: Account, id: string): Promise<void> {
  await tx.delete(raiseRecords).where(recordOf(member, id));
}
