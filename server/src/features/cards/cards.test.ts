import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { startHarness, type Harness } from '../../../testing/harness';
import { newCustomer, type Customer } from '../../../testing/links';

let harness: Harness;
beforeAll(async () => {
  harness = await startHarness({ startAt: new Date('2027-05-10T03:00:00Z') });
});
afterAll(() => harness.close());

const at = (seoulTime: string) => `2027-${seoulTime.replace(' ', 'T')}:00+09:00`;

async function linked(holdings: object, institutionId?: string) {
  const customer = await newCustomer(harness, holdings, institutionId);
  await customer.link();
  await harness.runJobs();
  return customer;
}

const withPurchases = (purchases: object[], institutionId?: string) =>
  linked({ cards: [{ purchases }] }, institutionId);

async function syncAgain(customer: Customer) {
  harness.advance(10 * 60_000);
  await customer.sync();
  await harness.runJobs();
}

const cardsOf = ({ member }: Customer, month?: string) =>
  member.call('GET /cards', { query: { month } });
const rowsOf = async ({ member }: Customer, month?: string) =>
  (await member.call('GET /cards/transactions', { query: { month } })).items;

async function setTarget(customer: Customer, monthlyTarget: number | string | null) {
  const params = { id: (await cardsOf(customer)).items[0]!.id };
  return customer.member.call('PATCH /cards/:id', { params, body: { monthlyTarget } });
}

describe('spending', () => {
  test('a member with no links has no cards and has spent nothing', async () => {
    const member = await harness.newMember({ consents: { mydata: false } });
    expect(await member.call('GET /cards')).toMatchObject({
      items: [],
      month: '2027-05',
      firstMonth: '2027-05',
      spent: 0,
      coverage: 'complete',
    });
    expect(await member.call('GET /cards/transactions')).toEqual({ items: [], nextCursor: null });
  });

  test('a month is totalled by card and by category, once its history is here', async () => {
    const customer = await newCustomer(harness, {
      cards: [
        { name: '커피용', purchases: [{ amount: 4500 }, { amount: 9000, at: at('02-03 09:00') }] },
        { name: '장보기용', purchases: [{ amount: 52_000, merchant: '이마트 왕십리점' }] },
      ],
    });
    await customer.link();
    expect((await cardsOf(customer)).coverage).toBe('fetching');
    await harness.runJobs();
    expect(await cardsOf(customer)).toMatchObject({
      items: [
        { name: '커피용', spent: 4500, monthlyTarget: null, progress: null },
        { name: '장보기용', spent: 52_000 },
      ],
      firstMonth: '2027-02',
      spent: 56_500,
      categories: [
        { category: 'groceries', amount: 52_000 },
        { category: 'cafe', amount: 4500 },
      ],
      coverage: 'complete',
    });
  });

  test('two equal payments in one second are two rows, after the next sync too', async () => {
    const twin = { amount: 4500, at: at('05-09 08:30') };
    const customer = await withPurchases([twin, twin]);
    await syncAgain(customer);
    expect(await rowsOf(customer)).toMatchObject([{ amount: 4500 }, { amount: 4500 }]);
  });

  describe.each(['kakaobank', 'toss-bank'])('at %s', (institutionId) => {
    test('a purchase corrected in a later sync is one row, at its new amount', async () => {
      const purchase = { amount: 20_000, at: at('05-08 19:00'), approvalNumber: '11110001' };
      const customer = await withPurchases([purchase], institutionId);
      await customer.bank('POST /purchase-change', { approvalNumber: '11110001', amount: 24_000 });
      await syncAgain(customer);
      expect(await rowsOf(customer)).toMatchObject([{ amount: 24_000, status: 'corrected' }]);
      expect((await cardsOf(customer)).spent).toBe(24_000);
    });

    test("April's refund of a March purchase lowers March and leaves April", async () => {
      const purchases = [
        { amount: 50_000, at: at('03-28 14:00'), approvalNumber: '11110002' },
        { amount: 7000, at: at('03-29 14:00') },
        { amount: 12_000, at: at('04-02 09:00') },
      ];
      const customer = await newCustomer(harness, { cards: [{ purchases }] }, institutionId);
      await customer.bank('POST /purchase-change', {
        approvalNumber: '11110002',
        at: at('04-02 10:00'),
      });
      await customer.link();
      await harness.runJobs();
      expect((await cardsOf(customer, '2027-03')).spent).toBe(7000);
      expect((await cardsOf(customer, '2027-04')).spent).toBe(12_000);
      expect(await rowsOf(customer, '2027-03')).toMatchObject([
        { amount: 7000 },
        { amount: 0, originalAmount: 50_000, status: 'cancelled' },
      ]);
    });
  });

  test('neither the card bill nor a transfer is spending', async () => {
    const entries = [
      { amount: -300_000, memo: '카드대금', at: at('05-07 09:00') },
      { amount: -80_000, memo: '이체', at: at('05-08 09:00') },
    ];
    const customer = await linked({
      accounts: [{ opening: 1_000_000, entries }],
      cards: [{ type: 'credit', purchases: [{ amount: 300_000, at: at('05-02 12:00') }] }],
    });
    expect((await cardsOf(customer)).spent).toBe(300_000);
  });

  test("payments either side of Seoul's midnight fall in different months", async () => {
    const customer = await withPurchases([
      { amount: 1000, at: at('04-30 23:59') },
      { amount: 2000, at: at('05-01 00:10') },
    ]);
    expect((await cardsOf(customer, '2027-04')).spent).toBe(1000);
    expect((await cardsOf(customer, '2027-05')).spent).toBe(2000);
  });

  test('dollars with no won amount keep their currency and stay out of the total', async () => {
    const customer = await withPurchases([
      { amount: 138_000, abroad: { amount: 100, wonKnown: false } },
    ]);
    expect(await rowsOf(customer)).toMatchObject([
      { amount: 0, foreign: { currency: 'USD', amount: 100 } },
    ]);
    expect((await cardsOf(customer)).spent).toBe(0);
  });

  test('without consent to merchant names, every purchase is "other"', async () => {
    const customer = await newCustomer(harness, { cards: [{ purchases: [{ amount: 4500 }] }] });
    await customer.link({ merchantNames: false });
    await harness.runJobs();
    expect(await rowsOf(customer)).toMatchObject([{ merchant: null, category: 'other' }]);
  });

  test("one card's purchases come in pages, newest first", async () => {
    const purchases = [1, 2, 3].map((day) => ({ amount: day * 1000, at: at(`05-0${day} 12:00`) }));
    const customer = await linked({ cards: [{ purchases }, { purchases: [{ amount: 9 }] }] });
    const query = { cardId: (await cardsOf(customer)).items[0]!.id, limit: 2 };
    const first = await customer.member.call('GET /cards/transactions', { query });
    const second = await customer.member.call('GET /cards/transactions', {
      query: { ...query, cursor: first.nextCursor! },
    });
    expect([...first.items, ...second.items].map(({ amount }) => amount)).toEqual([
      3000, 2000, 1000,
    ]);
    expect(second.nextCursor).toBeNull();
  });

  test('a closed card is listed only for the months of its use', async () => {
    const customer = await linked({
      cards: [{ id: 'old', purchases: [{ amount: 5000, at: at('04-05 12:00') }] }],
    });
    await customer.bank('POST /close', { asset: 'old' });
    await syncAgain(customer);
    expect((await cardsOf(customer)).items).toEqual([]);
    expect((await cardsOf(customer, '2027-04')).items).toMatchObject([
      { closed: true, spent: 5000 },
    ]);
  });

  test.each([
    ['2027-13', 400],
    ['0000-01', 200],
    ['9999-12', 200],
    ['2030-01', 200],
  ])('the month %s is answered with %d', async (month, status) => {
    const { member } = await withPurchases([{ amount: 4500 }]);
    for (const route of ['GET /cards', 'GET /cards/transactions']) {
      expect((await member.send(route, { query: { month } })).status).toBe(status);
    }
  });
});

describe('a target', () => {
  test('is read as typed, can be passed, and can be removed', async () => {
    const customer = await withPurchases([{ amount: 150_000 }]);
    expect(await setTarget(customer, '50만원')).toMatchObject({
      monthlyTarget: 500_000,
      progress: 30,
    });
    await setTarget(customer, 100_000);
    expect((await cardsOf(customer)).items).toMatchObject([{ progress: 150 }]);
    await setTarget(customer, null);
    expect((await cardsOf(customer)).items).toMatchObject([{ monthlyTarget: null }]);
  });

  test('that is refused names its field and cause, and leaves the old one', async () => {
    const customer = await withPurchases([]);
    const { id } = await setTarget(customer, 100_000_000);
    const refusals = [
      [0, 'target_out_of_range'],
      [100_000_001, 'target_out_of_range'],
      [1.5, 'amount_fraction'],
      ['많이', 'amount_invalid'],
      [true, 'invalid_input'],
      [undefined, 'input_missing'],
    ];
    for (const [monthlyTarget, code] of refusals) {
      expect(
        await customer.member.send('PATCH /cards/:id', { params: { id }, body: { monthlyTarget } }),
      ).toMatchObject({ status: 400, body: { code, field: 'monthlyTarget' } });
    }
    expect((await cardsOf(customer)).items).toMatchObject([{ monthlyTarget: 100_000_000 }]);
  });

  test('outlasts a sync and a reconnect, and goes with the link', async () => {
    const customer = await withPurchases([{ amount: 4500 }]);
    const { id } = await setTarget(customer, 500_000);
    await customer.bank('POST /end-consent');
    await syncAgain(customer);
    expect((await cardsOf(customer)).items).toMatchObject([{ linkStatus: 'expired' }]);
    expect((await cardsOf(customer)).coverage).toBe('partial');
    expect((await cardsOf(customer, '2027-04')).coverage).toBe('complete');

    await customer.link();
    await harness.runJobs();
    expect((await cardsOf(customer)).items).toMatchObject([
      { id, linkStatus: 'active', monthlyTarget: 500_000, spent: 4500 },
    ]);

    await customer.unlink();
    await harness.runJobs();
    await customer.link();
    expect((await cardsOf(customer)).items).toMatchObject([{ monthlyTarget: null }]);
  });

  test("and the purchases of another member's card are not found", async () => {
    const { id } = await setTarget(await withPurchases([{ amount: 4500 }]), 500_000);
    const { member } = await withPurchases([]);
    const change = { params: { id }, body: { monthlyTarget: 1 } };
    expect((await member.send('PATCH /cards/:id', change)).status).toBe(404);
    const rows = await member.send('GET /cards/transactions', { query: { cardId: id } });
    expect(rows.status).toBe(404);
  });
});
