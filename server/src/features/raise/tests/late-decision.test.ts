import { MINUTE_MS } from '@csf/contract/time/seoul';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { type Harness, startHarness } from '../../../../testing/harness';
import {
  follow,
  letBureauDecide,
  raise,
  receivedByBureau,
  startRaise,
  STEADY_WORKER,
} from '../../../../testing/raise/helpers';

const LOSES_REPLIES = { mode: 'flaky', failureRate: 0, lostReplyRate: 1 };

let harness: Harness;
beforeAll(async () => {
  harness = await startHarness();
});
afterAll(() => harness.close());

const setBureau = (fault) => harness.control('PUT /faults/bureau', fault);

async function givenUp(fault) {
  const member = await harness.newMember({ choices: STEADY_WORKER });
  await member.call('POST /credit/refresh');
  const request = await startRaise(harness, member);
  await setBureau(fault);
  await harness.stepJobs();
  harness.advance(30 * MINUTE_MS);
  await harness.runJobs(3);
  expect((await follow(member, request)).status).toBe('rejected');
  return { member, request };
}

it('a record that the bureau counted after we gave up corrects the result', async () => {
  const { member, request } = await givenUp(LOSES_REPLIES);
  const [seen] = (await member.call('GET /home')).notices;
  await member.call('DELETE /notices/:id', { params: { id: seen.id } });
  await setBureau({ mode: 'ok' });
  await harness.runJobs();

  expect(await follow(member, request)).toMatchObject({
    status: 'applied',
    pointsGained: 15,
    scoreMove: { before: { score: 760 }, after: { score: 775 }, otherChange: 0 },
    progress: Array(3).fill({ outcome: 'counted', bonus: 'in_force' }),
  });
  expect((await member.call('GET /raise/overview')).pointsInForce).toBe(15);
  expect((await member.call('GET /home')).notices).toMatchObject([{ kind: 'raise_finished' }]);
  expect((await member.call('GET /credit')).snapshots).toMatchObject([
    { score: 775, cause: 'raise' },
    { score: 760 },
  ]);
});

it('sending again meanwhile counts the points once, on the request that earned them', async () => {
  const { member, request } = await givenUp(LOSES_REPLIES);
  await setBureau({ mode: 'ok' });
  const [{ id: only }] = await receivedByBureau(harness, member);
  await setBureau({ mode: 'down', only });
  const again = await raise(harness, member);
  await setBureau({ mode: 'ok', only });
  await harness.runJobs();

  expect(again.pointsGained).toBe(0);
  expect((await follow(member, request)).pointsGained).toBe(15);
  expect((await member.call('GET /raise/overview')).pointsInForce).toBe(15);
});

it('a record that never arrived is asked after no further', async () => {
  const { member, request } = await givenUp({ mode: 'down' });
  await setBureau({ mode: 'ok' });
  await harness.stepJobs();

  expect(await harness.stepJobs()).toBe(0);
  expect((await follow(member, request)).status).toBe('rejected');
});

it('the bureau is asked nothing once consent is withdrawn', async () => {
  const { member, request } = await givenUp(LOSES_REPLIES);
  await member.call('PUT /consents', { body: { credit_query: false } });
  await setBureau({ mode: 'ok' });
  await letBureauDecide(harness);
  await member.call('PUT /consents', { body: { credit_query: true } });

  expect(await harness.stepJobs()).toBe(0);
  expect((await follow(member, request)).status).toBe('rejected');
});
