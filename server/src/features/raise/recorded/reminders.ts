import { standingsOfRecorded } from '@csf/contract/raise/recorded';
import { addDays, seoulDay } from '@csf/contract/time/seoul';
import type { Context } from '../../../platform/context';
import type { Db } from '../../../platform/db/database';
import type { Account } from '../../../platform/members/member';
import { addNotice, removeNotices } from '../../notices/service';
import { queueText } from '../../texts/service';
import type { KeptRaise } from '../model';

const NOTICE_KINDS = { renewable: 'bonus_lapsing', lapsed: 'bonus_lapsed' } as const;

/** The days on which a recorded bonus next calls for a notice. */
export function reminderDays(recorded: KeptRaise[]): string[] {
  // Which raise holds which bonus does not depend on the day.
  return standingsOfRecorded(recorded, '').flatMap(({ id, bonus }) => {
    const told = recorded.find((raise) => raise.id === id)?.told;
    if (!bonus || told === 'lapsed') return [];
    return told ? addDays(bonus.countedUntil, 1) : bonus.renewableFrom;
  });
}

/** Gives each warning once, and takes back those that no longer hold. The caller saves the file. */
export async function remind(
  context: Context,
  tx: Db,
  member: Account,
  recorded: KeptRaise[],
): Promise<void> {
  for (const { id, state, bonus } of standingsOfRecorded(recorded, seoulDay(context.clock.now()))) {
    const raise = recorded.find((it) => it.id === id);
    const due = state === 'renewable' || state === 'lapsed' ? state : null;
    if (!raise || raise.told === due) continue;
    raise.told = due;
    if (due && bonus) {
      const notice = { kind: NOTICE_KINDS[due], targetId: id, date: bonus.countedUntil };
      await addNotice(context, tx, member, { ...notice, isEstimate: true });
      if (due === 'renewable') await queueText(context, tx, member, 'bonus_lapsing');
    } else {
      await removeNotices(context, tx, member, ({ targetId }) => targetId === id);
    }
  }
}
