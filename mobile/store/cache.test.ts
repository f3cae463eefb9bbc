import { cacheRestored } from '@/services/api/api';
import { configApi } from '@/services/api/config';
import { homeApi } from '@/services/api/home';
import { inTurn } from '@/services/storage/in-turn';
import { createMemoryVault } from '@/services/storage/memory';
import { FakeClient } from '@/testing/fake-client';
import { aConfig, aHome, aUser } from '@/testing/fixtures';
import { loadCache, pickReplies, saveCache, withReplies } from './cache';
import { signOut, startSession } from './session-thunks';
import { createStore } from './store';
import { createMemoryTokenStore } from '@/testing/token-store';

async function signedIn(client: FakeClient) {
  const [vault, tokens] = [createMemoryVault(), createMemoryTokenStore()];
  const store = createStore({ client, tokens, vault, onMemberChange: () => undefined }, {});
  await store.dispatch(
    startSession({ user: aUser(), accessToken: 'access', refreshToken: 'refresh' }),
  );
  return { store, vault, tokens };
}

const selectHome = homeApi.endpoints.home.select();

test('a reply outlives a failed refresh and a restart, with its time', async () => {
  const client = new FakeClient().reply('GET /home', aHome());
  const { store, vault } = await signedIn(client);
  await store.dispatch(homeApi.endpoints.home.initiate());
  jest.advanceTimersByTime(60_000);
  client.isReachable = false;
  await store.dispatch(homeApi.endpoints.home.initiate(undefined, { forceRefetch: true }));
  await saveCache(vault, aUser(), pickReplies(store.getState().api));

  const restarted = (await signedIn(client)).store;
  restarted.dispatch(
    cacheRestored(withReplies(restarted.getState().api, (await loadCache(vault))?.replies ?? {})),
  );
  expect(selectHome(restarted.getState())).toMatchObject({
    data: aHome(),
    fulfilledTimeStamp: Date.parse('2027-01-06T03:00:00Z'),
  });
});

test('transient and oversized replies are left out, and the newest of the rest fill the bound', async () => {
  const client = new FakeClient()
    .reply('GET /config', aConfig())
    .reply('GET /documents/:name', { text: '가'.repeat(100_001) });
  const { store } = await signedIn(client);
  await store.dispatch(configApi.endpoints.config.initiate());
  await store.dispatch(configApi.endpoints.legalDocument.initiate({ params: { name: 'terms' } }));
  expect(pickReplies(store.getState().api)).toEqual({});

  const [entry] = Object.values(store.getState().api.queries);
  const large = (age: number) =>
    Object.assign({}, entry, { data: '가'.repeat(90_000), fulfilledTimeStamp: 100 - age });
  const queries = Object.fromEntries([5, 4, 3, 2, 1, 0].map((age) => [`age ${age}`, large(age)]));
  expect(Object.keys(pickReplies({ ...store.getState().api, queries }))).toEqual([
    'age 0',
    'age 1',
    'age 2',
    'age 3',
  ]);
});

test('signing out offline leaves no token, cache or reply', async () => {
  const client = new FakeClient().reply('GET /home', aHome());
  const { store, vault, tokens } = await signedIn(client);
  await store.dispatch(homeApi.endpoints.home.initiate());
  client.isReachable = false;
  await store.dispatch(signOut());
  expect([await tokens.read(), await loadCache(vault), store.getState().session.user]).toEqual([
    null,
    null,
    null,
  ]);
  expect(selectHome(store.getState()).data).toBeUndefined();
});

test('a reply that arrives for the last member is never shown to the next', async () => {
  const { store } = await signedIn(
    new FakeClient().reply('GET /home', aHome()).delay('GET /home', 5000),
  );
  void store.dispatch(homeApi.endpoints.home.initiate());
  await jest.advanceTimersByTimeAsync(1000);
  await store.dispatch(signOut());
  await store.dispatch(
    startSession({ user: aUser({ id: 'member-2' }), accessToken: 'a', refreshToken: 'r' }),
  );
  await jest.advanceTimersByTimeAsync(5000);
  expect(selectHome(store.getState()).data).toBeUndefined();
  expect(store.getState().session.user?.id).toBe('member-2');
});

test('a slow write cannot land after the wipe that follows it', async () => {
  const order: string[] = [];
  const vault = inTurn({
    ...createMemoryVault(),
    write: () => new Promise((resolve) => setTimeout(() => resolve(void order.push('write')), 50)),
    wipe: async () => void order.push('wipe'),
  });
  void vault.write('cache', 'figures');
  void vault.wipe();
  await jest.advanceTimersByTimeAsync(50);
  expect(order).toEqual(['write', 'wipe']);
});
