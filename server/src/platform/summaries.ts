import { and, eq, type SQL, sql } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import type { Db } from './db/database';
import type { Account } from './members/member';
import { summaries } from './tables';

/**
 * A small sealed digest that a feature keeps for each member, written in the same transaction as
 * the rows that it sums up. Home is made of these alone, so it costs one query.
 */
export interface SummaryPart<Contents> {
  name: string;
  readonly contents?: Contents;
}

export interface Summaries {
  get<Contents>(part: SummaryPart<Contents>): Contents | undefined;
}

export function defineSummary<Contents>(name: string): SummaryPart<Contents> {
  return { name };
}

function summariesFrom(member: Account, sealedParts: Map<string, Uint8Array>): Summaries {
  const opened = new Map<string, unknown>();
  return {
    get<Contents>({ name }: SummaryPart<Contents>) {
      const sealed = sealedParts.get(name);
      if (sealed && !opened.has(name)) opened.set(name, member.vault.open(sealed, summaries, name));
      // A Map cannot say that each key decides its own value's type.
      return opened.get(name) as Contents | undefined;
    },
  };
}

/** All of a member's parts as one value, for a query that is about something else. */
export function packedSummariesOf(memberId: PgColumn): SQL<string | null> {
  return sql`(select string_agg(part || ':' || encode(s.sealed, 'base64'), ',') from ${summaries} s where s.member_id = ${memberId})`;
}

export function unpackSummaries(member: Account, packed: string | null): Summaries {
  const parts = new Map<string, Uint8Array>();
  for (const entry of packed?.split(',') ?? []) {
    const [name = '', sealed = ''] = entry.split(':');
    parts.set(name, Buffer.from(sealed, 'base64'));
  }
  return summariesFrom(member, parts);
}

export async function loadSummaries(db: Db, member: Account): Promise<Summaries> {
  const rows = await db.select().from(summaries).where(eq(summaries.memberId, member.id));
  return summariesFrom(member, new Map(rows.map((row) => [row.part, row.sealed])));
}

function rowOf(member: Account, { name }: SummaryPart<unknown>): SQL | undefined {
  return and(eq(summaries.memberId, member.id), eq(summaries.part, name));
}

export async function readSummary<Contents>(
  db: Db,
  member: Account,
  part: SummaryPart<Contents>,
): Promise<Contents | undefined> {
  const [row] = await db.select().from(summaries).where(rowOf(member, part));
  return row && member.vault.open<Contents>(row.sealed, summaries, part.name);
}

/** Call it with the member locked (`call.commit` or `withMember`). Null removes the part. */
export async function writeSummary<Contents>(
  tx: Db,
  member: Account,
  part: SummaryPart<Contents>,
  contents: NoInfer<Contents> | null,
): Promise<void> {
  if (contents === null) {
    await tx.delete(summaries).where(rowOf(member, part));
    return;
  }
  await tx
    .insert(summaries)
    .values({
      memberId: member.id,
      part: part.name,
      sealed: member.vault.seal(contents, summaries, part.name),
    })
    .onConflictDoUpdate({
      target: [summaries.memberId, summaries.part],
      set: { sealed: sql`excluded.sealed` },
    });
}
