import { expect, test } from 'vitest';
import { findInstitution } from '@csf/contract/institutions/directory';
import { balancesOf, entriesOf, read } from '../../../../testing/statements/read';
import { readSample, SAMPLES } from '../../../../testing/statements/samples';

const sum = (amounts) => amounts.reduce((total, amount) => total + amount, 0);
const sampleOf = (name) => SAMPLES.find(({ file }) => file === name);
const readNamed = (name) => read(readSample(name).bytes, readSample(name));
const standing = (entries, purpose) =>
  entries
    .filter((entry) => entry.purpose === purpose && entry.currency === 'KRW' && !entry.isVoid)
    .map(({ amount }) => amount);

test.each(SAMPLES)('$file gives its figures, and agrees with itself', async (sample) => {
  const statement = await readNamed(sample.file);
  const entries = entriesOf(statement);
  const { rows, moneyIn, moneyOut } = sample;
  expect(statement).toMatchObject({ rows, moneyIn, moneyOut, findings: [] });
  expect(entries).toHaveLength(rows);
  expect(entries.filter(({ isVoid }) => isVoid)).toHaveLength(sample.voidRows ?? 0);
  if (sample.spending) expect(-sum(standing(entries, 'purchase'))).toBe(sample.spending);
  if (sample.kind === 'banksalad') return;

  expect(findInstitution(statement.institutionId).name).toBe(sample.institution);
  expect(statement.holdings).toMatchObject([
    { last4: sample.last4 ?? null, facts: { type: sample.kind === 'bank' ? 'account' : 'card' } },
  ]);
  expect(balancesOf(statement)).toEqual([sample.balance]);
});

test('files of one account share a key, and each is dated by its last day', async () => {
  const [first, later] = await Promise.all(
    ['kakaobank.xlsx', 'kakaobank-later.xlsx'].map(readNamed),
  );
  expect(first).toEqual(await readNamed('kakaobank-plain.xlsx'));
  expect([first, later]).toMatchObject([
    {
      asOf: '2026-11-30T14:59:59.000Z',
      holdings: [{ key: 'kakaobank:4072', covered: { from: '2026-10-01', to: '2026-11-30' } }],
    },
    {
      asOf: '2026-12-31T14:59:59.000Z',
      holdings: [{ key: 'kakaobank:4072', covered: { from: '2026-11-17', to: '2026-12-31' } }],
    },
  ]);
  expect(entriesOf(later).slice(sampleOf('kakaobank-later.xlsx').addedAfterFirst)).toEqual(
    entriesOf(first).slice(0, 10),
  );
});

test("Toss Bank's rows say what each was for", async () => {
  const { salary, transfersToKakaobank, samsungCardBills } = sampleOf('tossbank.xlsx');
  const entries = entriesOf(await readNamed('tossbank.xlsx')).toReversed();
  const moves = entries.filter(({ purpose }) => purpose === 'own_transfer');
  expect(moves.map(({ day, time, amount }) => ({ at: `${day} ${time}`, amount: -amount }))).toEqual(
    transfersToKakaobank,
  );
  expect(moves[0].counterparty).toEqual({ institution: '카카오뱅크', last4: '4072' });
  expect(standing(entries, 'card_bill').map(Math.abs)).toEqual(samsungCardBills);
  expect(standing(entries, 'income')).toEqual([2914, salary, 3107, salary, 3655, salary]);
  expect(standing(entries, 'purchase').filter((amount) => amount > 0)).toEqual([59_000]);
  expect(entries.find(({ memo }) => memo === '넷플릭스').balance).toBeUndefined();
});

test('Banksalad gives its score, and each asset and loan once', async () => {
  const sample = sampleOf('banksalad.zip');
  const statement = await readNamed('banksalad.zip');
  const entries = entriesOf(statement);
  const assets = balancesOf(statement).filter((balance) => balance !== null);
  expect(statement).toMatchObject({
    kind: 'app',
    period: { from: '2025-12-31', to: '2026-12-31' },
    score: { bureau: 'KCB', score: sample.score },
    loans: sample.loans,
  });
  expect(statement.loans).toMatchObject([
    { kind: 'jeonse', institutionId: 'woori-bank', startDate: '2025-03-14' },
    { kind: 'credit', institutionId: 'hana-bank', maturityDate: '2029-09-02' },
  ]);
  expect(sum(statement.loans.map(({ outstanding }) => outstanding))).toBe(sample.debtsTotal);
  expect([assets.length, sum(assets)]).toEqual([sample.assetCount, sample.assetsTotal]);
  expect(sum(standing(entries, 'income'))).toBe(sample.income);
  expect(entries.filter(({ purpose }) => !['purchase', 'income'].includes(purpose))).toHaveLength(
    sample.transferRows,
  );
  expect(entries.filter(({ currency }) => currency !== 'KRW')).toMatchObject([
    { day: '2026-12-08', time: '23:59:58', currency: 'USD', amount: -19.99 },
  ]);
  expect(
    statement.holdings.map(({ facts, institutionId, entries }) => [
      facts.name,
      facts.product ?? facts.type,
      facts.kind,
      institutionId,
      entries.length,
    ]),
  ).toEqual([
    ['카카오뱅크 입출금통장', 'checking', 'deposit', 'kakaobank', sample.sameAsKakaobankOrLater],
    ['저축예금', 'checking', 'deposit', null, 0],
    ['저축예금', 'checking', 'deposit', null, 0],
    ['꿈모아 적금', 'instalment_savings', 'savings', null, 1],
    ['주택청약종합저축', 'housing_subscription', 'savings', null, 0],
    ['KODEX 200', 'other', 'investment', null, 0],
    ['늘푸른 글로벌채권 펀드', 'other', 'investment', null, 0],
    ['전세 보증금', 'other', 'property', null, 0],
    ['롯데 달빛 카드', 'card', 'credit', 'lotte-card', 11],
    ['저축예금', 'checking', 'deposit', null, 2],
  ]);
  expect(new Set(statement.holdings.map(({ key }) => key)).size).toBe(10);
});

test("Banksalad's rows have the times and amounts of the bank's own", async () => {
  const moments = ({ holdings }) =>
    holdings[0].entries.map((row) => [row.day, row.time, row.amount]);
  const { sameAsKakaobank } = sampleOf('banksalad.zip');
  expect(moments(await readNamed('banksalad.zip')).slice(-sameAsKakaobank)).toEqual(
    moments(await readNamed('kakaobank-plain.xlsx')),
  );
});

test.each(['kbank.xlsx', 'nh-bank.xls', 'kb-bank.xls', 'shinhan-bank.xls'])(
  '%s gives away no whole number, and not its holder',
  async (name) => {
    const { holdings } = await readNamed(name);
    const text = JSON.stringify(holdings).replace(/"\d{4}-\d\d-\d\d"/g, '');
    expect(text).not.toMatch(/\d[\d-]{9}|선우가람/);
  },
);
