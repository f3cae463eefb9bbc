import { DAY_MS } from '@csf/contract/time/seoul';
import { afterAll, beforeAll, expect, test } from 'vitest';
import type { TestMember } from '../../../testing/client';
import { type Harness, startHarness } from '../../../testing/harness';
import { textsTo } from '../../../testing/texts';
import { withMember } from '../../platform/members/member';
import { queueText } from './service';
import type { TextTopic } from './words';
import { TEXTS } from './words';

let harness: Harness;
beforeAll(async () => {
  harness = await startHarness();
});
afterAll(() => harness.close());

const queue = ({ id }: TestMember, topic: TextTopic) =>
  withMember(harness.context, id, (tx, member) => queueText(harness.context, tx, member, topic));

test('no text holds a figure or a link', () => {
  expect(Object.values(TEXTS).filter(({ text }) => /\d|http|www|\.kr/.test(text))).toEqual([]);
});

test('a text arrives once, though it is asked for twice and replies are lost', async () => {
  const member = await harness.newMember();
  await queue(member, 'new_loan');
  await queue(member, 'new_loan');
  await harness.control('PUT /faults/identity', {
    mode: 'flaky',
    failureRate: 0,
    lostReplyRate: 1,
  });
  await harness.runJobs(2);
  await harness.control('PUT /faults/identity', { mode: 'ok' });
  await harness.runJobs();
  expect(await textsTo(harness, member)).toEqual([
    `[Credit Score Finance demo] ${TEXTS.new_loan.text}`,
  ]);
});

test('a text waits for the morning, and is dropped if consent goes meanwhile', async () => {
  const [member, leaver] = [await harness.newMember(), await harness.newMember()];
  await queue(leaver, 'score_moved');
  await leaver.call('PUT /consents', { body: { credit_query: false } });
  harness.advance(DAY_MS / 2);
  await queue(member, 'score_moved');
  await harness.runJobs(2);
  expect(await textsTo(harness, member)).toEqual([]);

  harness.advance(DAY_MS / 2);
  await harness.runJobs();
  expect(await textsTo(harness, member)).toHaveLength(1);
  expect(await textsTo(harness, leaver)).toEqual([]);
});
