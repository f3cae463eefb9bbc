import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addBusinessDays, businessDayOnOrAfter, isBusinessDay } from './business-days';
import { addDays } from './seoul';

test.each([
  ['2027-01-06', '2027-01-20'],
  ['2027-02-05', '2027-02-23'],
  ['2027-04-30', '2027-05-19'],
  ['2027-09-10', '2027-09-29'],
  ['2028-09-29', '2028-10-20'],
])('ten business days after %s is %s', (day, expected) => {
  expect(addBusinessDays(day, 10)).toBe(expected);
});

test.each([
  ['2027-01-06', '2027-01-06'],
  ['2027-01-01', '2027-01-04'],
  ['2027-02-06', '2027-02-10'],
  ['2027-07-17', '2027-07-20'],
  ['2029-02-12', '2029-02-15'],
])('what falls due on %s is payable on %s', (day, expected) => {
  expect(businessDayOnOrAfter(day)).toBe(expected);
});

test('adding business days lands on one, and two steps equal one', () => {
  fc.assert(
    fc.property(fc.nat(1500), fc.integer({ min: 1, max: 20 }), fc.nat(20), (offset, a, b) => {
      const day = addDays('2026-01-01', offset);
      const reached = addBusinessDays(day, a + b);
      expect(isBusinessDay(reached)).toBe(true);
      expect(addBusinessDays(addBusinessDays(day, a), b)).toBe(reached);
    }),
    { seed: 1 },
  );
});
