import { REQUIRED_CONSENTS } from '@csf/contract/consents/rules';
import { and, eq, gt, isNull, lt, lte, or, type SQL, sql } from 'drizzle-orm';
import type { Context } from '../../../platform/context';
import type { Db } from '../../../platform/db/database';
import { members } from '../../../platform/tables';
import type { LinkRow } from '../repository';
import { linkRevocations, links, type RevocationRecord } from '../tables';

/** A condition on a link or its member. */
export type LinkCondition = SQL | undefined;

const CONSENTING = REQUIRED_CONSENTS.map(
  (type) => sql`(${members.consents} ->> ${type}::text)::boolean`,
);

export const linksWhere = {
  endedBy: (now: Date): LinkCondition => lte(links.expiresAt, now),
  noticeDueBy: (now: Date): LinkCondition => lte(links.nextNoticeAt, now),
  syncDueBy: (now: Date, seenSince: Date): LinkCondition =>
    and(lte(links.nextSyncAt, now), gt(members.lastSeenAt, seenSince), ...CONSENTING),
  awaySince: (time: Date): LinkCondition => lte(members.lastSeenAt, time),
  unwarnedAndLastSeenBetween: (from: Date, to: Date): LinkCondition =>
    and(
      gt(members.lastSeenAt, from),
      lte(members.lastSeenAt, to),
      or(isNull(links.absenceWarnedAt), lt(links.absenceWarnedAt, members.lastSeenAt)),
    ),
};

export async function forgetAbsenceWarning(tx: Db, memberId: string): Promise<void> {
  await tx.update(links).set({ absenceWarnedAt: null }).where(eq(links.memberId, memberId));
}

/** In the order of their ids. */
export async function findLinks(
  db: Db,
  condition: LinkCondition,
  { id, afterId, limit }: { id?: string; afterId?: string; limit: number },
): Promise<LinkRow[]> {
  const rows = await db
    .select({ link: links })
    .from(links)
    .innerJoin(members, eq(members.id, links.memberId))
    .where(
      and(
        condition,
        id ? eq(links.id, id) : undefined,
        afterId ? gt(links.id, afterId) : undefined,
      ),
    )
    .orderBy(links.id)
    .limit(limit);
  return rows.map(({ link }) => link);
}

/** One that is already written down keeps its times. */
export async function saveRevocation(
  { keys }: Context,
  db: Db,
  row: { id: string; dueAt: Date; createdAt: Date },
  record: RevocationRecord,
): Promise<void> {
  const sealed = keys.service.seal(record, linkRevocations, row.id);
  await db
    .insert(linkRevocations)
    .values({ ...row, sealed })
    .onConflictDoUpdate({ target: linkRevocations.id, set: { sealed } });
}

export async function loadRevocation(
  { db, keys }: Context,
  id: string,
): Promise<RevocationRecord | undefined> {
  const [row] = await db.select().from(linkRevocations).where(eq(linkRevocations.id, id));
  return row && keys.service.open(row.sealed, linkRevocations, id);
}

export async function dropRevocation(db: Db, id: string): Promise<void> {
  await db.delete(linkRevocations).where(eq(linkRevocations.id, id));
}

/** Gives how many there were. */
export async function dropRevocationsMadeBy(db: Db, time: Date): Promise<number> {
  const dropped = await db
    .delete(linkRevocations)
    .where(lte(linkRevocations.createdAt, time))
    .returning({ id: linkRevocations.id });
  return dropped.length;
}

export function takeDueRevocations(
  tx: Db,
  now: Date,
  nextAt: Date,
): Promise<{ revocationId: string }[]> {
  return tx
    .update(linkRevocations)
    .set({ dueAt: nextAt })
    .where(lte(linkRevocations.dueAt, now))
    .returning({ revocationId: linkRevocations.id });
}
