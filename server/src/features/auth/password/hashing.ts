import { type OwnDetails, restsOnOwnDetails } from '@csf/contract/auth/guessable';
import { normalizePassword } from '@csf/contract/input/credentials';
import { MINUTE_MS } from '@csf/contract/time/seoul';
import { hash, verify } from '@node-rs/argon2';
import commonPasswords from '@zxcvbn-ts/language-common/src/passwords.json';
import type { Context, Resource } from '../../../platform/context';
import { addToCount, clearCount } from '../../../platform/counters';
import { AppError } from '../../../platform/errors';
import type { Account } from '../../../platform/members/member';
import {
  type Credentials,
  findCredentials,
  findSignUp,
  passwordHashOf,
  wasAbandoned,
} from '../../members/service';
import { lockDetails } from '../codes/lock';

// OWASP's first recommended setting; the library's default algorithm is Argon2id.
const COST = { memoryCost: 19 * 1024, timeCost: 2, parallelism: 1 };
const GUESSES = { name: 'password-guesses', windowMs: 15 * MINUTE_MS };
const MAX_GUESSES = 10;

const common: Resource<Set<string>> = { open: () => new Set(commonPasswords) };
const decoyHash: Resource<Promise<string>> = { open: () => hash('no account', COST) };

/** Salted by the email, so that one hashing finds a sign-up among any number for that address. */
export function hashPassword({ keys }: Context, email: string, password: string): Promise<string> {
  const salt = keys.service.hash('password-salt', email).subarray(0, 16);
  return hash(normalizePassword(password), { ...COST, salt });
}

export function refuseWeakPassword(
  context: Context,
  password: string,
  field: string,
  details: OwnDetails,
): void {
  const isCommon = (text: string): boolean =>
    new Set(text).size === 1 || context.use(common).has(text.toLowerCase());
  if (isCommon(password)) throw new AppError('password_common', { field });
  if (restsOnOwnDetails(password, details, isCommon))
    throw new AppError('password_personal', { field });
}

export function forgiveGuesses(context: Context, email: string): Promise<void> {
  return clearCount(context, context.db, GUESSES, email);
}

export async function isSamePassword(password: string, passwordHash?: string): Promise<boolean> {
  return passwordHash !== undefined && verify(passwordHash, password);
}

/** Counted before the check, so that guesses sent together cannot all slip under the limit. */
async function countGuess(context: Context, subject: string): Promise<void> {
  const guesses = await addToCount(context, context.db, GUESSES, subject);
  if (guesses.count > MAX_GUESSES)
    throw new AppError('password_locked', lockDetails(context, guesses.expiresAt));
}

/** An unknown email takes as long and locks as soon as a known one, so neither gives it away. */
export async function checkCredentials(
  context: Context,
  email: string,
  password: string,
): Promise<Credentials> {
  const { db } = context;
  await countGuess(context, email);
  const holder = await findCredentials(context, db, email);
  const heldHash = holder?.passwordHash ?? (await context.use(decoyHash));
  if ((await verify(heldHash, normalizePassword(password))) && holder) {
    await forgiveGuesses(context, email);
    return holder;
  }

  const passwordHash = await hashPassword(context, email, password);
  const signUp = await findSignUp(context, db, passwordHash);
  if (!signUp) {
    const isGone = await wasAbandoned(context, db, passwordHash);
    throw new AppError(isGone ? 'account_expired' : 'wrong_credentials');
  }
  // Anyone can sign up with an email and any password, and this one was tried as its holder's too.
  // So it stays counted as a guess, and only its repeats are given back.
  const { count: times } = await addToCount(context, db, GUESSES, passwordHash);
  if (times > 1) await addToCount(context, db, GUESSES, email, -1);
  return signUp;
}

/** For a change that a session alone must not make. It gives the hash that the password matched. */
export async function requirePassword(
  context: Context,
  account: Account,
  password: string,
  field: string,
): Promise<string> {
  const subject = account.verifiedAt ? account.email : account.id;
  await countGuess(context, subject);
  const passwordHash = await passwordHashOf(context.db, account);
  if (!passwordHash || !(await verify(passwordHash, normalizePassword(password))))
    throw new AppError('wrong_password', { field });
  await forgiveGuesses(context, subject);
  return passwordHash;
}
