import { DAY_MS } from '@csf/contract/time/seoul';
import { later } from '../../../platform/clock';
import type { Context } from '../../../platform/context';
import type { Db } from '../../../platform/db/database';
import { found } from '../../../platform/errors';
import type { MemberCall } from '../../../platform/http/call';
import { forgetReplies } from '../../../platform/http/idempotency';
import type { Sweep } from '../../../platform/jobs/job';
import type { Account } from '../../../platform/members/member';
import type { RevocationCause } from '../../../providers/mydata/consent/tokens';
import { addNotice, removeNotices } from '../../notices/service';
import { queueText } from '../../texts/service';
import { deleteLink, linkIdsOf, loadGrants } from '../repository';
import { linkSettings } from '../settings';
import { unpublishLink } from '../publish/link';
import { forEachLink } from './each-link';
import { linksWhere } from './repository';
import { revokeSoon } from './revocation';

/** A sync that is running finds its link gone at its next write, and stops. */
async function removeLink(
  context: Context,
  tx: Db,
  member: Account,
  linkId: string,
  cause: RevocationCause,
): Promise<void> {
  for (const { org, tokens } of await loadGrants(tx, member, linkId)) {
    await revokeSoon(context, tx, { org, tokens, cause });
  }
  await deleteLink(tx, linkId);
  await removeNotices(context, tx, member, ({ targetId }) => targetId === linkId);
  await unpublishLink(context, tx, member, linkId);
  await forgetReplies(tx, member, linkId);
}

export function unlink(call: MemberCall<{ ok: true }>, linkId: string): Promise<{ ok: true }> {
  return call.commit(async (tx, member) => {
    found((await linkIdsOf(tx, member)).find((id) => id === linkId.toLowerCase()));
    await removeLink(call.context, tx, member, linkId, 'withdrawn');
    return { ok: true };
  });
}

export async function unlinkAll(context: Context, tx: Db, member: Account): Promise<void> {
  for (const id of await linkIdsOf(tx, member))
    await removeLink(context, tx, member, id, 'withdrawn');
}

/** MyData's rules allow no delay, not even for a warning that went late or never. */
export const unlinkAbsentMembers: Sweep = {
  name: 'links.absent-members',
  everyMinutes: 6 * 60,
  async run(context) {
    const days = context.read(linkSettings).LINK_DELETE_AFTER_DAYS_AWAY;
    const isAbsent = linksWhere.awaySince(later(context.clock.now(), -days * DAY_MS));
    await forEachLink(context, isAbsent, async (tx, member, link) => {
      await removeLink(context, tx, member, link.id, 'away');
      const targetId = member.vault.stableId('link-notice', 'links_ended');
      await addNotice(context, tx, member, { kind: 'links_ended', targetId });
      await queueText(context, tx, member, 'links_ended');
    });
  },
};
