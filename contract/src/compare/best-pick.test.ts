import { expect, test } from 'vitest';
import { bestPick } from './best-pick';

const offer = (institutionId: string, rate: number, limit: number) => ({
  institutionId,
  rate,
  limit,
});

test('the pick is the lowest rate that lends the whole amount', () => {
  const offers = [offer('a', 9, 50), offer('short', 3, 9), offer('b', 5, 10), offer('c', 7, 20)];
  expect(bestPick(offers, 10)).toEqual({ offer: offer('b', 5, 10), wholeCount: 3, middleRate: 7 });
});

test('where none lends it all, the pick lends the most, at the lower rate', () => {
  const offers = [offer('a', 4, 5), offer('b', 8, 7), offer('c', 6, 7)];
  expect(bestPick(offers, 10)).toEqual({
    offer: offer('c', 6, 7),
    wholeCount: 0,
    middleRate: null,
  });
});

test('of equal rates the higher limit is picked, and no saving is claimed', () => {
  const offers = [offer('a', 5, 10), offer('b', 5, 30), offer('c', 5, 20)];
  expect(bestPick(offers, 10)).toEqual({
    offer: offer('b', 5, 30),
    wholeCount: 3,
    middleRate: null,
  });
});

test('there is nothing to pick from one offer, or none', () => {
  expect([bestPick([offer('a', 5, 10)], 10), bestPick([], 10)]).toEqual([null, null]);
});
