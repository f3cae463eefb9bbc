import type { Context } from '../../../platform/context';
import type { Db } from '../../../platform/db/database';
import { newId } from '../../../platform/db/ids';
import { defineJob, type Share } from '../../../platform/jobs/job';
import { type Member, withMember } from '../../../platform/members/member';
import { loadLink, type StoredLink, updateLink } from '../repository';
import { finishSync } from './finish';
import { syncBalances, syncHistory } from './phases';
import { RunSuperseded } from './run';

// A type, since only a type alias fits the queue's record of plain values.
export type SyncTicket = { memberId: string; linkId: string; syncId: string };

/** Each institution has its own share of the workers. */
export function shareOf({ institutionId }: Pick<StoredLink, 'institutionId'>): Share {
  return { party: `mydata:${institutionId}` };
}

/** Does nothing once the ticket's sync has ended, or its link has gone. */
function withRunningSync<Result>(
  context: Context,
  { memberId, linkId, syncId }: SyncTicket,
  work: (tx: Db, member: Member, link: StoredLink) => Promise<Result>,
): Promise<Result | undefined> {
  return withMember(context, memberId, async (tx, member) => {
    const link = await loadLink(tx, member, linkId);
    return link?.syncId === syncId ? work(tx, member, link) : undefined;
  });
}

/** Takes the sync over at its stored phase, so a killed worker's job goes on where it stopped. */
export const syncJob = defineJob<SyncTicket>({
  name: 'links.sync',
  needs: ['mydata'],
  lane: 'bulk',
  async run(context, ticket, { signal }) {
    const runnerId = newId();
    const taken = await withRunningSync(context, ticket, async (tx, member, link) => {
      await updateLink(tx, link.id, { runnerId });
      return { member, link };
    });
    if (!taken) return;
    const { member, link } = taken;
    const wasCutShort = link.runnerId !== link.syncId;
    const isRepeat = wasCutShort || (link.failureCount > 0 && link.failure !== 'busy');
    const run = {
      context,
      member,
      linkId: link.id,
      runnerId,
      reason: link.syncReason,
      isRepeat,
      signal,
    };
    try {
      if (link.syncPhase === 'history' || (await syncBalances(run))) await syncHistory(run);
    } catch (error) {
      if (!(error instanceof RunSuperseded)) throw error;
    }
  },
  async giveUp(context, ticket) {
    await withRunningSync(context, ticket, (tx, member, link) =>
      finishSync({ context, member }, tx, link, 'unavailable'),
    );
  },
});
