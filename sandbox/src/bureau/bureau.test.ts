import { DAY_MS } from '@csf/contract/time/seoul';
import fc from 'fast-check';
import { afterEach, beforeEach, expect, test } from 'vitest';
import { FICTIONAL } from '../people/fictional';
import { startTestSandbox } from '../testing';

let sandbox;
beforeEach(async () => {
  sandbox = await startTestSandbox();
});
afterEach(() => sandbox.close());

async function report({ phone }, bureau = 'KCB') {
  const { ci } = sandbox.world.people.require(phone);
  return (await sandbox.send('POST /bureau/v1/soft-inquiries', { ci, bureau })).json();
}
const create = (choices) => sandbox.world.people.create(choices);

test('the overdue fictional person stays exactly three days late', async () => {
  const expected = { principal: 10_000_000, outstanding: 4_000_000, days_past_due: 3 };
  expect((await report(FICTIONAL.overdue)).loans).toMatchObject([
    { ...expected, next_due_date: '2027-03-07' },
  ]);
  sandbox.clock.advance(200 * DAY_MS);
  expect((await report(FICTIONAL.overdue)).loans).toMatchObject([expected]);
});

test.each(['KCB', 'NICE'])(
  'one fictional loan began at 700, with 760 now, at %s',
  async (bureau) => {
    const { score, history, loans } = await report(FICTIONAL.scoreRose, bureau);
    expect(loans[0].start_date).toBe('2026-01-10');
    expect(history).toContainEqual({ month: '2026-01', score: 700 });
    expect(score).toBe(760);
  },
);

test('the history has at most 60 months, oldest first, and ends with the score', async () => {
  const { history } = await report(FICTIONAL.yearOfHistory);
  expect([history.length, history[0].month]).toEqual([60, '2022-04']);
  expect(history.at(-13)).toEqual({ month: '2026-03', score: 771 });
  expect(history.at(-1)).toEqual({ month: '2027-03', score: 824 });
});

test.each([
  ['no_history', { life: { creditMonths: null } }],
  ['under_age', { birthDate: '2009-03-11' }],
  ['over_age', { birthDate: '1927-03-10' }],
])('no score is given for %s', async (reason, choices) => {
  expect(await report(create(choices))).toMatchObject({ score: null, unscored_reason: reason });
});

test('an arrear grows with the clock, and counts only once lenders share it', async () => {
  const person = create({ seed: 'late', life: { loans: [{ daysPastDue: 3 }], score: 800 } });
  const codes = async () => (await report(person)).reasons.map((reason) => reason.code);
  expect(await codes()).not.toContain('overdue_started');
  sandbox.clock.advance(7 * DAY_MS);
  const later = await report(person);
  expect(later.loans[0].days_past_due).toBe(10);
  expect(later.reasons[0]).toEqual({ code: 'overdue_started', month: '2027-03', points: -96 });
});

test('a card loan lowers the score, and the reasons name it', async () => {
  const person = create({ seed: 'borrower', life: { loans: [] } });
  const before = await report(person);
  const life = { loans: [{ kind: 'card_loan', monthsAgo: 0 }] };
  await sandbox.send(`PATCH /control/people/${person.phone}`, { life });
  const after = await report(person);
  expect(after.score).toBeLessThan(before.score - 57);
  expect(after.reasons[0]).toEqual({ code: 'high_cost_loan', month: '2027-03', points: -57 });
});

test('setting a score leaves the past months alone', async () => {
  const person = create({});
  const before = await report(person);
  await sandbox.send(`PUT /control/people/${person.phone}/score`, { score: 955 });
  const after = await report(person);
  expect(after.score).toBe(955);
  expect(after.history.slice(0, -1)).toEqual(before.history.slice(0, -1));
});

test("a new adult is scored, and each month's reasons add up to its movement", async () => {
  const addsUp = fc.asyncProperty(fc.string(), async (seed) => {
    const { score, history, reasons, loans } = await report(create({ seed }));
    expect(score).toBeGreaterThan(600);
    expect(score).toBeLessThan(930);
    expect(loans.every((loan) => loan.days_past_due === 0)).toBe(true);
    for (const back of [1, 2, 3]) {
      const { month, score: after } = history.at(-back);
      const explained = reasons.filter((reason) => reason.month === month);
      const points = explained.reduce((sum, reason) => sum + reason.points, 0);
      expect(points).toBe(after - history.at(-back - 1).score);
    }
  });
  await fc.assert(addsUp, { seed: 1, numRuns: 40 });
});
