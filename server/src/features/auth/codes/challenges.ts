import { randomInt, timingSafeEqual } from 'node:crypto';
import type { IdentityInput, SentCode } from '@csf/contract/auth/schemas';
import { readBirthDate } from '@csf/contract/input/birth-date';
import { MINUTE_MS, seoulDay } from '@csf/contract/time/seoul';
import { later } from '../../../platform/clock';
import type { Context } from '../../../platform/context';
import type { Db } from '../../../platform/db/database';
import { accepted, AppError } from '../../../platform/errors';
import type { PublicCall } from '../../../platform/http/call';
import { type Account, identityOf } from '../../../platform/members/member';
import { operatorSettings } from '../../../platform/settings';
import { ProviderError } from '../../../platform/provider-client';
import { sendCode } from '../../../providers/identity';
import { reserveAttempt } from './allowances';
import {
  countWrongCodes,
  forgiveWrongCodes,
  lockedUntil,
  lockRefusal,
  MAX_WRONG_CODES,
} from './lock';
import {
  type Challenge,
  type ChallengeOwner,
  countChallengesSince,
  dropChallengesSentBy,
  findChallenge,
} from './repository';

const CODE_LIFE_MS = 3 * MINUTE_MS;
const APPROVAL_LIFE_MS = 5 * MINUTE_MS;
const RESEND_AFTER_MS = 30_000;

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

/**
 * A refusal is returned and not thrown, because a wrong guess must stay counted. A right code
 * stays valid until `spendCode`, so a step that is refused for another reason can be repeated.
 */
export async function judgeCode(
  context: Context,
  tx: Db,
  owner: ChallengeOwner,
  code: string,
): Promise<Challenge | AppError> {
  const challenge = await findChallenge(context, tx, owner);
  const guessers = [owner.memberId, challenge?.identity.phone];
  const before = await countWrongCodes(context, tx, guessers, 0);
  if (before.count >= MAX_WRONG_CODES) return lockRefusal(context, before.expiresAt);
  if (!challenge || !isLive(context, challenge))
    return new AppError('code_expired', { field: 'code' });

  if (timingSafeEqual(Buffer.from(code), Buffer.from(challenge.code))) {
    await forgiveWrongCodes(context, tx, guessers);
    return challenge;
  }
  const { count, expiresAt } = await countWrongCodes(context, tx, guessers, 1);
  if (count >= MAX_WRONG_CODES) return lockRefusal(context, expiresAt);
  // Never whether the guess fits one of the others, or it would be several guesses.
  const since = later(context.clock.now(), -CODE_LIFE_MS);
  const codesWaiting = owner.memberId ? await countChallengesSince(tx, owner.memberId, since) : 1;
  return new AppError('code_wrong', {
    field: 'code',
    triesLeft: MAX_WRONG_CODES - count,
    codesWaiting,
  });
}

export function dropExpiredChallenges({ db, clock }: Context): Promise<void> {
  return dropChallengesSentBy(db, later(clock.now(), -APPROVAL_LIFE_MS));
}

/** Commits the tries that were counted, and only then throws a refusal that `work` returned. */
export async function keepingCounts<Result>(
  call: PublicCall,
  work: (tx: Db) => Promise<Result | AppError>,
): Promise<Result> {
  const outcome = await call.transaction(work);
  if (outcome instanceof AppError) throw outcome;
  return outcome;
}
