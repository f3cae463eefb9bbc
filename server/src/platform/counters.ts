import { and, eq, gt, lte, sql } from 'drizzle-orm';
import { later } from './clock';
import type { Context } from './context';
import type { Db } from './db/database';
import { counters } from './tables';

/** A count that all processes share, and that starts again when its window ends. */
export interface Counter {
  name: string;
  windowMs: number;
  /** Makes each addition start the window anew. */
  slides?: boolean;
}

export interface Tally {
  count: number;
  expiresAt: Date;
}

/** Adding holds the count's row until the transaction ends, so adding 0 works as a lock. */
export async function addToCount(
  context: Context,
  db: Db,
  counter: Counter,
  subject: string,
  amount = 1,
): Promise<Tally> {
  const now = context.clock.now();
  const fresh = { count: Math.max(amount, 0), expiresAt: later(now, counter.windowMs) };
  const isOver = lte(counters.expiresAt, now);
  const restarts = counter.slides && amount > 0 ? sql`true` : isOver;
  const [tally] = await db
    .insert(counters)
    .values({ keyHash: context.keys.service.hash(counter.name, subject), ...fresh })
    .onConflictDoUpdate({
      target: counters.keyHash,
      set: {
        count: sql`case when ${isOver} then excluded.count else ${counters.count} + ${amount} end`,
        expiresAt: sql`case when ${restarts} then excluded.expires_at else ${counters.expiresAt} end`,
      },
    })
    .returning({ count: counters.count, expiresAt: counters.expiresAt });
  return tally ?? fresh;
}

export async function readCount(
  context: Context,
  db: Db,
  counter: Counter,
  subject: string,
): Promise<Tally | undefined> {
  const keyHash = context.keys.service.hash(counter.name, subject);
  const [tally] = await db
    .select({ count: counters.count, expiresAt: counters.expiresAt })
    .from(counters)
    .where(and(eq(counters.keyHash, keyHash), gt(counters.expiresAt, context.clock.now())));
  return tally;
}

export async function clearCount(
  context: Context,
  db: Db,
  counter: Counter,
  subject: string,
): Promise<void> {
  await db
    .delete(counters)
    .where(eq(counters.keyHash, context.keys.service.hash(counter.name, subject)));
}
