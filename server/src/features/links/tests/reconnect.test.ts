import { DAY_MS, MINUTE_MS } from '@csf/contract/time/seoul';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { type Harness, startHarness } from '../../../../testing/harness';
import { type Customer, newCustomer } from '../../../../testing/links';

let harness: Harness;
beforeAll(async () => {
  harness = await startHarness();
});
afterAll(() => harness.close());

async function linked() {
  const held = { accounts: [{ opening: 100 }], cards: [{ purchases: [{ amount: 4_000 }] }] };
  const customer = await newCustomer(harness, held);
  await customer.link();
  await harness.runJobs();
  return customer;
}

const gapsOf = async ({ member }: Customer) =>
  (await member.call('GET /home')).assets?.freshness.gaps.map(({ kind }) => kind);

describe('a reconnect that fails after new tokens are issued', () => {
  it.each(['/bank/consents', '/bank/accounts', '/card/consents'])(
    'at %s leaves the link working on them, and on their terms',
    async (path) => {
      const customer = await linked();
      await customer.member.call('POST /links/sync');
      await customer.misbehave({ reply: '50001', path, times: 1 });
      const approvalId = await customer.approve({ years: 3, memos: false });
      const body = { institutionId: customer.institutionId, approvalId };
      const { status } = await customer.member.send('POST /links', { body });
      expect(status === 200).toBe(path === '/card/consents');
      await harness.runJobs();

      await customer.bank('POST /entries', { entries: [{ amount: 11 }] });
      await customer.sync();
      await harness.runJobs();
      expect(await customer.detail()).toMatchObject({
        status: 'active',
        pendingIndustries: [],
        consent: { endsOn: '2030-03-10', memos: false },
        accounts: [{ balance: 111, history: { status: 'complete' } }],
        cards: [{ state: 'active' }],
      });
      await customer.unlink();
      await harness.runJobs();
      expect(await customer.liveTokens()).toBe(0);
    },
  );

  it('takes up the new terms without the member', async () => {
    const customer = await linked();
    await customer.misbehave({ reply: '50001', path: '/bank/consents', times: 1 });
    await expect(customer.link({ years: 2 })).rejects.toThrow();
    harness.advance(2 * MINUTE_MS);
    await harness.runSweeps();
    await harness.runJobs();
    expect((await customer.detail()).consent.endsOn).toBe('2029-03-10');
  });
});

it("asks for a sign-in to a card that a reconnect on the bank's page skipped", async () => {
  const customer = await linked();
  const { member } = customer;
  await customer.bank('POST /end-consent');
  harness.advance(DAY_MS);
  await customer.sync();
  await customer.linkByPage();
  await harness.runJobs();
  expect(await member.call('GET /cards')).toMatchObject({
    coverage: 'partial',
    items: [{ closed: false, spent: 4_000, freshness: { gaps: [{ kind: 'needs_sign_in' }] } }],
  });
  expect(await gapsOf(customer)).toEqual(['needs_sign_in']);

  await customer.linkByPage('card');
  await harness.runJobs();
  expect((await member.call('GET /cards')).coverage).toBe('complete');
  expect(await gapsOf(customer)).toEqual([]);
});

it('marks the debts and the totals while a loan has never been read', async () => {
  const loans = [{ principal: 40_000_000, outstanding: 40_000_000 }];
  const customer = await newCustomer(harness, { accounts: [{}], loans });
  await customer.misbehave({ reply: 'malformed', path: 'accounts/loan' });
  await customer.link();
  await harness.runJobs();
  expect((await customer.member.call('GET /loans')).freshness.gaps[0]).toMatchObject({
    kind: 'unread',
    institutionId: 'kakaobank',
  });
  expect(await gapsOf(customer)).toContain('unread');

  await customer.misbehave();
  await customer.sync();
  expect((await customer.member.call('GET /home')).assets).toMatchObject({
    loan: 40_000_000,
    freshness: { gaps: [] },
  });
});
