import { expect, it } from 'vitest';
import { type Ending, planNextSync } from './schedule';

const NOON = new Date('2027-03-10T12:00:00+09:00');
const SUCCESS: Ending = {
  reason: 'user-refresh',
  trouble: undefined,
  failureCount: 0,
  backgroundSync: true,
  orgs: [],
};
const overnight = [{ offPeak: [{ from: 23 * 60, to: 5 * 60 }] }];

it.each<[Partial<Ending>, string | null, string]>([
  [{}, '2027-03-17T12:00', 'scheduled'],
  [{ orgs: overnight }, '2027-03-17T23:00', 'scheduled'],
  [{ backgroundSync: false }, null, 'scheduled'],
  [
    { trouble: 'unavailable', failureCount: 1, orgs: overnight },
    '2027-03-10T12:01',
    'user-refresh',
  ],
  [{ trouble: 'unavailable', failureCount: 4 }, '2027-03-10T13:00', 'user-refresh'],
  [{ trouble: 'unavailable', failureCount: 6 }, '2027-03-11T12:00', 'scheduled'],
  [{ trouble: 'unavailable', failureCount: 6, backgroundSync: false }, null, 'scheduled'],
  [{ trouble: 'maintenance', failureCount: 1 }, '2027-03-10T14:00', 'user-refresh'],
  [{ trouble: 'busy', failureCount: 1, reason: 'scheduled' }, '2027-03-17T12:00', 'scheduled'],
  [
    { trouble: 'postponed', failureCount: 1, reason: 'scheduled', orgs: overnight },
    '2027-03-10T23:00',
    'scheduled',
  ],
])('after %o, syncs next at %s in Seoul as %s', (changes, at, syncReason) => {
  const nextSyncAt = at && new Date(`${at}:00+09:00`);
  expect(planNextSync({ ...SUCCESS, ...changes }, NOON)).toEqual({ nextSyncAt, syncReason });
});
