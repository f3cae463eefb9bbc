import { expect, it } from 'vitest';
import { eligibilityOf, scoreBandOf } from './rules';

it.each([
  [1000, '901-1000'],
  [901, '901-1000'],
  [900, '801-900'],
  [801, '801-900'],
  [800, '701-800'],
  [700, '601-700'],
  [600, '501-600'],
  [500, '401-500'],
  [301, '301-400'],
  [300, '0-300'],
  [0, '0-300'],
])('a score of %i is in the band %s', (score, band) => {
  expect(scoreBandOf(score)).toBe(band);
});

const open = { who: '', minAge: null, maxAge: null, restricted: false, lastDay: null };

it.each([
  [18, 'outside_age'],
  [19, 'open'],
  [34, 'open'],
  [35, 'outside_age'],
])('a plan for ages 19 to 34 is, at %i, %s', (age, eligibility) => {
  expect(eligibilityOf({ ...open, minAge: 19, maxAge: 34 }, age, '2027-01-06')).toBe(eligibility);
});

it('leaves other conditions for the member to check', () => {
  expect(eligibilityOf({ ...open, restricted: true }, 30, '2027-01-06')).toBe('conditional');
});

it('keeps a product open through its last day', () => {
  const ending = { ...open, lastDay: '2027-01-06' };
  expect(eligibilityOf(ending, 30, '2027-01-06')).toBe('open');
  expect(eligibilityOf(ending, 30, '2027-01-07')).toBe('ended');
});
