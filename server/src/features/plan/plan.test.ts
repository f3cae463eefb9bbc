import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { startHarness } from '../../../testing/harness';
import { raise, STEADY_WORKER } from '../../../testing/raise/helpers';
import { seedDemoCatalogue } from '../products/catalogue/import';

const CARD_LOAN = {
  kind: 'card_loan',
  institutionId: 'shinhan-card',
  principal: 7_000_000,
  outstanding: 6_200_000,
  rate: 16,
  startDate: '2026-03-10',
};
const SAVINGS_LOAN = {
  institutionId: 'ok-savings-bank',
  principal: 10_000_000,
  outstanding: 8_000_000,
  rate: 13,
  startDate: '2025-09-10',
};
const PROFILE = { income: 48_000_000, employment: 'employee', housing: 'jeonse' };

let harness;
beforeAll(async () => {
  harness = await startHarness();
  await seedDemoCatalogue(harness.context);
});
afterAll(() => harness.close());

async function checkedMember(life = {}) {
  const loans = [CARD_LOAN, SAVINGS_LOAN];
  const cards = [{ limit: 4_000_000, usualUse: 2_400_000 }];
  const chosen = {
    ...STEADY_WORKER.life,
    annualIncome: 48_000_000,
    score: 720,
    loans,
    cards,
    ...life,
  };
  const member = await harness.newMember({ choices: { ...STEADY_WORKER, life: chosen } });
  await member.call('POST /credit/refresh');
  return member;
}

const kindsIn = ({ steps }) => steps.map(({ kind }) => kind);
const stepsFor = async (member, kind) =>
  (await member.call('GET /plan')).steps.filter((step) => step.kind === kind);

describe('a member with 720 points, a 16% card loan and a 13% savings-bank loan', () => {
  let member;
  let loanId;
  beforeAll(async () => {
    member = await checkedMember();
    loanId = (await member.call('GET /loans')).items.find(({ rate }) => rate === 16).id;
  });

  it('is told to move both loans first, and Home agrees once the bureau has been asked', async () => {
    expect((await member.call('GET /home')).nextStep).toMatchObject({
      points: null,
      awaitsPoints: true,
    });
    const plan = await member.call('GET /plan');
    expect(kindsIn(plan).slice(0, 2)).toEqual(['refinance', 'refinance']);
    expect(kindsIn(plan).slice(2, 4).sort()).toEqual(['cut_card_use', 'send_records']);
    const { average } = await member.call('GET /refinance/:id', { params: { id: loanId } });
    expect(plan.steps[0]).toMatchObject({
      loanId,
      amount: 6_200_000,
      rateBasis: 'average',
      by: '2027-04-12',
    });
    expect(plan.steps[0].wonPerYear).toBeCloseTo(62_000 * (16 - average.rate), -2);
    expect(plan.steps[0].points.low).toBeGreaterThan(40);
    expect(plan.together.points.low).toBeGreaterThan(plan.steps[0].points.high);
    const { working: _, ...brief } = plan.steps[0];
    expect((await member.call('GET /home')).nextStep).toMatchObject({
      ...brief,
      awaitsPoints: false,
    });
  });

  it('keeps the answers to a comparison, and prices the step by its offer until it is deleted', async () => {
    const body = { purpose: 'refinance', amount: 6_200_000, loanId, ...PROFILE };
    const comparison = await member.call('POST /compare', { body });
    const kept = await member.call('GET /refinance/:id', { params: { id: loanId } });
    expect(kept).toMatchObject({ profile: PROFILE, comparisonId: comparison.id });
    const basis = async () =>
      (await stepsFor(member, 'refinance')).find((step) => step.loanId === loanId).rateBasis;
    expect(await basis()).toBe('offer');
    await member.call('DELETE /compare/:id', { params: { id: comparison.id } });
    expect(await basis()).toBe('average');
    expect(await member.call('GET /compare/profile')).toEqual(PROFILE);
  });

  it('tries a what-if without an inquiry', async () => {
    const tryIt = (body) => member.call('POST /plan/what-if', { body });
    const repaid = await tryIt({ kind: 'repay_loan', loanId, amount: '620만' });
    expect(repaid).toMatchObject({ score: { score: 720 }, direction: 'up', wonPerYear: 992_000 });
    expect(repaid.points.low).toBeGreaterThan(50);
    expect((await tryIt({ kind: 'miss_payment', days: 30 })).points.high).toBeLessThan(-50);
    const borrowed = await tryIt({
      kind: 'new_loan',
      lender: 'bank',
      amount: '1천만',
      rate: '5%',
      termMonths: 12,
    });
    expect(borrowed).toMatchObject({ direction: 'down', wonPerYear: -272_898 });
    await expect(tryIt({ kind: 'repay_loan', loanId, amount: 6_200_001 })).rejects.toMatchObject({
      status: 400,
    });
    expect((await member.call('GET /credit/snapshots')).items).toHaveLength(1);
  });

  it('ticks off a move once a check shows it, with the estimate beside the gain', async () => {
    const step = (await stepsFor(member, 'refinance')).find((each) => each.loanId === loanId);
    const loan = { institution: '신한카드', principal: 7_000_000, start_date: '2026-03-10' };
    const changes = [{ kind: 'move_loan', loan, amount: 6_200_000, lender: 'bank', rate: 6 }];
    await harness.control(`POST /people/${member.person.phone}/changes`, { changes });
    harness.advance(60_000);
    await member.call('POST /credit/refresh');
    const plan = await member.call('GET /plan');
    expect(plan.steps.map((each) => each.loanId)).not.toContain(loanId);
    expect(plan.done).toMatchObject([
      {
        kind: 'refinance',
        estimate: { points: step.points },
        pointsGained: 57,
        wonPerYear: 620_000,
      },
    ]);
  });

  it('ticks off records once the bureau has counted them', async () => {
    await raise(harness, member);
    const plan = await member.call('GET /plan');
    expect(plan.done[0]).toMatchObject({ kind: 'send_records', pointsGained: 15 });
  });

  it('keeps a goal, and refuses one in the past', async () => {
    const put = (body) => member.call('PUT /plan/goal', { body });
    await put({ kind: 'score', score: '850점', date: '2027. 12. 1.' });
    const plan = await member.call('GET /plan');
    expect(plan.goal).toMatchObject({ score: 850, date: '2027-12-01', pointsToGo: 58 });
    // The bonuses lapse in September, before the goal's date.
    expect(plan.steps.find(({ id }) => id.includes('renew'))).toMatchObject({
      from: '2027-08-27',
      by: '2027-09-09',
    });
    await expect(put({ kind: 'first_card', date: '2027-03-10' })).rejects.toMatchObject({
      status: 400,
    });
    await member.call('DELETE /plan/goal');
    expect((await member.call('GET /plan')).goal).toBeNull();
  });
});

it('puts arrears first, and hides what they block', async () => {
  const member = await checkedMember({ loans: [CARD_LOAN, { ...SAVINGS_LOAN, daysPastDue: 20 }] });
  const plan = await member.call('GET /plan');
  expect(kindsIn(plan)).toEqual(['clear_arrears', 'cut_card_use']);
  expect(plan).toMatchObject({ isHeldByArrears: true, steps: [{ by: '2027-03-10' }, {}] });
  const { late } = await member.call('GET /upcoming');
  expect(plan.steps[0].amount).toBeGreaterThan(0);
  expect(plan.steps[0].amount).toBe(late[0].amount);
});

const UNPRICED = {
  kind: 'refinance',
  points: null,
  direction: 'up',
  wonPerYear: expect.any(Number),
};

it('leaves direction and won while the bureau is down, and asks again afterwards', async () => {
  const member = await checkedMember();
  await harness.control('PUT /faults/bureau', { mode: 'down' });
  const plan = await member.call('GET /plan');
  await harness.control('PUT /faults/bureau', { mode: 'ok' });
  expect(plan.estimates).toBe('failed');
  expect(plan.steps[0]).toMatchObject(UNPRICED);
  expect((await member.call('GET /plan')).estimates).toBe('gave');
});

it('leaves direction and won where the bureau has no what-if', async () => {
  const { session } = await checkedMember();
  const settings = { BUREAU_URL: `${harness.sandbox.url}/bureau/older` };
  const other = await startHarness({ after: harness, settings });
  const headers = { authorization: `Bearer ${session.accessToken}` };
  const read = async (path) => (await fetch(`${other.url}/api/v1${path}`, { headers })).json();
  const [plan, home] = [await read('/plan'), await read('/home')];
  await other.close();
  expect(plan.estimates).toBe('none');
  expect(home.nextStep).toMatchObject({ ...UNPRICED, awaitsPoints: false });
});
