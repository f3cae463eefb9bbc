import { afterAll, beforeAll, expect, test } from 'vitest';
import { startHarness } from '../../../testing/harness';
import { importSample, sampleUpload, spentIn, transactionsHeld } from '../../../testing/imports';
import { SAMPLES } from '../../../testing/statements/samples';

let harness;
beforeAll(async () => {
  harness = await startHarness({ providers: [] });
});
afterAll(() => harness.close());

const expectedOf = (name) => SAMPLES.find(({ file }) => file === name);

test.each(SAMPLES)(
  '$file gives its known figures, and nothing more a second time',
  async (known) => {
    const member = await harness.newOwner();
    const { rows, moneyIn, moneyOut } = known;
    const reply = await importSample(member, known.file);
    expect(reply).toMatchObject({ rows, added: rows, moneyIn, moneyOut });
    if (known.kind === 'bank') {
      const [{ id, balance }] = reply.accounts;
      expect(balance).toBe(known.balance);
      expect(await member.call('GET /accounts/:id', { params: { id } })).toMatchObject({ balance });
      expect(await transactionsHeld(member)).toHaveLength(rows);
    }
    if (known.last4) expect([...reply.accounts, ...reply.cards][0].last4).toBe(known.last4);

    const again = await importSample(member, known.file);
    expect(again).toMatchObject({ rows, added: 0 });
    expect(again.accounts.map(({ id }) => id)).toEqual(reply.accounts.map(({ id }) => id));
    if (known.spending !== null) expect(await spentIn(member, reply.period)).toBe(known.spending);
  },
);

test('an overlapping period adds only what is new, and undoing it brings back the older balance', async () => {
  const member = await harness.newOwner();
  const [first, later] = [expectedOf('kakaobank.xlsx'), expectedOf('kakaobank-later.xlsx')];
  const params = { id: (await importSample(member, first.file)).accounts[0].id };
  expect((await importSample(member, 'kakaobank-plain.xlsx')).added).toBe(0);
  const { id, added } = await importSample(member, later.file);
  expect(added).toBe(later.addedAfterFirst);
  expect(await transactionsHeld(member)).toHaveLength(first.rows + added);
  expect((await member.call('GET /accounts/:id', { params })).balance).toBe(later.balance);

  await member.call('DELETE /imports/:id', { params: { id } });
  expect(await transactionsHeld(member)).toHaveLength(first.rows);
  expect((await member.call('GET /accounts/:id', { params })).balance).toBe(first.balance);
});

test("Banksalad's score, loans and assets reach Home, and go when it is undone", async () => {
  const member = await harness.newOwner();
  const known = expectedOf('banksalad.zip');
  const { id, accounts: found } = await importSample(member, known.file);
  expect(found).toHaveLength(known.assetCount);
  const { credit, assets } = await member.call('GET /home');
  expect(credit.latest.score).toBe(known.score);
  expect(assets).toMatchObject({
    loan: known.debtsTotal,
    netWorth: known.assetsTotal - known.debtsTotal,
  });
  expect((await member.call('GET /loans')).items).toMatchObject(known.loans);
  const accounts = (await member.call('GET /accounts')).items;
  expect(accounts).toHaveLength(known.assetCount);

  await member.call('DELETE /imports/:id', { params: { id } });
  expect(await member.call('GET /home')).toMatchObject({ credit: { latest: null }, assets: null });
  expect((await member.call('GET /loans')).items).toEqual([]);
});

test.each([
  [['kakaobank.xlsx', 'banksalad.zip'], 'sameAsKakaobank', 28],
  [['banksalad.zip', 'kakaobank.xlsx'], 'sameAsKakaobank', 28],
  [['kakaobank.xlsx', 'banksalad.zip', 'kakaobank-later.xlsx'], 'sameAsKakaobankOrLater', 39],
])('%j count the rows that they share once', async (names, figure, bankRows) => {
  const member = await harness.newOwner();
  const known = expectedOf('banksalad.zip');
  let added = 0;
  for (const name of names) added += (await importSample(member, name)).added;
  expect(added).toBe(bankRows + known.rows - known[figure]);
  const { items } = await member.call('GET /accounts');
  expect(items).toHaveLength(known.assetCount);
  const period = { from: '2025-12-31', to: '2026-12-31' };
  expect(await spentIn(member, period)).toBe(known.spending);
});

test('accounts that the ledger joined can be taken apart, and joined again', async () => {
  const member = await harness.newOwner();
  await importSample(member, 'banksalad.zip');
  const params = { id: (await importSample(member, 'kakaobank.xlsx')).accounts[0].id };
  const joined = await member.call('GET /accounts');
  expect(await member.call('GET /accounts/:id', { params })).toMatchObject({ isJoined: true });

  await member.call('DELETE /accounts/:id/pairing', { params });
  await importSample(member, 'kakaobank-plain.xlsx');
  const { items, questions } = await member.call('GET /accounts');
  expect(items).toHaveLength(joined.items.length + 1);
  expect(questions).toHaveLength(1);
  const [{ first, second }] = questions;
  const body = { firstId: first.id, secondId: second.id, isSame: true };
  await member.call('PUT /accounts/pairing', { body });
  expect(await member.call('GET /accounts')).toMatchObject({
    totals: joined.totals,
    questions: [],
  });
  expect(await member.call('GET /accounts/:id', { params })).toMatchObject({ isJoined: true });
});

test('files that are previewed together count an overlap once, and nothing is stored', async () => {
  const member = await harness.newOwner();
  const [first, ...others] = ['kakaobank.xlsx', 'kakaobank-later.xlsx', 'banksalad.zip'].map(
    sampleUpload,
  );
  const addedOf = (reply) => [reply, ...reply.others].map(({ added }) => added);
  const preview = await member.call('POST /imports', { body: { ...first, others, preview: true } });
  expect(addedOf(preview)).toEqual([28, 11, 14]);
  expect(preview.id).toBeNull();
  expect(preview.latestRows).toHaveLength(3);
  expect((await member.call('GET /imports')).items).toEqual([]);
  expect(await member.call('GET /home')).toMatchObject({ credit: { latest: null }, assets: null });

  const saved = await member.call('POST /imports', { body: { ...first, others } });
  expect(addedOf(saved)).toEqual([28, 11, 14]);
  expect((await member.call('GET /imports')).items.map(({ fileName }) => fileName)).toEqual([
    'banksalad.zip',
    'kakaobank-later.xlsx',
    'kakaobank.xlsx',
  ]);
});
