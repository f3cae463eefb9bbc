import type { Consents } from '@csf/contract/consents/schemas';
import type { User } from '@csf/contract/members/schemas';
import { eq } from 'drizzle-orm';
import type { Context, Resource } from '../context';
import { UnreadableValue, type Vault } from '../crypto/vault';
import type { Db } from '../db/database';
import { AppError } from '../errors';
import { withinLaneLimit } from '../jobs/lane-limit';
import { members } from '../tables';
import { Turns } from '../turns';
import { CURRENT_FORMAT, upgradeMember } from './format';

export interface Identity {
  name: string;
  birthDate: string;
  phone: string;
  /** The number before the last change, which is told of that change. */
  formerPhone?: string;
  /** The connecting information (CI): what institutions know a person by. It never changes. */
  ci: string;
}

export interface Profile {
  email: string;
  identity: Identity | null;
}

/** Someone who has signed up, verified or not. */
export interface Account extends Profile {
  id: string;
  vault: Vault;
  /** Its email and identity are then blank. The member can still read, export and leave. */
  isProfileDamaged: boolean;
  consents: Consents;
  isAgent: boolean;
  verifiedAt: Date | null;
  /** The last sign-in or token refresh. */
  lastSeenAt: Date;
  createdAt: Date;
}

/** Proved by the `identity` provider or, where there is none, by the set-up code and with no identity. */
export interface Member extends Account {
  verifiedAt: Date;
}

export const accountColumns = {
  id: members.id,
  wrappedKey: members.wrappedKey,
  sealed: members.sealed,
  consents: members.consents,
  isAgent: members.isAgent,
  format: members.format,
  verifiedAt: members.verifiedAt,
  lastSeenAt: members.lastSeenAt,
  createdAt: members.createdAt,
};
export type AccountRow = Pick<typeof members.$inferSelect, keyof typeof accountColumns>;

const DAMAGED_PROFILE = { email: '', identity: null, isProfileDamaged: true };

export function openAccount({ keys }: Context, row: AccountRow): Account {
  const { id, consents, isAgent, verifiedAt, lastSeenAt, createdAt } = row;
  const inClear = { id, consents, isAgent, verifiedAt, lastSeenAt, createdAt };
  let vault: Vault;
  try {
    vault = keys.vaultOf(id, row.wrappedKey);
  } catch (error) {
    if (!(error instanceof UnreadableValue)) throw error;
    // Only what needs the damaged key fails, so the member can still keep a session and leave.
    return {
      ...inClear,
      ...DAMAGED_PROFILE,
      get vault(): Vault {
        throw error;
      },
    };
  }
  const profile = vault.openIfIntact(row.sealed, members, id);
  if (!profile) return { ...inClear, ...DAMAGED_PROFILE, vault };
  const { email, identity } = profile;
  return { ...inClear, vault, email, identity, isProfileDamaged: false };
}

/** For whatever would act on a damaged profile's blanks, or write them down. */
export function requireProfile({ isProfileDamaged }: Account): void {
  if (isProfileDamaged) throw new AppError('profile_damaged');
}

export function isVerified(account: Account): account is Member {
  return account.verifiedAt !== null;
}

/** For work that names the member to an institution. */
export function identityOf(account: Account): Identity {
  requireProfile(account);
  if (!account.identity) throw new AppError('verification_required');
  return account.identity;
}

export function toUser({
  id,
  email,
  identity,
  isAgent,
  consents,
  verifiedAt,
  createdAt,
}: Account): User {
  return {
    id,
    email,
    name: identity?.name ?? null,
    birthDate: identity?.birthDate ?? null,
    phone: identity?.phone ?? null,
    verifiedAt: verifiedAt?.toISOString() ?? null,
    isAgent,
    consents,
    createdAt: createdAt.toISOString(),
  };
}

/** The account of a row that was read without a lock. One in an older format is upgraded first. */
export async function currentAccount(
  context: Context,
  db: Db,
  row: AccountRow,
): Promise<Account | undefined> {
  if (row.format === CURRENT_FORMAT) return openAccount(context, row);
  return db.transaction((tx) => lockAccount(context, tx, row.id));
}

/** Undefined once the member is deleted: a job should then simply end. */
export async function loadMember(
  context: Context,
  db: Db,
  id: string,
): Promise<Member | undefined> {
  const [row] = await db.select(accountColumns).from(members).where(eq(members.id, id));
  const account = row && (await currentAccount(context, db, row));
  return account && isVerified(account) ? account : undefined;
}

/** Holds the member until the transaction ends, so that their writes happen one at a time. */
export async function lockAccount(
  context: Context,
  tx: Db,
  id: string,
): Promise<Account | undefined> {
  const [row] = await tx
    .select(accountColumns)
    .from(members)
    .where(eq(members.id, id))
    .for('no key update');
  if (!row) return undefined;
  const account = openAccount(context, row);
  if (row.format < CURRENT_FORMAT) await upgradeMember(context, tx, account);
  return account;
}

/** A member's many jobs wait for the lock here, where they hold none of the pool's connections. */
const lockTurns: Resource<Turns> = { open: () => new Turns() };

/**
 * A job's or a sweep's transaction on one member's rows, with the member locked and read afresh.
 * It does nothing for a deleted member. Call no provider inside it.
 */
export function withMember<Result>(
  context: Context,
  memberId: string,
  work: (tx: Db, member: Member) => Promise<Result>,
): Promise<Result | undefined> {
  return withinLaneLimit(context, memberId, () =>
    context.use(lockTurns).take(memberId, () =>
      context.db.transaction(async (tx) => {
        const account = await lockAccount(context, tx, memberId);
        return account && isVerified(account) ? work(tx, account) : undefined;
      }),
    ),
  );
}
