import type { ErrorCode } from '@csf/contract/errors';
import { fireEvent, screen } from '@testing-library/react-native';
import { APPROVAL_ID, approvesInApp } from '@/testing/approvals';
import type { FakeClient } from '@/testing/fake-client';
import { aUser, NOW } from '@/testing/fixtures';
import { aLink, anAccount, withLinks } from '@/testing/links';
import { advance, renderScreen } from '@/testing/render';

const mockBankPage = jest.fn();
const mockReturn = 'creditscorefinance://link/return';
jest.mock('expo-web-browser', () => ({ openAuthSessionAsync: () => mockBankPage() }));
jest.mock('expo-linking', () => ({ createURL: () => mockReturn }));

async function press(name: string) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await advance(0);
}

const open = (client: FakeClient, institutions = 'kakaobank', options = {}) =>
  renderScreen('LinkConsent', {
    client: approvesInApp(client),
    params: { institutions },
    ...options,
  });

async function approve() {
  await press('Agree and continue');
  await press('Approve in certificate app');
}

async function signInAtBank(client: FakeClient, returnedQuery: string | null) {
  const page = { url: 'https://bank.example/sign-in', app: null, state: 's1', expiresAt: NOW };
  mockBankPage.mockResolvedValue(
    returnedQuery ? { type: 'success', url: mockReturn + returnedQuery } : { type: 'dismiss' },
  );
  await open(client.reply('POST /links/bank-page', page));
  fireEvent.press(await screen.findByRole('radio', { name: 'Institution’s page' }));
  expect(screen.queryByRole('radio', { name: '3 yr' })).toBeNull();
  await press('Sign in at the institution');
}

test('signs the terms that the member chose', async () => {
  const { client } = await open(withLinks([]));
  fireEvent.press(await screen.findByRole('radio', { name: '3 yr' }));
  fireEvent.press(screen.getByRole('switch', { name: 'Transaction memos' }));
  expect(screen.getByText(/Until Jan 6, 2030/)).toBeTruthy();
  await approve();
  await advance(0);
  expect(client.requests('POST /approvals')[0]?.body).toEqual({
    purpose: 'link',
    proceed: true,
    institutionIds: ['kakaobank'],
    consent: { years: 3, backgroundSync: true, memos: false, merchantNames: true },
  });
});

test('reconnecting does not switch on what the member refused before', async () => {
  const consent = { ...aLink().consent, merchantNames: false };
  await open(withLinks([aLink({ status: 'expired', consent })]));
  expect(await screen.findByRole('switch', { name: 'Merchant names' })).not.toBeChecked();
});

test('changing a consent starts from its present period', async () => {
  await open(withLinks([aLink({ consent: { ...aLink().consent, endsOn: '2029-12-01' } })]));
  expect(await screen.findByRole('radio', { name: '3 yr', checked: true })).toBeTruthy();
});

test('waits for the MyData consent, and offers it in place', async () => {
  const { consents } = aUser();
  const user = aUser({ consents: { ...consents, mydata: false } });
  await open(withLinks([]).reply('PUT /consents', consents), 'kakaobank', { user });
  expect(await screen.findByRole('button', { name: 'Agree and continue' })).toBeDisabled();
  await press('Agree to MyData');
  await advance(0);
  expect(screen.getByRole('button', { name: 'Agree and continue' })).toBeEnabled();
});

test('each institution has its own outcome, and a retry needs no second approval', async () => {
  const client = withLinks([]);
  const refusals: Partial<Record<string, ErrorCode>> = {
    'k-bank': 'link_provider_maintenance',
    'toss-bank': 'link_nothing_held',
  };
  client.handle('POST /links', ({ body: { institutionId } }) => {
    if (refusals[institutionId]) throw client.refusal(refusals[institutionId]);
    return aLink({ institutionId });
  });
  await open(client, 'kakaobank,k-bank,toss-bank');
  await approve();
  await screen.findByText('1 institution linked');
  expect(screen.getByLabelText('K bank')).toHaveTextContent(/under maintenance/);
  expect(screen.getByLabelText('Toss Bank')).toHaveTextContent(/You hold no account/);
  expect(client.requests('PUT /notices/read')).toEqual([{ body: { targetId: APPROVAL_ID } }]);

  delete refusals['k-bank'];
  await press('Try again');
  await screen.findByText('2 institutions linked');
  expect(client.requests('POST /approvals')).toHaveLength(1);
  expect(client.requests('POST /links')[3]?.body).toEqual({
    institutionId: 'k-bank',
    approvalId: APPROVAL_ID,
  });
});

test('a silent bank ends in a retry message at 15 seconds', async () => {
  await open(withLinks([]).reply('POST /links', aLink()).delay('POST /links', 20_000));
  await approve();
  await screen.findByText('Each institution takes a few seconds.');
  await advance(15_000);
  expect(screen.getByText('That took too long. Please try again.')).toBeTruthy();
});

test("follows each account's history until it is complete, and then stops asking", async () => {
  const history = { status: 'fetching', percent: 40, transactionCount: 5 } as const;
  const filling = aLink({ syncing: true, accounts: [anAccount({ history })] });
  const { client } = await open(withLinks([filling]).reply('POST /links', filling));
  await approve();
  await screen.findByText('Fetching history, 40%');
  client.reply('GET /links/:id', aLink());
  await screen.findByText('12 transactions');
  const asked = client.requests('GET /links/:id').length;
  await advance(10_000);
  expect(client.requests('GET /links/:id')).toHaveLength(asked);
});

test("hands the bank's one-time code to the server, and then offers the cards", async () => {
  const link = aLink({ pendingIndustries: ['card'] });
  const client = withLinks([link]).reply('POST /links', link);
  await signInAtBank(client, '?code=c1&state=s1');
  await press('Link the cards too');
  await advance(0);
  expect(client.requests('POST /links')[0]?.body.credentials).toEqual({
    code: 'c1',
    state: 's1',
    redirectUri: mockReturn,
  });
  expect(client.requests('POST /links/bank-page')[1]?.body.industry).toBe('card');
});

test.each([
  [null, 'Linking was cancelled. Nothing was saved.'],
  ['?error=access_denied', 'Linking was cancelled. Nothing was saved.'],
  ['?error=unauthorized_user', 'Only accounts in your own name can be linked.'],
])('a return with %s links nothing', async (returnedQuery, message) => {
  const client = withLinks([]);
  await signInAtBank(client, returnedQuery);
  expect(await screen.findByText(message)).toBeTruthy();
  expect(client.requests('POST /links')).toEqual([]);
});

test('a code that comes after the member looked back at the app still finishes the link', async () => {
  const client = withLinks([aLink()]).reply('POST /links', aLink());
  await signInAtBank(client, null);
  await screen.findByText('Linking was cancelled. Nothing was saved.');
  screen.unmount();
  const params = { code: 'c1', state: 's1' };
  const { currentRoute } = await renderScreen('LinkReturn', { client, params });
  await screen.findByText('Your consent');
  expect(currentRoute()?.name).toBe('Link');
  expect(client.requests('POST /links').map(({ body }) => body)).toEqual([
    { institutionId: 'kakaobank', credentials: { ...params, redirectUri: mockReturn } },
  ]);
});

test('an address that names no institution leads back to choosing', async () => {
  await open(withLinks([]), 'nowhere');
  expect(await screen.findByRole('button', { name: 'Choose institutions' })).toBeTruthy();
});
