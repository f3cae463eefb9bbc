import { fireEvent, screen } from '@testing-library/react-native';
import { FakeClient } from '@/testing/fake-client';
import { aUser } from '@/testing/fixtures';
import { advance, renderScreen } from '@/testing/render';

jest.mock('@/services/device/certificate-picker', () => ({
  pickCertificateFiles: async () => [{ name: 'mine.pfx', part: 'archive', base64: 'MIIK' }],
}));

async function signInWith(client: FakeClient) {
  const preferences = { storage: 'granted' } as const;
  const rendered = await renderScreen('CertificateSignIn', { client, user: null, preferences });
  fireEvent.press(await screen.findByRole('button', { name: /Choose certificate file/ }));
  await screen.findByText('mine.pfx');
  fireEvent.changeText(screen.getByLabelText('Certificate password'), 'secret');
  fireEvent.press(screen.getByRole('button', { name: 'Sign in' }));
  await advance(100);
  return rendered;
}

test('a file and its password lead to Home', async () => {
  const session = { accessToken: 'access', refreshToken: 'refresh', user: aUser() };
  const { client, currentRoute } = await signInWith(
    new FakeClient().reply('POST /auth/cert', session),
  );
  expect(client.requests('POST /auth/cert')).toEqual([
    { body: { purpose: 'sign_in', file: 'MIIK', password: 'secret' } },
  ]);
  expect(currentRoute()?.name).toBe('Home');
});

test('someone who has not opted in is told how to', async () => {
  await signInWith(new FakeClient().refuse('POST /auth/cert', 'certificate_sign_in_off'));
  expect(screen.getByText(/then turn on certificate sign-in in Settings/)).toBeOnTheScreen();
});

test('with storage denied, only email is offered', async () => {
  await renderScreen('CertificateSignIn', { user: null, preferences: { storage: 'denied' } });
  expect(await screen.findByRole('button', { name: 'Sign in by email' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Certificate password')).toBeNull();
});
