import { expect, test } from 'vitest';
import {
  formatMoney,
  formatPercent,
  formatRate,
  formatSignedWon,
  formatWon,
  formatWonSummary,
} from './format';

test.each([
  [0, '0원', '₩0'],
  [-0, '0원', '₩0'],
  [999, '999원', '₩999'],
  [1_234_567, '1,234,567원', '₩1,234,567'],
  [-1_200_000, '-1,200,000원', '-₩1,200,000'],
])('a row shows %d as %s and %s', (won, korean, english) => {
  expect([formatWon(won, 'ko'), formatWon(won, 'en')]).toEqual([korean, english]);
});

test.each([
  [0, '0원', '₩0'],
  [9_999, '9,999원', '₩9,999'],
  [10_000, '1만 원', '₩10,000'],
  [15_000, '1만 5,000원', '₩15,000'],
  [1_250_000, '125만 원', '₩1.25 million'],
  [120_000_000, '1억 2,000만 원', '₩120 million'],
  [100_002_000, '1억 2,000원', '₩100,002,000'],
  [123_456_789, '1억 2,345만 6,789원', '₩123,456,789'],
  [1_500_000_000_000, '1조 5,000억 원', '₩1.5 trillion'],
  [-35_000_000, '-3,500만 원', '-₩35 million'],
])('a summary shows %d as %s and %s', (won, korean, english) => {
  expect([formatWonSummary(won, 'ko'), formatWonSummary(won, 'en')]).toEqual([korean, english]);
});

test('a movement carries its sign', () => {
  expect([4500, 0, -4500].map((won) => formatSignedWon(won, 'ko'))).toEqual([
    '+4,500원',
    '0원',
    '-4,500원',
  ]);
});

test.each([
  [100, 'USD', '$100.00'],
  [-1234.5, 'EUR', '-€1,234.50'],
  [1200, 'JPY', '¥1,200'],
  [12.5, 'CHF', 'CHF 12.50'],
  [500_000, 'KRW', '500,000원'],
])('%d %s is shown in its own currency as %s', (amount, currency, shown) => {
  expect(formatMoney(amount, currency, 'ko')).toBe(shown);
});

test('a percentage has one decimal and a rate two', () => {
  expect(formatPercent(60)).toBe('60.0%');
  expect(formatRate(4.5, 'ko')).toBe('연\u00a04.50%');
  expect(formatRate(19.9, 'en')).toBe('19.90% a year');
});
