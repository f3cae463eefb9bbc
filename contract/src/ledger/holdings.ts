import type { Account, AccountState, HistoryProgress } from '../accounts/schemas';
import type { SourceKind } from '../freshness/schemas';
import type { Period } from './entries';

export type LedgerSourceKind = Exclude<SourceKind, 'bureau'>;

export interface AccountFacts extends Pick<
  Account,
  | 'kind'
  | 'product'
  | 'name'
  | 'maskedNumber'
  | 'foreignBalances'
  | 'rate'
  | 'openedOn'
  | 'maturesOn'
  | 'debt'
  | 'instalments'
> {
  type: 'account';
  /** Null where the source gives none. */
  balance: number | null;
}

export interface CardFacts {
  type: 'card';
  kind: 'credit' | 'debit';
  name: string;
  maskedNumber: string;
  openedOn: string | null;
  limit: number | null;
  used: number | null;
}

/** What one source says of one account or card. Several holdings may be the same account. */
export interface Holding {
  id: string;
  /**
   * The same in every file that holds this account, such as `kakaobank:4072`, so that holdings with
   * one key are one account. The member's pairings are remembered by it.
   */
  key: string;
  institutionId: string | null;
  /** The last digits of its number, where the source shows them. */
  last4: string | null;
  facts: AccountFacts | CardFacts;
  state: AccountState;
  /** When the facts were true. A file's are dated by the last day that it covers. */
  asOf: string | null;
  /** The days whose rows the source has given. */
  covered: Period | null;
  history: HistoryProgress;
}
