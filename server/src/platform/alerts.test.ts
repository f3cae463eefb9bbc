import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startHarness } from '../../testing/harness';
import { startWorker } from './jobs/worker';

const job = {
  name: 'test.write',
  run: ({ db }) => db.execute(sql`update members set is_agent = true`),
};

let harness;
beforeAll(async () => {
  harness = await startHarness({ features: [{ jobs: [job] }] });
});
afterAll(() => harness.close());

const alertsOf = (code) =>
  harness.logs
    .filter((line) => line.includes(`"code":"${code}"`))
    .map((line) => JSON.parse(line))
    .filter(({ level }) => level === 50)
    .map(({ msg }) => msg);

test('a job table that cannot be read alerts', async () => {
  const { context, connection } = harness;
  await connection.executeSql('alter table pgboss.job rename to elsewhere');
  await expect(context.jobs.claim('quick', 1)).rejects.toMatchObject({ cause: { code: '42P01' } });
  await startWorker(context).stop();
  await connection.executeSql('alter table pgboss.elsewhere rename to job');
  expect(alertsOf('42P01')).toContain('worker step failed');
});

test('a full disk alerts, from a request and from a job', async () => {
  const { context, connection } = harness;
  const member = await harness.newMember();
  await context.jobs.enqueue(context.db, job, {});
  await connection.executeSql(`
    create function no_space() returns trigger language plpgsql as 'begin raise disk_full; end';
    create trigger no_space before update on members execute function no_space()`);
  expect((await member.send('PUT /consents', { body: { marketing: true } })).status).toBe(503);
  await harness.stepJobs();
  expect(alertsOf('53100')).toEqual(expect.arrayContaining(['request failed', 'job failed']));

  const ready = async () => (await fetch(`${harness.url}/ready`)).json();
  expect(await ready()).toEqual({ status: 'disk_full' });
  harness.advance(5 * 60_000);
  expect(await ready()).toEqual({ status: 'ready' });
});
