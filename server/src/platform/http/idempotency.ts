import { DAY_MS } from '@csf/contract/time/seoul';
import { and, eq, lte } from 'drizzle-orm';
import { later } from '../clock';
import type { Db } from '../db/database';
import { AppError } from '../errors';
import type { Account } from '../members/member';
import { idempotentReplies } from '../tables';

/** Long enough for the retry of a call that ran out of its 15 seconds. */
export const PERISHABLE_MS = 30_000;

/** One member's `Idempotency-Key`, and a digest of the request that it came with. */
export interface Idempotency {
  member: Account;
  keyHash: Buffer;
  request: string;
}

export function idempotencyOf(member: Account, key: string, request: unknown): Idempotency {
  return {
    member,
    keyHash: member.vault.hash('idempotency-key', key),
    request: member.vault.hash('request', JSON.stringify(request)).toString('base64'),
  };
}

export async function earlierReply(
  db: Db,
  { member, keyHash, request }: Idempotency,
): Promise<unknown> {
  const [row] = await db
    .select()
    .from(idempotentReplies)
    .where(and(eq(idempotentReplies.memberId, member.id), eq(idempotentReplies.keyHash, keyHash)));
  if (!row) return undefined;
  const earlier = member.vault.open(row.sealed, idempotentReplies, keyHash.toString('hex'));
  if (earlier.request !== request) throw new AppError('idempotency_key_reused');
  return earlier.reply;
}

export function idOf(record: unknown): string | undefined {
  // Not `instanceof`: a request's params have no prototype.
  return typeof record === 'object' && record && 'id' in record ? String(record.id) : undefined;
}

export async function keepReply(
  tx: Db,
  { member, keyHash, request }: Idempotency,
  reply: unknown,
  now: Date,
  keptMs = DAY_MS,
): Promise<void> {
  await tx.insert(idempotentReplies).values({
    memberId: member.id,
    keyHash,
    recordId: idOf(reply),
    sealed: member.vault.seal({ request, reply }, idempotentReplies, keyHash.toString('hex')),
    expiresAt: later(now, keptMs),
  });
}

/** Frees the keys whose time is up, ahead of the sweep. */
export async function forgetExpiredReplies(db: Db, member: Account, now: Date): Promise<void> {
  await db
    .delete(idempotentReplies)
    .where(and(eq(idempotentReplies.memberId, member.id), lte(idempotentReplies.expiresAt, now)));
}

/** Drops the kept copies of one record, or of all the member's. */
export async function forgetReplies(tx: Db, member: Account, recordId?: string): Promise<void> {
  const ofRecord = recordId === undefined ? undefined : eq(idempotentReplies.recordId, recordId);
  await tx
    .delete(idempotentReplies)
    .where(and(eq(idempotentReplies.memberId, member.id), ofRecord));
}
