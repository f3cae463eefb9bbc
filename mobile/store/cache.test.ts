import { api, cacheRestored } from '@/services/api/api';
import { configApi } from '@/services/api/config';
import { creditApi } from '@/services/api/credit';
import { homeApi } from '@/services/api/home';
import { loansApi } from '@/services/api/loans';
import { inTurn } from '@/services/storage/in-turn';
import { createMemoryVault } from '@/services/storage/memory';
import { createMemoryDeviceStore } from '@/testing/device-store';
import { FakeClient } from '@/testing/fake-client';
import { aConfig, aHome, aLoan, aLoanList, aScore, aUser } from '@/testing/fixtures';
import { signedIn } from '@/testing/store';
import { loadCache, pickReplies, saveCache, withReplies } from './cache';
import { keepInquiryDraft, loadInquiryDraft } from './drafts';
import { endSession, signOut, startSession } from './session-thunks';
import { createStore } from './store';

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

async function withLoansRead() {
  const client = new FakeClient()
    .reply('GET /loans', aLoanList([aLoan()]))
    .reply('POST /credit/refresh', { ...aScore(), status: 'scored' })
    .reply('DELETE /loans/:id', { ok: true });
  const { store } = await signedIn(client);
  await store.dispatch(loansApi.endpoints.loans.initiate(undefined, { subscribe: false }));
  return { client, store, saved: () => Object.keys(pickReplies(store.getState().api)) };
}

test('a reply that no screen shows stays saved when it is outdated, and for days', async () => {
  const { store, saved } = await withLoansRead();
  await store.dispatch(creditApi.endpoints.checkScore.initiate());
  await jest.advanceTimersByTimeAsync(2 * 24 * 60 * 60 * 1000);
  expect(saved()).toEqual(['loans(undefined)']);
});

test('a reply that may hold what was deleted leaves the device', async () => {
  const { store, saved } = await withLoansRead();
  await store.dispatch(loansApi.endpoints.deleteLoan.initiate({ params: { id: 'loan-1' } }));
  expect(saved()).toEqual([]);
});

test('so does one that was on its way during the deletion', async () => {
  const { client, store, saved } = await withLoansRead();
  client.delay('GET /loans', 1000);
  const unwatched = { subscribe: false, forceRefetch: true };
  void store.dispatch(loansApi.endpoints.loans.initiate(undefined, unwatched));
  await jest.advanceTimersByTimeAsync(100);
  await store.dispatch(loansApi.endpoints.deleteLoan.initiate({ params: { id: 'loan-1' } }));
  await jest.advanceTimersByTimeAsync(1000);
  expect(saved()).toEqual([]);
});

test('a restored reply still answers to its tags', async () => {
  const { store } = await withLoansRead();
  const restarted = (await signedIn(new FakeClient())).store;
  const replies = pickReplies(store.getState().api);
  restarted.dispatch(cacheRestored(withReplies(restarted.getState().api, replies)));
  expect(api.util.selectInvalidatedBy(restarted.getState(), ['Assets'])).toMatchObject([
    { endpointName: 'loans' },
  ]);
});

test.each([
  ['is back after a forced sign-out', endSession, 'member-1', { body: 'Half written' }],
  ['is not shown to the next member', endSession, 'member-2', null],
  ['goes with a sign-out that was chosen', signOut, 'member-1', null],
])('a half-written inquiry %s', async (_name, leave, id, expected) => {
  const client = new FakeClient();
  const { store, vault, tokens } = await signedIn(client);
  await store.dispatch(keepInquiryDraft({ body: 'Half written' }));
  await store.dispatch(leave());
  expect(await loadCache(vault)).toBeNull();

  const restarted = createStore(
    {
      client,
      tokens,
      vault,
      deviceStore: createMemoryDeviceStore(),
      onMemberChange: () => undefined,
    },
    {},
  );
  await restarted.dispatch(
    startSession({ user: aUser({ id }), accessToken: 'a', refreshToken: 'r' }),
  );
  expect(restarted.getState().drafts.inquiry).toEqual(expected);
  expect((await loadInquiryDraft(vault))?.inquiry ?? null).toEqual(expected);
});
