import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import { startHarness, type Harness } from '../../../testing/harness';
import { newCustomer } from '../../../testing/links';

const HOUR_MS = 3_600_000;

let harness: Harness;
beforeAll(async () => {
  harness = await startHarness({ startAt: new Date('2027-03-10T03:00:00Z') });
});
afterEach(() => harness.control('PUT /faults/lenders', { mode: 'ok' }));
afterAll(() => harness.close());

const purchase = (day: string, amount: number, merchant = '스타벅스 강남R점') => ({
  at: `${day}T12:00:00+09:00`,
  amount,
  merchant,
});

async function debitSpender(purchases: object[], consent = {}) {
  const customer = await newCustomer(harness, { cards: [{ type: 'debit', purchases }] });
  await customer.link(consent);
  await harness.runJobs();
  return customer.member;
}

test('the top three come from the three full months before this one', async () => {
  const member = await debitSpender([
    purchase('2026-11-30', 900_000),
    purchase('2026-12-01', 300_000),
    purchase('2027-01-15', 600_000, '김밥천국'),
    purchase('2027-02-28', 300_000),
    purchase('2027-03-01', 900_000),
  ]);
  expect(await member.call('GET /cards/recommend')).toMatchObject({
    status: 'ready',
    months: ['2026-12', '2027-01', '2027-02'],
    monthlySpend: [
      { category: 'cafe', amount: 200_000 },
      { category: 'dining', amount: 200_000 },
    ],
    items: [
      {
        name: '골목미식 카드',
        institutionId: 'shinhan-card',
        annualFee: 18_000,
        monthlyBenefit: 24_000,
        capped: false,
        working: [
          { category: 'dining', monthlySpend: 200_000, rate: 7, benefit: 14_000 },
          { category: 'cafe', monthlySpend: 200_000, rate: 5, benefit: 10_000 },
        ],
      },
      { name: '아침길 카드', monthlyBenefit: 15_000, capped: true },
      { name: '주말극장 카드', monthlyBenefit: 10_800, capped: false },
    ],
  });
});

test('a shorter history is averaged over the months that it has', async () => {
  const member = await debitSpender([purchase('2027-02-03', 90_000)]);
  expect(await member.call('GET /cards/recommend')).toMatchObject({
    months: ['2027-02'],
    monthlySpend: [{ category: 'cafe', amount: 90_000 }],
  });
});

test('a first month of two days is left out of the average', async () => {
  const member = await debitSpender([
    purchase('2027-01-30', 10_000),
    purchase('2027-02-15', 90_000),
  ]);
  expect(await member.call('GET /cards/recommend')).toMatchObject({
    months: ['2027-02'],
    monthlySpend: [{ category: 'cafe', amount: 90_000 }],
  });
});

test('a member with no links is told to link a card, even with the catalogue down', async () => {
  await harness.control('PUT /faults/lenders', { mode: 'down' });
  const member = await harness.newMember();
  expect(await member.call('GET /cards/recommend')).toMatchObject({
    status: 'no_cards',
    items: [],
  });
});

test('nothing is recommended from a history that is still arriving', async () => {
  const customer = await newCustomer(harness);
  await customer.link();
  expect((await customer.member.call('GET /cards/recommend')).status).toBe('fetching');
  await harness.runJobs();
  expect((await customer.member.call('GET /cards/recommend')).items).toHaveLength(3);
});

test.each([
  ['no purchases', []],
  ["only this month's", [purchase('2027-03-02', 4500)]],
  ['only older ones', [purchase('2026-08-02', 4500)]],
])('%s is no spending', async (_, purchases) => {
  const member = await debitSpender(purchases);
  expect((await member.call('GET /cards/recommend')).status).toBe('no_spending');
});

test('without merchant names the member is told to allow them', async () => {
  const member = await debitSpender([purchase('2027-02-03', 4500)], { merchantNames: false });
  expect((await member.call('GET /cards/recommend')).status).toBe('no_merchant_names');
});

test('the catalogue is kept for an hour; after that, with it down, the member is asked to retry', async () => {
  harness.advance(HOUR_MS);
  const member = await debitSpender([purchase('2027-02-03', 4500)]);
  await member.call('GET /cards/recommend');
  await harness.control('PUT /faults/lenders', { mode: 'down' });
  expect((await member.call('GET /cards/recommend')).items).toHaveLength(3);

  harness.advance(HOUR_MS);
  expect(await member.send('GET /cards/recommend')).toMatchObject({
    status: 502,
    body: { code: 'provider_unavailable' },
  });
});

test('a month that an expired link saw only part of is left out, and the link is named', async () => {
  const purchases = [purchase('2027-02-03', 4500)];
  const customer = await newCustomer(harness, { cards: [{ purchases }] });
  await customer.link();
  await harness.runJobs();
  await customer.bank('POST /end-consent');
  harness.advance(HOUR_MS);
  await customer.sync();
  await harness.runJobs();
  expect((await customer.member.call('GET /cards/recommend')).coverage).toBe('complete');

  harness.advance(30 * 24 * HOUR_MS);
  expect(await customer.member.call('GET /cards/recommend')).toMatchObject({
    months: ['2027-02'],
    monthlySpend: [{ amount: 4500 }],
    freshness: { gaps: [{ kind: 'expired', institutionId: 'kakaobank' }] },
  });
});
