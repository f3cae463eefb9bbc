import { totalsByCategory } from '@csf/contract/cards/spending';
import { totalOf } from '@csf/contract/sums';
import { DAY_MS } from '@csf/contract/time/seoul';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { type Harness, startHarness } from '../../../../testing/harness';
import { type Customer, newCustomer } from '../../../../testing/links';
import { purchasesIn } from '../../../../testing/links-ledger';

let harness: Harness;
beforeAll(async () => {
  harness = await startHarness({ startAt: new Date('2027-05-10T12:00:00+09:00') });
});
afterAll(() => harness.close());

async function linked(holdings: object, institutionId?: string) {
  const customer = await newCustomer(harness, holdings, institutionId);
  await customer.link();
  await harness.runJobs();
  return { customer, ...(await customer.detail()) };
}

async function resync(customer: Customer) {
  await customer.sync();
  await harness.runJobs();
  return customer.detail();
}

const spent = async (customer: Customer, month: string) =>
  (await purchasesIn(customer, month)).map(({ amount }) => amount);
const totalsOf = async (customer: Customer) => (await customer.member.call('GET /accounts')).totals;
const firstHistory = async (customer: Customer) =>
  customer.history((await customer.detail()).accounts[0]?.id ?? '');

describe('accounts', () => {
  it('reads a balance as won, not as cents', async () => {
    const { accounts } = await linked({
      accounts: [{ number: '3333012345678', opening: 500_000 }],
    });
    expect(accounts).toMatchObject([
      { kind: 'deposit', balance: 500_000, maskedNumber: '3333*****5678' },
    ]);
  });

  it.each(['kakaobank', 'hana-bank'])(
    'counts an overdraft at %s as one debt',
    async (institutionId) => {
      const { customer, accounts } = await linked(
        { accounts: [{ opening: -1_200_000, overdraftLimit: 3_000_000 }] },
        institutionId,
      );
      expect(accounts).toMatchObject([
        {
          kind: 'loan',
          product: 'overdraft',
          balance: 1_200_000,
          debt: { principal: 3_000_000, outstanding: 1_200_000 },
        },
      ]);
      expect(await totalsOf(customer)).toMatchObject({
        deposit: 0,
        loan: 1_200_000,
        netWorth: -1_200_000,
      });
    },
  );

  it('counts an undrawn overdraft as the deposit that it is, and not its unused limit', async () => {
    const { customer } = await linked({
      accounts: [{ opening: 40_000, overdraftLimit: 3_000_000 }],
    });
    expect(await totalsOf(customer)).toMatchObject({ deposit: 40_000, loan: 0 });
  });

  it('shows dollars as dollars, outside the won total', async () => {
    const holdings = {
      accounts: [{ opening: 7_000 }, { name: '외화통장', opening: { USD: 100, JPY: 2500.5 } }],
    };
    const { customer, accounts } = await linked(holdings, 'toss-bank');
    expect(accounts[1]).toMatchObject({
      product: 'foreign_currency',
      balance: 0,
      foreignBalances: [
        { currency: 'USD', amount: 100 },
        { currency: 'JPY', amount: 2500.5 },
      ],
    });
    expect(await totalsOf(customer)).toMatchObject({ deposit: 7_000, netWorth: 7_000 });
  });

  it('keeps tranches under one number apart', async () => {
    const tranche = (seqno: string, opening: number) => ({
      number: '01012345678',
      seqno,
      type: '1002',
      opening,
    });
    const { accounts } = await linked(
      { accounts: [tranche('1', 100), tranche('2', 200)] },
      'industrial-bank-of-korea',
    );
    expect(accounts.map(({ balance }) => balance)).toEqual([100, 200]);
  });

  it('leaves a group account out of the totals, through later syncs', async () => {
    const { customer, accounts } = await linked({
      accounts: [{ opening: 1_000 }, { name: '모임통장', opening: 900_000 }],
    });
    expect(accounts[1]?.product).toBe('group');
    await customer.member.call('PATCH /accounts/:id', {
      params: { id: accounts[1]?.id ?? '' },
      body: { excluded: true },
    });
    expect((await resync(customer)).accounts[1]).toMatchObject({
      excluded: true,
      balance: 900_000,
    });
    expect((await customer.member.call('GET /home')).assets).toMatchObject({ deposit: 1_000 });
  });

  it('updates four accounts when the fifth answers 40305', async () => {
    const numbers = ['1001', '1002', '1003', '1004', '1005'].map((end) => `33330000${end}`);
    const { customer } = await linked({
      accounts: numbers.map((number) => ({ number, opening: 100 })),
    });
    for (const asset of numbers)
      await customer.bank('POST /entries', { asset, entries: [{ amount: 11 }] });
    await customer.misbehave({ reply: '40305', asset: numbers[4] });

    const { status, accounts } = await resync(customer);
    expect(status).toBe('active');
    expect(accounts.map(({ state, balance }) => `${state} ${balance}`)).toEqual([
      'active 111',
      'active 111',
      'active 111',
      'active 111',
      'closed 0',
    ]);
    expect(await totalsOf(customer)).toMatchObject({ deposit: 444 });
  });

  it('closes an account that leaves the list, and keeps its history', async () => {
    const { customer } = await linked({ accounts: [{ entries: [{ amount: 5 }] }, { opening: 9 }] });
    await customer.bank('POST /close');
    const { accounts } = await resync(customer);
    const closed = accounts.find(({ state }) => state === 'closed');
    expect(await customer.history(closed?.id ?? '')).toMatchObject([{ amount: 5 }]);
    expect(await totalsOf(customer)).toMatchObject({ deposit: 9 });
  });
});

describe('transactions', () => {
  it.each(['kakaobank', 'k-bank'])(
    'keeps real twins at %s as two, through the next sync',
    async (institutionId) => {
      const coffee = {
        amount: -4_500,
        at: '2027-05-09T08:30:15+09:00',
        memo: '카페',
        numbered: false,
      };
      const { customer } = await linked(
        { accounts: [{ opening: 10_000, entries: [coffee, coffee] }] },
        institutionId,
      );
      const before = await firstHistory(customer);
      expect(before).toMatchObject([
        { amount: -4_500, balance: 1_000, memo: '카페' },
        { amount: -4_500, balance: 5_500, memo: '카페' },
      ]);
      await resync(customer);
      expect(await firstHistory(customer)).toEqual(before);
    },
  );

  it('keeps rows that are alike in every field, even split over pages', async () => {
    const entries = [1_000, -1_000, 1_000, -1_000].map((amount) => ({
      amount,
      at: '2027-05-09T10:00:00+09:00',
    }));
    const customer = await newCustomer(harness, { accounts: [{ entries }] }, 'k-bank');
    await customer.bank('PUT /page-size', { size: 1 });
    await customer.link();
    await harness.runJobs();
    expect(await firstHistory(customer)).toMatchObject(
      [-1_000, 1_000, -1_000, 1_000].map((amount) => ({ amount, hasTime: false })),
    );
  });

  it("puts payments either side of Seoul's midnight in different months", async () => {
    const times = ['2027-04-30T23:59:00+09:00', '2027-05-01T00:10:00+09:00'];
    const { customer, accounts } = await linked({
      accounts: [{ entries: times.map((at, index) => ({ at, amount: index + 1 })) }],
      cards: [{ purchases: times.map((at, index) => ({ at, amount: index + 1 })) }],
    });
    const id = accounts[0]?.id ?? '';
    expect(await customer.history(id, { month: '2027-04' })).toMatchObject([
      { amount: 1, postedAt: '2027-04-30T14:59:00.000Z' },
    ]);
    expect(await customer.history(id, { month: '2027-05' })).toMatchObject([
      { amount: 2, postedAt: '2027-04-30T15:10:00.000Z' },
    ]);
    expect([await spent(customer, '2027-04'), await spent(customer, '2027-05')]).toEqual([
      [1],
      [2],
    ]);
  });

  it('reads on past an empty page', async () => {
    const customer = await newCustomer(harness, { accounts: [{ bulk: 30 }] });
    await customer.bank('PUT /page-size', { size: 10 });
    await customer.misbehave({ reply: 'empty', path: 'transactions', after: 1, times: 2 });
    await customer.link();
    await harness.runJobs();
    expect(await firstHistory(customer)).toHaveLength(30);
  });

  it('ends a cursor loop with a clear state and no doubled row, then recovers', async () => {
    const customer = await newCustomer(harness, { accounts: [{ bulk: 30 }] });
    await customer.bank('PUT /page-size', { size: 10 });
    await customer.misbehave({ reply: 'loop', path: 'transactions', after: 1 });
    await customer.link();
    await harness.runJobs();
    expect(await customer.detail()).toMatchObject({
      syncing: false,
      accounts: [{ history: { status: 'failed', transactionCount: 9 } }],
    });

    await customer.misbehave();
    expect((await resync(customer)).accounts[0]?.history).toEqual({
      status: 'complete',
      percent: 100,
      transactionCount: 30,
    });
    expect(new Set((await firstHistory(customer)).map(({ postedAt }) => postedAt)).size).toBe(30);
  });

  it.each([
    ['a page sent twice', [{ reply: 'loop', path: 'approval-domestic', times: 1 }], [3, 2, 1]],
    ['twins on pages of their own', [], [2, 2, 2]],
  ])('is not fooled by %s', async (_, rules, amounts) => {
    const at = '2027-05-09T10:00:00+09:00';
    const cards = [
      { purchases: amounts.map((amount) => ({ amount, at, approvalNumber: String(amount) })) },
    ];
    const customer = await newCustomer(harness, { cards });
    await customer.bank('PUT /page-size', { size: 1 });
    await customer.misbehave(...rules);
    await customer.link();
    await harness.runJobs();
    expect(await spent(customer, '2027-05')).toEqual(amounts);
  });

  it("pages and sums a month of two cards to the same purchases as the month's whole list", async () => {
    const twin = { amount: 9_000, at: '2027-04-30T23:59:00+09:00', merchant: '서점' };
    const { customer } = await linked({
      cards: [{ bulk: 500 }, { purchases: [twin, { ...twin, approvalNumber: '7' }, twin] }],
    });
    await customer.bank('POST /purchase-change', {
      asset: (await customer.ledger()).cards[1]?.id,
      approvalNumber: '7',
      amount: 4_000,
    });
    await resync(customer);

    const paged = [];
    let cursor: string | undefined;
    do {
      const page = await customer.member.call('GET /cards/transactions', {
        query: { month: '2027-04', limit: 2, cursor },
      });
      paged.push(...page.items);
      cursor = page.nextCursor ?? undefined;
    } while (cursor);
    expect(paged).toEqual(await purchasesIn(customer, '2027-04'));

    const month = await customer.member.call('GET /cards', { query: { month: '2027-04' } });
    expect(totalOf(paged.filter(({ merchant }) => merchant === '서점'))).toBe(22_000);
    expect(month.categories).toEqual(expect.arrayContaining(totalsByCategory(paged)));
    expect(month.spent).toBe(totalOf(paged));
  });

  it('pages without a gap or a repeat while new rows arrive', async () => {
    const { customer, accounts } = await linked({
      accounts: [{ entries: [1, 2, 3, 4, 5].map((amount) => ({ amount })) }],
    });
    const params = { id: accounts[0]?.id ?? '' };
    const first = await customer.member.call('GET /accounts/:id/transactions', {
      params,
      query: { limit: 2 },
    });
    await customer.bank('POST /entries', { entries: [{ amount: 6 }] });
    await resync(customer);
    const query = { limit: 3, cursor: first.nextCursor ?? '' };
    const second = await customer.member.call('GET /accounts/:id/transactions', { params, query });
    expect([...first.items, ...second.items].map(({ amount }) => amount)).toEqual([5, 4, 3, 2, 1]);
    expect(second.nextCursor).toBeNull();
  });

  it.each([
    [{ cursor: 'nonsense' }, 400],
    [{ cursor: '0000-01-01_1' }, 400],
    [{ cursor: '2027-02-30_1' }, 400],
    [{ limit: 101 }, 400],
    [{ month: '0000-01' }, 200],
    [{ month: '9999-12' }, 200],
  ])('answers the query %o with %i', async (query, status) => {
    const { customer, accounts } = await linked({ accounts: [{}] });
    const reply = await customer.member.send('GET /accounts/:id/transactions', {
      params: { id: accounts[0]?.id },
      query,
    });
    expect(reply.status).toBe(status);
  });

  it('shows neither memos nor merchants without consent to them', async () => {
    const { customer } = await linked({
      accounts: [{ entries: [{ amount: 5, at: '2027-05-01T09:00:00+09:00' }] }],
      cards: [{ purchases: [{ amount: 7, at: '2027-05-01T09:00:00+09:00' }] }],
    });
    await customer.link({ memos: false, merchantNames: false });
    expect(await firstHistory(customer)).toMatchObject([{ amount: 5, memo: null }]);
    await harness.runJobs();
    expect(await purchasesIn(customer, '2027-05')).toMatchObject([{ amount: 7, merchant: null }]);
  });
});

// KakaoBank sends a change beside its approval, and Toss Bank in its place.
describe.each(['kakaobank', 'toss-bank'])('card purchases at %s', (institutionId) => {
  const withPurchases = (...list: object[]) =>
    linked({ cards: [{ purchases: list }] }, institutionId);

  it('keeps twin purchases as two', async () => {
    const coffee = { amount: 4_500, at: '2027-05-09T08:30:15+09:00', approvalNumber: '12345678' };
    const { customer } = await withPurchases(coffee, coffee);
    await resync(customer);
    expect(await spent(customer, '2027-05')).toEqual([4_500, 4_500]);
  });

  it('corrects a purchase in place', async () => {
    const { customer } = await withPurchases({
      amount: 20_000,
      at: '2027-05-09T19:00:00+09:00',
      approvalNumber: '1',
    });
    const [before] = await purchasesIn(customer, '2027-05');
    await customer.bank('POST /purchase-change', { approvalNumber: '1', amount: 24_000 });
    await resync(customer);
    expect(await purchasesIn(customer, '2027-05')).toMatchObject([
      { id: before?.id, amount: 24_000, status: 'corrected' },
    ]);
  });

  it("takes a cancellation off its purchase's month, and leaves its own month alone", async () => {
    const { customer } = await withPurchases(
      { amount: 50_000, at: '2027-03-28T12:00:00+09:00', approvalNumber: '1' },
      { amount: 3_000, at: '2027-05-02T12:00:00+09:00' },
    );
    expect(await spent(customer, '2027-03')).toEqual([50_000]);
    harness.advance(DAY_MS);
    await customer.bank('POST /purchase-change', { approvalNumber: '1' });
    await resync(customer);
    expect([await spent(customer, '2027-03'), await spent(customer, '2027-05')]).toEqual([
      [0],
      [3_000],
    ]);
  });

  it('ignores the cancellation of a purchase from before the history', async () => {
    const { customer } = await withPurchases({
      amount: 9_000,
      at: '2025-12-01T12:00:00+09:00',
      approvalNumber: '1',
    });
    await customer.bank('POST /purchase-change', { approvalNumber: '1' });
    await resync(customer);
    expect((await customer.member.call('GET /cards')).firstMonth).toBe('2027-05');
  });

  it('counts a purchase abroad in won, and never its dollars as won', async () => {
    const { customer } = await withPurchases(
      { amount: 27_000, at: '2027-05-03T12:00:00+09:00', abroad: { amount: 19.99 } },
      { amount: 13_500, at: '2027-05-02T12:00:00+09:00', abroad: { amount: 10, wonKnown: false } },
    );
    expect(await purchasesIn(customer, '2027-05')).toMatchObject([
      { amount: 27_000, foreign: { currency: 'USD', amount: 19.99 } },
      { amount: 0, foreign: { currency: 'USD', amount: 10 } },
    ]);
  });

  it("does not count the card's bill leaving the account as spending", async () => {
    const holdings = {
      accounts: [
        {
          opening: 1_000_000,
          entries: [{ amount: -300_000, at: '2027-05-08T09:00:00+09:00', memo: '카드대금' }],
        },
      ],
      cards: [
        { type: 'credit', purchases: [{ amount: 300_000, at: '2027-05-02T12:00:00+09:00' }] },
      ],
    };
    const { customer } = await linked(holdings, institutionId);
    expect(await spent(customer, '2027-05')).toEqual([300_000]);
  });
});
