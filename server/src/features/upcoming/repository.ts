import { and, eq, isNull, lt, or } from 'drizzle-orm';
import type { Db } from '../../platform/db/database';
import type { Account } from '../../platform/members/member';
import { type ChoicesRecord, type HabitsRecord, upcomingChoices, upcomingHabits } from './tables';

export interface Choices extends ChoicesRecord {
  wantsTexts: boolean;
  checkedOn: string | null;
}

export async function loadChoices(db: Db, member: Account): Promise<Choices> {
  const [row] = await db
    .select()
    .from(upcomingChoices)
    .where(eq(upcomingChoices.memberId, member.id));
  const { wantsTexts = false, checkedOn = null } = row ?? {};
  const record = row && member.vault.openIfIntact(row.sealed, upcomingChoices, member.id);
  return { wantsTexts, checkedOn, ...(record ?? { corrections: {}, texted: [] }) };
}

export async function saveChoices(
  tx: Db,
  member: Account,
  { wantsTexts, checkedOn, ...record }: Choices,
): Promise<void> {
  const set = {
    wantsTexts,
    checkedOn,
    sealed: member.vault.seal(record, upcomingChoices, member.id),
  };
  await tx
    .insert(upcomingChoices)
    .values({ memberId: member.id, ...set })
    .onConflictDoUpdate({ target: upcomingChoices.memberId, set });
}

/** Marks as checked today those who want texts and were not, and gives their ids. */
export async function claimUnchecked(tx: Db, today: string): Promise<string[]> {
  const { memberId, wantsTexts, checkedOn } = upcomingChoices;
  const rows = await tx
    .update(upcomingChoices)
    .set({ checkedOn: today })
    .where(and(eq(wantsTexts, true), or(isNull(checkedOn), lt(checkedOn, today))))
    .returning({ memberId });
  return rows.map((row) => row.memberId);
}

/** Undefined too when they cannot be opened, since they can be found again. */
export async function loadHabits(db: Db, member: Account): Promise<HabitsRecord | undefined> {
  const [row] = await db
    .select()
    .from(upcomingHabits)
    .where(eq(upcomingHabits.memberId, member.id));
  return row && member.vault.openIfIntact(row.sealed, upcomingHabits, member.id);
}

export async function saveHabits(db: Db, member: Account, record: HabitsRecord): Promise<void> {
  const sealed = member.vault.seal(record, upcomingHabits, member.id);
  await db
    .insert(upcomingHabits)
    .values({ memberId: member.id, sealed })
    .onConflictDoUpdate({ target: upcomingHabits.memberId, set: { sealed } });
}
