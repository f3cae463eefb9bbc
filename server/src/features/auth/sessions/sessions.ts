import { randomBytes } from 'node:crypto';
import type { Session } from '@csf/contract/auth/schemas';
import type { SessionEnd } from '@csf/contract/auth/session-end';
import { ACCESS_LIFE_MS } from '@csf/contract/auth/token-life';
import type { InputOf } from '@csf/contract/client';
import { DAY_MS } from '@csf/contract/time/seoul';
import { later } from '../../../platform/clock';
import type { Context } from '../../../platform/context';
import type { Db } from '../../../platform/db/database';
import { newId } from '../../../platform/db/ids';
import { AppError } from '../../../platform/errors';
import type { PublicCall, SignedInCall } from '../../../platform/http/call';
import { countAtAddress, countRequest } from '../../../platform/http/rate-limit';
import { hashToken } from '../../../platform/members/bearer';
import { type Account, lockAccount, toUser } from '../../../platform/members/member';
import { leaveReceipts, readReceipt } from '../../../platform/receipts';
import { markSeen } from '../../members/service';
import { announce } from '../announce';
import { deviceNameOf } from '../devices/name';
import {
  addDevice,
  findDevice,
  forgetDevice,
  forgetSurplusDevices,
  markUsed,
} from '../devices/repository';
import { authSettings } from '../settings';
import {
  type Chosen,
  deleteExpired,
  deleteSessionByToken,
  deleteSessions,
  findPair,
  insertPair,
  insertSession,
  lockSession,
  sessionsWithoutDevice,
  updateSession,
} from './repository';

const ENDED = { name: 'ended-session', keptMs: 30 * DAY_MS };

function idleExpiry(context: Context): Date {
  return later(context.clock.now(), context.read(authSettings).SESSION_IDLE_DAYS * DAY_MS);
}

function newToken(): string {
  return randomBytes(32).toString('base64url');
}

async function issuePair(
  context: Context,
  tx: Db,
  account: Account,
  sessionId: string,
  parentId?: string,
): Promise<Session> {
  const accessToken = newToken();
  const refreshToken = newToken();
  await insertPair(tx, {
    id: newId(),
    memberId: account.id,
    sessionId,
    parentId,
    accessHash: hashToken(accessToken),
    refreshHash: hashToken(refreshToken),
    accessExpiresAt: later(context.clock.now(), ACCESS_LIFE_MS),
  });
  await markSeen(context, tx, account);
  return { accessToken, refreshToken, user: toUser(account) };
}

async function enterDevice(
  { context, userAgent }: PublicCall,
  tx: Db,
  account: Account,
  givenToken: string | undefined,
): Promise<{ deviceId: string; deviceToken: string }> {
  const knownId = await findDevice(context, tx, account, givenToken);
  if (knownId && givenToken) {
    await markUsed(context, tx, knownId);
    return { deviceId: knownId, deviceToken: givenToken };
  }
  const deviceToken = newToken();
  const deviceId = await addDevice(context, tx, account, deviceToken, deviceNameOf(userAgent));
  await forgetSurplusDevices(tx, account);
  await announce(context, tx, account, 'new_device');
  return { deviceId, deviceToken };
}

/** For a caller who has given every factor that the account needs. Call it with the account locked. */
export async function startSession(
  call: PublicCall,
  tx: Db,
  account: Account,
  givenDeviceToken?: string,
): Promise<Session> {
  const { context } = call;
  const { deviceId, deviceToken } = await enterDevice(call, tx, account, givenDeviceToken);
  const id = newId();
  const times = { startedAt: context.clock.now(), expiresAt: idleExpiry(context) };
  await insertSession(tx, { id, memberId: account.id, deviceId, ...times });
  return { ...(await issuePair(context, tx, account, id)), deviceToken };
}

/** Each device learns the reason when it next offers its refresh token. */
export async function endWithReason(
  context: Context,
  tx: Db,
  chosen: Chosen,
  reason: SessionEnd,
): Promise<void> {
  await leaveReceipts(context, tx, ENDED, await deleteSessions(tx, chosen), reason);
}

/** A refresh token works until a successor has been used. Using it after that ends the session. */
export async function refreshSession(call: PublicCall, refreshToken: string): Promise<Session> {
  const { context } = call;
  const refreshHash = hashToken(refreshToken);
  const secret = refreshHash.toString('hex');
  const renewed = await call.transaction(async (tx) => {
    const pair = await findPair(tx, refreshHash);
    if (pair) countRequest(context, pair.sessionId, context.settings.MEMBER_REQUESTS_PER_MINUTE);
    else countAtAddress(context, call.callerAddress, 'refresh');
    const account = pair && (await lockAccount(context, tx, pair.memberId));
    if (!pair || !account) return undefined;
    const thisSession = { memberId: account.id, id: pair.sessionId };
    const session = await lockSession(tx, pair.sessionId);
    if (!session) return undefined;

    const isCurrent = [pair.id, pair.parentId].includes(session.lastUsedPairId);
    if (!isCurrent) {
      context.log.warn({ sessionId: session.id }, 'refresh token reused');
      await leaveReceipts(context, tx, ENDED, [secret], 'token_reused');
      await endWithReason(context, tx, thisSession, 'token_reused');
      return undefined;
    }
    if (session.expiresAt <= context.clock.now()) {
      await deleteSessions(tx, thisSession);
      return undefined;
    }
    const maxMs = context.read(authSettings).SESSION_MAX_DAYS * DAY_MS;
    if (later(session.startedAt, maxMs) <= context.clock.now()) {
      await endWithReason(context, tx, thisSession, 'too_old');
      return undefined;
    }
    if (session.deviceId) await markUsed(context, tx, session.deviceId);
    await updateSession(tx, session.id, {
      lastUsedPairId: pair.id,
      expiresAt: idleExpiry(context),
    });
    return issuePair(context, tx, account, session.id, pair.id);
  });
  if (renewed) return renewed;
  const reason = await readReceipt(context, context.db, ENDED, secret);
  throw new AppError('unauthenticated', { reason });
}

/**
 * An expired access token still names its session, so signing out never needs a refresh first. One
 * in the body stands for the bearer's, who may be the device's next member.
 */
export async function signOut(
  { context, callerAddress, bearerToken = '' }: PublicCall,
  { refreshToken = '', accessToken = bearerToken }: InputOf<'POST /auth/sign-out'>['body'],
): Promise<{ ok: true }> {
  const hasEnded = await deleteSessionByToken(
    context.db,
    hashToken(accessToken),
    hashToken(refreshToken),
  );
  if (!hasEnded) countAtAddress(context, callerAddress, 'sign-out');
  return { ok: true };
}

export function endSessions(
  context: Context,
  tx: Db,
  account: Account,
  reason: SessionEnd,
  exceptId?: string,
): Promise<void> {
  return endWithReason(context, tx, { memberId: account.id, exceptId }, reason);
}

export function endDevice(call: SignedInCall<{ ok: true }>, id: string): Promise<{ ok: true }> {
  return call.commit(async (tx, member) => {
    await endWithReason(call.context, tx, { memberId: member.id, deviceId: id }, 'device_ended');
    if (!(await forgetDevice(tx, member, id))) throw new AppError('not_found');
    return { ok: true };
  });
}

/** Gives each first-release session a device, so that it is listed and can be ended. */
export async function adoptSessions(context: Context, tx: Db, account: Account): Promise<void> {
  for (const { id } of await sessionsWithoutDevice(tx, account.id)) {
    const deviceId = await addDevice(context, tx, account, newToken(), null);
    await updateSession(tx, id, { deviceId, startedAt: context.clock.now() });
  }
}

export async function dropExpiredSessions(context: Context): Promise<void> {
  const now = context.clock.now();
  // Spent pairs are kept this long to notice their reuse; twice the idle time spares any live one.
  const spentBefore = later(now, -2 * context.read(authSettings).SESSION_IDLE_DAYS * DAY_MS);
  await deleteExpired(context.db, now, spentBefore);
}
