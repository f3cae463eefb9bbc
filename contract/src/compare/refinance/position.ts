import { findInstitution } from '../../institutions/directory';
import type { InstitutionKind } from '../../institutions/schemas';
import { isOverdue } from '../../loans/overdue';
import type { Loan, LoanKind } from '../../loans/schemas';
import { type BankRates, scoreBandOf } from '../../products/rules';
import { addMonths, daysBetween, monthsUntil } from '../../time/seoul';
import { MIN_LOAN_AMOUNT } from '../rules';
import type { OwnTerms, Position, Refinancing } from './schemas';

export type LoanTerms = Pick<
  Loan,
  'institutionId' | 'kind' | 'outstanding' | 'rate' | 'startDate' | 'maturityDate' | 'method'
>;

/** The best of one comparison for a loan. No offer in it is beaten on both rate and limit. */
export interface Quote {
  comparisonId: string;
  askedOn: string;
  offers: {
    institutionName: string;
    institutionKind: InstitutionKind;
    rate: number;
    limit: number;
    expiresAt: string;
  }[];
}

/** The law allows a prepayment fee only in a loan's first three years. */
const FEE_MONTHS = 36;
const FEES_LOWERED_ON = '2025-01-13';
/** Published averages before and since that day: variable-rate credit loans, fixed-rate mortgages. */
const AVERAGE_FEE = {
  credit: { bank: { before: 0.83, since: 0.11 }, other: { before: 1.64, since: 1.33 } },
  housing: { bank: { before: 1.43, since: 0.56 }, other: { before: 1.64, since: 1.24 } },
};
const HOUSING_KINDS: readonly LoanKind[] = ['mortgage', 'jeonse'];
const FREE_KINDS: readonly LoanKind[] = ['card_loan', 'overdraft'];
const UNSECURED_KINDS: readonly LoanKind[] = ['credit', 'overdraft', 'card_loan', 'other'];
const WAIT_MONTHS = 6;
const TYPED_OFFER_DAYS = 30;

/** No source gives a loan's fee. Where the lender or the date is unknown, this is the dearer case. */
function assumedFeeRate({ institutionId, kind, startDate }: LoanTerms): number {
  const lender = institutionId ? findInstitution(institutionId) : undefined;
  const isFreeAtLender = lender?.id === 'kakaobank' || (lender?.internetOnly && kind === 'credit');
  if (FREE_KINDS.includes(kind) || isFreeAtLender) return 0;
  const averages = AVERAGE_FEE[HOUSING_KINDS.includes(kind) ? 'housing' : 'credit'];
  const average = averages[lender?.kind === 'bank' ? 'bank' : 'other'];
  return startDate && startDate >= FEES_LOWERED_ON ? average.since : average.before;
}

/** The fee falls evenly to nothing, over the loan's term or three years if that is shorter. */
function feeShare(startDate: string | null, maturityDate: string | null, today: string): number {
  if (!startDate) return 1;
  const agreed = maturityDate ? monthsUntil(startDate, maturityDate) : 0;
  const term = agreed > 0 ? Math.min(FEE_MONTHS, agreed) : FEE_MONTHS;
  return Math.max(0, term - monthsUntil(startDate, today)) / term;
}

/** Null while neither a source nor the member has given the rate. */
export function positionOf(loan: LoanTerms, own: OwnTerms, today: string): Position | null {
  const rate = loan.rate ?? own.rate ?? null;
  if (rate === null) return null;
  const maturity = loan.maturityDate ?? own.maturityDate ?? null;
  // An overdraft is renewed at its maturity, and a date that has passed was extended.
  const endsOn = loan.kind !== 'overdraft' && maturity && maturity > today ? maturity : null;
  const left = endsOn ? Math.min(600, monthsUntil(today, endsOn)) : 0;
  return {
    outstanding: loan.outstanding,
    rate,
    monthsLeft: endsOn ? Math.ceil(left) : null,
    monthRun: Math.ceil(left) - left,
    method: loan.method ?? own.method ?? null,
    feeRate: own.feeRate ?? assumedFeeRate(loan),
    isFeeAssumed: (own.feeRate ?? null) === null,
    feeShare: feeShare(loan.startDate, endsOn, today),
  };
}

/** No lender holds a rate for long, so a typed one is forgotten. */
export function typedOfferRate(
  { offerRate = null, offerTypedOn }: OwnTerms,
  today: string,
): number | null {
  return daysBetween(offerTypedOn ?? today, today) <= TYPED_OFFER_DAYS ? offerRate : null;
}

export function obstacleTo(
  loan: Pick<Loan, 'kind' | 'outstanding'>,
  everyLoan: readonly Pick<Loan, 'daysPastDue'>[],
): Refinancing['obstacle'] {
  if (everyLoan.some(isOverdue)) return 'arrears';
  if (!UNSECURED_KINDS.includes(loan.kind)) return 'loan_kind';
  return loan.outstanding < MIN_LOAN_AMOUNT ? 'too_small' : null;
}

export function mayWaitUntil(
  { startDate }: LoanTerms,
  feeRate: number,
  today: string,
): string | null {
  const until = startDate && addMonths(startDate, WAIT_MONTHS);
  return feeRate === 0 && until && until > today ? until : null;
}

export function averageFor(rates: BankRates | null, score: number | null): Refinancing['average'] {
  if (!rates || score === null) return null;
  const band = scoreBandOf(score);
  const rate = rates.byBand[band];
  return rate === undefined ? null : { rate, band, asOf: rates.asOf };
}

/** From offers in order of rate, those that lend more of `amount` than every cheaper one. */
export function quotedOffers(offers: Quote['offers'], amount: number): Quote['offers'] {
  const kept: Quote['offers'] = [];
  for (const { institutionName, institutionKind, rate, limit, expiresAt } of offers) {
    const lent = Math.min(limit, amount);
    if (lent <= (kept.at(-1)?.limit ?? 0)) continue;
    kept.push({ institutionName, institutionKind, rate, limit: lent, expiresAt });
  }
  return kept;
}
