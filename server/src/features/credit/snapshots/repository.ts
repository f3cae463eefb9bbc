import type { Snapshot } from '@csf/contract/credit/schemas';
import type { Page, PageQuery } from '@csf/contract/route';
import { and, desc, eq, lte } from 'drizzle-orm';
import type { Context } from '../../../platform/context';
import type { Db } from '../../../platform/db/database';
import { paging } from '../../../platform/db/paging';
import type { Account } from '../../../platform/members/member';
import { snapshots } from '../tables';

function toSnapshot(
  member: Account,
  { id, sealed, fetchedAt }: typeof snapshots.$inferSelect,
): Snapshot {
  return {
    id,
    userId: member.id,
    ...member.vault.open(sealed, snapshots, id),
    fetchedAt: fetchedAt.toISOString(),
  };
}

export async function insertSnapshot(
  tx: Db,
  member: Account,
  { id, score, grade, bureau, cause, fetchedAt }: Snapshot,
): Promise<void> {
  await tx.insert(snapshots).values({
    id,
    memberId: member.id,
    sealed: member.vault.seal({ score, grade, bureau, cause }, snapshots, id),
    fetchedAt: new Date(fetchedAt),
  });
}

export async function listSnapshots(
  context: Context,
  member: Account,
  query: PageQuery,
): Promise<Page<Snapshot>> {
  const page = paging(context, query, { time: snapshots.fetchedAt, id: snapshots.id });
  const rows = await context.db
    .select()
    .from(snapshots)
    .where(and(eq(snapshots.memberId, member.id), page.where))
    .orderBy(...page.orderBy)
    .limit(page.limit);
  return page.toPage(
    rows,
    (row) => row.fetchedAt,
    (row) => toSnapshot(member, row),
  );
}

export async function latestSnapshot(
  db: Db,
  member: Account,
  notAfter?: Date,
): Promise<Snapshot | undefined> {
  const [row] = await db
    .select()
    .from(snapshots)
    .where(and(eq(snapshots.memberId, member.id), notAfter && lte(snapshots.fetchedAt, notAfter)))
    .orderBy(desc(snapshots.fetchedAt), desc(snapshots.id))
    .limit(1);
  return row && toSnapshot(member, row);
}
