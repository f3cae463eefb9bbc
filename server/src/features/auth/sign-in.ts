import { randomBytes } from 'node:crypto';
import { type Session, session as sessionSchema } from '@csf/contract/auth/schemas';
import type { InputOf } from '@csf/contract/client';
import { id } from '@csf/contract/route';
import { MINUTE_MS } from '@csf/contract/time/seoul';
import type { Context } from '../../platform/context';
import { AppError } from '../../platform/errors';
import type { PublicCall } from '../../platform/http/call';
import { type Account, identityOf, lockAccount, toUser } from '../../platform/members/member';
import { hasProvider } from '../../platform/provider-settings';
import { leaveReceipts, readReceipt } from '../../platform/receipts';
import { passwordHashOf } from '../members/service';
import { judgeCode, keepingCounts, textOwnCode, toSentCode } from './codes/challenges';
import { spendCode, storeChallenge } from './codes/repository';
import { findDevice } from './devices/repository';
import { checkCredentials } from './password/hashing';
import { startSession } from './sessions/sessions';

/** Answers a repeat under the same `Idempotency-Key`, since a lost reply has spent the code. */
const CONFIRMED = { name: 'confirmed-sign-in', keptMs: 3 * MINUTE_MS };
const sessionTokens = sessionSchema.omit({ user: true });

/** Where a challenge's own code is kept. After a change of password or number it is not found. */
function ownerOf(
  { keys }: Context,
  account: Account,
  challenge: string,
  passwordHash?: string,
): { memberId: string; signInId: string } {
  const terms = [challenge, passwordHash, account.identity?.phone].join(' ');
  return { memberId: account.id, signInId: keys.service.stableId('sign-in', terms) };
}

/** Texts the code, and gives the refusal that asks for it. */
async function challengeFor(
  call: PublicCall,
  account: Account,
  passwordHash: string,
  deviceToken: string | undefined,
): Promise<AppError> {
  const { phone } = identityOf(account);
  const sent = await textOwnCode(call, account, phone).catch((error: unknown) => {
    const isLost = error instanceof AppError && error.code === 'subscriber_mismatch';
    throw isLost ? new AppError('number_lost') : error;
  });
  const challenge = `${account.id}.${randomBytes(24).toString('base64url')}`;
  const owner = ownerOf(call.context, account, challenge, passwordHash);
  await call.transaction((tx) => storeChallenge(call.context, tx, owner, { ...sent, deviceToken }));
  const { expiresAt, resendAt } = toSentCode(sent);
  return new AppError('second_factor_required', { challenge, expiresAt, resendAt });
}

export async function signIn(
  call: PublicCall,
  { email, password, deviceToken }: InputOf<'POST /auth/sign-in'>['body'],
): Promise<Session> {
  const { context } = call;
  const checked = await checkCredentials(context, email, password);
  const { account, session } = await call.transaction(async (tx) => {
    const account = await lockAccount(context, tx, checked.id);
    // A reset that landed during the check must not be outlived by a session from the old password.
    if (!account || (await passwordHashOf(tx, account)) !== checked.passwordHash)
      throw new AppError('wrong_credentials');
    // A damaged profile hides the number, and must not let the password in alone.
    const hasNumber =
      (account.identity !== null || account.isProfileDamaged) && hasProvider(context, 'identity');
    const needsCode =
      hasNumber && (account.isAgent || !(await findDevice(context, tx, account, deviceToken)));
    return { account, session: !needsCode && (await startSession(call, tx, account, deviceToken)) };
  });
  if (session) return session;
  throw await challengeFor(call, account, checked.passwordHash, deviceToken);
}

export function confirmSignIn(
  call: PublicCall,
  { challenge, code }: InputOf<'POST /auth/sign-in/confirm'>['body'],
): Promise<Session> {
  const { context, idempotencyKey } = call;
  const memberId = id.safeParse(challenge.split('.')[0]).data;
  return keepingCounts(call, async (tx) => {
    const account = memberId && (await lockAccount(context, tx, memberId));
    if (!account) return new AppError('code_expired', { field: 'code' });
    const owner = ownerOf(context, account, challenge, await passwordHashOf(tx, account));
    const request = [owner.signInId, code, idempotencyKey].join(' ');
    const earlier = await readReceipt(context, tx, CONFIRMED, request);
    if (earlier) return { ...sessionTokens.parse(JSON.parse(earlier)), user: toUser(account) };

    const answered = await judgeCode(context, tx, owner, code);
    if (answered instanceof AppError) return answered;
    await spendCode(tx, owner);
    const session = await startSession(call, tx, account, answered.deviceToken);
    const tokens = JSON.stringify(sessionTokens.parse(session));
    if (idempotencyKey) await leaveReceipts(context, tx, CONFIRMED, [request], tokens);
    return session;
  });
}
