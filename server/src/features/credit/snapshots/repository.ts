import type { BureauName, Snapshot } from '@csf/contract/credit/schemas';
import type { Page, PageQuery } from '@csf/contract/route';
import { and, desc, eq, inArray, lte, type SQL } from 'drizzle-orm';
import type { Context } from '../../../platform/context';
import type { Db } from '../../../platform/db/database';
import { paging } from '../../../platform/db/paging';
import type { Account } from '../../../platform/members/member';
import { snapshots } from '../tables';

function toSnapshot(
  member: Account,
  { id, sealed, fetchedAt }: typeof snapshots.$inferSelect,
): Snapshot | undefined {
  const contents = member.vault.openIfIntact(sealed, snapshots, id);
  return contents && { id, userId: member.id, ...contents, fetchedAt: fetchedAt.toISOString() };
}

function isOf(member: Account, bureau: BureauName): SQL | undefined {
  return and(eq(snapshots.memberId, member.id), eq(snapshots.bureau, bureau));
}

/** Format 1 named a snapshot's bureau only inside its seal. */
export async function labelSnapshots(tx: Db, member: Account): Promise<void> {
  const rows = await tx.select().from(snapshots).where(eq(snapshots.memberId, member.id));
  const opened = rows.flatMap((row) => toSnapshot(member, row) ?? []);
  for (const bureau of new Set(opened.map((each) => each.bureau))) {
    const ids = opened.filter((each) => each.bureau === bureau).map(({ id }) => id);
    await tx.update(snapshots).set({ bureau }).where(inArray(snapshots.id, ids));
  }
}

export async function insertSnapshot(
  tx: Db,
  member: Account,
  { id, score, grade, bureau, cause, fetchedAt }: Snapshot,
): Promise<void> {
  await tx.insert(snapshots).values({
    id,
    memberId: member.id,
    bureau,
    sealed: member.vault.seal({ score, grade, bureau, cause }, snapshots, id),
    fetchedAt: new Date(fetchedAt),
  });
}

export async function listSnapshots(
  context: Context,
  member: Account,
  { bureau = context.settings.BUREAU, ...query }: PageQuery & { bureau?: BureauName },
): Promise<Page<Snapshot>> {
  const page = paging(context, query, { time: snapshots.fetchedAt, id: snapshots.id });
  const rows = await page.rowsOf(context.db.select().from(snapshots), isOf(member, bureau));
  return page.toPage(
    rows,
    (row) => row.fetchedAt,
    (row) => toSnapshot(member, row),
  );
}

export async function latestSnapshot(
  db: Db,
  member: Account,
  bureau: BureauName,
  notAfter?: Date,
): Promise<Snapshot | undefined> {
  const [row] = await db
    .select()
    .from(snapshots)
    .where(and(isOf(member, bureau), notAfter && lte(snapshots.fetchedAt, notAfter)))
    .orderBy(desc(snapshots.fetchedAt), desc(snapshots.id))
    .limit(1);
  return row && toSnapshot(member, row);
}
