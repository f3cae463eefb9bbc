import { shiftMonth } from '@csf/contract/time/seoul';
import { randomFrom } from '../core/random';
import type { LifeCard } from './life';

/** A whole month's purchases on a credit card: within a third of the usual, and within the limit. */
export function cardUse(card: LifeCard, month: string): number {
  if (month < card.openedOn.slice(0, 7)) return 0;
  const percent = randomFrom(card.reference, month).int(70, 130);
  return Math.min(card.limit, Math.round((card.usualUse * percent) / 10_000) * 100);
}

/** What a bureau sees on a day: last month's statement, unless its holder has since set the figure. */
export function reportedUse(card: LifeCard, day: string): number {
  const held = card.heldAt?.findLast((each) => each.day <= day);
  return held?.used ?? cardUse(card, shiftMonth(day.slice(0, 7), -1));
}
