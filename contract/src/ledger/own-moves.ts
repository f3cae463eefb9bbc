import { issuerNamedBy } from '../institutions/brands';
import { type Entry, type Purpose, WON } from './entries';
import type { AccountFacts, CardFacts } from './holdings';
import { pairRows, type RowTest } from './pair-rows';

/** Neither is spending or income. */
export type OwnMove = Extract<Purpose, 'own_transfer' | 'card_bill'>;

/** One account's or card's rows of a day. */
export interface AccountDay {
  facts: AccountFacts | CardFacts;
  entries: readonly Entry[];
}

/** What the member and their accounts are called, which a bank writes on a move between them. */
export function ownNames(
  memberName: string | null,
  held: readonly Pick<AccountDay, 'facts'>[],
): Set<string> {
  const names = held.flatMap(({ facts }) =>
    facts.type === 'account' && facts.product !== 'loan' ? facts.name : [],
  );
  return new Set(memberName ? [memberName, ...names] : names);
}

/** A link marks no purchase on an account, but its bank names the channel. */
export function isDebitPurchase({ purpose, channel = '', memo = '' }: Entry): boolean {
  if (purpose) return purpose === 'purchase';
  return /체크|직불/.test(channel) && !memo.includes('캐시백');
}

/** Accounts that a person pays into only for themselves, and that no link or file shows. */
const OWN_INVESTMENTS = /^(증권계좌|연금저축|(ISA|IRP|CMA)\b)(?!.*(이자|배당))/;

function byItsOwnWords(entry: Entry, names: ReadonlySet<string>): OwnMove | undefined {
  const { purpose, amount, memo = '', channel = '', counterparty } = entry;
  if (purpose === 'own_transfer' || purpose === 'card_bill') return purpose;
  if (isDebitPurchase(entry)) return undefined;
  if (amount < 0 && (issuerNamedBy(memo) || `${channel} ${memo}`.includes('카드대금')))
    return 'card_bill';
  return names.has(counterparty?.name ?? memo) || OWN_INVESTMENTS.test(memo)
    ? 'own_transfer'
    : undefined;
}

const SAVINGS: AccountFacts['product'][] = [
  'time_deposit',
  'instalment_savings',
  'weekly_savings',
  'housing_subscription',
];

/** Only the member pays into or out of their savings, also from an account that the ledger lacks. */
function movesSavings({ product }: AccountFacts, { type, memo, channel = '' }: Entry): boolean {
  if (!SAVINGS.includes(product)) return false;
  return memo === undefined ? type === 'opening' : !/이자|세금|소득세/.test(memo + channel);
}

function minuteOf({ time }: Entry): string | undefined {
  return time?.slice(0, 5);
}

function sizeOf({ amount, currency }: Entry): string {
  return `${Math.abs(amount)} ${currency}`;
}

const EXCHANGE: RowTest = {
  keyOf: (row) => (row.memo?.includes('환전') ? minuteOf(row) : undefined),
  allows: (sent, got) => (sent.currency === WON) !== (got.currency === WON),
};

function transferTests(accountOf: ReadonlyMap<Entry, AccountDay>): RowTest[] {
  if (new Set(accountOf.values()).size < 2) return [EXCHANGE];
  const isApart = (sent: Entry, got: Entry): boolean => accountOf.get(sent) !== accountOf.get(got);
  return [
    { keyOf: (row) => row.time && `${sizeOf(row)} ${minuteOf(row)}`, allows: isApart },
    // Some banks keep no time, and there the texts must agree instead.
    {
      keyOf: sizeOf,
      allows: (sent, got) =>
        isApart(sent, got) && !(sent.time && got.time) && sent.memo === got.memo,
    },
    EXCHANGE,
  ];
}

/**
 * The rows of one day, over all of a member's accounts, that only move their own money: a transfer
 * between their accounts, a card bill whose purchases were counted on the card, or money borrowed.
 * A loan's own rows repeat those of the account that pays it, so an instalment counts there alone.
 */
export function ownMovesOn(
  day: readonly AccountDay[],
  names: ReadonlySet<string>,
): Map<Entry, OwnMove> {
  const moves = new Map<Entry, OwnMove>();
  const accountOf = new Map<Entry, AccountDay>();
  const sent: Entry[] = [];
  const got: Entry[] = [];
  for (const account of day) {
    if (account.facts.type === 'card') continue;
    for (const entry of account.entries) {
      const isLoans = entry.type === 'drawdown' || entry.type === 'repayment';
      const isOwn = isLoans || movesSavings(account.facts, entry);
      const move = isOwn ? 'own_transfer' : byItsOwnWords(entry, names);
      if (move) moves.set(entry, move);
      if (entry.type === 'repayment' || move === 'card_bill' || isDebitPurchase(entry)) continue;
      accountOf.set(entry, account);
      (entry.amount < 0 || entry.type === 'drawdown' ? sent : got).push(entry);
    }
  }
  for (const pair of pairRows(sent, got, transferTests(accountOf)).partners) {
    for (const entry of pair) moves.set(entry, 'own_transfer');
  }
  return moves;
}
