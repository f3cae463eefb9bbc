import type { Eligibility, Joining } from './schemas';

export const PRODUCT_KINDS = ['deposit', 'savings', 'loan'] as const;
/** The terms, in months, for which the FSS collects rates. */
export const SAVING_TERMS = [1, 3, 6, 12, 24, 36] as const;
export const DEFAULT_AMOUNTS = { deposit: 10_000_000, savings: 300_000 } as const;
export const MAX_SAVING_AMOUNT = 10_000_000_000;
export const LONGEST_SEARCH = 100;

/** The FSS's score bands, best first. They are not grades: 900 itself is in the second. */
export const SCORE_BANDS = [
  '901-1000',
  '801-900',
  '701-800',
  '601-700',
  '501-600',
  '401-500',
  '301-400',
  '0-300',
] as const;
export type ScoreBand = (typeof SCORE_BANDS)[number];

/** The mean of what banks disclosed for their credit loans, by band. */
export interface BankRates {
  byBand: Partial<Record<ScoreBand, number>>;
  /** The latest month of disclosure among them. */
  asOf: string;
}

export function scoreBandOf(score: number): ScoreBand {
  return SCORE_BANDS.find((band) => score >= Number.parseInt(band)) ?? '0-300';
}

/** `age` is in full years, and `today` a Seoul day. */
export function eligibilityOf(joining: Joining, age: number | null, today: string): Eligibility {
  if (joining.lastDay !== null && joining.lastDay < today) return 'ended';
  if (age === null) {
    const hasAgeLimit = joining.minAge !== null || joining.maxAge !== null;
    return joining.restricted || hasAgeLimit ? 'conditional' : 'open';
  }
  if (age < (joining.minAge ?? 0) || age > (joining.maxAge ?? Infinity)) return 'outside_age';
  return joining.restricted ? 'conditional' : 'open';
}
