import { DAY_MS } from '@csf/contract/time/seoul';
import type { Context } from '../../../platform/context';
import { addToCount } from '../../../platform/counters';
import { AppError } from '../../../platform/errors';
import { authSettings } from '../settings';

const TEXTS = { name: 'texts', windowMs: DAY_MS };
const LOOKUPS = { name: 'subscriber-lookups', windowMs: DAY_MS };
// Lookups are bounded so that nobody guesses a subscriber's birth date. The number's own bound is
// far above a caller's, so that one stranger cannot use it up and lock the subscriber out.
const CALLER_LOOKUPS_PER_TEXT = 3;
const NUMBER_LOOKUPS_PER_TEXT = 30;

/** What an attempt took in advance and may give back. */
export interface Reservation {
  releaseText(): Promise<unknown>;
  releaseLookup(): Promise<unknown>;
}

/** Counted before the provider is asked, so that attempts sent together cannot all slip through. */
export async function reserveAttempt(
  context: Context,
  phone: string,
  caller: string,
): Promise<Reservation> {
  const { db } = context;
  const limit = context.read(authSettings).SMS_PER_NUMBER_PER_DAY;
  const lookups = [
    { subject: caller, most: limit * CALLER_LOOKUPS_PER_TEXT },
    { subject: phone, most: limit * NUMBER_LOOKUPS_PER_TEXT },
  ];
  for (const { subject, most } of lookups) {
    const { count, expiresAt } = await addToCount(context, db, LOOKUPS, subject);
    if (count > most)
      throw new AppError('identity_attempts_limit', { retryAt: expiresAt.toISOString() });
  }
  const { count, expiresAt } = await addToCount(context, db, TEXTS, phone);
  if (count > limit) throw new AppError('sms_limit', { limit, retryAt: expiresAt.toISOString() });
  return {
    releaseText: () => addToCount(context, db, TEXTS, phone, -1),
    releaseLookup: () =>
      Promise.all(lookups.map(({ subject }) => addToCount(context, db, LOOKUPS, subject, -1))),
  };
}
