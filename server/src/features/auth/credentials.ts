import type { Session } from '@csf/contract/auth/schemas';
import type { InputOf } from '@csf/contract/client';
import { normalizePassword } from '@csf/contract/input/credentials';
import { AppError } from '../../platform/errors';
import type { PublicCall, SignedInCall } from '../../platform/http/call';
import { hasProvider } from '../../platform/provider-settings';
import { createAccount, passwordHashOf, setPasswordHash } from '../members/service';
import { deviceOfSession, forgetDevices } from './devices/repository';
import { hashPassword, refuseWeakPassword, requirePassword } from './password/hashing';
import { endSessions, startSession } from './sessions/sessions';
import { setUp } from './setup';

export async function signUp(
  call: PublicCall,
  input: InputOf<'POST /auth/sign-up'>['body'],
): Promise<Session> {
  const { context } = call;
  if (!hasProvider(context, 'identity')) return setUp(call, input);
  const { email, password } = input;
  refuseWeakPassword(context, password, 'password', { email });
  const passwordHash = await hashPassword(context, email, password);
  return call.transaction(async (tx) =>
    startSession(call, tx, await createAccount(context, tx, email, passwordHash)),
  );
}

export async function changePassword(
  call: SignedInCall<{ ok: true }>,
  { currentPassword, newPassword }: InputOf<'POST /auth/password'>['body'],
): Promise<{ ok: true }> {
  const { context, sessionId } = call;
  const checked = await requirePassword(context, call.member, currentPassword, 'currentPassword');
  if (newPassword === normalizePassword(currentPassword))
    throw new AppError('password_unchanged', { field: 'newPassword' });
  refuseWeakPassword(context, newPassword, 'newPassword', call.member);

  const passwordHash = await hashPassword(context, call.member.email, newPassword);
  return call.commit(async (tx, member) => {
    if ((await passwordHashOf(tx, member)) !== checked)
      throw new AppError('wrong_password', { field: 'currentPassword' });
    await setPasswordHash(context, tx, member, passwordHash);
    await endSessions(context, tx, member, 'password_changed', sessionId);
    await forgetDevices(tx, member, await deviceOfSession(tx, sessionId));
    return { ok: true };
  });
}
