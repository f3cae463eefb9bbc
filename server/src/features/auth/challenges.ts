import { randomInt, timingSafeEqual } from 'node:crypto';
import type { IdentityInput, SentCode } from '@csf/contract/auth/schemas';
import { readBirthDate } from '@csf/contract/input/birth-date';
import { MINUTE_MS, seoulDay } from '@csf/contract/time/seoul';
import { and, eq, isNull, lte, type SQL } from 'drizzle-orm';
import { later } from '../../platform/clock';
import type { Context } from '../../platform/context';
import type { Db } from '../../platform/db/database';
import { accepted, AppError } from '../../platform/errors';
import type { PublicCall } from '../../platform/http/call';
import { type Account, identityOf } from '../../platform/members/member';
import { operatorSettings } from '../../platform/settings';
import { ProviderError } from '../../platform/provider-client';
import { sendCode } from '../../providers/identity';
import { reserveAttempt } from './allowances';
import {
  countWrongCodes,
  forgiveWrongCodes,
  lockedUntil,
  lockRefusal,
  MAX_WRONG_CODES,
} from './lock';
import { challenges, type ChallengeSecret } from './tables';

const CODE_LIFE_MS = 3 * MINUTE_MS;
const APPROVAL_LIFE_MS = 5 * MINUTE_MS;
const RESEND_AFTER_MS = 30_000;

export interface Challenge extends ChallengeSecret {
  sentAt: Date;
}

/** An account's verification, sign-in or new number, or a password reset. */
export type ChallengeOwner =
  { memberId: string; resetId?: undefined } | { resetId: string; memberId?: undefined };

function idOf(owner: ChallengeOwner): string {
  return owner.memberId ?? owner.resetId;
}

function rowOf(owner: ChallengeOwner): SQL | undefined {
  return owner.memberId === undefined
    ? and(eq(challenges.id, owner.resetId), isNull(challenges.memberId))
    : eq(challenges.memberId, owner.memberId);
}

export function toSentCode({ identity, sentAt }: Challenge): SentCode {
  return {
    phone: identity.phone,
    expiresAt: later(sentAt, CODE_LIFE_MS).toISOString(),
    resendAt: later(sentAt, RESEND_AFTER_MS).toISOString(),
  };
}

export function isLive({ clock }: Context, challenge: Challenge): boolean {
  return later(challenge.sentAt, challenge.signing ? APPROVAL_LIFE_MS : CODE_LIFE_MS) > clock.now();
}

function mismatch(context: Context): AppError {
  const contact = context.read(operatorSettings).OPERATOR_CONTACT;
  return new AppError('subscriber_mismatch', { contact });
}

/** Texts a code if the details are the subscriber's. It stores nothing but the counts. */
export async function textCode(
  { context, signal, callerAddress }: PublicCall,
  input: IdentityInput,
  memberId?: string,
): Promise<Challenge> {
  const { name, phone } = input;
  const birthDate = accepted(
    readBirthDate(input.birthDate, seoulDay(context.clock.now())),
    'birthDate',
  );
  const until = await lockedUntil(context, context.db, [memberId, phone]);
  if (until) throw lockRefusal(context, until);
  const { releaseText, releaseLookup } = await reserveAttempt(
    context,
    phone,
    memberId ?? `${callerAddress} ${phone}`,
  );

  const code = String(randomInt(1_000_000)).padStart(6, '0');
  const answer = await sendCode(context, { name, birthDate, phone, code }, signal).catch(
    async (error: unknown) => {
      await releaseLookup();
      // After a time-out the text may have gone out all the same.
      if (error instanceof ProviderError && error.code !== 'timeout') await releaseText();
      throw error;
    },
  );
  if (!answer.matched) {
    await releaseText();
    throw mismatch(context);
  }
  return { identity: { name, birthDate, phone, ci: answer.ci }, code, sentAt: context.clock.now() };
}

/** Texts a code to a line of the member's own. A namesake with the same birthday is someone else. */
export async function textOwnCode(
  call: PublicCall,
  account: Account,
  phone: string,
): Promise<Challenge> {
  const { name, birthDate, ci } = identityOf(account);
  const challenge = await textCode(call, { name, birthDate, phone }, account.id);
  if (challenge.identity.ci !== ci) throw mismatch(call.context);
  return challenge;
}

export async function storeChallenge(
  context: Context,
  tx: Db,
  owner: ChallengeOwner,
  { sentAt, ...secret }: Challenge,
): Promise<void> {
  const id = idOf(owner);
  const row = { sentAt, sealed: context.keys.service.seal(secret, challenges, id) };
  await tx
    .insert(challenges)
    .values({ id, memberId: owner.memberId, ...row })
    .onConflictDoUpdate({ target: challenges.id, set: row });
}

export async function findChallenge(
  context: Context,
  db: Db,
  owner: ChallengeOwner,
): Promise<Challenge | undefined> {
  const [row] = await db.select().from(challenges).where(rowOf(owner)).for('update');
  return (
    row && { ...context.keys.service.open(row.sealed, challenges, row.id), sentAt: row.sentAt }
  );
}

/**
 * A refusal is returned and not thrown, because a wrong guess must stay counted. A right code
 * stays valid until `spendCode`, so a step that is refused for another reason can be repeated.
 */
export async function judgeCode(
  context: Context,
  tx: Db,
  owner: ChallengeOwner,
  code: string,
  signInProof?: string,
): Promise<Challenge | AppError> {
  const challenge = await findChallenge(context, tx, owner);
  const guessers = [owner.memberId, challenge?.identity.phone];
  const before = await countWrongCodes(context, tx, guessers, 0);
  if (before.count >= MAX_WRONG_CODES) return lockRefusal(context, before.expiresAt);
  if (!challenge || !isLive(context, challenge) || challenge.signIn?.proof !== signInProof)
    return new AppError('code_expired', { field: 'code' });

  if (timingSafeEqual(Buffer.from(code), Buffer.from(challenge.code))) {
    await forgiveWrongCodes(context, tx, guessers);
    return challenge;
  }
  const { count, expiresAt } = await countWrongCodes(context, tx, guessers, 1);
  return count >= MAX_WRONG_CODES
    ? lockRefusal(context, expiresAt)
    : new AppError('code_wrong', { field: 'code', triesLeft: MAX_WRONG_CODES - count });
}

export async function spendCode(tx: Db, owner: ChallengeOwner): Promise<void> {
  await tx.delete(challenges).where(rowOf(owner));
}

export async function dropExpiredChallenges({ db, clock }: Context): Promise<void> {
  await db.delete(challenges).where(lte(challenges.sentAt, later(clock.now(), -APPROVAL_LIFE_MS)));
}
