import fc from 'fast-check';
import { expect, test } from 'vitest';
import {
  addDays,
  addMonths,
  daysBetween,
  lastDayOfMonth,
  seoulDay,
  seoulInstant,
  seoulMonth,
  seoulTime,
  shiftMonth,
  weekday,
} from './seoul';

test("a month ends at Seoul's midnight, not at UTC's", () => {
  expect(seoulMonth('2027-04-30T14:59:00Z')).toBe('2027-04');
  expect(seoulMonth('2027-04-30T15:10:00Z')).toBe('2027-05');
  expect(seoulInstant('2027-05-01').toISOString()).toBe('2027-04-30T15:00:00.000Z');
});

test("any instant's day and time agree with the time-zone database", () => {
  const clock = new Intl.DateTimeFormat('sv', {
    timeZone: 'Asia/Seoul',
    dateStyle: 'short',
    timeStyle: 'medium',
  });
  const instants = fc.date({ min: new Date('1990'), max: new Date('2090'), noInvalidDate: true });
  fc.assert(
    fc.property(instants, (at) => {
      expect(`${seoulDay(at)} ${seoulTime(at)}`).toBe(clock.format(at));
    }),
    { seed: 1 },
  );
});

test('counting days undoes adding them', () => {
  fc.assert(
    fc.property(fc.integer({ min: -9000, max: 9000 }), (days) => {
      expect(daysBetween('2027-01-06', addDays('2027-01-06', days))).toBe(days);
    }),
    { seed: 1 },
  );
});

test('months roll over years and know leap days', () => {
  expect([shiftMonth('2027-01', -3), shiftMonth('2026-12', 1)]).toEqual(['2026-10', '2027-01']);
  expect(['2027-02', '2028-02'].map(lastDayOfMonth)).toEqual(['2027-02-28', '2028-02-29']);
});

test.each([
  ['2027-01-31', 1, '2027-02-28'],
  ['2027-01-31', 2, '2027-03-31'],
  ['2028-02-29', -12, '2027-02-28'],
])('%s and %d months is %s', (day, months, expected) => {
  expect(addMonths(day, months)).toBe(expected);
});

test('the week counts from Sunday', () => {
  expect(['2027-01-03', '2027-01-06', '2027-01-09'].map(weekday)).toEqual([0, 3, 6]);
});
