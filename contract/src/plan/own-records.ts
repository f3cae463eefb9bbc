import type { BureauName } from '../credit/schemas';
import { RAISE_ITEMS } from '../raise/items';
import type { RecordedRaise } from '../raise/recorded-schemas';
import { addDays } from '../time/seoul';
import type { RecordStanding } from './facts';

/** A record that earned nothing is worth another try after this long. */
const RETRY_DAYS = 90;

/** Where each record stands for a member who sends them to the bureau by themselves. */
export function standingsOfOwn(
  raises: readonly RecordedRaise[],
  bureau: BureauName | null,
  today: string,
): RecordStanding[] {
  const atBureau = raises.filter((raise) => raise.bureau === (bureau ?? raise.bureau));
  return RAISE_ITEMS.map((item): RecordStanding => {
    const held = atBureau.find(
      ({ state, bonus }) => state !== 'lapsed' && bonus?.items.includes(item),
    );
    if (held?.bonus) {
      const canHelp = held.state === 'renewable';
      const { countedUntil, renewableFrom } = held.bonus;
      const state = canHelp ? 'renewable' : 'counted';
      return {
        item,
        state,
        canHelp,
        bonusPoints: 0,
        countedUntil,
        retryOn: canHelp ? null : renewableFrom,
      };
    }
    const last = atBureau.find(({ items }) => items.includes(item));
    const retryOn = last && addDays(last.date, RETRY_DAYS);
    const none = { item, bonusPoints: 0, countedUntil: null };
    return retryOn && retryOn > today
      ? { ...none, state: 'waiting', canHelp: false, retryOn }
      : { ...none, state: last ? 'ready' : 'never_sent', canHelp: true, retryOn: null };
  });
}
