import type { ErrorDetails } from '@csf/contract/error';
import { MINUTE_MS } from '@csf/contract/time/seoul';
import type { Context } from '../../../platform/context';
import { addToCount, clearCount, readCount, type Tally } from '../../../platform/counters';
import type { Db } from '../../../platform/db/database';
import { AppError } from '../../../platform/errors';

export const MAX_WRONG_CODES = 5;

// Kept apart from the code itself, so that a resend adds no tries.
const WRONG_CODES = { name: 'wrong-codes', windowMs: 10 * MINUTE_MS, slides: true };

/** An account's id, a phone number, or both. Each has its own count, and either can lock. */
export type Guessers = readonly (string | null | undefined)[];

export function lockDetails({ clock }: Context, until: Date): ErrorDetails {
  const minutes = Math.ceil((until.getTime() - clock.now().getTime()) / MINUTE_MS);
  return { retryAt: until.toISOString(), minutes };
}

export function lockRefusal(context: Context, until: Date): AppError {
  return new AppError('verification_locked', lockDetails(context, until));
}

async function worstOf(
  guessers: Guessers,
  tallyOf: (guesser: string) => Promise<Tally | undefined>,
): Promise<Tally> {
  let worst: Tally = { count: 0, expiresAt: new Date(0) };
  for (const guesser of guessers) {
    const tally = guesser ? await tallyOf(guesser) : undefined;
    if (tally && tally.count > worst.count) worst = tally;
  }
  return worst;
}

export async function lockedUntil(
  context: Context,
  db: Db,
  guessers: Guessers,
): Promise<Date | null> {
  const worst = await worstOf(guessers, (guesser) => readCount(context, db, WRONG_CODES, guesser));
  return worst.count >= MAX_WRONG_CODES ? worst.expiresAt : null;
}

/** Holds the counts until the transaction ends, so guesses sent together are judged one by one. */
export function countWrongCodes(
  context: Context,
  tx: Db,
  guessers: Guessers,
  added: 0 | 1,
): Promise<Tally> {
  return worstOf(guessers, (guesser) => addToCount(context, tx, WRONG_CODES, guesser, added));
}

export async function forgiveWrongCodes(
  context: Context,
  tx: Db,
  guessers: Guessers,
): Promise<void> {
  for (const guesser of guessers) if (guesser) await clearCount(context, tx, WRONG_CODES, guesser);
}
