import { addMonths } from '../time/seoul';
import type { LinkConsent } from './schemas';
import type { LinkTerms } from './terms';

export const TERM_YEARS = [1, 2, 3, 4, 5];

/** The terms that shorten none of these consents, and switch on nothing that one of them refused. */
export function presentTerms(consents: readonly LinkConsent[], today: string): LinkTerms {
  const outlasts = (years: number): boolean =>
    consents.every(({ endsOn }) => endsOn <= addMonths(today, 12 * years));
  return {
    years: TERM_YEARS.find(outlasts) ?? Math.max(...TERM_YEARS),
    backgroundSync: consents.every((consent) => consent.backgroundSync),
    memos: consents.every((consent) => consent.memos),
    merchantNames: consents.every((consent) => consent.merchantNames),
  };
}
