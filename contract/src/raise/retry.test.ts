import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addDays } from '../time/seoul';
import { retryDate } from './retry';

const policy = { minMonths: 6, incomeProofDay: '05-01', cooldownDays: 90 };
const facts = { today: '2027-01-06', monthsFound: null, lastLateMonth: null, renewableFrom: null };

describe('the day when trying again can help', () => {
  it('is the day that a short record reaches the minimum', () => {
    expect(retryDate('too_short', { ...facts, monthsFound: 4 }, policy)).toBe('2027-03-01');
    expect(retryDate('too_short', { ...facts, monthsFound: 0 }, policy)).toBe('2027-07-01');
  });

  it('is after six on-time months have followed a late one', () => {
    expect(retryDate('late_payment', { ...facts, lastLateMonth: '2026-10' }, policy)).toBe(
      '2027-05-01',
    );
  });

  it("is when the next year's proof of income comes out", () => {
    expect(retryDate('no_income', facts, policy)).toBe('2027-05-01');
    expect(retryDate('no_income', { ...facts, today: '2027-05-01' }, policy)).toBe('2028-05-01');
  });

  it("is the bureau's own day for a record that it counts already", () => {
    expect(retryDate('already_counted', { ...facts, renewableFrom: '2027-04-20' }, policy)).toBe(
      '2027-04-20',
    );
  });

  it('is a cooldown after a record that made no difference', () => {
    expect(retryDate('no_effect', facts, policy)).toBe('2027-04-06');
  });

  it.each([
    'dependant',
    'other_name',
    'budget_carrier',
    'not_enrolled',
    'overdue',
    'at_top',
  ] as const)('is not given for %s, where waiting changes nothing', (outcome) => {
    expect(retryDate(outcome, { ...facts, monthsFound: 3 }, policy)).toBeNull();
  });

  it('is always in the future, whatever the bureau reports', () => {
    const day = fc.integer({ min: 0, max: 3000 }).map((days) => addDays('2024-01-01', days));
    const outcome = fc.constantFrom('too_short', 'late_payment', 'no_income', 'no_effect');
    fc.assert(
      fc.property(outcome, day, day, fc.nat(40), (ending, today, lateDay, monthsFound) => {
        const lastLateMonth = lateDay.slice(0, 7);
        const date = retryDate(ending, { ...facts, today, monthsFound, lastLateMonth }, policy);
        return date !== null && date > today;
      }),
      { seed: 3 },
    );
  });
});
