import type { BureauName } from '@csf/contract/credit/schemas';
import { isOverdue } from '@csf/contract/loans/overdue';
import { RAISE_ITEMS } from '@csf/contract/raise/items';
import { standingsOfRecorded } from '@csf/contract/raise/recorded';
import type { RecordedRaise } from '@csf/contract/raise/recorded-schemas';
import type { ItemStanding, Renewal } from '@csf/contract/raise/schemas';
import { type LastCheck, standingOf } from '@csf/contract/raise/standing';
import { seoulDay } from '@csf/contract/time/seoul';
import type { Context } from '../../platform/context';
import type { Summaries } from '../../platform/summaries';
import { type CreditFile, creditFileOf } from '../credit/service';
import { type Raising, raisingOf } from './summary';

function lastCheckOf({ latest, unscored, loans }: CreditFile): LastCheck | null {
  const at = latest?.fetchedAt ?? unscored?.checkedAt;
  return at ? { at, score: latest?.score ?? null, overdue: loans.some(isOverdue) } : null;
}

export function standingsAt(
  bureau: BureauName,
  raising: Raising,
  credit: CreditFile,
  today: string,
): ItemStanding[] {
  const records = raising.bureaus[bureau];
  const underWay = raising.open.flatMap((open) => (open.bureau === bureau ? open.underWay : []));
  return RAISE_ITEMS.map((item) => {
    const history = {
      item,
      inProgress: underWay.includes(item),
      lastAttempt: records?.attempts[item] ?? null,
      bonus: records?.bonuses[item] ?? null,
    };
    return standingOf(history, lastCheckOf(credit), today);
  });
}

/** Which records can be sent or renewed at a bureau today, and when each bonus lapses. */
export function raiseStandingsOf(
  context: Context,
  summaries: Summaries,
  bureau = context.settings.BUREAU,
): ItemStanding[] {
  const today = seoulDay(context.clock.now());
  return standingsAt(bureau, raisingOf(summaries), creditFileOf(summaries, bureau), today);
}

/** Null while automatic renewal is off. */
export function renewalOf({ clock }: Context, summaries: Summaries): Renewal | null {
  const { renewal } = raisingOf(summaries);
  return renewal && new Date(renewal.approvedUntil) > clock.now() ? renewal : null;
}

/** The raises that the member made at a bureau by themselves, newest first. */
export function recordedRaisesOf({ clock }: Context, summaries: Summaries): RecordedRaise[] {
  return standingsOfRecorded(raisingOf(summaries).recorded, seoulDay(clock.now()));
}
