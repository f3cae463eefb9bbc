import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { type Harness, startHarness } from '../../../../testing/harness';
import { type Customer, newCustomer } from '../../../../testing/links';
import { withChanged } from '../../../../testing/with-changed';
import { mydataSettings } from '../../../providers/mydata/settings';

const [FIRST, SECOND] = ['333300000001', '333300000002'];

let harness: Harness;
beforeAll(async () => {
  harness = await startHarness({ settings: { TRANSACTIONS_PER_LINK: '2000' } });
});
afterAll(() => harness.close());

/** Two linked accounts of 100 won, each of which has since received 11 more. */
async function linkedAndBehind() {
  const customer = await newCustomer(harness, {
    accounts: [FIRST, SECOND].map((number) => ({ number, opening: 100 })),
  });
  await customer.linkByPage();
  await harness.runJobs();
  for (const asset of [FIRST, SECOND])
    await customer.bank('POST /entries', { asset, entries: [{ amount: 11 }] });
  return customer;
}

async function syncWith(customer: Customer, ...rules: Record<string, unknown>[]) {
  await customer.misbehave(...rules);
  const limits = rules.some(({ reply }) => reply === 'hang')
    ? { MYDATA_CALL_TIMEOUT_MS: 3000 }
    : {};
  await withChanged(harness.context.read(mydataSettings), limits, async () => {
    await customer.sync();
    await harness.runJobs();
  });
  return customer.detail();
}

const refreshesOf = async (customer: Customer) =>
  (await customer.calls()).filter(({ path }) => path === 'refresh').length;

describe('a refusal of the list', () => {
  it.each([
    [
      'operator_fault',
      ['40001', '40002', '40003', '40102', '40103', '40301', '40303', '40401', '40501'],
    ],
    ['busy', ['40302', '42901']],
    ['unavailable', ['50001', '50002', '50003', '50004', '50005', '50006', 'hang']],
    ['bad_reply', ['50007', 'malformed', 'oversized', 'endless', 'endless_pages', 'loop']],
    ['maintenance', ['50008']],
  ])('fails the link as %s, keeps its data and asks for no reconnect', async (failure, replies) => {
    const customer = await linkedAndBehind();
    const { lastSyncAt } = await customer.detail();
    for (const reply of replies) {
      // A new account makes the bank send its list, instead of saying that it is unchanged.
      await customer.bank('POST /holdings', { accounts: [{}] });
      expect({ reply, ...(await syncWith(customer, { reply })) }).toMatchObject({
        reply,
        status: 'failed',
        failure,
        lastSyncAt,
        syncing: false,
        retryAt: expect.any(String),
        accounts: [{ balance: 100 }, { balance: 100 }],
      });
    }
    expect(await refreshesOf(customer)).toBe(0);
    expect(await syncWith(customer)).toMatchObject({ status: 'active', failure: null });
  });

  it.each(['40106', '40104', '40101'])('expires the link on a lasting %s', async (reply) => {
    const customer = await linkedAndBehind();
    expect(await syncWith(customer, { reply })).toMatchObject({
      status: 'expired',
      accounts: [{ balance: 100 }, { balance: 100 }],
    });
    expect(await refreshesOf(customer)).toBe(reply === '40101' ? 1 : 0);
  });

  it('closes everything on 40403, since the member has left the bank', async () => {
    const detail = await syncWith(await linkedAndBehind(), { reply: '40403' });
    expect(detail).toMatchObject({
      status: 'active',
      accounts: [{ state: 'closed' }, { state: 'closed' }],
    });
  });

  it('takes 50009 for the wrong hour, and not for a failure', async () => {
    expect(await syncWith(await linkedAndBehind(), { reply: '50009' })).toMatchObject({
      status: 'active',
      syncing: false,
    });
  });

  it('raises an alert for a fault that only the operator can mend', async () => {
    await syncWith(await linkedAndBehind(), { reply: '40103' });
    expect(harness.logs.map((line) => JSON.parse(line))).toContainEqual(
      expect.objectContaining({ level: 50, code: '40103' }),
    );
  });
});

describe('a refusal of one account', () => {
  it.each([
    ['40104', 'not_consented', 0, 'active'],
    ['40105', 'not_consented', 0, 'active'],
    ['40305', 'closed', 0, 'active'],
    ['40402', 'closed', 0, 'active'],
    ['40401', 'failed', 100, 'active'],
    ['50007', 'failed', 100, 'active'],
    ['malformed', 'failed', 100, 'active'],
    ['oversized', 'failed', 100, 'active'],
    ['endless', 'failed', 100, 'active'],
    ['50001', 'failed', 100, 'failed'],
    ['hang', 'failed', 100, 'failed'],
  ])('on %s marks it %s, and updates the other', async (reply, state, balance, status) => {
    const customer = await linkedAndBehind();
    expect(await syncWith(customer, { reply, asset: FIRST, path: 'detail' })).toMatchObject({
      status,
      accounts: [
        { state, balance },
        { state: 'active', balance: 111, history: { status: 'complete', transactionCount: 1 } },
      ],
    });
    expect((await syncWith(customer)).accounts[0]).toMatchObject({ state: 'active', balance: 111 });
  });

  it.each(['malformed', 'oversized', 'endless', 'endless_pages', 'loop', '40004'])(
    'on %s in its history fails that history alone',
    async (reply) => {
      const customer = await linkedAndBehind();
      expect(await syncWith(customer, { reply, asset: FIRST, path: 'transactions' })).toMatchObject(
        {
          status: 'active',
          syncing: false,
          accounts: [
            { balance: 111, history: { status: 'failed', transactionCount: 0 } },
            { balance: 111, history: { status: 'complete', transactionCount: 1 } },
          ],
        },
      );
    },
  );

  it('tries once more on 50007', async () => {
    const detail = await syncWith(await linkedAndBehind(), {
      reply: '50007',
      asset: FIRST,
      times: 1,
    });
    expect(detail.accounts[0]).toMatchObject({ state: 'active', balance: 111 });
  });
});

describe('query windows', () => {
  it('falls back to 31 days at a time on 40004, with no gap and no overlap', async () => {
    const customer = await newCustomer(harness, { accounts: [{ bulk: 400 }] }, 'nh-nonghyup-bank');
    await customer.link();
    await harness.runJobs();
    const periods = (await customer.calls()).flatMap(({ from, to }) =>
      from ? `${from}-${to}` : [],
    );
    expect(periods.slice(0, 3)).toEqual([
      '20260311-20270310',
      '20270208-20270310',
      '20270108-20270207',
    ]);
    expect(periods.at(-1)).toBe('20260311-20260403');
    expect((await customer.detail()).accounts[0]?.history).toEqual({
      status: 'complete',
      percent: 100,
      transactionCount: 400,
    });
  });

  it('stops at what the bank still keeps on 40304', async () => {
    const customer = await newCustomer(harness, { accounts: [{ entries: [{ amount: 1 }] }] });
    const tooOld = { reply: '40304', path: 'transactions' };
    await customer.misbehave({ ...tooOld, times: 1 }, { ...tooOld, after: 1 });
    await customer.link();
    await harness.runJobs();
    expect((await customer.detail()).accounts[0]?.history).toEqual({
      status: 'complete',
      percent: 100,
      transactionCount: 1,
    });
  });

  it('shows how far a stopped history got, and resumes from there', async () => {
    const customer = await newCustomer(harness, { accounts: [{ bulk: 360 }] });
    await customer.bank('PUT /page-size', { size: 90 });
    await customer.misbehave({ reply: '50002', path: 'transactions', after: 2 });
    await customer.link();
    await harness.runJobs();
    expect((await customer.detail()).accounts[0]?.history).toEqual({
      status: 'failed',
      percent: 49,
      transactionCount: 179,
    });

    const before = (await customer.calls()).length;
    expect((await syncWith(customer)).accounts[0]?.history.transactionCount).toBe(360);
    const resumed = (await customer.calls()).slice(before).find(({ from }) => from);
    expect(resumed).toMatchObject({ from: '20260311', to: '20260911', apiType: 'user-refresh' });
  });

  it('keeps the newest rows of a link that is over its limit, and says so', async () => {
    const customer = await newCustomer(harness, { accounts: [{ bulk: 3_600 }] });
    await customer.link();
    await harness.runJobs();
    const { status, accounts } = await customer.detail();
    expect([status, accounts[0]?.history.status]).toEqual(['active', 'over_limit']);
    const { length } = await customer.history(accounts[0]?.id ?? '');
    expect(length).toBeGreaterThan(0);
    expect(length).toBeLessThanOrEqual(2_000);
  });
});

describe('tokens', () => {
  it('refreshes once when five calls meet an expired token together', async () => {
    const customer = await newCustomer(harness, { accounts: Array(5).fill({ opening: 100 }) });
    await customer.linkByPage();
    await harness.runJobs();
    const { accounts, status } = await syncWith(customer, {
      reply: '40101',
      path: 'deposit/basic',
      times: 5,
    });
    expect([status, ...accounts.map(({ state }) => state)]).toEqual(Array(6).fill('active'));
    expect(await refreshesOf(customer)).toBe(1);
  });

  it('stores a refreshed token for the next sync', async () => {
    const customer = await linkedAndBehind();
    await customer.bank('POST /expire-tokens');
    await syncWith(customer);
    expect((await syncWith(customer)).accounts[0]?.balance).toBe(111);
    expect(await refreshesOf(customer)).toBe(1);
  });

  it('expires the link when the refresh is refused, and only fails it when the refresh is down', async () => {
    const customer = await linkedAndBehind();
    await customer.bank('POST /expire-tokens');
    expect(await syncWith(customer, { reply: '50001', path: 'token' })).toMatchObject({
      status: 'failed',
      failure: 'unavailable',
    });
    await customer.bank('POST /expire-tokens', { refreshToo: true });
    expect((await syncWith(customer)).status).toBe('expired');
  });
});
