import { hash } from 'node:crypto';
import { eq, type SQL, sql } from 'drizzle-orm';
import type { Context, Resource } from '../context';
import { AppError } from '../errors';
import { packedSummariesOf, type Summaries, unpackSummaries } from '../summaries';
import { members, tokenPairs } from '../tables';
import { type Account, accountColumns, type AccountRow, openAccount } from './member';

export interface Bearer {
  account: Account;
  sessionId: string;
  summaries: Summaries | undefined;
}

interface BearerQuery {
  execute(values: {
    accessHash: Buffer;
  }): Promise<(AccountRow & { sessionId: string; expiresAt: Date; packed: string | null })[]>;
}

export function hashToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}

// Prepared once, because this runs before every request.
function bearerQuery(name: string, packed: SQL<string | null>): Resource<BearerQuery> {
  return {
    open: ({ db }) =>
      db
        .select({
          ...accountColumns,
          sessionId: tokenPairs.sessionId,
          expiresAt: tokenPairs.accessExpiresAt,
          packed,
        })
        .from(tokenPairs)
        .innerJoin(members, eq(members.id, tokenPairs.memberId))
        .where(eq(tokenPairs.accessHash, sql.placeholder('accessHash')))
        .prepare(name),
  };
}

const alone = bearerQuery('bearer', sql`null`);
const withSummaries = bearerQuery('bearer_with_summaries', packedSummariesOf(members.id));

export async function authenticate(
  context: Context,
  token: string | undefined,
  preloadSummaries: boolean,
): Promise<Bearer> {
  if (!token) throw new AppError('unauthenticated');
  const query = context.use(preloadSummaries ? withSummaries : alone);
  const [row] = await query.execute({ accessHash: hashToken(token) });
  if (!row || row.expiresAt <= context.clock.now()) throw new AppError('unauthenticated');
  const account = openAccount(context, row);
  const summaries = preloadSummaries ? unpackSummaries(account, row.packed) : undefined;
  return { account, sessionId: row.sessionId, summaries };
}
