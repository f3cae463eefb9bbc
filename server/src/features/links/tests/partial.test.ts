import { DAY_MS, MINUTE_MS } from '@csf/contract/time/seoul';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
import { type Harness, startHarness } from '../../../../testing/harness';
import { newCustomer } from '../../../../testing/links';

const [FIRST, SECOND] = ['333300000001', '333300000002'];

let harness: Harness;
beforeEach(async () => {
  harness = await startHarness();
});
afterEach(() => harness.close());

async function linked(held: object) {
  const customer = await newCustomer(harness, held);
  await customer.link();
  await harness.runJobs();
  return customer;
}

async function pass(milliseconds: number) {
  harness.advance(milliseconds);
  await harness.runSweeps();
  await harness.runJobs();
}

const twoAccounts = () =>
  linked({ accounts: [FIRST, SECOND].map((number) => ({ number, opening: 100 })) });

describe('the repeat of a weekly sync', () => {
  it('does not date a balance that the quota withheld as fresh', async () => {
    const customer = await twoAccounts();
    await customer.misbehave({ reply: 'malformed', asset: SECOND, path: 'detail' });
    await pass(7 * DAY_MS + MINUTE_MS);
    const { lastSyncAt } = await customer.detail();
    await customer.bank('POST /entries', { asset: FIRST, entries: [{ amount: 11 }] });
    await pass(3 * DAY_MS);
    expect(await customer.detail()).toMatchObject({
      status: 'active',
      lastSyncAt,
      accounts: [{ balance: 100 }, { state: 'failed' }],
    });
  });

  it('recovers when one account had closed and another had failed', async () => {
    const customer = await twoAccounts();
    await customer.bank('POST /entries', { asset: SECOND, entries: [{ amount: 11 }] });
    await customer.misbehave(
      { reply: '40305', asset: FIRST },
      { reply: '50001', asset: SECOND, path: 'detail', times: 1 },
    );
    await pass(7 * DAY_MS + MINUTE_MS);
    const failedAt = harness.context.clock.now().toISOString();
    await pass(2 * MINUTE_MS);
    const repeated = await customer.detail();
    expect(repeated).toMatchObject({
      status: 'active',
      accounts: [{ state: 'closed' }, { balance: 111, history: { transactionCount: 1 } }],
    });
    expect(repeated.lastSyncAt >= failedAt).toBe(true);
  });
});

it.each(['40104', '40305'])(
  "keeps an account whose overdraft's side alone answers %s",
  async (reply) => {
    const customer = await linked({
      accounts: [{ opening: 500_000, overdraftLimit: 3_000_000 }],
    });
    await customer.misbehave({ reply, path: 'accounts/loan' });
    expect((await customer.sync()).accounts).toMatchObject([{ state: 'active', balance: 500_000 }]);
  },
);

describe('a renewal that misses the cards', () => {
  const withCard = () => linked({ accounts: [{}], cards: [{}] });

  it("offers them after the bank's page, since their consent still ends soon", async () => {
    const customer = await withCard();
    await pass(350 * DAY_MS);
    expect((await customer.linkByPage()).pendingIndustries).toEqual(['card']);
    expect(await customer.linkByPage('card')).toMatchObject({
      pendingIndustries: [],
      consent: { endsOn: '2029-02-23' },
    });
  });
});

it('shows no history as on its way once the sync has stopped', async () => {
  const customer = await newCustomer(harness, { accounts: [{}, {}], cards: [{}] });
  await customer.link();
  await customer.bank('POST /end-consent');
  await harness.runJobs();
  const { status, accounts, cards } = await customer.detail();
  const listed = (await customer.member.call('GET /accounts')).items;
  expect(status).toBe('expired');
  expect([...accounts, ...cards, ...listed].map(({ history }) => history.status)).toEqual(
    Array(5).fill('failed'),
  );
});
