import { startHarness } from '@csf/server/testing/harness';
import { eq } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { idempotentReplies } from '../../platform/tables';
import { setStaffFlag } from '../members/service';
import { agentAccesses } from './tables';

let harness;
let agent;
beforeAll(async () => {
  harness = await startHarness();
  agent = await harness.newAgent();
});
afterAll(() => harness.close());

const ask = (member, body) => member.call('POST /inquiries', { body: { category: 'other', body } });
const answer = (who, { id }, headers = {}) =>
  who.call(
    'POST /agent/inquiries/:id/replies',
    { params: { id }, body: { body: 'Our answer' } },
    headers,
  );
const accessesTo = (member) =>
  harness.context.db
    .select()
    .from(agentAccesses)
    .where(eq(agentAccesses.memberId, member.id))
    .orderBy(agentAccesses.id);

test('the inquiry queue is oldest first across members and pages, and an answer moves it on', async () => {
  const [first, second] = [await harness.newMember(), await harness.newMember()];
  const oldest = await ask(first, 'one');
  await ask(second, 'two');
  await ask(first, 'three');
  const queue = (query) => agent.call('GET /agent/inquiries', { query });
  const bodies = (page) => page.items.map((inquiry) => inquiry.body);

  const page = await queue({ limit: 2 });
  expect(bodies(page)).toEqual(['one', 'two']);
  expect(bodies(await queue({ cursor: page.nextCursor }))).toEqual(['three']);

  await answer(agent, oldest);
  expect(bodies(await queue({}))).toEqual(['two', 'three']);
  expect(bodies(await queue({ view: 'done' }))).toEqual(['one']);
});

test('the report queue is oldest first and holds no content', async () => {
  const requests = [];
  for (const member of [await harness.newMember(), await harness.newMember()]) {
    const { id, userId, createdAt } = await member.call('POST /reports');
    requests.push({ id, userId, createdAt, status: 'requested', publishedAt: null });
  }
  expect((await agent.call('GET /agent/reports')).items).toEqual(requests);
});

test('each access is logged with its agent and its record', async () => {
  const member = await harness.newMember();
  const inquiry = await ask(member, 'log this');
  const { id } = await member.call('POST /reports');

  await agent.call('GET /agent/inquiries');
  await agent.call('GET /agent/inquiries/:id', { params: { id: inquiry.id } });
  await answer(agent, inquiry);
  await agent.call('GET /agent/reports');
  const draft = await agent.call('GET /agent/reports/:id', { params: { id } });
  const { factors, tips, agentNote, revision } = draft;
  await agent.call('PUT /agent/reports/:id', {
    params: { id },
    body: { factors, tips, agentNote, revision },
  });
  await agent.call('POST /agent/reports/:id/publish', { params: { id }, body: { revision: 1 } });

  expect((await accessesTo(member)).map((row) => [row.agentId, row.action, row.recordId])).toEqual([
    [agent.id, 'inquiry_listed', inquiry.id],
    [agent.id, 'inquiry_read', inquiry.id],
    [agent.id, 'inquiry_answered', inquiry.id],
    [agent.id, 'report_listed', id],
    [agent.id, 'report_read', id],
    [agent.id, 'report_saved', id],
    [agent.id, 'report_published', id],
  ]);
  expect(harness.logs.join()).not.toMatch(/log this|Our answer/);
});

test('the staff flag holds from the very next request, given or taken', async () => {
  const member = await harness.newMember();
  const status = async () => (await member.send('GET /agent/inquiries')).status;
  expect(await status()).toBe(403);
  await setStaffFlag(harness.context, member.person.phone, true);
  expect(await status()).toBe(200);
  await setStaffFlag(harness.context, member.person.phone, false);
  expect(await status()).toBe(403);
});

test("when an agent's account is deleted, the member keeps the reply and the log keeps the agent", async () => {
  const [member, leaver] = [await harness.newMember(), await harness.newAgent()];
  const inquiry = await ask(member, 'hello');
  await answer(leaver, inquiry);
  await leaver.call('DELETE /me');

  const thread = await member.call('GET /inquiries/:id', { params: { id: inquiry.id } });
  expect(thread.replies).toMatchObject([{ body: 'Our answer', agentId: null }]);
  expect(harness.logs.join()).toContain(`"agentId":"${leaver.id}","action":"inquiry_answered"`);
});

test("what is kept for an agent's retry holds nothing of the member's", async () => {
  const member = await harness.newMember();
  const receipt = await answer(agent, await ask(member, 'private'), { 'idempotency-key': 'kept' });
  expect(Object.keys(receipt).sort()).toEqual(['at', 'id', 'inquiryId']);
  expect(
    await harness.context.db.$count(idempotentReplies, eq(idempotentReplies.memberId, agent.id)),
  ).toBe(1);
});

test("a deleted member's inquiry is gone for agents too", async () => {
  const member = await harness.newMember();
  const inquiry = await ask(member, 'forget me');
  await agent.call('GET /agent/inquiries');
  await member.call('DELETE /me');

  await expect(answer(agent, inquiry)).rejects.toMatchObject({ status: 404 });
  expect(await accessesTo(member)).toEqual([]);
});

test("two agents who answer each other's own inquiries at once both get through", async () => {
  const [one, other] = [await harness.newAgent(), await harness.newAgent()];
  const [ones, others] = [await ask(one, 'mine'), await ask(other, 'theirs')];
  // Only PostgreSQL runs the two side by side, and not every round brings them together.
  for (let round = 0; round < 3; round += 1) {
    await Promise.all([answer(one, others), answer(other, ones)]);
  }
  expect((await one.call('GET /inquiries/:id', { params: { id: ones.id } })).replies).toHaveLength(
    3,
  );
  expect(
    (await other.call('GET /inquiries/:id', { params: { id: others.id } })).replies,
  ).toHaveLength(3);
});

test('of two agents who answer an inquiry unaware of each other, the second is told', async () => {
  const [member, colleague] = [await harness.newMember(), await harness.newAgent()];
  const params = { id: (await ask(member, 'anyone?')).id };
  const reply = (who, repliesSeen) =>
    who.send('POST /agent/inquiries/:id/replies', { params, body: { body: 'Me', repliesSeen } });

  expect((await reply(agent, 0)).status).toBe(200);
  expect((await reply(colleague, 0)).body.code).toBe('inquiry_changed');
  expect((await reply(colleague, 1)).status).toBe(200);
});

test('a queue that keeps asking logs each record once in ten minutes', async () => {
  const member = await harness.newMember();
  await ask(member, 'still waiting');
  for (const minutes of [0, 1, 10]) {
    harness.advance(minutes * 60_000);
    await agent.call('GET /agent/inquiries');
  }
  expect(await accessesTo(member)).toHaveLength(2);
});
