import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import type { SourceKind } from '../freshness/schemas';
import { daysBetween, seoulDay } from '../time/seoul';
import { keepReport } from './keep';
import { mergeDebts } from './merge';
import type { Debts, KeptReport, LoanReport, ReportedLoan } from './report';

const LOAN = {
  institutionId: 'kakaobank',
  institutionName: '카카오뱅크',
  name: '신용대출',
  kind: 'credit',
  principal: 10_000_000,
  outstanding: 4_000_000,
  startDate: '2025-03-10',
} as const;
const NO_LENDER = { institutionId: null, institutionName: '' };

type Facts = Partial<ReportedLoan>;

/** What a source said at noon on a day of January 2027, whose 3rd is a Sunday. */
function said(kind: SourceKind, sourceId: string = kind) {
  return (date: number, ...loans: Facts[]): LoanReport => {
    const asOf = new Date(Date.UTC(2027, 0, date, 3)).toISOString();
    const defaults = { ...LOAN, asOf, daysPastDue: kind === 'bureau' ? 0 : null };
    return {
      sourceId,
      kind,
      loans: loans.map((loan, index) => ({ ...defaults, id: `${sourceId} ${index}`, ...loan })),
      wholeListAt: kind === 'link' || kind === 'bureau' ? asOf : null,
      gaps: [],
    };
  };
}
const [bureau, link, app, typed] = [said('bureau'), said('link'), said('app'), said('typed')];

function keep(reports: LoanReport[]): KeptReport[] {
  return reports.reduce<KeptReport[]>(
    (kept, report) => [
      ...kept.filter(({ sourceId }) => sourceId !== report.sourceId),
      keepReport(kept, report),
    ],
    [],
  );
}
const debtsAfter = (...reports: LoanReport[]): Debts => mergeDebts(keep(reports));
const loansAfter = (...reports: LoanReport[]) => debtsAfter(...reports).loans;

describe('pairing', () => {
  test.each<[string, Facts, number]>([
    ['a changed limit', { principal: 12_000_000 }, 1],
    ['a start registered a week later', { startDate: '2025-03-03' }, 1],
    ['a start eight days apart', { startDate: '2025-03-02' }, 2],
    ['another bank', { institutionId: 'k-bank' }, 2],
    ['a lender known only by name', { institutionId: null }, 1],
    ['no start date', { startDate: null, outstanding: 3_900_000 }, 1],
  ])("%s decides whether a link's loan is the bureau's", (_, difference, count) => {
    expect(loansAfter(bureau(6, {}), link(6, difference))).toHaveLength(count);
  });

  test.each<[string, Facts, number]>([
    ['with no lender', { ...NO_LENDER, outstanding: 4_200_000 }, 1],
    ['with no lender, dated to the month', { ...NO_LENDER, startDate: '2025-03-01' }, 1],
    ['with no lender and another amount', { ...NO_LENDER, principal: 9_000_000 }, 2],
    ['of another kind that month', { ...NO_LENDER, kind: 'auto', startDate: '2025-03-01' }, 2],
    ['at another bank', { institutionId: 'k-bank' }, 2],
  ])('a typed loan %s', (_, facts, count) => {
    expect(loansAfter(typed(5, { name: '내 대출', ...facts }), bureau(6, {}))).toHaveLength(count);
  });

  test('two bureaus, a link, two exports and the member all mean one loan', () => {
    const others = [said('bureau', 'NICE')(4, {}), said('app', 'December')(1, {}), app(2, {})];
    expect(debtsAfter(...others, bureau(5, {}), link(6, {}), typed(3, NO_LENDER))).toMatchObject({
      loans: [{ source: 'both', freshness: { sources: ['app', 'bureau', 'link', 'typed'] } }],
      outstanding: 4_000_000,
    });
  });

  test("a typed loan with no lender does not make one of two banks' loans", () => {
    const other = said('link', 'other')(6, { institutionId: 'k-bank' });
    expect(loansAfter(link(6, {}), other, typed(5, NO_LENDER))).toHaveLength(2);
  });

  test('twin loans stay two, each with its own arrears', () => {
    expect(
      loansAfter(
        link(6, { accountId: 'first' }, { accountId: 'second', outstanding: 5_000_000 }),
        bureau(7, { daysPastDue: 3, outstanding: 5_000_000 }, {}),
      ),
    ).toMatchObject([
      { accountId: 'second', daysPastDue: 3 },
      { accountId: 'first', daysPastDue: 0 },
    ]);
  });

  test("a statement's overdraft is the bureau's, repaid and drawn again", () => {
    const [file, line] = [said('file'), { kind: 'overdraft' } as const];
    const seen = {
      ...line,
      name: '입출금통장',
      principal: null,
      startDate: null,
      outstanding: 700_000,
    };
    expect(loansAfter(bureau(1, line), file(2, seen))).toMatchObject([
      { principal: 10_000_000, outstanding: 700_000 },
    ]);
    expect(loansAfter(file(2, seen))).toMatchObject([{ isPrincipalKnown: false }]);
    const repaid = file(3, { ...seen, isClosed: true });
    expect(debtsAfter(bureau(1, line), repaid).outstanding).toBe(0);
    expect(debtsAfter(repaid, bureau(4, line)).outstanding).toBe(4_000_000);
  });

  test("a policy loan keeps the bureau's kind, which MyData cannot express", () => {
    expect(loansAfter(bureau(6, { kind: 'policy' }), link(7, {}))).toMatchObject([
      { kind: 'policy' },
    ]);
  });
});

describe('ids', () => {
  test('a loan keeps its first id as sources come and go', () => {
    const kept = keep([typed(1, NO_LENDER), bureau(2, {}), link(3, {})]);
    for (const left of [kept, kept.slice(1), kept.slice(2)]) {
      expect(mergeDebts(left).loans).toMatchObject([{ id: 'typed 0' }]);
    }
  });

  test('loans that come apart each have their own', () => {
    const loans = loansAfter(typed(1, {}), bureau(2, {}), typed(3, { institutionId: 'k-bank' }));
    expect(loans.map(({ id, source }) => [id, source])).toEqual([
      ['bureau 0', 'bureau'],
      ['typed 0', 'typed'],
    ]);
  });
});

describe('the newer source', () => {
  test('wins field by field, and dates the loan', () => {
    const old = link(1, { outstanding: 8_000_000, rate: 5.2, nextDueDate: '2027-01-04' });
    const expired = {
      ...old,
      gaps: [{ kind: 'expired' as const, linkId: 'link', institutionId: null }],
    };
    expect(debtsAfter(expired, bureau(20, { outstanding: 5_000_000 }))).toMatchObject({
      loans: [
        {
          outstanding: 5_000_000,
          rate: 5.2,
          nextDueDate: null,
          freshness: { asOfBySource: { bureau: '2027-01-20T03:00:00.000Z' }, gaps: [] },
        },
      ],
      freshness: { gaps: [{ kind: 'expired' }] },
    });
  });

  test('is never a file, on the day that it ends', () => {
    const file = app(6, { asOf: '2027-01-06T14:59:59.000Z', outstanding: 4_400_000 });
    expect(debtsAfter(typed(6, {}), file).outstanding).toBe(4_000_000);
    expect(debtsAfter(typed(5, {}), file).outstanding).toBe(4_400_000);
  });

  test.each<[string, Facts]>([
    ['an instalment', { outstanding: 4_300_000, nextDueDate: '2027-01-04', daysPastDue: 3 }],
    ['an instalment of interest alone', { daysPastDue: 3 }],
    ['a prepayment', { outstanding: 6_000_000, nextDueDate: '2027-02-04' }],
  ])('if a bureau, does not revive %s that the lender showed paid', (_, behind) => {
    expect(loansAfter(link(6, { nextDueDate: '2027-02-04' }), bureau(7, behind))).toMatchObject([
      { outstanding: 4_000_000, nextDueDate: '2027-02-04', daysPastDue: 0 },
    ]);
  });

  test('if a bureau, may tell of a new drawing or of a later arrear', () => {
    const line = { kind: 'overdraft' } as const;
    const drawn = bureau(7, { ...line, outstanding: 6_000_000 });
    expect(debtsAfter(link(6, line), drawn).outstanding).toBe(6_000_000);
    const late = bureau(14, { outstanding: 4_010_000, daysPastDue: 3 });
    expect(loansAfter(link(6, { nextDueDate: '2027-01-11' }), late)).toMatchObject([
      { outstanding: 4_010_000, daysPastDue: 3, nextDueDate: '2027-01-11' },
    ]);
  });
});

describe('closing', () => {
  test.each<[string, LoanReport[], number]>([
    ['a bureau that listed it drops it', [link(1, {}), bureau(2, {}), bureau(3)], 0],
    ['a lender drops it, whatever a bureau says later', [link(1, {}), link(2), bureau(3, {})], 0],
    ['a lender says so', [bureau(1, {}), link(2, { isClosed: true })], 0],
    ['a bureau that never listed it', [link(1, {}), bureau(2)], 1],
    [
      'a lender whose list was not whole',
      [bureau(1, {}), link(2, {}), { ...link(3), wholeListAt: null }],
      1,
    ],
    [
      'a lender that lists it after the bureau dropped it',
      [bureau(1, {}), bureau(2), link(3, {})],
      1,
    ],
    ['a later file that is silent', [app(1, {}), said('app', 'later')(2)], 1],
    ['a file that is behind', [link(1, {}), link(2), app(3, {}), link(4)], 0],
    ['a typed loan that no list had', [typed(1, {}), bureau(2), link(3)], 1],
    ['a typed loan that its lender listed and drops', [typed(1, {}), link(2, {}), link(3)], 0],
    ['a loan typed after it was dropped', [bureau(1, {}), bureau(2), typed(3, {}), bureau(4)], 1],
  ])('%s', (_, reports, count) => {
    expect(loansAfter(...reports)).toHaveLength(count);
  });

  test('"none" is dated only once a whole list has been read', () => {
    expect(debtsAfter(app(1)).freshness.asOf).toBeNull();
    expect(debtsAfter(bureau(2), link(3)).freshness.asOf).toBe('2027-01-02T03:00:00.000Z');
  });
});

describe('days past due', () => {
  test.each<[string, Facts, number]>([
    ['due on the day of the sync', { nextDueDate: '2027-01-06' }, 0],
    ['due the day before it', { nextDueDate: '2027-01-05' }, 1],
    ['due on a holiday before a weekend', { nextDueDate: '2027-01-01' }, 2],
    [
      "synced just after Seoul's midnight",
      { nextDueDate: '2027-01-06', asOf: '2027-01-06T15:00:00Z' },
      1,
    ],
    ['repaid in full', { nextDueDate: '2026-12-01', outstanding: 0 }, 0],
  ])('a linked loan %s', (_, facts, days) => {
    expect(loansAfter(link(6, facts))).toMatchObject([
      { daysPastDue: days, overdueIsEstimate: days > 0 },
    ]);
  });

  test('count from the Monday after a Sunday, unless the bureau counts from the Sunday', () => {
    const sunday = { nextDueDate: '2027-01-03' };
    expect(loansAfter(link(6, sunday))).toMatchObject([
      { nextDueDate: '2027-01-04', daysPastDue: 2, overdueIsEstimate: true },
    ]);
    const counted = bureau(6, { ...sunday, daysPastDue: 3 });
    expect(loansAfter(link(6, sunday), counted)).toMatchObject([
      { nextDueDate: '2027-01-03', daysPastDue: 3, overdueIsEstimate: false },
    ]);
    expect(loansAfter(link(7, sunday), counted)).toMatchObject([
      { nextDueDate: '2027-01-03', daysPastDue: 4, overdueIsEstimate: true },
    ]);
  });

  test('end with a later, lower balance from a source that gives no dates', () => {
    const late = link(6, { nextDueDate: '2027-01-04' });
    expect(loansAfter(late, app(9, {}))).toMatchObject([{ daysPastDue: 2 }]);
    expect(loansAfter(late, app(9, { outstanding: 3_700_000 }))).toMatchObject([
      { daysPastDue: 0 },
    ]);
  });
});

describe('whatever the sources say', () => {
  const facts = fc.record<Facts>({
    principal: fc.constantFrom(1_000_000, 2_000_000),
    outstanding: fc.constantFrom(0, 500_000, 900_000),
    startDate: fc.constantFrom('2025-03-10', '2025-03-12', '2026-01-05', null),
    institutionId: fc.constantFrom('kakaobank', 'k-bank', null),
    nextDueDate: fc.constantFrom('2027-01-03', '2027-01-05', '2027-02-05', null),
  });
  const SOURCES = [bureau, said('bureau', 'NICE'), link, said('link', 'other'), app, typed];
  const reports = fc
    .array(fc.tuple(fc.constantFrom(...SOURCES), fc.array(facts, { maxLength: 3 })), {
      maxLength: 9,
    })
    .map((drawn) => drawn.map(([source, loans], index) => source(index + 1, ...loans)));
  const withoutIds = ({ loans, ...totals }: Debts) => ({
    ...totals,
    loans: loans.map(({ id: _, ...loan }) => JSON.stringify(loan)).sort(),
  });

  test('the order in which they are heard changes nothing but who named a loan', () => {
    const orders = fc.shuffledSubarray(['bureau', 'NICE', 'link', 'other', 'app', 'typed'], {
      minLength: 6,
    });
    fc.assert(
      fc.property(reports, orders, (inTime, order) => {
        const bySource = order.flatMap((id) => inTime.filter(({ sourceId }) => sourceId === id));
        expect(withoutIds(debtsAfter(...bySource))).toEqual(withoutIds(debtsAfter(...inTime)));
        expect(mergeDebts(keep(inTime).reverse())).toEqual(debtsAfter(...inTime));
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  test('no id is shared, and a count of days agrees with its date', () => {
    fc.assert(
      fc.property(reports, (inTime) => {
        const loans = loansAfter(...inTime);
        expect(new Set(loans.map(({ id }) => id)).size).toBe(loans.length);
        for (const { daysPastDue, nextDueDate, freshness } of loans.filter(
          (loan) => loan.daysPastDue,
        )) {
          expect(daysPastDue).toBeLessThanOrEqual(
            daysBetween(nextDueDate!, seoulDay(freshness.asOf!)),
          );
        }
      }),
      { seed: 1, numRuns: 300 },
    );
  });

  test('no open loan is lost or doubled', () => {
    fc.assert(
      fc.property(fc.array(facts), fc.array(facts), (atBureau, atBank) => {
        const loans = loansAfter(bureau(6, ...atBureau), link(7, ...atBank));
        expect(loans.filter(({ source }) => source !== 'link')).toHaveLength(atBureau.length);
        expect(loans.filter(({ source }) => source !== 'bureau')).toHaveLength(atBank.length);
      }),
      { seed: 1 },
    );
  });
});
