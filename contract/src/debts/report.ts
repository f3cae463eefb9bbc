import type { Freshness, Gap, SourceKind } from '../freshness/schemas';
import type { Loan } from '../loans/schemas';

type Unknowable<Facts> = { [Key in keyof Facts]?: Facts[Key] | null | undefined };

type KnownFacts = Pick<Loan, 'institutionId' | 'institutionName' | 'name' | 'kind' | 'outstanding'>;

export type OptionalFacts = Unknowable<
  Pick<
    Loan,
    | 'accountId'
    | 'principal'
    | 'rate'
    | 'startDate'
    | 'maturityDate'
    | 'method'
    | 'monthlyPayment'
    | 'payingAccountId'
    | 'nextDueDate'
    | 'daysPastDue'
  >
>;

/** A loan as one source tells it. Only a bureau gives `daysPastDue`. */
export interface ReportedLoan extends KnownFacts, OptionalFacts {
  /** Always the same within its source. Two sources that use one id mean one loan. */
  id: string;
  asOf: string;
  /** Its facts are then the last ones known, and `asOf` is when it was found closed. */
  isClosed?: boolean;
}

/** All that one source now says of a member's loans. */
export interface LoanReport {
  sourceId: string;
  kind: SourceKind;
  loans: ReportedLoan[];
  /** When a lender or a bureau last read its whole list, if `loans` is all of it. */
  wholeListAt: string | null;
  gaps: Gap[];
}

export interface KeptLoan extends ReportedLoan {
  /** The id under which the member knew the loan when this source first told of it. */
  knownAs: string;
}

/** A source's last report, with the loans that it once listed and has since closed. */
export interface KeptReport extends LoanReport {
  loans: KeptLoan[];
}

/** Each open loan once: overdue ones first, then the largest. */
export interface Debts {
  loans: Loan[];
  outstanding: number;
  /** Its `asOf` is null while nothing is known, and `outstanding` then means nothing. */
  freshness: Freshness;
}
