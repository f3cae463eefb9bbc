import { byBestOffer, type Ranked } from './rules';

export interface OfferPick<Candidate> {
  offer: Candidate;
  /** How many open offers lend the whole amount. With none, the pick is the one that lends most. */
  wholeCount: number;
  /** The middle rate of those, where it is above the pick's. */
  middleRate: number | null;
}

/** A lower rate is no use on less than is needed, so the whole amount comes first. */
export function bestPick<Candidate extends Ranked>(
  openOffers: readonly Candidate[],
  amount: number,
): OfferPick<Candidate> | null {
  const open = [...openOffers].sort(byBestOffer);
  const whole = open.filter(({ limit }) => limit >= amount);
  const offer = whole[0] ?? [...open].sort((first, second) => second.limit - first.limit)[0];
  if (!offer || open.length < 2) return null;
  const middle = whole[Math.floor((whole.length - 1) / 2)]?.rate ?? offer.rate;
  return { offer, wholeCount: whole.length, middleRate: middle > offer.rate ? middle : null };
}
