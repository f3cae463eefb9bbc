import { expect, test } from 'vitest';
import type { HeldCard, ListedCard } from './held-card';
import { mergeCards } from './merge';

const CHECKED = '2027-01-05T03:00:00.000Z';
const bureau = (...cards: HeldCard[]) => ({ cards, asOf: CHECKED });

const reported: HeldCard = {
  id: 'reported',
  institutionId: 'shinhan-card',
  institutionName: '신한카드',
  name: '신용카드',
  kind: 'credit',
  limit: 5_000_000,
  used: 800_000,
  openedOn: '2022-05-02',
  source: 'bureau',
};
const linked: ListedCard = {
  ...reported,
  id: 'linked',
  name: '생활 카드',
  limit: null,
  used: null,
  source: 'link',
  maskedNumber: '****1234',
  freshness: { sources: ['link'], asOf: '2027-01-06T03:00:00.000Z', gaps: [] },
};

test("a card that both know appears once, with the issuer's name and the bureau's limit", () => {
  expect(mergeCards(bureau(reported), [{ ...linked, openedOn: '2026-05-02' }])).toMatchObject([
    { ...reported, id: 'linked', name: '생활 카드', source: 'both' },
  ]);
});

test("a debit card, or another issuer's, is never taken for the bureau's card", () => {
  const cards = mergeCards(bureau(reported), [
    { ...linked, id: 'debit', kind: 'debit' },
    { ...linked, id: 'elsewhere', institutionId: 'samsung-card' },
  ]);
  expect(cards.map(({ id }) => id)).toEqual(['elsewhere', 'reported', 'debit']);
});

test('of two cards at one issuer, the one opened on the same day is paired', () => {
  const older = { ...reported, id: 'older', openedOn: '2019-01-07', limit: 1_000_000 };
  expect(mergeCards(bureau(older, reported), [linked])).toMatchObject([
    { id: 'linked', limit: 5_000_000 },
    { id: 'older', limit: 1_000_000 },
  ]);
});

test.each([
  ['2027-01-04T03:00:00.000Z', 800_000, CHECKED],
  ['2027-01-06T03:00:00.000Z', 2_000_000, '2027-01-06T03:00:00.000Z'],
])("a card typed at %s and the bureau's are one, with the newer use", (typedAt, used, asOf) => {
  const typed: ListedCard = {
    ...linked,
    limit: 5_000_000,
    used: 2_000_000,
    source: 'typed',
    freshness: { sources: ['typed'], asOf: typedAt, gaps: [] },
  };
  expect(mergeCards(bureau(reported), [typed])).toMatchObject([
    { used, freshness: { sources: ['bureau', 'typed'], asOf } },
  ]);
});
