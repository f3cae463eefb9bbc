import { eq, sql } from 'drizzle-orm';
import type { SignedInCall } from '../../platform/http/call';
import { lockAccount } from '../../platform/members/member';
import { members } from '../../platform/tables';

/**
 * Every row of the member's goes with theirs, by cascade. The request's deadline does not apply:
 * a deletion that is slow must still happen.
 */
export async function deleteAccount({
  context,
  member,
}: SignedInCall<{ ok: true }>): Promise<{ ok: true }> {
  await context.db.transaction(async (tx) => {
    await tx.execute(sql`set local statement_timeout = 0`);
    const account = await lockAccount(context, tx, member.id);
    if (!account) return;
    for (const feature of context.features) await feature.onMemberDeleted?.(context, tx, account);
    await context.jobs.removeForMember(tx, account.id);
    await tx.delete(members).where(eq(members.id, account.id));
  });
  context.keys.forget(member.id);
  return { ok: true };
}
