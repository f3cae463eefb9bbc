import { screen } from '@testing-library/react-native';
import { FakeClient } from '@/testing/fake-client';
import { aConfig, aUser } from '@/testing/fixtures';
import { renderScreen } from '@/testing/render';
import { press, type } from '@/testing/steps';

const session = (user = aUser()) => ({ accessToken: 'access', refreshToken: 'refresh', user });

test('the demo is labelled, and a fictional person is one tap away', async () => {
  const credentials = { email: 'haneul@demo.example', password: 'fictional', deviceToken: 'known' };
  const demo = {
    people: [{ name: '김하늘', story: { ko: '직장인', en: 'An office worker' }, ...credentials }],
    sample: { name: '홍길동', birthDate: '1990-01-01', phone: '01011112222' },
    phonePageUrl: 'http://localhost/phone',
  };
  const client = new FakeClient()
    .reply('GET /config', aConfig({ demoData: true, demo }))
    .reply('POST /auth/sign-in', session());
  const { currentRoute } = await renderScreen('Welcome', { client, user: null });
  expect(await screen.findByText('Demo data')).toBeOnTheScreen();
  await press(/김하늘/);
  expect(client.requests('POST /auth/sign-in')).toEqual([{ body: credentials }]);
  expect(currentRoute()?.name).toBe('Home');
});

test.each([
  ['undecided', 1],
  ['denied', 0],
] as const)('with storage %s there are %i certificate entries', async (storage, count) => {
  await renderScreen('Welcome', { user: null, preferences: { storage } });
  expect(screen.queryAllByRole('button', { name: 'Sign in with a certificate' })).toHaveLength(
    count,
  );
});

test('a refused sign-up keeps what was typed, and a new account goes on to verification', async () => {
  const client = new FakeClient().refuse('POST /auth/sign-up', 'password_common');
  const { currentRoute } = await renderScreen('Welcome', { client, user: null });
  await press('Sign up');
  type({ Email: 'Haneul@example.com', Password: 'tangerines in january' });
  await press('Create account');
  expect(screen.getByText('That password is too common. Choose another.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Password')).toHaveDisplayValue('tangerines in january');

  client.reply('POST /auth/sign-up', session(aUser({ verifiedAt: null })));
  await press('Create account');
  expect(currentRoute()?.name).toBe('Verify');
});

test('a wrong password is named, in the language chosen', async () => {
  const client = new FakeClient().refuse('POST /auth/sign-in', 'wrong_credentials');
  await renderScreen('SignIn', { client, user: null, language: 'ko' });
  type({ 이메일: 'haneul@example.com', 비밀번호: 'wrong' });
  await press('로그인');
  expect(screen.getByText('이메일 또는 비밀번호가 맞지 않아요.')).toBeOnTheScreen();
});

test('an expired account leads to signing up again', async () => {
  const client = new FakeClient().refuse('POST /auth/sign-in', 'account_expired');
  const { currentRoute } = await renderScreen('SignIn', { client, user: null });
  type({ Email: 'haneul@example.com', Password: 'tangerines in january' });
  await press('Sign in');
  await press('Sign up');
  expect(currentRoute()?.name).toBe('SignUp');
});

test.each([
  ['password_changed', /The password was changed/],
  ['account_deleted', /has been deleted/],
  ['token_reused', /also used elsewhere/],
  [undefined, /long time without use/],
])('a session that ended with the reason %s is explained', async (reason, words) => {
  const client = new FakeClient().refuse('GET /home', 'unauthenticated', { reason });
  await renderScreen('Home', { client });
  expect(await screen.findByText(words)).toBeOnTheScreen();
});

test('an account that expired unverified is explained', async () => {
  const client = new FakeClient().refuse('GET /auth/verify', 'unauthenticated');
  await renderScreen('Verify', { client, user: aUser({ verifiedAt: null }) });
  expect(await screen.findByText(/not verified within a day/)).toBeOnTheScreen();
});

test.each([
  ['password_changed', 'Your account was not deleted'],
  ['account_deleted', 'Your account has been deleted.'],
])('a deletion that finds the session ended by %s says "%s"', async (reason, words) => {
  const client = new FakeClient().refuse('DELETE /me', 'unauthenticated', { reason });
  await renderScreen('DeleteAccount', { client });
  await press('Delete account');
  await press('Erase everything');
  expect(await screen.findByText(words)).toBeOnTheScreen();
});
