import type { Session } from '@csf/contract/auth/schemas';
import type { InputOf } from '@csf/contract/client';
import { normalizePassword } from '@csf/contract/input/credentials';
import { AppError } from '../../platform/errors';
import type { PublicCall, SignedInCall } from '../../platform/http/call';
import { lockAccount } from '../../platform/members/member';
import { hasProvider } from '../../platform/provider-settings';
import { createAccount, findCredentials, setPasswordHash, wasAbandoned } from '../members/service';
import { hashNewPassword, isRightPassword } from './passwords';
import { endSessions, startSession } from './sessions';
import { setUp } from './setup';

type Credentials = InputOf<'POST /auth/sign-in'>['body'];

export async function signUp(
  call: PublicCall,
  input: InputOf<'POST /auth/sign-up'>['body'],
): Promise<Session> {
  const { context } = call;
  if (!hasProvider(context, 'identity')) return setUp(call, input);
  const { email, password } = input;
  const passwordHash = await hashNewPassword(context, password, 'password');
  return call.transaction(async (tx) =>
    startSession(context, tx, await createAccount(context, tx, email, passwordHash)),
  );
}

export async function signIn(call: PublicCall, { email, password }: Credentials): Promise<Session> {
  const { context } = call;
  const checked = await findCredentials(context, context.db, email);
  const isRight = await isRightPassword(context, email, password, checked?.passwordHash);
  if (!checked || !isRight) {
    const isGone = await wasAbandoned(context, context.db, email);
    throw new AppError(isGone ? 'account_expired' : 'wrong_credentials');
  }

  return call.transaction(async (tx) => {
    const account = await lockAccount(context, tx, checked.id);
    // A reset that landed during the check must not be outlived by a session from the old password.
    const current = await findCredentials(context, tx, email);
    if (!account || current?.passwordHash !== checked.passwordHash)
      throw new AppError('wrong_credentials');
    return startSession(context, tx, account);
  });
}

export async function changePassword(
  call: SignedInCall<{ ok: true }>,
  { currentPassword, newPassword }: InputOf<'POST /auth/password'>['body'],
): Promise<{ ok: true }> {
  const { context, member, sessionId } = call;
  const checked = await findCredentials(context, context.db, member.email);
  const refusal = new AppError('wrong_password', { field: 'currentPassword' });
  if (!(await isRightPassword(context, member.email, currentPassword, checked?.passwordHash)))
    throw refusal;
  if (newPassword === normalizePassword(currentPassword))
    throw new AppError('password_unchanged', { field: 'newPassword' });

  const passwordHash = await hashNewPassword(context, newPassword, 'newPassword');
  return call.commit(async (tx) => {
    const current = await findCredentials(context, tx, member.email);
    if (current?.passwordHash !== checked?.passwordHash) throw refusal;
    await setPasswordHash(tx, member, passwordHash);
    await endSessions(context, tx, member, 'password_changed', sessionId);
    return { ok: true };
  });
}
