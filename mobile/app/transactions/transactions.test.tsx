import type { MonthFlow, MonthFlows, Transaction } from '@csf/contract/transactions/schemas';
import { fireEvent, screen } from '@testing-library/react-native';
import { FakeClient } from '@/testing/fake-client';
import { advance, renderScreen } from '@/testing/render';
import { press, type } from '@/testing/steps';

const ID = '00000000-0000-4000-8000-00000000c001';
const PURCHASE: Transaction = {
  id: `${ID}_2027-01-02_-100000_0`,
  accountId: ID,
  account: {
    id: ID,
    type: 'card',
    name: '생활 카드',
    maskedNumber: '9999****1234',
    institutionId: null,
  },
  postedAt: '2027-01-02T10:00:00.000Z',
  hasTime: true,
  type: 'withdrawal',
  currency: 'KRW',
  amount: -100_000,
  memo: '가상전자',
  role: 'purchase',
  category: 'shopping',
  categoryScope: null,
  purchase: {
    amount: 100_000,
    originalAmount: 100_000,
    status: 'approved',
    foreign: null,
    instalments: 3,
  },
  ...{ balance: null, interest: null, note: null, channel: null },
  ...{ paidFrom: null, reference: null, counterparty: null },
};

const FLOW: MonthFlow = {
  month: '2026-12',
  moneyIn: 5,
  moneyOut: 3,
  regular: 1,
  unknownCardBills: 0,
  coverage: 'partial',
  isOver: true,
};
const FLOWS: MonthFlows = {
  current: FLOW,
  previous: FLOW,
  firstMonth: '2026-12',
  currentMonth: '2027-01',
  freshness: { sources: ['file'], asOf: '2020-12-31T03:00:00.000Z', gaps: [] },
};

const server = () =>
  new FakeClient()
    .handle('GET /transactions', ({ query }) => ({
      items: query?.q === '없음' ? [] : [PURCHASE],
      nextCursor: null,
    }))
    .reply('GET /transactions/month', FLOWS)
    .reply('GET /transactions/:id', PURCHASE)
    .reply('PUT /transactions/:id/category', PURCHASE);

test('a search waits for a pause in the typing, and a range is checked before it is sent', async () => {
  const { client } = await renderScreen('Search', { client: server() });
  await screen.findByText('가상전자');
  type({ 'Text, amount or date': '없' });
  type({ 'Text, amount or date': '없음' });
  await advance(300);
  expect(await screen.findByText('Nothing matches')).toBeOnTheScreen();
  expect(screen.getByText(/as of .*2020/i)).toBeOnTheScreen();

  await press('Dates and amounts');
  type({ From: '27.1.2', 'Minimum amount': '5만', 'Maximum amount': '3만' });
  await press('Apply');
  expect(screen.getByText(/ends before it starts/)).toBeOnTheScreen();
  type({ 'Maximum amount': '' });
  await press('Apply');
  expect(client.requests('GET /transactions').map(({ query }) => query)).toEqual([
    {},
    { q: '없음' },
    { q: '없음', from: '2027-01-02', minAmount: 50_000 },
  ]);
});

test('a transaction shows its instalments, and a refused change of category keeps the choice', async () => {
  const client = server().refuse('PUT /transactions/:id/category', 'service_unavailable');
  await renderScreen('Transaction', { client, params: { id: PURCHASE.id } });
  expect(await screen.findByText('₩33,333 each')).toBeOnTheScreen();
  await press(/Shopping/);
  fireEvent.press(screen.getByRole('radio', { name: /Travel/ }));
  fireEvent.press(screen.getByRole('checkbox'));
  await press('Save');
  expect(screen.getByRole('radio', { name: /Travel/ })).toBeChecked();
  expect(client.requests('PUT /transactions/:id/category')[0]?.body).toEqual({
    category: 'travel',
    scope: 'merchant',
  });
});

test('a month that is unknown or partial says so, and the trend names what it leaves out', async () => {
  const previous = { ...FLOW, month: '2026-11', moneyIn: null, moneyOut: null, regular: null };
  const months = [null, 100, 130].map((netWorth, index) => ({
    month: `2026-${10 + index}`,
    netWorth,
  }));
  const client = new FakeClient()
    .reply('GET /transactions/month', { ...FLOWS, previous })
    .reply('GET /transactions/net-worth', {
      months,
      leftOut: [{ id: ID, name: '전세 보증금', amount: 9 }],
      freshness: { ...FLOWS.freshness, asOf: '2021-03-31T03:00:00.000Z' },
    });
  await renderScreen('Trends', { client });
  expect(await screen.findAllByText('Nov Unknown')).toHaveLength(3);
  expect(screen.getByText(/Part of Dec is missing/)).toBeOnTheScreen();
  expect(screen.getByText('Nov has no history yet.')).toBeOnTheScreen();
  expect(
    screen.getByRole('img', { name: '+₩30 from the end of Nov 2026 to now' }),
  ).toBeOnTheScreen();
  expect(screen.getByText(/as of .*2021/i)).toBeOnTheScreen();
  expect(screen.getByText('전세 보증금')).toBeOnTheScreen();
});
