import { describe, expect, test } from 'vitest';
import { answerDeadline, diagnose, type Circumstances } from './diagnose';
import { incomeRisePercent } from './schemas';
import { startingScore } from './starting-score';

const unchanged: Circumstances = {
  loan: { kind: 'credit', daysPastDue: 0 },
  startScore: 700,
  currentScore: 700,
  changes: [],
  incomeRisePercent: null,
};

test.each<[Partial<Circumstances>, string, string[]]>([
  [{ currentScore: 760 }, 'likely', ['score_rose_enough']],
  [{ currentScore: 750 }, 'likely', ['score_rose_enough']],
  [{ currentScore: 749 }, 'possible', ['score_rose']],
  [{ currentScore: 701 }, 'possible', ['score_rose']],
  [{}, 'unlikely', ['no_change', 'score_not_higher']],
  [{ currentScore: 640 }, 'unlikely', ['no_change', 'score_not_higher']],
  [{ incomeRisePercent: 10 }, 'likely', ['income_rose_enough', 'score_not_higher']],
  [{ incomeRisePercent: 9.9 }, 'possible', ['income_rose', 'score_not_higher']],
  [{ changes: ['income_up'] }, 'possible', ['income_rose', 'score_not_higher']],
  [{ changes: ['income_up'], incomeRisePercent: 0 }, 'unlikely', ['no_change', 'score_not_higher']],
  [{ changes: ['promotion', 'promotion'] }, 'possible', ['promotion', 'score_not_higher']],
  [{ changes: ['debt_down'], currentScore: 749 }, 'possible', ['score_rose', 'debt_down']],
  [{ startScore: null, currentScore: 760 }, 'unlikely', ['no_change', 'score_unknown']],
  [{ currentScore: null }, 'unlikely', ['no_change', 'score_unknown']],
  [{ startScore: null, changes: ['score_up'] }, 'possible', ['score_reported', 'score_unknown']],
])('from a score of 700, %j is %s', (change, result, reasons) => {
  expect(diagnose({ ...unchanged, ...change })).toEqual({ result, reasons, cautions: [] });
});

test.each<[Circumstances['loan'], string[]]>([
  [{ kind: 'credit', daysPastDue: 1 }, ['overdue']],
  [{ kind: 'policy', daysPastDue: 0 }, ['excluded_loan']],
  [{ kind: 'deposit_secured', daysPastDue: 3 }, ['overdue', 'excluded_loan']],
])('%j keeps its result, with %j beside it', (loan, cautions) => {
  expect(diagnose({ ...unchanged, currentScore: 760, loan })).toMatchObject({
    result: 'likely',
    cautions,
  });
});

test('the lender has ten business days, not counting the day of the request', () => {
  expect(answerDeadline('2027-02-05')).toBe('2027-02-23');
});

test.each([
  [10, 10],
  ['9.9', 9.9],
  [' +１２ % ', 12],
  ['15프로', 15],
  ['12,5', 12.5],
  ['1,000%', 1000],
  ['3,000,000', 'income_rise_invalid'],
  ['', undefined],
  [-5, 'income_rise_invalid'],
  [1001, 'income_rise_invalid'],
  ['300만원', 'income_rise_invalid'],
])('an income rise of %j reads as %j', (input, expected) => {
  const { data, error } = incomeRisePercent.safeParse(input);
  expect(data ?? error?.issues[0]?.message).toBe(expected);
});

describe('the starting score', () => {
  const history = [
    { month: '2026-03', score: 690 },
    { month: '2026-04', score: 700 },
    { month: '2026-05', score: 720 },
  ];
  const snapshots = [
    { fetchedAt: '2026-04-20T15:00:00.000Z', score: 715 },
    { fetchedAt: '2026-04-10T05:00:00.000Z', score: 706 },
    { fetchedAt: '2026-04-10T01:00:00.000Z', score: 705 },
  ];

  test.each([
    ['2026-03-30', null],
    ['2026-03-31', 690],
    ['2026-04-09', 690],
    ['2026-04-10', 706],
    ['2026-04-20', 706],
    ['2026-04-21', 715],
    ['2026-05-02', 700],
  ])('of a loan taken on %s is %j', (startDate, score) => {
    expect(startingScore(startDate, history, snapshots)).toBe(score);
  });
});
