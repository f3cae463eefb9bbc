import { once } from 'node:events';
import type { Link, LinkDetail } from '@csf/contract/links/schemas';
import type { Page } from '@csf/contract/route';
import { seoulDay } from '@csf/contract/time/seoul';
import type { Context } from '../../../platform/context';
import type { Db } from '../../../platform/db/database';
import { newId } from '../../../platform/db/ids';
import { found } from '../../../platform/errors';
import type { ReadCall } from '../../../platform/http/call';
import { type Account, withMember } from '../../../platform/members/member';
import type { CallReason } from '../../../providers/mydata/types';
import { rewindForLostDays } from '../history/look-back';
import { expireLink } from '../life/expiry';
import { listLinks } from '../lists';
import { readLinkDetail, statusOf } from '../present';
import { damagedGrantIds, loadLink, loadLinks, type StoredLink, updateLink } from '../repository';
import { shareOf, syncJob, type SyncTicket } from './job';
import { syncBalances } from './phases';
import { type Run, RunSuperseded } from './run';

/** Starts a sync, unless the link has expired or one is running, which the caller then joins. */
export async function beginSync(
  context: Context,
  tx: Db,
  member: Account,
  link: StoredLink,
  reason: CallReason,
): Promise<SyncTicket | undefined> {
  const now = context.clock.now();
  const hasLostTokens = (await damagedGrantIds(tx, member, link.id)).length > 0;
  if (hasLostTokens || statusOf(link, now) === 'expired') {
    await expireLink(context, tx, member, link);
    return undefined;
  }
  // A member does not wait behind the background work for a weekly sync that has yet to start.
  const isOvertaken =
    reason !== 'scheduled' && link.syncReason === 'scheduled' && link.runnerId === link.syncId;
  if (link.syncPhase && !isOvertaken) return undefined;
  // A weekly sync has one call, which is too few for a year.
  if (reason !== 'scheduled') await rewindForLostDays(tx, member, link.id, seoulDay(now));
  const syncId = newId();
  await updateLink(tx, link.id, {
    syncId,
    runnerId: syncId,
    syncPhase: 'balances',
    syncReason: reason,
    nextSyncAt: null,
  });
  return { memberId: member.id, linkId: link.id, syncId };
}

export async function queueSyncs(call: ReadCall): Promise<Page<Link>> {
  const { context } = call;
  await withMember(context, call.member.id, async (tx, member) => {
    for (const link of await loadLinks(tx, member)) {
      const ticket = await beginSync(context, tx, member, link, 'user-refresh');
      if (ticket) await context.jobs.enqueue(tx, syncJob, ticket, shareOf(link));
    }
  });
  return listLinks(call, { limit: context.settings.PAGE_LIMIT });
}

/** True when the history is next. Past the deadline, all is left to the job that stands by. */
async function refreshInRequest(
  { context, member, signal }: ReadCall,
  { linkId, syncId }: SyncTicket,
): Promise<boolean> {
  try {
    const run: Run = { context, member, linkId, runnerId: syncId, reason: 'user-refresh', signal };
    // A token refresh ignores the signal, and the member is not kept waiting for it.
    return await Promise.race([syncBalances(run), once(signal, 'abort').then(() => false)]);
  } catch (error) {
    if (error instanceof RunSuperseded || signal.aborted) return false;
    throw error;
  }
}

/** Refreshes the balances while the member waits, and leaves the history to a job. */
export async function syncNow(call: ReadCall, linkId: string): Promise<LinkDetail> {
  const { context, member } = call;
  const started = await withMember(context, member.id, async (tx) => {
    const link = found(await loadLink(tx, member, linkId));
    const begun = await beginSync(context, tx, member, link, 'user-refresh');
    // Should the request run out of time or its process die, a job finishes what it began.
    const delaySeconds = Math.ceil((2 * context.settings.REQUEST_DEADLINE_MS) / 1000);
    if (!begun) return undefined;
    await context.jobs.enqueue(tx, syncJob, begun, { ...shareOf(link), delaySeconds });
    return { ticket: begun, share: shareOf(link) };
  });
  if (started && (await refreshInRequest(call, started.ticket)))
    await context.jobs.enqueue(context.db, syncJob, started.ticket, started.share);
  return readLinkDetail(context.db, member, linkId, context.clock.now());
}
