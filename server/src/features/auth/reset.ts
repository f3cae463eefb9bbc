import { randomBytes, randomUUID } from 'node:crypto';
import type { IdentityInput } from '@csf/contract/auth/schemas';
import type { InputOf, ReplyOf } from '@csf/contract/client';
import { MINUTE_MS } from '@csf/contract/time/seoul';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/db/database';
import { AppError, OperatorError } from '../../platform/errors';
import type { PublicCall } from '../../platform/http/call';
import { type Account, withMember } from '../../platform/members/member';
import { leaveReceipts, readReceipt } from '../../platform/receipts';
import {
  findCredentials,
  firstAccountId,
  lockAccountByCi,
  setPasswordHash,
} from '../members/service';
import { judgeCode, spendCode, storeChallenge, textCode, toSentCode } from './challenges';
import { forgiveGuesses, hashNewPassword, isSamePassword } from './passwords';
import { endSessions } from './sessions';

/** Answers the very same request again, when its reply was lost. */
const RESET_DONE = { name: 'password-reset', keptMs: 10 * MINUTE_MS };

async function replacePassword(
  context: Context,
  tx: Db,
  account: Account,
  passwordHash: string,
): Promise<void> {
  await setPasswordHash(tx, account, passwordHash);
  await endSessions(context, tx, account, 'password_changed');
  for (const feature of context.features) await feature.onPasswordReset?.(context, tx, account);
}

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
  const request = [resetId, code, password].join(' ');
  const earlier = await readReceipt(context, context.db, RESET_DONE, request);
  if (earlier) return { email: earlier };

  const outcome = await call.transaction(async (tx) => {
    const identity = await judgeCode(context, tx, { resetId }, code);
    if (identity instanceof AppError) return identity;
    const account = await lockAccountByCi(context, tx, identity.ci);
    if (!account) return new AppError('person_has_no_account');
    const current = await findCredentials(context, tx, account.email);
    if (await isSamePassword(password, current?.passwordHash))
      return new AppError('password_unchanged', { field: 'password' });

    await spendCode(tx, { resetId });
    await replacePassword(context, tx, account, passwordHash);
    await leaveReceipts(context, tx, RESET_DONE, [request], account.email);
    return account;
  });
  if (outcome instanceof AppError) throw outcome;
  await forgiveGuesses(context, outcome.email);
  return { email: outcome.email };
}

/** For the one account of a server without `identity`, whose owner proves it by having the folder. */
export async function resetOwnerPassword(
  context: Context,
): Promise<{ email: string; password: string }> {
  const password = Array.from({ length: 4 }, () => randomBytes(2).toString('hex')).join('-');
  const passwordHash = await hashNewPassword(context, password, 'password');
  const id = await firstAccountId(context.db);
  const email =
    id &&
    (await withMember(context, id, async (tx, member) => {
      await replacePassword(context, tx, member, passwordHash);
      return member.email;
    }));
  if (!email)
    throw new OperatorError('There is no account yet. Open the link that `personal` prints.');
  await forgiveGuesses(context, email);
  return { email, password };
}
