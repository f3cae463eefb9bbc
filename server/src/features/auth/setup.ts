import { timingSafeEqual } from 'node:crypto';
import type { Session } from '@csf/contract/auth/schemas';
import type { InputOf } from '@csf/contract/client';
import type { Context } from '../../platform/context';
import { AppError } from '../../platform/errors';
import type { PublicCall } from '../../platform/http/call';
import { hashToken } from '../../platform/members/bearer';
import { hasProvider } from '../../platform/provider-settings';
import { createOwner, firstAccountId } from '../members/service';
import { hashPassword, refuseWeakPassword } from './password/hashing';
import { startSession } from './sessions/sessions';

/** Where nobody can be verified there is one account, made by whoever holds the set-up code. */
export async function needsSetup(context: Context): Promise<boolean> {
  return !hasProvider(context, 'identity') && !(await firstAccountId(context.db));
}

function isSetupCode({ setupCode }: Context, given = ''): boolean {
  return setupCode !== undefined && timingSafeEqual(hashToken(setupCode), hashToken(given.trim()));
}

export async function setUp(
  call: PublicCall,
  { email, password, setupCode }: InputOf<'POST /auth/sign-up'>['body'],
): Promise<Session> {
  const { context } = call;
  if (!(await needsSetup(context))) throw new AppError('already_set_up');
  if (!isSetupCode(context, setupCode)) throw new AppError('setup_code_wrong');
  refuseWeakPassword(context, password, 'password', { email });
  const passwordHash = await hashPassword(context, email, password);
  return call.transaction(async (tx) =>
    startSession(call, tx, await createOwner(context, tx, email, passwordHash)),
  );
}
