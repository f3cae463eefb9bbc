import { execSync } from 'node:child_process';
import { once } from 'node:events';
import { mkdtempSync, readFileSync, rmSync } from 'node:fs';
import { request } from 'node:http';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { afterAll, beforeAll, expect, onTestFinished, test, vi } from 'vitest';
import { findPrograms, startPostgres } from '../../scripts/postgres';
import { grantRowAccess, migrate } from '../src/platform/db/migrate';
import { connectPostgres } from '../src/platform/db/postgres';
import { createLog } from '../src/platform/log';
import { runSql } from '../testing/database';
import { startHarness } from '../testing/harness';
import { sampleUpload } from '../testing/imports';
import { withChanged } from '../testing/with-changed';

let postgres;
beforeAll(async () => {
  postgres = await startPostgres();
});
afterAll(() => postgres.stop());

function signal(pids, name) {
  for (const pid of pids) process.kill(pid, name);
}

/** Sends an upload's headers and waits for its admission. What it gives sends the body. */
async function admittedUpload({ url, context }, { session }) {
  const headers = {
    authorization: `Bearer ${session.accessToken}`,
    'content-type': 'application/json',
  };
  const opening = vi.spyOn(context.keys, 'vaultOf');
  const upload = request(`${url}/api/v1/imports`, { method: 'POST', headers });
  upload.flushHeaders();
  await vi.waitFor(() => expect(opening).toHaveBeenCalled(), 30_000);
  return async () => {
    const [reply] = await once(upload.end(JSON.stringify(sampleUpload('kbank.xlsx'))), 'response');
    return reply.resume().statusCode;
  };
}

test('a frozen PostgreSQL gives 503, saves nothing, and serves again once thawed', async () => {
  const harness = await startHarness({ databaseUrl: postgres.url });
  onTestFinished(() => harness.close());
  const member = await harness.newMember();
  const ready = async () => (await fetch(`${harness.url}/ready`)).status;
  // Each request below then finds an open connection, on which no timeout of the pool applies.
  await Promise.all(
    Array.from({ length: 6 }, () => harness.connection.executeSql('select pg_sleep(0.05)')),
  );
  const rows = await runSql(
    postgres.url,
    `select split_part(pg_read_file('postmaster.pid'), E'\\n', 1)::int as pid
     union all select pid from pg_stat_activity where starts_with(datname, 'test_') and backend_type = 'client backend'`,
  );
  const pids = rows.map(({ pid }) => pid);

  const brief = { REQUEST_DEADLINE_MS: 4000 };
  const statuses = await withChanged(harness.context.settings, brief, async () => {
    const finishUpload = await admittedUpload(harness, member);
    signal(pids, 'SIGSTOP');
    return Promise.all([
      ready(),
      finishUpload(),
      member.send('GET /home').then(({ status }) => status),
      member.send('PUT /consents', { body: { marketing: true } }).then(({ status }) => status),
    ]).finally(() => signal(pids, 'SIGCONT'));
  });

  expect(statuses).toEqual([503, 503, 503, 503]);
  await expect.poll(ready).toBe(200);
  await member.call('PUT /consents', { body: {} });
  expect((await member.call('GET /me')).consents.marketing).toBe(false);
  expect((await member.call('GET /imports')).items).toEqual([]);
});

test("the manual's commands back up and restore", async () => {
  const manual = readFileSync(new URL('../../docs/operating.md', import.meta.url), 'utf8');
  const cwd = mkdtempSync(join(tmpdir(), 'csf-backup-'));
  onTestFinished(() => rmSync(cwd, { recursive: true }));
  const env = { PATH: findPrograms(), PGPORT: new URL(postgres.url).port };
  const runFromManual = (program) =>
    execSync(
      manual.split('\n').find((line) => line.startsWith(`${program} `)),
      { cwd, env },
    );
  const as = (username) => Object.assign(new URL(postgres.url), { username, pathname: 'csf' }).href;

  await runSql(postgres.url, 'create role csf_owner login; create role csf_app login');
  await runSql(postgres.url, 'create database csf owner csf_owner');
  const owner = connectPostgres({ connectionString: as('csf_owner') }, createLog('silent'));
  await migrate(owner);
  await grantRowAccess(owner.db, 'csf_app');
  await owner.close();
  await runSql(
    as('csf_app'),
    "insert into counters (key_hash, count, expires_at) values ('k', 7, now())",
  );

  runFromManual('pg_dump');
  await runSql(postgres.url, 'drop database csf with (force)');
  await runSql(postgres.url, 'create database csf owner csf_owner');
  runFromManual('psql');
  expect(await runSql(as('csf_app'), 'select count from counters')).toEqual([{ count: 7 }]);
});
