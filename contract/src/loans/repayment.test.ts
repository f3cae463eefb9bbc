import fc from 'fast-check';
import { expect, test } from 'vitest';
import { limitUsedRate, repaymentRate } from './repayment';

test.each([
  [10_000_000, 4_000_000, 60],
  [3_000_000, 1_000_000, 66.7],
  [10_000_000, 8_995_000, 10.1],
  [10_000_000, 8_995_001, 10],
  [10_000_000, 0, 100],
  [10_000_000, 10_200_000, 0],
  [0, 0, 0],
  [0, 5000, 0],
])('of %d with %d outstanding, %d percent is repaid', (principal, outstanding, rate) => {
  expect(repaymentRate({ principal, outstanding })).toBe(rate);
});

test('the rate stays within 0 and 100, and paying never lowers it', () => {
  fc.assert(
    fc.property(fc.nat(), fc.nat(), fc.nat(), (principal, outstanding, payment) => {
      const before = repaymentRate({ principal, outstanding: outstanding + payment });
      const after = repaymentRate({ principal, outstanding });
      return before >= 0 && before <= after && after <= 100;
    }),
    { seed: 1 },
  );
});

test('an overdraft shows what is used against its limit', () => {
  expect(limitUsedRate({ principal: 3_000_000, outstanding: 1_200_000 })).toBe(40);
  expect(limitUsedRate({ principal: 0, outstanding: 0 })).toBe(0);
});
