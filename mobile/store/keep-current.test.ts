import type { AssetTotals } from '@csf/contract/home/schemas';
import { api } from '@/services/api/api';
import { loansApi } from '@/services/api/loans';
import { FakeClient } from '@/testing/fake-client';
import { aHome, aLoanList, aUser } from '@/testing/fixtures';
import { aLink, someTotals } from '@/testing/links';
import { signedIn } from '@/testing/store';
import { pickReplies } from './cache';
import { keepCurrent } from './keep-current';
import { endSession, startSession } from './session-thunks';

const OLD = someTotals({ lastSyncAt: '2027-01-05T03:00:00.000Z' });
const { onFocus, onFocusLost } = api.internalActions;

const wait = (seconds: number) => jest.advanceTimersByTimeAsync(seconds * 1000);
const links = (syncing: boolean) => ({ items: [aLink({ syncing })], nextCursor: null });

async function opened(assets: AssetTotals | null = null) {
  const client = new FakeClient()
    .reply('GET /home', aHome({ assets }))
    .reply('GET /loans', aLoanList([]))
    .reply('DELETE /loans/:id', { ok: true })
    .reply('POST /links/sync', links(true))
    .reply('GET /links', links(true));
  const { store } = await signedIn(client);
  keepCurrent(store);
  await wait(1);
  async function outdateHome() {
    store.dispatch(api.util.invalidateTags(['Home']));
    await wait(1);
  }
  return { client, store, outdateHome };
}

test('the main screens are read after Home, and again only when it has changed', async () => {
  const { client, outdateHome } = await opened();
  await outdateHome();
  expect(client.requests('GET /home')).toHaveLength(2);
  expect(client.requests('GET /loans')).toHaveLength(1);
  client.reply('GET /home', aHome({ noticeCount: 1 }));
  await outdateHome();
  expect(client.requests('GET /loans')).toHaveLength(2);
});

test('what a deletion dropped is read again, though Home is not open', async () => {
  const { client, store } = await opened();
  await store.dispatch(loansApi.endpoints.deleteLoan.initiate({ params: { id: 'loan-1' } }));
  await wait(2);
  expect(client.requests('GET /loans')).toHaveLength(2);
  expect(Object.keys(pickReplies(store.getState().api))).toEqual(
    expect.arrayContaining(['home(undefined)', 'loans(undefined)']),
  );
});

test("a guest's Home is not asked for, and the next member's is", async () => {
  const { client, store, outdateHome } = await opened();
  await store.dispatch(endSession());
  await outdateHome();
  expect(client.requests('GET /home')).toHaveLength(1);
  await store.dispatch(startSession({ user: aUser(), accessToken: 'a', refreshToken: 'r' }));
  await wait(1);
  await outdateHome();
  expect(client.requests('GET /home')).toHaveLength(3);
});

test.each([
  ['nothing linked', null, 0],
  ['fresh totals', someTotals(), 0],
  ['old totals', OLD, 1],
])('opening with %s', async (_case, assets, syncs) => {
  const { client } = await opened(assets);
  expect(client.requests('POST /links/sync')).toHaveLength(syncs);
});

test('a sync holds up no other reading, and the screens are read once when it ends', async () => {
  const { client, outdateHome } = await opened(OLD);
  client.reply('GET /home', aHome({ assets: OLD, noticeCount: 1 }));
  await outdateHome();
  expect(client.requests('GET /home')).toHaveLength(2);
  expect(client.requests('GET /loans')).toHaveLength(1);
  client.reply('GET /links', links(false));
  await wait(5);
  expect(client.requests('GET /home')).toHaveLength(3);
  expect(client.requests('GET /loans')).toHaveLength(2);
});

test('links that stay old are asked again on a return, and never by themselves', async () => {
  const { client, store, outdateHome } = await opened(OLD);
  await wait(120);
  await outdateHome();
  expect(client.requests('POST /links/sync')).toHaveLength(1);
  store.dispatch(onFocusLost());
  await wait(1);
  store.dispatch(onFocus());
  await wait(1);
  expect(client.requests('POST /links/sync')).toHaveLength(2);
});
