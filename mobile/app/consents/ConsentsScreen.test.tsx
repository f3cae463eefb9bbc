import { screen } from '@testing-library/react-native';
import { FakeClient } from '@/testing/fake-client';
import { aUser } from '@/testing/fixtures';
import { renderScreen } from '@/testing/render';
import { button, press } from '@/testing/steps';

const none = { required_terms: false, credit_query: false, mydata: false, marketing: false };

test('none starts switched on, and only the required ones bar the way', async () => {
  const client = new FakeClient().handle('PUT /consents', ({ body }) => ({ ...none, ...body }));
  const { currentRoute } = await renderScreen('Consents', {
    client,
    user: aUser({ consents: none }),
  });
  expect(screen.getAllByRole('switch', { checked: false })).toHaveLength(4);

  await press('Credit inquiry', 'switch');
  expect(button('Continue')).toBeDisabled();
  await press('Terms and use of personal data', 'switch');
  await press('Continue');
  expect(client.requests('PUT /consents')).toEqual([
    { body: { required_terms: true, credit_query: true } },
  ]);
  expect(currentRoute()?.name).toBe('Home');
});

test('withdrawing MyData says what is deleted before anything is sent', async () => {
  const client = new FakeClient().reply('PUT /consents', { ...aUser().consents, mydata: false });
  await renderScreen('Consents', { client });
  await press('Linking accounts (MyData)', 'switch');
  await press('Save');
  expect(screen.getByText(/Every institution is unlinked/)).toBeOnTheScreen();
  expect(client.requests('PUT /consents')).toEqual([]);
  await press('Withdraw');
  expect(client.requests('PUT /consents')).toEqual([{ body: { mydata: false } }]);
});

test('a 403 for a consent withdrawn elsewhere leads here, with Settings in reach', async () => {
  const client = new FakeClient()
    .refuse('GET /home', 'consent_required')
    .reply('GET /me', aUser({ consents: none }));
  const { currentRoute } = await renderScreen('Home', { client });
  await press('Settings');
  expect(currentRoute()?.name).toBe('Settings');
});

test('Back asks before it drops a consent that was switched off', async () => {
  const { currentRoute } = await renderScreen('Settings');
  await press(/^Consents/);
  await press('Linking accounts (MyData)', 'switch');
  await press('Back');
  expect(currentRoute()?.name).toBe('Consents');
  await press('Do not save');
  expect(currentRoute()?.name).toBe('Settings');
});
