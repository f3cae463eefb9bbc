import { expect, test } from 'vitest';
import { linesOf } from '../ledger/lines';
import { aCard, anAccount, bought } from '../ledger/test-rows';
import { categoriser, withEdit } from './category-edits';

const [card, otherCard, account] = [
  aCard('card', 'debit'),
  aCard('other', 'credit'),
  anAccount('account'),
];
const dayOf = (book, ...entries) => linesOf([{ book, entries }], [book], new Set());
const read = (edits, day) => categoriser(edits, new Set(['card', 'other']))(day);
const categoriesOf = (edits, day) => [...read(edits, day).values()].map(({ category }) => category);

function edited(day, index, category, scope = 'once', edits = []) {
  const line = day[index];
  return withEdit(
    edits,
    { line, day, present: read(edits, day).get(line).edit },
    { category, scope },
  );
}

test('of identical twins, only the edited one changes', () => {
  const day = dayOf(card, bought(-4_500), bought(-4_500));
  expect(categoriesOf(edited(day, 0, 'travel'), day)).toEqual(['travel', 'cafe']);
  expect(categoriesOf(edited(day, 1, 'travel'), day)).toEqual(['cafe', 'travel']);
});

test.each([
  [
    'another source spells and times it its own way',
    account,
    bought(-4_500, '09:00'),
    bought(-4_500, '09:00:07', { memo: 'STARBUCKS' }),
  ],
  ['the file had no time', card, bought(-4_500), bought(-4_500, '09:00:07', { memo: 'STARBUCKS' })],
  [
    'the issuer restates it',
    card,
    bought(-4_000, '09:00:07', { reference: '7' }),
    bought(-4_400, '09:00:07', { reference: '7' }),
  ],
])('an edit follows its purchase when %s', (_, book, before, after) => {
  const edits = edited(dayOf(book, before), 0, 'travel');
  expect(categoriesOf(edits, dayOf(card, bought(-9_000, '12:00:00'), after))).toEqual([
    'cafe',
    'travel',
  ]);
});

test('an edit reaches no look-alike on another card, or at another shop and time', () => {
  const edits = edited(dayOf(card, bought(-4_500, '09:00:00')), 0, 'travel');
  expect(categoriesOf(edits, dayOf(otherCard, bought(-4_500, '09:00:00')))).toEqual(['cafe']);
  expect(categoriesOf(edits, dayOf(card, bought(-4_500, '12:00:00', { memo: '이디야' })))).toEqual([
    'cafe',
  ]);
});

test("a merchant's edit holds in any spelling, gives way to a later single one, and is taken back", () => {
  const day = dayOf(
    card,
    bought(-1, '10:00:00'),
    bought(-2, '09:00:00', { memo: '(주)스타벅스강남점' }),
  );
  const forMerchant = edited(day, 0, 'travel', 'merchant', edited(day, 1, 'health'));
  expect(categoriesOf(forMerchant, day)).toEqual(['travel', 'travel']);
  const withException = edited(day, 0, 'bills', 'once', forMerchant);
  expect(categoriesOf(withException, day)).toEqual(['bills', 'travel']);
  expect(categoriesOf(edited(day, 0, null, 'once', withException), day)).toEqual([
    'travel',
    'travel',
  ]);
  expect(edited(day, 1, null, 'once', forMerchant)).toEqual([]);
});
