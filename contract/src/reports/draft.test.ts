import { expect, test } from 'vitest';
import { factsOfFile } from '../plan/facts';
import { shiftMonth } from '../time/seoul';
import { draftReport } from './draft';
import { reportContentInput } from './schemas';

const loan = {
  institutionName: '케이뱅크',
  name: '신용대출',
  startDate: null,
  nextDueDate: null,
  kind: 'credit',
  rate: 5,
  outstanding: 4_000_000,
  daysPastDue: 0,
};
const card = {
  institutionName: '삼성카드',
  name: '생활 카드',
  kind: 'credit',
  limit: 5_000_000,
  used: 500_000,
};

function draft(changes, language = 'en') {
  const latest = { bureau: 'KCB', score: 760 };
  const file = { latest, unscored: null, history: [], loans: [], cards: [], ...changes };
  const policy = { cardUsePercent: 50, highCostRate: 15 };
  const given = {
    now: new Date('2027-01-06'),
    policy,
    records: [],
    renewal: null,
    bankRates: null,
  };
  return draftReport(factsOfFile(file, given), language);
}

const effects = ({ factors }) => factors.map(({ effect, name }) => `${effect} ${name}`);

test('a member who pays on time and uses little of a card hears what is going well', () => {
  const history = [
    { month: '2026-02', score: 700 },
    { month: '2027-01', score: 760 },
  ];
  expect(draft({ loans: [loan], cards: [card], history })).toEqual({
    factors: [
      { name: 'Repayment record', effect: '+', text: 'You have no overdue loan.' },
      { name: 'Card use', effect: '+', text: 'You stay well within your card limits.' },
      { name: 'Score trend', effect: '+', text: 'Your score is up 60 points since February 2026.' },
    ],
    tips: ['Each loan and card bill that you pay on time builds your score.'],
    agentNote: null,
  });
});

test('each step of the plan becomes a tip, and its cause a factor', () => {
  const report = draft({
    loans: [{ ...loan, daysPastDue: 3, rate: 17 }],
    cards: [{ ...card, used: 4_000_000 }],
    history: [
      { month: '2026-11', score: 800 },
      { month: '2027-01', score: 760 },
    ],
  });
  expect(effects(report)).toEqual([
    '- Arrears',
    '- Card use',
    '- Costly borrowing',
    '- Score trend',
  ]);
  expect(report.factors[0].text).toBe('One loan is overdue. Nothing weighs more on a score.');
  expect(report.tips).toHaveLength(3);
  expect(report.tips[0]).toMatch(/^Clear the arrears on K ?bank 신용대출\./i);
});

test('having no credit is not praised as paying on time', () => {
  const debitCard = { kind: 'debit', limit: null, used: null };
  expect(effects(draft({ cards: [debitCard] }))).toEqual(['- Credit in use']);
});

test('without a score the draft says so, and can still be published as it stands', () => {
  const report = draft({ latest: null }, 'ko');
  expect(effects(report)).toEqual(['- 신용점수']);
  expect(reportContentInput.parse(report)).toEqual(report);
});

test('the trend looks back one year, however long the history is', () => {
  const history = Array.from({ length: 60 }, (_, index) => ({
    month: shiftMonth('2022-02', index),
    score: 701 + index,
  }));
  expect(draft({ history }).factors.at(-1).text).toBe(
    'Your score is up 12 points since January 2026.',
  );
});
