import fc from 'fast-check';
import { expect, test } from 'vitest';
import { readDecimal, readWon } from './amounts';
import { readMoment, readTime } from './dates';

const SEEDED = { seed: 20261002, numRuns: 300 };

test('an amount of won reads the same however it is spelled', () => {
  fc.assert(
    fc.property(fc.integer({ min: 1, max: 2_000_000_000 }), (won) => {
      const grouped = (mark) => won.toLocaleString('en-US').replaceAll(',', mark);
      const commas = grouped(',');
      const spellings = [won, `${won}`, `${won}.0`, ` ${commas} 원`, `₩${commas}`, `+${commas}.00`];
      for (const cell of [...spellings, `${grouped('.')},00`, grouped('\u00A0'), grouped("'")])
        expect(readWon(cell)).toBe(won);
      for (const cell of [
        -won,
        `-${commas}`,
        `−${commas}`,
        `(${commas})`,
        `${commas}-`,
        `-₩${commas}`,
      ])
        expect(readWon(cell)).toBe(-won);
    }),
    SEEDED,
  );
});

test.each(['1,57', '12,34,567', '4500.5', 4500.5, '1.2E+06', '1만', '--5', '#####', 1e15])(
  '%j is no amount of won',
  (cell) => expect(readWon(cell)).toBeNaN(),
);

test('an empty cell is no zero', () => {
  expect([undefined, '', ' ', '-', '0', '-0'].map(readWon)).toEqual([
    ...Array(4).fill(undefined),
    0,
    0,
  ]);
});

test('foreign money keeps its cents', () => {
  expect(['$1,219.99', '-19,99', 0.1 + 0.2].map(readDecimal)).toEqual([1219.99, -19.99, 0.3]);
});

test('a date serial gives back its second', () => {
  fc.assert(
    fc.property(
      fc.integer({ min: 36_526, max: 50_000 }),
      fc.integer({ min: 1, max: 86_399 }),
      (days, seconds) => {
        const instant = new Date(Date.UTC(1899, 11, 30 + days, 0, 0, seconds)).toISOString();
        expect(readMoment(days + seconds / 86_400)).toEqual({
          day: instant.slice(0, 10),
          time: instant.slice(11, 19),
        });
      },
    ),
    SEEDED,
  );
});

test.each([
  '2026.10.02 15:05:31',
  '2026/10/02\r\n15:05:31',
  '2026-10-02T15:05:31.000',
  '2026-10-02T06:05:31Z',
  '2026-10-02 15:05:31+09:00',
  '2026. 10. 2. 오후 3:05:31',
  '2026년 10월 2일 (금) 15시 5분 31초',
  '2026-10-02 3:05:31 PM',
  '2 Oct 2026 15:05:31',
  'Friday, October 2, 2026 3:05:31 pm',
  '20261002 150531',
  20261002150531,
])('%j is five past three on 2 October', (cell) => {
  expect(readMoment(cell)).toEqual({ day: '2026-10-02', time: '15:05:31' });
});

test.each([
  '2026.02.29',
  '2026.13.01',
  '2026.10.02 25:00',
  '2026.10.01 ~ 2026.10.31',
  '2026.10',
  21,
  '',
])('%j is no date', (cell) => expect(readMoment(cell)).toBeNull());

test('a time keeps the precision that it was given', () => {
  expect(['9:05', '오전 12:05:01', 90_501, 0, 0.5, '', 'noon'].map(readTime)).toEqual([
    '09:05',
    '00:05:01',
    '09:05:01',
    '00:00:00',
    '12:00:00',
    undefined,
    null,
  ]);
});
