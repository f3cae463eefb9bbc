import { DAY_MS } from '@csf/contract/time/seoul';
import { afterAll, beforeAll, expect, test } from 'vitest';
import type { TestMember } from '../../../testing/client';
import { type Harness, startHarness } from '../../../testing/harness';
import { importSample } from '../../../testing/imports';
import { Customer } from '../../../testing/links';
import { textsTo } from '../../../testing/texts';

// The clock starts on Wednesday 10 March 2027, and only the last test moves it.
let harness: Harness;
beforeAll(async () => {
  harness = await startHarness();
});
afterAll(() => harness.close());

const NUMBER = '3333000011112';
const paidFrom = { institutionId: 'kakaobank', number: NUMBER };

function monthly(memo: string, amount: number, day: string): object[] {
  return ['2026-12', '2027-01', '2027-02'].map((month) => ({
    memo,
    amount,
    at: `${month}-${day}T10:00:00+09:00`,
  }));
}

async function linked(member: TestMember, id: string, holdings: object): Promise<Customer> {
  const customer = new Customer(harness, member, id);
  await customer.bank('PUT /holdings', holdings);
  await customer.link();
  await harness.runJobs();
  return customer;
}

/** 500,000 won in the account that pays a bill of 820,000 on Monday the 15th. */
async function shortMember(): Promise<{ member: TestMember; bank: Customer }> {
  const member = await harness.newMember();
  const purchases = [{ amount: 820_000, at: '2027-02-10T12:00:00+09:00' }];
  await linked(member, 'shinhan-card', { cards: [{ type: 'credit', paidFrom, purchases }] });
  const accounts = [
    { number: NUMBER, opening: 500_000 },
    { name: '모임통장', opening: 9_000_000 },
    { name: '세이프박스', opening: 400_000 },
  ];
  return { member, bank: await linked(member, 'kakaobank', { accounts }) };
}

test('a bill that its account cannot pay is a shortfall, on Home too, until it is covered', async () => {
  const { member, bank } = await shortMember();
  const { items, shortfalls, accounts } = await member.call('GET /upcoming');
  const [main, , pocket] = accounts.map(({ id }) => id);
  expect(items[0]).toMatchObject({
    kind: 'card_bill',
    date: '2027-03-15',
    amount: 820_000,
    isEstimate: false,
    accountId: main,
  });
  expect(items[1]).toMatchObject({ date: '2027-04-14', isEstimate: true });
  expect(shortfalls[0]).toEqual({
    accountId: main,
    date: '2027-03-15',
    amount: 320_000,
    coverAccountId: pocket,
  });
  expect((await member.call('GET /home')).shortfalls).toMatchObject([
    { amount: 320_000, cover: { name: '세이프박스' } },
  ]);

  await bank.bank('POST /entries', { entries: [{ amount: 900_000 }] });
  harness.advance(61_000);
  await bank.sync();
  await harness.runJobs();
  expect((await member.call('GET /home')).shortfalls).toEqual([]);
});

test('revolving and cash advances are debts, and instalments are billed by the month', async () => {
  const member = await harness.newMember();
  const card = {
    type: 'credit',
    revolving: 700_000,
    cashAdvances: [{ takenOn: '2027-03-02', amount: 365_000, rate: 10 }],
    purchases: [{ amount: 1_200_000, instalments: 12, at: '2026-08-10T12:00:00+09:00' }],
  };
  await linked(member, 'shinhan-card', { cards: [card] });
  expect((await member.call('GET /loans')).items).toMatchObject([
    { name: '리볼빙', outstanding: 700_000, rate: null },
    { name: '현금서비스', outstanding: 365_000, nextDueDate: '2027-04-14' },
  ]);
  const { items, undated } = await member.call('GET /upcoming');
  expect(undated).toEqual([]);
  expect(items).toMatchObject([
    { kind: 'card_bill', date: '2027-03-15', amount: 100_000, accountId: null },
    { kind: 'loan', date: '2027-04-14', isEstimate: true },
    { kind: 'card_bill', date: '2027-04-14', amount: 100_000 },
  ]);
});

test('a consent without bills is named, and bills that fail spoil no card', async () => {
  const issuer = new Customer(harness, await harness.newMember(), 'shinhan-card');
  await issuer.bank('PUT /holdings', { cards: [{ type: 'credit' }] });
  await issuer.misbehave({ path: 'bills', reply: '40104' });
  await issuer.link();
  await harness.runJobs();
  expect((await issuer.member.call('GET /upcoming')).withoutBills).toEqual(['shinhan-card']);

  await issuer.misbehave({ path: 'bills', reply: '50001' });
  expect(await issuer.link()).toMatchObject({ status: 'failed', cards: [{ state: 'active' }] });
  await issuer.misbehave();
  await issuer.link();
  await harness.runJobs();
  expect((await issuer.member.call('GET /upcoming')).withoutBills).toEqual([]);
});

test('regular payments and pay are found, and corrections outlive a sync and a new link', async () => {
  const member = await harness.newMember();
  const entries = [
    ...monthly('한빛상사 급여', 3_000_000, '23'),
    ...monthly('월세', -600_000, '26'),
    ...monthly('헬스장', -50_000, '18'),
  ];
  const holdings = { accounts: [{ number: NUMBER, opening: 100_000, entries }] };
  const bank = await linked(member, 'kakaobank', holdings);
  const { items, income } = await member.call('GET /upcoming');
  expect(income).toMatchObject([{ date: '2027-03-23', amount: 3_000_000 }]);
  expect(items).toMatchObject([
    { kind: 'recurring', name: '헬스장', date: '2027-03-18', isEstimate: true },
    { name: '월세', date: '2027-03-26', amount: 600_000 },
  ]);

  const correct = (index: number, body: object): Promise<unknown> =>
    member.call('PATCH /upcoming/items/:id', { params: { id: items[index]?.id ?? '' }, body });
  await correct(0, { isDismissed: true });
  await correct(1, { amount: '65만 원' });
  await correct(1, { dayOfMonth: '매월 25일' });
  await expect(correct(1, { dayOfMonth: 32 })).rejects.toMatchObject({ status: 400 });
  await bank.unlink();
  expect((await member.call('GET /upcoming')).items).toEqual([]);
  await linked(member, 'kakaobank', holdings);
  expect(await member.call('GET /upcoming')).toMatchObject({
    items: [{ name: '월세', date: '2027-03-25', amount: 650_000, isEstimate: false }],
    dismissed: [{ name: '헬스장' }],
  });
});

test('a typed loan is due from a typed account, and its name stays text in the calendar', async () => {
  const member = await harness.newMember();
  const account = await member.call('POST /accounts', {
    body: { name: '생활비', kind: 'deposit', balance: 100_000 },
  });
  const terms = {
    kind: 'credit',
    principal: 12_000_000,
    outstanding: 12_000_000,
    rate: 6,
    startDate: '2027-02-13',
  };
  const name = '가족;돈, END:VEVENT';
  await member.call('POST /loans', {
    body: { ...terms, name: '날짜 없음', principal: 13_000_000 },
  });
  await member.call('POST /loans', {
    body: {
      ...terms,
      name,
      nextDueDate: '2027-03-13',
      maturityDate: '2028-02-13',
      method: 'equal_principal',
      accountId: account.id,
    },
  });
  expect(await member.call('GET /upcoming')).toMatchObject({
    items: [
      { kind: 'loan', date: '2027-03-15', amount: 1_060_000, isEstimate: true },
      { date: '2027-04-13', amount: 1_055_000 },
    ],
    shortfalls: [
      { date: '2027-03-15', amount: 960_000, coverAccountId: null },
      { amount: 1_055_000 },
    ],
    undated: [{ name: '날짜 없음' }],
  });
  const calendar = Buffer.from(await member.call('GET /upcoming/calendar')).toString();
  expect(calendar).toContain('DTSTART;VALUE=DATE:20270315');
  expect(calendar).toContain('SUMMARY:가족\\;돈\\, END:VEVENT due');
  expect(calendar.match(/^END:VEVENT/gm)).toHaveLength(2);
});

test('a calendar saved again moves an event whose day changed, and names a lender once', async () => {
  const member = await harness.newMember();
  const loan = {
    name: '카카오뱅크 신용대출',
    institutionId: 'kakaobank',
    kind: 'credit',
    principal: 12_000_000,
    outstanding: 12_000_000,
    rate: 6,
    startDate: '2027-02-13',
    nextDueDate: '2027-03-23',
  };
  const saved = async () =>
    Buffer.from(await member.call('GET /upcoming/calendar'))
      .toString()
      .match(/^(UID|DTSTART|SUMMARY).*/gm);
  const { id } = await member.call('POST /loans', { body: loan });
  const event = (day: string) => [
    `UID:${id}-2027-03`,
    `DTSTART;VALUE=DATE:${day}`,
    'SUMMARY:KakaoBank 신용대출 due',
  ];
  expect(await saved()).toEqual(event('20270323'));

  const body = { ...loan, nextDueDate: '2027-03-25' };
  await member.call('PUT /loans/:id', { params: { id }, body });
  expect(await saved()).toEqual(event('20270325'));
});

test('files give items, but an old balance gives no projection', async () => {
  const member = await harness.newMember();
  await importSample(member, 'kakaobank-plain.xlsx');
  const { items, accounts, shortfalls } = await member.call('GET /upcoming');
  expect(items).toMatchObject([{ name: 'KT통신요금', amount: 54_890 }, { amount: 620_000 }]);
  expect(accounts).toMatchObject([{ lowest: null }]);
  expect(shortfalls).toEqual([]);
});

test('a shortfall is texted three business days and one day before, if wanted', async () => {
  const [{ member }, { member: unwilling }] = [await shortMember(), await shortMember()];
  await member.call('PUT /upcoming/texts', { body: { enabled: true } });
  const counts = [];
  for (let day = 10; day <= 15; day += 1) {
    await harness.runSweeps();
    await harness.runJobs();
    counts.push((await textsTo(harness, member)).length);
    harness.advance(DAY_MS);
  }
  expect(counts).toEqual([1, 1, 1, 1, 2, 2]);
  expect((await textsTo(harness, member)).join()).not.toMatch(/\d/);
  expect(await textsTo(harness, unwilling)).toEqual([]);

  harness.advance(2 * DAY_MS);
  expect((await member.call('GET /home')).shortfalls).toEqual([]);
});
