import { DAY_MS } from '@csf/contract/time/seoul';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startHarness, type Harness } from '../../../testing/harness';
import { Customer, newCustomer } from '../../../testing/links';

let harness: Harness;
beforeAll(async () => {
  harness = await startHarness();
});
afterAll(() => harness.close());

const LOAN = { institutionId: 'k-bank', principal: 40_000_000, startDate: '2026-05-11' };

async function borrower(): Promise<Customer> {
  const life = { loans: [{ ...LOAN, outstanding: 40_000_000 }], cards: [] };
  return new Customer(harness, await harness.newMember({ choices: { life } }), 'k-bank');
}

test('a loan that cannot be read at linking leaves the total incomplete, until it is read', async () => {
  const customer = await borrower();
  await customer.misbehave({ reply: '50002', path: 'accounts/loan' });
  await customer.link();
  await harness.runJobs();
  expect((await customer.member.call('GET /home')).assets).toMatchObject({
    loanCoverage: 'partial',
    freshness: { gaps: expect.arrayContaining([expect.objectContaining({ kind: 'unread' })]) },
  });

  await customer.misbehave();
  harness.advance(DAY_MS);
  await customer.sync();
  await harness.runJobs();
  expect((await customer.member.call('GET /home')).assets).toMatchObject({
    loan: 40_000_000,
    loanCoverage: 'complete',
    freshness: { gaps: [] },
  });
});

test('with two of three links two months old, the total is two months old', async () => {
  const first = await newCustomer(harness, { accounts: [{ opening: 1000 }] });
  const { lastSyncAt } = await first.link();
  const [second, third] = ['k-bank', 'toss-bank'].map(
    (id) => new Customer(harness, first.member, id),
  );
  await second?.link();
  harness.advance(60 * DAY_MS);
  await third?.link();
  const { assets } = await first.member.call('GET /home');
  expect(assets?.freshness.asOf?.slice(0, 10)).toBe(lastSyncAt.slice(0, 10));
});

test("an expired link's loan account follows the bureau, as the total does", async () => {
  const customer = await borrower();
  const { member } = customer;
  await member.call('POST /credit/refresh');
  await customer.link();
  await harness.runJobs();
  await customer.bank('POST /end-consent');
  await customer.sync();
  async function checkWith(loans: object[]) {
    harness.advance(70 * DAY_MS);
    await harness.control(`PATCH /people/${member.person.phone}`, { life: { loans } });
    await member.call('POST /credit/refresh');
    const { items, otherLoans } = await member.call('GET /accounts');
    return [...items.filter(({ kind }) => kind === 'loan'), ...otherLoans];
  }
  expect(await checkWith([{ ...LOAN, outstanding: 5_000_000 }])).toMatchObject([
    { balance: 5_000_000 },
  ]);
  expect(await checkWith([])).toMatchObject([{ state: 'closed', balance: 0 }]);
});
