import { randomFrom } from '../core/random';
import type { LifeCard } from './life';

/** A whole month's purchases on a credit card: within a third of the usual, and within the limit. */
export function cardUse(card: LifeCard, month: string): number {
  if (month < card.openedOn.slice(0, 7)) return 0;
  const percent = randomFrom(card.reference, month).int(70, 130);
  return Math.min(card.limit, Math.round((card.usualUse * percent) / 10_000) * 100);
}
