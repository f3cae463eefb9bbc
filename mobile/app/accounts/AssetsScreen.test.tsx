import type { Account } from '@csf/contract/accounts/schemas';
import type { ReplyOf } from '@csf/contract/client';
import { fireEvent, screen, within } from '@testing-library/react-native';
import { AssetTotalsCard } from '@/components/accounts/AssetTotalsCard';
import { aLoan } from '@/testing/fixtures';
import {
  aLink,
  anAccount,
  aTypedAccount,
  JUST_SYNCED,
  someTotals,
  withLinks,
} from '@/testing/links';
import { renderComponent, renderScreen } from '@/testing/render';

const YESTERDAY = '2027-01-05T03:00:00.000Z';
const row = (name: string | RegExp) => screen.findByRole('button', { name });

test("shows each bank's products as its customers know them", async () => {
  const products: Partial<Account>[] = [
    {
      name: '26주적금',
      kind: 'savings',
      product: 'weekly_savings',
      instalments: { paid: 9, total: 26 },
    },
    { name: '모임통장', product: 'group', excluded: true },
    { name: '외화통장', balance: 0, foreignBalances: [{ currency: 'USD', amount: 100 }] },
    {
      name: '비상금대출',
      kind: 'loan',
      product: 'overdraft',
      balance: 1_200_000,
      debt: { principal: 3_000_000, outstanding: 1_200_000, nextDueDate: null },
    },
    { name: '옛 통장', state: 'closed', balance: 0 },
    { name: '못 읽은 통장', state: 'failed', balance: null },
  ];
  const accounts = products.map((changes) => anAccount({ id: changes.name, ...changes }));
  const client = withLinks([aLink({ accounts })], { netWorth: 120_000_000 });
  await renderScreen('Assets', { client, language: 'ko' });

  expect(await screen.findByTestId('net-worth')).toHaveTextContent('1억 2,000만 원');
  expect(await row(/26주적금/)).toHaveTextContent(/26주 중 9주 성공/);
  expect(await row(/모임통장/)).toHaveTextContent(/합계 제외/);
  expect(await row(/외화통장/)).toHaveTextContent(/\$100\.00/);
  expect(await row(/비상금대출/)).toHaveTextContent(/1,200,000원한도 300만 원/);
  expect(await row(/옛 통장/)).toHaveTextContent(/해지됨$/);
  expect(await row(/못 읽은 통장/)).not.toHaveTextContent(/0원/);
});

test('a failing link names its cause and keeps its data, without asking to reconnect', async () => {
  const failed = aLink({ status: 'failed', failure: 'busy', retryAt: '2027-01-06T04:00:00.000Z' });
  await renderScreen('Assets', { client: withLinks([failed]) });
  expect(await screen.findByText('The institution is busy')).toBeTruthy();
  expect(screen.getByText(/try again on Jan 6, 13:00/)).toBeTruthy();
  expect(await row(/입출금통장/)).toHaveTextContent(/₩500,000/);
  expect(screen.queryByText('Reconnect')).toBeNull();
});

test('an expired link leads straight to its consent', async () => {
  await renderScreen('Assets', { client: withLinks([aLink({ status: 'expired' })]) });
  fireEvent.press(await row('Reconnect'));
  expect(await screen.findByText('Data from KakaoBank')).toBeTruthy();
});

test('opening with old figures refreshes once, and shows the new ones when the sync ends', async () => {
  const client = withLinks([aLink()], { lastSyncAt: YESTERDAY });
  client.reply('POST /links/sync', { items: [aLink({ syncing: true })], nextCursor: null });
  await renderScreen('Assets', { client });
  await screen.findByText('Updating');
  withLinks([aLink()], { netWorth: 512_345 }, client);
  expect(await screen.findByText('₩512,345')).toBeTruthy();
  expect(client.requests('POST /links/sync')).toHaveLength(1);
});

test('offline it shows what it had, and neither refreshes nor links', async () => {
  const { goOffline } = await renderScreen('Assets', { client: withLinks([aLink()]) });
  await row(/입출금통장/);
  goOffline();
  expect(screen.getByText(/last updated Jan 6, 12:00/)).toBeTruthy();
  expect(await row('Refresh')).toBeDisabled();
  expect(await row('Add')).toBeDisabled();
});

test.each([
  ['Link accounts', null],
  ['See all', someTotals()],
])("Home's card leads on by %s", async (label, assets) => {
  await renderComponent(<AssetTotalsCard assets={assets} />);
  expect(await row(label)).toBeEnabled();
});

function holding(changes: Partial<ReplyOf<'GET /accounts'>>) {
  const totals = someTotals({ linkCount: 0, lastSyncAt: null });
  const reply = { items: [], nextCursor: null, otherLoans: [], questions: [], totals, ...changes };
  return withLinks([]).reply('GET /accounts', reply);
}

test('files, typed assets and debts with no account stand under their institution, dated', async () => {
  const freshness = { sources: ['file' as const], asOf: '2026-11-05T03:00:00.000Z', gaps: [] };
  const items = [anAccount({ linkId: null, freshness }), aTypedAccount()];
  const otherLoans = [aLoan({ name: '비상금대출', institutionId: 'kakaobank' })];
  await renderScreen('Assets', { client: holding({ items, otherLoans }) });
  const bank = within(await screen.findByLabelText('KakaoBank'));
  expect(bank.getByRole('button', { name: /입출금통장/ })).toHaveTextContent(
    /File · as of Nov 5, 20262 months old/,
  );
  expect(bank.getByRole('button', { name: /비상금대출/ })).toHaveTextContent(/Bureau · as of/);
  expect(screen.getByLabelText('Other assets and loans')).toHaveTextContent(
    /전세 보증금.*Entered by you/,
  );
});

test('pairing questions are asked one at a time', async () => {
  const side = (id: string) => ({
    ...anAccount({ id, name: id }),
    type: 'account' as const,
    source: 'file' as const,
    asOf: YESTERDAY,
  });
  const questions = [
    { first: side('one'), second: side('two') },
    { first: side('three'), second: side('four') },
  ];
  const client = holding({ questions }).handle('PUT /accounts/pairing', () => {
    client.reply('GET /accounts', {
      items: [],
      nextCursor: null,
      otherLoans: [],
      totals: someTotals(),
      questions: questions.slice(1),
    });
    return { ok: true };
  });
  await renderScreen('Assets', { client });
  await screen.findByText('two');
  expect(screen.queryByText('four')).toBeNull();
  fireEvent.press(await row('The same'));
  await screen.findByText('four');
  expect(await row('Different')).toBeEnabled();
  expect(client.requests('PUT /accounts/pairing')).toMatchObject([
    { body: { firstId: 'one', secondId: 'two', isSame: true } },
  ]);
});

test('with debts and no account, Home claims no holdings and still offers to link', async () => {
  const owing = { deposit: 0, loan: 9_000_000, netWorth: -9_000_000, accountCount: 0 };
  await renderComponent(<AssetTotalsCard assets={someTotals(owing)} />);
  expect(screen.getByText('₩9 million')).toBeOnTheScreen();
  expect(screen.queryByText(/₩0|Net worth/)).toBeNull();
  expect(await row('Link accounts')).toBeEnabled();
});

test('a debt is no part of the bar of what is held', async () => {
  await renderComponent(<AssetTotalsCard assets={someTotals({ loan: 9_000_000 })} />);
  expect(screen.getByTestId('held-bar', { includeHiddenElements: true }).children).toHaveLength(1);
});

test.each([
  [0, 'Not known yet'],
  [5_000_000, 'At least ₩5,000,000'],
])('%i of loans beside one that could not be read is shown as %j', async (loan, words) => {
  const gaps = [{ kind: 'unread' as const, linkId: 'link-1', institutionId: 'k-bank' }];
  const totals = someTotals({ loan, loanCoverage: 'partial', freshness: { ...JUST_SYNCED, gaps } });
  await renderComponent(<AssetTotalsCard assets={totals} />);
  expect(screen.getByText(words)).toBeOnTheScreen();
  expect(screen.getByText(/^Incomplete/)).toBeOnTheScreen();
});
