import { afterAll, beforeAll, expect, test } from 'vitest';
import { type Harness, startHarness } from '../../../testing/harness';

let harness: Harness;
beforeAll(async () => {
  harness = await startHarness();
});
afterAll(() => harness.close());

const key = { 'idempotency-key': 'one tap' };

test('a refresh is repeated for its retry, but minutes later it asks the bureau again', async () => {
  const member = await harness.newMember({ choices: { life: { score: 760, frozen: true } } });
  const first = await member.call('POST /credit/refresh', {}, key);
  await harness.control(`PUT /people/${member.person.phone}/score`, { score: 777 });

  harness.advance(16_000);
  expect(await member.call('POST /credit/refresh', {}, key)).toEqual(first);
  harness.advance(5 * 60_000);
  expect(await member.call('POST /credit/refresh', {}, key)).toMatchObject({ score: 777 });
});

test('what is created is still created once, minutes later', async () => {
  const member = await harness.newMember();
  const request = { body: { category: 'other', body: 'Hello' } } as const;
  const first = await member.call('POST /inquiries', request, key);
  harness.advance(5 * 60_000);
  expect(await member.call('POST /inquiries', request, key)).toEqual(first);
});

test('the retry of a deletion that went through is not told that nothing is there', async () => {
  const member = await harness.newMember();
  const body = { bureau: 'KCB', score: 700, date: '2027-03-01' } as const;
  const params = { id: (await member.call('POST /credit/scores', { body })).id };
  await member.call('DELETE /credit/scores/:id', { params }, key);

  expect((await member.send('DELETE /credit/scores/:id', { params }, key)).status).toBe(200);
  expect((await member.send('DELETE /credit/scores/:id', { params })).status).toBe(404);
});

test("a deleted record's kept copy goes with it", async () => {
  const member = await harness.newMember();
  const body = { bureau: 'KCB', score: 700, date: '2027-03-01' } as const;
  const { id } = await member.call('POST /credit/scores', { body }, key);
  await member.call('DELETE /credit/scores/:id', { params: { id } });
  expect((await member.call('POST /credit/scores', { body }, key)).id).not.toBe(id);
});
