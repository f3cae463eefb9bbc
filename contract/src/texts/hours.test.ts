import { expect, test } from 'vitest';
import { nextTextTime } from './hours';

test.each([
  ['2027-03-10T07:59:59', '2027-03-10T08:00:00'],
  ['2027-03-10T08:00:00', '2027-03-10T08:00:00'],
  ['2027-03-10T20:59:59', '2027-03-10T20:59:59'],
  ['2027-12-31T21:00:00', '2028-01-01T08:00:00'],
])('a text due at %s in Seoul goes at %s', (due, sent) => {
  expect(nextTextTime(new Date(`${due}+09:00`))).toEqual(new Date(`${sent}+09:00`));
});
