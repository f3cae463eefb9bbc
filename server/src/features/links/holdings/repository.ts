import { and, eq, sql } from 'drizzle-orm';
import type { Db } from '../../../platform/db/database';
import type { Account } from '../../../platform/members/member';
import { type HoldingRecord, holdings } from '../tables';

export type Holding = Omit<typeof holdings.$inferSelect, 'sealed' | 'memberId'> & HoldingRecord;

export function isLive({ state }: Pick<Holding, 'state'>): boolean {
  return state === 'active' || state === 'failed';
}

/** In the order of linking, and within a link in the institution's own order. */
export async function loadHoldings(
  db: Db,
  member: Account,
  only: { linkId?: string | undefined; id?: string } = {},
): Promise<Holding[]> {
  const rows = await db
    .select()
    .from(holdings)
    .where(
      and(
        eq(holdings.memberId, member.id),
        only.linkId === undefined ? undefined : eq(holdings.linkId, only.linkId),
        only.id === undefined ? undefined : eq(holdings.id, only.id),
      ),
    )
    .orderBy(holdings.linkId, holdings.position, holdings.id);
  return rows.map(({ sealed, memberId: _, ...row }) => ({
    ...row,
    ...member.vault.open(sealed, holdings, row.id),
  }));
}

/** Leaves `excluded` alone where the holding is known, so the member's edit outlives every sync. */
export async function saveHoldings(tx: Db, member: Account, changed: Holding[]): Promise<void> {
  if (changed.length === 0) return;
  const rows = changed.map(({ institutionId, industry, listing, figures, ...row }) => ({
    ...row,
    memberId: member.id,
    sealed: member.vault.seal({ institutionId, industry, listing, figures }, holdings, row.id),
  }));
  await tx
    .insert(holdings)
    .values(rows)
    .onConflictDoUpdate({
      target: holdings.id,
      set: {
        state: sql`excluded.state`,
        position: sql`excluded.position`,
        syncedAt: sql`excluded.synced_at`,
        sealed: sql`excluded.sealed`,
      },
    });
}

export async function setExcluded(tx: Db, id: string, excluded: boolean): Promise<void> {
  await tx.update(holdings).set({ excluded }).where(eq(holdings.id, id));
}
