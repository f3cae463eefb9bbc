import { DAY_MS, MINUTE_MS } from '@csf/contract/time/seoul';
import { afterAll, afterEach, beforeAll, describe, expect, it } from 'vitest';
import { type Harness, startHarness } from '../../../../testing/harness';
import {
  follow,
  letBureauDecide,
  receivedByBureau,
  startRaise,
  STEADY_WORKER,
} from '../../../../testing/raise/helpers';
import { outageDelay, reviewDelay } from '../submissions/pacing';
import { raiseRecords } from '../tables';

let harness: Harness;
const switchedOn: [string, string | undefined][] = [];

beforeAll(async () => {
  harness = await startHarness();
});
afterEach(async () => {
  await mend();
  await harness.runJobs(3);
});
afterAll(() => harness.close());

async function breakProvider(
  provider: string,
  fault: { mode: string; only?: string; [more: string]: unknown },
) {
  switchedOn.push([provider, fault.only]);
  await harness.control(`PUT /faults/${provider}`, fault);
}

async function mend() {
  for (const [provider, only] of switchedOn.splice(0)) {
    await harness.control(`PUT /faults/${provider}`, { mode: 'ok', only });
  }
}

async function started(decisionMs = 3000) {
  const traits = { ...STEADY_WORKER.traits, raising: { decisionMs } };
  const member = await harness.newMember({ choices: { ...STEADY_WORKER, traits } });
  const request = await startRaise(harness, member);
  return { member, now: () => follow(member, request) };
}

async function pass(milliseconds: number) {
  harness.advance(milliseconds);
  await harness.runJobs(3);
}

describe('an outage', () => {
  it('is retried, says so meanwhile, and costs nothing once it ends', async () => {
    const { now } = await started();
    await breakProvider('records', { mode: 'down' });
    await harness.stepJobs();
    await pass(29 * MINUTE_MS);
    expect(await now()).toMatchObject({
      status: 'processing',
      progress: Array(3).fill({ status: 'collecting', nextAttemptAt: expect.any(String) }),
    });

    await mend();
    await letBureauDecide(harness);
    expect(await now()).toMatchObject({
      pointsGained: 15,
      progress: Array(3).fill({ nextAttemptAt: null }),
    });
  });

  it("of one item's source holds back no other item, and ends clearly", async () => {
    const { member, now } = await started();
    // The signed consent names every item, but inside a string, so only this text singles one out.
    await breakProvider('records', { mode: 'down', only: '"kind":"pension"' });
    await letBureauDecide(harness);
    expect((await now()).progress.map(({ status }) => status)).toEqual([
      'applied',
      'collecting',
      'applied',
    ]);
    expect((await member.call('GET /home')).openRaise).toMatchObject({ finishedCount: 2 });

    await pass(30 * MINUTE_MS);
    const result = await now();
    expect(result).toMatchObject({ status: 'applied', pointsGained: 9 });
    expect(result.progress[1]).toMatchObject({
      status: 'failed',
      outcome: 'source_unavailable',
      retryOn: null,
    });
    expect((await member.call('GET /raise/overview')).items[1]).toMatchObject({
      state: 'ready',
      canHelp: true,
    });
  });

  it('of the bureau ends in a rejection, and leaves no raw record behind', async () => {
    const { now } = await started();
    await breakProvider('bureau', { mode: 'down' });
    await harness.stepJobs();
    await pass(30 * MINUTE_MS);

    expect(await now()).toMatchObject({
      status: 'rejected',
      progress: Array(3).fill({ outcome: 'bureau_unavailable' }),
    });
    expect(await harness.context.db.$count(raiseRecords)).toBe(0);
  });

  it('is waited through for days once the bureau has the records', async () => {
    const { now } = await started();
    await harness.stepJobs();
    await breakProvider('bureau', { mode: 'down' });
    await harness.stepJobs();
    await pass(2 * DAY_MS);
    expect((await now()).status).toBe('processing');

    await mend();
    await harness.runJobs(3);
    expect((await now()).pointsGained).toBe(15);
  });

  it('of score checks alone keeps the new score from no screen', async () => {
    const { member, now } = await started();
    await breakProvider('bureau', { mode: 'down', only: 'soft-inquiries' });
    await letBureauDecide(harness);
    expect(await now()).toMatchObject({ status: 'applied', scoreMove: { after: { score: 775 } } });
    expect((await member.call('GET /credit')).latest?.score).toBe(775);
    expect((await member.call('GET /home')).credit.latest?.score).toBe(775);

    await mend();
    await harness.runJobs(3);
    expect((await member.call('GET /credit')).snapshots).toMatchObject([
      { score: 775, cause: 'raise' },
    ]);
  });
});

it('a submission whose replies are lost is delivered again, and counted once', async () => {
  const { member, now } = await started();
  await breakProvider('bureau', { mode: 'flaky', failureRate: 0, lostReplyRate: 1 });
  await harness.runJobs(2);
  await mend();
  await letBureauDecide(harness);

  expect(await receivedByBureau(harness, member)).toMatchObject(Array(3).fill({ deliveries: 3 }));
  expect(await now()).toMatchObject({ pointsGained: 15, scoreMove: { after: { score: 775 } } });
});

describe('a slow decision', () => {
  it('is asked after eagerly again when the member looks, by one job an item', async () => {
    const { now } = await started(3 * DAY_MS);
    await harness.stepJobs();
    await pass(DAY_MS);
    await Promise.all([now(), now()]);
    expect(await harness.stepJobs()).toBe(6);
    expect(await harness.stepJobs()).toBe(3);

    await pass(2 * DAY_MS);
    expect((await now()).pointsGained).toBe(15);
  });

  it('is given up after two weeks', async () => {
    const { now } = await started(60 * DAY_MS);
    await harness.stepJobs();
    await pass(14 * DAY_MS);

    expect(await now()).toMatchObject({
      status: 'rejected',
      progress: Array(3).fill({ outcome: 'bureau_unavailable' }),
    });
  });
});

it('a member who is deleted mid-way leaves no job, and nothing is sent', async () => {
  // Earlier tests have left records that the bureau is still being asked about.
  await pass(14 * DAY_MS);
  const { member } = await started();
  await member.call('DELETE /me');

  expect(await harness.stepJobs()).toBe(0);
  expect(await receivedByBureau(harness, member)).toEqual([]);
});

it('waits grow with the time already waited, up to a limit', () => {
  expect([0, 10, 100, 9000].map(outageDelay)).toEqual([1, 5, 50, 300]);
  expect([0, 59, 60, 90_000].map(reviewDelay)).toEqual([0.5, 0.5, 15, 900]);
});
