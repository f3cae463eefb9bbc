import { hash } from 'node:crypto';
import DataLoader from 'dataloader';
import { eq, type SQL, sql } from 'drizzle-orm';
import type { Context, Resource } from '../context';
import { AppError } from '../errors';
import { packedSummariesOf, type Summaries, unpackSummaries } from '../summaries';
import { members, tokenPairs } from '../tables';
import { CURRENT_FORMAT } from './format';
import { type Account, accountColumns, type AccountRow, currentAccount } from './member';

const MAX_BATCH = 32;

export interface Bearer {
  account: Account;
  sessionId: string;
  summaries: Summaries | undefined;
}

interface BearerRow extends AccountRow {
  sessionId: string;
  expiresAt: Date;
  packed: string | null;
}

export function hashToken(token: string): Buffer {
  return hash('sha256', token, 'buffer');
}

/**
 * This runs before every request, and round trips are its cost. So it is prepared once, and the
 * requests that arrive together share one query. Nothing is cached: a sign-out holds at once.
 */
function bearerQuery(
  name: string,
  packed: SQL<string | null>,
): Resource<DataLoader<string, BearerRow | undefined>> {
  return {
    open({ db }) {
      const { accessHash, sessionId, accessExpiresAt: expiresAt } = tokenPairs;
      const query = db
        .select({ ...accountColumns, accessHash, sessionId, expiresAt, packed })
        .from(tokenPairs)
        .innerJoin(members, eq(members.id, tokenPairs.memberId))
        .where(sql`${accessHash} = any(${sql.placeholder('hashes')}::bytea[])`)
        .prepare(name);
      return new DataLoader(
        async (tokens) => {
          const hashes = tokens.map(hashToken);
          const rows = await query.execute({ hashes });
          return hashes.map((each) => rows.find((row) => each.equals(row.accessHash)));
        },
        { cache: false, batchScheduleFn: setImmediate, maxBatchSize: MAX_BATCH },
      );
    },
  };
}

const alone = bearerQuery('bearer', sql`null`);
const withSummaries = bearerQuery('bearer_with_summaries', packedSummariesOf(members.id));

export async function authenticate(
  context: Context,
  token: string | undefined,
  { preloadSummaries }: { preloadSummaries?: boolean } = {},
): Promise<Bearer> {
  if (!token) throw new AppError('unauthenticated');
  const row = await context.use(preloadSummaries ? withSummaries : alone).load(token);
  if (!row || row.expiresAt <= context.clock.now()) throw new AppError('unauthenticated');
  const account = await currentAccount(context, context.db, row);
  if (!account) throw new AppError('unauthenticated');
  const isPreloaded = preloadSummaries && row.format === CURRENT_FORMAT;
  const summaries = isPreloaded ? await unpackSummaries(context, account, row.packed) : undefined;
  return { account, sessionId: row.sessionId, summaries };
}
