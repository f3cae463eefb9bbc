import type { AccountProduct } from '../accounts/schemas';
import type { Freshness } from '../freshness/schemas';
import type { Billing, Collection } from '../ledger/bills';
import type { Period } from '../ledger/entries';
import type { AccountFacts, CardFacts } from '../ledger/holdings';
import type { Loan } from '../loans/schemas';
import { addDays } from '../time/seoul';
import type { Habits } from './habits';
import type { Correction } from './input';
import type { Payee } from './payees';
import type { ItemLabel, UpcomingItem } from './schemas';

/** Four payments of a monthly payee. */
const HISTORY_DAYS = 125;
const ON_DEMAND: AccountProduct[] = ['checking', 'parking', 'group', 'overdraft'];

/** An account or a card of the ledger, as Upcoming sees it. */
export interface Held {
  id: string;
  institutionId: string | null;
  last4: string | null;
  facts: AccountFacts | CardFacts;
  isOpen: boolean;
  excluded: boolean;
  /** The latest stretch of days whose rows are known. */
  covered: Period | undefined;
  collection: Collection | undefined;
  isLinked: boolean;
  freshness: Freshness;
}

export interface Issuer {
  institutionId: string;
  /** Undefined for a link that has not synced since bills were first read. */
  billing: Billing | undefined;
  freshness: Freshness;
}

/** All that a forecast is made from. */
export interface Knowledge {
  held: Held[];
  /** The member's links, any of which may be to an issuer. */
  issuers: Issuer[];
  loans: Loan[];
  habits: Habits;
  /** By item id. */
  corrections: Record<string, Correction>;
  /** The same id for the same key, every time. */
  idOf(key: string): string;
}

/** A payment or pay that is expected in the period. */
export interface Expected extends Omit<UpcomingItem, 'isEstimate'> {
  isIncoming?: boolean;
  /** Money that someone sends when it is needed, which is not relied on for that day's payments. */
  isUnsure?: boolean;
  /** Its lender shows it paid, but the account's balance may be from before that. */
  isPaid?: boolean;
}

/** What one kind of item adds to the forecast. */
export interface Findings {
  expected: Expected[];
  undated: ItemLabel[];
  /** The payees that these items account for, which are then no regular payments of their own. */
  explained: Payee[];
}

export function joinFindings(all: readonly Partial<Findings>[]): Findings {
  return {
    expected: all.flatMap(({ expected = [] }) => expected),
    undated: all.flatMap(({ undated = [] }) => undated),
    explained: all.flatMap(({ explained = [] }) => explained),
  };
}

export function canPay({ facts, isOpen }: Held): boolean {
  if (facts.type !== 'account' || !isOpen) return false;
  // A typed or exported deposit does not say which product it is.
  return (
    ON_DEMAND.includes(facts.product) || (facts.product === 'other' && facts.kind === 'deposit')
  );
}

export function isCreditCard({ facts }: Held): boolean {
  return facts.type === 'card' && facts.kind === 'credit';
}

/** The days of its history that habits are read from. */
export function knownDaysOf({ covered }: Held): Period | undefined {
  if (!covered) return undefined;
  const earliest = addDays(covered.to, -HISTORY_DAYS);
  return { from: covered.from > earliest ? covered.from : earliest, to: covered.to };
}

/** The first of these that is an account which can pay. */
export function firstPayer(
  { held }: Knowledge,
  candidates: readonly (string | null | undefined)[],
): string | null {
  return candidates.find((id) => held.some((each) => each.id === id && canPay(each))) ?? null;
}

/** The one account that ends in the digits which a lender or an issuer names. */
export function accountDebitedBy({ held }: Knowledge, collectors: readonly Held[]): string | null {
  const digits = collectors.flatMap(({ collection }) => collection?.fromLast4 ?? []);
  const [only, another] = held.filter((each) => canPay(each) && each.last4 === digits[0]);
  return only && !another ? only.id : null;
}
