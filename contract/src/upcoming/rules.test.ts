import fc from 'fast-check';
import { describe, expect, it } from 'vitest';
import { addDays } from '../time/seoul';
import { forecast } from './forecast';
import { HabitFinder } from './habits';
import { idleCashOf } from './idle-cash';
import { instalmentsOf } from './instalments';
import { latenessOf } from './lateness';
import { fitMonthlyDay } from './monthly';
import { regularPaidIn } from './regular-items';
import { reminderFor } from './reminders';

const TODAY = '2027-03-10';

function account(name, balance, { product = 'checking', daysOld = 0, ...facts } = {}) {
  const asOf = addDays(TODAY, -daysOld);
  return {
    id: name,
    institutionId: 'kakaobank',
    last4: null,
    facts: {
      type: 'account',
      kind: 'deposit',
      product,
      name,
      maskedNumber: '',
      balance,
      rate: 0.1,
      ...facts,
    },
    isOpen: true,
    covered: { from: '2026-01-01', to: asOf },
    freshness: { sources: ['file'], asOf: `${asOf}T03:00:00.000Z`, gaps: [] },
  };
}

function loan(changes = {}) {
  const due = changes.due ?? '2027-03-15';
  const freshness = { sources: ['typed'], asOf: null, gaps: [] };
  const terms = {
    outstanding: 12_000_000,
    rate: 6,
    method: null,
    maturityDate: null,
    monthlyPayment: null,
  };
  const names = {
    id: 'loan',
    kind: 'credit',
    name: '신용대출',
    institutionName: '',
    daysPastDue: 0,
  };
  return { ...names, ...terms, freshness, scheduledDueDate: due, nextDueDate: due, ...changes };
}

/** `rows` are `[day, amount, memo]` on the first account. */
function knowing(held, loans = [], rows = []) {
  const finder = new HabitFinder(held, new Set());
  for (const [day, amount, memo] of rows.toSorted().reverse()) {
    finder.addDay([{ held: held[0], entries: [{ day, amount, memo, currency: 'KRW' }] }]);
  }
  return { held, loans, issuers: [], habits: finder.finish(), corrections: {}, idOf: (key) => key };
}

function monthly(day, amount, memo) {
  return ['2026-12', '2027-01', '2027-02'].map((month) => [`${month}-${day}`, amount, memo]);
}

describe('lateness', () => {
  it.each([
    ['2027-01-25', '2027-02-01'],
    ['2027-02-05', '2027-02-16'],
    ['2027-09-25', '2027-10-05'],
  ])('of a payment due on %s reaches its fifth business day on %s', (due, fifth) => {
    expect(latenessOf(due, fifth)).toMatchObject({ businessDays: 5, stage: 'shared' });
    expect(latenessOf(due, addDays(fifth, -1)).stage).toBe('last_day');
  });

  it.each([
    [1, 'early', '2027-03-16'],
    [6, 'last_day', '2027-03-16'],
    [7, 'shared', '2027-04-08'],
    [31, 'month', '2027-06-07'],
    [90, 'long', null],
  ])('after %i days is %s, to be paid by %s', (days, stage, payBy) => {
    expect(latenessOf(TODAY, addDays(TODAY, days))).toMatchObject({ stage, payBy });
  });

  it('never asks for payment by a day that has passed', () => {
    fc.assert(
      fc.property(fc.nat(700), fc.integer({ min: 1, max: 89 }), (start, days) => {
        const [due, today] = [addDays(TODAY, start), addDays(TODAY, start + days)];
        expect(latenessOf(due, today).payBy >= today).toBe(true);
      }),
      { seed: 13 },
    );
  });
});

it('learns which way a monthly day moves past a holiday', () => {
  expect(fitMonthlyDay(['2027-02-25', '2027-01-25', '2026-12-24'])).toEqual({
    day: 25,
    moves: 'earlier',
  });
  expect(fitMonthlyDay(['2027-02-25', '2027-01-25', '2026-12-28'])).toEqual({
    day: 25,
    moves: 'later',
  });
  expect(fitMonthlyDay(['2027-02-25', '2027-01-12'])).toBeUndefined();
});

it('reminds three business days and one day before', () => {
  const days = ['09', '10', '13', '14', '15', '16'].map((day) =>
    reminderFor('2027-03-15', `2027-03-${day}`),
  );
  expect(days).toEqual([undefined, 'first', 'first', 'last', 'last', undefined]);
});

describe('an instalment', () => {
  const next = (changes, evidence = {}) => instalmentsOf(loan(changes), evidence, '2027-04-15');

  it('is the interest at least, where the way of repaying is unknown', () => {
    expect(next({})[0]).toEqual({ date: '2027-03-15', amount: 60_000, basis: 'interest_only' });
    expect(next({ rate: null })[0].amount).toBeNull();
  });

  it('is the whole principal at maturity, whatever the usual payment', () => {
    const bullet = { method: 'bullet', maturityDate: '2027-04-15', monthlyPayment: 60_000 };
    expect(next(bullet).map(({ amount }) => amount)).toEqual([60_000, 12_060_000]);
  });

  it('counts the days where the last payment did, and waits out a grace period', () => {
    const last = { day: '2027-02-15', amount: 61_151, interest: 61_151 };
    const terms = { method: 'equal_principal', maturityDate: '2028-03-15' };
    const collection = { interestOnlyUntil: '2027-03' };
    expect(next(terms, { last, collection }).map(({ amount }) => amount)).toEqual([
      55_233, 1_061_151,
    ]);
  });
});

describe('from a bank file alone', () => {
  it('a loan and a card bill take their amounts from the rows that paid them, and count once', () => {
    const bills = [
      ['2027-02-15', -700_000, '신한카드'],
      ['2027-01-14', -900_000, '신한카드'],
      ['2026-12-14', -800_000, '신한카드'],
    ];
    const known = knowing(
      [account('통장', 1_000_000)],
      [loan()],
      [...bills, ...monthly('15', -350_000, '대출원리금')],
    );
    const { items, shortfalls } = forecast(known, TODAY, 20);
    expect(items).toMatchObject([
      {
        kind: 'card_bill',
        date: '2027-03-15',
        amount: 800_000,
        isEstimate: true,
        accountId: '통장',
      },
      { kind: 'loan', date: '2027-03-15', amount: 350_000, basis: 'history', accountId: '통장' },
    ]);
    expect(shortfalls).toMatchObject([{ date: '2027-03-15', amount: 150_000 }]);
  });

  it('two payments to one payee are two, and one that has stopped is none', () => {
    const stopped = ['2026-11-20', '2026-12-20', '2027-01-20'].map((day) => [
      day,
      -9_000,
      '헬스장',
    ]);
    const rows = [
      ...monthly('12', -30_000, '가상생명'),
      ...monthly('22', -80_000, '가상생명'),
      ...stopped,
    ];
    const { items } = forecast(knowing([account('통장', 0)], [], rows), TODAY, 20);
    expect(items.map(({ date, amount }) => [date, amount])).toEqual([
      ['2027-03-12', 30_000],
      ['2027-03-22', 80_000],
    ]);
  });

  it("pay covers its own day's rent, but money sent by hand is not relied on", () => {
    const shortfallsWith = (memo) => {
      const rows = [...monthly('12', 500_000, memo), ...monthly('12', -400_000, '월세')];
      return forecast(knowing([account('통장', 0)], [], rows), TODAY, 20).shortfalls;
    };
    expect(shortfallsWith('급여')).toEqual([]);
    expect(shortfallsWith('(주)가상물산')).toEqual([]);
    expect(shortfallsWith('엄마')).toMatchObject([{ date: '2027-03-12', amount: 400_000 }]);
  });

  it('what fell due since the balance was read comes off it, for a week at most', () => {
    const rows = [...monthly('08', -400_000, '월세'), ...monthly('12', -200_000, '보험')];
    const shortfallsAfter = (daysOld) =>
      forecast(knowing([account('통장', 500_000, { daysOld })], [], rows), TODAY, 20).shortfalls;
    expect(shortfallsAfter(7)).toMatchObject([{ date: '2027-03-12', amount: 100_000 }]);
    expect(shortfallsAfter(8)).toEqual([]);
  });
});

it('covering every shortfall leaves none, and no cover gives more than it holds', () => {
  const payment = fc.record({ inDays: fc.nat(30), amount: fc.integer({ min: 1, max: 900_000 }) });
  fc.assert(
    fc.property(fc.array(payment, { maxLength: 5 }), fc.nat(1_000_000), (payments, spare) => {
      const loans = payments.map(({ inDays, amount }, index) =>
        loan({
          id: `${index}`,
          due: addDays(TODAY, inDays),
          monthlyPayment: amount,
          payingAccountId: '통장',
        }),
      );
      const shortfallsWith = (balance) =>
        forecast(knowing([account('통장', balance), account('비상금', spare)], loans), TODAY)
          .shortfalls;
      const sum = (list) => list.reduce((all, { amount }) => all + amount, 0);
      const found = shortfallsWith(0);
      expect(shortfallsWith(sum(found))).toEqual([]);
      expect(
        sum(found.filter(({ coverAccountId }) => coverAccountId === '비상금')),
      ).toBeLessThanOrEqual(spare);
    }),
    { seed: 13, numRuns: 40 },
  );
});

describe('idle cash', () => {
  const idleIn = (held) => {
    const known = knowing(held, [], monthly('20', -1_000_000, '월세'));
    return idleCashOf(known, forecast(known, TODAY));
  };

  it("is demand deposits, less what is due and three months' spending", () => {
    const spokenFor = [
      account('주택청약', 9_000_000, { product: 'housing_subscription' }),
      account('동창회', 9_000_000, { product: 'group' }),
      account('전세 보증금', 9_000_000),
      account('예금', 9_000_000, { product: 'time_deposit' }),
      account('오래된 통장', 9_000_000, { daysOld: 8 }),
    ];
    expect(idleIn([account('통장', 5_000_000), ...spokenFor])).toMatchObject({
      held: 5_000_000,
      due: 1_000_000,
      reserve: 2_172_618,
      amount: 1_827_382,
    });
  });

  it('is none while spending is unknown', () => {
    expect(idleIn([{ ...account('통장', 50_000_000), covered: undefined }])).toBeNull();
  });
});

describe("a month's regular costs", () => {
  const held = [account('생활비 통장', 1_000_000)];

  it('are unknown, and not 0, before the days that habits are read from', () => {
    const older = ['2026-10-02', '2026-11-02'].map((day) => [day, -600_000, '월세']);
    const rows = [...older, ...monthly('02', -600_000, '월세'), ['2027-03-02', -600_000, '월세']];
    const known = knowing(held, [], rows);
    const months = ['2026-10', '2026-11', '2026-12'];
    expect(months.map((month) => regularPaidIn(known, month))).toEqual([null, null, 600_000]);
  });

  it("leave out a club's dinners", () => {
    const club = [account('모임통장', 1_000_000, { product: 'group' })];
    expect(regularPaidIn(knowing(club, [], monthly('15', -69_000, '고깃집')), '2027-02')).toBe(0);
  });

  it('leave out a loan repaid early', () => {
    const early = [
      ['2027-02-03', -5_000_000, '대출 중도상환'],
      ['2027-02-04', -2_000_000, '대출 상환'],
    ];
    const known = knowing(held, [], [...monthly('15', -300_000, '대출 상환'), ...early]);
    expect(regularPaidIn(known, '2027-02')).toBe(300_000);
  });
});
