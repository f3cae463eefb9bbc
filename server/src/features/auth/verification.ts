import type { IdentityInput, SentCode, VerificationState } from '@csf/contract/auth/schemas';
import type { InputOf } from '@csf/contract/client';
import type { User } from '@csf/contract/members/schemas';
import { AppError } from '../../platform/errors';
import type { SignedInCall } from '../../platform/http/call';
import { isVerified, lockAccount, toUser } from '../../platform/members/member';
import { hasAccount, recordIdentity } from '../members/service';
import { isLive, judgeCode, keepingCounts, textCode, toSentCode } from './codes/challenges';
import { findChallenge, spendCode, storeChallenge } from './codes/repository';
import { takeEmail } from './contact';
import { lockedUntil } from './codes/lock';

export async function verificationStateOf({
  context,
  member,
}: SignedInCall<VerificationState>): Promise<VerificationState> {
  const challenge = await findChallenge(context, context.db, { memberId: member.id });
  const until = await lockedUntil(context, context.db, [member.id, challenge?.identity.phone]);
  return {
    pending: challenge && !until && isLive(context, challenge) ? toSentCode(challenge) : null,
    lockedUntil: until?.toISOString() ?? null,
  };
}

export async function startVerification(
  call: SignedInCall<SentCode>,
  input: IdentityInput,
): Promise<SentCode> {
  if (isVerified(call.member)) throw new AppError('already_verified');
  const challenge = await textCode(call, input, call.member.id);
  return call.commit(async (tx, member) => {
    await storeChallenge(call.context, tx, { memberId: member.id }, challenge);
    return toSentCode(challenge);
  });
}

export async function confirmVerification(
  call: SignedInCall<User>,
  { code, email: otherEmail }: InputOf<'POST /auth/verify/confirm'>['body'],
): Promise<User> {
  const { context } = call;
  const outcome = await keepingCounts(call, async (tx) => {
    const account = await lockAccount(context, tx, call.member.id);
    if (!account) throw new AppError('unauthenticated');
    // A repeat after a lost reply.
    if (isVerified(account)) return account;
    const answered = await judgeCode(context, tx, { memberId: account.id }, code);
    if (answered instanceof AppError) return answered;
    const { identity } = answered;
    // Returned, so that the right code's forgiveness holds for the reset that may come next.
    if (await hasAccount(context, tx, identity.ci)) return new AppError('person_has_account');
    const email = otherEmail ?? account.email;
    const refusal = await takeEmail(context, tx, account, email, identity.ci);
    if (refusal) return refusal;
    await spendCode(tx, { memberId: account.id });
    return recordIdentity(context, tx, { ...account, email }, identity);
  });
  return toUser(outcome);
}
