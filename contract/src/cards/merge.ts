import { pairUp } from './pair-up';
import type { HeldCard, ListedCard } from './held-card';

const LIKENESSES: ((reported: HeldCard, linked: HeldCard) => boolean)[] = [
  (reported, linked) => reported.name === linked.name && reported.openedOn === linked.openedOn,
  (reported, linked) => reported.name === linked.name,
  (reported, linked) => reported.openedOn !== null && reported.openedOn === linked.openedOn,
  (reported, linked) => reported.limit !== null && reported.limit === linked.limit,
  // A reissue changes the date, and the bureau may not know the product's name.
  () => true,
];

function asListed(reported: HeldCard, asOf: string | null): ListedCard {
  return { ...reported, maskedNumber: '', freshness: { sources: ['bureau'], asOf, gaps: [] } };
}

/** Keeps the ledger's id, by which `/cards/:id` knows the card. The newer figures win. */
function combine(held: ListedCard, reported: ListedCard | undefined): ListedCard {
  if (!reported) return held;
  const isHeldNewer =
    held.used !== null && (held.freshness.asOf ?? '') >= (reported.freshness.asOf ?? '');
  const [newer, older] = isHeldNewer ? [held, reported] : [reported, held];
  return {
    ...held,
    limit: newer.limit ?? older.limit,
    used: newer.used ?? older.used,
    openedOn: reported.openedOn ?? held.openedOn,
    source: held.source === 'link' ? 'both' : 'bureau',
    freshness: { ...newer.freshness, sources: ['bureau', ...held.freshness.sources] },
  };
}

/** Each card once, credit cards first. The bureau knows no debit cards. */
export function mergeCards(
  bureau: { cards: readonly HeldCard[]; asOf: string | null },
  held: readonly ListedCard[],
): ListedCard[] {
  const reported = bureau.cards.map((card) => asListed(card, bureau.asOf));
  const credit = held.filter((card) => card.kind === 'credit');
  const debit = held.filter((card) => card.kind === 'debit');
  const { pairs, onlyReported } = pairUp(reported, credit, LIKENESSES);
  return [...credit.map((card) => combine(card, pairs.get(card))), ...onlyReported, ...debit];
}

/** The first bureau's cards and those that only another lists, as old as the oldest of them. */
export function cardsAtBureaus(files: readonly { cards: HeldCard[]; checkedAt: string | null }[]): {
  cards: HeldCard[];
  asOf: string | null;
} {
  const cards: HeldCard[] = [];
  const dates: string[] = [];
  for (const { cards: listed, checkedAt } of files) {
    const { onlyReported } = pairUp(listed, cards, LIKENESSES);
    cards.push(...onlyReported);
    if (checkedAt && onlyReported.length > 0) dates.push(checkedAt);
  }
  return { cards, asOf: dates.sort()[0] ?? null };
}
