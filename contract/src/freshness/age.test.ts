import { expect, test } from 'vitest';
import { SCORE_DAYS_CURRENT, staleness } from './age';
import { combineFreshness } from './combine';
import type { Freshness, SourceKind } from './schemas';

const NOW = new Date('2027-03-10T03:00:00Z');
const from = (source: SourceKind, day: string): Freshness => ({
  sources: [source],
  asOf: `${day}T03:00:00.000Z`,
  gaps: [],
});

test('a file is current for a week, and its score for a month', () => {
  expect(staleness(from('file', '2027-03-03'), NOW)).toBeUndefined();
  expect(staleness(from('file', '2027-03-02'), NOW)).toEqual({ source: 'file', days: 8 });
  expect(staleness(from('file', '2027-03-02'), NOW, SCORE_DAYS_CURRENT)).toBeUndefined();
});

test('an older typed deposit does not hide an old file, however the total is added up', () => {
  const held = combineFreshness([from('typed', '2027-01-01'), from('file', '2027-02-01')]);
  const total = combineFreshness([held, from('link', '2027-03-10'), from('file', '2027-03-09')]);
  expect(total.asOf).toBe('2027-01-01T03:00:00.000Z');
  expect(staleness(total, NOW)).toEqual({ source: 'file', days: 37 });
});
