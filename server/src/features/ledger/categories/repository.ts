import type { CategoryEdit } from '@csf/contract/transactions/category-edits';
import { eq } from 'drizzle-orm';
import type { Db } from '../../../platform/db/database';
import type { Account } from '../../../platform/members/member';
import { categoryEdits } from '../tables';

export async function loadEdits(db: Db, member: Account): Promise<CategoryEdit[]> {
  const [row] = await db.select().from(categoryEdits).where(eq(categoryEdits.memberId, member.id));
  return (row && member.vault.openIfIntact(row.sealed, categoryEdits, member.id)) ?? [];
}

export async function saveEdits(tx: Db, member: Account, edits: CategoryEdit[]): Promise<void> {
  const sealed = member.vault.seal(edits, categoryEdits, member.id);
  await tx
    .insert(categoryEdits)
    .values({ memberId: member.id, sealed })
    .onConflictDoUpdate({ target: categoryEdits.memberId, set: { sealed } });
}
