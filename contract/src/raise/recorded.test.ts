import { expect, test } from 'vitest';
import { estimatedBonusDates, standingsOfRecorded } from './recorded';
import type { RecordedRaiseFacts } from './recorded-schemas';

function raise(date: string, changes: Partial<RecordedRaiseFacts> = {}): RecordedRaiseFacts {
  const items: RecordedRaiseFacts['items'] = ['pension', 'telecom'];
  return { id: date, bureau: 'NICE', items, date, points: 12, score: null, ...changes };
}

const FIRST = raise('2027-03-10');

test.each([
  ['2027-08-26', 'counted'],
  ['2027-08-27', 'renewable'],
  ['2027-09-09', 'renewable'],
  ['2027-09-10', 'lapsed'],
])('on %s a bonus of 10 March is %s', (today, state) => {
  expect(standingsOfRecorded([FIRST], today)[0]?.state).toBe(state);
});

test('a bonus of 31 August ends within February', () => {
  expect(estimatedBonusDates('2027-08-31').countedUntil).toBe('2028-02-28');
});

test.each([
  ['a gain replaces it', raise('2027-05-01'), ['counted', 'replaced']],
  ['an unknown result does too', raise('2027-05-01', { points: null }), ['counted', 'replaced']],
  ['another bureau leaves it', raise('2027-05-01', { bureau: 'KCB' }), ['counted', 'lapsed']],
  ['no points too early leave it', raise('2027-05-01', { points: 0 }), ['no_gain', 'lapsed']],
  ['no points in time renew it', raise('2027-09-01', { points: 0 }), ['counted', 'replaced']],
  ['no points too late earn nothing', raise('2027-09-15', { points: 0 }), ['no_gain', 'replaced']],
])('%s, whichever is written down first', (_, later, states) => {
  for (const recorded of [
    [FIRST, later],
    [later, FIRST],
  ]) {
    expect(standingsOfRecorded(recorded, '2027-09-20').map(({ state }) => state)).toEqual(states);
  }
});

test('an item that was not sent again still lapses', () => {
  const later = raise('2027-05-01', { items: ['telecom'] });
  expect(standingsOfRecorded([FIRST, later], '2027-09-01')[1]).toMatchObject({
    state: 'renewable',
    bonus: { items: ['pension'], countedUntil: '2027-09-09' },
  });
});
