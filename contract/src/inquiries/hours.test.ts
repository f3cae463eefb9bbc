import fc from 'fast-check';
import { expect, test } from 'vitest';
import { nextOpening } from './hours';

const hours = { opensAt: '09:00', closesAt: '18:00' };
const seoul = (time) => new Date(`${time}+09:00`);

test.each([
  ['at opening', '2027-01-06T09:00', null],
  ['just before closing', '2027-01-06T17:59:59', null],
  ['before opening, while it is still yesterday in UTC', '2027-01-06T08:59', '2027-01-06T09:00'],
  ['at closing', '2027-01-06T18:00', '2027-01-07T09:00'],
  ['on Friday evening', '2027-01-08T19:00', '2027-01-11T09:00'],
  ['on a holiday', '2027-03-01T11:00', '2027-03-02T09:00'],
  ['before Seollal and its substitute day', '2027-02-05T18:30', '2027-02-10T09:00'],
  ['in a year that the holiday table lacks', '2040-03-06T20:00', '2040-03-07T09:00'],
])('the next opening %s', (_, now, expected) => {
  expect(nextOpening(seoul(now), hours)).toEqual(expected && seoul(expected));
});

test('the next opening is ahead, and support is open then', () => {
  const anyTime = fc.date({
    min: new Date('2026-01-01'),
    max: new Date('2035-01-01'),
    noInvalidDate: true,
  });
  fc.assert(
    fc.property(anyTime, (now) => {
      const opening = nextOpening(now, hours);
      return opening === null || (opening > now && nextOpening(opening, hours) === null);
    }),
    { seed: 1 },
  );
});
