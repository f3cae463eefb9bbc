import fc from 'fast-check';
import { expect, it } from 'vitest';
import { interestOn } from './interest';

it.each([
  ['savings', 500_000, 3, false, 97_500, 82_485],
  ['savings', 1_000_000, 5, false, 325_000, 274_950],
  ['deposit', 12_000_000, 5, false, 600_000, 507_600],
  ['deposit', 10_000_000, 3, true, 304_159, 257_319],
  ['savings', 1_000_000, 5, true, 330_017, 279_194],
  ['deposit', 10_000_000, 2.55, false, 255_000, 215_730],
  ['savings', 300_000, 0, true, 0, 0],
] as const)(
  'a year of %s of %i won at %d percent, compound %s',
  (kind, amount, rate, compound, beforeTax, afterTax) => {
    expect(interestOn({ kind, amount, rate, termMonths: 12, compound })).toEqual({
      beforeTax,
      afterTax,
    });
  },
);

it('never pays less for compounding, and takes 15.4% to within a won', () => {
  const anyPlan = fc.record({
    kind: fc.constantFrom('deposit', 'savings'),
    amount: fc.integer({ min: 1, max: 1_000_000_000 }),
    rate: fc.integer({ min: 0, max: 1500 }).map((hundredths) => hundredths / 100),
    termMonths: fc.integer({ min: 1, max: 60 }),
  });
  fc.assert(
    fc.property(anyPlan, (plan) => {
      const simple = interestOn({ ...plan, compound: false });
      const compound = interestOn({ ...plan, compound: true });
      expect(compound.beforeTax).toBeGreaterThanOrEqual(simple.beforeTax);
      expect(Math.abs(simple.afterTax - simple.beforeTax * 0.846)).toBeLessThan(1);
    }),
    { seed: 1 },
  );
});
