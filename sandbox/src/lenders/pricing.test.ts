import fc from 'fast-check';
import { expect, it } from 'vitest';
import type { Borrower } from './borrower';
import { PANEL } from './panel';
import { decide, type Application } from './pricing';

const sound = { age: 35, score: 850, overdue: false, unsecuredDebt: 0, yearlyDebtService: 0 };
const usual: Application = {
  ci: '',
  purpose: 'living',
  amount: 10_000_000,
  annual_income: 50_000_000,
  employment: 'employee',
  housing: 'jeonse',
  term_months: 36,
};

function outcomes(borrower: Partial<Borrower>, asked: Partial<Application> = {}) {
  const decisions = PANEL.map((lender) =>
    decide(lender, { ...sound, ...borrower }, { ...usual, ...asked }),
  );
  const words = decisions.map((one) => (one.decision === 'approved' ? 'approved' : one.reason));
  return [...new Set(words)].sort();
}

it('has 64 different lenders', () => {
  expect(new Set(PANEL.map((lender) => lender.id)).size).toBe(64);
});

it.each([
  ['a sound borrower', {}, {}, ['approved']],
  ['someone under 19', { age: 18 }, {}, ['under_age']],
  ['someone overdue', { overdue: true }, {}, ['overdue']],
  ['someone with no score', { score: null }, {}, ['approved', 'no_score']],
  ['a score of 650', { score: 650 }, {}, ['approved', 'low_score']],
  ['a score of 350', { score: 350 }, {}, ['low_score']],
  ["a year's income in debt", { unsecuredDebt: 50_000_000 }, {}, ['high_debt']],
  ['refinancing that debt', { unsecuredDebt: 50_000_000 }, { purpose: 'refinance' }, ['approved']],
  ['a small income', {}, { annual_income: 15_000_000 }, ['approved', 'low_income']],
  ['no job', {}, { employment: 'unemployed' }, ['approved', 'employment']],
  ['a business purpose', {}, { purpose: 'business' }, ['approved', 'purpose']],
] as const)('decides on %s', (_, borrower, asked, expected) => {
  expect(outcomes(borrower, asked)).toEqual(expected);
});

it('never treats a higher score worse, and never passes the legal rate', () => {
  const anyCase = fc.record({
    lender: fc.constantFrom(...PANEL),
    score: fc.integer({ min: 300, max: 950 }),
    rise: fc.integer({ min: 1, max: 50 }),
    debt: fc.integer({ min: 0, max: 40_000_000 }),
    income: fc.integer({ min: 0, max: 200_000_000 }),
  });
  fc.assert(
    fc.property(anyCase, ({ lender, score, rise, debt, income }) => {
      const borrower = { ...sound, unsecuredDebt: debt, yearlyDebtService: debt / 4 };
      const asked = { ...usual, annual_income: income };
      const before = decide(lender, { ...borrower, score }, asked);
      const after = decide(lender, { ...borrower, score: score + rise }, asked);
      if (before.decision === 'declined') return true;
      if (after.decision === 'declined') return false;
      return before.rate <= 20 && after.rate <= before.rate && after.limit >= before.limit;
    }),
    { seed: 1, numRuns: 2000 },
  );
});
