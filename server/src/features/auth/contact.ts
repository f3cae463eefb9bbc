import type { SentCode } from '@csf/contract/auth/schemas';
import type { InputOf } from '@csf/contract/client';
import type { User } from '@csf/contract/members/schemas';
import { DAY_MS } from '@csf/contract/time/seoul';
import type { Context } from '../../platform/context';
import { addToCount } from '../../platform/counters';
import type { Db } from '../../platform/db/database';
import { AppError, found } from '../../platform/errors';
import type { MemberCall } from '../../platform/http/call';
import {
  type Account,
  type Identity,
  identityOf,
  lockAccount,
  toUser,
} from '../../platform/members/member';
import { claimEmail, recordIdentity } from '../members/service';
import { announce } from './announce';
import { judgeCode, keepingCounts, textOwnCode, toSentCode } from './codes/challenges';
import { spendCode, storeChallenge } from './codes/repository';
import { requirePassword } from './password/hashing';

// A refusal tells that an email has an account, so even a known person gets few tries.
const EMAIL_TRIES = { name: 'email-tries', windowMs: DAY_MS };
const MAX_EMAIL_TRIES = 5;

/** A refusal is returned and not thrown, because the try must stay counted. */
export async function takeEmail(
  context: Context,
  tx: Db,
  account: Account,
  email: string,
  person: string,
): Promise<AppError | undefined> {
  const { count, expiresAt } = await addToCount(context, tx, EMAIL_TRIES, person);
  if (count > MAX_EMAIL_TRIES)
    return new AppError('email_attempts_limit', {
      field: 'email',
      retryAt: expiresAt.toISOString(),
    });
  const isClaimed = await claimEmail(context, tx, account, email);
  return isClaimed ? undefined : new AppError('email_taken', { field: 'email' });
}

export async function changeEmail(
  call: MemberCall<User>,
  { email, password }: InputOf<'POST /auth/email'>['body'],
): Promise<User> {
  const { context } = call;
  await requirePassword(context, call.member, password, 'password');
  const outcome = await keepingCounts(call, async (tx) => {
    const account = found(await lockAccount(context, tx, call.member.id));
    if (account.email === email) return account;
    const person = account.identity?.ci ?? account.id;
    const refusal = await takeEmail(context, tx, account, email, person);
    if (refusal) return refusal;
    await announce(context, tx, account, 'email_changed');
    return { ...account, email };
  });
  return toUser(outcome);
}

/**
 * Moves the account to a line that its person has just proved. It takes the line's name too, since
 * after a change of name no code can be texted under the old one.
 */
export async function moveToLine(
  context: Context,
  tx: Db,
  account: Account,
  line: Identity,
): Promise<Account> {
  const known = identityOf(account);
  const formerPhone = known.phone;
  if (line.phone === formerPhone)
    return recordIdentity(context, tx, account, { ...known, ...line });
  const moved = await recordIdentity(context, tx, account, { ...line, formerPhone });
  await announce(context, tx, moved, 'number_changed');
  return moved;
}

export async function startNumberChange(
  call: MemberCall<SentCode>,
  { phone, password }: InputOf<'POST /auth/number/start'>['body'],
): Promise<SentCode> {
  const { context, member } = call;
  await requirePassword(context, member, password, 'password');
  if (phone === identityOf(member).phone)
    throw new AppError('number_unchanged', { field: 'phone' });
  const challenge = await textOwnCode(call, member, phone);
  return call.commit(async (tx) => {
    await storeChallenge(context, tx, { memberId: member.id }, challenge);
    return toSentCode(challenge);
  });
}

export async function confirmNumberChange(call: MemberCall<User>, code: string): Promise<User> {
  const { context } = call;
  const owner = { memberId: call.member.id };
  // First apart, since `commit` would roll a wrong guess back.
  await keepingCounts(call, async (tx) => {
    found(await lockAccount(context, tx, owner.memberId));
    return judgeCode(context, tx, owner, code);
  });
  return call.commit(async (tx, member) => {
    const answered = await judgeCode(context, tx, owner, code);
    if (answered instanceof AppError) throw answered;
    await spendCode(tx, owner);
    return toUser(await moveToLine(context, tx, member, answered.identity));
  });
}
