import { businessDayOnOrAfter } from '@csf/contract/time/business-days';
import { seoulInstant, shiftMonth } from '@csf/contract/time/seoul';
import { netAmountAt, type Card, type Purchase } from './model';

export const BILLING_DAY = '14';

export interface BillLine {
  card: Card;
  purchase: Purchase;
  amount: number;
}

export function billPaidOn(month: string): string {
  return businessDayOnOrAfter(`${month}-${BILLING_DAY}`);
}

/** A month's bill is the purchases of the month before, less that month's refunds. */
export function billLines(cards: Card[], month: string): BillLine[] {
  const start = seoulInstant(`${shiftMonth(month, -1)}-01`).getTime();
  const end = seoulInstant(`${month}-01`).getTime();
  return cards
    .filter((card) => card.type === 'credit')
    .flatMap((card) =>
      card.purchases
        .filter(({ at, change }) => at < end && (change?.at ?? at) >= start)
        .map((purchase) => {
          const billedBefore = purchase.at < start ? netAmountAt(purchase, start - 1) : 0;
          return { card, purchase, amount: netAmountAt(purchase, end - 1) - billedBefore };
        }),
    )
    .filter((line) => line.amount !== 0);
}

export function billTotal(cards: Card[], month: string): number {
  return billLines(cards, month).reduce((total, line) => total + line.amount, 0);
}
