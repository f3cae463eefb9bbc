import { and, eq, gt, sql } from 'drizzle-orm';
import { later } from './clock';
import type { Context } from './context';
import type { Db } from './db/database';
import { receipts } from './tables';

const ROWS_A_STATEMENT = 1000;

/** What became of a record that is gone, for whoever comes back with the secret that named it. */
export interface Receipt {
  name: string;
  keptMs: number;
}

export async function leaveReceipts(
  { keys, clock }: Context,
  tx: Db,
  { name, keptMs }: Receipt,
  secrets: string[],
  outcome: string,
): Promise<void> {
  const rows = secrets.map((secret) => {
    const keyHash = keys.service.hash(name, secret);
    const sealed = keys.service.seal(outcome, receipts, keyHash.toString('hex'));
    return { keyHash, sealed, expiresAt: later(clock.now(), keptMs) };
  });
  for (let start = 0; start < rows.length; start += ROWS_A_STATEMENT)
    await tx
      .insert(receipts)
      .values(rows.slice(start, start + ROWS_A_STATEMENT))
      .onConflictDoUpdate({
        target: receipts.keyHash,
        set: { sealed: sql`excluded.sealed`, expiresAt: sql`excluded.expires_at` },
      });
}

export async function readReceipt(
  { keys, clock }: Context,
  db: Db,
  { name }: Receipt,
  secret: string,
): Promise<string | undefined> {
  const keyHash = keys.service.hash(name, secret);
  const [row] = await db
    .select()
    .from(receipts)
    .where(and(eq(receipts.keyHash, keyHash), gt(receipts.expiresAt, clock.now())));
  return row && keys.service.open(row.sealed, receipts, keyHash.toString('hex'));
}

export async function dropReceipt(
  { keys }: Context,
  tx: Db,
  { name }: Receipt,
  secret: string,
): Promise<void> {
  await tx.delete(receipts).where(eq(receipts.keyHash, keys.service.hash(name, secret)));
}
