import { execFileSync } from 'node:child_process';
import { join } from 'node:path';
import pg from 'pg';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { findPrograms } from '../../scripts/postgres';
import { TestClient } from '../testing/client';
import { runSql } from '../testing/database';
import { startCluster } from '../testing/whole/cluster';
import { readableIn } from '../testing/whole/dump';
import { fullMember } from '../testing/whole/full-member';
import { secretsOf } from '../testing/whole/secrets';
import { until } from '../testing/whole/until';

// Each test starts several processes.
vi.setConfig({ testTimeout: 400_000, hookTimeout: 400_000 });

const OTHER_KEY = Buffer.alloc(32, 'another key').toString('base64');

let cluster;
let apis;
let workers;
let full;
beforeAll(async () => {
  cluster = await startCluster();
  const [first, second, ...rest] = await Promise.all(
    ['serve', 'serve', 'worker', 'worker'].map((role) => cluster.start(role)),
  );
  [apis, workers] = [[first, second], rest];
  full = await fullMember(cluster.through(first), await cluster.newAgent(second));
});
afterAll(() => cluster.close());

const on = (api, { session }) => new TestClient(api.url, session);

test('two API processes share sessions', async () => {
  const member = await cluster.through(apis[0]).newMember();
  expect((await on(apis[1], member).call('GET /me')).id).toBe(member.id);
  await on(apis[1], member).call('POST /auth/sign-out');
  expect((await on(apis[0], member).send('GET /me')).status).toBe(401);
});

test('`sessions end` holds at once in both', async () => {
  const member = await cluster.through(apis[0]).newMember();
  for (const api of apis) await on(api, member).call('GET /me');
  await cluster.mustRun(['sessions', 'end', member.person.phone]);
  for (const api of apis) expect((await on(api, member).send('GET /me')).status).toBe(401);
});

test('they share the lock on wrong codes', async () => {
  const system = cluster.through(apis[0]);
  const [account, person] = [await system.newAccount(), await system.newPerson()];
  await account.call('POST /auth/verify/start', { body: person });
  const code = (await system.lastCode(person.phone)) === '000000' ? '000001' : '000000';
  const guess = (_, index) =>
    on(apis[index % 2], account).send('POST /auth/verify/confirm', { body: { code } });
  const replies = await Promise.all(Array.from({ length: 20 }, guess));
  expect(replies.flatMap(({ body }) => body.triesLeft ?? []).sort()).toEqual([1, 2, 3, 4]);
});

test('they share Idempotency-Keys', async () => {
  const member = await cluster.through(apis[0]).newMember();
  await Promise.all(
    apis.map((api) =>
      on(api, member).call('POST /credit/refresh', {}, { 'idempotency-key': 'one' }),
    ),
  );
  expect((await member.call('GET /credit')).snapshots).toHaveLength(1);
});

test("they share a member's 600 requests a minute", async () => {
  const account = await cluster.through(apis[0]).newAccount();
  const servedByMinute = new Map();
  let refusal;
  for (let index = 0; !refusal && index < 20_000; index += 1) {
    const minute = Math.floor(Date.now() / 60_000);
    const reply = await on(apis[index % 2], account).send('GET /me');
    if (reply.status === 429) refusal = reply.body;
    else servedByMinute.set(minute, (servedByMinute.get(minute) ?? 0) + 1);
  }
  expect(refusal.code).toBe('rate_limited');
  // Each process reports in twenties, and hears of the other's at its next report.
  expect(Math.max(...servedByMinute.values())).toBeLessThanOrEqual(660);
});

test.each([
  'create table mine (id int)',
  'alter table members add column note text',
  'drop table snapshots',
  'truncate sessions cascade',
  'create table pgboss.mine (id int)',
  'delete from drizzle.__drizzle_migrations',
])("the application's role cannot: %s", async (statement) => {
  await expect(runSql(cluster.databaseUrl('csf_app'), statement)).rejects.toMatchObject({
    code: '42501',
  });
});

test('requests, jobs and providers are measured, on a port of their own', async () => {
  const scrape = async ({ metricsUrl }) => (await fetch(metricsUrl)).text();
  expect(await scrape(apis[0])).toMatch(
    /csf_request_seconds_count\{route="POST \/api\/v1\/credit\/refresh",status="200"\} \d/,
  );
  expect(await scrape(apis[0])).toMatch(
    /csf_provider_seconds_count\{provider="bureau",outcome="200"\} \d/,
  );
  expect((await Promise.all(workers.map(scrape))).join()).toMatch(
    /csf_job_seconds_count\{job="[^"]+",outcome="done"\} \d/,
  );
  expect((await fetch(`${apis[0].url}/metrics`)).status).toBe(404);
});

test.each([
  [
    'a wrong master key',
    { MASTER_KEY: OTHER_KEY },
    'The master key is not the one that sealed this database.',
  ],
  ['a missing address', { IDENTITY_URL: '' }, 'Check these settings:\n  IDENTITY_URL is missing'],
  [
    'a sandbox outside staging',
    { STAGING: '' },
    expect.stringMatching(/^These providers are sandboxes: identity, bureau,/),
  ],
])('serve refuses to start with %s', async (_name, settings, output) => {
  expect(await cluster.run(['serve'], settings)).toEqual({ exitCode: 1, output });
});

test('serve refuses a database that has not been migrated', async () => {
  expect(await cluster.run(['serve'], { DATABASE_URL: cluster.postgres.url })).toEqual({
    exitCode: 1,
    output: 'The database needs `credit-score-finance migrate` first.',
  });
});

test('a dump reveals nothing, and restores into a working system with the key', async () => {
  const program = (name, args, input) =>
    execFileSync(join(findPrograms(), name), args, { input, encoding: 'utf8', maxBuffer: 2 ** 30 });
  const dump = program('pg_dump', [cluster.databaseUrl('csf_owner')]);
  expect(dump).toContain(full.member.id);
  expect(readableIn(dump, await secretsOf(full))).toEqual([]);

  await runSql(cluster.postgres.url, 'create database restored owner csf_owner');
  program(
    'psql',
    ['--quiet', '--set=ON_ERROR_STOP=1', cluster.databaseUrl('csf_owner', 'restored')],
    dump,
  );
  const settings = { DATABASE_URL: cluster.databaseUrl('csf_app', 'restored') };
  const api = await cluster.start('serve', settings);
  const restored = new TestClient(api.url, undefined, full.member.credentials);
  for (const route of ['GET /credit', 'GET /accounts', 'GET /inquiries']) {
    expect(await restored.call(route)).toEqual(await full.member.call(route));
  }
  expect((await restored.call('POST /credit/refresh')).status).toBe('scored');
  expect((await restored.call('POST /links/sync')).items).toMatchObject([{ syncing: true }]);
  await api.process().stop();
});

test("a member's lock held by a frozen process fails their writes, and nobody else's", async () => {
  const stuck = await cluster.through(apis[0]).newMember();
  const frozen = new pg.Client(cluster.databaseUrl('csf_app'));
  await frozen.connect();
  await frozen.query(`begin; select 1 from members where id = '${stuck.id}' for no key update`);
  const writes = Array.from({ length: 10 }, () =>
    stuck.send('PUT /consents', { body: { marketing: true } }),
  );
  expect((await full.member.send('GET /home')).status).toBe(200);
  expect((await Promise.all(writes)).map(({ body }) => body.code)).toEqual(
    Array(10).fill('timeout'),
  );
  await frozen.end();
});

test('service resumes by itself after PostgreSQL crashes', async () => {
  const before = await full.member.call('GET /credit');
  await cluster.postgres.crash();
  for (const api of apis)
    expect(await until(() => on(api, full.member).call('GET /credit'))).toEqual(before);
});

test('keys rotate while serving, once every process holds the next key, and past a damaged one', async () => {
  const next = { NEXT_MASTER_KEY: OTHER_KEY };
  expect(await cluster.run(['keys', 'rotate'], next)).toMatchObject({
    exitCode: 1,
    output: expect.stringContaining('lacks NEXT_MASTER_KEY'),
  });
  await Promise.all([...apis, ...workers].map((service) => service.restart('SIGTERM', next)));

  const damaged = await cluster.through(apis[0]).newMember();
  const flipKey = () =>
    runSql(
      cluster.databaseUrl('csf_app'),
      `update members set wrapped_key = set_byte(wrapped_key, 20, get_byte(wrapped_key, 20) # 1) where id = '${damaged.id}'`,
    );
  await flipKey();

  const before = await full.member.call('GET /credit');
  const newcomers = [];
  let rotation;
  void cluster.run(['keys', 'rotate'], next).then((result) => (rotation = result));
  while (!rotation) {
    newcomers.push(await cluster.through(apis[newcomers.length % 2]).newMember());
    expect(await full.member.call('GET /credit')).toEqual(before);
  }
  expect(rotation).toEqual({
    exitCode: 1,
    output: expect.stringMatching(
      new RegExp(`^The wrapped_key .*\n  ${damaged.id}\nEvery other key .*$`),
    ),
  });
  const unmoved = await runSql(
    cluster.databaseUrl('csf_app'),
    'select id from members, service_keys where substr(members.wrapped_key, 1, 4) <> substr(service_keys.wrapped_key, 1, 4)',
  );
  expect(unmoved).toEqual([{ id: damaged.id }]);
  await flipKey();
  expect((await cluster.run(['keys', 'rotate'], next)).exitCode).toBe(0);

  await apis[0].restart('SIGTERM', { MASTER_KEY: OTHER_KEY });
  expect(await full.member.call('GET /credit')).toEqual(before);
  for (const newcomer of [damaged, ...newcomers]) {
    expect((await on(apis[0], newcomer).call('GET /me')).phone).toBe(newcomer.person.phone);
  }
  expect((await cluster.run(['serve'])).output).toBe(
    'The master key is not the one that sealed this database.',
  );
});
