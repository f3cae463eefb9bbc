import { normalizePassword } from '@csf/contract/input/credentials';
import { MINUTE_MS } from '@csf/contract/time/seoul';
import { hash, verify } from '@node-rs/argon2';
import commonPasswords from '@zxcvbn-ts/language-common/src/passwords.json';
import type { Context, Resource } from '../../platform/context';
import { addToCount, clearCount } from '../../platform/counters';
import { AppError } from '../../platform/errors';
import { lockDetails } from './lock';

// OWASP's first recommended setting; the library's default algorithm is Argon2id.
const COST = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };
const GUESSES = { name: 'password-guesses', windowMs: 15 * MINUTE_MS };
const MAX_GUESSES = 10;

const common: Resource<Set<string>> = { open: () => new Set(commonPasswords) };
const decoyHash: Resource<Promise<string>> = { open: () => hash('no account', COST) };

export function hashNewPassword(
  context: Context,
  password: string,
  field: string,
): Promise<string> {
  const isOneCharacter = new Set(password).size === 1;
  if (isOneCharacter || context.use(common).has(password.toLowerCase())) {
    throw new AppError('password_common', { field });
  }
  return hash(password, COST);
}

export function forgiveGuesses(context: Context, email: string): Promise<void> {
  return clearCount(context, context.db, GUESSES, email);
}

export async function isSamePassword(password: string, passwordHash?: string): Promise<boolean> {
  return passwordHash !== undefined && verify(passwordHash, password);
}

/** An unknown email takes as long and locks as soon as a known one, so neither gives it away. */
export async function isRightPassword(
  context: Context,
  email: string,
  password: string,
  passwordHash: string | undefined,
): Promise<boolean> {
  // Counted before the check, so that guesses sent together cannot all slip under the limit.
  const guesses = await addToCount(context, context.db, GUESSES, email);
  if (guesses.count > MAX_GUESSES)
    throw new AppError('password_locked', lockDetails(context, guesses.expiresAt));

  const matches = await verify(
    passwordHash ?? (await context.use(decoyHash)),
    normalizePassword(password),
  );
  if (!matches || passwordHash === undefined) return false;
  await forgiveGuesses(context, email);
  return true;
}
