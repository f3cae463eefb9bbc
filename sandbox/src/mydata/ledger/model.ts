// What a bank knows, in its own terms. Times are epoch milliseconds and lists run oldest first.
// A list may reach past the present; readers cut it at the clock.

export const WON = 'KRW';

export interface Entry {
  at: number;
  /** Signed: money in is positive. In the entry's currency. */
  amount: number;
  balance: number;
  currency: string;
  memo: string;
  channel: string;
  /** Identifies the entry within its account. Some banks have none. */
  number?: string;
  instalment?: number;
}

interface Account {
  institutionId: string;
  number: string;
  seqno?: string;
  name: string;
  /** The standard's account_type. */
  type: string;
  openedOn: string;
  /** Percent a year. */
  rate: number;
  closedAt?: number;
}

export interface Overdraft {
  limit: number;
  rate: number;
  openedOn: string;
  endsOn: string;
}

export interface DepositAccount extends Account {
  kind: 'deposit';
  /** The standard's saving_method. */
  savingMethod: string;
  maturesOn?: string;
  committedAmount?: number;
  monthlyAmount?: number;
  overdraft?: Overdraft;
  /** What each currency held before the first entry. */
  opening: Record<string, number>;
  entries: Entry[];
}

export interface LoanEntry {
  at: number;
  kind: 'drawdown' | 'repayment';
  principal: number;
  interest: number;
  lateInterest?: number;
  balance: number;
}

/** The account that a lender or an issuer debits. */
export interface Payer {
  institutionId: string;
  number: string;
}

export interface LoanAccount extends Account {
  kind: 'loan';
  principal: number;
  outstanding: number;
  maturesOn: string;
  /** The standard's repay_method. */
  repayMethod: string;
  nextDueOn: string;
  nextPayment?: number | undefined;
  dueDay?: string;
  paidFrom?: Payer | undefined;
  entries: LoanEntry[];
}

export interface PurchaseChange {
  at: number;
  /** The amount after a correction; absent for a cancellation. */
  amount?: number;
}

export interface Purchase {
  approvalNumber: string;
  at: number;
  /** In won. */
  amount: number;
  merchant: string;
  instalments?: number;
  /** Captured later without an approval, as transit fares are. */
  unapproved?: boolean;
  abroad?: { country: string; currency: string; amount: number; wonKnown: boolean };
  change?: PurchaseChange;
}

export interface CashAdvance {
  takenOn: string;
  amount: number;
  rate: number;
}

export interface Card {
  kind: 'card';
  institutionId: string;
  id: string;
  number: string;
  name: string;
  type: 'credit' | 'debit';
  issuedOn: string;
  annualFee: number;
  paidFrom?: Payer | undefined;
  /** What a revolving agreement carries over from month to month. */
  revolving?: number | undefined;
  cashAdvances?: CashAdvance[];
  closedAt?: number;
  purchases: Purchase[];
}

export type Asset = DepositAccount | LoanAccount | Card;

export function payerOf({ institutionId, number }: DepositAccount): Payer {
  return { institutionId, number };
}

/** How consents and controls name an asset: a card's id, or `number` or `number:seqno`. */
export function assetKey(asset: Asset): string {
  return asset.kind === 'card' ? asset.id : accountKey(asset.number, asset.seqno);
}

export function accountKey(number: string, seqno: string | undefined): string {
  return seqno === undefined ? number : `${number}:${seqno}`;
}

export function isOpen(asset: Asset, now: number): boolean {
  return asset.closedAt === undefined || asset.closedAt > now;
}

export function balancesAt(account: DepositAccount, now: number): Record<string, number> {
  const balances = Object.entries(account.opening).map(([currency, opening]) => {
    const last = account.entries.findLast(
      (entry) => entry.at <= now && entry.currency === currency,
    );
    return [currency, last?.balance ?? opening] as const;
  });
  return Object.fromEntries(balances);
}

export function changeSeenAt(purchase: Purchase, now: number): PurchaseChange | undefined {
  return purchase.change && purchase.change.at <= now ? purchase.change : undefined;
}

/** What a purchase costs once its cancellation or correction is counted. */
export function netAmountAt(purchase: Purchase, now: number): number {
  const change = changeSeenAt(purchase, now);
  return change ? (change.amount ?? 0) : purchase.amount;
}

/** Puts entries in order of time and recomputes the running balances. */
export function rebalance(account: DepositAccount): void {
  const balances = { ...account.opening };
  account.entries.sort((first, second) => first.at - second.at);
  for (const entry of account.entries) {
    const thousandths = Math.round(((balances[entry.currency] ?? 0) + entry.amount) * 1000);
    entry.balance = thousandths / 1000;
    balances[entry.currency] = entry.balance;
  }
}
