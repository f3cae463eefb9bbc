import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { routeSpecs } from '../src/platform/http/api-routes';
import { startHarness } from '../testing/harness';
import { restoreReleased } from '../testing/released/restore';
import { unzip } from '../testing/unzip';
import { flip, sealedColumns, tablesNamed } from '../testing/whole/damage';
import { fullMember } from '../testing/whole/full-member';
import { samplesFor } from '../testing/whole/samples';
import { declaredTables } from '../testing/whole/tables';

/** Only a write or a sync opens these, or else a full member has nothing sealed there. */
const NEVER_READ = [
  'ledger_accounts',
  'challenges',
  'holdings',
  'idempotent_replies',
  'link_grants',
  'raise_records',
];
const COLUMNS = await sealedColumns();
const WITHDRAWN = { required_terms: false, credit_query: false, mydata: false };

/** Gives the means to put the database back as it is now, which costs less than another member. */
async function keepCopy({ connection }) {
  const tables = [...(await declaredTables()).keys()];
  const each = (statement) => tables.map(statement).join(';');
  await connection.executeSql(
    `create schema kept; ${each((name) => `create table kept.${name} as table ${name}`)}`,
  );
  return () =>
    connection.executeSql(`
      set local session_replication_role = replica;
      delete from pgboss.job;
      ${each((name) => `delete from ${name}`)};
      ${each((name) => `insert into ${name} overriding system value table kept.${name}`)}`);
}

async function unlinkWithdrawAndLeave(member) {
  const [first] = (await member.call('GET /links')).items;
  await member.call('DELETE /links/:id', { params: { id: first.id } });
  await member.call('GET /home');
  await member.call('PUT /consents', { body: WITHDRAWN });
  expect(await member.call('DELETE /me')).toEqual({ ok: true });
}

describe("a full member's", () => {
  let harness;
  let member;
  let reads;
  let putBack;
  beforeAll(async () => {
    const settings = { MEMBER_REQUESTS_PER_MINUTE: '1000000' };
    harness = await startHarness({ settings });
    const full = await harness.withWorker(async () =>
      fullMember(harness, await harness.newAgent()),
    );
    reads = Object.entries(samplesFor(full)).filter(
      ([route]) => route.startsWith('GET') && routeSpecs[route].access !== 'agent',
    );
    member = full.member;
    for (const [route, request] of reads) await member.send(route, request);
    putBack = await keepCopy(harness);
  });
  afterAll(() => harness.close());

  test.each(COLUMNS)('damaged %s breaks no read, and stops nobody from leaving', async (column) => {
    const [table] = column.split('.');
    await putBack();
    harness.logs.length = 0;
    const isFlipped = (await flip(harness, member, column)) > 0;
    // Otherwise Home would not open the rows behind it.
    if (table !== 'summaries') await harness.context.db.execute(sql`delete from summaries`);

    const failed = [];
    for (const [route, request] of reads)
      if ((await member.send(route, request)).status === 500) failed.push(route);
    expect(failed).toEqual([]);
    await member.call('GET /home');
    if (!NEVER_READ.includes(table)) {
      expect(isFlipped).toBe(true);
      expect(tablesNamed(harness, member)).toContain(table);
    }
    await unlinkWithdrawAndLeave(member);
  });

  test('export lists what it lacks', async () => {
    await putBack();
    await flip(harness, member, 'valuations');
    const files = await unzip(await member.call('GET /export'));
    expect(JSON.parse(files['data.json']).valuations).toEqual([]);
    expect(files['unreadable.txt']).toMatch(
      /^These records are damaged.*\nvaluations [\w-]{36}\n$/,
    );
  });
});

describe("a first-release member's", () => {
  let restored;
  let putBack;
  beforeAll(async () => {
    restored = await restoreReleased();
    putBack = await keepCopy(restored.harness);
  });
  afterAll(() => restored.close());

  test.each([
    'members',
    'summaries',
    'snapshots',
    'links',
    'link_grants',
    'holdings',
    'history_days',
    'card_targets',
    'raise_requests',
    'raise_files',
  ])('damaged %s stops neither the upgrade nor leaving', async (table) => {
    const member = restored.member('full');
    await putBack();
    expect(await flip(restored.harness, member, table)).toBeGreaterThan(0);
    const { assets } = await member.call('GET /home');
    if (table === 'holdings') expect(assets.freshness.gaps).toMatchObject([{ kind: 'unread' }]);
    await member.call('GET /export');
    expect(tablesNamed(restored.harness, member)).toContain(table);
    await unlinkWithdrawAndLeave(member);
  });
});
