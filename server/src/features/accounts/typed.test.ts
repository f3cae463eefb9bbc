import { MAX_TYPED_HOLDINGS } from '@csf/contract/accounts/errors';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startHarness, type Harness } from '../../../testing/harness';
import { newCustomer } from '../../../testing/links';

let harness: Harness;
beforeAll(async () => {
  harness = await startHarness();
});
afterAll(() => harness.close());

const DEPOSIT = { name: ' 전세  보증금 ', kind: 'property', balance: '1억 5천' };
const CARD = {
  name: '생활 카드',
  institutionId: 'shinhan-card',
  limit: '500만',
  used: '1,200,000원',
};

test('a typed asset counts in net worth, is dated by its last change, and can be deleted', async () => {
  const member = await harness.newMember();
  const added = await member.call('POST /accounts', { body: DEPOSIT });
  expect(added).toMatchObject({ name: '전세 보증금', balance: 150_000_000, institutionId: null });
  expect((await member.call('GET /home')).assets).toMatchObject({
    otherAssets: 150_000_000,
    netWorth: 150_000_000,
    loanCoverage: 'unknown',
    freshness: { sources: ['typed'] },
  });

  harness.advance(1000);
  const params = { id: added.id };
  const body = { ...DEPOSIT, balance: '2억' };
  const changed = await member.call('PUT /accounts/:id', { params, body });
  expect(changed).toMatchObject({ id: added.id, balance: 200_000_000 });
  expect(Date.parse(changed.freshness.asOf ?? '')).toBeGreaterThan(
    Date.parse(added.freshness.asOf ?? ''),
  );

  await member.call('DELETE /accounts/:id', { params });
  expect(await member.call('GET /accounts')).toMatchObject({ items: [], totals: null });
});

test('two typed accounts that look alike stay two, unasked, until the limit', async () => {
  const member = await harness.newMember();
  const body = { name: '적금', kind: 'savings', balance: 1_234_567, institutionId: 'k-bank' };
  for (let count = 0; count < MAX_TYPED_HOLDINGS; count += 1) {
    await member.call('POST /accounts', { body });
  }
  expect(await member.call('GET /accounts')).toMatchObject({
    totals: { savings: 123_456_700 },
    questions: [],
  });
  expect((await member.send('POST /cards', { body: CARD })).body).toMatchObject({
    code: 'too_many_holdings',
  });
});

test.each([
  [{ name: '   ' }, 'name', 'holding_name_length'],
  [{ kind: 'loan' }, 'kind', 'account_kind_unknown'],
  [{ institutionId: 'no-such-bank' }, 'institutionId', 'holding_institution_unknown'],
])('%j is refused beside its field', async (changes, field, code) => {
  const member = await harness.newMember();
  const reply = await member.send('POST /accounts', { body: { ...DEPOSIT, ...changes } });
  expect(reply).toMatchObject({ status: 400, body: { code, field } });
});

test('an account typed and then linked is asked about once, and the link outlives the entry', async () => {
  const customer = await newCustomer(harness, { accounts: [{ opening: 700_000 }] });
  const { member } = customer;
  const body = { name: '월급 통장', kind: 'deposit', balance: '50만', institutionId: 'kakaobank' };
  await member.call('POST /accounts', { body });
  harness.advance(1000);
  await customer.link();
  const [question] = (await member.call('GET /accounts')).questions;
  const ids = { firstId: question?.first.id ?? '', secondId: question?.second.id ?? '' };
  await member.call('PUT /accounts/pairing', { body: { ...ids, isSame: true } });
  const joined = await member.call('GET /accounts');
  expect(joined).toMatchObject({ items: [{ balance: 700_000 }], questions: [] });

  const params = { id: joined.items[0]?.id ?? '' };
  await member.call('DELETE /accounts/:id', { params });
  expect((await member.call('GET /accounts/:id', { params })).balance).toBe(700_000);
  expect((await member.send('PUT /accounts/:id', { params, body })).body).toMatchObject({
    code: 'holding_not_editable',
  });
});

test("a typed card and its link's are one card on Credit, and only the link's in spending", async () => {
  const customer = await newCustomer(
    harness,
    { cards: [{ name: '생활카드', type: 'credit' }] },
    'shinhan-card',
  );
  const { member } = customer;
  await member.call('POST /cards', { body: CARD });
  expect((await member.call('GET /cards')).items).toEqual([]);
  await customer.link();
  const { cards } = await member.call('GET /credit');
  expect(cards).toMatchObject([
    { limit: 5_000_000, used: 1_200_000, freshness: { sources: ['link', 'typed'] } },
  ]);

  harness.advance(1000);
  const params = { id: cards[0]?.id ?? '' };
  await member.call('PUT /cards/:id', { params, body: { ...CARD, used: 0 } });
  expect((await member.call('GET /cards')).items).toMatchObject([
    { freshness: { sources: ['link'] } },
  ]);
  await member.call('DELETE /cards/:id', { params });
  expect((await member.call('GET /credit')).cards).toMatchObject([{ limit: null, used: null }]);
});

test('a joined card says so, and can be taken apart', async () => {
  const cards = [{ name: '생활카드', type: 'credit' as const }];
  const customer = await newCustomer(harness, { cards }, 'shinhan-card');
  const { member } = customer;
  await member.call('POST /cards', { body: CARD });
  await customer.link();
  const { items } = await member.call('GET /cards');
  expect(items).toMatchObject([{ isJoined: true }]);

  await member.call('DELETE /accounts/:id/pairing', { params: { id: items[0]?.id ?? '' } });
  expect((await member.call('GET /cards')).items).toMatchObject([{ isJoined: false }]);
  expect((await member.call('GET /accounts')).questions).toMatchObject([
    { first: { type: 'card' } },
  ]);
});

test('a debt with no account is listed beside the accounts', async () => {
  const member = await harness.newMember({
    choices: { life: { loans: [{ principal: 9_000_000 }] } },
  });
  await member.call('POST /credit/refresh');
  expect(await member.call('GET /accounts')).toMatchObject({
    items: [],
    otherLoans: [{ principal: 9_000_000, source: 'bureau' }],
    totals: { accountCount: 0, loanCoverage: 'complete' },
  });
});
