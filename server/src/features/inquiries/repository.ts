import type { QueueQuery } from '@csf/contract/agent/schemas';
import type {
  Inquiry,
  InquiryInput,
  InquiryReply,
  InquiryStatus,
  InquiryThread,
} from '@csf/contract/inquiries/schemas';
import type { Page, PageQuery } from '@csf/contract/route';
import { and, eq, ne, type SQL } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import type { Vault } from '../../platform/crypto/vault';
import type { Db } from '../../platform/db/database';
import { newId } from '../../platform/db/ids';
import { paging } from '../../platform/db/paging';
import type { Account } from '../../platform/members/member';
import { members } from '../../platform/tables';
import { inquiries, inquiryReplies } from './tables';

/** In place of a damaged text, so that the rest of its thread can be read and answered. */
const LOST_TEXT = { body: '(\uFFFD)' };

function toInquiry(vault: Vault, row: typeof inquiries.$inferSelect): Inquiry {
  return {
    id: row.id,
    userId: row.memberId,
    ...(vault.openIfIntact(row.sealed, inquiries, row.id) ?? { category: 'other', ...LOST_TEXT }),
    status: row.status,
    createdAt: row.createdAt.toISOString(),
  };
}

function toReply(vault: Vault, row: typeof inquiryReplies.$inferSelect): InquiryReply {
  return {
    id: row.id,
    inquiryId: row.inquiryId,
    agentId: row.agentId,
    ...(vault.openIfIntact(row.sealed, inquiryReplies, row.id) ?? LOST_TEXT),
    at: row.at.toISOString(),
  };
}

function ownedBy(member: Account, id: string): SQL | undefined {
  return and(eq(inquiries.memberId, member.id), eq(inquiries.id, id));
}

export async function insertInquiry(
  tx: Db,
  member: Account,
  input: InquiryInput,
  createdAt: Date,
): Promise<Inquiry> {
  const id = newId();
  const sealed = member.vault.seal(input, inquiries, id);
  const row = { id, memberId: member.id, status: 'open' as const, sealed, createdAt };
  await tx.insert(inquiries).values(row);
  return toInquiry(member.vault, row);
}

export async function insertReply(tx: Db, member: Account, reply: InquiryReply): Promise<void> {
  const { id, inquiryId, agentId, body, at } = reply;
  await tx.insert(inquiryReplies).values({
    id,
    memberId: member.id,
    inquiryId,
    agentId,
    sealed: member.vault.seal({ body }, inquiryReplies, id),
    at: new Date(at),
  });
}

export async function setStatus(
  tx: Db,
  member: Account,
  id: string,
  status: InquiryStatus,
): Promise<void> {
  await tx.update(inquiries).set({ status }).where(ownedBy(member, id));
}

export function countOpen(db: Db, member: Account): Promise<number> {
  return db.$count(inquiries, and(eq(inquiries.memberId, member.id), eq(inquiries.status, 'open')));
}

export async function findInquirer(db: Db, id: string): Promise<string | undefined> {
  const [row] = await db
    .select({ memberId: inquiries.memberId })
    .from(inquiries)
    .where(eq(inquiries.id, id));
  return row?.memberId;
}

export async function findThread(
  db: Db,
  member: Account,
  id: string,
): Promise<InquiryThread | undefined> {
  const rows = await db
    .select({ inquiry: inquiries, reply: inquiryReplies })
    .from(inquiries)
    .leftJoin(inquiryReplies, eq(inquiryReplies.inquiryId, inquiries.id))
    .where(ownedBy(member, id))
    .orderBy(inquiryReplies.position);
  const replies = rows.flatMap(({ reply }) => (reply ? [toReply(member.vault, reply)] : []));
  return rows[0] && { ...toInquiry(member.vault, rows[0].inquiry), replies };
}

async function listWhere(
  context: Context,
  db: Db,
  where: SQL,
  query: PageQuery,
  oldestFirst: boolean,
): Promise<Page<Inquiry>> {
  const page = paging(context, query, { time: inquiries.createdAt, id: inquiries.id, oldestFirst });
  const rows = await page.rowsOf(
    db
      .select({ id: inquiries.id, inquiry: inquiries, wrappedKey: members.wrappedKey })
      .from(inquiries)
      .innerJoin(members, eq(members.id, inquiries.memberId)),
    where,
  );
  return page.toPage(
    rows,
    ({ inquiry }) => inquiry.createdAt,
    ({ inquiry, wrappedKey }) =>
      toInquiry(context.keys.vaultOf(inquiry.memberId, wrappedKey), inquiry),
  );
}

export function listInquiries(
  context: Context,
  member: Account,
  query: PageQuery,
): Promise<Page<Inquiry>> {
  return listWhere(context, context.db, eq(inquiries.memberId, member.id), query, false);
}

/** Every member's inquiries, for agents. */
export function listInquiryQueue(
  context: Context,
  db: Db,
  query: QueueQuery,
): Promise<Page<Inquiry>> {
  const isWaiting = query.view === 'waiting';
  const where = isWaiting ? eq(inquiries.status, 'open') : ne(inquiries.status, 'open');
  return listWhere(context, db, where, query, isWaiting);
}
