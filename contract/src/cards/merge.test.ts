import { expect, test } from 'vitest';
import type { HeldCard } from './held-card';
import { mergeCards } from './merge';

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
const linked: HeldCard = {
  ...reported,
  id: 'linked',
  name: '생활 카드',
  limit: null,
  used: null,
  source: 'link',
};

test("a card that both know appears once, with the issuer's name and the bureau's limit", () => {
  expect(mergeCards([reported], [{ ...linked, openedOn: '2026-05-02' }])).toEqual([
    { ...reported, id: 'linked', name: '생활 카드', source: 'both' },
  ]);
});

test("a debit card, or another issuer's, is never taken for the bureau's card", () => {
  const cards = mergeCards(
    [reported],
    [
      { ...linked, id: 'debit', kind: 'debit' },
      { ...linked, id: 'elsewhere', institutionId: 'samsung-card' },
    ],
  );
  expect(cards.map(({ id }) => id)).toEqual(['elsewhere', 'reported', 'debit']);
});

test('of two cards at one issuer, the one opened on the same day is paired', () => {
  const older = { ...reported, id: 'older', openedOn: '2019-01-07', limit: 1_000_000 };
  expect(mergeCards([older, reported], [linked])).toMatchObject([
    { id: 'linked', limit: 5_000_000 },
    { id: 'older', limit: 1_000_000 },
  ]);
});
