import { describe, expect, it } from 'vitest';
import type { Outcome } from './outcomes';
import { standingOf, type ItemHistory, type LastCheck } from './standing';

const bonus = { points: 7, countedUntil: '2027-07-05', renewableFrom: '2027-06-21' };

function ended(outcome: Outcome, retryOn: string | null = null, score: number | null = null) {
  return { outcome, retryOn, score, finishedAt: '2027-01-06T01:00:00.000Z' };
}

function standing(
  history: Partial<ItemHistory>,
  today = '2027-01-07',
  check: LastCheck | null = null,
) {
  const item = { item: 'telecom', inProgress: false, lastAttempt: null, bonus: null } as const;
  return standingOf({ ...item, ...history }, check, today);
}

describe('where an item stands', () => {
  it('can help when it was never sent', () => {
    expect(standing({})).toMatchObject({ state: 'never_sent', canHelp: true });
  });

  it('cannot help while it is in progress', () => {
    expect(standing({ inProgress: true })).toMatchObject({ state: 'in_progress', canHelp: false });
  });

  it.each([
    ['2027-06-20', 'counted', false, 7],
    ['2027-06-21', 'renewable', true, 7],
    ['2027-07-05', 'renewable', true, 7],
    ['2027-07-06', 'ready', true, 0],
  ])('with a bonus, on %s is %s', (today, state, canHelp, bonusPoints) => {
    const history = { bonus, lastAttempt: ended('counted', '2027-06-21') };
    expect(standing(history, today)).toMatchObject({ state, canHelp, bonusPoints });
  });

  it('keeps its bonus, but waits, when a renewal was rejected', () => {
    const history = { bonus, lastAttempt: ended('late_payment', '2027-12-01') };
    expect(standing(history, '2027-06-25')).toMatchObject({
      state: 'counted',
      canHelp: false,
      bonusPoints: 7,
      retryOn: '2027-12-01',
    });
  });

  it('waits for its date, and is ready from that day', () => {
    const history = { lastAttempt: ended('too_short', '2027-03-01') };
    expect(standing(history, '2027-02-28')).toMatchObject({
      state: 'waiting',
      retryOn: '2027-03-01',
    });
    expect(standing(history, '2027-03-01')).toMatchObject({ state: 'ready', canHelp: true });
  });

  it('stays unselected, with no date, where waiting changes nothing', () => {
    expect(standing({ lastAttempt: ended('budget_carrier') }, '2030-01-01')).toMatchObject({
      state: 'blocked',
      canHelp: false,
      retryOn: null,
    });
  });

  it('is ready at once after an outage', () => {
    expect(standing({ lastAttempt: ended('source_unavailable') }).state).toBe('ready');
  });

  it('is freed from arrears only by a later check that shows none', () => {
    const history = { lastAttempt: ended('overdue') };
    const stateAfter = (at: string, overdue: boolean) =>
      standing(history, '2027-02-01', { at, overdue, score: 600 }).state;
    expect(stateAfter('2027-01-05T00:00:00.000Z', false)).toBe('blocked');
    expect(stateAfter('2027-01-20T00:00:00.000Z', true)).toBe('blocked');
    expect(stateAfter('2027-01-20T00:00:00.000Z', false)).toBe('ready');
  });

  it('can help a top score again once that score has fallen', () => {
    const history = { lastAttempt: ended('at_top', null, 995) };
    const stateAt = (score: number) =>
      standing(history, '2027-02-01', { at: '2027-01-20T00:00:00.000Z', overdue: false, score })
        .state;
    expect(stateAt(995)).toBe('blocked');
    expect(stateAt(960)).toBe('ready');
  });
});
