import { expect, it } from 'vitest';
import { balancesChain, withoutRepeats } from './chain';
import type { Entry } from './entries';

function row(amount: number, balance: number, reference?: string): Entry {
  return { day: '2027-03-10', type: 'other', currency: 'KRW', amount, balance, reference };
}

const [paid, reversed] = [row(-5_000, 95_000, '7'), row(5_000, 100_000, '7')];
const reversedApart = { ...reversed, reference: '8' };

it.each<[string, Entry[], number]>([
  ['a payment, its reversal and its repeat under one number', [paid, reversed, paid], 3],
  ['a row that came on two pages', [paid, paid, reversed], 2],
  ['two rows that undo each other, on two pages', [paid, reversedApart, paid, reversedApart], 2],
  ['twins with no number', [row(0, 5), row(0, 5)], 2],
])('counts %s', (_, entries, count) => {
  expect(withoutRepeats(entries)).toHaveLength(count);
});

it.each<[string, Entry[], number | undefined, boolean]>([
  ['rows that add up', [row(-30, 120), row(50, 150)], undefined, true],
  ['a row that is missing before them', [row(-30, 127), row(50, 157)], undefined, false],
  ['a row that is missing between them', [row(-30, 127), row(50, 150)], undefined, false],
  ['an overdraft whose debt has no sign', [row(-300, 200)], undefined, true],
  ['no rows and the same balance', [], 100, true],
  ['no rows and another balance', [], 107, false],
  ['no rows and no balance', [], undefined, true],
])('judges the chain from 100 won with %s', (_, later, amount, isChained) => {
  const present = amount === undefined ? [] : [{ currency: 'KRW', amount }];
  expect(balancesChain([row(1, 100)], later, present)).toBe(isChained);
});
