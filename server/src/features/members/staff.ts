import { wordError } from '@csf/contract/errors';
import { readPhone } from '@csf/contract/input/phone';
import type { Context } from '../../platform/context';
import { OperatorError } from '../../platform/errors';
import { setIsAgent } from './repository';

/** By number, because a number is verified and an email is not. It holds from the next request. */
export async function setStaffFlag(
  context: Context,
  typedPhone: string,
  isAgent: boolean,
): Promise<void> {
  const phone = readPhone(typedPhone);
  if (!phone.ok) throw new OperatorError(wordError(phone.problem, 'en'));
  if (!(await setIsAgent(context, phone.value, isAgent)))
    throw new OperatorError('No account has verified that number.');
}
