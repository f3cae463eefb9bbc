// Raises that a member made at a bureau by themselves, and wrote down afterwards.
import { addDays, addMonths } from '../time/seoul';
import type { RaiseItem } from './items';
import type { RecordedRaise, RecordedRaiseFacts } from './recorded-schemas';
import { type BonusDates, bonusPhase } from './standing';

/** The published rule. No bureau tells us these dates, so they are shown as estimates. */
const BONUS_MONTHS = 6;
const WARNING_DAYS = 14;
export const MAX_RECORDED_RAISES = 100;

export function estimatedBonusDates(countedFrom: string): BonusDates {
  const lapseDay = addMonths(countedFrom, BONUS_MONTHS);
  return { countedUntil: addDays(lapseDay, -1), renewableFrom: addDays(lapseDay, -WARNING_DAYS) };
}

interface Hold {
  raise: RecordedRaiseFacts;
  item: RaiseItem;
  hasBonus: boolean;
}

/** No points can mean a bonus that was renewed, one that was in force anyway, or none. */
function nextHold(before: Hold | undefined, raise: RecordedRaiseFacts, item: RaiseItem): Hold {
  if (raise.points !== 0) return { raise, item, hasBonus: true };
  const phase = before?.hasBonus && bonusPhase(estimatedBonusDates(before.raise.date), raise.date);
  if (before && phase === 'counted') return before;
  return { raise, item, hasBonus: phase === 'renewable' };
}

/** Where each stands, newest first. A bureau holds one bonus an item, so a later raise takes it over. */
export function standingsOfRecorded(
  recorded: readonly RecordedRaiseFacts[],
  today: string,
): RecordedRaise[] {
  const oldestFirst = [...recorded].sort((one, other) => one.date.localeCompare(other.date));
  const holds = new Map<string, Hold>();
  const earners = new Set<RecordedRaiseFacts>();
  for (const raise of oldestFirst) {
    for (const item of raise.items) {
      const key = `${raise.bureau} ${item}`;
      const hold = nextHold(holds.get(key), raise, item);
      holds.set(key, hold);
      if (hold.hasBonus) earners.add(hold.raise);
    }
  }
  return oldestFirst.reverse().map((raise) => {
    const { id, bureau, items, date, points, score } = raise;
    const facts = { id, bureau, items, date, points, score };
    const heldItems = items.filter((item) => {
      const hold = holds.get(`${bureau} ${item}`);
      return hold?.raise === raise && hold.hasBonus;
    });
    if (heldItems.length === 0)
      return { ...facts, state: earners.has(raise) ? 'replaced' : 'no_gain', bonus: null };
    const dates = estimatedBonusDates(date);
    return { ...facts, state: bonusPhase(dates, today), bonus: { items: heldItems, ...dates } };
  });
}
