import { sumOf } from '../sums';
import type { Forecast } from './forecast';
import type { Knowledge } from './held';

const MONTHS_KEPT = 3;

/** Money on demand that nothing needs, with its working. */
export interface IdleCash {
  amount: number;
  held: number;
  /** What is upcoming or overdue. */
  due: number;
  /** Three months' spending. */
  reserve: number;
  /** The best that the money earns now, in percent a year. */
  rate: number;
  /** The Seoul day of the oldest balance that it rests on. */
  balanceDay: string;
}

/** Null when there is none, or when what the member spends is not known. Pay to come is not counted. */
export function idleCashOf(
  { held: all, habits }: Knowledge,
  { projections, items, late }: Forecast,
): IdleCash | null {
  const counted = projections.flatMap(({ account, balanceDay, isFree }) => {
    const facts = all.find(({ id }) => id === account.id)?.facts;
    const isDemand = facts?.type === 'account' && ['checking', 'parking'].includes(facts.product);
    return isDemand && isFree && balanceDay
      ? { balance: account.balance ?? 0, rate: facts.rate ?? 0, balanceDay }
      : [];
  });
  const [balanceDay] = counted.map((each) => each.balanceDay).sort();
  if (!balanceDay || habits.monthlySpending === null) return null;
  const held = sumOf(counted, ({ balance }) => balance);
  const due = sumOf([...items, ...late], ({ amount }) => amount ?? 0);
  const reserve = habits.monthlySpending * MONTHS_KEPT;
  const amount = held - due - reserve;
  const rate = Math.max(...counted.map((each) => each.rate));
  return amount > 0 ? { amount, held, due, reserve, rate, balanceDay } : null;
}
