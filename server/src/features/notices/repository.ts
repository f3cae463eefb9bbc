import type { Notice } from '@csf/contract/notices/schemas';
import type { Page, PageQuery } from '@csf/contract/route';
import { and, desc, eq, inArray } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/db/database';
import { paging } from '../../platform/db/paging';
import type { Account } from '../../platform/members/member';
import { notices } from './tables';

function toNotice(
  member: Account,
  { id, targetId, sealed, createdAt }: typeof notices.$inferSelect,
): Notice | undefined {
  const contents = member.vault.openIfIntact(sealed, notices, id);
  return contents && { id, targetId, ...contents, createdAt: createdAt.toISOString() };
}

/** Replaces any earlier notice about the same thing. */
export async function saveNotice(
  tx: Db,
  member: Account,
  { id, targetId, createdAt, ...contents }: Notice,
): Promise<void> {
  const changing = {
    id,
    sealed: member.vault.seal(contents, notices, id),
    createdAt: new Date(createdAt),
  };
  await tx
    .insert(notices)
    .values({ memberId: member.id, targetId, ...changing })
    .onConflictDoUpdate({ target: [notices.memberId, notices.targetId], set: changing });
}

export async function findNotice(
  db: Db,
  member: Account,
  targetId: string,
): Promise<Notice | undefined> {
  const [row] = await db
    .select()
    .from(notices)
    .where(and(eq(notices.memberId, member.id), eq(notices.targetId, targetId)));
  return row && toNotice(member, row);
}

/** Newest first. */
export async function loadNotices(db: Db, member: Account, limit?: number): Promise<Notice[]> {
  const query = db
    .select()
    .from(notices)
    .where(eq(notices.memberId, member.id))
    .orderBy(desc(notices.createdAt), desc(notices.id));
  const rows = await (limit ? query.limit(limit) : query);
  return rows.flatMap((row) => toNotice(member, row) ?? []);
}

export async function countNotices(db: Db, member: Account): Promise<number> {
  return await db.$count(notices, eq(notices.memberId, member.id));
}

export async function listNotices(
  context: Context,
  member: Account,
  query: PageQuery,
): Promise<Page<Notice>> {
  const page = paging(context, query, { time: notices.createdAt, id: notices.id });
  const rows = await page.rowsOf(
    context.db.select().from(notices),
    eq(notices.memberId, member.id),
  );
  return page.toPage(
    rows,
    (row) => row.createdAt,
    (row) => toNotice(member, row),
  );
}

export async function deleteNotices(tx: Db, member: Account, ids: string[]): Promise<void> {
  await tx.delete(notices).where(and(eq(notices.memberId, member.id), inArray(notices.id, ids)));
}
