import { screen, waitFor } from '@testing-library/react-native';
import { FakeClient } from '@/testing/fake-client';
import { aConfig, aUser, NO_PROVIDERS } from '@/testing/fixtures';
import { renderScreen } from '@/testing/render';
import { press, type } from '@/testing/steps';

const personal = (needsSetup: boolean) =>
  new FakeClient().reply('GET /config', aConfig({ ...NO_PROVIDERS, needsSetup }));

test('a stale link says so and keeps what was typed, and a good one leads to Home', async () => {
  const client = personal(true).refuse('POST /auth/sign-up', 'setup_code_wrong');
  const params = { code: 'abc' };
  const { currentRoute } = await renderScreen('Setup', { client, user: null, params });
  await screen.findByLabelText('Email');
  type({ Email: 'me@example.com', Password: 'tangerines in january' });
  await press('Create account');
  expect(await screen.findByText(/Open the latest link/)).toBeOnTheScreen();
  expect(currentRoute()?.name).toBe('Setup');

  const user = aUser({ name: null, phone: null, birthDate: null });
  client
    .reply('POST /auth/sign-up', { accessToken: 'access', refreshToken: 'refresh', user })
    .reply('GET /config', aConfig(NO_PROVIDERS));
  await press('Create account');
  expect(client.requests('POST /auth/sign-up').at(-1)).toEqual({
    body: { email: 'me@example.com', password: 'tangerines in january', setupCode: 'abc' },
  });
  await waitFor(() => expect(currentRoute()?.name).toBe('Home'));
});

test('with no account yet, Welcome leads only to where the link is', async () => {
  await renderScreen('Welcome', { client: personal(true), user: null });
  await screen.findByRole('button', { name: 'Set up' });
  expect(screen.queryByRole('button', { name: /^Sign (in|up)/ })).toBeNull();
  await press('Set up');
  expect(await screen.findByText('Open the link in your terminal')).toBeOnTheScreen();
});

test('a used link leads to sign-in, where a forgotten password is a command', async () => {
  await renderScreen('Setup', { client: personal(false), user: null, params: { code: 'abc' } });
  await screen.findByText('Keep track of your score');
  expect(screen.queryByRole('button', { name: 'Sign up' })).toBeNull();
  await press('Sign in');
  await press('I forgot my password');
  expect(screen.getByText('npm run personal -- reset-password')).toBeOnTheScreen();
});
