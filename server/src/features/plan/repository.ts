import { eq } from 'drizzle-orm';
import type { Db } from '../../platform/db/database';
import type { Account } from '../../platform/members/member';
import { type KeptPlan, plans } from './tables';

export async function loadPlan(db: Db, member: Account): Promise<KeptPlan> {
  const [row] = await db.select().from(plans).where(eq(plans.memberId, member.id));
  const kept = row && member.vault.openIfIntact(row.sealed, plans, member.id);
  return kept ?? { goal: null, estimates: null, shown: [], done: [] };
}

export async function savePlan(tx: Db, member: Account, plan: KeptPlan): Promise<void> {
  const sealed = member.vault.seal(plan, plans, member.id);
  await tx
    .insert(plans)
    .values({ memberId: member.id, sealed })
    .onConflictDoUpdate({ target: plans.memberId, set: { sealed } });
}
