import { afterAll, beforeAll, expect, test } from 'vitest';
import { startHarness } from '../testing/harness';
import { startRaise } from '../testing/raise/helpers';
import { dumpTables, readableIn } from '../testing/whole/dump';
import { fullMember } from '../testing/whole/full-member';
import { secretsOf } from '../testing/whole/secrets';

/** Every other table is a member's, so a new table fails here until the full member has a row in it. */
const NOBODYS_TABLES = ['counters', 'link_revocations', 'products', 'receipts', 'service_keys'];
// A code is gone once it is confirmed; the unverified account below has one.
const UNVERIFIED_TABLES = ['challenges'];

let harness;
let agent;
beforeAll(async () => {
  harness = await startHarness({ worker: true });
  agent = await harness.newAgent();
});
afterAll(() => harness.close());

async function tablesHolding(ids) {
  const dump = Object.entries(await dumpTables(harness.context.db));
  const holding = dump.filter(([, rows]) => rows.some((row) => ids.some((id) => row.includes(id))));
  return holding.map(([name]) => name);
}

test('neither the database, the job queue nor the log shows anything of a person', async () => {
  const full = await fullMember(harness, agent);
  await harness.control('PUT /faults/records', { mode: 'down' });
  await startRaise(harness, full.member, ['income']);
  await harness.control('PUT /faults/valuation', { mode: 'down' });
  await full.member.send('GET /addresses', { query: { q: '마포대로' } });
  await harness.control('PUT /faults/valuation', { mode: 'ok' });

  const secrets = [...(await secretsOf(full)), '마포대로', encodeURIComponent('마포대로')];
  const dump = await dumpTables(harness.context.db);
  await harness.control('PUT /faults/records', { mode: 'ok' });
  expect(dump['pgboss.job']).not.toEqual([]);
  expect(readableIn(Object.values(dump).flat().join('\n'), secrets)).toEqual([]);
  expect(readableIn(harness.logs.join(''), secrets)).toEqual([]);
});

test('deleting an account leaves nothing of it in any table or job, and revokes its links', async () => {
  const [{ member, ids }, bystander] = await Promise.all([
    fullMember(harness, agent),
    fullMember(harness, agent),
  ]);
  const liveTokens = async () =>
    (await harness.control(`GET /mydata/tokens?phone=${member.person.phone}`)).items;
  const allTables = Object.keys(await dumpTables(harness.context.db)).filter((name) =>
    name.startsWith('public.'),
  );
  const membersTables = allTables.filter(
    (name) => ![...NOBODYS_TABLES, ...UNVERIFIED_TABLES].includes(name.slice('public.'.length)),
  );
  expect(await liveTokens()).not.toEqual([]);

  // With the bureau down, a raise stays in progress and holds its raw records.
  await harness.control('PUT /faults/bureau', { mode: 'down' });
  await harness.control('PUT /faults/mydata', { mode: 'down' });
  const inProgress = await startRaise(harness, member, ['income']);
  await expect
    .poll(() => tablesHolding([member.id]))
    .toEqual(expect.arrayContaining([...membersTables, 'pgboss.job']));
  const bystandersTables = await tablesHolding([bystander.member.id]);
  await member.call('DELETE /me');

  expect((await member.send('GET /me')).status).toBe(401);
  expect((await harness.stranger.send('POST /auth/refresh', { body: member.session })).status).toBe(
    401,
  );
  expect(await tablesHolding([member.id, inProgress.id, ...Object.values(ids)])).toEqual([]);
  expect(await tablesHolding([bystander.member.id])).toEqual(bystandersTables);

  await harness.control('PUT /faults/bureau', { mode: 'ok' });
  await harness.control('PUT /faults/mydata', { mode: 'ok' });
  await expect
    .poll(
      async () => {
        harness.advance(60 * 60_000);
        await harness.runSweeps();
        return (await dumpTables(harness.context.db))['public.link_revocations'];
      },
      { interval: 500 },
    )
    .toEqual([]);
  expect(await liveTokens()).toEqual([]);

  const again = await harness.newMember({ person: member.person });
  expect(await again.call('GET /home')).toMatchObject({
    credit: { latest: null },
    assets: null,
    notices: [],
  });
});

test('so does deleting an account that is still waiting for its code', async () => {
  const account = await harness.newAccount();
  await account.call('POST /auth/verify/start', { body: await harness.newPerson() });
  const { id } = account.session.user;
  expect(await tablesHolding([id])).toContain('public.challenges');
  await account.call('DELETE /me');
  expect(await tablesHolding([id])).toEqual([]);
});
