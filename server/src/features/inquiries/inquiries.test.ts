import { startHarness } from '@csf/server/testing/harness';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { checkSettings } from '../../platform/settings-group';
import { inquirySettings } from './settings';

let harness;
let agent;
beforeAll(async () => {
  const settings = { SUPPORT_HOURS: '10:00-17:30', OPEN_INQUIRIES_PER_MEMBER: '3' };
  harness = await startHarness({ settings, startAt: new Date('2027-02-05T12:00+09:00') });
  agent = await harness.newAgent();
});
afterAll(() => harness.close());

const ask = (member, body = '점수가 왜 내렸나요?', headers = {}) =>
  member.call('POST /inquiries', { body: { category: 'credit', body } }, headers);
const answer = ({ id }, body, headers = {}) =>
  agent.call('POST /agent/inquiries/:id/replies', { params: { id }, body: { body } }, headers);
const read = (member, { id }) => member.call('GET /inquiries/:id', { params: { id } });

test('replies arrive in the order of writing, answer the inquiry and raise one notice', async () => {
  const member = await harness.newMember();
  const inquiry = await ask(member);
  expect(inquiry).toMatchObject({ status: 'open', userId: member.id, replies: [] });

  for (const body of ['first', 'second', 'third']) await answer(inquiry, body);

  const thread = await read(member, inquiry);
  expect(thread.status).toBe('answered');
  expect(thread.replies.map((reply) => reply.body)).toEqual(['first', 'second', 'third']);
  expect((await member.call('GET /home')).notices).toMatchObject([
    { kind: 'inquiry_answered', targetId: inquiry.id },
  ]);
});

test('a closed inquiry takes no reply, and closing it twice is harmless', async () => {
  const member = await harness.newMember();
  const inquiry = await ask(member);
  const close = () => member.call('POST /inquiries/:id/close', { params: { id: inquiry.id } });
  await close();

  await expect(answer(inquiry, 'too late')).rejects.toMatchObject({
    status: 409,
    code: 'inquiry_closed',
  });
  expect(await close()).toMatchObject({ status: 'closed', replies: [] });
});

test("another member's inquiry is not listed, read or closed", async () => {
  const [member, other] = [await harness.newMember(), await harness.newMember()];
  const inquiry = await ask(member);
  const params = { id: inquiry.id };

  expect((await other.call('GET /inquiries')).items).toEqual([]);
  expect((await other.send('GET /inquiries/:id', { params })).status).toBe(404);
  expect((await other.send('POST /inquiries/:id/close', { params })).status).toBe(404);
  expect((await read(member, inquiry)).status).toBe('open');
});

test('a send or a reply that is retried happens once', async () => {
  const member = await harness.newMember();
  const key = { 'idempotency-key': 'retry-1' };
  const [inquiry] = await Promise.all([ask(member, 'once', key), ask(member, 'once', key)]);
  await Promise.all([answer(inquiry, 'once', key), answer(inquiry, 'once', key)]);

  expect((await member.call('GET /inquiries')).items).toHaveLength(1);
  expect((await read(member, inquiry)).replies).toHaveLength(1);
});

test('text comes back exactly as it was written', async () => {
  const member = await harness.newMember();
  const text = `<script>alert("x")</script>\n'; drop table inquiries; -- %s {{name}} 😀`;
  expect((await read(member, await ask(member, text))).body).toBe(text);
});

test.each([
  [{ category: 'other', body: '가'.repeat(2001) }, 'message_too_long', 'body'],
  [{ category: 'other', body: ' \n ' }, 'message_empty', 'body'],
  [{ category: 'gossip', body: 'hello' }, 'inquiry_category_unknown', 'category'],
])('bad input is refused by name (%#)', async (body, code, field) => {
  const member = await harness.newMember();
  expect(await member.send('POST /inquiries', { body })).toMatchObject({
    status: 400,
    body: { code, field },
  });
});

test('one member cannot flood the queue, even all at once', async () => {
  const member = await harness.newMember();
  const body = { category: 'other', body: 'hello' };
  const replies = await Promise.all(
    [1, 2, 3, 4, 5].map(() => member.send('POST /inquiries', { body })),
  );
  expect(replies.map((reply) => reply.status).sort()).toEqual([200, 200, 200, 409, 409]);
});

test('the hours are a setting, and after them the next opening skips Seollal', async () => {
  const member = await harness.newMember();
  const hours = { opensAt: '10:00', closesAt: '17:30' };
  expect(await member.call('GET /inquiries/hours')).toEqual({ ...hours, nextOpenAt: null });

  harness.advance(6 * 60 * 60 * 1000);
  expect(await member.call('GET /inquiries/hours')).toEqual({
    ...hours,
    nextOpenAt: '2027-02-10T01:00:00.000Z',
  });
});

test.each([
  ['9 to 6', 'SUPPORT_HOURS: write it like 09:00-18:00'],
  ['18:00-09:00', 'SUPPORT_HOURS: opening must come before closing'],
])('the hours %s stop the server from starting', (SUPPORT_HOURS, problem) => {
  expect(() => checkSettings([inquirySettings], { SUPPORT_HOURS })).toThrow(problem);
});

test('reading a reply ends its notice, and no other', async () => {
  const member = await harness.newMember();
  const [one, other] = [await ask(member), await ask(member)];
  for (const inquiry of [one, other]) await answer(inquiry, 'Here you are');
  const markRead = () => member.call('PUT /notices/read', { body: { targetId: one.id } });

  expect([await markRead(), await markRead()]).toEqual([{ hadNotice: true }, { hadNotice: false }]);
  expect((await member.call('GET /home')).notices).toMatchObject([{ targetId: other.id }]);
});
