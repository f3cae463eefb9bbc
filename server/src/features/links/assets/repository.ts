import { and, eq, notInArray, sql } from 'drizzle-orm';
import type { Db } from '../../../platform/db/database';
import type { Account } from '../../../platform/members/member';
import { type AssetRecord, linkAssets } from '../tables';

export type Asset = Omit<typeof linkAssets.$inferSelect, 'sealed' | 'memberId'> & AssetRecord;

export function isLive({ state }: Pick<Asset, 'state'>): boolean {
  return state === 'active' || state === 'failed';
}

/** In the order of linking, and within a link in the institution's own order. */
export async function loadAssets(
  db: Db,
  member: Account,
  only: { linkId?: string } = {},
): Promise<Asset[]> {
  const rows = await db
    .select()
    .from(linkAssets)
    .where(
      and(
        eq(linkAssets.memberId, member.id),
        only.linkId === undefined ? undefined : eq(linkAssets.linkId, only.linkId),
      ),
    )
    .orderBy(linkAssets.linkId, linkAssets.position, linkAssets.id);
  return rows.flatMap(({ sealed, memberId: _, ...row }) => {
    const record = member.vault.openIfIntact(sealed, linkAssets, row.id);
    return record ? { ...row, ...record } : [];
  });
}

/** Those of the link that `loadAssets` left out. The next survey that lists one writes it again. */
export function damagedAssets(
  db: Db,
  linkId: string,
  intact: Asset[],
): Promise<Pick<Asset, 'id' | 'state'>[]> {
  const intactIds = intact.map(({ id }) => id);
  return db
    .select({ id: linkAssets.id, state: linkAssets.state })
    .from(linkAssets)
    .where(and(eq(linkAssets.linkId, linkId), notInArray(linkAssets.id, intactIds)));
}

export async function saveAssets(tx: Db, member: Account, changed: Asset[]): Promise<void> {
  if (changed.length === 0) return;
  const rows = changed.map(({ institutionId, industry, listing, figures, ...row }) => ({
    ...row,
    memberId: member.id,
    sealed: member.vault.seal({ institutionId, industry, listing, figures }, linkAssets, row.id),
  }));
  await tx
    .insert(linkAssets)
    .values(rows)
    .onConflictDoUpdate({
      target: linkAssets.id,
      set: {
        state: sql`excluded.state`,
        position: sql`excluded.position`,
        syncedAt: sql`excluded.synced_at`,
        sealed: sql`excluded.sealed`,
      },
    });
}
