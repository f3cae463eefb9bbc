import type { Account, AccountState, HistoryProgress } from '../accounts/schemas';
import type { SourceKind } from '../freshness/schemas';
import type { Period } from './entries';

export type LedgerSourceKind = Exclude<SourceKind, 'bureau'>;

/** Whose word counts for more, where two sources tell of the same thing. */
export const SOURCE_RANK: Record<LedgerSourceKind, number> = { link: 0, file: 1, app: 2, typed: 3 };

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

/** A holding as the ledger keeps it, with who told of it. */
export interface SourcedHolding extends Holding {
  source: LedgerSourceKind;
  sourceId: string;
  /** The balance before its oldest row, by which a file with no number joins the one before. */
  opening: number | null;
  /** Whether any of an account's rows is a purchase, so that it takes part in spending. */
  hasPurchases: boolean;
  /** The time of a file's newest row, which tells the later of two that end on one day. */
  lastRowAt?: string | undefined;
  /** Where its balances do not chain, so that some rows are missing. */
  holes?: Period[] | undefined;
}

/** Below zero for what is owed. */
export function signedBalance({
  kind,
  balance,
}: Pick<AccountFacts, 'kind' | 'balance'>): number | null {
  return balance !== null && kind === 'loan' ? 0 - balance : balance;
}
