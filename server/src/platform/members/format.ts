import { and, eq, like, type SQL, sql } from 'drizzle-orm';
import type { Context } from '../context';
import type { Db } from '../db/database';
import { allSummaryParts, refreshSummary } from '../summaries';
import { members, summaries } from '../tables';
import type { Account } from './member';

/**
 * Which tables hold a member's data. `migrate` has no master key, so data that moves between sealed
 * rows moves here, one member at a time.
 */
export const CURRENT_FORMAT = 2;

/** Old summaries wait under this prefix, so that a hook which refreshes one cannot overwrite them. */
const SET_ASIDE = 'format1/';

function setAsideRows(member: Account, name: string): SQL | undefined {
  return and(eq(summaries.memberId, member.id), like(summaries.part, SET_ASIDE + name));
}

/** For `upgradeFromFormat1`: reads an old summary, which may be the only copy, and deletes it. */
export async function takeFormat1Summary<Contents>(
  tx: Db,
  member: Account,
  name: string,
): Promise<Contents | undefined> {
  const [row] = await tx.delete(summaries).where(setAsideRows(member, name)).returning();
  return row && member.vault.openIfIntact<Contents>(row.sealed, summaries, name);
}

/** Call it with the member locked. */
export async function upgradeMember(context: Context, tx: Db, member: Account): Promise<void> {
  // First, so that a hook which loads the member does not start the upgrade again.
  await tx.update(members).set({ format: CURRENT_FORMAT }).where(eq(members.id, member.id));
  await tx
    .update(summaries)
    .set({ part: sql`${SET_ASIDE} || ${summaries.part}` })
    .where(eq(summaries.memberId, member.id));
  for (const feature of context.features) await feature.upgradeFromFormat1?.(context, tx, member);
  await tx.delete(summaries).where(setAsideRows(member, '%'));
  for (const part of allSummaryParts(context)) await refreshSummary(context, tx, member, part);
}
