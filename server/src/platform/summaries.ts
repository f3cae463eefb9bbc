import { and, eq, inArray, ne, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Context } from './context';
import { NONCE_BYTES, UnreadableValue } from './crypto/vault';
import type { Db } from './db/database';
import type { Account } from './members/member';
import { lockMemberRow } from './members/row-lock';
import { summaries } from './tables';

/**
 * A small sealed digest of a member's rows, refreshed in the transaction that changes them. One that
 * is missing, outdated, of another version or unreadable is rebuilt when it is read, so it must
 * hold nothing that `build` cannot find again.
 */
export interface SummaryPart<Contents> {
  name: string;
  /** Raise it whenever the contents' shape or meaning changes. */
  version: number;
  /** Refreshing one of these drops this part, so that it is built once, when next read. */
  dependsOn?: SummaryPart<unknown>[];
  /** The settings that `build` reads, with no colon or comma. A part made under others is rebuilt. */
  settings?(context: Context): string;
  /** For a part that time outdates, at midnight in Seoul or at an instant that it names. */
  holdsAt?(contents: Contents, now: Date): boolean;
  /** Reads through `db` alone, and never calls `loadSummaries`. Null is "nothing to say". */
  build(context: Context, db: Db, member: Account): Promise<Contents | null>;
}

export interface Summaries {
  get<Contents>(part: SummaryPart<Contents>): Contents | undefined;
}

interface OpenedSummaries extends Summaries {
  contents(): unknown[];
  /** Of the very rows that the contents came from. */
  stamp(): string;
}

export interface SummaryColumns {
  /** Every part, for `unpackSummaries`. */
  packed: SQL<string | null>;
  stamp: SQL<string | null>;
  reply: SQL<Uint8Array | null>;
}

/** The row of `reply-summary.ts`, which rests on all the others. */
export const REPLY_PART = 'reply';

type AnyPart = SummaryPart<unknown>;
type StoredPart = Omit<typeof summaries.$inferSelect, 'memberId'>;

/** List it in its feature's `summaries`. */
export function defineSummary<Contents>(part: SummaryPart<Contents>): SummaryPart<Contents> {
  return part;
}

export function allSummaryParts({ features }: Context): AnyPart[] {
  return features.flatMap((feature) => feature.summaries ?? []);
}

export async function saveSummary(db: Db, member: Account, row: StoredPart): Promise<void> {
  const { part: _, ...changing } = row;
  await db
    .insert(summaries)
    .values({ memberId: member.id, ...row })
    .onConflictDoUpdate({ target: [summaries.memberId, summaries.part], set: changing });
}

/** Builds the part and stores it. Call it with the member locked (`call.commit` or `withMember`). */
export async function refreshSummary(
  context: Context,
  tx: Db,
  member: Account,
  part: AnyPart,
): Promise<{ contents: unknown; row: StoredPart }> {
  const contents = await part.build(context, tx, member);
  const sealed = member.vault.seal(contents, summaries, part.name);
  const settings = part.settings?.(context) ?? '';
  const row = { part: part.name, version: part.version, settings, sealed };
  await saveSummary(tx, member, row);
  const dependents = allSummaryParts(context).filter(({ dependsOn }) => dependsOn?.includes(part));
  // The reply would not be sent again, but it may hold a copy of what the member just deleted.
  const outdated = [REPLY_PART, ...dependents.map(({ name }) => name)];
  await tx
    .delete(summaries)
    .where(and(eq(summaries.memberId, member.id), inArray(summaries.part, outdated)));
  return { contents, row };
}

/** The contents of each part that is stored, current and readable. */
function openCurrent(
  context: Context,
  member: Account,
  parts: AnyPart[],
  stored: StoredPart[],
): Map<AnyPart, unknown> {
  const { log, clock } = context;
  const opened = new Map<AnyPart, unknown>();
  for (const part of parts) {
    const row = stored.find((each) => each.part === part.name);
    if (!row) continue;
    const where = { memberId: member.id, part: part.name };
    if (row.version !== part.version) {
      log.info({ ...where, version: row.version }, 'rebuilding a summary of another version');
      continue;
    }
    if (row.settings !== (part.settings?.(context) ?? '')) continue;
    try {
      const contents = member.vault.open(row.sealed, summaries, part.name);
      if (contents === null || (part.holdsAt?.(contents, clock.now()) ?? true))
        opened.set(part, contents);
    } catch (error) {
      if (!(error instanceof UnreadableValue)) throw error;
      log.warn({ ...where, error }, 'rebuilding an unreadable summary');
    }
  }
  return opened;
}

/** Every sealing begins with a new random nonce, so this changes whenever any row is written. */
function stampOf(rows: StoredPart[]): string {
  const markOf = ({ sealed, version }: StoredPart): string =>
    Buffer.from(sealed.subarray(0, NONCE_BYTES)).toString('hex') + version;
  return rows.map(markOf).sort().join();
}

async function openOrRebuild(
  context: Context,
  db: Db,
  member: Account,
  parts: AnyPart[],
  stored: StoredPart[],
): Promise<OpenedSummaries> {
  const opened = openCurrent(context, member, parts, stored);
  const rows = new Map(stored.map((row) => [row.part, row]));
  const isLacking = (part: AnyPart): boolean => parts.includes(part) && !opened.has(part);
  const lacking = parts.filter(isLacking);
  if (lacking.length > 0) {
    const dependents = parts.filter(({ dependsOn }) => dependsOn?.some(isLacking));
    await db.transaction(async (tx) => {
      if (!(await lockMemberRow(tx, member.id))) return;
      for (const part of [...lacking.filter((each) => !dependents.includes(each)), ...dependents]) {
        const { contents, row } = await refreshSummary(context, tx, member, part);
        opened.set(part, contents);
        rows.set(part.name, row);
      }
    });
  }
  return {
    get<Contents>(part: SummaryPart<Contents>) {
      if (!parts.includes(part)) throw new Error(`No feature lists the summary ${part.name}`);
      // A Map cannot say that each key decides its own value's type.
      return (opened.get(part) ?? undefined) as Contents | undefined;
    },
    contents: () => [...opened.values()],
    stamp: () => stampOf([...rows.values()]),
  };
}

/** A member's summaries as single values, for a query that is about something else. */
export function summaryColumnsOf(memberId: PgColumn): SummaryColumns {
  const own = sql`from ${summaries} s where s.member_id = ${memberId}`;
  const reply = sql.raw(`'${REPLY_PART}'`);
  const nonce = sql.raw(`substr(s.sealed, 1, ${NONCE_BYTES})`);
  const mark = sql`(encode(${nonce}, 'hex') || s.version) collate "C"`;
  return {
    packed: sql`(select string_agg(concat_ws(':', s.part, s.version, s.settings, encode(s.sealed, 'base64')), ',') ${own} and s.part <> ${reply})`,
    stamp: sql`(select string_agg(${mark}, ',' order by ${mark}) ${own} and s.part <> ${reply})`,
    reply: sql`(select s.sealed ${own} and s.part = ${reply})`,
  };
}

export function unpackSummaries(
  context: Context,
  member: Account,
  packed: string,
): Promise<Summaries> {
  const stored = packed.split(',').map((entry) => {
    const [part = '', version, settings = '', sealed = ''] = entry.split(':');
    return { part, version: Number(version), settings, sealed: Buffer.from(sealed, 'base64') };
  });
  return openOrRebuild(context, context.db, member, allSummaryParts(context), stored);
}

export async function loadSummaries(
  context: Context,
  db: Db,
  member: Account,
): Promise<OpenedSummaries> {
  const stored = await db
    .select()
    .from(summaries)
    .where(and(eq(summaries.memberId, member.id), ne(summaries.part, REPLY_PART)));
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
