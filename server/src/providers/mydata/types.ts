import type { Bill } from '@csf/contract/ledger/bills';
import type { Money } from '@csf/contract/ledger/entries';
import type { Industry } from '@csf/contract/links/schemas';
import type { LoanKind, RepaymentMethod } from '@csf/contract/loans/schemas';

/** One business of one institution, as the portal lists it. Each has its own token. */
export interface Org {
  code: string;
  institutionId: string;
  industry: Industry;
  baseUrl: string;
  relayCode: string | undefined;
  hasSignInPage: boolean;
  /** When scheduled calls are allowed, in minutes after Seoul's midnight. Empty means always. */
  offPeak: { from: number; to: number }[];
}

/** Why we are calling. It decides how much may be asked for, and how often. */
export type CallReason = 'user-consent' | 'user-refresh' | 'scheduled';

export interface Tokens {
  accessToken: string;
  accessExpiresAt: string;
  refreshToken: string;
  refreshExpiresAt: string;
}

interface Listed {
  /** What identifies the asset at its institution, through syncs and reconnects. */
  key: string;
  name: string;
  number: string;
  consented: boolean;
}

export interface DepositListing extends Listed {
  type: 'deposit';
  tranche?: string | undefined;
  form: 'demand' | 'time' | 'instalment' | 'other';
  foreign: boolean;
  overdraft: boolean;
}

export interface LoanListing extends Listed {
  type: 'loan';
  tranche?: string | undefined;
  loanKind: LoanKind;
}

/** The standard lists these with their figures, and gives them no calls of their own. */
export interface CardLoanListing extends Listed {
  type: 'card_loan';
  terms: LoanTerms;
  balance: LoanBalance;
}

export interface CardListing extends Listed {
  type: 'card';
  kind: 'credit' | 'debit';
}

export type Listing = DepositListing | LoanListing | CardLoanListing | CardListing;

export interface DepositTerms {
  openedOn: string | null;
  maturesOn: string | null;
}

export interface DepositBalance {
  balances: Money[];
  rate: number | null;
  instalmentsPaid: number | null;
}

export interface LoanTerms extends DepositTerms {
  rate: number | null;
  isCreditLine: boolean;
  /** Null for one with a balloon, or a mix. */
  method?: RepaymentMethod | null;
  dueDay?: number | null;
  interestOnlyUntil?: string | null;
  /** The number of the account that is debited. */
  paidFrom?: string | null;
}

export interface LoanBalance {
  currency: string;
  principal: number;
  outstanding: number;
  nextDueDate: string | null;
}

export interface IssuedBill extends Pick<Bill, 'dueDate' | 'amount'> {
  month: string;
  /** Tells apart the bills of a member who has several billing days. */
  tranche?: string | undefined;
  billingDay: number | null;
}

export interface NextPayments {
  isRevolving: boolean;
  due: Bill[];
}

/** A reply kept with its search timestamp, so that the next call can be told "unchanged". */
export interface Stamped<Value> {
  value: Value;
  stamp: string;
  /** The weekly quota refused the last call, so the value may have changed since. */
  isWithheld?: boolean;
}

export interface Figures {
  depositTerms?: Stamped<DepositTerms>;
  depositBalance?: Stamped<DepositBalance>;
  loanTerms?: Stamped<LoanTerms>;
  loanBalance?: Stamped<LoanBalance>;
  cardTerms?: Stamped<{ openedOn: string | null; paidFrom?: string | null }>;
}

/** Each is one of the standard's history calls, and has its own cursor. */
export type StreamName = 'deposit' | 'loan' | 'domestic' | 'overseas';
