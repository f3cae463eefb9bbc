import { seoulInstant } from '../time/seoul';
import { type Entry, type Money, WON } from './entries';
import { pairRows, type RowTest, sameMinute, sameMoney } from './pair-rows';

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

/** The purchases among one card's or account's rows. */
export function purchasesOf(entries: readonly Entry[]): Purchase[] {
  const twins = new Map<string, number>();
  return entries.filter(isSpending).map((entry) => {
    const { day, time, reference = '', currency } = entry;
    const foreign = foreignOf(entry);
    const key = `${day}T${time ?? ''}.${reference}.${foreign?.currency ?? WON}`;
    const twin = twins.get(key) ?? 0;
    twins.set(key, twin + 1);
    return {
      key: `${key}.${twin}`,
      postedAt: seoulInstant(day, time).toISOString(),
      hasTime: time !== undefined,
      amount: wonSpent(entry),
      originalAmount: currency === WON ? 0 - (entry.firstAmount ?? entry.amount) : 0,
      status: statusOf(entry),
      merchant: entry.memo ?? null,
      trade: entry.trade ?? null,
      instalments: entry.instalments ?? null,
      foreign,
    };
  });
}

const AT_THE_TILL: RowTest[] = [{ keyOf: sameMinute }];
const AT_ITS_OWN_BANK: RowTest[] = [...AT_THE_TILL, { keyOf: sameMoney }];

/**
 * A debit purchase shows on the card and on the account that paid, and the card's row counts. The
 * same amount in the same minute is enough on any card, and on the bank's own, the same day.
 */
export function notOnCards(
  accountDay: readonly Entry[],
  ownDebitCardsDay: readonly Entry[],
  otherCardsDay: readonly Entry[],
): Entry[] {
  const spent = accountDay.filter(isSpending);
  const { unpaired } = pairRows(ownDebitCardsDay, spent, AT_ITS_OWN_BANK);
  return pairRows(otherCardsDay, unpaired, AT_THE_TILL).unpaired;
}
