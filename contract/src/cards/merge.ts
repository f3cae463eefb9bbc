import { pairUp } from './pair-up';
import type { HeldCard } from './held-card';

const LIKENESSES: ((reported: HeldCard, linked: HeldCard) => boolean)[] = [
  (reported, linked) => reported.name === linked.name && reported.openedOn === linked.openedOn,
  (reported, linked) => reported.name === linked.name,
  (reported, linked) => reported.openedOn !== null && reported.openedOn === linked.openedOn,
  // A reissue changes the date, and the bureau may not know the product's name.
  () => true,
];

/** Keeps the link's id, by which `/cards/:id` knows the card. */
function combine(linked: HeldCard, reported: HeldCard | undefined): HeldCard {
  if (!reported) return linked;
  const { limit, used, openedOn } = reported;
  return { ...linked, limit, used, openedOn: openedOn ?? linked.openedOn, source: 'both' };
}

/** Each card once, credit cards first. The bureau knows no debit cards. */
export function mergeCards(reported: readonly HeldCard[], linked: readonly HeldCard[]): HeldCard[] {
  const credit = linked.filter((card) => card.kind === 'credit');
  const debit = linked.filter((card) => card.kind === 'debit');
  const { pairs, onlyReported } = pairUp(reported, credit, LIKENESSES);
  return [...credit.map((card) => combine(card, pairs.get(card))), ...onlyReported, ...debit];
}
