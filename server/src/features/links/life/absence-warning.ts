import { DAY_MS } from '@csf/contract/time/seoul';
import { later } from '../../../platform/clock';
import type { Sweep } from '../../../platform/jobs/job';
import { queueText } from '../../texts/service';
import { updateLink } from '../repository';
import { linkSettings } from '../settings';
import { forEachLink } from './each-link';
import { linksWhere } from './repository';

const WARNING_DAYS = 30;

/** Texts a member once in each absence, before it costs them their links. A failed text is sent anew. */
export const warnAbsentMembers: Sweep = {
  name: 'links.absence-warnings',
  needs: ['identity'],
  everyMinutes: 6 * 60,
  async run(context) {
    const now = context.clock.now();
    const tooLate = later(now, -context.read(linkSettings).LINK_DELETE_AFTER_DAYS_AWAY * DAY_MS);
    const isDue = linksWhere.unwarnedAndLastSeenBetween(
      tooLate,
      later(tooLate, WARNING_DAYS * DAY_MS),
    );
    await forEachLink(context, isDue, async (tx, member, link) => {
      await updateLink(tx, link.id, { absenceWarnedAt: now });
      await queueText(context, tx, member, 'links_ending');
    });
  },
};
