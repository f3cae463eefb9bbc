import { wordError } from '@csf/contract/errors';
import { readPhone } from '@csf/contract/input/phone';
import { eq } from 'drizzle-orm';
import type { Context } from '../../platform/context';
import { OperatorError } from '../../platform/errors';
import { members } from '../../platform/tables';

/** By number, because a number is verified and an email is not. It holds from the next request. */
export async function setStaffFlag(
  context: Context,
  typedPhone: string,
  isAgent: boolean,
): Promise<void> {
  const phone = readPhone(typedPhone);
  if (!phone.ok) throw new OperatorError(wordError(phone.problem, 'en'));
  const changed = await context.db
    .update(members)
    .set({ isAgent })
    .where(eq(members.phoneHash, context.keys.service.hash('phone', phone.value)))
    .returning({ id: members.id });
  if (changed.length === 0) throw new OperatorError('No account has verified that number.');
}
