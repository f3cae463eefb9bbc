import type { Context } from '../../platform/context';
import { UnreadableValue } from '../../platform/crypto/vault';
import type { Db } from '../../platform/db/database';
import type { SignedInCall } from '../../platform/http/call';
import { lockAccount } from '../../platform/members/member';
import { deleteMember, liftStatementLimit } from './repository';

/** A step that meets a value which cannot be opened is undone and logged, and the deletion goes on. */
async function despiteDamage(
  { log }: Context,
  tx: Db,
  step: (tx: Db) => Promise<unknown>,
): Promise<void> {
  try {
    await tx.transaction(step);
  } catch (error) {
    if (!(error instanceof UnreadableValue)) throw error;
    log.error({ error }, 'deleting a member past an unreadable value');
  }
}

/**
 * Every row of the member's goes with theirs, by cascade. The request's deadline does not apply:
 * a deletion that is slow must still happen.
 */
export async function deleteAccount({
  context,
  member,
}: SignedInCall<{ ok: true }>): Promise<{ ok: true }> {
  await context.db.transaction(async (tx) => {
    await liftStatementLimit(tx);
    await despiteDamage(context, tx, (step) => lockAccount(context, step, member.id));
    for (const feature of context.features) {
      if (!feature.onMemberDeleted) continue;
      await despiteDamage(context, tx, async (step) =>
        feature.onMemberDeleted?.(context, step, member),
      );
    }
    await context.jobs.removeForMember(tx, member.id);
    await deleteMember(tx, member.id);
  });
  context.keys.forget(member.id);
  return { ok: true };
}
