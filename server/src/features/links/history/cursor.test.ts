import { addDays, daysBetween } from '@csf/contract/time/seoul';
import fc from 'fast-check';
import { expect, it } from 'vitest';
import { advance, type Cursor, isMidPass, nextPeriod, NO_PASS, passFor } from './cursor';

const UNREAD: Cursor = { coveredFrom: null, coveredThrough: null, ...NO_PASS };

it.each([
  ['2021-12-01', '2020-12-02'],
  ['2028-02-29', '2027-03-01'],
])('first reads a year: on %s, from %s', (today, from) => {
  expect(nextPeriod(passFor(UNREAD, today), 366)).toEqual({ from, to: today });
});

it('reads the last 31 days again, but never more than a year back', () => {
  const read = { ...UNREAD, coveredFrom: '2026-03-11', coveredThrough: '2027-03-10' };
  expect(passFor(read, '2027-03-12').passFrom).toBe('2027-02-08');
  expect(passFor(read, '2027-03-17', true).passFrom).toBe('2027-02-15');
  expect(passFor(read, '2029-01-01').passFrom).toBe('2028-01-02');
});

it.each([
  ['2028-03-10', '2026-03-11'],
  ['2028-06-10', '2027-06-11'],
])('on %s, claims no day that was out of reach, and so covers from %s', (today, coveredFrom) => {
  const pass = passFor(
    { ...UNREAD, coveredFrom: '2026-03-11', coveredThrough: '2027-03-10' },
    today,
  );
  expect(advance(pass, pass.passFrom)).toMatchObject({ coveredFrom, coveredThrough: today });
});

it('covers every day of a pass exactly once, whatever the windows and stops', () => {
  const stops = fc.infiniteStream(
    fc.record({ maxDays: fc.integer({ min: 1, max: 366 }), unread: fc.nat(40) }),
  );
  fc.assert(
    fc.property(stops, (stream) => {
      let cursor: Cursor = passFor(UNREAD, '2027-03-10');
      let days = 0;
      for (const { maxDays, unread } of stream) {
        if (!isMidPass(cursor)) break;
        const { from, to } = nextPeriod(cursor, maxDays);
        const wholeFrom = addDays(from, Math.min(unread, daysBetween(from, to)));
        days += daysBetween(wholeFrom, to) + 1;
        cursor = advance(cursor, wholeFrom);
      }
      expect([days, cursor.coveredThrough]).toEqual([365, '2027-03-10']);
    }),
    { seed: 4 },
  );
});
