import type { Device } from '@csf/contract/auth/schemas';
import { DAY_MS } from '@csf/contract/time/seoul';
import { and, desc, eq, gt, inArray, lte, ne, not, notExists, type SQL } from 'drizzle-orm';
import { later } from '../../../platform/clock';
import type { Context } from '../../../platform/context';
import type { Db } from '../../../platform/db/database';
import { newId } from '../../../platform/db/ids';
import { hashToken } from '../../../platform/members/bearer';
import type { Account } from '../../../platform/members/member';
import { devices, sessions } from '../../../platform/tables';
import { authSettings } from '../settings';

const MAX_DEVICES = 20;

function isIdle(context: Context): SQL {
  const days = context.read(authSettings).DEVICE_IDLE_DAYS;
  return lte(devices.lastUsedAt, later(context.clock.now(), -days * DAY_MS));
}

/** The device's id, if this account gave out the token and it has not lain unused too long. */
export async function findDevice(
  context: Context,
  db: Db,
  account: Account,
  token: string | undefined,
): Promise<string | undefined> {
  if (!token) return undefined;
  const [row] = await db
    .select({ id: devices.id })
    .from(devices)
    .where(
      and(
        eq(devices.memberId, account.id),
        eq(devices.tokenHash, hashToken(token)),
        not(isIdle(context)),
      ),
    );
  return row?.id;
}

export async function ownerOfDevice(db: Db, token: string): Promise<string | undefined> {
  const [row] = await db
    .select({ memberId: devices.memberId })
    .from(devices)
    .where(eq(devices.tokenHash, hashToken(token)));
  return row?.memberId;
}

export async function addDevice(
  { clock }: Context,
  tx: Db,
  account: Account,
  token: string,
  name: string | null,
): Promise<string> {
  const id = newId();
  await tx.insert(devices).values({
    id,
    memberId: account.id,
    tokenHash: hashToken(token),
    sealed: account.vault.seal({ name }, devices, id),
    lastUsedAt: clock.now(),
    createdAt: clock.now(),
  });
  return id;
}

/** Keeps the list short, by forgetting the least recently used. */
export async function forgetSurplusDevices(tx: Db, account: Account): Promise<void> {
  const surplus = tx
    .select({ id: devices.id })
    .from(devices)
    .where(eq(devices.memberId, account.id))
    .orderBy(desc(devices.lastUsedAt), desc(devices.id))
    .offset(MAX_DEVICES);
  await tx.delete(devices).where(inArray(devices.id, surplus));
}

/** One that still has a session stays, for an operator who lets sessions idle longer. */
export async function forgetIdleDevices(context: Context): Promise<void> {
  const { db } = context;
  const itsSessions = db.select().from(sessions).where(eq(sessions.deviceId, devices.id));
  await db.delete(devices).where(and(isIdle(context), notExists(itsSessions)));
}

export async function markUsed({ clock }: Context, tx: Db, id: string): Promise<void> {
  await tx.update(devices).set({ lastUsedAt: clock.now() }).where(eq(devices.id, id));
}

export async function deviceOfSession(db: Db, sessionId: string): Promise<string | undefined> {
  const [row] = await db
    .select({ id: sessions.deviceId })
    .from(sessions)
    .where(eq(sessions.id, sessionId));
  return row?.id ?? undefined;
}

export async function listDevices(
  { db, clock }: Context,
  account: Account,
  sessionId: string,
): Promise<Device[]> {
  const live = await db
    .select({ id: sessions.id, deviceId: sessions.deviceId })
    .from(sessions)
    .where(and(eq(sessions.memberId, account.id), gt(sessions.expiresAt, clock.now())));
  const rows = await db
    .select()
    .from(devices)
    .where(eq(devices.memberId, account.id))
    .orderBy(desc(devices.lastUsedAt), desc(devices.id));
  return rows.map(({ id, sealed, lastUsedAt, createdAt }) => ({
    id,
    name: account.vault.openIfIntact(sealed, devices, id)?.name ?? null,
    isCurrent: live.some((session) => session.deviceId === id && session.id === sessionId),
    isSignedIn: live.some((session) => session.deviceId === id),
    lastUsedAt: lastUsedAt.toISOString(),
    createdAt: createdAt.toISOString(),
  }));
}

/** It says whether the account had the device. */
export async function forgetDevice(tx: Db, account: Account, id: string): Promise<boolean> {
  const forgotten = await tx
    .delete(devices)
    .where(and(eq(devices.memberId, account.id), eq(devices.id, id)))
    .returning({ id: devices.id });
  return forgotten.length > 0;
}

export async function forgetDevices(tx: Db, account: Account, exceptId?: string): Promise<void> {
  await tx
    .delete(devices)
    .where(and(eq(devices.memberId, account.id), exceptId ? ne(devices.id, exceptId) : undefined));
}

export async function forgetEveryDevice(tx: Db): Promise<void> {
  await tx.delete(devices);
}
