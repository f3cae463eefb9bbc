import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { mergeLoans, type LinkedLoan } from './merge';
import type { Loan } from './schemas';

function reported(overrides: Partial<Loan> = {}): Loan {
  return {
    id: 'reported',
    accountId: null,
    institutionId: 'kakaobank',
    institutionName: '카카오뱅크',
    name: '신용대출',
    kind: 'credit',
    principal: 10_000_000,
    outstanding: 4_000_000,
    rate: null,
    startDate: '2025-03-10',
    nextDueDate: null,
    daysPastDue: 0,
    overdueIsEstimate: false,
    source: 'bureau',
    ...overrides,
  };
}

function linked(overrides: Partial<LinkedLoan> = {}): LinkedLoan {
  return {
    ...reported({ id: 'linked', accountId: 'account', rate: 5.2, source: 'link' }),
    nextDueDate: '2027-01-11',
    lastSyncAt: '2027-01-06T03:00:00Z',
    ...overrides,
  };
}

test("a loan that both know appears once, with the bureau's id and the bank's figures", () => {
  expect(mergeLoans([reported()], [linked({ outstanding: 3_800_000 })])).toMatchObject([
    { id: 'reported', accountId: 'account', outstanding: 3_800_000, rate: 5.2, source: 'both' },
  ]);
});

test.each([
  ['a changed limit', { principal: 12_000_000 }, 1],
  ['a start registered a week later', { startDate: '2025-03-03' }, 1],
  ['a start eight days apart', { startDate: '2025-03-02' }, 2],
  ['another bank', { institutionId: 'k-bank' }, 2],
])('%s decides whether they are one loan', (_, difference, count) => {
  expect(mergeLoans([reported()], [linked(difference)])).toHaveLength(count);
});

test('a lender outside the directory is matched by name', () => {
  expect(mergeLoans([reported({ institutionId: null })], [linked()])).toHaveLength(1);
});

test('twin loans stay two, each with its own arrears', () => {
  const loans = mergeLoans(
    [reported({ id: 'late', daysPastDue: 3, outstanding: 5_000_000 }), reported()],
    [linked({ accountId: 'first' }), linked({ accountId: 'second', outstanding: 5_000_000 })],
  );
  expect(loans).toMatchObject([
    { id: 'late', accountId: 'second', daysPastDue: 3 },
    { id: 'reported', accountId: 'first', daysPastDue: 0 },
  ]);
});

test("a policy loan keeps the bureau's kind, which MyData cannot express", () => {
  expect(mergeLoans([reported({ kind: 'policy' })], [linked()])).toMatchObject([
    { kind: 'policy' },
  ]);
});

test('no loan is ever lost or doubled', () => {
  const terms = fc.array(
    fc.record({
      principal: fc.constantFrom(1_000_000, 2_000_000),
      startDate: fc.constantFrom('2025-03-10', '2025-03-12', '2026-01-05'),
      institutionId: fc.constantFrom('kakaobank', 'k-bank'),
    }),
  );
  fc.assert(
    fc.property(terms, terms, (atBureau, atBanks) => {
      const loans = mergeLoans(
        atBureau.map((term, index) => reported({ ...term, id: `reported ${index}` })),
        atBanks.map((term, index) => linked({ ...term, id: `linked ${index}` })),
      );
      expect(loans.filter(({ source }) => source !== 'link')).toHaveLength(atBureau.length);
      expect(loans.filter(({ source }) => source !== 'bureau')).toHaveLength(atBanks.length);
      expect(new Set(loans.map(({ id }) => id)).size).toBe(loans.length);
    }),
    { seed: 1 },
  );
});

describe('days past due', () => {
  test.each([
    ['due on the day of the sync', { nextDueDate: '2027-01-06' }, 0],
    ['due the day before it', { nextDueDate: '2027-01-05' }, 1],
    ['due on a holiday before a weekend', { nextDueDate: '2027-01-01' }, 2],
    ['last synced before the due date', { lastSyncAt: '2026-12-01T00:00:00Z' }, 0],
    ["synced just after Seoul's midnight", { lastSyncAt: '2027-01-11T15:00:00Z' }, 1],
    ['repaid in full', { nextDueDate: '2026-12-01', outstanding: 0 }, 0],
  ])('a linked loan %s', (_, facts, days) => {
    expect(mergeLoans([], [linked(facts)])).toMatchObject([
      { daysPastDue: days, overdueIsEstimate: days > 0 },
    ]);
  });

  test.each([
    [1, 2, true],
    [2, 2, false],
    [9, 9, false],
  ])("the bureau's %d beside an estimate of 2 gives %d", (bureau, days, overdueIsEstimate) => {
    const loans = mergeLoans(
      [reported({ daysPastDue: bureau })],
      [linked({ nextDueDate: '2027-01-04' })],
    );
    expect(loans).toMatchObject([{ daysPastDue: days, overdueIsEstimate }]);
  });
});

test('a due date on a weekend is shown as the Monday', () => {
  expect(mergeLoans([reported({ nextDueDate: '2027-01-09' })], [])).toMatchObject([
    { nextDueDate: '2027-01-11', source: 'bureau' },
  ]);
});
