import { seoulDay } from '@csf/contract/time/seoul';
import { type Forecast, forecast } from '@csf/contract/upcoming/forecast';
import { type IdleCash, idleCashOf } from '@csf/contract/upcoming/idle-cash';
import type { AccountLabel, ShortfallAlert } from '@csf/contract/upcoming/schemas';
import { type Unpaid, unpaidOf } from '@csf/contract/upcoming/unpaid';
import { defineSummary, type Summaries } from '../../platform/summaries';
import { disputesSummary } from '../credit/service';
import { debtsSummary } from '../debts/service';
import { assetsSummary } from '../ledger/service';
import { loadKnowledge } from './knowledge';

interface Outlook {
  day: string;
  alerts: ShortfallAlert[];
  idleCash: IdleCash | null;
  unpaid: Unpaid;
}

function alertsOf({ projections, shortfalls }: Forecast): ShortfallAlert[] {
  function labelOf(accountId: string | null): AccountLabel | null {
    const account = projections.find((each) => each.account.id === accountId)?.account;
    if (!account) return null;
    const { id, name, institutionId, maskedNumber } = account;
    return { id, name, institutionId, maskedNumber };
  }
  return shortfalls
    .filter((each) => shortfalls.find(({ accountId }) => accountId === each.accountId) === each)
    .flatMap(({ accountId, coverAccountId, date, amount }) => {
      const account = labelOf(accountId);
      return account ? { date, amount, account, cover: labelOf(coverAccountId) } : [];
    });
}

export const upcomingSummary = defineSummary<Outlook>({
  name: 'upcoming',
  version: 2,
  dependsOn: [assetsSummary, debtsSummary, disputesSummary],
  holdsAt: ({ day }, now) => day === seoulDay(now),
  async build(context, db, member) {
    const day = seoulDay(context.clock.now());
    const known = await loadKnowledge(context, db, member);
    const ahead = forecast(known, day);
    return {
      day,
      alerts: alertsOf(ahead),
      idleCash: idleCashOf(known, ahead),
      unpaid: unpaidOf(known, day),
    };
  },
});

/** Each account's first shortfall, the soonest first. */
export function shortfallsOf(summaries: Summaries): ShortfallAlert[] {
  return summaries.get(upcomingSummary)?.alerts ?? [];
}

export function idleCashIn(summaries: Summaries): IdleCash | null {
  return summaries.get(upcomingSummary)?.idleCash ?? null;
}

export function unpaidIn(summaries: Summaries): Unpaid {
  return summaries.get(upcomingSummary)?.unpaid ?? {};
}
