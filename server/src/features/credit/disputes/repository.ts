import type { Dispute } from '@csf/contract/credit/disputes';
import { eq } from 'drizzle-orm';
import type { Db } from '../../../platform/db/database';
import type { Account } from '../../../platform/members/member';
import { disputes } from '../tables';

export async function loadDisputes(db: Db, member: Account): Promise<Dispute[]> {
  const [row] = await db.select().from(disputes).where(eq(disputes.memberId, member.id));
  return (row && member.vault.openIfIntact(row.sealed, disputes, member.id)) ?? [];
}

export async function saveDisputes(tx: Db, member: Account, all: Dispute[]): Promise<void> {
  const sealed = member.vault.seal(all, disputes, member.id);
  await tx
    .insert(disputes)
    .values({ memberId: member.id, sealed })
    .onConflictDoUpdate({ target: disputes.memberId, set: { sealed } });
}
