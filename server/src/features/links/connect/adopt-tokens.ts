import { MINUTE_MS } from '@csf/contract/time/seoul';
import { later } from '../../../platform/clock';
import type { Context } from '../../../platform/context';
import { type Account, withMember } from '../../../platform/members/member';
import { statusOf } from '../present';
import { publishLink } from '../publish/link';
import {
  deleteGrant,
  type Grant,
  isSyncing,
  loadGrants,
  loadLink,
  saveGrant,
  updateLink,
} from '../repository';

/**
 * An institution drops a link's tokens as it issues new ones, so a working link takes those at once,
 * whatever becomes of the reconnect. False when it has no working access there to replace.
 */
export async function adoptTokens(
  context: Context,
  member: Account,
  linkId: string,
  issued: Pick<Grant, 'id' | 'org' | 'tokens'>,
): Promise<boolean> {
  const isAdopted = await withMember(context, member.id, async (tx) => {
    const now = context.clock.now();
    const link = await loadLink(tx, member, linkId);
    const grants = await loadGrants(tx, member, linkId);
    const replaced = grants.find(({ org }) => org.industry === issued.org.industry);
    if (!link || !replaced) return false;
    await deleteGrant(tx, replaced.id);
    if (statusOf(link, now) === 'expired') return false;

    await saveGrant(context, tx, member, linkId, { ...replaced, ...issued, hasUnreadTerms: true });
    // A running sync holds the dead tokens. Should the reconnect fail, the next reads the terms.
    await updateLink(tx, linkId, {
      syncPhase: null,
      syncId: null,
      runnerId: null,
      syncReason: 'user-refresh',
      nextSyncAt: later(now, MINUTE_MS),
    });
    if (isSyncing(link)) await publishLink(context, tx, member, linkId);
    return true;
  });
  return isAdopted === true;
}
