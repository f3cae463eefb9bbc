import { hash } from 'node:crypto';
import DataLoader from 'dataloader';
import { eq, sql } from 'drizzle-orm';
import type { Context, Resource } from '../context';
import { AppError } from '../errors';
import type { PreloadedReply } from '../reply-summary';
import {
  type Summaries,
  type SummaryColumns,
  summaryColumnsOf,
  unpackSummaries,
} from '../summaries';
import { members, tokenPairs } from '../tables';
import { CURRENT_FORMAT } from './format';
import { type Account, accountColumns, type AccountRow, currentAccount } from './member';

const MAX_BATCH = 32;

export interface Bearer {
  account: Account;
  sessionId: string;
  summaries?: Summaries;
  reply?: PreloadedReply;
}

/** What arrives with the session, in the same round trip. */
export type Preload = 'nothing' | 'summaries' | 'reply';

interface BearerRow extends AccountRow {
  sessionId: string;
  expiresAt: Date;
  packed?: string | null;
  stamp?: string | null;
  reply?: Uint8Array | null;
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
  preloaded: Partial<SummaryColumns>,
): Resource<DataLoader<string, BearerRow | undefined>> {
  return {
    open({ db }) {
      const { accessHash, sessionId, accessExpiresAt: expiresAt } = tokenPairs;
      const query = db
        .select({ ...accountColumns, accessHash, sessionId, expiresAt, ...preloaded })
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

const { packed, stamp, reply } = summaryColumnsOf(members.id);
const QUERIES = {
  nothing: bearerQuery('bearer', {}),
  summaries: bearerQuery('bearer_with_summaries', { packed }),
  reply: bearerQuery('bearer_with_reply', { stamp, reply }),
};

export async function authenticate(
  context: Context,
  token: string | undefined,
  { preload = 'nothing' }: { preload?: Preload } = {},
): Promise<Bearer> {
  if (!token) throw new AppError('unauthenticated');
  const row = await context.use(QUERIES[preload]).load(token);
  if (!row || row.expiresAt <= context.clock.now()) throw new AppError('unauthenticated');
  const account = await currentAccount(context, context.db, row);
  if (!account) throw new AppError('unauthenticated');
  const bearer: Bearer = { account, sessionId: row.sessionId };
  if (row.format !== CURRENT_FORMAT) return bearer;
  if (row.packed) bearer.summaries = await unpackSummaries(context, account, row.packed);
  if (row.reply && row.stamp) bearer.reply = { sealed: row.reply, stamp: row.stamp };
  return bearer;
}
