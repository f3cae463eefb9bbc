import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startHarness } from '../../../testing/harness';
import { importSample } from '../../../testing/imports';
import { newCustomer } from '../../../testing/links';
import { claimMonth, dropEveryDigest, loadParts, saveDigest } from '../ledger/months/repository';

let harness;
beforeAll(async () => {
  harness = await startHarness();
});
afterAll(() => harness.close());

const at = (seoulTime) => `2027-${seoulTime.replace(' ', 'T')}:00+09:00`;
const search = async (member, query) => (await member.call('GET /transactions', { query })).items;
const flowsOf = (member, month) => member.call('GET /transactions/month', { query: { month } });
const categoriesIn = async (member, month) =>
  (await member.call('GET /cards', { query: { month } })).categories;
const setCategory = (member, { id }, body) =>
  member.send('PUT /transactions/:id/category', { params: { id }, body });

async function linked(holdings, institutionId) {
  const customer = await newCustomer(harness, holdings, institutionId);
  await customer.link();
  await harness.runJobs();
  return customer;
}

async function syncAgain(customer) {
  harness.advance(2 * 60_000);
  await customer.sync();
  await harness.runJobs();
}

async function withFiles(...names) {
  const member = await harness.newMember();
  for (const name of names) await importSample(member, name);
  return member;
}

describe('with a link', () => {
  const holdings = {
    accounts: [
      {
        name: '생활비',
        opening: 1_000_000,
        entries: [
          { amount: 3_000_000, at: at('01-25 09:00'), memo: '가상상사 급여' },
          { amount: -500_000, at: at('02-01 09:00'), memo: '저축' },
          { amount: -600_000, at: at('02-02 09:00'), memo: '월세' },
          { amount: -4_500, at: at('02-03 08:10'), memo: 'STARBUCKS' },
          { amount: -250_000, at: at('02-14 09:00'), memo: '신한카드' },
        ],
      },
      {
        name: '비상금',
        opening: 0,
        entries: [{ amount: 500_000, at: at('02-01 09:00'), memo: '입금' }],
      },
    ],
    cards: [
      {
        purchases: [
          { amount: 4_500, at: at('02-03 08:10') },
          { amount: 6_000, at: at('02-20 08:10') },
          { amount: 900_000, at: at('03-02 19:00'), merchant: '하이마트 성수점', instalments: 3 },
        ],
      },
    ],
  };
  let member;
  beforeAll(async () => {
    ({ member } = await linked(holdings));
  });

  test('a search covers accounts and cards, and shows a debit purchase once', async () => {
    const amountsOf = async (query) => (await search(member, query)).map(({ amount }) => amount);
    expect(await amountsOf({ q: 'ㅅㅌㅂㅅ' })).toEqual([-6_000, -4_500]);
    expect(await search(member, { q: 'star bucks' })).toMatchObject([
      { account: { type: 'card' }, paidFrom: { name: '생활비' }, balance: 2_895_500 },
    ]);
    expect(await amountsOf({ q: '60만원' })).toEqual([-600_000]);
    expect(await amountsOf({ from: '2027.2.2', to: '270214', minAmount: '1만' })).toEqual([
      -250_000, -600_000,
    ]);
    expect(await amountsOf({ q: '없는 가게' })).toEqual([]);
  });

  test('pages follow on, and a reversed range is refused', async () => {
    const paged = [];
    let cursor;
    do {
      const page = await member.call('GET /transactions', { query: { limit: 1, cursor } });
      paged.push(...page.items);
      cursor = page.nextCursor;
    } while (cursor);
    expect([paged.length, paged]).toEqual([8, await search(member)]);
    const reversed = await member.send('GET /transactions', {
      query: { from: '2027-03-02', to: '2027-03-01' },
    });
    expect(reversed).toMatchObject({ status: 400, body: { code: 'range_reversed', field: 'to' } });
  });

  test("a row of a card's or an account's list opens", async () => {
    const open = ({ transactionId: id }) =>
      member.call('GET /transactions/:id', { params: { id } });
    const [purchase] = (await member.call('GET /cards/transactions')).items;
    expect((await open(purchase)).purchase).toMatchObject({ amount: 900_000, instalments: 3 });
    const [{ id }] = (await member.call('GET /accounts')).items;
    const { items } = await member.call('GET /accounts/:id/transactions', { params: { id } });
    const roles = await Promise.all(items.map(async (row) => (await open(row)).role));
    expect(roles).toEqual(['card_bill', 'purchase', 'payment', 'own_transfer', 'income']);
    expect(
      (await setCategory(member, { id: items[0].transactionId }, { category: 'cafe' })).body.code,
    ).toBe('not_a_purchase');
  });

  test('a month counts no transfer or bill, and a debit purchase once', async () => {
    expect(await flowsOf(member, '2027-02')).toMatchObject({
      current: {
        moneyIn: 0,
        moneyOut: 610_500,
        unknownCardBills: 250_000,
        coverage: 'complete',
        isOver: true,
      },
      previous: { moneyIn: 3_000_000, moneyOut: 0 },
    });
    expect((await flowsOf(member, '2020-01')).current).toMatchObject({
      moneyIn: null,
      moneyOut: null,
    });
  });

  test('the trend follows the balances, and names what has no history', async () => {
    await member.call('POST /accounts', {
      body: { name: '보증금', kind: 'property', balance: 50_000_000 },
    });
    const { months, leftOut, freshness } = await member.call('GET /transactions/net-worth');
    expect(months.slice(-4).map(({ netWorth }) => netWorth)).toEqual([
      1_000_000, 4_000_000, 3_145_500, 3_145_500,
    ]);
    expect(leftOut).toMatchObject([{ name: '보증금', amount: 50_000_000 }]);
    expect(freshness).toMatchObject({ sources: ['link'], asOf: expect.any(String) });
  });

  test('a category feeds Spending and Recommend, and outlives a sync and a reconnect', async () => {
    const customer = await linked(holdings);
    const { member } = customer;
    const [later, earlier] = await search(member, { q: '스타벅스' });
    await setCategory(member, earlier, { category: 'education', scope: 'merchant' });
    expect((await setCategory(member, later, { category: 'travel' })).body).toMatchObject({
      category: 'travel',
      categoryScope: 'once',
    });
    expect(await categoriesIn(member, '2027-02')).toEqual([
      { category: 'travel', amount: 6_000 },
      { category: 'education', amount: 4_500 },
    ]);

    await customer.bank('POST /purchases', {
      purchases: [{ amount: 3_000, at: at('02-20 07:00') }],
    });
    await syncAgain(customer);
    const expected = [
      { category: 'education', amount: 7_500 },
      { category: 'travel', amount: 6_000 },
    ];
    expect(await categoriesIn(member, '2027-02')).toEqual(expected);
    expect(await search(member, { q: '3000' })).toHaveLength(1);
    await customer.link();
    await harness.runJobs();
    expect(await categoriesIn(member, '2027-02')).toEqual(expected);
    expect(
      (await member.call('GET /cards/recommend')).monthlySpend.map(({ category }) => category),
    ).toEqual(['education', 'travel']);

    // Unlinking erases the purchases, and so all but the choice for the merchant.
    await customer.unlink();
    await customer.link();
    await harness.runJobs();
    expect(await categoriesIn(member, '2027-02')).toEqual([
      { category: 'education', amount: 13_500 },
    ]);
  });

  test('merchant names that the member no longer shares are not found', async () => {
    const customer = await linked(holdings);
    expect(await search(customer.member, { q: '하이마트' })).toHaveLength(1);
    await customer.link({ memos: false, merchantNames: false });
    await harness.runJobs();
    expect(await search(customer.member, { q: '하이마트' })).toEqual([]);
    expect(await categoriesIn(customer.member, '2027-03')).toEqual([
      { category: 'other', amount: 900_000 },
    ]);
  });

  test('a digest whose days changed while it was built is not kept', async () => {
    const { db } = harness.context;
    const claim = await claimMonth(db, member.id, '2027-02');
    await dropEveryDigest(db, member.id);
    const stale = new Uint8Array(1);
    await saveDigest(db, {
      memberId: member.id,
      claim,
      basis: '',
      figures: stale,
      balances: stale,
      words: stale,
    });
    expect(await loadParts(db, member.id, 'figures', ['2027-02'])).toEqual([]);
  });
});

describe('with files', () => {
  const MONTHS = ['2026-10', '2026-11', '2026-12'];
  async function totalsOf(member) {
    const flows = await Promise.all(
      MONTHS.map(async (month) => (await flowsOf(member, month)).current),
    );
    return ['moneyIn', 'moneyOut', 'unknownCardBills'].map((name) =>
      flows.reduce((sum, flow) => sum + flow[name], 0),
    );
  }

  test('transfers between two banks and the bills of a card count as neither in nor out', async () => {
    const member = await withFiles('tossbank.xlsx', 'kakaobank-plain.xlsx', 'kakaobank-later.xlsx');
    const rows = await search(member, { limit: 100 });
    const amountsOf = (role) => rows.filter((row) => row.role === role).map(({ amount }) => amount);
    expect(amountsOf('card_bill')).toEqual([-669_500, -556_500, -487_350]);
    expect(
      amountsOf('own_transfer').filter((amount) => Math.abs(amount) === 1_200_000),
    ).toHaveLength(6);

    expect(await totalsOf(member)).toEqual([10_396_544, 2_984_190, 1_713_350]);
    await importSample(member, 'samsung-card.xlsx');
    expect(await totalsOf(member)).toEqual([10_396_544, 2_984_190 + 1_861_300, 0]);
  });

  test('regular costs are the rent and the phone', async () => {
    const member = await withFiles('tossbank.xlsx', 'kakaobank-plain.xlsx', 'kakaobank-later.xlsx');
    expect(await flowsOf(member)).toMatchObject({
      current: { month: '2026-12', regular: 674_890 },
      previous: { regular: 674_890 },
    });
  });

  test('undoing a file takes its rows from search and its month from the sums', async () => {
    const member = await withFiles('kakaobank-plain.xlsx');
    const { id } = await importSample(member, 'kakaobank-later.xlsx');
    expect(await search(member)).toHaveLength(39);
    await member.call('DELETE /imports/:id', { params: { id } });
    expect(await search(member)).toHaveLength(28);
    expect(await flowsOf(member, '2026-12')).toMatchObject({
      current: { moneyOut: null, coverage: 'partial' },
      previous: { coverage: 'complete' },
    });
  });

  test("a category set on another app's row holds when the bank's own file takes its place", async () => {
    const member = await withFiles('banksalad.zip');
    const purchases = async () =>
      (await search(member, { limit: 100, to: '2026-11-30' })).filter(({ category }) => category);
    const before = await purchases();
    for (const row of before) await setCategory(member, row, { category: 'travel' });
    await importSample(member, 'kakaobank-plain.xlsx');
    expect((await purchases()).map(({ category }) => category)).toEqual(before.map(() => 'travel'));
  });
});

test("a long history's digests are built before anyone reads them", async () => {
  const { member } = await linked({ accounts: [{ bulk: 10_000 }] });
  expect(await loadParts(harness.context.db, member.id, 'words', ['2027-02'])).toMatchObject([
    { month: '2027-02', sealed: expect.any(Uint8Array) },
  ]);
});
