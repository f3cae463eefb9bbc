import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { holdingOf } from '../credit/holding';
import { debtOf, withoutDisputed } from './facts';
import { goalOf } from './goals';
import { outlineOf } from './outline';
import { standingsOfOwn } from './own-records';
import { proposalsOf, rank, stepOf, togetherOf } from './plan';
import { remember, tickOff } from './progress';

const TODAY = '2027-01-06';
const BANK_RATES = { byBand: { '701-800': 6, '601-700': 7 }, asOf: '2026-12' };
const UNSENT = standingsOfOwn([], 'KCB', TODAY);

function loan(changes = {}, own = {}) {
  const known = {
    id: 'card',
    institutionId: 'shinhan-card',
    institutionName: '신한카드',
    name: '카드론',
    kind: 'card_loan',
    principal: 6_000_000,
    outstanding: 6_000_000,
    rate: 16,
    startDate: '2026-01-06',
    maturityDate: null,
    method: null,
    monthlyPayment: null,
    nextDueDate: null,
    daysPastDue: 0,
    freshness: { sources: ['bureau'] },
    ...changes,
  };
  return debtOf(known, [known], own, TODAY);
}

function card(used, limit) {
  return { id: 'c', institutionName: '삼성카드', name: '생활 카드', kind: 'credit', used, limit };
}

function factsWith(changes) {
  return {
    now: new Date(`${TODAY}T03:00:00Z`),
    today: TODAY,
    policy: { cardUsePercent: 30, highCostRate: 11 },
    goal: null,
    score: { bureau: 'KCB', score: 720, asOf: '2027-01-06T00:00:00.000Z' },
    hasLooked: true,
    history: [],
    loans: [],
    cards: [],
    filedCards: changes.cards ?? [],
    disputes: [],
    records: [],
    renewal: null,
    bankRates: BANK_RATES,
    doneIds: [],
    ...changes,
  };
}

function ranked(facts, points = {}) {
  return rank(proposalsOf(facts), facts, ([change]) => points[change.kind] ?? null);
}
const stepsOf = (changes, points) => ranked(factsWith(changes), points).map(stepOf);
const kindsOf = (changes, points) => stepsOf(changes, points).map(({ kind }) => kind);

describe('the order', () => {
  const busy = { loans: [loan()], cards: [card(900_000, 1_000_000)], records: UNSENT };
  const points = {
    move_loan: { low: 5, high: 15 },
    card_use: { low: 30, high: 40 },
    send_records: { low: 10, high: 20 },
  };

  it('is by points, or by won when the goal is less interest or no points are known', () => {
    expect(kindsOf(busy, points)).toEqual(['cut_card_use', 'send_records', 'refinance']);
    const goal = { kind: 'less_interest', date: '2027-06-01' };
    expect(kindsOf({ ...busy, goal }, points)).toEqual([
      'refinance',
      'cut_card_use',
      'send_records',
    ]);
    expect(kindsOf(busy)).toEqual(['refinance', 'cut_card_use', 'send_records']);
  });

  it('puts arrears first, dated by their fourth business day, and hides what they block', () => {
    const late = loan({ id: 'late', daysPastDue: 2, nextDueDate: '2027-01-04' });
    expect(stepsOf({ ...busy, loans: [loan(), late] }, points)).toMatchObject([
      { kind: 'clear_arrears', loanId: 'late', by: '2027-01-08' },
      { kind: 'cut_card_use', amount: 300_000 },
    ]);
  });

  it('gives arrears the instalments that have fallen due, as the late-payment screen does', () => {
    const late = loan({ id: 'late', daysPastDue: 40, nextDueDate: '2026-11-27' });
    const stepBy = (basis) => {
      const dates = ['2026-11-27', '2026-12-28', '2027-01-27'];
      const unpaid = { late: dates.map((date) => ({ date, amount: 200_000, basis })) };
      return stepsOf({ loans: [late], unpaid })[0];
    };
    expect(stepBy('terms').amount).toBe(400_000);
    expect(stepBy('interest_only').words.en.text).toContain('At least ₩400,000 is owed');
  });

  it('never says that a move helps a score which the bureau expects to fall', () => {
    const [step] = stepsOf({ loans: [loan()] }, { move_loan: { low: -19, high: -5 } });
    expect(step.direction).toBe('down');
    expect(step.words.en.why).toMatch(/may lower your score/);
  });

  it('drops records that the bureau says would gain nothing', () => {
    expect(kindsOf({ records: UNSENT }, { send_records: { low: 0, high: 0 } })).toEqual([]);
  });

  it('has an outline with the same findings', () => {
    expect(outlineOf(factsWith(busy))).toEqual([
      { kind: 'lower_card_use', usedPercent: 90, targetPercent: 30, reduceBy: 600_000 },
      { kind: 'repay_high_cost', institutionName: '신한카드', rate: 16, outstanding: 6_000_000 },
      { kind: 'send_items', items: ['health_insurance', 'pension', 'telecom', 'income'] },
      { kind: 'next_grade', grade: 4, points: 48 },
    ]);
  });
});

describe('refinancing', () => {
  const quoteAt = (rate, expiresAt = '2027-01-09T15:00:00.000Z') => ({
    quote: {
      askedOn: TODAY,
      offers: [
        { institutionName: '카카오뱅크', institutionKind: 'bank', rate, limit: 9e6, expiresAt },
      ],
    },
  });

  it('goes by an offer, a typed rate or the average, and says which', () => {
    const stepWith = (own) => stepsOf({ loans: [loan({}, own)] })[0];
    expect(stepWith({})).toMatchObject({
      rateBasis: 'average',
      wonPerYear: 600_000,
      by: '2027-01-20',
    });
    expect(stepWith({ terms: { offerRate: 8 } })).toMatchObject({
      rateBasis: 'typed',
      wonPerYear: 480_000,
    });
    expect(stepWith({ terms: { offerRate: 8, offerTypedOn: '2026-12-06' } }).rateBasis).toBe(
      'average',
    );
    expect(stepWith({ terms: { offerRate: 12 } }).direction).toBe('steady');
    expect(stepWith(quoteAt(5))).toMatchObject({
      rateBasis: 'offer',
      wonPerYear: 660_000,
      by: '2027-01-09',
    });
    expect(stepWith(quoteAt(5, '2027-01-06T00:00:00.000Z')).rateBasis).toBe('average');
  });

  it('is dropped once the lenders have offered nothing cheaper', () => {
    expect(kindsOf({ loans: [loan({}, quoteAt(17))] })).toEqual([]);
  });

  it("leaves alone a loan in its last month, and a new one, which may be a stranger's", () => {
    expect(kindsOf({ loans: [loan({ maturityDate: '2027-01-20' })] })).toEqual([]);
    const justTaken = { startDate: '2027-01-04' };
    expect(kindsOf({ loans: [loan(justTaken)] })).toEqual([]);
    expect(kindsOf({ loans: [loan(justTaken, quoteAt(5))] })).toEqual(['refinance']);
  });

  it('gives the break-even rate with no average, and asks for an unknown rate', () => {
    const [unpriced] = stepsOf({ loans: [loan({}, { terms: { feeRate: 1.5 } })], bankRates: null });
    expect(unpriced.wonPerYear).toBeNull();
    expect(unpriced.words.ko.text).toBe(
      '600만 원, 16%. 14.99% 이하로 갈아타면 이득이고, 금리 1%p마다 1년에 6만 원씩 아껴요.',
    );
    expect(stepsOf({ loans: [loan({ rate: null })] })[0].words.en.text).toMatch(/Tell us its rate/);
  });

  it('is never offered at a loss', () => {
    const terms = fc.record({
      rate: fc.integer({ min: 1, max: 20 }),
      outstanding: fc.nat(2e8),
      feeRate: fc.nat(5),
    });
    fc.assert(
      fc.property(terms, ({ feeRate, ...changes }) =>
        stepsOf({ loans: [loan(changes, { terms: { feeRate } })] }).every(
          ({ wonPerYear }) => wonPerYear > 0,
        ),
      ),
      { seed: 2 },
    );
  });
});

it("times records to be in force on the goal's date", () => {
  const timed = (date) => stepsOf({ records: UNSENT, goal: { kind: 'score', date } })[0];
  expect(timed('2027-07-05')).toMatchObject({ from: null, by: '2027-01-13' });
  expect(timed('2027-12-01')).toMatchObject({ from: '2027-07-01', by: '2027-11-17' });
  expect(timed('2027-01-10').by).toBe(TODAY);
});

it('asks for no rate cut on a loan that was taken at the present score', () => {
  const history = [
    { month: '2026-12', score: 660 },
    { month: '2027-01', score: 720 },
  ];
  expect(
    kindsOf({ history, loans: [loan({ kind: 'credit', rate: 6, startDate: TODAY })] }),
  ).toEqual([]);
});

describe('a step ticks itself off', () => {
  const rose = { history: [{ month: '2025-12', score: 660 }] };
  const bankLoan = (rate) => loan({ kind: 'credit', rate });

  function after(before, later) {
    const facts = factsWith(before);
    return tickOff({ shown: remember([], ranked(facts), facts), done: [] }, factsWith(later));
  }

  it('never for money that no institution lent, which has no rate cut and no refinancing', () => {
    const own = loan({ kind: 'other', institutionId: null, institutionName: '', rate: 15 });
    expect(kindsOf({ ...rose, loans: [own] })).toEqual([]);
  });

  it('when the rate has been cut, and is then not asked again', () => {
    expect(stepsOf({ ...rose, loans: [bankLoan(6.5)] })).toMatchObject([
      { kind: 'ask_rate_cut', wonPerYear: 60_000 },
    ]);
    const later = { ...rose, loans: [bankLoan(6)] };
    const { done } = after({ ...rose, loans: [bankLoan(6.5)] }, later);
    expect(done).toMatchObject([
      { wonPerYear: 30_000, pointsGained: null, estimate: { wonPerYear: 60_000 } },
    ]);
    expect(kindsOf({ ...later, doneIds: [done[0].id] })).toEqual([]);
  });

  it('not when a typed loan is only deleted, but when a cheaper one has taken its place', () => {
    const typed = { loans: [loan({ freshness: { sources: ['typed'] } })] };
    expect(after(typed, {}).done).toEqual([]);
    const cheaper = loan({ id: 'new', kind: 'credit', rate: 6, startDate: TODAY });
    expect(after(typed, { loans: [cheaper] }).done).toMatchObject([
      { kind: 'refinance', wonPerYear: 600_000 },
    ]);
  });
});

describe('a goal', () => {
  function statusesOf(goal, changes) {
    const known = { scores: { KCB: 600 }, age: 25, netWorth: null, areDebtsKnown: true };
    const facts = factsWith({ score: { bureau: 'KCB', score: 600 }, ...known, ...changes });
    const standing = goalOf(
      { date: '2027-06-01', setOn: TODAY, start: { score: 600 }, ...goal },
      facts,
    );
    return {
      ...standing,
      of: Object.fromEntries(standing.conditions.map(({ name, status }) => [name, status])),
    };
  }

  it('of a first card counts points to the published floor, and guesses nothing', () => {
    expect(statusesOf({ kind: 'first_card' }, { profile: { income: null } })).toMatchObject({
      pointsToGo: 21,
      daysLeft: 146,
      of: { score_KCB: 'missed', score_NICE: 'unknown', age: 'met', disposable_income: 'unknown' },
    });
  });

  it("of a 전세 loan counts a fifth of a credit loan's principal in DSR", () => {
    const loans = [
      loan({ kind: 'credit', principal: 50_000_000, outstanding: 50_000_000, rate: 4 }),
    ];
    const at = (income) =>
      statusesOf({ kind: 'jeonse_loan', deposit: 350_000_000 }, { loans, profile: { income } }).of;
    expect(at(30_000_000)).toMatchObject({
      dsr: 'met',
      income: 'met',
      deposit: 'missed',
      young: 'met',
      no_home: 'unknown',
    });
    expect(at(29_000_000).dsr).toBe('missed');
    expect([at(60_000_000).income, at(80_000_000).income]).toEqual(['unknown', 'missed']);
  });
});

describe('idle cash', () => {
  const idleCash = {
    amount: 1_250_000,
    held: 9_000_000,
    due: 1_750_000,
    reserve: 6_000_000,
    rate: 2,
  };
  const repayments = (changes) => stepsOf(changes).filter(({ kind }) => kind === 'repay_from_cash');

  it('repays the dearest debt, and saves its interest less what the cash earned', () => {
    const loans = [loan({ id: 'cheap', kind: 'credit', rate: 5 }), loan()];
    expect(repayments({ loans, idleCash })).toMatchObject([
      { loanId: 'card', amount: 1_200_000, wonPerYear: 168_000 },
    ]);
  });

  it('is an alternative to refinancing, and the total counts whichever saves more', () => {
    const proposals = proposalsOf(factsWith({ loans: [loan()], idleCash }));
    expect(proposals.map(({ draft }) => draft.wonPerYear)).toEqual([168_000, 600_000]);
    expect(togetherOf(proposals, () => null).wonPerYear).toBe(600_000);
  });

  it('clears the whole loan at a bureau that still lists more', () => {
    const lagging = { ...loan({ outstanding: 1_000_000 }), filed: { outstanding: 1_100_000 } };
    const [{ draft }] = proposalsOf(factsWith({ loans: [lagging], idleCash }));
    expect(draft.change).toMatchObject({ kind: 'repay_loan', amount: 1_100_000 });
  });

  it('stays where it earns more than the debt costs', () => {
    expect(repayments({ loans: [loan({ kind: 'student', rate: 1.7 })], idleCash })).toEqual([]);
  });
});

describe('what the member says is not theirs', () => {
  const said = (held, reportedOn = null) => ({ ...holdingOf(held), saidOn: TODAY, reportedOn });
  const without = (changes, ...disputes) => withoutDisputed(factsWith(changes), disputes);
  const kindsIn = (facts) => ranked(facts).map(({ rule }) => rule.kind);
  const shownIn = (facts) => ({ shown: remember([], ranked(facts), facts), done: [] });
  const full = { ...card(900_000, 1_000_000), openedOn: '2027-01-04' };

  it('is reported first, then followed up, and never advised on', () => {
    const busy = { loans: [loan()], records: UNSENT };
    expect(kindsIn(without(busy, said(loan())))).toEqual(['report_fraud', 'send_records']);
    expect(ranked(without(busy, said(loan(), TODAY))).map(stepOf)).toMatchObject([
      { kind: 'send_records' },
      { kind: 'confirm_removal', from: '2027-01-20', by: '2027-02-05' },
    ]);
  });

  it('is not theirs to pay when it falls overdue, though lenders still see the arrears', () => {
    const late = { loans: [loan({ daysPastDue: 9 })], records: UNSENT };
    expect(kindsIn(without(late, said(loan(), TODAY)))).toEqual(['report_fraud']);
  });

  it('asks for its arrears to be removed once reported, and holds the records back', () => {
    const late = { loans: [loan({ daysPastDue: 9 })], records: UNSENT };
    const facts = without(late, said(loan(), TODAY));
    expect(stepOf(ranked(facts)[0]).words.en.title).toMatch(/^Have the arrears on .* removed$/);
    expect(outlineOf(facts).map(({ kind }) => kind)).toEqual(['next_grade']);
  });

  it.each(['less_interest', 'first_card'])('brings the goal %s no nearer', (kind) => {
    const goal = { kind, date: '2027-06-01', start: { score: 720, interestPerYear: 960_000 } };
    const known = {
      loans: [loan({ monthlyPayment: 550_000 })],
      areDebtsKnown: true,
      scores: {},
      age: 30,
      profile: { income: 7_000_000 },
    };
    const standing = goalOf(goal, without(known, said(loan())));
    expect(standing).toEqual(goalOf(goal, factsWith(known)));
    expect(standing.isReached).toBe(false);
  });

  it("is known by another source's id, and leaves their own card at that issuer alone", () => {
    const own = { ...full, id: 'own', openedOn: '2020-05-01' };
    const cards = [own, { ...full, id: 'linked', openedOn: '2027-01-05' }];
    const facts = without({ cards }, said(full));
    expect(facts.cards).toEqual([own]);
    expect(proposalsOf(facts)[1].draft.change).toEqual({ kind: 'card_use', amount: 1_200_000 });
  });

  it('ticks off no step that counted it, and ticks its own once it is gone', () => {
    const before = {
      loans: [loan()],
      cards: [full, { ...card(0, 500_000), id: 'own', openedOn: null }],
    };
    const after = without(before, said(loan()), said(full));
    expect(tickOff(shownIn(factsWith(before)), after)).toEqual({ shown: [], done: [] });
    expect(tickOff(shownIn(after), without({}, said(loan()), said(full))).done).toMatchObject([
      { kind: 'report_fraud', outcome: { en: 'It is no longer listed in your name.' } },
      { kind: 'report_fraud' },
    ]);
  });
});
