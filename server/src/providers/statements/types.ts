import type { Finding } from '@csf/contract/imports/schemas';
import type { Entry, Period } from '@csf/contract/ledger/entries';
import type { Holding } from '@csf/contract/ledger/holdings';
import type { LoanKind } from '@csf/contract/loans/schemas';

export interface StatementFile {
  fileName: string;
  bytes: Uint8Array;
  password?: string | undefined;
  /** The member's answer, for a file that does not name its institution. */
  institutionId?: string | undefined;
}

export interface StatementHolding extends Pick<
  Holding,
  'institutionId' | 'last4' | 'facts' | 'covered'
> {
  /** The same for the same account in every file. Null when the file gives no way to tell. */
  key: string | null;
  /** Newest first. */
  entries: Entry[];
  /** Where its balances do not chain, if anywhere. */
  holes?: Period[] | undefined;
}

export interface StatementLoan {
  /** The same for the same loan in every file. */
  key: string;
  name: string;
  kind: LoanKind;
  institutionId: string | null;
  institutionName: string | null;
  principal: number | null;
  outstanding: number;
  /** Percent a year. */
  rate: number | null;
  startDate: string | null;
  maturityDate: string | null;
}

export interface Statement {
  /** An institution's own `file`, or the export of another `app`. */
  kind: 'file' | 'app';
  /** Null for an app's export. */
  institutionId: string | null;
  /** Such as `kakaobank` or `banksalad`. */
  layout: string;
  /** Every transaction row, void and foreign ones included. */
  rows: number;
  /** In won, over the rows that are not void. A card's refunds are money in. */
  moneyIn: number;
  moneyOut: number;
  /** The instant at which the last day that it covers ended, or when it was read if that is sooner. */
  asOf: string;
  period: Period;
  holdings: StatementHolding[];
  score: { bureau: 'KCB'; score: number } | null;
  loans: StatementLoan[];
  /** The newest 50 gaps at most. */
  findings: Finding[];
}
