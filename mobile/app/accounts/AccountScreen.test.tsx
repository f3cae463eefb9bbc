import { fireEvent, screen } from '@testing-library/react-native';
import { FakeClient } from '@/testing/fake-client';
import { anAccount, aTransaction, aTypedAccount } from '@/testing/links';
import { advance, renderScreen } from '@/testing/render';

const HISTORY = 'GET /accounts/:id/transactions';

function open(account = anAccount(), items = [aTransaction()], client = new FakeClient()) {
  client.reply('GET /accounts/:id', account).reply(HISTORY, { items, nextCursor: null });
  return renderScreen('Account', { client, params: { id: account.id } });
}

test("rows carry Seoul's day and time, and no time where the bank gave none", async () => {
  const dayOnly = { id: 'row-2', postedAt: '2027-01-04T15:00:00.000Z', hasTime: false };
  const deposit = { type: 'deposit', amount: 9_000, memo: null, channel: 'ATM' } as const;
  await open(anAccount(), [aTransaction(), aTransaction({ ...dayOnly, ...deposit })]);
  await screen.findByText('Jan 6 · Wednesday');
  for (const words of [
    '00:10 · Debit card',
    '-₩4,500',
    'Jan 5 · Tuesday',
    'Deposit',
    'ATM',
    '+₩9,000',
  ]) {
    expect(screen.getByText(words)).toBeTruthy();
  }
});

test('an empty month offers the one before, back to the opening', async () => {
  const { client } = await open(anAccount({ openedOn: '2026-12-20' }), []);
  fireEvent.press(await screen.findByRole('button', { name: 'See the month before' }));
  await screen.findByText('No transactions in Dec 2026');
  expect(client.requests(HISTORY).at(-1)?.query?.month).toBe('2026-12');
  expect(screen.getByRole('button', { name: 'Previous month' })).toBeDisabled();
});

test("a file's overdraft shows no limit, and its holes are named", async () => {
  const debt = { principal: 500_000, outstanding: 500_000, nextDueDate: null };
  const holes = [{ from: '2026-10-02', to: '2026-10-20' }];
  await open(anAccount({ kind: 'loan', product: 'overdraft', linkId: null, debt, holes }));
  await screen.findByText(/^Some transactions are missing from Oct 2.* to Oct 20/);
  expect(screen.queryByText(/limit/i)).toBeNull();
});

test('a history that lacks a lost day says so', async () => {
  const account = anAccount();
  const gaps = [{ kind: 'missing_rows' as const, linkId: account.linkId, institutionId: null }];
  const client = new FakeClient()
    .reply('GET /accounts/:id', account)
    .reply(HISTORY, { items: [aTransaction()], nextCursor: null, gaps });
  await renderScreen('Account', { client, params: { id: account.id } });
  expect(await screen.findByText('Some transactions are missing')).toBeOnTheScreen();
});

test('a loan that rounds to 100.0% repaid has what is left beside it', async () => {
  const debt = { principal: 30_000_000, outstanding: 10_000, nextDueDate: null };
  await open(anAccount({ kind: 'loan', product: 'other', debt }));
  expect(await screen.findByText(/100\.0%.* · ₩10,000 left/)).toBeOnTheScreen();
});

test('an account that was joined can be taken apart', async () => {
  const { client } = await open(anAccount({ isJoined: true }));
  client.reply('DELETE /accounts/:id/pairing', { ok: true });
  fireEvent.press(await screen.findByRole('button', { name: 'These are not one account' }));
  await advance(100);
  expect(client.requests('DELETE /accounts/:id/pairing')).toHaveLength(1);
});

test('rows appear as their history arrives', async () => {
  const history = { status: 'fetching', percent: 0, transactionCount: 0 } as const;
  const { client } = await open(anAccount({ history }), []);
  await screen.findByText('Fetching history, 0%');
  client.reply('GET /accounts/:id', anAccount());
  client.reply(HISTORY, { items: [aTransaction()], nextCursor: null });
  expect(await screen.findByText('동네 카페')).toBeTruthy();
});

test('a group account can be left out of the totals', async () => {
  const { client } = await open(anAccount({ product: 'group' }));
  const toggle = await screen.findByRole('switch', { name: 'Leave out of totals' });
  const excluded = anAccount({ product: 'group', excluded: true });
  client.reply('PATCH /accounts/:id', excluded).reply('GET /accounts/:id', excluded);
  fireEvent.press(toggle);
  await advance(100);
  expect(client.requests('PATCH /accounts/:id')[0]?.body).toEqual({ excluded: true });
  expect(screen.getByRole('switch', { name: 'Leave out of totals' })).toBeChecked();
});

test.each([
  ['overdraft', '40.0% of the limit used'],
  ['loan', '60.0% repaid'],
] as const)('a debt of the kind %s shows %s', async (product, words) => {
  const debt = { principal: 10_000_000, outstanding: 4_000_000, nextDueDate: null };
  await open(anAccount({ kind: 'loan', product, debt, balance: 4_000_000 }));
  expect(await screen.findByText(words)).toBeTruthy();
});

const UNTIL_OCTOBER = { openedOn: null, covered: [{ from: '2026-10-03', to: '2026-10-28' }] };
const OCTOBER_28 = '2026-10-28T03:00:00.000Z';

test("an account from a file opens on its last month, not the device's, with a row's note", async () => {
  const freshness = { sources: ['file' as const], asOf: OCTOBER_28, gaps: [] };
  const account = anAccount({ ...UNTIL_OCTOBER, linkId: null, freshness });
  const { client } = await open(account, [aTransaction({ note: '생일 선물' })]);
  expect(await screen.findByText('생일 선물')).toBeOnTheScreen();
  expect(client.requests(HISTORY).map(({ query }) => query?.month)).toEqual(['2026-10']);
  expect(screen.getByText('2 months old')).toBeOnTheScreen();
});

test("an expired link's account is dated, never calls an unread month empty, and reconnects", async () => {
  const gaps = [{ kind: 'expired' as const, linkId: 'link-kakaobank', institutionId: 'kakaobank' }];
  const freshness = { sources: ['link' as const], asOf: OCTOBER_28, gaps };
  const { currentRoute } = await open(anAccount({ ...UNTIL_OCTOBER, freshness }), []);
  expect(await screen.findByText('Linked · as of Oct 28, 2026')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Previous month' }));
  expect(await screen.findByText('We have no history for Sep 2026')).toBeOnTheScreen();
  expect(screen.getAllByText('History covers Oct 3, 2026 to Oct 28, 2026')).not.toHaveLength(0);
  fireEvent.press(screen.getByRole('button', { name: 'Reconnect' }));
  await advance(0);
  expect(currentRoute()).toMatchObject({
    name: 'LinkConsent',
    params: { institutions: 'kakaobank' },
  });
});

test('a typed asset has no history, and its amount is changed as people type it', async () => {
  const client = new FakeClient().reply('PUT /accounts/:id', aTypedAccount());
  await open(aTypedAccount(), [], client);
  fireEvent.press(await screen.findByRole('button', { name: 'Edit' }));
  fireEvent.changeText(await screen.findByDisplayValue('150,000,000'), '2억');
  fireEvent.press(screen.getByRole('button', { name: 'Save' }));
  await advance(100);
  expect(client.requests('PUT /accounts/:id')).toMatchObject([
    { body: { name: '전세 보증금', kind: 'property', balance: 200_000_000, institutionId: null } },
  ]);
  expect(client.requests(HISTORY)).toEqual([]);
});
