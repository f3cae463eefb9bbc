import { INSTITUTIONS } from '@csf/contract/institutions/directory';
import { seoulDay } from '@csf/contract/time/seoul';
import { and, asc, eq } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/db/database';
import type { Account } from '../../platform/members/member';
import { type GrantRecord, linkGrants, type LinkRecord, links } from './tables';

export type LinkRow = typeof links.$inferSelect;
export type StoredLink = LinkRow & LinkRecord;
export type LinkChanges = Partial<Omit<LinkRow, 'id' | 'memberId'>>;

export interface Grant extends GrantRecord {
  id: string;
  isRefused: boolean;
}

/** One known only from the portal is not in the directory, but its grants name it. */
async function institutionIdOf(db: Db, member: Account, row: LinkRow): Promise<string | undefined> {
  const granted = (await loadGrants(db, member, row.id)).map(({ org }) => org.institutionId);
  return [...granted, ...INSTITUTIONS.map(({ id }) => id)].find((id) =>
    institutionHashOf(member, id).equals(row.institutionHash),
  );
}

/** A damaged link reads as one whose consent has ended, which the member can renew or remove. */
export async function openLink(
  db: Db,
  member: Account,
  row: LinkRow,
): Promise<StoredLink | undefined> {
  const record = member.vault.openIfIntact(row.sealed, links, row.id);
  if (record) return { ...row, ...record };
  const institutionId = await institutionIdOf(db, member, row);
  if (!institutionId) return undefined;
  const endsOn = seoulDay(row.lastSyncAt);
  const consent = { endsOn, backgroundSync: false, memos: false, merchantNames: false };
  return { ...row, status: 'expired', institutionId, consent, pendingIndustries: [] };
}

export function isSyncing({ syncPhase }: LinkRow): boolean {
  return syncPhase !== null;
}

function institutionHashOf(member: Account, institutionId: string): Buffer {
  return member.vault.hash('institution', institutionId);
}

/** Oldest first. */
export async function loadLinks(db: Db, member: Account): Promise<StoredLink[]> {
  const rows = await db
    .select()
    .from(links)
    .where(eq(links.memberId, member.id))
    .orderBy(asc(links.createdAt), asc(links.id));
  const opened: StoredLink[] = [];
  for (const row of rows) {
    const link = await openLink(db, member, row);
    if (link) opened.push(link);
  }
  return opened;
}

export async function loadLink(
  db: Db,
  member: Account,
  id: string,
): Promise<StoredLink | undefined> {
  const [row] = await db
    .select()
    .from(links)
    .where(and(eq(links.memberId, member.id), eq(links.id, id)));
  return row && openLink(db, member, row);
}

/** Nothing is decrypted. */
export async function linkIdsOf(db: Db, member: Account): Promise<string[]> {
  const rows = await db.select({ id: links.id }).from(links).where(eq(links.memberId, member.id));
  return rows.map(({ id }) => id);
}

export async function hasLinks(db: Db, member: Account): Promise<boolean> {
  return (await db.$count(links, eq(links.memberId, member.id))) > 0;
}

/** A link that exists keeps what it was made with. */
export async function upsertLink(
  tx: Db,
  member: Account,
  { institutionId, ...made }: Pick<StoredLink, 'id' | 'institutionId' | 'createdAt'>,
  state: Omit<typeof links.$inferInsert, 'id' | 'memberId' | 'institutionHash' | 'createdAt'>,
): Promise<void> {
  const institutionHash = institutionHashOf(member, institutionId);
  await tx
    .insert(links)
    .values({ ...made, memberId: member.id, institutionHash, ...state })
    .onConflictDoUpdate({ target: links.id, set: state });
}

export async function deleteLink(tx: Db, id: string): Promise<void> {
  await tx.delete(links).where(eq(links.id, id));
}

export async function updateLink(tx: Db, id: string, changes: LinkChanges): Promise<void> {
  await tx.update(links).set(changes).where(eq(links.id, id));
}

/** A damaged grant is left out: its tokens are lost, so nobody can use or revoke them. */
export async function loadGrants(db: Db, member: Account, linkId: string): Promise<Grant[]> {
  const rows = await db
    .select()
    .from(linkGrants)
    .where(eq(linkGrants.linkId, linkId))
    .orderBy(linkGrants.id);
  return rows.flatMap(({ id, isRefused, sealed }) => {
    const record = member.vault.openIfIntact(sealed, linkGrants, id);
    return record ? { id, isRefused, ...record } : [];
  });
}

export async function damagedGrantIds(db: Db, member: Account, linkId: string): Promise<string[]> {
  const rows = await db.select().from(linkGrants).where(eq(linkGrants.linkId, linkId));
  return rows.flatMap(({ id, sealed }) =>
    member.vault.openIfIntact(sealed, linkGrants, id) ? [] : id,
  );
}

function tokenHashOf(
  context: Context,
  { org, tokens }: Pick<GrantRecord, 'org' | 'tokens'>,
): Buffer {
  return context.keys.service.hash('mydata-token', `${org.code}:${tokens.refreshToken}`);
}

export async function isTokenHeld(
  context: Context,
  grant: Pick<GrantRecord, 'org' | 'tokens'>,
): Promise<boolean> {
  return (
    (await context.db.$count(linkGrants, eq(linkGrants.tokenHash, tokenHashOf(context, grant)))) > 0
  );
}

export async function saveGrant(
  context: Context,
  tx: Db,
  member: Account,
  linkId: string,
  { id, isRefused, ...record }: Grant,
): Promise<void> {
  const values = {
    isRefused,
    tokenHash: tokenHashOf(context, record),
    sealed: member.vault.seal(record, linkGrants, id),
  };
  await tx
    .insert(linkGrants)
    .values({ id, memberId: member.id, linkId, ...values })
    .onConflictDoUpdate({ target: linkGrants.id, set: values });
}

export async function deleteGrant(tx: Db, id: string): Promise<void> {
  await tx.delete(linkGrants).where(eq(linkGrants.id, id));
}
