import { randomUUID } from 'node:crypto';
import type { IdentityInput } from '@csf/contract/auth/schemas';
import type { InputOf, ReplyOf } from '@csf/contract/client';
import { AppError } from '../../platform/errors';
import type { PublicCall } from '../../platform/http/call';
import { lockAccountByCi, setPasswordHash } from '../members/service';
import { judgeCode, storeChallenge, textCode, toSentCode } from './challenges';
import { forgiveGuesses, hashNewPassword } from './passwords';
import { endSessions } from './sessions';

export async function startReset(
  call: PublicCall,
  input: IdentityInput,
): Promise<ReplyOf<'POST /auth/reset/start'>> {
  const challenge = await textCode(call, input);
  const resetId = randomUUID();
  await call.transaction((tx) => storeChallenge(call.context, tx, { resetId }, challenge));
  return { ...toSentCode(challenge), resetId };
}

/** The account is found by the CI just proved. An email proves nothing, as none is verified. */
export async function confirmReset(
  call: PublicCall,
  { resetId, code, password }: InputOf<'POST /auth/reset/confirm'>['body'],
): Promise<{ email: string }> {
  const { context } = call;
  const passwordHash = await hashNewPassword(context, password, 'password');
  const outcome = await call.transaction(async (tx) => {
    const identity = await judgeCode(context, tx, { resetId }, code);
    if (identity instanceof AppError) return identity;
    const account = await lockAccountByCi(context, tx, identity.ci);
    if (!account) return new AppError('person_has_no_account');

    await setPasswordHash(tx, account, passwordHash);
    await endSessions(tx, account);
    for (const feature of context.features) await feature.onPasswordReset?.(context, tx, account);
    return account;
  });
  if (outcome instanceof AppError) throw outcome;
  await forgiveGuesses(context, outcome.email);
  return { email: outcome.email };
}
