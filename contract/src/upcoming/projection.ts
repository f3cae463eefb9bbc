import { groupBy } from '../group-by';
import { type AccountFacts, signedBalance } from '../ledger/holdings';
import { sumOf } from '../sums';
import { daysBetween, seoulDay } from '../time/seoul';
import { canPay, type Expected, type Held, type Knowledge } from './held';
import { BALANCE_DAYS_CURRENT } from './limits';
import type { PayingAccount, Shortfall } from './schemas';

/** Money that is not the member's to move, under a name that its product does not give away. */
const SPOKEN_FOR = /청약|모임|전세|보증금|정기|적금/;

export interface Projection {
  account: PayingAccount;
  /** The Seoul day of its balance, if that is current. */
  balanceDay: string | undefined;
  /** The member's own money, which they can move today. */
  isFree: boolean;
  /** What it can give away and still make every payment. */
  spare: number;
  shortfalls: Omit<Shortfall, 'coverAccountId'>[];
}

/** Pay is counted before what leaves on its day, as banks try a debit again that evening. */
function project(
  known: Knowledge,
  held: Held,
  facts: AccountFacts,
  items: Expected[],
  today: string,
): Projection {
  const { id, institutionId, freshness } = held;
  const balance = signedBalance(facts);
  const dailySpending = known.habits.dailySpending[id] ?? 0;
  const label = { id, name: facts.name, institutionId, maskedNumber: facts.maskedNumber };
  const account = { ...label, balance, dailySpending, freshness, lowest: null };
  const isFree = !held.excluded && facts.product !== 'group' && !SPOKEN_FOR.test(facts.name);
  const balanceDay = freshness.asOf && seoulDay(freshness.asOf);
  if (balance === null || !balanceDay || daysBetween(balanceDay, today) > BALANCE_DAYS_CURRENT)
    return { account, balanceDay: undefined, isFree, spare: 0, shortfalls: [] };

  const creditLine = facts.debt?.principal ?? 0;
  const toCome = items.filter(
    ({ date, isPaid }) => date > balanceDay || (date === balanceDay && !isPaid),
  );
  const shortfalls: Projection['shortfalls'] = [];
  let lowest = { date: balanceDay, balance };
  let [moved, covered] = [0, 0];
  for (const [date, ofDay] of groupBy(toCome, (item) => item.date)) {
    moved += sumOf(ofDay, ({ amount, isIncoming }) => (amount ?? 0) * (isIncoming ? 1 : -1));
    const payments = ofDay.filter(({ isIncoming }) => !isIncoming);
    const unsure = sumOf(ofDay, ({ amount, isUnsure }) => (isUnsure && amount) || 0);
    const left = balance + moved - unsure - dailySpending * daysBetween(balanceDay, date);
    if (payments.length > 0 && left < lowest.balance) lowest = { date, balance: left };
    const amount = 0 - (left + creditLine + covered);
    // A transfer to the member's own savings that fails does no harm.
    if (amount <= 0 || payments.every((item) => item.isOwnTransfer || item.isPaid)) continue;
    shortfalls.push({ accountId: id, date, amount });
    covered += amount;
  }
  const spare = Math.max(0, lowest.balance);
  return { account: { ...account, lowest }, balanceDay, isFree, spare, shortfalls };
}

/** `expected` is by date. */
export function projectAccounts(
  known: Knowledge,
  expected: Expected[],
  today: string,
): Projection[] {
  return known.held.filter(canPay).flatMap((held) => {
    const items = expected.filter(({ accountId }) => accountId === held.id);
    return held.facts.type === 'account' ? project(known, held, held.facts, items, today) : [];
  });
}

/** Finds an account for each amount in turn, and never promises the same money twice. */
export function coverFinder(
  projections: readonly Projection[],
): (amount: number, preferredId?: string | null) => string | null {
  const spare = new Map(
    projections.filter(({ isFree }) => isFree).map((each) => [each.account.id, each.spare]),
  );
  return (amount, preferredId) => {
    const able = [...spare]
      .filter(([, won]) => won >= amount)
      .sort((one, other) => other[1] - one[1]);
    const [id, won = 0] = able.find(([each]) => each === preferredId) ?? able[0] ?? [];
    if (id) spare.set(id, won - amount);
    return id ?? null;
  };
}
