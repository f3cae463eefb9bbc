import { expect, test } from 'vitest';
import { targetChange } from './schemas';
import { targetProgress, totalsByCategory } from './spending';

test.each([
  [0, 0],
  [145_000, 29],
  [499_999, 99],
  [500_000, 100],
  [750_000, 150],
  [-10_000, 0],
])('%d against a target of 500,000 is %d percent', (spent, percent) => {
  expect(targetProgress(spent, 500_000)).toBe(percent);
});

test('categories are totalled, largest first, without those that come to nothing', () => {
  const totals = totalsByCategory([
    { category: 'cafe', amount: 4500 },
    { category: 'travel', amount: 0 },
    { category: 'cafe', amount: 4500 },
    { category: 'dining', amount: 12_000 },
  ]);
  expect(totals).toEqual([
    { category: 'dining', amount: 12_000 },
    { category: 'cafe', amount: 9000 },
  ]);
});

test.each([
  [1, 1],
  [100_000_000, 100_000_000],
  ['50만원', 500_000],
  [null, null],
  [0, 'target_out_of_range'],
  [100_000_001, 'target_out_of_range'],
  [1.5, 'amount_fraction'],
  [-1, 'amount_negative'],
  ['', 'amount_empty'],
])('a target of %j gives %j', (monthlyTarget, expected) => {
  const { data, error } = targetChange.safeParse({ monthlyTarget });
  expect(data ? data.monthlyTarget : error.issues[0]?.message).toBe(expected);
});
