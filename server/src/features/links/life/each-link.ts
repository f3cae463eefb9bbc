import { and, eq, gt, type SQL } from 'drizzle-orm';
import type { Context } from '../../../platform/context';
import type { Db } from '../../../platform/db/database';
import { type Member, withMember } from '../../../platform/members/member';
import { members } from '../../../platform/tables';
import { type LinkRow, openLink, type StoredLink } from '../repository';
import { links } from '../tables';

const BATCH_SIZE = 200;

async function select(db: Db, condition: SQL | undefined): Promise<LinkRow[]> {
  const rows = await db
    .select({ link: links })
    .from(links)
    .innerJoin(members, eq(members.id, links.memberId))
    .where(condition)
    .orderBy(links.id)
    .limit(BATCH_SIZE);
  return rows.map(({ link }) => link);
}

/**
 * Works on every link that meets a condition on it or its member. Each has its own transaction, in
 * which the condition is checked again, and one that fails holds up no other.
 */
export async function forEachLink(
  context: Context,
  condition: SQL | undefined,
  work: (tx: Db, member: Member, link: StoredLink) => Promise<void>,
): Promise<void> {
  let batch = await select(context.db, condition);
  while (batch.length > 0) {
    for (const { id, memberId } of batch) {
      await withMember(context, memberId, async (tx, member) => {
        const [row] = await select(tx, and(condition, eq(links.id, id)));
        const link = row && (await openLink(tx, member, row));
        if (link) await work(tx, member, link);
      }).catch((error: unknown) => context.log.error({ linkId: id, error }, 'link not swept'));
    }
    const last = batch.at(BATCH_SIZE - 1);
    batch = last ? await select(context.db, and(condition, gt(links.id, last.id))) : [];
  }
}
