import { seoulDay } from '@csf/contract/time/seoul';
import { forecast } from '@csf/contract/upcoming/forecast';
import { firstPayer } from '@csf/contract/upcoming/held';
import type { Correction } from '@csf/contract/upcoming/input';
import type { UpcomingItem } from '@csf/contract/upcoming/schemas';
import { AppError, found } from '../../platform/errors';
import type { MemberCall } from '../../platform/http/call';
import { refreshSummary } from '../../platform/summaries';
import { loadKnowledge } from './knowledge';
import { loadChoices, saveChoices } from './repository';
import { upcomingSummary } from './summary';

/** Far enough to reach an item that was paid early this month. */
const DAYS_SEARCHED = 70;

/** What only its source can change. */
const FIXED: Record<UpcomingItem['kind'], (keyof Correction)[]> = {
  card_bill: ['amount', 'isDismissed'],
  loan: ['amount', 'dayOfMonth', 'isDismissed'],
  recurring: ['accountId'],
};

export function correctItem(
  call: MemberCall<{ ok: true }>,
  id: string,
  changes: Correction,
): Promise<{ ok: true }> {
  const { context } = call;
  return call.commit(async (tx, member) => {
    const known = await loadKnowledge(context, tx, member);
    const ahead = forecast(known, seoulDay(context.clock.now()), DAYS_SEARCHED);
    const shown = [...ahead.items, ...ahead.income, ...ahead.undated, ...ahead.dismissed];
    const { kind } = found(shown.find((each) => each.id === id));
    const field = FIXED[kind].find((name) => changes[name]);
    if (field) throw new AppError('correction_not_allowed', { field });
    if (changes.accountId && !firstPayer(known, [changes.accountId]))
      throw new AppError('paying_account_invalid', { field: 'accountId' });

    const choices = await loadChoices(tx, member);
    choices.corrections[id] = { ...choices.corrections[id], ...changes };
    await saveChoices(tx, member, choices);
    await refreshSummary(context, tx, member, upcomingSummary);
    return { ok: true };
  });
}
