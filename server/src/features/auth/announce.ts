import type { Context } from '../../platform/context';
import type { Db } from '../../platform/db/database';
import type { Account } from '../../platform/members/member';
import { addNotice } from '../notices/service';
import { queueText } from '../texts/service';

type Change = 'new_device' | 'password_reset' | 'number_changed' | 'email_changed';

/** Tells the member of a change in who can sign in, in case it was not theirs. */
export async function announce(
  context: Context,
  tx: Db,
  account: Account,
  kind: Change,
): Promise<void> {
  if (!account.identity) return;
  const targetId = account.vault.stableId('sign-in-notice', kind);
  await addNotice(context, tx, account, { kind, targetId });
  await queueText(context, tx, account, kind);
  if (kind === 'number_changed') await queueText(context, tx, account, 'number_left');
}
