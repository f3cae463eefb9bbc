import { and, eq } from 'drizzle-orm';
import type { Db } from '../../../platform/db/database';
import type { Account } from '../../../platform/members/member';
import { cardTargets } from '../tables';

/** By card id. */
export async function loadTargets(db: Db, member: Account): Promise<Map<string, number>> {
  const rows = await db.select().from(cardTargets).where(eq(cardTargets.memberId, member.id));
  return new Map(
    rows.flatMap(({ cardId, sealed }) => {
      const target = member.vault.openIfIntact(sealed, cardTargets, cardId);
      return target ? [[cardId, target.monthlyTarget]] : [];
    }),
  );
}

export async function saveTarget(
  tx: Db,
  member: Account,
  cardId: string,
  monthlyTarget: number,
): Promise<void> {
  const sealed = member.vault.seal({ monthlyTarget }, cardTargets, cardId);
  await tx
    .insert(cardTargets)
    .values({ cardId, memberId: member.id, sealed })
    .onConflictDoUpdate({ target: cardTargets.cardId, set: { sealed } });
}

export async function removeTarget(tx: Db, member: Account, cardId: string): Promise<void> {
  await tx
    .delete(cardTargets)
    .where(and(eq(cardTargets.cardId, cardId), eq(cardTargets.memberId, member.id)));
}
