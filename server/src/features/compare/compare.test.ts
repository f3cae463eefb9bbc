import { DAY_MS } from '@csf/contract/time/seoul';
import { afterAll, afterEach, beforeAll, describe, expect, onTestFinished, test, vi } from 'vitest';
import { type Harness, startHarness } from '../../../testing/harness';
import { askLender } from '../../providers/lenders';

vi.mock('../../providers/lenders', { spy: true });

const WAIT_MS = 12_345;

let harness: Harness;
beforeAll(async () => {
  harness = await startHarness({
    settings: { LENDER_WAIT_MS: String(WAIT_MS), SAVED_COMPARISONS_LIMIT: '3' },
  });
});
afterEach(() => harness.control('PUT /faults/lenders', { mode: 'ok' }));
afterAll(() => harness.close());

const body = {
  purpose: 'living',
  amount: 10_000_000,
  income: 50_000_000,
  employment: 'employee',
  housing: 'jeonse',
  termMonths: 12,
} as const;

function borrower({ life = {}, all = {}, each = {} } = {}) {
  const lenders = { all: { mode: 'answer', delayMs: 0, ...all }, each };
  const choices = { life: { score: 850, loans: [], ...life }, traits: { lenders } };
  return harness.newMember({ choices });
}

describe('comparing', () => {
  test('offers come lowest rate first, with the payment on the amount asked for', async () => {
    const each = { kakaobank: { rate: 3 }, 'toss-bank': { rate: 2.5 }, 'k-bank': { rate: 5 } };
    const member = await borrower({ each });
    const comparison = await member.call('POST /compare', { body });

    expect(comparison).toMatchObject({
      ...body,
      userId: member.id,
      lenders: { asked: 64, offered: 64, declined: 0, silent: 0 },
    });
    const rates = comparison.offers.map((offer) => offer.rate);
    expect(rates).toEqual(rates.toSorted((first, second) => first - second));
    expect(comparison.offers.slice(0, 2)).toMatchObject([
      { institutionId: 'toss-bank', institutionName: '토스뱅크', rate: 2.5, expired: false },
      { institutionId: 'kakaobank', institutionNameEn: 'KakaoBank', comparisonId: comparison.id },
    ]);
    expect(comparison.offers.find((offer) => offer.institutionId === 'k-bank')).toMatchObject({
      principal: 10_000_000,
      monthlyPayment: 856_075,
      totalInterest: 272_898,
    });
    expect(comparison.offers[0]).not.toHaveProperty('reference');
    expect(await member.call('GET /compare/:id', { params: { id: comparison.id } })).toEqual(
      comparison,
    );
  });

  test('the payment is on the limit when that is less than the amount', async () => {
    const member = await borrower();
    const { offers } = await member.call('POST /compare', {
      body: { ...body, employment: 'unemployed', income: '0' },
    });
    expect(offers.map((offer) => offer.principal)).toEqual([3_000_000, 3_000_000, 3_000_000]);
  });

  test('a higher score brings a lower rate, and comparing leaves the score alone', async () => {
    const member = await borrower({ life: { score: 700 } });
    const before = await member.call('POST /compare', { body });
    expect(await member.call('POST /credit/refresh')).toMatchObject({ score: 700 });
    await harness.control(`PUT /people/${member.person.phone}/score`, { score: 900 });
    const after = await member.call('POST /compare', { body });
    expect(after.offers[0]?.rate).toBeLessThan(before.offers[0]?.rate ?? 0);
    expect(after.lenders.offered).toBeGreaterThan(before.lenders.offered);
  });

  test('lenders that fail, talk nonsense or are late are counted, and the rest appear', async () => {
    const each = {
      kakaobank: { mode: 'down' },
      'k-bank': { mode: 'garbled' },
      'toss-bank': { mode: 'silent' },
    };
    const member = await borrower({ each });
    const timers = vi.spyOn(globalThis, 'setTimeout');
    onTestFinished(() => timers.mockRestore());
    const asked = vi.mocked(askLender).mockClear();
    const comparing = member.call('POST /compare', { body });

    // The cut-off is rung by hand, once only the silent lender is left.
    const settled = () => asked.mock.settledResults.filter(({ type }) => type !== 'incomplete');
    await expect.poll(() => settled().length).toBe(63);
    const cutOffs = timers.mock.calls.filter(([, delay]) => delay === WAIT_MS);
    expect(cutOffs).toHaveLength(1);
    for (const [cutOff] of cutOffs) cutOff();
    expect((await comparing).lenders).toEqual({ asked: 64, offered: 61, declined: 0, silent: 3 });
  });

  test('a rate of 20% is shown, and one above it is not', async () => {
    const member = await borrower({ each: { kakaobank: { rate: 20 }, 'k-bank': { rate: 20.01 } } });
    const { offers, declines } = await member.call('POST /compare', { body });
    expect(offers.at(-1)).toMatchObject({ institutionId: 'kakaobank', rate: 20 });
    expect(declines).toEqual([{ reason: 'above_legal_rate', count: 1 }]);
  });

  test('when all decline, the comparison holds their reasons', async () => {
    const member = await borrower({ life: { loans: [{ daysPastDue: 3 }] } });
    expect(await member.call('POST /compare', { body })).toMatchObject({
      offers: [],
      declines: [{ reason: 'overdue', count: 64 }],
    });
  });

  test('a member with no score hears from the lenders that take one', async () => {
    const member = await borrower({ life: { score: undefined, creditMonths: null } });
    const { offers, declines } = await member.call('POST /compare', { body });
    expect(offers.map((offer) => offer.institutionId)).toContain('toss-bank');
    expect(declines.map((decline) => decline.reason)).toEqual(['no_score']);
  });

  test('when nobody answers, nothing is saved', async () => {
    const member = await borrower({ all: { mode: 'down' } });
    expect(await member.send('POST /compare', { body })).toMatchObject({
      status: 502,
      body: { code: 'no_lender_answered' },
    });
    await harness.control('PUT /faults/lenders', { mode: 'down' });
    expect((await member.send('POST /compare', { body })).body.code).toBe('provider_unavailable');
    expect((await member.call('GET /compare')).items).toEqual([]);
  });
});

describe('input', () => {
  test('amounts are read as people type them', async () => {
    const member = await borrower();
    const typed = { ...body, amount: '500만원', income: '1억 2천', termMonths: undefined };
    expect(await member.call('POST /compare', { body: typed })).toMatchObject({
      amount: 5_000_000,
      income: 120_000_000,
      termMonths: 36,
    });
  });

  test.each([
    [{ amount: 499_999 }, 'loan_amount_range', 'amount'],
    [{ amount: 300_000_001 }, 'loan_amount_range', 'amount'],
    [{ amount: '1e7' }, 'amount_invalid', 'amount'],
    [{ income: '3500' }, 'income_range', 'income'],
    [{ purpose: 'holiday' }, 'purpose_missing', 'purpose'],
    [{ housing: undefined }, 'housing_missing', 'housing'],
    [{ termMonths: 13 }, 'invalid_input', 'termMonths'],
  ])('%j is refused as %s', async (change, code, field) => {
    const reply = await (await borrower()).send('POST /compare', { body: { ...body, ...change } });
    expect(reply).toMatchObject({ status: 400, body: { code, field } });
  });
});

describe('saved comparisons', () => {
  test('they list newest first with three offers each, and deleting is immediate', async () => {
    const member = await borrower();
    const first = await member.call('POST /compare', { body });
    const second = await member.call('POST /compare', { body });
    const page = await member.call('GET /compare', { query: { limit: 1 } });
    expect(page.items).toMatchObject([{ id: second.id, bestOffers: second.offers.slice(0, 3) }]);
    const cursor = page.nextCursor ?? undefined;
    expect((await member.call('GET /compare', { query: { cursor } })).items).toMatchObject([
      { id: first.id },
    ]);

    await member.call('DELETE /compare/:id', { params: { id: second.id } });
    expect((await member.send('GET /compare/:id', { params: { id: second.id } })).status).toBe(404);
    expect((await member.call('GET /compare')).items).toHaveLength(1);
  });

  test('a retry with the same key saves once, and the limit refuses one more', async () => {
    const member = await borrower();
    const key = { 'idempotency-key': 'one-tap' };
    const first = await member.call('POST /compare', { body }, key);
    expect((await member.call('POST /compare', { body }, key)).id).toBe(first.id);
    const more = await Promise.all([1, 2, 3].map(() => member.send('POST /compare', { body })));
    expect(more.map((reply) => reply.status).sort()).toEqual([200, 200, 409]);
  });

  test("another member's comparison is not found", async () => {
    const { id, offers } = await (await borrower()).call('POST /compare', { body });
    const other = await borrower();
    const request = { params: { id }, body: { offerId: offers[0]?.id } };
    expect((await other.send('GET /compare/:id', { params: { id } })).status).toBe(404);
    expect((await other.send('DELETE /compare/:id', { params: { id } })).status).toBe(404);
    expect((await other.send('POST /compare/:id/hand-off', request)).status).toBe(404);
  });

  test('a saved comparison is listed by its live offers once the best have expired', async () => {
    const brief = { rate: 1, validForMs: 60_000 };
    const each = { kakaobank: brief, 'toss-bank': brief, 'k-bank': brief };
    const member = await borrower({ all: { validForMs: DAY_MS }, each });
    const { offers } = await member.call('POST /compare', { body });
    harness.advance(60_000);
    expect((await member.call('GET /compare')).items[0]?.bestOffers).toEqual(offers.slice(3, 6));
  });

  test("an offer leads to the lender's page until it expires, and is then refused", async () => {
    const member = await borrower({
      all: { validForMs: DAY_MS },
      each: { kakaobank: { rate: 1 } },
    });
    const { id, offers } = await member.call('POST /compare', { body });
    const request = { params: { id }, body: { offerId: offers[0]?.id ?? '' } };
    const { url } = await member.call('POST /compare/:id/hand-off', request);
    expect(await (await fetch(url)).text()).toMatch(/카카오뱅크[^]*1\.00%/);

    harness.advance(DAY_MS);
    const saved = await member.call('GET /compare/:id', { params: { id } });
    expect(saved.offers.filter((offer) => !offer.expired)).toEqual([]);
    expect(await member.send('POST /compare/:id/hand-off', request)).toMatchObject({
      status: 409,
      body: { code: 'offer_expired' },
    });
    expect((await fetch(url)).status).toBe(410);
  });
});
