import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import type { HeldCard } from '../cards/held-card';
import type { Loan } from '../loans/schemas';
import { planOf, type PlanFacts } from './plan';
import { wordPlanStep } from './plan-words';

const held = {
  id: 'x',
  institutionId: null,
  institutionName: '한빛은행',
  name: '',
  source: 'bureau',
} as const;

function loan(changes: Partial<Loan>): Loan {
  return {
    ...held,
    accountId: null,
    kind: 'credit',
    principal: 10_000_000,
    outstanding: 4_000_000,
    rate: 5,
    startDate: '2025-01-01',
    nextDueDate: null,
    daysPastDue: 0,
    overdueIsEstimate: false,
    ...changes,
  };
}

function card(used: number | null, limit: number | null): HeldCard {
  return { ...held, kind: 'credit', used, limit, openedOn: null };
}

function plan(facts: Partial<PlanFacts>) {
  const quiet = {
    bureau: 'KCB',
    score: null,
    loans: [],
    cards: [],
    sendable: [],
  } satisfies PlanFacts;
  return planOf({ ...quiet, ...facts }, { cardUsePercent: 30, highCostRate: 15 });
}

const troubled: Partial<PlanFacts> = {
  score: 690,
  loans: [loan({ daysPastDue: 3 }), loan({ rate: 17.9, institutionName: '새봄저축은행' })],
  cards: [card(1_500_000, 2_000_000), card(0, 1_000_000), card(null, null)],
  sendable: ['pension', 'telecom'],
};

describe('what next', () => {
  it('orders arrears, card use, costly loans, unsent items and the next grade', () => {
    expect(plan(troubled)).toEqual([
      { kind: 'clear_arrears', institutionName: '한빛은행', daysPastDue: 3, loanCount: 1 },
      { kind: 'lower_card_use', usedPercent: 50, targetPercent: 30, reduceBy: 600_000 },
      {
        kind: 'repay_high_cost',
        institutionName: '새봄저축은행',
        rate: 17.9,
        outstanding: 4_000_000,
      },
      { kind: 'send_items', items: ['pension', 'telecom'] },
      { kind: 'next_grade', grade: 5, points: 8 },
    ]);
  });

  it('counts a card loan as costly at any rate, and a repaid loan never', () => {
    const loans = [loan({ rate: 19, outstanding: 0 }), loan({ kind: 'card_loan', rate: 12 })];
    expect(plan({ loans })).toMatchObject([{ kind: 'repay_high_cost', rate: 12 }]);
  });

  it('says so when there is nothing to fix', () => {
    expect(plan({ score: 990, cards: [card(300, 1000)] })).toEqual([{ kind: 'keep_going' }]);
  });

  it('names a whole amount that brings card use within the target', () => {
    fc.assert(
      fc.property(fc.nat(1e8), fc.integer({ min: 1, max: 1e8 }), (used, limit) => {
        const [step] = plan({ cards: [card(used, limit)] });
        if (step?.kind !== 'lower_card_use') return used / limit < 0.305;
        return (
          Number.isInteger(step.reduceBy) &&
          step.reduceBy > 0 &&
          (used - step.reduceBy) * 100 <= limit * 30
        );
      }),
      { seed: 3 },
    );
  });

  it("is worded with the member's own figures", () => {
    expect(plan(troubled).map((step) => wordPlanStep(step, 'ko').text)[1]).toBe(
      '지금 한도의 50%를 쓰고 있어요. 600,000원을 먼저 갚거나 덜 쓰면 돼요.',
    );
    const arrears = { institutionName: '카카오뱅크', daysPastDue: 3, loanCount: 1 };
    expect(wordPlanStep({ kind: 'clear_arrears', ...arrears }, 'en').text).toMatch(
      /^Your loan from Kakao ?Bank is 3 days/,
    );
    expect(wordPlanStep({ kind: 'next_grade', grade: 4, points: 1 }, 'en').title).toBe(
      '1 point to grade 4',
    );
  });
});
