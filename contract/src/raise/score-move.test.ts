import { describe, expect, it } from 'vitest';
import { scoreMoveOf } from './score-move';

function decision(
  points: number,
  scoreBefore: number | null,
  scoreAfter: number | null,
  second = 0,
) {
  return { points, scoreBefore, scoreAfter, decidedAt: `2027-01-06T01:00:0${second}.000Z` };
}

describe('before and after', () => {
  it('spans every item and shows a change of grade', () => {
    expect(scoreMoveOf([decision(6, 765, 771), decision(5, 760, 765)], 760, 'KCB')).toEqual({
      before: { score: 760, grade: 5 },
      after: { score: 771, grade: 4 },
      otherChange: 0,
    });
  });

  it('keeps a fall since the last check apart from the gain', () => {
    expect(scoreMoveOf([decision(5, 740, 745)], 760, 'KCB')).toMatchObject({
      before: { score: 740 },
      after: { score: 745 },
      otherChange: -20,
    });
  });

  it('keeps a change between two decisions apart too', () => {
    const decisions = [decision(5, 760, 765), decision(4, 735, 739, 9)];
    expect(scoreMoveOf(decisions, 760, 'KCB')).toMatchObject({
      before: { score: 730 },
      after: { score: 739 },
      otherChange: -30,
    });
  });

  it('has no before for a first score', () => {
    expect(scoreMoveOf([decision(8, null, 708), decision(4, 708, 712, 1)], null, 'KCB')).toEqual({
      before: null,
      after: { score: 712, grade: 5 },
      otherChange: 0,
    });
  });

  it('is absent when the bureau gave no score', () => {
    expect(scoreMoveOf([decision(0, null, null)], null, 'KCB')).toBeNull();
  });
});
