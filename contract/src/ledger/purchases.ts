import { seoulInstant } from '../time/seoul';
import { type Entry, type Money, WON } from './entries';

/** A purchase after every cancellation, refund and correction of it. */
export interface Purchase {
  /** Unique among the card's purchases, and the same after every sync. */
  key: string;
  /** When it was approved. A later refund lowers this day's spending, not its own day's. */
  postedAt: string;
  hasTime: boolean;
  /** Net won. Abroad it is 0 while no won amount is known. */
  amount: number;
  originalAmount: number;
  /** `refund` is money back for a purchase that no source shows, and its amount is negative. */
  status: 'approved' | 'cancelled' | 'corrected' | 'partly_refunded' | 'refund';
  merchant: string | null;
  trade: string | null;
  instalments: number | null;
  foreign: Money | null;
}

export function isSpending({ purpose, isSettled }: Entry): boolean {
  return purpose === 'purchase' && !isSettled;
}

function netOf({ amount, refunded = 0, isVoid }: Entry): number {
  return isVoid ? 0 : 0 - amount - refunded;
}

export function wonSpent(entry: Entry): number {
  return entry.currency === WON ? netOf(entry) : 0;
}

/** Of a purchase abroad that costs something, and whose won amount is still to come. */
export function awaitsWon(entry: Entry): boolean {
  return entry.currency !== WON && netOf(entry) !== 0;
}

function statusOf(entry: Entry): Purchase['status'] {
  if (entry.isVoid) return 'cancelled';
  if (entry.amount > 0) return 'refund';
  if (entry.refunded !== undefined) return netOf(entry) === 0 ? 'cancelled' : 'partly_refunded';
  return entry.firstAmount === undefined ? 'approved' : 'corrected';
}

function foreignOf(entry: Entry): Money | null {
  if (entry.foreign) return entry.foreign;
  return entry.currency === WON ? null : { currency: entry.currency, amount: netOf(entry) };
}

export function purchaseOf(entry: Entry, twin = 0): Purchase {
  const { day, time, currency } = entry;
  return {
    key: `${purchaseKey(entry)}.${twin}`,
    postedAt: seoulInstant(day, time).toISOString(),
    hasTime: time !== undefined,
    amount: wonSpent(entry),
    originalAmount: currency === WON ? 0 - (entry.firstAmount ?? entry.amount) : 0,
    status: statusOf(entry),
    merchant: entry.memo ?? null,
    trade: entry.trade ?? null,
    instalments: entry.instalments ?? null,
    foreign: foreignOf(entry),
  };
}

/** What twins share: rows of one card that only their order tells apart. */
export function purchaseKey(entry: Entry): string {
  const { day, time = '', reference = '' } = entry;
  return `${day}T${time}.${reference}.${foreignOf(entry)?.currency ?? WON}`;
}
