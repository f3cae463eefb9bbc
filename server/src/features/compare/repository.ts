import { isExpired } from '@csf/contract/compare/rules';
import type { Page, PageQuery } from '@csf/contract/route';
import { and, eq, type SQL } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/db/database';
import { paging } from '../../platform/db/paging';
import type { Account } from '../../platform/members/member';
import { type Borrower, borrowers, comparisons, type Outline, type StoredOffer } from './tables';

const BEST_OFFER_COUNT = 3;

export interface SavedComparison {
  id: string;
  outline: Outline;
  /** Best first. In a list, only the first few of those still open, or else of all. */
  offers: StoredOffer[];
  createdAt: Date;
}

type Row = typeof comparisons.$inferSelect;

function offersBinding(id: string): string {
  return `${id}/offers`;
}

function owned(member: Account, id: string): SQL | undefined {
  return and(eq(comparisons.memberId, member.id), eq(comparisons.id, id));
}

function openWithBestOffers(
  { vault }: Account,
  { id, sealed, createdAt }: Row,
): SavedComparison | undefined {
  const contents = vault.openIfIntact(sealed, comparisons, id);
  if (!contents) return undefined;
  const { bestOffers, ...outline } = contents;
  return { id, outline, offers: bestOffers, createdAt };
}

function openOffers({ vault }: Account, row: Row): StoredOffer[] | undefined {
  return vault.openIfIntact(row.sealedOffers, comparisons.sealedOffers, offersBinding(row.id));
}

function openForList(member: Account, row: Row, now: Date): SavedComparison | undefined {
  const saved = openWithBestOffers(member, row);
  if (!saved?.offers.some((offer) => isExpired(offer, now))) return saved;
  const live = openOffers(member, row)?.filter((offer) => !isExpired(offer, now)) ?? [];
  return live.length > 0 ? { ...saved, offers: live.slice(0, BEST_OFFER_COUNT) } : saved;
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
  const saved = row && openWithBestOffers(member, row);
  return saved && { ...saved, offers: openOffers(member, row) ?? saved.offers };
}

export async function pageOfComparisons(
  context: Context,
  member: Account,
  query: PageQuery,
): Promise<Page<SavedComparison>> {
  const page = paging(context, query, { time: comparisons.createdAt, id: comparisons.id });
  const rows = await page.rowsOf(
    context.db.select().from(comparisons),
    eq(comparisons.memberId, member.id),
  );
  return page.toPage(
    rows,
    (row) => row.createdAt,
    (row) => openForList(member, row, context.clock.now()),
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

export async function loadBorrower(db: Db, member: Account): Promise<Borrower | null> {
  const [row] = await db.select().from(borrowers).where(eq(borrowers.memberId, member.id));
  return (row && member.vault.openIfIntact(row.sealed, borrowers, member.id)) ?? null;
}

export async function saveBorrower(tx: Db, member: Account, borrower: Borrower): Promise<void> {
  const sealed = member.vault.seal(borrower, borrowers, member.id);
  await tx
    .insert(borrowers)
    .values({ memberId: member.id, sealed })
    .onConflictDoUpdate({ target: borrowers.memberId, set: { sealed } });
}
