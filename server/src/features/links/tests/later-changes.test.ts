import { DAY_MS, MINUTE_MS, seoulDay, seoulMonth } from '@csf/contract/time/seoul';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { type Harness, startHarness } from '../../../../testing/harness';
import { type Customer, newCustomer } from '../../../../testing/links';
import { found } from '../../../platform/errors';
import { loadMember, withMember } from '../../../platform/members/member';
import { addSource, withStaging } from '../../ledger/service';

let harness: Harness;
beforeAll(async () => {
  harness = await startHarness();
});
afterAll(() => harness.close());

const ago = (days: number) =>
  new Date(harness.context.clock.now().getTime() - days * DAY_MS).toISOString();

async function linked(holdings: object, institutionId?: string) {
  const customer = await newCustomer(harness, holdings, institutionId);
  await customer.link({ backgroundSync: false });
  await harness.runJobs();
  return customer;
}

async function resync(customer: Customer) {
  await customer.sync();
  await harness.runJobs();
}

async function amountsOf(customer: Customer) {
  const [account] = (await customer.detail()).accounts;
  const rows = await customer.history(account?.id ?? '');
  expect(account?.history).toMatchObject({ status: 'complete', transactionCount: rows.length });
  return rows.map(({ amount }) => amount);
}

const monthOf = ({ member }: Customer, day = ago(0)) =>
  member.call('GET /cards', { query: { month: seoulMonth(new Date(day)) } });

describe("an account's rows", () => {
  it.each([
    ['10 days late', 10, [1, 300]],
    ['100 days late, by the balances after it', 100, [1, 60, 300]],
    ['100 days late, by the balance of an account at rest', 100, [60, 300]],
    ['100 days late, before every other row', 100, [1]],
  ])('take in one posted %s', async (_, days, others) => {
    const entries = others.map((amount) => ({ amount, at: ago(amount) }));
    const customer = await linked({ accounts: [{ entries }] });
    await customer.bank('POST /entries', { entries: [{ amount: days, at: ago(days) }] });
    await resync(customer);
    expect(await amountsOf(customer)).toEqual([...others, days].sort((one, two) => one - two));
  });

  it('are read no further than 31 days back while the balances chain', async () => {
    const entries = [1, 60].map((amount) => ({ amount, at: ago(amount) }));
    const customer = await linked({ accounts: [{ entries }] });
    await resync(customer);
    const calls = (await customer.calls()).filter(({ path }) => path.endsWith('transactions'));
    expect(calls).toHaveLength(2);
  });

  it('are mended by weekly syncs alone, each with its one call', async () => {
    const entries = [1, 200].map((amount) => ({ amount, at: ago(amount) }));
    const customer = await newCustomer(harness, { accounts: [{ entries }] });
    await customer.link();
    await harness.runJobs();
    await customer.bank('POST /entries', { entries: [{ amount: 40, at: ago(40) }] });
    for (const _ of ['finds the break', 'reads back']) {
      harness.advance(7 * DAY_MS + MINUTE_MS);
      await harness.runSweeps();
      await harness.runJobs();
    }
    expect(await amountsOf(customer)).toEqual([1, 40, 200]);
    await customer.unlink();
  });

  it.each([2, 90])("lose a day's only row, withdrawn after %i days", async (days) => {
    const entries = [
      { amount: 7, at: ago(200) },
      { amount: 9, at: ago(days), number: 'only' },
    ];
    const customer = await linked({ accounts: [{ entries }] });
    await customer.bank('POST /withdraw', { number: 'only' });
    await resync(customer);
    expect(await amountsOf(customer)).toEqual([7]);
  });

  it('stay three when a payment, its reversal and its repeat share a number', async () => {
    const entries = [-5_000, 5_000, -5_000].map((amount) => ({ amount, number: '1' }));
    const customer = await linked({ accounts: [{ opening: 100_000, entries }] });
    expect(await amountsOf(customer)).toEqual([-5_000, 5_000, -5_000]);
  });
});

describe.each(['kakaobank', 'toss-bank'])("a card's month at %s", (institutionId) => {
  const withPurchases = (...purchases: object[]) =>
    linked({ cards: [{ purchases }] }, institutionId);

  it('loses a hold that was withdrawn, and keeps the purchase abroad beside it', async () => {
    const customer = await withPurchases(
      { amount: 140_000, approvalNumber: '1' },
      { amount: 14_000, abroad: { amount: 10 } },
      { amount: 900, abroad: { amount: 900, currency: 'KRW' } },
    );
    await customer.bank('POST /withdraw', { number: '1' });
    await resync(customer);
    expect(await monthOf(customer)).toMatchObject({ spent: 14_900, coverage: 'complete' });
  });

  it('counts a restated approval once', async () => {
    const customer = await withPurchases({ amount: 4_000, approvalNumber: '1' });
    await customer.bank('POST /restate', { approvalNumber: '1', amount: 4_400 });
    await resync(customer);
    expect((await monthOf(customer)).spent).toBe(4_400);
  });

  it('takes a negative approval off', async () => {
    const customer = await withPurchases({ amount: 50_000 }, { amount: -20_000 });
    expect((await monthOf(customer)).spent).toBe(30_000);
  });

  it.each([9, 70])('is partial until a won amount arrives on day %i', async (days) => {
    const at = ago(0);
    const abroad = { amount: 100, wonKnown: false };
    const customer = await withPurchases({ amount: 140_000, approvalNumber: '1', abroad });
    harness.advance((days - 1) * DAY_MS);
    await resync(customer);
    expect(await monthOf(customer, at)).toMatchObject({ spent: 0, coverage: 'partial' });
    harness.advance(DAY_MS);
    await customer.bank('POST /restate', { approvalNumber: '1', wonKnown: true });
    await resync(customer);
    expect(await monthOf(customer, at)).toMatchObject({ spent: 140_000, coverage: 'complete' });
  });
});

it('still takes a negative approval off when a file tells of the card too', async () => {
  const customer = await linked({
    cards: [{ purchases: [{ amount: 50_000 }, { amount: -20_000 }] }],
  });
  const { userId, cards } = await customer.detail();
  const { name = '', maskedNumber = '' } = cards[0] ?? {};
  const day = seoulDay(ago(0));
  const { context } = harness;
  const member = found(await loadMember(context, context.db, userId));
  await withStaging(context, member, async (stage) => {
    const file = await stage({
      kind: 'file',
      asOf: ago(0),
      holdings: [
        {
          key: null,
          institutionId: customer.institutionId,
          last4: maskedNumber.slice(-4),
          facts: {
            type: 'card',
            kind: 'debit',
            name,
            maskedNumber,
            openedOn: null,
            limit: null,
            used: null,
          },
          covered: { from: day, to: day },
          entries: [
            { day, type: 'withdrawal', purpose: 'purchase', currency: 'KRW', amount: -50_000 },
          ],
        },
      ],
    });
    await withMember(context, userId, (tx) => addSource(context, tx, member, file));
  });
  expect(await monthOf(customer)).toMatchObject({ spent: 30_000, items: [{ name }] });
});

it.each(['체크카드', '새 체크카드'])(
  'moves the target to a replacement named %s, and calls only the unread month partial',
  async (name) => {
    const customer = await linked({ cards: [{ id: 'old' }] });
    const params = { id: (await customer.detail()).cards[0]?.id ?? '' };
    await customer.member.call('PATCH /cards/:id', { params, body: { monthlyTarget: 300_000 } });
    harness.advance(MINUTE_MS);
    await customer.bank('POST /purchases', { purchases: [{ amount: 8_000 }] });
    await customer.bank('POST /close', { asset: 'old' });
    await customer.bank('POST /holdings', { cards: [{ name }] });
    await resync(customer);
    expect(await monthOf(customer)).toMatchObject({
      coverage: 'partial',
      items: [{ name, closed: false, monthlyTarget: 300_000 }],
    });
    expect((await monthOf(customer, ago(40))).coverage).toBe('complete');
    harness.advance(40 * DAY_MS);
    await resync(customer);
    expect((await monthOf(customer)).coverage).toBe('complete');
  },
);
