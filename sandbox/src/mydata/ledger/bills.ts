import { sumOf, totalOf } from '@csf/contract/sums';
import { businessDayOnOrAfter } from '@csf/contract/time/business-days';
import { daysBetween, seoulInstant, seoulMonth, shiftMonth } from '@csf/contract/time/seoul';
import { netAmountAt, type Card, type CashAdvance, type Purchase } from './model';

export const BILLING_DAY = '14';

export interface BillLine {
  card: Card;
  purchase: Purchase;
  amount: number;
  /** Of a purchase paid off by the month: which payment this is, and what is left after it. */
  instalment?: { number: number; left: number };
}

export function billPaidOn(month: string): string {
  return businessDayOnOrAfter(`${month}-${BILLING_DAY}`);
}

/** A cash advance is repaid whole with the next month's bill, with interest by the day. */
export function advanceDue({ takenOn, amount, rate }: CashAdvance): { on: string; total: number } {
  const on = billPaidOn(shiftMonth(takenOn.slice(0, 7), 1));
  return { on, total: amount + Math.floor((amount * rate * daysBetween(takenOn, on)) / 36_500) };
}

function isSplit({ instalments, change }: Purchase): boolean {
  return instalments !== undefined && change === undefined;
}

/** Equal parts in whole hundreds, with the remainder in the first. */
function instalmentLine(card: Card, purchase: Purchase, month: string): BillLine[] {
  const { instalments: count = 1, amount: price } = purchase;
  const boughtIn = seoulMonth(new Date(purchase.at));
  const months = Array.from({ length: count }, (_, index) => shiftMonth(boughtIn, index + 1));
  const number = months.indexOf(month) + 1;
  if (number === 0) return [];
  const part = Math.floor(price / count / 100) * 100;
  const left = part * (count - number);
  const amount = number === 1 ? price - left : part;
  return [{ card, purchase, amount, instalment: { number, left } }];
}

/** A month's bill is the purchases of the month before, less that month's refunds. */
export function billLines(cards: Card[], month: string): BillLine[] {
  const start = seoulInstant(`${shiftMonth(month, -1)}-01`).getTime();
  const end = seoulInstant(`${month}-01`).getTime();
  return cards
    .filter((card) => card.type === 'credit')
    .flatMap((card) => [
      ...card.purchases.filter(isSplit).flatMap((it) => instalmentLine(card, it, month)),
      ...card.purchases
        .filter((purchase) => !isSplit(purchase))
        .filter(({ at, change }) => at < end && (change?.at ?? at) >= start)
        .map((purchase) => {
          const billedBefore = purchase.at < start ? netAmountAt(purchase, start - 1) : 0;
          return { card, purchase, amount: netAmountAt(purchase, end - 1) - billedBefore };
        }),
    ])
    .filter((line) => line.amount !== 0);
}

export function billTotal(cards: Card[], month: string): number {
  const advances = cards
    .flatMap(({ cashAdvances = [] }) => cashAdvances.map(advanceDue))
    .filter(({ on }) => on === billPaidOn(month));
  return totalOf(billLines(cards, month)) + sumOf(advances, (advance) => advance.total);
}
