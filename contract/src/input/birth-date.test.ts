import fc from 'fast-check';
import { expect, test } from 'vitest';
import { addDays } from '../time/seoul';
import { ageOn, readBirthDate } from './birth-date';

const TODAY = '2027-01-06';

test.each([
  ['900101', '1990-01-01'],
  ['19900101', '1990-01-01'],
  ['1990-01-01', '1990-01-01'],
  ['1990.1.1', '1990-01-01'],
  ['1990. 1. 1.', '1990-01-01'],
  ['1990년 1월 1일', '1990-01-01'],
  ['90년 1월 1일생', '1990-01-01'],
  ['1990/01/01', '1990-01-01'],
  ['１９９００１０１', '1990-01-01'],
  ['050301', '2005-03-01'],
  ['000229', '2000-02-29'],
  ['270107', '1927-01-07'],
  ['900101-1', '1990-01-01'],
  ['900101-1******', '1990-01-01'],
  ['050301-4', '2005-03-01'],
  ['900101-6', '1990-01-01'],
  ['050301-7', '2005-03-01'],
  ['20130106', '2013-01-06'],
])('%j is %s', (text, value) => {
  expect(readBirthDate(text, TODAY)).toEqual({ ok: true, value });
});

test.each([
  ['', 'birth_date_empty'],
  ['000229-1', 'birth_date_invalid'],
  ['900229', 'birth_date_invalid'],
  ['901301', 'birth_date_invalid'],
  ['900100', 'birth_date_invalid'],
  ['900431', 'birth_date_invalid'],
  ['9001', 'birth_date_invalid'],
  ['1990011', 'birth_date_invalid'],
  ['18991231', 'birth_date_invalid'],
  ['20270107', 'birth_date_future'],
  ['20130107', 'under_age'],
  ['900101-1234567', 'resident_number_refused'],
  ['9001011234567', 'resident_number_refused'],
])('%j is refused as %s', (text, problem) => {
  expect(readBirthDate(text, TODAY)).toEqual({ ok: false, problem });
});

test('someone born on 29 February comes of age on 1 March of a common year', () => {
  expect(ageOn('2012-02-29', '2026-02-28')).toBe(13);
  expect(ageOn('2012-02-29', '2026-03-01')).toBe(14);
});

test('the six-digit, eight-digit and dotted spellings of any birth date agree', () => {
  fc.assert(
    fc.property(fc.nat(30_000), (days) => {
      const day = addDays('1930-01-01', days);
      const packed = day.replaceAll('-', '');
      for (const text of [packed, packed.slice(2), day.replace(/-0?/g, '. ')]) {
        expect(readBirthDate(text, TODAY)).toEqual({ ok: true, value: day });
      }
    }),
    { seed: 1 },
  );
});
