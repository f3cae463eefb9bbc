import type { LinkConsent } from '@csf/contract/links/schemas';
import { addDays, seoulDay, seoulInstant } from '@csf/contract/time/seoul';
import type { Context } from '../../../platform/context';
import type { Db } from '../../../platform/db/database';
import type { Sweep } from '../../../platform/jobs/job';
import type { Account } from '../../../platform/members/member';
import { addNotice } from '../../notices/service';
import { type StoredLink, updateLink } from '../repository';
import { publishLink } from '../publish/link';
import { forEachLink } from './each-link';
import { linksWhere } from './repository';

const NOTICE_DAYS_BEFORE = [30, 7];

export function nextNoticeAt({ endsOn }: LinkConsent, now: Date): Date | null {
  const times = NOTICE_DAYS_BEFORE.map((days) => seoulInstant(addDays(endsOn, -days)));
  return times.find((time) => time > now) ?? null;
}

export function endsSoon({ endsOn }: LinkConsent, now: Date): boolean {
  return addDays(endsOn, -Math.max(...NOTICE_DAYS_BEFORE)) <= seoulDay(now);
}

/** Stops all syncing until the member reconnects. The data stays. */
export async function expireLink(
  context: Context,
  tx: Db,
  member: Account,
  link: StoredLink,
): Promise<void> {
  // A damaged link only reads as expired, until this has stored it so.
  if (link.status === 'expired' && !link.expiresAt) return;
  await updateLink(tx, link.id, {
    status: 'expired',
    failure: null,
    syncPhase: null,
    syncId: null,
    runnerId: null,
    nextSyncAt: null,
    expiresAt: null,
    nextNoticeAt: null,
  });
  await publishLink(context, tx, member, link.id);
  const today = seoulDay(context.clock.now());
  const date = link.consent.endsOn < today ? link.consent.endsOn : today;
  await addNotice(context, tx, member, {
    kind: 'link_expired',
    targetId: link.id,
    institutionId: link.institutionId,
    date,
  });
}

export const expireLinks: Sweep = {
  name: 'links.expiry',
  everyMinutes: 1,
  async run(context) {
    const now = context.clock.now();
    await forEachLink(context, linksWhere.endedBy(now), (tx, member, link) =>
      expireLink(context, tx, member, link),
    );
    await forEachLink(context, linksWhere.noticeDueBy(now), async (tx, member, link) => {
      await addNotice(context, tx, member, {
        kind: 'link_expiring',
        targetId: link.id,
        institutionId: link.institutionId,
        date: link.consent.endsOn,
      });
      await updateLink(tx, link.id, { nextNoticeAt: nextNoticeAt(link.consent, now) });
    });
  },
};
