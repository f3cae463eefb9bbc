import { sql } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startHarness } from '../testing/harness';
import { Customer, newCustomer } from '../testing/links';

const AT = '2027-03-01T09:00:00+09:00';
const HELD = { accounts: [{ opening: 1_000, entries: [{ amount: 500, at: AT }] }] };

let harness;
beforeAll(async () => {
  harness = await startHarness();
});
afterAll(() => harness.close());

async function flip({ id }, table) {
  const { rows } = await harness.context.db.execute(sql`
    update ${sql.identifier(table)} set sealed = set_byte(sealed, 14, get_byte(sealed, 14) # 1)
    where member_id = ${id} returning 1`);
  expect(rows).not.toEqual([]);
}

async function linked() {
  const customer = await newCustomer(harness, HELD);
  await customer.link();
  await customer.member.call('POST /credit/refresh');
  await harness.runJobs();
  return customer;
}

const logsOf = ({ id }) =>
  harness.logs.filter((line) => line.includes(id)).map((line) => JSON.parse(line));

test.each([
  'links',
  'link_grants',
  'ledger_sources',
  'ledger_holdings',
  'history_days',
  'loan_reports',
  'credit_files',
])('damage in %s stops neither Home, unlinking, withdrawing nor leaving', async (table) => {
  const first = await linked();
  const { member } = first;
  const second = new Customer(harness, member, 'toss-bank');
  await second.bank('PUT /holdings', HELD);
  await second.link();
  await harness.runJobs();
  await flip(member, table);
  await flip(member, 'summaries');

  await member.call('GET /home');
  await first.unlink();
  expect((await member.call('GET /links')).items).toMatchObject([{ institutionId: 'toss-bank' }]);
  await member.call('PUT /consents', { body: { mydata: false, credit_query: false } });
  expect(logsOf(member)).toContainEqual(
    expect.objectContaining({
      level: 50,
      error: expect.objectContaining({ table, rowId: expect.any(String) }),
    }),
  );
  await harness.runJobs();
  if (table !== 'link_grants') expect(await second.liveTokens()).toBe(0);
  expect(await member.call('DELETE /me')).toEqual({ ok: true });
});

test('a new check and a sync mend what they wrote', async () => {
  const customer = await linked();
  const { member } = customer;
  const before = await member.call('GET /home');
  for (const table of ['credit_files', 'loan_reports', 'ledger_holdings', 'summaries'])
    await flip(member, table);
  expect((await member.call('GET /home')).assets).toMatchObject({
    staleLinkCount: 1,
    loanCoverage: 'partial',
    freshness: { gaps: [{ kind: 'unread' }] },
  });

  harness.advance(10 * 60_000);
  await member.call('POST /credit/refresh');
  await customer.sync();
  await harness.runJobs();
  const logged = logsOf(member).length;
  const after = await member.call('GET /home');
  expect(after.credit.latest.score).toBe(before.credit.latest.score);
  expect(after.assets).toMatchObject({
    deposit: 1_500,
    loan: before.assets.loan,
    staleLinkCount: 0,
    freshness: { gaps: [] },
  });
  await member.call('GET /accounts');
  expect(logsOf(member)).toHaveLength(logged);
});

test('a damaged link reads as expired, and reconnecting mends it', async () => {
  const customer = await linked();
  await flip(customer.member, 'links');
  expect((await customer.detail()).status).toBe('expired');
  await customer.link();
  await harness.runJobs();
  expect((await customer.detail()).status).toBe('active');
});
