import { formatCountdown, formatDateTime, formatDay, formatMonth } from './dates';

test("an instant is read on Seoul's clock", () => {
  expect(formatDateTime('2026-12-31T15:05:00Z', 'ko')).toBe('1월 1일 00:05');
  expect(formatDay('2026-12-31T14:59:00Z', 'en')).toBe('Dec 31, 2026');
});

test('a day and a month stay what they are', () => {
  expect(formatDay('2027-03-05', 'ko')).toBe('2027년 3월 5일');
  expect(formatMonth('2027-03', 'en')).toBe('Mar 2027');
});

test('a countdown pads its seconds', () => {
  expect([600, 65, 0].map(formatCountdown)).toEqual(['10:00', '1:05', '0:00']);
});
