import { act, screen } from '@testing-library/react-native';
import { authenticateAsync } from 'expo-local-authentication';
import { AppState, type AppStateStatus } from 'react-native';
import { advance, renderScreen } from '@/testing/render';
import { press } from '@/testing/steps';

jest.mock('expo-local-authentication', () => ({
  isEnrolledAsync: async () => true,
  authenticateAsync: jest.fn(),
}));

const isLocked = () => screen.queryByText('Enter your PIN') !== null;

async function enter(pin: string): Promise<void> {
  for (const digit of pin) await press(digit);
}

async function stayAway(ms: number): Promise<void> {
  const tell = (state: AppStateStatus) =>
    act(() =>
      jest.mocked(AppState.addEventListener).mock.calls.forEach(([, listener]) => listener(state)),
    );
  tell('background');
  jest.setSystemTime(Date.now() + ms);
  tell('active');
  await advance(0);
}

async function turnOn() {
  jest.mocked(AppState.addEventListener).mockClear();
  const rendered = await renderScreen('Settings');
  await press('App lock', 'switch');
  await enter('135790135790');
  return rendered;
}

test('a minute away hides the screens and their sheets until the PIN is given', async () => {
  await turnOn();
  await stayAway(59_000);
  expect(isLocked()).toBe(false);
  await press('Sign out');
  await stayAway(60_000);
  expect(screen.queryByText('Change password')).toBeNull();
  expect(screen.queryByText('Sign out of this device?')).toBeNull();
  await enter('135790');
  expect(screen.getByText('Sign out of this device?')).toBeOnTheScreen();
});

test('a PIN that is not repeated exactly turns nothing on', async () => {
  await renderScreen('Settings');
  await press('App lock', 'switch');
  await enter('135790135791');
  expect(screen.getByText('The two did not match. Start again.')).toBeOnTheScreen();
  await stayAway(60_000);
  expect(isLocked()).toBe(false);
});

test('a clock that is turned back locks it', async () => {
  await turnOn();
  await stayAway(-1000);
  expect(isLocked()).toBe(true);
});

test.each(['free', 'full'])('five wrong PINs sign the member out, storage %s', async (storage) => {
  const { client, store } = await turnOn();
  const vault = store.dispatch((_dispatch, _getState, services) => services.vault);
  if (storage === 'full') jest.spyOn(vault, 'write').mockRejectedValue(new Error('full'));
  await stayAway(60_000);
  await enter('000000'.repeat(4));
  expect(screen.getByText(/Tries left before signing out: 1/)).toBeOnTheScreen();
  await enter('000000');
  expect(store.getState().session.user).toBeNull();
  expect(screen.getByText(/Five wrong PINs/)).toBeOnTheScreen();
  expect(client.requests('POST /auth/sign-out')).toHaveLength(1);
});

test('biometrics unlock it, and a failed scan leaves the PIN', async () => {
  await turnOn();
  await press('Unlock by fingerprint or face', 'switch');
  jest
    .mocked(authenticateAsync)
    .mockResolvedValueOnce({ success: false, error: 'user_cancel' })
    .mockResolvedValueOnce({ success: true });
  await stayAway(60_000);
  expect(isLocked()).toBe(true);
  await press('Unlock by fingerprint or face');
  expect(isLocked()).toBe(false);
});
