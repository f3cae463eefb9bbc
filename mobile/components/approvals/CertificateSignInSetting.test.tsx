import { fireEvent, screen } from '@testing-library/react-native';
import type { PermissionState } from '@/store/device';
import { FakeClient } from '@/testing/fake-client';
import { advance, renderComponent } from '@/testing/render';
import { CertificateSignInSetting } from './CertificateSignInSetting';

async function open(enabled: boolean, storage: PermissionState = 'undecided') {
  let setting = { enabled };
  const client = new FakeClient()
    .handle('GET /auth/cert/sign-in', () => setting)
    .handle('PUT /auth/cert/sign-in', ({ body }) => (setting = body));
  await renderComponent(<CertificateSignInSetting />, { client, preferences: { storage } });
  await advance(100);
  return client;
}

async function flip() {
  fireEvent.press(screen.getByRole('switch'));
  await advance(100);
}

test('the switch opts in, and stays put when the server refuses', async () => {
  const client = await open(false);
  await flip();
  expect(screen.getByRole('switch')).toBeChecked();
  client.refuse('PUT /auth/cert/sign-in', 'service_unavailable');
  await flip();
  expect(screen.getByRole('switch')).toBeChecked();
});

test('with storage denied it can still be turned off, and is then hidden', async () => {
  await open(true, 'denied');
  await flip();
  expect(screen.queryByRole('switch')).toBeNull();
});
