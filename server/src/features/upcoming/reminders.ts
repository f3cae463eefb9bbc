import { seoulDay, seoulTime } from '@csf/contract/time/seoul';
import { forecast } from '@csf/contract/upcoming/forecast';
import { reminderFor } from '@csf/contract/upcoming/reminders';
import type { MemberCall } from '../../platform/http/call';
import { defineJob, type Sweep } from '../../platform/jobs/job';
import { withMember } from '../../platform/members/member';
import { queueText } from '../texts/service';
import { loadKnowledge } from './knowledge';
import { claimUnchecked, loadChoices, saveChoices } from './repository';

/** After the night's syncs, and when a text may go. */
const CHECKS_FROM = '08:00:00';

export function chooseTexts(
  call: MemberCall<{ ok: true }>,
  wantsTexts: boolean,
): Promise<{ ok: true }> {
  return call.commit(async (tx, member) => {
    await saveChoices(tx, member, {
      ...(await loadChoices(tx, member)),
      wantsTexts,
      checkedOn: null,
    });
    return { ok: true };
  });
}

export const remindJob = defineJob<{ memberId: string }>({
  name: 'upcoming.remind',
  lane: 'background',
  needs: ['identity'],
  async run(context, { memberId }) {
    await withMember(context, memberId, async (tx, member) => {
      const choices = await loadChoices(tx, member);
      if (!choices.wantsTexts) return;
      const today = seoulDay(context.clock.now());
      const { shortfalls } = forecast(await loadKnowledge(context, tx, member), today);
      const due = shortfalls.flatMap(({ date }) => {
        const reminder = reminderFor(date, today);
        return reminder ? `${date} ${reminder}` : [];
      });
      const fresh = due.filter((each) => !choices.texted.includes(each));
      if (fresh.length === 0) return;
      const isLast = fresh.some((each) => each.endsWith('last'));
      await queueText(context, tx, member, isLast ? 'shortfall_near' : 'shortfall_ahead');
      const texted = [...choices.texted.filter((each) => each >= today), ...fresh];
      await saveChoices(tx, member, { ...choices, texted });
    });
  },
});

export const remindersSweep: Sweep = {
  name: 'upcoming.reminders',
  everyMinutes: 30,
  needs: ['identity'],
  async run(context) {
    const now = context.clock.now();
    if (seoulTime(now) < CHECKS_FROM) return;
    await context.db.transaction(async (tx) => {
      for (const memberId of await claimUnchecked(tx, seoulDay(now))) {
        await context.jobs.enqueue(tx, remindJob, { memberId });
      }
    });
  },
};
