import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, beforeEach, expect, test, vi } from 'vitest';
import { startHarness } from '../../../testing/harness';
import { runDueSweeps } from './sweeps';
import { startWorker } from './worker';

const job = { name: 'test.job', attempts: 3, run: vi.fn(), giveUp: vi.fn() };
const sweep = { name: 'test.sweep', everyMinutes: 5, run: vi.fn() };

let harness;
let context;
beforeAll(async () => {
  harness = await startHarness({ features: [{ jobs: [job], sweeps: [sweep] }] });
  context = harness.context;
});
beforeEach(() => vi.resetAllMocks());
afterAll(() => harness.close());

const enqueue = (data) => context.db.transaction((tx) => context.jobs.enqueue(tx, job, data));
const attemptNumbers = () => job.run.mock.calls.map(([, , attempt]) => attempt.number);

test('a job exists only if its transaction commits', async () => {
  const rolledBack = context.db.transaction(async (tx) => {
    await context.jobs.enqueue(tx, job, { id: 'lost' });
    throw new Error('rolled back');
  });
  await expect(rolledBack).rejects.toThrow('rolled back');
  await enqueue({ id: 'kept' });
  await harness.runJobs();
  expect(job.run.mock.calls.map(([, data]) => data)).toEqual([{ id: 'kept' }]);
  expect((await context.db.execute(sql`select id from pgboss.job`)).rows).toEqual([]);
});

test('a failing job is retried, then gives up once', async () => {
  job.run.mockRejectedValue(new Error('down'));
  await enqueue({});
  await harness.runJobs();
  expect(attemptNumbers()).toEqual([1, 2, 3]);
  expect(job.giveUp).toHaveBeenCalledOnce();
});

test('a job that asks to run again starts with no failures', async () => {
  job.run.mockRejectedValueOnce(new Error('down')).mockResolvedValueOnce({ againInSeconds: 60 });
  await enqueue({});
  await harness.runJobs();
  expect(attemptNumbers()).toEqual([1, 2, 1]);
});

test("a silent worker's job returns, and a living worker's does not", async () => {
  await enqueue([{ id: 'a' }, { id: 'b' }]);
  const [living, silent] = await harness.claimAll('quick');
  await context.db.execute(sql`update pgboss.job set started_on = now() - interval '1 minute'`);
  await context.jobs.renewLeases([living]);
  await context.jobs.reclaim(20);
  await harness.runJobs();
  expect(job.run.mock.calls.map(([, data]) => data)).toEqual([silent.data]);
  await context.jobs.finish(living);
});

test('a job cut short by a shutdown runs again without losing an attempt', async () => {
  job.run.mockImplementationOnce(
    (_context, _data, { signal }) =>
      new Promise((_, reject) => signal.addEventListener('abort', reject)),
  );
  const worker = startWorker(context);
  await enqueue({});
  await expect.poll(attemptNumbers).toEqual([1]);
  await worker.stop();
  await harness.runJobs();
  expect(attemptNumbers()).toEqual([1, 1]);
});

test('of several workers, one runs a sweep in each period', async () => {
  harness.advance(5 * 60_000);
  await Promise.all([runDueSweeps(context), runDueSweeps(context)]);
  expect(sweep.run).toHaveBeenCalledTimes(1);
  harness.advance(5 * 60_000);
  await runDueSweeps(context);
  expect(sweep.run).toHaveBeenCalledTimes(2);
});

test('a job whose worker dies every time gives up in the end', async () => {
  await enqueue({});
  for (let death = 0; death < 8; death += 1) {
    await harness.claimAll('quick');
    await context.jobs.reclaim(0);
  }
  await harness.runJobs();
  expect(job.run).not.toHaveBeenCalled();
  expect(job.giveUp).toHaveBeenCalledOnce();
});
