import { DAY_MS, MINUTE_MS } from '@csf/contract/time/seoul';
import { eq } from 'drizzle-orm';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';

import { type Harness, startHarness } from '../../../../testing/harness';
import { type Customer, newCustomer } from '../../../../testing/links';
import { historyDays, ledgerAccounts, ledgerHoldings, ledgerSources } from '../../ledger/tables';
import { historyCursors, linkAssets, linkGrants, linkRevocations, links } from '../tables';

const HELD = {
  accounts: [{ opening: 1_000, entries: [{ amount: 500, at: '2027-03-01T09:00:00+09:00' }] }],
  cards: [{ purchases: [{ amount: 700, at: '2027-03-01T09:00:00+09:00' }] }],
};

// Each test moves the clock by months, so each has its own.
let harness: Harness;
beforeEach(async () => {
  harness = await startHarness({ settings: { LINK_DELETE_AFTER_DAYS_AWAY: '400' } });
});
afterEach(() => harness.close());

async function linked(terms?: object, institutionId?: string, held: object = HELD) {
  const customer = await newCustomer(harness, held, institutionId);
  await customer.link(terms);
  await harness.runJobs();
  return customer;
}

async function pass(milliseconds: number) {
  harness.advance(milliseconds);
  await harness.runSweeps();
  await harness.runJobs();
}

async function rowsLeft({ member }: Customer) {
  const tables = [
    links,
    linkGrants,
    linkAssets,
    historyCursors,
    historyDays,
    ledgerSources,
    ledgerHoldings,
    ledgerAccounts,
  ];
  const counts = await Promise.all(
    tables.map((table) => harness.context.db.$count(table, eq(table.memberId, member.id))),
  );
  return counts.reduce((sum, count) => sum + count);
}

const revocationsLeft = () => harness.context.db.$count(linkRevocations);
const noticesOf = async ({ member }: Customer) => (await member.call('GET /home')).notices;
const listCalls = async (customer: Customer, apiType: string) =>
  (await customer.calls()).filter(
    (call) => call.path === '/v2/bank/accounts' && call.apiType === apiType,
  ).length;

describe('syncing', () => {
  it('syncs weekly in the background, and never sooner', async () => {
    const customer = await linked();
    await customer.bank('POST /entries', { entries: [{ amount: 1 }] });
    await pass(6 * DAY_MS);
    expect(await listCalls(customer, 'scheduled')).toBe(0);
    await pass(DAY_MS + MINUTE_MS);
    await pass(6 * DAY_MS);
    expect(await listCalls(customer, 'scheduled')).toBe(1);
    await pass(DAY_MS + MINUTE_MS);
    expect(await listCalls(customer, 'scheduled')).toBe(2);
    expect(await customer.detail()).toMatchObject({
      status: 'active',
      accounts: [{ balance: 1_501, history: { transactionCount: 2 } }],
    });
  });

  it("waits for the bank's own hours", async () => {
    const customer = await linked({}, 'kb-kookmin-bank', { accounts: [{}] });
    await pass(8 * DAY_MS);
    expect(await listCalls(customer, 'scheduled')).toBe(0);
    await pass(15 * 60 * MINUTE_MS);
    expect(
      (await customer.calls())
        .filter(({ apiType }) => apiType === 'scheduled')
        .map(({ status }) => status),
    ).toEqual([200, 200, 200, 200]);
  });

  it('never syncs in the background without consent to it', async () => {
    const customer = await linked({ backgroundSync: false });
    await pass(30 * DAY_MS);
    expect(await listCalls(customer, 'scheduled')).toBe(0);
  });

  it('stops after six months away, and catches up when the app opens', async () => {
    const customer = await linked();
    await customer.bank('POST /entries', { entries: [{ amount: 1 }] });
    await pass(184 * DAY_MS);
    expect(await listCalls(customer, 'scheduled')).toBe(0);
    expect((await customer.member.call('POST /links/sync')).items).toMatchObject([
      { syncing: true },
    ]);
    await harness.runJobs();
    expect(await listCalls(customer, 'user-refresh')).toBe(1);
    expect((await customer.detail()).accounts).toMatchObject([
      { balance: 1_501, history: { transactionCount: 2 } },
    ]);
  });

  it.each(['required_terms', 'credit_query'])('pauses while %s is withdrawn', async (type) => {
    const customer = await linked();
    const granted = { required_terms: true, credit_query: true, mydata: true, marketing: false };
    await customer.member.call('PUT /consents', { body: { ...granted, [type]: false } });
    await pass(8 * DAY_MS);
    expect(await listCalls(customer, 'scheduled')).toBe(0);
    await customer.member.call('PUT /consents', { body: granted });
    await pass(MINUTE_MS);
    expect(await listCalls(customer, 'scheduled')).toBe(1);
  });

  it("lets a member's refresh overtake a weekly sync that is still queued", async () => {
    const customer = await linked();
    await customer.bank('POST /entries', { entries: [{ amount: 1 }] });
    harness.advance(7 * DAY_MS + MINUTE_MS);
    await harness.runSweeps();
    expect((await customer.detail()).syncing).toBe(true);
    expect((await customer.sync()).accounts).toMatchObject([{ balance: 1_501 }]);
    await harness.runJobs();
    expect(await listCalls(customer, 'scheduled')).toBe(0);
    expect((await customer.detail()).syncing).toBe(false);
  });

  it('joins two syncs of one link', async () => {
    const customer = await linked();
    await Promise.all([customer.sync(), customer.sync(), customer.member.call('POST /links/sync')]);
    await harness.runJobs();
    expect(await listCalls(customer, 'user-refresh')).toBe(1);
  });

  it('retries a failed link without help', async () => {
    const customer = await linked();
    await customer.misbehave({ reply: '50001' });
    expect((await customer.sync()).status).toBe('failed');
    expect((await customer.member.call('GET /home')).assets).toMatchObject({
      deposit: 1_500,
      staleLinkCount: 1,
    });
    await customer.misbehave();
    await pass(2 * MINUTE_MS);
    expect((await customer.member.call('GET /home')).assets).toMatchObject({
      deposit: 1_500,
      staleLinkCount: 0,
    });
  });

  it("repeats the failed part of a weekly sync, without tripping on the week's quota", async () => {
    const customer = await linked();
    await customer.bank('POST /entries', { entries: [{ amount: 1 }] });
    await customer.misbehave({ reply: '50001', path: 'transactions', times: 1 });
    await pass(7 * DAY_MS + MINUTE_MS);
    expect((await customer.detail()).status).toBe('failed');
    await pass(2 * MINUTE_MS);
    expect(await customer.detail()).toMatchObject({
      status: 'active',
      accounts: [{ history: { transactionCount: 2 } }],
    });
  });

  it('rotates its tokens, so that a five-year consent outlives them', async () => {
    const customer = await linked({ years: 5 });
    for (let visit = 0; visit < 10; visit += 1) {
      harness.advance(170 * DAY_MS);
      expect((await customer.sync()).status).toBe('active');
      await harness.runJobs();
    }
  });
});

describe('expiry', () => {
  it('gives notice 30 and 7 days before, and holds through the last day', async () => {
    const customer = await linked({ backgroundSync: false });
    const expiring = [{ kind: 'link_expiring', institutionName: '카카오뱅크', date: '2028-03-10' }];
    await pass(335 * DAY_MS);
    expect(await noticesOf(customer)).toEqual([]);
    await pass(DAY_MS);
    const [first] = await noticesOf(customer);
    expect([first]).toMatchObject(expiring);
    await pass(22 * DAY_MS);
    expect(await noticesOf(customer)).toEqual([first]);
    await pass(DAY_MS);
    expect(await noticesOf(customer)).toMatchObject(expiring);
    expect(await noticesOf(customer)).not.toEqual([first]);

    await pass(7 * DAY_MS);
    expect((await customer.detail()).status).toBe('active');
    harness.advance(DAY_MS);
    expect((await customer.detail()).status).toBe('expired');
    await pass(0);
    expect(await noticesOf(customer)).toMatchObject([
      { kind: 'link_expired', institutionName: '카카오뱅크', date: '2028-03-10' },
    ]);
  });

  it("reconnects to the same accounts, history and member's edits, once", async () => {
    const customer = await linked();
    const id = (await customer.detail()).accounts[0]?.id ?? '';
    await customer.member.call('PATCH /accounts/:id', { params: { id }, body: { excluded: true } });
    const [before, history] = [await customer.detail(), await customer.history(id)];
    await customer.bank('POST /end-consent');
    expect((await customer.sync()).status).toBe('expired');

    await customer.link();
    await harness.runJobs();
    expect(await customer.detail()).toMatchObject({
      id: before.id,
      status: 'active',
      accounts: before.accounts.map(({ freshness: _, ...account }) => account),
      cards: before.cards,
    });
    expect([await customer.history(id), await noticesOf(customer)]).toEqual([history, []]);
  });

  it("offers the cards again when only the bank's page was used to reconnect", async () => {
    const customer = await linked();
    await customer.bank('POST /end-consent');
    await customer.sync();
    expect(await customer.linkByPage()).toMatchObject({
      status: 'active',
      pendingIndustries: ['card'],
      cards: [{ state: 'not_consented' }],
    });
    expect(await customer.linkByPage('card')).toMatchObject({
      pendingIndustries: [],
      cards: [{ state: 'active' }],
    });
  });
});

describe('unlinking', () => {
  it('removes the data at once, and revokes even when the access tokens have lapsed', async () => {
    const customer = await linked();
    await customer.bank('POST /expire-tokens');
    await customer.unlink();
    expect(await customer.member.call('GET /accounts')).toEqual({
      items: [],
      nextCursor: null,
      totals: null,
      otherLoans: [],
      questions: [],
    });
    expect(await rowsLeft(customer)).toBe(0);
    await harness.runJobs();
    expect([await customer.liveTokens(), await revocationsLeft()]).toEqual([0, 0]);
  });

  it('stops a sync that is running, which writes nothing more', async () => {
    const customer = await newCustomer(harness, { accounts: [{ bulk: 5_000 }] });
    await customer.bank('PUT /page-size', { size: 10 });
    await customer.link();
    const jobs = harness.runJobs();
    await expect
      .poll(async () => (await customer.detail()).accounts[0]?.history.status, { interval: 5 })
      .toBe('fetching');
    await customer.unlink();
    await jobs;
    expect([await rowsLeft(customer), await customer.liveTokens()]).toEqual([0, 0]);
    expect((await customer.member.call('GET /home')).assets).toBeNull();
  });

  it('keeps trying to revoke while the bank is down, after the member has gone too', async () => {
    const customer = await linked();
    await customer.misbehave({ reply: '50001', path: 'revoke' });
    await customer.member.call('DELETE /me');
    await pass(0);
    await pass(3 * DAY_MS);
    expect([await rowsLeft(customer), await customer.liveTokens()]).toEqual([0, 2]);
    await customer.misbehave();
    await pass(11 * MINUTE_MS);
    expect([await customer.liveTokens(), await revocationsLeft()]).toEqual([0, 0]);
  });

  it('keeps tokens that it cannot revoke for 30 days at most', async () => {
    const customer = await linked();
    await customer.misbehave({ reply: '50001', path: 'revoke' });
    await customer.unlink();
    await pass(29 * DAY_MS);
    expect(await revocationsLeft()).toBe(2);
    await pass(DAY_MS);
    expect(await revocationsLeft()).toBe(0);
  });

  it('unlinks everything when the mydata consent is withdrawn', async () => {
    const customer = await linked();
    const body = { required_terms: true, credit_query: true, mydata: false, marketing: false };
    await customer.member.call('PUT /consents', { body });
    await harness.runJobs();
    expect([await rowsLeft(customer), await customer.liveTokens()]).toEqual([0, 0]);
  });

  it('unlinks a member who has stayed away too long', async () => {
    const customer = await linked({ years: 5 });
    await pass(399 * DAY_MS);
    expect(await rowsLeft(customer)).toBeGreaterThan(0);
    await pass(2 * DAY_MS);
    expect(await rowsLeft(customer)).toBe(0);
  });
});
