import { expect, it } from 'vitest';
import { byBestOffer, isExpired } from './rules';

it.each([
  ['2027-01-06T14:59:59.999Z', false],
  ['2027-01-06T15:00:00.000Z', true],
  ['2027-01-06T15:00:00.001Z', true],
])('an offer that expires at 15:00 is, at %s, expired: %s', (now, expired) => {
  expect(isExpired({ expiresAt: '2027-01-06T15:00:00.000Z' }, new Date(now))).toBe(expired);
});

it('ranks offers by rate, then by the higher limit, then by lender', () => {
  const offers = [
    { institutionId: 'dear', rate: 10.1, limit: 90_000_000 },
    { institutionId: 'small', rate: 4.5, limit: 5_000_000 },
    { institutionId: 'large-b', rate: 4.5, limit: 20_000_000 },
    { institutionId: 'large-a', rate: 4.5, limit: 20_000_000 },
  ];
  expect(offers.sort(byBestOffer).map((offer) => offer.institutionId)).toEqual([
    'large-a',
    'large-b',
    'small',
    'dear',
  ]);
});
