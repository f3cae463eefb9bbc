import { addDays, daysBetween } from '../time/seoul';
import type { Entry, Period } from './entries';

const LONGEST_WAIT_DAYS = 120;

/** What settling across sources changes in one row, which the other fields find again. */
export interface RefundMark extends Pick<Entry, 'day' | 'time' | 'amount' | 'memo' | 'refunded'> {
  change: Pick<Entry, 'refunded' | 'isSettled'>;
}

function isCharge({ purpose, isVoid, isSettled }: Entry): boolean {
  return purpose === 'purchase' && !isVoid && !isSettled;
}

export function isOpenRefund(entry: Entry): boolean {
  return isCharge(entry) && entry.amount > 0;
}

/** The days on which a refund's purchase may lie. */
export function purchaseWindow(refundDay: string): Period {
  return { from: addDays(refundDay, -LONGEST_WAIT_DAYS), to: refundDay };
}

function leftOf({ amount, refunded = 0 }: Entry): number {
  return 0 - amount - refunded;
}

/** An approval number ties a refund to its purchase, in part or whole. A name ties only a whole one. */
function keysOf({ reference, memo, currency, amount }: Entry): string[] {
  const byName = memo ? [`name ${memo} ${currency} ${Math.abs(amount)}`] : [];
  return reference ? [`number ${reference} ${currency}`, ...byName] : byName;
}

/**
 * Marks each refund among a file's rows, newest first, on the purchase that it belongs to, so that
 * it lowers that day's spending. Both rows stay. A refund of an unseen purchase lowers its own day.
 */
export function settleRefunds(entries: readonly Entry[]): Entry[] {
  if (!entries.some(isOpenRefund)) return [...entries];
  const settled = entries.map((entry) => ({ ...entry }));
  // Within a day purchases go first, since an issuer may date a refund as it did its purchase.
  const inTurn = settled
    .filter(isCharge)
    .reverse()
    .sort((first, second) =>
      first.day === second.day
        ? Math.sign(first.amount) - Math.sign(second.amount)
        : daysBetween(second.day, first.day),
    );
  const open = new Map<string, Entry[]>();
  function purchaseFor(refund: Entry, key: string): Entry | undefined {
    const alike = open.get(key) ?? [];
    let latest = alike.at(-1);
    while (latest && leftOf(latest) <= 0) {
      alike.pop();
      latest = alike.at(-1);
    }
    if (!latest || daysBetween(latest.day, refund.day) > LONGEST_WAIT_DAYS) return undefined;
    return leftOf(latest) >= refund.amount ? latest : undefined;
  }
  for (const entry of inTurn) {
    if (entry.amount < 0) {
      for (const key of keysOf(entry)) {
        const alike = open.get(key);
        if (alike) alike.push(entry);
        else open.set(key, [entry]);
      }
      continue;
    }
    const purchase = keysOf(entry)
      .map((key) => purchaseFor(entry, key))
      .find(Boolean);
    if (!purchase || entry.amount === 0) continue;
    purchase.refunded = (purchase.refunded ?? 0) + entry.amount;
    entry.isSettled = true;
  }
  return settled;
}

/** What `settleRefunds` would still change among an account's merged rows. */
export function marksFor(entries: readonly Entry[]): RefundMark[] {
  const settled = settleRefunds(entries);
  return entries.flatMap(({ day, time, amount, memo, refunded, isSettled }, index) => {
    const after = settled[index];
    if (!after || (after.refunded === refunded && after.isSettled === isSettled)) return [];
    const change = after.isSettled ? { isSettled: after.isSettled } : { refunded: after.refunded };
    return { day, time, amount, memo, refunded, change };
  });
}

/** Each mark changes one row, so that of twins only one is refunded. */
export function withMarks(entries: Entry[], marks: readonly RefundMark[]): Entry[] {
  const unused = new Set(marks.filter(({ day }) => day === entries[0]?.day));
  if (unused.size === 0) return entries;
  return entries.map((entry) => {
    const mark = [...unused].find(
      ({ time, amount, memo, refunded }) =>
        time === entry.time &&
        amount === entry.amount &&
        memo === entry.memo &&
        refunded === entry.refunded,
    );
    return mark && isCharge(entry) && unused.delete(mark) ? { ...entry, ...mark.change } : entry;
  });
}
