import { and, eq, inArray, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Context } from './context';
import { UnreadableValue } from './crypto/vault';
import type { Db } from './db/database';
import type { Account } from './members/member';
import { members, summaries } from './tables';

/**
 * A small sealed digest of a member's rows, refreshed in the transaction that changes them. Home is
 * made of these alone, so it costs one query. One that is missing, of another version or unreadable
 * is rebuilt when it is read, so it must hold nothing that `build` cannot find again.
 */
export interface SummaryPart<Contents> {
  name: string;
  /** Raise it whenever the contents' shape or meaning changes. */
  version: number;
  /** Refreshing one of these drops this part, so that it is built once, when next read. */
  dependsOn?: SummaryPart<unknown>[];
  /** Reads through `db` alone, and never calls `loadSummaries`. Null is "nothing to say". */
  build(context: Context, db: Db, member: Account): Promise<Contents | null>;
}

export interface Summaries {
  get<Contents>(part: SummaryPart<Contents>): Contents | undefined;
}

type AnyPart = SummaryPart<unknown>;
type StoredPart = Omit<typeof summaries.$inferSelect, 'memberId'>;

/** List it in its feature's `summaries`. */
export function defineSummary<Contents>(part: SummaryPart<Contents>): SummaryPart<Contents> {
  return part;
}

export function allSummaryParts({ features }: Context): AnyPart[] {
  return features.flatMap((feature) => feature.summaries ?? []);
}

/** Builds the part and stores it. Call it with the member locked (`call.commit` or `withMember`). */
export async function refreshSummary<Contents>(
  context: Context,
  tx: Db,
  member: Account,
  part: SummaryPart<Contents>,
): Promise<Contents | undefined> {
  const contents = await part.build(context, tx, member);
  const { name, version } = part;
  const changing = { version, sealed: member.vault.seal(contents, summaries, name) };
  await tx
    .insert(summaries)
    .values({ memberId: member.id, part: name, ...changing })
    .onConflictDoUpdate({ target: [summaries.memberId, summaries.part], set: changing });
  const outdated = allSummaryParts(context)
    .filter(({ dependsOn }) => dependsOn?.includes(part))
    .map((each) => each.name);
  if (outdated.length > 0) {
    await tx
      .delete(summaries)
      .where(and(eq(summaries.memberId, member.id), inArray(summaries.part, outdated)));
  }
  return contents ?? undefined;
}

/** The contents of each part that is stored, current and readable. */
function openCurrent(
  { log }: Context,
  member: Account,
  parts: AnyPart[],
  stored: StoredPart[],
): Map<AnyPart, unknown> {
  const opened = new Map<AnyPart, unknown>();
  for (const part of parts) {
    const row = stored.find((each) => each.part === part.name);
    if (!row) continue;
    const where = { memberId: member.id, part: part.name };
    if (row.version !== part.version) {
      log.info({ ...where, version: row.version }, 'rebuilding a summary of another version');
      continue;
    }
    try {
      opened.set(part, member.vault.open(row.sealed, summaries, part.name));
    } catch (error) {
      if (!(error instanceof UnreadableValue)) throw error;
      log.warn({ ...where, error }, 'rebuilding an unreadable summary');
    }
  }
  return opened;
}

async function openOrRebuild(
  context: Context,
  db: Db,
  member: Account,
  parts: AnyPart[],
  stored: StoredPart[],
): Promise<Summaries> {
  const opened = openCurrent(context, member, parts, stored);
  const lacking = parts.filter((part) => !opened.has(part));
  if (lacking.length > 0) {
    await db.transaction(async (tx) => {
      const [locked] = await tx
        .select({ id: members.id })
        .from(members)
        .where(eq(members.id, member.id))
        .for('no key update');
      if (!locked) return;
      for (const part of lacking) opened.set(part, await refreshSummary(context, tx, member, part));
    });
  }
  return {
    get<Contents>(part: SummaryPart<Contents>) {
      if (!parts.includes(part)) throw new Error(`No feature lists the summary ${part.name}`);
      // A Map cannot say that each key decides its own value's type.
      return (opened.get(part) ?? undefined) as Contents | undefined;
    },
  };
}

/** All of a member's parts as one value, for a query that is about something else. */
export function packedSummariesOf(memberId: PgColumn): SQL<string | null> {
  return sql`(select string_agg(s.part || ':' || s.version || ':' || encode(s.sealed, 'base64'), ',') from ${summaries} s where s.member_id = ${memberId})`;
}

export function unpackSummaries(
  context: Context,
  member: Account,
  packed: string | null,
): Promise<Summaries> {
  const stored = (packed?.split(',') ?? []).map((entry) => {
    const [part = '', version, sealed = ''] = entry.split(':');
    return { part, version: Number(version), sealed: Buffer.from(sealed, 'base64') };
  });
  return openOrRebuild(context, context.db, member, allSummaryParts(context), stored);
}

export async function loadSummaries(context: Context, db: Db, member: Account): Promise<Summaries> {
  const stored = await db.select().from(summaries).where(eq(summaries.memberId, member.id));
  return openOrRebuild(context, db, member, allSummaryParts(context), stored);
}

export async function readSummary<Contents>(
  context: Context,
  db: Db,
  member: Account,
  part: SummaryPart<Contents>,
): Promise<Contents | undefined> {
  const stored = await db
    .select()
    .from(summaries)
    .where(and(eq(summaries.memberId, member.id), eq(summaries.part, part.name)));
  return (await openOrRebuild(context, db, member, [part], stored)).get(part);
}
