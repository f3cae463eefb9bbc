import type { Consents } from '@csf/contract/consents/schemas';
import { DAY_MS } from '@csf/contract/time/seoul';
import { and, eq, isNull, lte, ne, not, type SQL, sql } from 'drizzle-orm';
import { later } from '../../platform/clock';
import type { Context } from '../../platform/context';
import { type Db, violatesUnique } from '../../platform/db/database';
import { newId } from '../../platform/db/ids';
import { AppError, found } from '../../platform/errors';
import { CURRENT_FORMAT } from '../../platform/members/format';
import {
  type Account,
  type Identity,
  lockAccount,
  type Member,
  openAccount,
  requireProfile,
} from '../../platform/members/member';
import { dropReceipt, leaveReceipts, readReceipt } from '../../platform/receipts';
import { members } from '../../platform/tables';

const NO_CONSENTS: Consents = {
  required_terms: false,
  credit_query: false,
  mydata: false,
  marketing: false,
};

const ABANDONED = { name: 'abandoned-account', keptMs: 90 * DAY_MS };

/**
 * An unverified account holds no email: it is found by its password's hash, which is salted by the
 * email. So signing up neither tells whether an address is taken nor takes it from anyone.
 */
function signUpKey({ keys }: Context, passwordHash: string): Buffer {
  return keys.service.hash('sign-up', passwordHash);
}

/** An account never verified expires in a day. */
function isAbandoned({ clock }: Context): SQL {
  return sql`(${isNull(members.verifiedAt)} and ${lte(members.createdAt, later(clock.now(), -DAY_MS))})`;
}

export async function dropAbandonedAccounts(context: Context): Promise<void> {
  await context.db.transaction(async (tx) => {
    const dropped = await tx
      .delete(members)
      .where(isAbandoned(context))
      .returning({ emailHash: members.emailHash });
    for (const { emailHash } of dropped)
      await leaveReceipts(
        context,
        tx,
        ABANDONED,
        [Buffer.from(emailHash).toString('hex')],
        'dropped',
      );
  });
}

/** Whether that sign-up expired unverified, swept away yet or not. */
export async function wasAbandoned(
  context: Context,
  db: Db,
  passwordHash: string,
): Promise<boolean> {
  const emailHash = signUpKey(context, passwordHash);
  const unswept = await db.$count(
    members,
    and(eq(members.emailHash, emailHash), isAbandoned(context)),
  );
  return unswept > 0 || !!(await readReceipt(context, db, ABANDONED, emailHash.toString('hex')));
}

/** A sign-up that is repeated, as after a lost reply, replaces the earlier one. */
export async function createAccount(
  context: Context,
  tx: Db,
  email: string,
  passwordHash: string,
): Promise<Account> {
  const { keys, clock } = context;
  const id = newId();
  const emailHash = signUpKey(context, passwordHash);
  const wrappedKey = await keys.createMemberKey(tx, id);
  const sealed = keys.vaultOf(id, wrappedKey).seal({ email, identity: null }, members, id);
  const now = clock.now();

  await tx.execute(sql`select pg_advisory_xact_lock(hashtext(${emailHash.toString('hex')}))`);
  await tx.delete(members).where(eq(members.emailHash, emailHash));
  await dropReceipt(context, tx, ABANDONED, emailHash.toString('hex'));
  const [row] = await tx
    .insert(members)
    .values({
      id,
      wrappedKey,
      emailHash,
      passwordHash,
      sealed,
      consents: NO_CONSENTS,
      format: CURRENT_FORMAT,
      lastSeenAt: now,
      createdAt: now,
    })
    .returning();
  return openAccount(context, found(row));
}

export async function firstAccountId(db: Db): Promise<string | undefined> {
  const [row] = await db.select({ id: members.id }).from(members).limit(1);
  return row?.id;
}

/** The one account of a server without `identity`. Its owner has nobody to give consent to. */
export async function createOwner(
  context: Context,
  tx: Db,
  email: string,
  passwordHash: string,
): Promise<Member> {
  await tx.execute(sql`select pg_advisory_xact_lock(hashtext('credit-score-finance set-up'))`);
  if (await firstAccountId(tx)) throw new AppError('already_set_up');
  const account = await createAccount(context, tx, email, passwordHash);
  await claimEmail(context, tx, account, email);
  const admission = {
    verifiedAt: context.clock.now(),
    consents: { ...NO_CONSENTS, required_terms: true, credit_query: true },
  };
  await update(tx, account, admission);
  return { ...account, ...admission };
}

export interface Credentials {
  id: string;
  passwordHash: string;
}

async function selectCredentials(db: Db, which: SQL | undefined): Promise<Credentials | undefined> {
  const [row] = await db
    .select({ id: members.id, passwordHash: members.passwordHash })
    .from(members)
    .where(which);
  return row;
}

function liveWith(context: Context, emailHash: Buffer): SQL | undefined {
  return and(eq(members.emailHash, emailHash), not(isAbandoned(context)));
}

/** Of the account that holds the email. */
export function findCredentials(
  context: Context,
  db: Db,
  email: string,
): Promise<Credentials | undefined> {
  return selectCredentials(db, liveWith(context, context.keys.service.hash('email', email)));
}

export function findSignUp(
  context: Context,
  db: Db,
  passwordHash: string,
): Promise<Credentials | undefined> {
  return selectCredentials(db, liveWith(context, signUpKey(context, passwordHash)));
}

export async function passwordHashOf(db: Db, { id }: Account): Promise<string | undefined> {
  return (await selectCredentials(db, eq(members.id, id)))?.passwordHash;
}

export async function hasAccount({ keys }: Context, db: Db, ci: string): Promise<boolean> {
  return (await db.$count(members, eq(members.ciHash, keys.service.hash('ci', ci)))) > 0;
}

export async function lockAccountByCi(
  context: Context,
  tx: Db,
  ci: string,
): Promise<Account | undefined> {
  const ciHash = context.keys.service.hash('ci', ci);
  const [row] = await tx.select({ id: members.id }).from(members).where(eq(members.ciHash, ciHash));
  return row && lockAccount(context, tx, row.id);
}

async function update(
  tx: Db,
  { id }: Account,
  changes: Partial<typeof members.$inferInsert>,
): Promise<void> {
  await tx.update(members).set(changes).where(eq(members.id, id));
}

/** Makes the email the account's alone. It is false, and changes nothing, if a member has it. */
export async function claimEmail(
  context: Context,
  tx: Db,
  account: Account,
  email: string,
): Promise<boolean> {
  requireProfile(account);
  const emailHash = context.keys.service.hash('email', email);
  const sealed = account.vault.seal({ email, identity: account.identity }, members, account.id);
  try {
    await tx.transaction(async (step) => {
      // The first release let an unverified account hold an email.
      await step
        .delete(members)
        .where(
          and(
            eq(members.emailHash, emailHash),
            isNull(members.verifiedAt),
            ne(members.id, account.id),
          ),
        );
      await update(step, account, { emailHash, sealed });
    });
    return true;
  } catch (error) {
    if (violatesUnique(error, 'members_email')) return false;
    throw error;
  }
}

/** One account a person: a second is refused, never merged. */
export async function recordIdentity(
  context: Context,
  tx: Db,
  account: Account,
  identity: Identity,
): Promise<Member> {
  requireProfile(account);
  const { service } = context.keys;
  const verifiedAt = account.verifiedAt ?? context.clock.now();
  const phoneHash = service.hash('phone', identity.phone);
  // Carriers reissue numbers, so a number stands for whoever proved it last. The earlier holder
  // loses any staff flag with it, since `agent revoke` could no longer find them.
  await tx
    .update(members)
    .set({ phoneHash: null, isAgent: false })
    .where(and(eq(members.phoneHash, phoneHash), ne(members.id, account.id)));
  await update(tx, account, {
    verifiedAt,
    phoneHash,
    ciHash: service.hash('ci', identity.ci),
    sealed: account.vault.seal({ email: account.email, identity }, members, account.id),
  }).catch((error: unknown) => {
    throw violatesUnique(error, 'members_ci') ? new AppError('person_has_account') : error;
  });
  return { ...account, identity, verifiedAt };
}

export async function setPasswordHash(
  context: Context,
  tx: Db,
  account: Account,
  passwordHash: string,
): Promise<void> {
  requireProfile(account);
  if (account.verifiedAt) return update(tx, account, { passwordHash });
  const emailHash = signUpKey(context, passwordHash);
  await tx.delete(members).where(and(eq(members.emailHash, emailHash), ne(members.id, account.id)));
  await update(tx, account, { passwordHash, emailHash });
}

export function setConsents(tx: Db, account: Account, consents: Consents): Promise<void> {
  return update(tx, account, { consents });
}

export function markSeen({ clock }: Context, tx: Db, account: Account): Promise<void> {
  return update(tx, account, { lastSeenAt: clock.now() });
}

export async function accountIdByPhone(
  { db, keys }: Context,
  phone: string,
): Promise<string | undefined> {
  return (await selectCredentials(db, eq(members.phoneHash, keys.service.hash('phone', phone))))
    ?.id;
}

/** It says whether an account has verified that number. */
export async function setIsAgent(
  { db, keys }: Context,
  phone: string,
  isAgent: boolean,
): Promise<boolean> {
  const changed = await db
    .update(members)
    .set({ isAgent })
    .where(eq(members.phoneHash, keys.service.hash('phone', phone)))
    .returning({ id: members.id });
  return changed.length > 0;
}

export async function liftStatementLimit(tx: Db): Promise<void> {
  await tx.execute(sql`set local statement_timeout = 0`);
}

export async function deleteMember(tx: Db, id: string): Promise<void> {
  await tx.delete(members).where(eq(members.id, id));
}
