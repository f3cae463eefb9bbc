import fc from 'fast-check';
import { expect, test } from 'vitest';
import { CATEGORIES } from '../cards/categories';
import type { CategoryAmount } from '../cards/spending';
import { averageByCategory, estimateBenefit, monthsToAverage, topCards } from './benefit';
import type { CatalogueCard } from './schemas';

const card: CatalogueCard = {
  id: 'coffee',
  institutionId: 'shinhan-card',
  institutionName: '신한카드',
  name: '커피 카드',
  kind: 'credit',
  annualFee: 10_000,
  monthlyCap: null,
  baseRate: 0.7,
  categoryRates: { cafe: 10, bills: 0 },
};
const spend: CategoryAmount[] = [
  { category: 'other', amount: 100_000 },
  { category: 'bills', amount: 70_000 },
  { category: 'cafe', amount: 50_005 },
];

test("the benefit is each category's average times its rate, in whole won", () => {
  expect(estimateBenefit(card, spend)).toEqual({
    monthlyBenefit: 5700,
    capped: false,
    working: [
      { category: 'cafe', monthlySpend: 50_005, rate: 10, benefit: 5000 },
      { category: 'other', monthlySpend: 100_000, rate: 0.7, benefit: 700 },
    ],
  });
});

test.each([
  [5701, 5700, false],
  [5700, 5700, false],
  [5699, 5699, true],
])('under a cap of %d a benefit of 5,700 is %d', (monthlyCap, monthlyBenefit, capped) => {
  expect(estimateBenefit({ ...card, monthlyCap }, spend)).toMatchObject({ monthlyBenefit, capped });
});

test('the top three are ranked after the cap, and a lower fee breaks a tie', () => {
  const catalogue = [
    { ...card, id: 'rich but capped', baseRate: 50, monthlyCap: 3000 },
    { ...card, id: 'dear' },
    { ...card, id: 'free', annualFee: 0 },
    { ...card, id: 'best', baseRate: 2 },
  ];
  expect(topCards(catalogue, spend).map(({ id }) => id)).toEqual(['best', 'free', 'dear']);
});

test.each([
  ['2024-05-20', ['2026-10', '2026-11', '2026-12']],
  ['2026-11-02', ['2026-11', '2026-12']],
  ['2026-11-29', ['2026-12']],
  ['2027-01-01', []],
])('in January 2027, a history from %s gives the months %j', (firstDay, months) => {
  expect(monthsToAverage('2027-01', firstDay)).toEqual(months);
});

test('the average is over the months that count', () => {
  const purchases: CategoryAmount[] = [
    { category: 'cafe', amount: 15_000 },
    { category: 'cafe', amount: 5000 },
  ];
  expect(averageByCategory(purchases, 3)).toEqual([{ category: 'cafe', amount: 6667 }]);
  expect(averageByCategory(purchases, 2)).toEqual([{ category: 'cafe', amount: 10_000 }]);
});

test('a benefit is whole, within the cap, and never falls with more spending', () => {
  const line = fc.record({ category: fc.constantFrom(...CATEGORIES), amount: fc.nat(50_000_000) });
  fc.assert(
    fc.property(fc.array(line), line, fc.nat(100_000), (lines, extra, monthlyCap) => {
      const before = estimateBenefit({ ...card, monthlyCap }, lines).monthlyBenefit;
      const after = estimateBenefit({ ...card, monthlyCap }, [...lines, extra]).monthlyBenefit;
      return Number.isInteger(after) && before <= after && after <= monthlyCap;
    }),
    { seed: 1 },
  );
});
