import { DAY_MS } from '@csf/contract/time/seoul';
import { later } from '../../../platform/clock';
import type { Sweep } from '../../../platform/jobs/job';
import { forEachLink } from '../life/each-link';
import { linksWhere } from '../life/repository';
import { loadGrants, updateLink } from '../repository';
import { linkSettings } from '../settings';
import { shareOf, syncJob } from './job';
import { nextOffPeak } from './schedule';
import { beginSync } from './start';

/**
 * Starts the weekly syncs and the retries that are due. They wait while a member is long away, or
 * has withdrawn a required consent.
 */
export const startDueSyncs: Sweep = {
  name: 'links.due-syncs',
  needs: ['mydata'],
  everyMinutes: 1,
  async run(context) {
    const now = context.clock.now();
    const awaySince = later(now, -context.read(linkSettings).LINK_PAUSE_AFTER_DAYS_AWAY * DAY_MS);
    const isDue = linksWhere.syncDueBy(now, awaySince);

    await forEachLink(context, isDue, async (tx, member, link) => {
      const orgs = (await loadGrants(tx, member, link.id)).map(({ org }) => org);
      const opensAt = nextOffPeak(orgs, now);
      if (link.syncReason === 'scheduled' && opensAt > now) {
        return updateLink(tx, link.id, { nextSyncAt: opensAt });
      }
      const ticket = await beginSync(context, tx, member, link, link.syncReason);
      if (ticket)
        await context.jobs.enqueue(tx, syncJob, ticket, { ...shareOf(link), lane: 'background' });
    });
  },
};
