import { seoulDay } from '@csf/contract/time/seoul';
import { forecast } from '@csf/contract/upcoming/forecast';
import { firstPayer } from '@csf/contract/upcoming/held';
import type { Correction } from '@csf/contract/upcoming/input';
import { AppError, found } from '../../platform/errors';
import type { MemberCall } from '../../platform/http/call';
import { refreshSummary } from '../../platform/summaries';
import { loadKnowledge } from './knowledge';
import { loadChoices, saveChoices } from './repository';
import { upcomingSummary } from './summary';

/** Far enough to reach an item that was paid early this month. */
const DAYS_SEARCHED = 70;

export function correctItem(
  call: MemberCall<{ ok: true }>,
  id: string,
  changes: Correction,
): Promise<{ ok: true }> {
  const { context } = call;
  return call.commit(async (tx, member) => {
    const known = await loadKnowledge(context, tx, member);
    const { items, income, undated, dismissed } = forecast(
      known,
      seoulDay(context.clock.now()),
      DAYS_SEARCHED,
    );
    const { kind } = found(
      [...items, ...income, ...undated, ...dismissed].find((each) => each.id === id),
    );
    if (changes.isDismissed && kind !== 'recurring')
      throw new AppError('only_regular_dismissed', { field: 'isDismissed' });
    if (changes.accountId && !firstPayer(known, [changes.accountId]))
      throw new AppError('paying_account_invalid', { field: 'accountId' });

    const choices = await loadChoices(tx, member);
    const corrections = {
      ...choices.corrections,
      [id]: { ...choices.corrections[id], ...changes },
    };
    await saveChoices(tx, member, { ...choices, corrections });
    await refreshSummary(context, tx, member, upcomingSummary);
    return { ok: true };
  });
}
