import { wordError } from '@csf/contract/errors';
import { readEmail } from '@csf/contract/input/credentials';
import { readPhone } from '@csf/contract/input/phone';
import type { Reading } from '@csf/contract/input/reading';
import type { Context } from '../../platform/context';
import { OperatorError } from '../../platform/errors';
import { accountIdByPhone, findCredentials, setIsAgent } from './repository';

function valueOf(reading: Reading<string>): string {
  if (!reading.ok) throw new OperatorError(wordError(reading.problem, 'en'));
  return reading.value;
}

/** The account that an operator names by its number or its email. */
export async function namedAccountId(context: Context, typed: string): Promise<string> {
  const id = typed.includes('@')
    ? (await findCredentials(context, context.db, valueOf(readEmail(typed))))?.id
    : await accountIdByPhone(context, valueOf(readPhone(typed)));
  if (!id) throw new OperatorError('No verified account has that number or email.');
  return id;
}

/** By number, because a number is verified and an email is not. It holds from the next request. */
export async function setStaffFlag(
  context: Context,
  typedPhone: string,
  isAgent: boolean,
): Promise<void> {
  if (!(await setIsAgent(context, valueOf(readPhone(typedPhone)), isAgent)))
    throw new OperatorError('No account has verified that number.');
}
