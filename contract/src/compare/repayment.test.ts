import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { loanCost, repaymentSchedule } from './repayment';

const equalPayment = (principal: number, rate: number, termMonths: number) =>
  ({ principal, rate, termMonths, repayment: 'equal_payment' }) as const;

describe('equal payments', () => {
  it('reproduces the published schedule of 300 million won at 3% over 30 years', () => {
    const terms = equalPayment(300_000_000, 3, 360);
    const schedule = repaymentSchedule(terms);
    expect(schedule[0]).toEqual({
      principal: 514_812,
      interest: 750_000,
      payment: 1_264_812,
      balance: 299_485_188,
    });
    expect(schedule[11]?.balance).toBe(293_736_600);
    expect(loanCost(terms).totalInterest).toBe(155_332_381);
  });

  it('reproduces the published schedule of 100 million won at 3% over 30 years', () => {
    const schedule = repaymentSchedule(equalPayment(100_000_000, 3, 360));
    expect(schedule[0]).toMatchObject({ principal: 171_604, interest: 250_000, payment: 421_604 });
    expect(schedule[11]?.balance).toBe(97_912_200);
  });

  it.each([
    [10_000_000, 5, 12, 856_075, 856_073, 272_898],
    [30_000_000, 6, 36, 912_658, 912_662, 2_855_692],
    [100_000_000, 5, 60, 1_887_123, 1_887_149, 13_227_406],
    [10_000_000, 20, 12, 926_345, 926_344, 1_116_139],
    [10_000_000, 0, 12, 833_333, 833_337, 0],
    [0, 5, 12, 0, 0, 0],
  ])('%i won at %d percent over %i months', (principal, rate, months, first, last, interest) => {
    expect(loanCost(equalPayment(principal, rate, months))).toEqual({
      monthlyPayment: first,
      lastPayment: last,
      totalInterest: interest,
    });
  });
});

it('reproduces the published equal-principal loan', () => {
  expect(
    loanCost({ principal: 300_000_000, rate: 3, termMonths: 360, repayment: 'equal_principal' }),
  ).toEqual({ monthlyPayment: 1_583_333, lastPayment: 835_537, totalInterest: 135_375_054 });
});

it.each([
  [6, 60, 650_000, 130_650_000],
  [5.5, 120, 595_833, 130_595_833],
])('charges only interest on a bullet loan at %d percent', (rate, termMonths, first, last) => {
  expect(loanCost({ principal: 130_000_000, rate, termMonths, repayment: 'bullet' })).toMatchObject(
    { monthlyPayment: first, lastPayment: last },
  );
});

it('repays exactly the principal, in whole won that are never negative', () => {
  const anyLoan = fc.record({
    principal: fc.integer({ min: 0, max: 1_000_000_000 }),
    rate: fc.integer({ min: 0, max: 2000 }).map((hundredths) => hundredths / 100),
    termMonths: fc.integer({ min: 1, max: 480 }),
    repayment: fc.constantFrom('equal_payment', 'equal_principal', 'bullet'),
  });
  fc.assert(
    fc.property(anyLoan, (terms) => {
      const schedule = repaymentSchedule(terms);
      const figures = schedule.flatMap((month) => Object.values(month));
      expect(schedule.reduce((sum, month) => sum + month.principal, 0)).toBe(terms.principal);
      expect(figures.every((figure) => Number.isInteger(figure) && figure >= 0)).toBe(true);
    }),
    { seed: 1 },
  );
});
