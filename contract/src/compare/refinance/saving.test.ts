import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addMonths } from '../../time/seoul';
import { positionOf, quotedOffers } from './position';
import {
  breakEvenRate,
  prepaymentFee,
  rankBySaving,
  repaymentSavingOf,
  savingOf,
  stampDuty,
  wonPerPoint,
} from './saving';
import { workingOf } from './working';

const TODAY = '2027-01-06';

function position(changes = {}, own = {}) {
  const loan = {
    institutionId: null,
    kind: 'credit',
    outstanding: 50_000_000,
    rate: 13,
    startDate: '2026-07-06',
    maturityDate: null,
    method: null,
  };
  return positionOf({ ...loan, ...changes }, own, TODAY);
}

describe('the prepayment fee', () => {
  it.each([
    [30, 500_000],
    [18, 300_000],
    [6, 100_000],
  ])('on 50 million won at 1.2%% with %i of 36 months left is %i', (left, fee) => {
    const dates = { startDate: addMonths(TODAY, left - 36), maturityDate: addMonths(TODAY, left) };
    expect(prepaymentFee(position(dates, { feeRate: 1.2 }), 50_000_000)).toBe(fee);
  });

  it('ends after three years, however long the loan runs', () => {
    const feeSince = (startDate) =>
      prepaymentFee(
        position({ startDate, maturityDate: '2034-01-06' }, { feeRate: 1.2 }),
        50_000_000,
      );
    expect([feeSince('2026-07-06'), feeSince('2024-01-06')]).toEqual([500_000, 0]);
  });

  it.each([
    [{ institutionId: 'shinhan-bank' }, 0.11],
    [{ institutionId: 'shinhan-bank', startDate: '2025-01-12' }, 0.83],
    [{ institutionId: 'ok-savings-bank' }, 1.33],
    [{ institutionId: 'shinhan-bank', kind: 'mortgage' }, 0.56],
    [{ institutionId: 'k-bank', kind: 'mortgage', startDate: '2025-01-12' }, 1.43],
    [{ institutionId: 'kakaobank' }, 0],
    [{ kind: 'card_loan' }, 0],
    [{ startDate: null }, 1.64],
  ])('of %o is assumed to be %d', (loan, feeRate) => {
    expect(position(loan)).toMatchObject({ feeRate, isFeeAssumed: true });
  });
});

it.each([
  [50_000_000, 0],
  [50_000_001, 35_000],
  [100_000_000, 35_000],
  [1_000_000_000, 75_000],
  [1_000_000_001, 175_000],
])("the borrower's stamp duty on %i won is %i", (amount, duty) => {
  expect(stampDuty(amount)).toBe(duty);
});

it.each([
  [300_000_000, 3, 360, 'equal_payment', 155_332_381],
  [300_000_000, 3, 360, 'equal_principal', 135_375_054],
  [30_000_000, 6, 36, 'equal_payment', 2_855_692],
  [130_000_000, 6, 60, 'bullet', 650_000 * 60],
])(
  'repaying %i won at %d%% over %i months (%s) saves its published interest',
  (outstanding, rate, months, method, interest) => {
    const loan = position(
      { outstanding, rate, method, maturityDate: addMonths(TODAY, months) },
      { feeRate: 0 },
    );
    expect(repaymentSavingOf(loan, outstanding).wonInAll).toBe(interest);
  },
);

it.each([null, 'bullet'])('counts only the days left of a loan near its end (%s)', (method) => {
  const savedUntil = (maturityDate) =>
    savingOf(
      position({ outstanding: 31_000_000, rate: 18, method, maturityDate }, { feeRate: 0 }),
      6,
    ).wonPerYear;
  expect(['2027-01-09', '2027-02-06', '2028-01-09'].map(savedUntil)).toEqual([
    30_000, 310_000, 3_720_000,
  ]);
});

it('nets the fee and the duty off a year of interest, in lines that add up', () => {
  const loan = position({ outstanding: 130_000_000, rate: 6 }, { feeRate: 0.12 });
  const saving = savingOf(loan, 5.5);
  expect(saving.wonPerYear).toBe(650_000 - 130_000 - 75_000);
  expect(
    workingOf(loan, saving, 'en')
      .slice(2)
      .map(({ value }) => value),
  ).toEqual(['₩7,800,000', '-₩7,150,000', '-₩130,000', '-₩75,000', '₩445,000']);
});

it('prefers an offer for the whole loan to a cheaper one for a little of it', () => {
  const offers = [
    { rate: 5, limit: 3_000_000 },
    { rate: 6, limit: 2_000_000 },
    { rate: 7, limit: 60_000_000 },
    { rate: 8, limit: 90_000_000 },
  ];
  expect(rankBySaving(position(), offers)[0].offer.rate).toBe(7);
  expect(quotedOffers(offers, 50_000_000).map(({ rate }) => rate)).toEqual([5, 7]);
});

describe('for any loan', () => {
  const rate = fc.integer({ min: 0, max: 2000 }).map((hundredths) => hundredths / 100);
  const anyLoan = fc.record({
    outstanding: fc.integer({ min: 500_000, max: 500_000_000 }),
    rate,
    monthsLeft: fc.option(fc.integer({ min: 1, max: 120 })),
    method: fc.constantFrom(null, 'equal_payment', 'equal_principal', 'bullet'),
    feeRate: fc.constantFrom(0, 0.11, 1.64),
    feeShare: fc.constantFrom(0, 0.4, 1),
  });
  const holds = (check) => fc.assert(fc.property(anyLoan, rate, check), { seed: 7 });

  it('a saving is whole won, and never more than the rate gap on the whole balance', () => {
    holds((loan, newRate) => {
      const { wonPerYear } = savingOf(loan, newRate);
      expect(Number.isInteger(wonPerYear)).toBe(true);
      if (newRate >= loan.rate) expect(wonPerYear).toBeLessThanOrEqual(0);
      // Level payments at a higher rate repay the balance a little later.
      else
        expect(wonPerYear).toBeLessThanOrEqual(
          loan.outstanding * (loan.rate - newRate) * 0.0105 + 12,
        );
    });
  });

  it('moving pays at the break-even rate or below, and not above it', () => {
    holds((loan, newRate) => {
      expect(savingOf(loan, newRate).wonPerYear > 0).toBe(newRate <= (breakEvenRate(loan) ?? -1));
      expect(wonPerPoint(loan)).toBeGreaterThan(0);
    });
  });
});
