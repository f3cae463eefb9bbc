import { eq } from 'drizzle-orm';
import type { Db } from '../db/database';
import { members } from '../tables';

/** Takes the lock of `lockAccount` without opening the row. False once the member is deleted. */
export async function lockMemberRow(tx: Db, id: string): Promise<boolean> {
  const locked = await tx
    .select({ id: members.id })
    .from(members)
    .where(eq(members.id, id))
    .for('no key update');
  return locked.length > 0;
}
