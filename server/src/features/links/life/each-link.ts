import type { Context } from '../../../platform/context';
import type { Db } from '../../../platform/db/database';
import { type Member, withMember } from '../../../platform/members/member';
import { openLink, type StoredLink } from '../repository';
import { findLinks, type LinkCondition } from './repository';

const BATCH_SIZE = 200;

/**
 * Works on every link that meets a condition on it or its member. Each has its own transaction, in
 * which the condition is checked again, and one that fails holds up no other.
 */
export async function forEachLink(
  context: Context,
  condition: LinkCondition,
  work: (tx: Db, member: Member, link: StoredLink) => Promise<void>,
): Promise<void> {
  let batch = await findLinks(context.db, condition, { limit: BATCH_SIZE });
  while (batch.length > 0) {
    for (const { id, memberId } of batch) {
      await withMember(context, memberId, async (tx, member) => {
        const [row] = await findLinks(tx, condition, { id, limit: 1 });
        const link = row && (await openLink(tx, member, row));
        if (link) await work(tx, member, link);
      }).catch((error: unknown) => context.log.error({ linkId: id, error }, 'link not swept'));
    }
    const last = batch.at(BATCH_SIZE - 1);
    batch = last
      ? await findLinks(context.db, condition, { afterId: last.id, limit: BATCH_SIZE })
      : [];
  }
}
