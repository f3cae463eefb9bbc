import { DAY_MS, lastDayOfMonth } from '@csf/contract/time/seoul';
import type { Random } from '../../core/random';
import { cardUse } from '../../life/cards';
import type { LifeCard } from '../../life/life';
import { billPaidOn, billTotal } from './bills';
import { at, type Books } from './books';
import { FOREIGN_MERCHANTS, SUBSCRIPTIONS, VISITS, WON_PER_DOLLAR } from './merchants';
import { netAmountAt, payerOf, type Card, type DepositAccount, type Purchase } from './model';

function purchaseOn(day: string, random: Random): Purchase {
  const merchant = random.pick(VISITS);
  const purchase: Purchase = {
    approvalNumber: String(random.int(10_000_000, 79_999_999)),
    at: at(day, '08:00:00') + random.int(0, 15 * 60 * 60) * 1000,
    amount: random.stepped(merchant.least, merchant.most, 100),
    merchant: random.pick(merchant.names),
  };
  const later = purchase.at + random.int(1, 5) * DAY_MS;
  if (random.chance(0.02)) return { ...purchase, change: { at: later } };
  if (random.chance(0.01)) {
    return { ...purchase, change: { at: later, amount: purchase.amount - 1_000 } };
  }
  return purchase;
}

function purchaseAbroad(day: string, random: Random): Purchase {
  const dollars = random.int(9, 40);
  return {
    ...purchaseOn(day, random),
    amount: dollars * WON_PER_DOLLAR,
    merchant: random.pick(FOREIGN_MERCHANTS),
    abroad: { country: 'US', currency: 'USD', amount: dollars, wonKnown: true },
    change: undefined,
  };
}

function byTime(first: Purchase, second: Purchase): number {
  return first.at - second.at;
}

/** Purchases that, less their cancellations, add up to the figure that the bureau has for the month. */
function monthOfPurchases(
  card: LifeCard,
  month: string,
  random: Random,
  isFirstCard: boolean,
): Purchase[] {
  const firstDay = card.openedOn.startsWith(month) ? Number(card.openedOn.slice(8)) : 1;
  const lastDay = Number(lastDayOfMonth(month).slice(8));
  const dayOf = (number: number): string =>
    `${month}-${String(Math.max(number, firstDay)).padStart(2, '0')}`;
  const anyDay = (): string => dayOf(random.int(firstDay, lastDay));
  const fixed = (day: string, merchant: string, amount: number): Purchase => ({
    ...purchaseOn(day, random),
    merchant,
    amount,
    change: undefined,
  });

  const planned: Purchase[] = [];
  if (isFirstCard) {
    planned.push(...SUBSCRIPTIONS.map((it) => fixed(dayOf(it.day), it.merchant, it.amount)));
    const fares = random.stepped(42_000, 68_000, 50);
    planned.push({ ...fixed(dayOf(lastDay), '티머니 버스·지하철', fares), unapproved: true });
  }
  if (random.chance(0.3)) planned.push(purchaseAbroad(anyDay(), random));

  const purchases: Purchase[] = [];
  let left = cardUse(card, month);
  while (left > 0) {
    const next = planned.shift() ?? purchaseOn(anyDay(), random);
    const cost = Math.min(netAmountAt(next, Infinity), left);
    purchases.push(cost === left ? fixed(anyDay(), '쿠팡(주)', left) : next);
    left -= cost;
  }
  return purchases.sort(byTime);
}

export function addCreditCard(
  books: Books,
  life: LifeCard,
  main: DepositAccount,
  issuer: string,
): void {
  const months = books.monthly(1).map((day) => day.slice(0, 7));
  const isFirstCard = life.reference === books.person.life.cards[0]?.reference;
  const card: Card = {
    kind: 'card',
    institutionId: life.institutionId,
    id: `credit${life.reference.slice(-8)}`,
    number: life.reference,
    name: life.name,
    type: 'credit',
    issuedOn: life.openedOn,
    annualFee: 15_000,
    paidFrom: payerOf(main),
    purchases: months.flatMap((month) =>
      monthOfPurchases(life, month, books.random(life.reference, month), isFirstCard),
    ),
  };
  books.assets.push(card);
  for (const month of months) {
    books.schedule(at(billPaidOn(month), '18:10:00'), (time) =>
      books.post(main, time, -billTotal([card], month), issuer, { channel: '자동이체' }),
    );
  }
}

/** Each purchase also leaves the account, and each refund comes back to it. */
export function addDebitCard(books: Books, account: DepositAccount, name: string): void {
  const random = books.random(account.institutionId, 'debit card');
  const number = `9${random.digits(15)}`;
  const chance = account === books.main ? 0.6 : 0.25;
  const purchases = books.days.flatMap((day) => {
    if (!random.chance(chance)) return [];
    const purchase = purchaseOn(day, random);
    const twin = { ...purchase, approvalNumber: String(Number(purchase.approvalNumber) + 1) };
    return random.chance(0.02) ? [purchase, { ...twin, change: undefined }] : [purchase];
  });
  books.assets.push({
    kind: 'card',
    institutionId: account.institutionId,
    id: `debit${number.slice(-8)}`,
    number,
    name,
    type: 'debit',
    issuedOn: account.openedOn,
    annualFee: 0,
    purchases,
  });
  for (const { at: paidAt, amount, merchant, change } of purchases) {
    const move = (time: number, won: number): void =>
      books.post(account, time, won, merchant, { channel: '체크카드' });
    books.schedule(paidAt, (time) => move(time, -amount));
    if (change) books.schedule(change.at, (time) => move(time, amount - (change.amount ?? 0)));
  }
}
