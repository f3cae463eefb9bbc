import type { Period } from '../ledger/entries';
import { touchesMonth } from '../ledger/periods';
import { totalOf } from '../sums';
import { daysApart } from '../time/seoul';
import { median } from './figures';
import { PAYMENTS_KEPT } from './habits';
import { canPay, type Expected, type Knowledge, knownDaysOf } from './held';
import { occurrences } from './monthly';
import type { Payee, Payment } from './payees';
import type { ItemLabel } from './schemas';

/** A payment this near to its day is that month's, made early or late. */
const SAME_PAYMENT_DAYS = 10;
const NAMES_PAY = /급여|월급|연금|\(주\)|㈜|주식회사/;
/** How far one month's instalment may be from another's. */
const MAX_DRIFT = 0.25;

/** A club's dues and dinners are not the member's own. */
function isOwn({ held }: Knowledge, accountId: string): boolean {
  return !held.some(
    ({ id, facts, excluded }) =>
      id === accountId && (excluded || (facts.type === 'account' && facts.product === 'group')),
  );
}

function labelOf({ idOf }: Knowledge, { key, name }: Payee): ItemLabel {
  return { id: idOf(`regular ${key}`), kind: 'recurring', name, institutionId: null };
}

/** A new price holds once it has been paid twice. Pay is taken low, so that a bonus promises nothing. */
function usualAmount({ payments, isIncoming }: Payee): number {
  const amounts = payments.slice(0, 3).map(({ amount }) => amount);
  return isIncoming && amounts.length < 3 ? Math.min(...amounts) : median(amounts);
}

/** Pay, or the member's own standing order. Another person may forget, however steady they have been. */
function isDependable({ name, role, payments }: Payee): boolean {
  const amounts = new Set(payments.map(({ amount }) => amount));
  const isStanding = role === 'own_transfer' && payments.length >= 3 && amounts.size === 1;
  return NAMES_PAY.test(name) || isStanding;
}

/** The regular payments and pay that no bill or loan accounts for, with the member's corrections. */
export function regularItems(
  known: Knowledge,
  explained: readonly Payee[],
  period: Period,
): { expected: Expected[]; dismissed: ItemLabel[] } {
  const expected: Expected[] = [];
  const dismissed: ItemLabel[] = [];
  for (const payee of known.habits.payees) {
    const { monthly, accountId, isIncoming, payments } = payee;
    if (!monthly || explained.includes(payee) || !isOwn(known, accountId)) continue;
    const label = labelOf(known, payee);
    const { amount, dayOfMonth, isDismissed } = known.corrections[label.id] ?? {};
    if (isDismissed) {
      dismissed.push(label);
      continue;
    }
    const rule = { ...monthly, day: dayOfMonth ?? monthly.day };
    for (const { date } of occurrences(rule, period)) {
      if (payments.some(({ day }) => daysApart(day, date) <= SAME_PAYMENT_DAYS)) continue;
      expected.push({
        ...label,
        date,
        amount: amount ?? usualAmount(payee),
        basis: amount ? 'typed' : 'history',
        accountId,
        isIncoming,
        isUnsure: isIncoming && !amount && !isDependable(payee),
        isOwnTransfer: payee.role === 'own_transfer',
        dayOfMonth: rule.day,
      });
    }
  }
  return { expected, dismissed };
}

/** Habits come from recent rows alone, so they lack all or part of an older month's. */
function habitsReach({ held }: Knowledge, month: string): boolean {
  const read = held.filter(canPay).flatMap((each) => {
    const days = knownDaysOf(each);
    return days ? { ...days, isCut: days.from !== each.covered?.from } : [];
  });
  return (
    touchesMonth(read, month) && !read.some(({ from, isCut }) => isCut && from > `${month}-01`)
  );
}

/** A lender is a payee however it is paid, but repaying early is no regular cost. */
function repeated({ payments, monthly }: Payee): Payment[] {
  if (monthly) return payments;
  return payments.filter(({ day, amount }) =>
    payments.some(
      (other) =>
        daysApart(other.day, day) > SAME_PAYMENT_DAYS &&
        Math.abs(other.amount / amount - 1) <= MAX_DRIFT,
    ),
  );
}

/** What a month paid to those that are regular now. Null for one older than the payments kept. */
export function regularPaidIn(known: Knowledge, month: string): number | null {
  if (!habitsReach(known, month)) return null;
  const payees = known.habits.payees.filter(
    (payee) =>
      !payee.isIncoming &&
      (payee.role === 'other' || payee.role === 'purchase') &&
      !known.corrections[labelOf(known, payee).id]?.isDismissed &&
      isOwn(known, payee.accountId),
  );
  if (payees.some(({ payments }) => (payments[PAYMENTS_KEPT - 1]?.day ?? '') >= month)) return null;
  const paid = payees.flatMap(repeated).filter(({ day }) => day.startsWith(month));
  return totalOf(paid);
}
