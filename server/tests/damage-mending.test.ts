import { NEWCOMER } from '@csf/sandbox/mydata/organisations';
import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { TEST_PASSWORD } from '../testing/client';
import { startHarness } from '../testing/harness';
import { importSample, transactionsHeld } from '../testing/imports';
import { newCustomer } from '../testing/links';
import { flip, tablesNamed } from '../testing/whole/damage';
import { until } from '../testing/whole/until';

const AT = '2027-03-01T09:00:00+09:00';
const HELD = { accounts: [{ opening: 1_000, entries: [{ amount: 500, at: AT }] }] };

let harness;
beforeAll(async () => {
  harness = await startHarness();
});
afterAll(() => harness.close());

async function linked(holdings = HELD, institutionId) {
  const customer = await newCustomer(harness, holdings, institutionId);
  await customer.link();
  await customer.member.call('POST /credit/refresh');
  await harness.runJobs();
  return customer;
}

async function syncAgain(customer) {
  harness.advance(10 * 60_000);
  await customer.sync();
  await harness.runJobs();
}

test('a new check and a sync mend what they wrote', async () => {
  const customer = await linked();
  const { member } = customer;
  const before = await member.call('GET /home');
  for (const table of ['credit_files', 'loan_reports', 'ledger_holdings', 'summaries'])
    await flip(harness, member, table);
  expect((await member.call('GET /home')).assets).toMatchObject({
    staleLinkCount: 1,
    loanCoverage: 'partial',
    freshness: { gaps: [{ kind: 'unread' }] },
  });

  harness.advance(10 * 60_000);
  await member.call('POST /credit/refresh');
  await customer.sync();
  await harness.runJobs();
  const logged = tablesNamed(harness, member).length;
  const after = await member.call('GET /home');
  expect(after.credit.latest.score).toBe(before.credit.latest.score);
  expect(after.assets).toMatchObject({
    deposit: 1_500,
    loan: before.assets.loan,
    staleLinkCount: 0,
    freshness: { gaps: [] },
  });
  await member.call('GET /accounts');
  expect(tablesNamed(harness, member)).toHaveLength(logged);
});

test.each(['links', 'link_grants'])(
  'damage in %s expires the link, and reconnecting mends it',
  async (table) => {
    const customer = await linked();
    const { member } = customer;
    await flip(harness, member, table);
    expect((await customer.sync()).status).toBe('expired');
    expect((await member.call('GET /home')).assets).toMatchObject({
      deposit: 1_500,
      freshness: { gaps: [{ kind: 'expired' }] },
    });
    await customer.link();
    await syncAgain(customer);
    expect((await customer.detail()).status).toBe('active');
  },
);

test('a damaged link to an institution that only the portal lists is still named', async () => {
  const customer = await linked(HELD, NEWCOMER.id);
  await flip(harness, customer.member, 'links');
  expect(await customer.detail()).toMatchObject({ status: 'expired', institution: NEWCOMER });
  await customer.unlink();
  await harness.runJobs();
  expect(await customer.liveTokens()).toBe(0);
});

test('a damaged asset keeps its history through a failed sync, and a good one mends it', async () => {
  const customer = await linked();
  const totals = async () => (await customer.member.call('GET /home')).assets;
  await flip(harness, customer.member, 'holdings');
  await harness.control('PUT /faults/mydata', { mode: 'down' });
  await syncAgain(customer).finally(() => harness.control('PUT /faults/mydata', { mode: 'ok' }));
  expect(await transactionsHeld(customer.member)).toHaveLength(1);
  expect((await totals()).freshness.gaps).toContainEqual(
    expect.objectContaining({ kind: 'unread' }),
  );

  await syncAgain(customer);
  expect(await totals()).toMatchObject({ deposit: 1_500, freshness: { gaps: [] } });
});

test('history, search and spending say that a day is lost, until a sync has read it again', async () => {
  const days = ['2026-10-05', '2026-11-05', '2026-11-06', '2027-02-20'];
  const rows = days.map((day) => ({ amount: 1_000, at: `${day}T09:00:00+09:00` }));
  const customer = await linked({ accounts: [{ entries: rows }], cards: [{ purchases: rows }] });
  const { member } = customer;
  const { id: linkId, accounts } = await customer.detail();
  const read = async (month) => {
    const query = { month };
    const pages = [
      await member.call('GET /accounts/:id/transactions', {
        params: { id: accounts[0].id },
        query,
      }),
      await member.call('GET /transactions', { query: { from: `${month}-01`, to: `${month}-28` } }),
      await member.call('GET /cards/transactions', { query }),
    ];
    return {
      counts: pages.map(({ items }) => items.length),
      gaps: pages.map(({ gaps }) => gaps?.[0]),
      spending: (await member.call('GET /cards', { query })).coverage,
      flows: (await member.call('GET /transactions/month', { query })).current.coverage,
    };
  };
  const [october, november] = [await read('2026-10'), await read('2026-11')];
  expect(november).toMatchObject({ counts: [2, 4, 2], spending: 'complete', flows: 'complete' });

  await flip(harness, member, 'history_days', sql`day = '2026-11-05'`);
  expect(await read('2026-11')).toEqual({
    counts: [1, 2, 1],
    gaps: Array(3).fill({ kind: 'missing_rows', linkId, institutionId: 'kakaobank' }),
    spending: 'partial',
    flows: 'partial',
  });
  expect(await read('2026-10')).toEqual(october);

  await syncAgain(customer);
  expect(await read('2026-11')).toEqual(november);
  expect((await customer.detail()).cards[0].history.transactionCount).toBe(4);
});

test("a file's lost day ends no page early, and importing again fills it", async () => {
  const member = await harness.newMember();
  const { accounts } = await importSample(member, 'kbank.xlsx');
  const params = { id: accounts[0].id };
  const firstPage = () =>
    member.call('GET /accounts/:id/transactions', { params, query: { limit: 1 } });
  const before = await transactionsHeld(member);
  await flip(harness, member, 'history_days', sql`day = ${before[0].id.slice(0, 10)}`);
  expect(await firstPage()).toMatchObject({
    items: [{}],
    nextCursor: expect.any(String),
    gaps: [{ kind: 'missing_rows', linkId: null }],
  });

  await importSample(member, 'kbank.xlsx');
  expect(await transactionsHeld(member)).toEqual(before);
  expect((await firstPage()).gaps).toBeUndefined();
});

test('a lost record is told by a notice', async () => {
  const member = await harness.newMember();
  await member.call('POST /valuations', { body: { plate: '123가4567' } });
  await flip(harness, member, 'valuations');
  expect((await member.call('GET /valuations')).items).toEqual([]);
  const { notices } = await until(
    () => member.call('GET /home'),
    (home) => home.notices.length > 0,
  );
  expect(notices).toMatchObject([{ kind: 'record_damaged' }]);
});

test('a damaged request for a report gives way to a new one', async () => {
  const member = await harness.newMember();
  await member.call('POST /reports');
  await flip(harness, member, 'reports');
  const { id } = await member.call('POST /reports');
  expect((await member.call('GET /reports')).items).toMatchObject([{ id }]);
});

test('a damaged profile lets no new device in, and is not written over', async () => {
  const member = await harness.newMember();
  const { email } = member.credentials;
  await flip(harness, member, 'members');
  const body = { email, password: TEST_PASSWORD };
  expect((await harness.stranger.send('POST /auth/sign-in', { body })).body.code).toBe(
    'profile_damaged',
  );
  const change = { body: { ...body, email: `new.${email}` } };
  expect((await member.send('POST /auth/email', change)).status).not.toBe(200);
  await harness.stranger.call('POST /auth/sign-in', { body: member.credentials });

  await flip(harness, member, 'members');
  expect(await member.call('GET /me')).toMatchObject({ email, phone: member.person.phone });
});

test('a text that waited when its member’s key was damaged is given up', async () => {
  const member = await harness.newMember();
  await harness.runJobs();
  const body = { email: `new.${member.credentials.email}`, password: TEST_PASSWORD };
  await member.call('POST /auth/email', { body });
  const jobsLeft = async () =>
    (
      await harness.context.db.execute(
        sql`select 1 from pgboss.job where data::text like ${`%${member.id}%`} and state < 'completed'`,
      )
    ).rows.length;
  expect(await jobsLeft()).toBe(1);

  await flip(harness, member, 'members.wrapped_key');
  harness.context.keys.forget(member.id);
  await harness.runJobs(20);
  expect(await jobsLeft()).toBe(0);
});

test('a member whose key is damaged is shown nothing, and can still leave', async () => {
  const { member } = await linked();
  await flip(harness, member, 'members.wrapped_key');
  harness.context.keys.forget(member.id);
  for (const route of ['GET /home', 'GET /accounts', 'POST /credit/refresh'])
    expect((await member.send(route)).status, route).toBeGreaterThanOrEqual(400);
  const body = { email: member.credentials.email, password: TEST_PASSWORD };
  expect((await harness.stranger.send('POST /auth/sign-in', { body })).status).not.toBe(200);

  harness.advance(60 * 60_000);
  member.session = await harness.stranger.call('POST /auth/refresh', { body: member.session });
  expect(await member.call('DELETE /me')).toEqual({ ok: true });
  expect(tablesNamed(harness, member)).toContain('members.wrapped_key');
  expect((await harness.stranger.send('POST /auth/sign-in', { body })).body.code).toBe(
    'wrong_credentials',
  );
});
