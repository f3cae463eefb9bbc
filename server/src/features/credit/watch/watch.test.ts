import { DAY_MS } from '@csf/contract/time/seoul';
import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import type { TestMember } from '../../../../testing/client';
import { type Harness, startHarness } from '../../../../testing/harness';
import { textsTo } from '../../../../testing/texts';

let harness: Harness;
beforeAll(async () => {
  harness = await startHarness({ settings: { BOTH_BUREAUS: 'true' } });
});
afterEach(() => harness.control('PUT /faults/bureau', { mode: 'ok' }));
afterAll(() => harness.close());

const STRANGERS_LOAN = { institutionId: 'k-bank', principal: 20_000_000, monthsAgo: 0 };
const setWatch = (member: TestMember, enabled: boolean) =>
  member.call('PUT /credit/watch', { body: { enabled } });
const changeLife = ({ person }: TestMember, life: object) =>
  harness.control(`PATCH /people/${person.phone}`, { life });
const noticesOf = async (member: TestMember) =>
  (await member.call('GET /home')).notices.sort((one, other) => one.kind.localeCompare(other.kind));
const checksOf = async (member: TestMember) =>
  (await member.call('GET /credit')).bureaus.map(({ snapshots }) => snapshots.length);

async function checkedMember(life: object = {}): Promise<TestMember> {
  const member = await harness.newMember({ choices: { life: { loans: [], cards: [], ...life } } });
  await member.call('POST /credit/refresh');
  return member;
}

async function passDays(days: number, rounds?: number): Promise<void> {
  harness.advance(days * DAY_MS);
  await harness.runSweeps();
  await harness.runJobs(rounds);
}

test("a stranger's loan is found by the next day, and told once", async () => {
  const member = await checkedMember();
  await setWatch(member, true);
  await changeLife(member, { loans: [STRANGERS_LOAN] });
  await passDays(1);

  expect(await noticesOf(member)).toMatchObject([
    { kind: 'new_loan', institutionName: '케이뱅크', holding: { amount: 20_000_000 } },
    { kind: 'score_moved', moves: [{ reason: 'new_loan' }, { reason: 'new_loan' }] },
  ]);
  expect(await textsTo(harness, member)).toEqual([expect.stringContaining('새 대출')]);

  await passDays(1);
  expect(await checksOf(member)).toEqual([3, 3]);
  expect(await noticesOf(member)).toHaveLength(2);
  expect(await textsTo(harness, member)).toHaveLength(1);
});

test('"not me" outlives later checks, leads the plan, and can be taken back', async () => {
  const member = await checkedMember();
  const stepsOf = async () => (await member.call('GET /plan')).steps.map(({ kind }) => kind);
  await changeLife(member, { loans: [{ monthsAgo: 3, daysPastDue: 9 }] });
  await member.call('POST /credit/refresh');
  const alert = (await noticesOf(member)).find(({ kind }) => kind === 'new_loan');
  const params = { id: `${alert?.holding?.id}` };
  expect(await stepsOf()).toEqual(['clear_arrears']);

  await member.call('PUT /credit/disputes/:id', { params, body: { state: 'open' } });
  await passDays(1);
  await member.call('POST /credit/refresh');
  expect(await stepsOf()).toEqual(['report_fraud']);
  const home = await member.call('GET /home');
  expect(home).toMatchObject({ nextStep: { kind: 'report_fraud' }, overdueLoans: [] });
  expect(home.notices.map(({ kind }) => kind)).not.toContain('new_loan');
  expect((await member.call('GET /loans')).items).toMatchObject([{ dispute: 'open' }]);
  expect((await member.call('GET /upcoming')).items).toEqual([]);
  const [{ id }] = (await member.call('GET /loans')).items;
  const refinancing = await member.send('GET /refinance/:id', { params: { id } });
  expect(refinancing.body.code).toBe('loan_not_negotiable');

  await member.call('DELETE /credit/disputes/:id', { params });
  expect(await stepsOf()).toEqual(['clear_arrears']);
  expect((await member.call('GET /upcoming')).items).not.toEqual([]);
  expect((await member.call('GET /plan')).done).toEqual([]);
});

test('"not me" does not pass to their own like loan when the other is removed', async () => {
  const twin = { institutionId: 'k-bank', principal: 20_000_000, monthsAgo: 3 };
  const member = await checkedMember({ loans: [twin] });
  const [own] = (await member.call('GET /loans')).items;
  await changeLife(member, { loans: [twin, twin] });
  await member.call('POST /credit/refresh');
  const { id } = (await member.call('GET /loans')).items.find((loan) => loan.id !== own.id);
  await member.call('PUT /credit/disputes/:id', { params: { id }, body: { state: 'open' } });

  await changeLife(member, { loans: [twin] });
  await member.call('POST /credit/refresh');
  const { items } = await member.call('GET /loans');
  expect(items.map((loan) => [loan.id, loan.dispute])).toEqual([[own.id, undefined]]);
  expect((await member.call('GET /upcoming')).items).not.toEqual([]);
});

test('a check of their own tells a member of a card and an arrear, with no text', async () => {
  const member = await checkedMember({ loans: [{ monthsAgo: 9 }] });
  await setWatch(member, true);
  await changeLife(member, {
    loans: [{ monthsAgo: 9, daysPastDue: 2 }],
    cards: [{ monthsAgo: 0 }],
  });
  await member.call('POST /credit/refresh');
  await harness.runJobs();
  const kinds = (await noticesOf(member)).map(({ kind }) => kind);
  expect(kinds.filter((kind) => kind !== 'score_moved')).toEqual(['new_arrear', 'new_card']);
  expect(await textsTo(harness, member)).toEqual([]);
});

test('a failed check says so, and is retried until it gets through', async () => {
  const member = await checkedMember();
  await setWatch(member, true);
  await harness.control('PUT /faults/bureau', { mode: 'down' });
  await passDays(1, 2);
  expect(await checksOf(member)).toEqual([1, 1]);
  expect((await member.call('GET /home')).credit.latest?.freshness.gaps).toMatchObject([
    { kind: 'failed' },
  ]);

  await harness.control('PUT /faults/bureau', { mode: 'ok' });
  await harness.runJobs();
  expect(await checksOf(member)).toEqual([2, 2]);
  expect((await member.call('GET /home')).credit.latest?.freshness.gaps).toEqual([]);
});

test('the watch starts with a first check, and days that the worker missed make one', async () => {
  const member = await harness.newMember();
  const { nextCheckAt } = await setWatch(member, true);
  expect(await setWatch(member, true)).toEqual({ enabled: true, nextCheckAt });
  await harness.runJobs();
  expect([await checksOf(member), await noticesOf(member)]).toEqual([[1, 1], []]);

  await passDays(5);
  await passDays(0);
  expect(await checksOf(member)).toEqual([2, 2]);
  const { watch } = await member.call('GET /credit');
  expect(Date.parse(`${watch.nextCheckAt}`) - Date.parse(`${nextCheckAt}`)).toBe(5 * DAY_MS);
});

test('turning it off, or withdrawing consent, stops even a check that is queued', async () => {
  const [quitter, withdrawer] = [await checkedMember(), await checkedMember()];
  for (const member of [quitter, withdrawer]) await setWatch(member, true);
  await passDays(1, 0);
  await setWatch(quitter, false);
  await withdrawer.call('PUT /consents', { body: { credit_query: false } });
  await withdrawer.call('PUT /consents', { body: { credit_query: true } });
  await passDays(1);
  for (const member of [quitter, withdrawer]) {
    expect(await checksOf(member)).toEqual([1, 1]);
    expect((await member.call('GET /credit')).watch.enabled).toBe(false);
  }
});
