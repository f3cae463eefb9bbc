import { addDays, seoulDay } from '@csf/contract/time/seoul';
import { forecast } from '@csf/contract/upcoming/forecast';
import { type Unpaid, unpaidOf } from '@csf/contract/upcoming/unpaid';
import { type IdleCash, idleCashOf } from '@csf/contract/upcoming/idle-cash';
import { BALANCE_DAYS_CURRENT, DAYS_AHEAD } from '@csf/contract/upcoming/limits';
import type { Projection } from '@csf/contract/upcoming/projection';
import type { AccountLabel, ShortfallAlert } from '@csf/contract/upcoming/schemas';
import { defineSummary, type Summaries } from '../../platform/summaries';
import { debtsSummary } from '../debts/service';
import { assetsSummary } from '../ledger/service';
import { loadKnowledge } from './knowledge';

interface DatedAlert extends ShortfallAlert {
  /** Of the account's balance, and of the covering one's. */
  balanceDay: string;
  coverDay: string;
}

interface Outlook {
  alerts: DatedAlert[];
  idleCash: IdleCash | null;
  unpaid: Unpaid;
}

function labelOf({ account: { id, name, institutionId, maskedNumber } }: Projection): AccountLabel {
  return { id, name, institutionId, maskedNumber };
}

/** It holds for as long as its balances do, so it looks that much further ahead. */
export const upcomingSummary = defineSummary<Outlook>({
  name: 'upcoming',
  version: 1,
  dependsOn: [assetsSummary, debtsSummary],
  async build(context, db, member) {
    const known = await loadKnowledge(context, db, member);
    const ahead = forecast(known, seoulDay(context.clock.now()), DAYS_AHEAD + BALANCE_DAYS_CURRENT);
    const projectionOf = (id: string | null): Projection | undefined =>
      ahead.projections.find(({ account }) => account.id === id);
    const firsts = ahead.shortfalls.filter(
      (each, _, all) => all.find(({ accountId }) => accountId === each.accountId) === each,
    );
    const alerts = firsts.flatMap(({ accountId, coverAccountId, date, amount }): DatedAlert[] => {
      const [short, cover] = [projectionOf(accountId), projectionOf(coverAccountId)];
      if (!short?.balanceDay) return [];
      const days = { balanceDay: short.balanceDay, coverDay: cover?.balanceDay ?? '' };
      return [
        { date, amount, account: labelOf(short), cover: cover ? labelOf(cover) : null, ...days },
      ];
    });
    const idleCash = idleCashOf(known, ahead);
    const unpaid = unpaidOf(known, ahead.from);
    const hasNews = alerts.length > 0 || idleCash || ahead.late.length > 0;
    return hasNews ? { alerts, idleCash, unpaid } : null;
  },
});

function oldestCurrentDay(now: Date): string {
  return addDays(seoulDay(now), -BALANCE_DAYS_CURRENT);
}

/** Each account's first shortfall, the soonest first. */
export function shortfallsOf(summaries: Summaries, now: Date): ShortfallAlert[] {
  return (summaries.get(upcomingSummary)?.alerts ?? []).flatMap(
    ({ balanceDay, coverDay, ...alert }) => {
      const oldest = oldestCurrentDay(now);
      if (balanceDay < oldest || alert.date > addDays(seoulDay(now), DAYS_AHEAD)) return [];
      return { ...alert, cover: coverDay < oldest ? null : alert.cover };
    },
  );
}

export function idleCashIn(summaries: Summaries, now: Date): IdleCash | undefined {
  const idleCash = summaries.get(upcomingSummary)?.idleCash;
  return idleCash && idleCash.balanceDay >= oldestCurrentDay(now) ? idleCash : undefined;
}

export function unpaidIn(summaries: Summaries): Unpaid {
  return summaries.get(upcomingSummary)?.unpaid ?? {};
}
