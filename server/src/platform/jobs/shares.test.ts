import { sql } from 'drizzle-orm';
import { afterAll, afterEach, beforeAll, expect, test, vi } from 'vitest';
import { startHarness } from '../../../testing/harness';
import { isRefusedAtOnce, openBreakers, watchCall } from '../breakers';
import { sendToProvider } from '../provider-client';
import { withinLaneLimit } from './lane-limit';
import { startWorker } from './worker';

const job = { name: 'test.job', run: vi.fn() };
const [STALLED, HEALTHY] = ['records:telecom', 'records:pension'];
const FIVE = ['a', 'b', 'c', 'd', 'e'];

let harness;
let context;
let worker;
beforeAll(async () => {
  const settings = { JOB_CONCURRENCY: '2', BACKGROUND_CONCURRENCY: '1' };
  harness = await startHarness({ features: [{ jobs: [job] }], settings });
  // It stands still between moves, so that no trial falls due by itself.
  let now = harness.context.clock.now().getTime();
  const clock = { now: () => new Date(now), advance: (ms) => (now += ms) };
  context = { ...harness.context, clock };
});
afterEach(async () => {
  await worker?.stop();
  await context.db.execute(sql`delete from pgboss.job`);
  await harness.control('PUT /faults/records', { mode: 'ok' });
  watchCall(context, STALLED)('answered');
  vi.resetAllMocks();
});
afterAll(() => harness.close());

const enqueue = (ids, share) =>
  context.jobs.enqueue(
    context.db,
    job,
    ids.map((id) => ({ id })),
    share,
  );
const started = () => job.run.mock.calls.map(([, { id }]) => id);
const hang = (_context, _data, { signal }) =>
  new Promise((_, reject) => signal.addEventListener('abort', reject));
const as = (id, kind = 'request') => ({ ...context, caller: { kind, id } });
const ask = (caller) =>
  sendToProvider(caller, 'records', { path: '/v1/collections', json: {}, party: STALLED });

function stall(callers) {
  const ends = callers.map((id) => watchCall(as(id), STALLED));
  context.clock.advance(13_000);
  for (const end of ends) end('failed');
}

/** Once a job that was queued later has started, the worker has passed over the earlier ones. */
async function letWorkerLook(id) {
  await enqueue([id], { party: `records:${id}` });
  await expect.poll(started).toContain(id);
}

test('a party that hangs fills its own share of one lane, and nothing else', async () => {
  job.run.mockImplementation(hang);
  await enqueue(Array(40).fill('hung'), { party: STALLED });
  await enqueue(Array(40).fill('renewal'), { party: HEALTHY, lane: 'background' });
  worker = startWorker(context);
  await expect.poll(started).toContain('renewal');
  await enqueue(['awaited'], { party: HEALTHY });
  await enqueue(['local']);
  await letWorkerLook('last');
  expect(started().sort()).toEqual(['awaited', 'hung', 'hung', 'last', 'local', 'renewal']);
});

test('a job moves to the share of the next party that it calls', async () => {
  job.run.mockImplementation(async (_context, _data, { isInShareOf }) =>
    isInShareOf(HEALTHY) ? undefined : { moveTo: HEALTHY },
  );
  await enqueue(['untagged']);
  worker = startWorker(context);
  await expect.poll(() => context.jobs.size('quick')).toBe(0);
  expect(job.run.mock.calls.map(([, , { number }]) => number)).toEqual([1, 1]);
});

test('the queue does not name the party', async () => {
  await enqueue(['a'], { party: 'mydata:kakaobank' });
  const { rows } = await context.db.execute(sql`select * from pgboss.job`);
  expect(JSON.stringify(rows)).not.toContain('kakaobank');
});

test('behind an open breaker jobs wait untried, and all run once a trial is answered', async () => {
  await harness.control('PUT /faults/records', { mode: 'down' });
  for (const id of FIVE) await ask(as(id));
  job.run.mockImplementation(async (own, { id }) => void (id === 'held' && (await ask(own))));
  await enqueue(Array(6).fill('held'), { party: STALLED });
  worker = startWorker(context);
  await letWorkerLook('other');
  expect(started()).toEqual(['other']);

  await harness.control('PUT /faults/records', { mode: 'ok' });
  context.clock.advance(2000);
  await expect.poll(() => context.jobs.size('quick')).toBe(0);
  expect(job.run.mock.calls.map(([, , { number }]) => number)).toEqual(Array(7).fill(1));
  expect(openBreakers(context)).toEqual([]);
});

test("neither one member's failures nor many members' refusals open a breaker", async () => {
  for (const id of FIVE) expect((await ask(as(id))).status).toBe(400);
  stall(Array(20).fill('a'));
  expect(openBreakers(context)).toEqual([]);
});

test('nor does one piece of work that is queued again and again', async () => {
  await harness.control('PUT /faults/records', { mode: 'down' });
  job.run.mockImplementation(async (own) => void (await ask(own)));
  await enqueue(Array(5).fill('one revocation'), { party: STALLED });
  worker = startWorker(context);
  await expect.poll(() => context.jobs.size('quick')).toBe(0);
  expect(openBreakers(context)).toEqual([]);
});

test('a request is spared a stalled party between trials, and a running job is not cut off', async () => {
  stall(FIVE);
  const trial = watchCall(as('f'), STALLED);
  await expect(ask(as('g'))).rejects.toMatchObject({ code: 'unreachable' });
  expect(isRefusedAtOnce(as('g', 'job'), STALLED)).toBe(false);
  expect(isRefusedAtOnce(as('g'), HEALTHY)).toBe(false);

  // The first trial still hangs, and the party has recovered.
  context.clock.advance(2000);
  await ask(as('g'));
  trial('failed');
  expect(openBreakers(context)).toEqual([]);
});

test('a party that fails quickly is still asked by every request', async () => {
  await harness.control('PUT /faults/records', { mode: 'down' });
  for (const id of [...FIVE, 'f']) expect((await ask(as(id))).status).toBe(503);
  expect(openBreakers(context)).toEqual([{ party: STALLED, isTrialDue: false }]);
});

test("many parties' jobs all start, but take few connections, and one member's take one", async () => {
  const holders = [];
  job.run.mockImplementation((own, { id }, attempt) =>
    withinLaneLimit(own, id, async () => {
      holders.push(id);
      if (!attempt.signal.aborted) await hang(own, { id }, attempt);
    }),
  );
  worker = startWorker(context);
  for (const [index, id] of ['a', ...FIVE].entries()) {
    await enqueue([id], { lane: 'background', party: `mydata:${index}` });
    await expect.poll(started).toHaveLength(index + 1);
  }
  await enqueue(['c'], { lane: 'bulk' });
  await expect.poll(() => holders).toContain('c');
  await enqueue(['d'], { lane: 'quick' });
  await expect.poll(() => holders).toEqual(['a', 'b', 'c', 'd']);
});
