import type { Tokens } from '@/services/storage/types';
import { createMemoryTokenStore } from '@/testing/token-store';
import { createHttpClient } from './client';

const NOW = Date.parse('2027-01-06T03:00:00Z');
const MINUTE = 60_000;
const expired = { memberId: 'member-1', accessToken: 'old', refreshToken: 'first' };
const renewed = { accessToken: 'new', refreshToken: 'second' };

function answer(status: number, body: object) {
  return new Response(JSON.stringify(body), { status });
}

const refusal = () => answer(401, { code: 'unauthenticated', message: 'Please sign in again.' });

function setUp(onRefresh: () => Promise<Response>, held: Tokens = expired) {
  const refresh = jest.fn(onRefresh);
  const fetched = jest.spyOn(globalThis, 'fetch').mockImplementation(async (url, init) => {
    if (String(url).endsWith('/auth/refresh')) return refresh();
    return new Headers(init?.headers).get('Authorization') === 'Bearer new'
      ? answer(200, { ok: true })
      : refusal();
  });
  const tokens = createMemoryTokenStore(held);
  const client = createHttpClient({ baseUrl: 'https://api.example', tokens, language: () => 'en' });
  const paths = () => fetched.mock.calls.map(([url]) => String(url).split('/').at(-1));
  return { client, tokens, refresh, fetched, paths };
}

beforeEach(() => jest.spyOn(Date, 'now').mockReturnValue(NOW));
afterEach(() => jest.restoreAllMocks());

test('five calls that meet an expired token share one refresh, and all succeed', async () => {
  const { client, tokens, refresh } = setUp(async () => answer(200, renewed));
  const replies = await Promise.all([1, 2, 3, 4, 5].map(() => client.call('GET /home', {})));
  expect(replies).toEqual(Array(5).fill({ ok: true }));
  expect(refresh).toHaveBeenCalledTimes(1);
  expect(await tokens.read()).toEqual({ memberId: 'member-1', ...renewed, receivedAt: NOW });
});

test('the call is sent again with its key and language', async () => {
  const { client, fetched } = setUp(async () => answer(200, renewed));
  await client.call('POST /credit/refresh', {}, { idempotencyKey: 'key' });
  expect(fetched).toHaveBeenLastCalledWith(
    'https://api.example/api/v1/credit/refresh',
    expect.objectContaining({
      headers: expect.objectContaining({ 'Idempotency-Key': 'key', 'Accept-Language': 'en' }),
    }),
  );
});

test('a refused refresh is reported as such', async () => {
  const { client } = setUp(async () => refusal());
  await expect(client.call('GET /home', {})).rejects.toMatchObject({
    failure: { code: 'unauthenticated' },
  });
});

test.each([
  ['a network fault', () => Promise.reject(new TypeError('Network request failed'))],
  ["a proxy's page", async () => new Response('<html>', { status: 401 })],
])('%s during a refresh signs nobody out', async (_name, onRefresh) => {
  const { client, tokens } = setUp(onRefresh);
  await expect(client.call('GET /home', {})).rejects.toMatchObject({
    failure: { code: 'network' },
  });
  expect(await tokens.read()).toEqual(expired);
});

test('a refresh that is answered after sign-out stores nothing', async () => {
  const { client, tokens } = setUp(async () => {
    await tokens.write(null);
    return answer(200, renewed);
  });
  await expect(client.call('GET /home', {})).rejects.toThrow();
  expect(await tokens.read()).toBeNull();
});

test.each([
  ['fifteen minutes old', NOW - 15 * MINUTE, ['refresh', 'home']],
  ['younger', NOW - 14 * MINUTE, ['home', 'refresh', 'home']],
  ['from before the clock was set back', NOW + 600 * MINUTE, ['home', 'refresh', 'home']],
  ['of no known age', undefined, ['home', 'refresh', 'home']],
])('a token that is %s is renewed once', async (_name, receivedAt, first) => {
  const { client, paths } = setUp(async () => answer(200, renewed), { ...expired, receivedAt });
  await client.call('GET /home', {});
  await client.call('GET /credit', {});
  expect(paths()).toEqual([...first, 'credit']);
});

test.each([
  ['refused', async () => refusal()],
  ['unanswered', () => Promise.reject(new TypeError('Network request failed'))],
])('a token that only looks old is still used when its renewal is %s', async (_name, onRefresh) => {
  const held = { ...expired, accessToken: 'new', receivedAt: NOW - 600 * MINUTE };
  const { client, tokens } = setUp(onRefresh, held);
  expect(await client.call('GET /home', {})).toEqual({ ok: true });
  expect(await tokens.read()).toEqual(held);
});

test('an old token of an ended session is reported as refused', async () => {
  const { client } = setUp(async () => refusal(), { ...expired, receivedAt: 0 });
  await expect(client.call('GET /home', {})).rejects.toMatchObject({
    failure: { code: 'unauthenticated' },
  });
});
