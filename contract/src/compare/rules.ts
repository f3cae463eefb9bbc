import type { Offer } from './schemas';

/** Percent a year, fees included (대부업법 제8조, 이자제한법 제2조). */
export const LEGAL_MAX_RATE = 20;

export const MIN_LOAN_AMOUNT = 500_000;
export const MAX_LOAN_AMOUNT = 300_000_000;
export const MAX_INCOME = 10_000_000_000;
/** A yearly income above 0 and below this is nearly always a figure meant in 만원. */
export const MIN_INCOME = 100_000;

export const PURPOSES = ['living', 'refinance', 'housing', 'car', 'business', 'other'] as const;
export const EMPLOYMENTS = [
  'employee',
  'public_servant',
  'self_employed',
  'freelancer',
  'unemployed',
] as const;
export const HOUSINGS = ['owned', 'jeonse', 'monthly_rent', 'family'] as const;
export const LOAN_TERMS = [12, 24, 36, 48, 60] as const;
export const DEFAULT_LOAN_TERM = 36;

/** An offer is good until, but not at, its expiry. */
export function isExpired(offer: Pick<Offer, 'expiresAt'>, now: Date): boolean {
  return now.getTime() >= Date.parse(offer.expiresAt);
}

export type Ranked = Pick<Offer, 'rate' | 'limit' | 'institutionId'>;

/** The lowest rate first, then the higher limit. The order never depends on who answered first. */
export function byBestOffer(first: Ranked, second: Ranked): number {
  return (
    first.rate - second.rate ||
    second.limit - first.limit ||
    first.institutionId.localeCompare(second.institutionId)
  );
}
