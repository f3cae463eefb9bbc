import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { formatWon, formatWonSummary } from '../money/format';
import { typedAmount } from './amount';
import { readAmount } from './read-amount';

const readings: [number, string[]][] = [
  [10_000_000, ['10000000', '10,000,000원', '₩10,000,000', '1,000만원', '1000만', '1천만']],
  [10_000_000, ['천만원', '일천만 원', '１０，０００，０００', '￦10000000', '\\10,000,000']],
  [10_000_000, [' 10 000 000 ', '10\u200b000000', '천만원'.normalize('NFD'), '10 million won']],
  [120_000_000, ['1억 2천만원', '1억2000만', '1.2억', '1억 2천', '1억2000', '1억 20,000,000']],
  [100_002_000, ['1억 2,000원', '1억 2천원']],
  [110_000_000, ['1.1억']],
  [35_000_000, ['3천5백만', '삼천오백만원', '3천500만', '3.5천만']],
  [15_000, ['1만 5천원', '만오천원', '1만5000', '1.5만']],
  [1_200_000_000_000, ['1조 2천', '1조 2000억']],
  [500_000, ['500000.00', '오십만', 'KRW 500,000']],
  [3500, ['3500', '3천5백', '3500원']],
  [0, ['0', '0원']],
];

describe.each(readings)('%d won', (won, spellings) => {
  test.each(spellings)('is read from %j', (text) => {
    expect(readAmount(text)).toEqual({ ok: true, value: won });
  });
});

const refusals: [string, string[]][] = [
  ['amount_empty', ['', '  ']],
  ['amount_negative', ['-100만', '−5000', '₩-1']],
  ['amount_fraction', ['1.5원', '0.00001만']],
  ['amount_invalid', ['1만 2억', '1억 2억', '1,00,0', '1e7', '원', '₩', 'abc', '$100', '0x10']],
  [
    'amount_invalid',
    ['1억 20000만', '1.2억 3천만', '10 5', '삼오', '5백 3천', '1.000.000', '만만'],
  ],
  ['amount_too_large', ['99999999999999999999', '9999조']],
];

describe.each(refusals)('%s', (problem, spellings) => {
  test.each(spellings)('is the answer to %j', (text) => {
    expect(readAmount(text)).toEqual({ ok: false, problem });
  });
});

test('every amount that the app shows reads back as itself', () => {
  const amounts = fc
    .tuple(fc.nat(999_999), fc.nat(9))
    .map(([digits, zeros]) => digits * 10 ** zeros);
  const formats = fc.constantFrom(formatWon, formatWonSummary);
  fc.assert(
    fc.property(amounts, formats, fc.constantFrom('ko', 'en'), (won, format, language) => {
      expect(readAmount(format(won, language))).toEqual({ ok: true, value: won });
    }),
    { seed: 1, numRuns: 1000 },
  );
});

test('any text is either refused or read as whole won', () => {
  const text = fc.string({ unit: fc.constantFrom(...'0159,. 조억만천백십오원-e') });
  fc.assert(
    fc.property(text, (typed) => {
      const reading = readAmount(typed);
      return !reading.ok || (Number.isSafeInteger(reading.value) && reading.value >= 0);
    }),
    { seed: 1, numRuns: 2000 },
  );
});

test.each([
  [1000, 1000],
  ['5만', 50_000],
  [999, 'amount_too_small'],
  ['5만 1원', 'amount_too_large'],
  [1000.5, 'amount_fraction'],
  [-1, 'amount_negative'],
])('a field from 1,000 to 50,000 answers %j with %j', (input, expected) => {
  const { data, error } = typedAmount({ min: 1000, max: 50_000 }).safeParse(input);
  expect(data ?? error?.issues[0]?.message).toBe(expected);
});
