import type { RouteKey } from '@csf/contract/routes';
import { routes } from '@csf/contract/routes';
import { screen } from '@testing-library/react-native';
import { tokenStore } from '@/services/storage/tokens';
import { vault } from '@/services/storage/vault';
import stored from '@/testing/released/cache.json';
import { advance, renderScreen } from '@/testing/render';
import { loadCache, type Cache } from './cache';
import type { ScreenName } from '@/navigation/types';
import { openStore } from './open-store';

jest.mock('@/services/storage/vault', () => ({
  vault: jest.requireActual('@/services/storage/memory').createMemoryVault(),
}));
jest.mock('@/services/storage/tokens', () => ({
  tokenStore: jest.requireActual('@/testing/token-store').createMemoryTokenStore(),
}));
jest.mock('@/services/device/connection', () => ({
  watchConnection: (listener: (isOnline: boolean) => void) => listener(false),
}));
jest.mock('@/services/device/language', () => ({
  readDeviceLanguage: () => 'en',
  declareLanguage: () => undefined,
}));

const released: Cache = JSON.parse(JSON.stringify(stored));

const ROUTES: Record<string, RouteKey> = {
  account: 'GET /accounts/:id',
  accountHistory: 'GET /accounts/:id/transactions',
  cards: 'GET /cards',
  cardTransactions: 'GET /cards/transactions',
  certificateSignIn: 'GET /auth/cert/sign-in',
  comparison: 'GET /compare/:id',
  comparisons: 'GET /compare',
  consentHistory: 'GET /consents/history',
  credit: 'GET /credit',
  diagnoses: 'GET /rate-cut',
  holdings: 'GET /accounts',
  home: 'GET /home',
  inquiries: 'GET /inquiries',
  inquiry: 'GET /inquiries/:id',
  institutions: 'GET /institutions',
  link: 'GET /links/:id',
  loans: 'GET /loans',
  me: 'GET /me',
  products: 'GET /products',
  raiseHistory: 'GET /raise',
  raiseOverview: 'GET /raise/overview',
  raiseRequest: 'GET /raise/:id',
  recommendation: 'GET /cards/recommend',
  report: 'GET /reports/:id',
  reports: 'GET /reports',
  snapshots: 'GET /credit/snapshots',
  valuations: 'GET /valuations',
};

/** The routes' replies that an endpoint's data was made from. */
function repliesIn(endpoint: string, data: Record<string, unknown[]>): [RouteKey, unknown][] {
  const route = ROUTES[endpoint]!;
  const page = (items: unknown) => ({ items, nextCursor: null });
  if (endpoint === 'institutions') return [[route, page(data)]];
  if (endpoint !== 'holdings') return (data.pages ?? [data]).map((reply) => [route, reply]);
  return [
    [route, { ...data, ...page(data.accounts) }],
    ['GET /links', page(data.links)],
  ];
}

const ACCOUNT = { id: 'e8d9f9d4-41a3-8070-8330-8f901bcd2ad2' };
const LINK = { id: '01a2ea8c-46b0-726d-9b18-c18e9db133a1' };

beforeEach(async () => {
  jest.setSystemTime(new Date('2027-03-12T03:00:00Z'));
  jest.spyOn(globalThis, 'fetch').mockRejectedValue(new TypeError('Network request failed'));
  await vault.create();
  await vault.write('cache', JSON.stringify(released));
  await tokenStore.write({ memberId: released.user.id, accessToken: 'a', refreshToken: 'r' });
});

test("every reply that the first release stored is kept, in today's shape", async () => {
  const { user, replies } = (await loadCache(vault))!;
  expect(Object.keys(replies)).toEqual(Object.keys(released.replies));
  expect(replies).toMatchObject(released.replies);
  expect(routes['GET /me'].reply.safeParse(user).error).toBeUndefined();

  // Whatever is listed here needs an upgrade in `cache-upgrades.ts`.
  const lacking = Object.values(replies).flatMap(({ entry: { endpointName, data } }) =>
    repliesIn(endpointName!, Object(data)).flatMap(([route, reply]) =>
      (routes[route].reply.safeParse(reply).error?.issues ?? []).map(
        ({ path }) => `${endpointName}: ${path.filter((key) => typeof key === 'string').join('.')}`,
      ),
    ),
  );
  expect([...new Set(lacking)]).toEqual([]);
});

test.each<[ScreenName, { id: string } | undefined, RegExp]>([
  ['Home', undefined, /775/],
  ['Credit', undefined, /775/],
  ['Assets', undefined, /마이너스 통장/],
  ['Loans', undefined, /₩8,000,000/],
  ['Spending', undefined, /₩37,100/],
  ['Raise', undefined, /15/],
  ['Account', ACCOUNT, /3333\*+000\d/],
  ['Link', LINK, /KakaoBank/],
])(
  'offline after the update, %s draws the old figures with their time',
  async (name, params, figure) => {
    const store = await openStore();
    expect(store.getState().session.user?.id).toBe(released.user.id);
    await renderScreen(name, { store, params });
    await advance(1000);
    expect(screen.getAllByText(figure)).not.toEqual([]);
    expect(screen.getAllByText(/offline.*Mar 10.*11:40/i)).not.toEqual([]);
  },
);
