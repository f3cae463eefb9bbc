import fc from 'fast-check';
import { expect, test } from 'vitest';
import { linesOf } from '../ledger/lines';
import { aCard, bought } from '../ledger/test-rows';
import { daysWorthOpening, matches, readSearch, wordsOf } from './search';

const book = aCard('card', 'credit');
const lineOf = (entry) => linesOf([{ book, entries: [entry] }], [book], new Set())[0];
const line = lineOf(bought(-30_000, '09:00:00', { memo: '(주)스타벅스 Gangnam R점' }));

test.each([
  '',
  '스타 벅스',
  '스타벅스'.normalize('NFD'),
  'GANGNAMr',
  'ｇａｎｇｎａｍ',
  'ㅅㅌㅂㅅ',
  '스타ㅂㅅ',
  'gangnam 스타벅스',
  '30000',
  '-30,000원',
  '3만 원',
  '2027. 3. 2.',
  '3월 2일',
  '스타벅스 3/2',
  '스타벅스 3만원',
  '스타벅스 270302',
])('"%s" finds the purchase', (q) => {
  expect(matches(readSearch({ q }), line)).toBe(true);
});

test.each(['이마트', 'ㅅㅌㅂㅋ', '3000', '스타벅스 4500', '2027-03-03', '3/12', '.*', '%', '('])(
  '"%s" does not',
  (q) => {
    expect(matches(readSearch({ q }), line)).toBe(false);
  },
);

test('a range of amounts includes its ends', () => {
  const ranges = [
    { minAmount: 30_000, maxAmount: 30_000 },
    { minAmount: 30_001 },
    { maxAmount: 29_999 },
  ];
  expect(ranges.map((range) => matches(readSearch(range), line))).toEqual([true, false, false]);
});

test("a month's words never hide a day that holds a match", () => {
  const entry = fc
    .tuple(
      fc.constantFrom('01', '02', '31'),
      fc.constantFrom(-100, -4_500, 4_500),
      fc.constantFrom('김밥 천국', 'GS25', undefined),
    )
    .map(([date, amount, memo]) => bought(amount, undefined, { day: `2027-03-${date}`, memo }));
  const q = fc.array(
    fc.constantFrom('ㄱㅂ', '천국', 'gs', '25', '4500', '20270331', '3/2', '없음'),
    {
      maxLength: 2,
    },
  );
  const days = ['2027-03-31', '2027-03-02', '2027-03-01'];
  fc.assert(
    fc.property(fc.array(entry), q, fc.constantFrom(0, 200), (entries, words, minAmount) => {
      const [lines, search] = [entries.map(lineOf), readSearch({ q: words.join(' '), minAmount })];
      const matched = lines.filter((each) => matches(search, each)).map((each) => each.entry.day);
      const worth = daysWorthOpening(search, wordsOf(lines), days);
      expect(worth).toEqual(expect.arrayContaining(matched));
      if (words.includes('없음')) expect(worth).toEqual([]);
    }),
    { seed: 13 },
  );
});
