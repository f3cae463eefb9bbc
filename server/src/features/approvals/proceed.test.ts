import type { ApprovalRequestInput } from '@csf/contract/approvals/schemas';
import { MINUTE_MS } from '@csf/contract/time/seoul';
import { afterAll, afterEach, beforeAll, describe, expect, it } from 'vitest';
import { approveByFile } from '../../../testing/approvals/approve';
import type { TestMember } from '../../../testing/client';
import { type Harness, startHarness } from '../../../testing/harness';
import { Customer, newCustomer } from '../../../testing/links';
import {
  letBureauDecide,
  PAYMENT_ITEMS,
  startRaise,
  STEADY_WORKER,
} from '../../../testing/raise/helpers';
import { addToCount } from '../../platform/counters';
import { runJob } from '../../platform/jobs/run-job';

const RAISE = {
  purpose: 'raise',
  items: PAYMENT_ITEMS,
  proceed: true,
} satisfies ApprovalRequestInput;
const HOLDINGS = { accounts: [{ opening: 1_000 }] };

let harness: Harness;
beforeAll(async () => {
  harness = await startHarness();
});
afterEach(() => letBureauDecide(harness));
afterAll(() => harness.close());

const newWorker = () => harness.newMember({ choices: STEADY_WORKER });
const requestsOf = async (member: TestMember) => (await member.call('GET /raise')).items;
const noticesOf = async (member: TestMember) => (await member.call('GET /notices')).items;
const outcomesOf = async (member: TestMember, id: string) =>
  (await member.call('GET /approvals/:id', { params: { id } })).outcomes;

/** The member asks, closes the app, and approves. */
async function approveUnseen(member: TestMember, body: ApprovalRequestInput): Promise<string> {
  const { id } = await member.call('POST /approvals', { body });
  await harness.stepJobs();
  await harness.control('POST /approve', { phone: member.person.phone });
  return id;
}

describe('a raise', () => {
  it('goes ahead with the app closed, and can be found much later', async () => {
    const member = await newWorker();
    const id = await approveUnseen(member, RAISE);
    await harness.runJobs(2);
    await letBureauDecide(harness);

    const requests = await requestsOf(member);
    expect(requests).toMatchObject([{ status: 'applied', pointsGained: 15 }]);
    harness.advance(40 * MINUTE_MS);
    expect(await outcomesOf(member, id)).toEqual([
      { target: 'records', status: 'done', id: requests[0]?.id, error: null },
    ]);
  });

  it('waits for its caller without proceed', async () => {
    const member = await newWorker();
    const id = await approveUnseen(member, { ...RAISE, proceed: undefined });
    expect(await outcomesOf(member, id)).toEqual([]);
    await harness.runJobs();
    expect(await requestsOf(member)).toEqual([]);
  });

  it('is sent once when the app looks on too, and its job runs twice', async () => {
    const member = await newWorker();
    const id = await approveUnseen(member, RAISE);
    await Promise.all([outcomesOf(member, id), outcomesOf(member, id)]);
    const { signal } = new AbortController();
    const jobs = await harness.claimAll('quick');
    await Promise.all([...jobs, ...jobs].map((job) => runJob(harness.context, job, signal)));

    expect(await requestsOf(member)).toHaveLength(1);
    expect(await outcomesOf(member, id)).toMatchObject([{ status: 'done' }]);
    expect(await noticesOf(member)).toEqual([]);
  });

  it('is no failure when the caller spent the approval first', async () => {
    const member = await newWorker();
    const approvalId = await approveUnseen(member, RAISE);
    await member.call('POST /raise', { body: { items: PAYMENT_ITEMS, approvalId } });
    await harness.runJobs(2);
    expect(await outcomesOf(member, approvalId)).toMatchObject([{ status: 'done' }]);
    expect(await noticesOf(member)).toEqual([]);
  });

  it('that another request keeps back is told, and can be sent afterwards', async () => {
    const traits = { ...STEADY_WORKER.traits, raising: { decisionMs: 5 * MINUTE_MS } };
    const member = await harness.newMember({ choices: { ...STEADY_WORKER, traits } });
    await startRaise(harness, member, ['income']);
    const approvalId = await approveUnseen(member, RAISE);
    await harness.runJobs(2);
    expect(await outcomesOf(member, approvalId)).toMatchObject([
      { status: 'failed', error: { code: 'raise_already_open' } },
    ]);
    expect(await noticesOf(member)).toMatchObject([
      { kind: 'raise_not_sent', items: PAYMENT_ITEMS },
    ]);

    await harness.control(`PATCH /people/${member.person.phone}`, { traits: { raising: {} } });
    harness.advance(5 * MINUTE_MS);
    await letBureauDecide(harness);
    await member.call('POST /raise', { body: { items: PAYMENT_ITEMS, approvalId } });
    expect(await noticesOf(member)).toEqual([]);
  });

  it('that is called off just after its approval sends nothing and says nothing', async () => {
    const member = await newWorker();
    const id = await approveUnseen(member, RAISE);
    await outcomesOf(member, id);
    await member.call('DELETE /approvals/:id', { params: { id } });
    await harness.runJobs();
    expect([await requestsOf(member), await noticesOf(member)]).toEqual([[], []]);
  });

  it('that nobody answers ends quietly', async () => {
    const member = await newWorker();
    await member.call('POST /approvals', { body: RAISE });
    harness.advance(6 * MINUTE_MS);
    await harness.stepJobs();
    expect([await harness.stepJobs(), await noticesOf(member)]).toEqual([0, []]);
  });

  it('whose answer an outage hides to the end is reported', async () => {
    const member = await newWorker();
    await approveUnseen(member, RAISE);
    await harness.control('PUT /faults/identity', { mode: 'down' });
    await harness.runJobs(10);
    expect(await noticesOf(member)).toEqual([]);
    harness.advance(30 * MINUTE_MS);
    await harness.runJobs();
    await harness.control('PUT /faults/identity', { mode: 'ok' });
    expect(await noticesOf(member)).toMatchObject([{ kind: 'raise_not_sent' }]);
  });
});

it('a renewal that is signed with a file is turned on', async () => {
  const member = await newWorker();
  await approveByFile(harness, member, { ...RAISE, purpose: 'renewal' });
  await harness.runJobs();
  expect((await member.call('GET /raise/overview')).renewal).toMatchObject({
    items: PAYMENT_ITEMS,
  });
});

it('each bank is linked by itself, and a failed one is named until a retry works', async () => {
  const { member } = await newCustomer(harness, HOLDINGS);
  const failing = new Customer(harness, member, 'k-bank');
  await failing.bank('PUT /holdings', HOLDINGS);
  await failing.misbehave({ reply: '50002' });
  const institutionIds = ['kakaobank', 'k-bank'];
  const approvalId = await approveUnseen(member, {
    purpose: 'link',
    institutionIds,
    proceed: true,
  });
  await harness.runJobs();

  const { items: links } = await member.call('GET /links');
  expect(links).toMatchObject([{ institutionId: 'kakaobank' }]);
  expect(await outcomesOf(member, approvalId)).toMatchObject([
    { target: 'kakaobank', status: 'done', id: links[0]?.id },
    { target: 'k-bank', status: 'failed' },
  ]);
  expect(await noticesOf(member)).toMatchObject([
    { kind: 'link_failed', institutionId: 'k-bank', institutionName: '케이뱅크' },
  ]);

  await failing.misbehave();
  await member.call('POST /links', { body: { institutionId: 'k-bank', approvalId } });
  expect(await noticesOf(member)).toEqual([]);
});

it('one notice names the institutions at which nothing is held, until it is read', async () => {
  const { member } = await newCustomer(harness, HOLDINGS);
  const institutionIds = ['k-bank', 'toss-bank'];
  for (const id of institutionIds)
    await new Customer(harness, member, id).bank('PUT /holdings', {});
  const targetId = await approveUnseen(member, { purpose: 'link', institutionIds, proceed: true });
  await harness.runJobs();
  expect(await noticesOf(member)).toMatchObject([
    { kind: 'link_nothing_held', institutionName: '케이뱅크, 토스뱅크' },
  ]);

  await member.call('PUT /notices/read', { body: { targetId } });
  expect(await noticesOf(member)).toEqual([]);
});

it('a link waits for the turn that a dead worker held, and is then made', async () => {
  const { member } = await newCustomer(harness, HOLDINGS);
  const { context } = harness;
  const turn = { name: 'linking', windowMs: MINUTE_MS };
  await addToCount(context, context.db, turn, `${member.id}:kakaobank`);
  const id = await approveUnseen(member, {
    purpose: 'link',
    institutionIds: ['kakaobank'],
    proceed: true,
  });
  await harness.runJobs(3);
  expect(await outcomesOf(member, id)).toMatchObject([{ status: 'working' }]);

  harness.advance(MINUTE_MS);
  await harness.runJobs();
  expect(await outcomesOf(member, id)).toMatchObject([{ status: 'done' }]);
});
