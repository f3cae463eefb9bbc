import { screen } from '@testing-library/react-native';
import { FakeClient } from '@/testing/fake-client';
import { aHome, NO_PROVIDERS } from '@/testing/fixtures';
import { renderScreen } from '@/testing/render';
import { press } from '@/testing/steps';

const preferences = { offering: NO_PROVIDERS };
const shownOf = (texts: string[]) => texts.filter((text) => screen.queryByText(text));

test("Home's one request says what the server has, and the device remembers it", async () => {
  const client = new FakeClient().reply('GET /home', aHome(NO_PROVIDERS));
  const { store } = await renderScreen('Home', { client });
  expect(shownOf(['Compare loans', 'My loans', 'Card picks', 'Link accounts'])).toEqual([
    'My loans',
  ]);
  expect(client.requests('GET /config')).toHaveLength(0);
  expect(store.getState().device.preferences.offering).toEqual(NO_PROVIDERS);
});

test.each([
  [NO_PROVIDERS, ['Credit-raising']],
  [{ ...NO_PROVIDERS, hasAgents: true }, ['Credit-raising', 'Inquiries']],
  [{ ...NO_PROVIDERS, hasProducts: true }, ['Credit-raising', 'Products']],
  [{ ...NO_PROVIDERS, providers: ['lenders' as const] }, ['Credit-raising', 'Loan compare']],
])('More lists only what can work with %j', async (offering, shown) => {
  await renderScreen('More', { preferences: { offering } });
  expect(
    shownOf(['Credit-raising', 'Reports', 'Loan compare', 'Products', 'Valuation', 'Inquiries']),
  ).toEqual(shown);
});

test('Settings has no consents, permissions or terms without an identity provider', async () => {
  const { client } = await renderScreen('Settings', { preferences });
  expect(shownOf(['Permissions', 'Consents', 'Terms of service', 'Change password'])).toEqual([
    'Change password',
  ]);
  expect(client.requests('GET /auth/cert/sign-in')).toHaveLength(0);
});

test('the URL of a screen that cannot work says so, and leads Home', async () => {
  const client = new FakeClient().reply('GET /home', aHome(NO_PROVIDERS));
  const { currentRoute } = await renderScreen('Valuation', { client, preferences });
  expect(screen.getByText('This is not offered here')).toBeOnTheScreen();
  await press('Go to the start');
  expect(currentRoute()?.name).toBe('Home');
});

test('with no bureau, checking the score opens the guide, which leads to the form', async () => {
  const client = new FakeClient().reply('GET /home', aHome(NO_PROVIDERS));
  const { currentRoute } = await renderScreen('Home', { client });
  await press('Check my score');
  expect(screen.getByText('Free once every 4 months')).toBeOnTheScreen();
  await press('Record my score');
  expect(currentRoute()?.name).toBe('RecordScore');
  expect(client.requests('POST /credit/refresh')).toHaveLength(0);
});
