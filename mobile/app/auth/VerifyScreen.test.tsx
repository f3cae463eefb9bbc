import { screen } from '@testing-library/react-native';
import { PermissionsAndroid, Platform } from 'react-native';
import { FakeClient } from '@/testing/fake-client';
import { aUser } from '@/testing/fixtures';
import { advance, renderScreen } from '@/testing/render';
import { button, press, type } from '@/testing/steps';

jest.mock('expo', () => {
  const expo = jest.requireActual('expo');
  const simNumber = { read: async () => '+821098765432' };
  return {
    ...expo,
    requireOptionalNativeModule: (name: string) =>
      name === 'SimNumber' ? simNumber : expo.requireOptionalNativeModule(name),
  };
});

const consents = { required_terms: false, credit_query: false, mydata: false, marketing: false };
const user = aUser({ verifiedAt: null, consents });
const sent = {
  phone: '01012345678',
  expiresAt: '2027-01-06T03:03:00Z',
  resendAt: '2027-01-06T03:00:30Z',
};

function server() {
  return new FakeClient()
    .reply('GET /auth/verify', { pending: null, lockedUntil: null })
    .reply('POST /auth/verify/start', sent)
    .reply('POST /auth/verify/confirm', aUser({ consents }));
}

async function sendDetails(changes = {}) {
  await screen.findByLabelText('Name');
  type({
    Name: '김 하늘',
    'Birth date': '94.3.15',
    'Mobile number': '０１０ １２３４ ５６７８',
    ...changes,
  });
  await press('Send code');
}

test('an email that turns out to be taken is asked for again, with the same code', async () => {
  const client = server()
    .reply('GET /auth/verify', { pending: sent, lockedUntil: null })
    .refuse('POST /auth/verify/confirm', 'email_taken', { field: 'email' });
  await renderScreen('Verify', { client, user: aUser({ verifiedAt: null }) });
  await screen.findByLabelText('Code');
  type({ Code: '123456' });
  await press('Confirm');
  expect(screen.getByText(/Another person’s account has this email/)).toBeOnTheScreen();
  type({ Email: 'own@example.com' });
  await press('Confirm');
  expect(client.requests('POST /auth/verify/confirm').at(-1)).toEqual({
    body: { code: '123456', email: 'own@example.com' },
  });
});

test('with the phone permission denied, the number is typed and a code completes the step', async () => {
  const { client, currentRoute } = await renderScreen('Verify', {
    client: server(),
    user,
    preferences: { phone: 'denied' },
  });
  expect(await screen.findByLabelText('Mobile number')).toHaveDisplayValue('');
  await sendDetails();
  expect(client.requests('POST /auth/verify/start')).toEqual([
    { body: { name: '김하늘', birthDate: '1994-03-15', phone: '01012345678' } },
  ]);
  type({ Code: '123 456' });
  await press('Confirm');
  expect(client.requests('POST /auth/verify/confirm')).toEqual([{ body: { code: '123456' } }]);
  expect(currentRoute()?.name).toBe('Consents');
});

if (Platform.OS === 'android') {
  test.each([
    ['granted', '010-9876-5432'],
    ['denied', ''],
  ] as const)('when Android answers "%s", the number field holds "%s"', async (answer, number) => {
    jest.spyOn(PermissionsAndroid, 'request').mockResolvedValue(answer);
    jest.spyOn(PermissionsAndroid, 'check').mockResolvedValue(answer === 'granted');
    await renderScreen('Verify', { client: server(), user });
    await press('Fill in my number');
    expect(screen.getByLabelText('Mobile number')).toHaveDisplayValue(number);
    expect(screen.queryByRole('button', { name: 'Fill in my number' })).toBeNull();
  });
} else {
  test('iOS, which never gives the number, is asked for no permission', async () => {
    await renderScreen('Verify', { client: server(), user });
    await screen.findByLabelText('Mobile number');
    expect(screen.queryByRole('button', { name: 'Fill in my number' })).toBeNull();
  });
}

test('a resident registration number is refused before it leaves the phone', async () => {
  const { client } = await renderScreen('Verify', { client: server(), user });
  await sendDetails({ 'Birth date': '940315-2345678' });
  expect(screen.getByText(/Enter only your birth date/)).toBeOnTheScreen();
  expect(client.requests('POST /auth/verify/start')).toEqual([]);
});

test('someone who already has an account is one press from signing in to it', async () => {
  const client = server().refuse('POST /auth/verify/confirm', 'person_has_account');
  const { currentRoute } = await renderScreen('Verify', { client, user });
  await sendDetails();
  type({ Code: '123456' });
  await press('Confirm');
  await press('Sign in to it');
  expect(await screen.findByRole('button', { name: 'I forgot my password' })).toBeOnTheScreen();
  expect(currentRoute()?.name).toBe('SignIn');
});

test('a code expires, and a new one can be asked for after a pause', async () => {
  const { client } = await renderScreen('Verify', { client: server(), user });
  await sendDetails();
  expect(button('New code in 30 s')).toBeDisabled();
  await advance(180_000);
  expect(screen.getByText('This code has expired. Ask for a new one.')).toBeOnTheScreen();
  await press('Send a new code');
  expect(client.requests('POST /auth/verify/start')).toHaveLength(2);
});

test('a 429 locks the step until its retry time, and the details are kept', async () => {
  const client = server().refuse('POST /auth/verify/confirm', 'verification_locked', {
    retryAt: '2027-01-06T03:10:00Z',
  });
  await renderScreen('Verify', { client, user });
  await sendDetails();
  type({ Code: '000000' });
  await press('Confirm');
  expect(screen.getByText('10:00')).toBeOnTheScreen();
  await advance(600_000);
  expect(screen.getByLabelText('Name')).toHaveDisplayValue('김 하늘');
});

test("after a restart, the server's lock is still shown", async () => {
  const client = server().reply('GET /auth/verify', {
    pending: null,
    lockedUntil: '2027-01-06T03:04:05Z',
  });
  await renderScreen('Verify', { client, user });
  expect(await screen.findByText('4:05')).toBeOnTheScreen();
});
