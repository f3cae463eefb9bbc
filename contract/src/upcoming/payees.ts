import { groupBy } from '../group-by';
import { totalOf } from '../sums';
import { daysBetween } from '../time/seoul';
import { fitMonthlyDay, type MonthlyDay } from './monthly';

export interface Payment {
  day: string;
  /** Positive whichever way it went. */
  amount: number;
}

/** Whom one account pays, or is paid by, again and again. */
export interface Payee {
  /** Made of the account's number and the row's text, so that it outlives a sync or an import. */
  key: string;
  accountId: string;
  name: string;
  isIncoming: boolean;
  role: 'own_transfer' | 'card_bill' | 'purchase' | 'other';
  /** Newest first. */
  payments: Payment[];
  /** Null unless it comes once a month. */
  monthly: MonthlyDay | null;
}

const PAYMENTS_COMPARED = 4;
const MONTH_APART = { least: 22, most: 40 };
const SMALLEST_WON = 3_000;
/** The largest payment over the smallest. A bill for heating swings, and a subscription does not. */
const MAX_SWING = { purchase: 1.05, other: 2.5 };

export const NAMES_A_LOAN = /대출|이자|원리금|상환|할부|캐피탈|햇살론|마이너스/;

export function byTheDay(payments: readonly Payment[]): Payment[] {
  return [...groupBy(payments, ({ day }) => day)].map(([day, ofDay]) => ({
    day,
    amount: totalOf(ofDay),
  }));
}

function monthlyDayOf(
  { role }: Pick<Payee, 'role'>,
  payments: readonly Payment[],
  knownThrough: string,
): MonthlyDay | null {
  const latest = payments.slice(0, PAYMENTS_COMPARED);
  const days = latest.map(({ day }) => day);
  const amounts = latest.map(({ amount }) => amount);
  const swing = Math.max(...amounts) / Math.min(...amounts);
  const isSteady = swing <= MAX_SWING[role === 'purchase' ? 'purchase' : 'other'];
  const isEnough = latest.length >= (role !== 'purchase' && swing <= MAX_SWING.purchase ? 2 : 3);
  const isMonthly = days.every((day, index) => {
    const gap = daysBetween(day, days[index - 1] ?? knownThrough);
    return gap <= MONTH_APART.most && (index === 0 || gap >= MONTH_APART.least);
  });
  const isRegular = isEnough && isSteady && isMonthly && Math.max(...amounts) >= SMALLEST_WON;
  return (isRegular && fitMonthlyDay(days)) || null;
}

/**
 * What is regular among the rows of one text: all of them together, or else those of one amount, as
 * when two policies are paid to one insurer. One that missed its last month has ended.
 */
export function regularAmong(payee: Omit<Payee, 'monthly'>, knownThrough: string): Payee[] {
  const payments = byTheDay(payee.payments);
  const monthly = monthlyDayOf(payee, payments, knownThrough);
  if (monthly) return [{ ...payee, payments, monthly }];
  if (payee.role === 'purchase') return [];
  return [...groupBy(payee.payments, ({ amount }) => String(amount))].flatMap(([amount, alike]) => {
    const own = alike.length >= 3 && monthlyDayOf(payee, alike, knownThrough);
    return own ? { ...payee, key: `${payee.key} ${amount}`, payments: alike, monthly: own } : [];
  });
}
