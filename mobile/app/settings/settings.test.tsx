import { fireEvent, screen } from '@testing-library/react-native';
import { FakeClient } from '@/testing/fake-client';
import { advance, renderScreen } from '@/testing/render';

async function press(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advance(0);
}

test("the chosen language overrides the device's at once", async () => {
  await renderScreen('Settings');
  fireEvent.press(screen.getByRole('radio', { name: '한국어' }));
  expect(await screen.findByText('비밀번호 변경')).toBeOnTheScreen();
});

test('a permission shows its state, and can be given and taken back', async () => {
  await renderScreen('Permissions', { preferences: { phone: 'denied' } });
  const storage = () => screen.getByRole('switch', { name: 'Storage' });
  expect(storage()).toHaveTextContent(/Asked when needed/);

  fireEvent.press(storage());
  await advance(0);
  expect(storage()).toBeChecked();
  fireEvent.press(storage());
  expect(storage()).toHaveTextContent(/Not allowed/);
});

test('a wrong current password is said beside its field, and the right one returns to Settings', async () => {
  const client = new FakeClient().refuse('POST /auth/password', 'wrong_password');
  const { currentRoute } = await renderScreen('ChangePassword', { client });
  fireEvent.changeText(screen.getByLabelText('Current password'), 'a guess');
  fireEvent.changeText(screen.getByLabelText('New password'), 'a new long passphrase');
  await press('Save new password');
  expect(screen.getByText('The current password is wrong.')).toBeOnTheScreen();

  client.reply('POST /auth/password', { ok: true });
  await press('Save new password');
  expect(currentRoute()?.name).toBe('Settings');
});

test('deleting asks first, and then leaves nobody signed in', async () => {
  const client = new FakeClient().reply('DELETE /me', { ok: true });
  const { currentRoute, store } = await renderScreen('DeleteAccount', { client });
  await press('Delete account');
  expect(client.requests('DELETE /me')).toEqual([]);

  await press('Erase everything');
  expect(store.getState().session.user).toBeNull();
  expect(currentRoute()?.name).toBe('Welcome');
  expect(screen.getByText(/Your account has been deleted/)).toBeOnTheScreen();
});

test('a deletion that fails says so and signs nobody out', async () => {
  const client = new FakeClient().refuse('DELETE /me', 'service_unavailable');
  const { store } = await renderScreen('DeleteAccount', { client });
  await press('Delete account');
  await press('Erase everything');

  expect(screen.getByText(/The service is unavailable/)).toBeOnTheScreen();
  expect(store.getState().session.user).not.toBeNull();
});
