import type { Page, PageQuery } from '@csf/contract/route';
import { and, eq, getTableColumns, type SQL } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/db/database';
import { paging } from '../../platform/db/paging';
import type { Account } from '../../platform/members/member';
import { comparisons, type Outline, type StoredOffer } from './tables';

const BEST_OFFER_COUNT = 3;

export interface SavedComparison {
  id: string;
  outline: Outline;
  /** Best first. In a list, only the first few. */
  offers: StoredOffer[];
  createdAt: Date;
}

const { sealedOffers: _sealedOffers, ...listColumns } = getTableColumns(comparisons);

function offersBinding(id: string): string {
  return `${id}/offers`;
}

function owned(member: Account, id: string): SQL | undefined {
  return and(eq(comparisons.memberId, member.id), eq(comparisons.id, id));
}

function openWithBestOffers(
  { vault }: Account,
  { id, sealed, createdAt }: Omit<typeof comparisons.$inferSelect, 'sealedOffers'>,
): SavedComparison {
  const { bestOffers, ...outline } = vault.open(sealed, comparisons, id);
  return { id, outline, offers: bestOffers, createdAt };
}

export async function insertComparison(
  tx: Db,
  member: Account,
  { id, outline, offers, createdAt }: SavedComparison,
): Promise<void> {
  const bestOffers = offers.slice(0, BEST_OFFER_COUNT);
  await tx.insert(comparisons).values({
    id,
    memberId: member.id,
    sealed: member.vault.seal({ ...outline, bestOffers }, comparisons, id),
    sealedOffers: member.vault.seal(offers, comparisons.sealedOffers, offersBinding(id)),
    createdAt,
  });
}

export function countComparisons(db: Db, member: Account): Promise<number> {
  return db.$count(comparisons, eq(comparisons.memberId, member.id));
}

export async function findComparison(
  db: Db,
  member: Account,
  id: string,
): Promise<SavedComparison | undefined> {
  const [row] = await db.select().from(comparisons).where(owned(member, id));
  if (!row) return undefined;
  const offers = member.vault.open(
    row.sealedOffers,
    comparisons.sealedOffers,
    offersBinding(row.id),
  );
  return { ...openWithBestOffers(member, row), offers };
}

export async function pageOfComparisons(
  context: Context,
  member: Account,
  query: PageQuery,
): Promise<Page<SavedComparison>> {
  const page = paging(context, query, { time: comparisons.createdAt, id: comparisons.id });
  const rows = await context.db
    .select(listColumns)
    .from(comparisons)
    .where(and(eq(comparisons.memberId, member.id), page.where))
    .orderBy(...page.orderBy)
    .limit(page.limit);
  return page.toPage(
    rows,
    (row) => row.createdAt,
    (row) => openWithBestOffers(member, row),
  );
}

export async function removeComparison(
  tx: Db,
  member: Account,
  id: string,
): Promise<{ id: string } | undefined> {
  const [row] = await tx
    .delete(comparisons)
    .where(owned(member, id))
    .returning({ id: comparisons.id });
  return row;
}
