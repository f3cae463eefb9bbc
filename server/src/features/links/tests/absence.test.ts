import { DAY_MS } from '@csf/contract/time/seoul';
import { afterAll, beforeAll, expect, test } from 'vitest';
import type { TestMember } from '../../../../testing/client';
import { type Harness, startHarness } from '../../../../testing/harness';
import { Customer } from '../../../../testing/links';
import { textsTo } from '../../../../testing/texts';

const WARNING = expect.stringContaining('한 달 안에 삭제돼요');
const DELETED = expect.stringContaining('삭제했어요');

let harness: Harness;
beforeAll(async () => {
  harness = await startHarness({ settings: { LINK_DELETE_AFTER_DAYS_AWAY: '365' } });
});
afterAll(() => harness.close());

async function linkedMember() {
  const member = await harness.newMember();
  await new Customer(harness, member).link();
  await harness.runJobs();
  return member;
}

async function textsAfter(days: number, member: TestMember) {
  harness.advance(days * DAY_MS);
  await harness.runSweeps();
  await harness.runJobs();
  return textsTo(harness, member);
}

test('a member is warned once, 30 days ahead, even without a required consent', async () => {
  const member = await linkedMember();
  await member.call('PUT /consents', { body: { credit_query: false } });
  expect(await textsAfter(334, member)).toEqual([]);
  expect(await textsAfter(1, member)).toEqual([WARNING]);
  expect(await textsAfter(7, member)).toEqual([WARNING]);
});

test('a warning that could not be sent goes at the next sweep', async () => {
  const member = await linkedMember();
  await harness.control('PUT /faults/identity', { mode: 'down' });
  const duringOutage = await textsAfter(335, member);
  await harness.control('PUT /faults/identity', { mode: 'ok' });
  expect(duringOutage).toEqual([]);
  expect(await textsAfter(0, member)).toEqual([WARNING]);
  expect(await textsAfter(1, member)).toEqual([WARNING]);
});

test('links go at a year though no sweep ran in time to warn, and the member is told', async () => {
  const member = await linkedMember();
  expect(await textsAfter(365, member)).toEqual([DELETED]);
  expect((await member.call('GET /links')).items).toEqual([]);
  expect((await member.call('GET /notices')).items).toMatchObject([{ kind: 'links_ended' }]);
});
