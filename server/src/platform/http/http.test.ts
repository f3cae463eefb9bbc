import { routes } from '@csf/contract/routes';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { TestClient } from '../../../testing/client';
import { startHarness } from '../../../testing/harness';
import { members } from '../tables';
import { RequestCall } from './request-call';

let harness;
beforeAll(async () => {
  harness = await startHarness({ settings: { MEMBER_REQUESTS_PER_MINUTE: '30' } });
});
afterAll(() => harness.close());

async function postRaw(body, type = 'application/json') {
  const response = await fetch(`${harness.url}/api/v1/auth/sign-in`, {
    method: 'POST',
    body,
    headers: { 'content-type': type },
  });
  return [response.status, (await response.json()).code];
}

test('an error is worded by Accept-Language, in Korean unless English is preferred', async () => {
  const messageIn = async (language) =>
    (await harness.stranger.send('GET /me', {}, { 'accept-language': language })).body.message;
  expect(await messageIn('en-GB,ko;q=0.5')).toBe('Please sign in again.');
  expect(await messageIn('en;q=0.3,ko-KR')).toBe('다시 로그인해 주세요.');
  expect(await messageIn('ja')).toBe('다시 로그인해 주세요.');
});

test.each([
  ['over 64 KB', JSON.stringify({ email: 'x'.repeat(65 * 1024) }), 413, 'body_too_large'],
  ['not JSON', '{"email":', 400, 'malformed_request'],
  ['nested 20,000 deep', '['.repeat(20_000) + ']'.repeat(20_000), 400, 'input_too_deep'],
  ['holding NUL', '{"email":"a\\u0000@b.example"}', 400, 'input_bad_character'],
  ['holding half a character', '{"email":"\\ud83d"}', 400, 'input_bad_character'],
  ['reaching for a prototype', '{"__proto__":{"isAgent":true}}', 400, 'malformed_request'],
  ['empty', '', 400, 'input_missing'],
  ['of the wrong type', '{"email":7,"password":"x"}', 400, 'invalid_input'],
])('a body %s is refused with its cause', async (_name, body, status, code) => {
  expect(await postRaw(body)).toEqual([status, code]);
});

test('a form post is refused', async () => {
  expect(await postRaw('email=a', 'application/x-www-form-urlencoded')).toEqual([
    400,
    'malformed_request',
  ]);
});

test('a page of more than 100 rows, or a made-up cursor, is refused', async () => {
  const member = await harness.newMember();
  const list = async (query) => (await member.send('GET /credit/snapshots', { query })).body;
  expect(await list({ limit: 101 })).toMatchObject({
    code: 'input_too_large',
    field: 'limit',
    limit: 100,
  });
  expect(await list({ cursor: 'nonsense' })).toMatchObject({
    code: 'invalid_input',
    field: 'cursor',
  });
});

test("a member past the minute's limit is told when to come back, and others go on", async () => {
  const [busy, other] = [await harness.newAccount(), await harness.newAccount()];
  harness.advance(60_000 - (harness.context.clock.now().getTime() % 60_000));
  const replies = await Promise.all(Array.from({ length: 35 }, () => busy.send('GET /me')));
  const refused = replies.filter(({ status }) => status === 429);
  expect(refused).toHaveLength(5);
  expect(Number(refused[0].headers.get('retry-after'))).toBeGreaterThan(0);
  expect((await other.send('GET /me')).status).toBe(200);
  harness.advance(60_000);
  expect((await busy.send('GET /me')).status).toBe(200);
});

test.each([
  ['past the deadline', { elapsedTime: 13_000, raw: { destroyed: false } }],
  ['after its caller has left', { elapsedTime: 0, raw: { destroyed: true } }],
])('a write that ends %s is rolled back', async (_when, reply) => {
  const member = await harness.newMember();
  const late = new RequestCall(harness.context, {}, reply);
  await expect(
    late.transaction((tx) => tx.update(members).set({ isAgent: true })),
  ).rejects.toMatchObject({ code: 'timeout' });
  expect((await member.call('GET /me')).isAgent).toBe(false);
});

test('an Idempotency-Key cannot be reused for another request', async () => {
  const member = await harness.newMember();
  await member.call('POST /credit/refresh', {}, { 'idempotency-key': 'k' });
  const reply = await member.send(
    'POST /auth/verify/confirm',
    { body: { code: '123456' } },
    { 'idempotency-key': 'k' },
  );
  expect(reply.body.code).toBe('idempotency_key_reused');
});

test('replies carry the security headers and a request id, and are never cached', async () => {
  const { headers } = await harness.stranger.send(
    'GET /config',
    {},
    { 'x-request-id': 'from-the-proxy' },
  );
  expect(Object.fromEntries(headers)).toMatchObject({
    'cache-control': 'no-store',
    'content-security-policy': expect.stringContaining("default-src 'self'"),
    'x-content-type-options': 'nosniff',
    'x-request-id': 'from-the-proxy',
  });
});

test('the OpenAPI document describes every route of the contract', async () => {
  const { paths } = await (await fetch(`${harness.url}/openapi.json`)).json();
  const described = Object.entries(paths).flatMap(([path, methods]) =>
    Object.keys(methods).map(
      (method) =>
        `${method.toUpperCase()} ${path.slice('/api/v1'.length).replace(/\{(\w+)\}/g, ':$1')}`,
    ),
  );
  expect(described.sort()).toEqual(Object.keys(routes).sort());
});

test('an unknown API path is a JSON 404, and metrics are not on the public port', async () => {
  expect((await harness.stranger.send('GET /nothing')).body.code).toBe('not_found');
  expect((await fetch(`${harness.url}/metrics`)).status).toBe(404);
});

test('requests that arrive together are each answered as their own member', async () => {
  const accounts = await Promise.all([1, 2, 3, 4].map(() => harness.newAccount()));
  const callers = [
    ...accounts,
    harness.stranger,
    new TestClient(harness.url, { accessToken: 'made-up' }),
    ...accounts,
  ];
  const replies = await Promise.all(callers.map((caller) => caller.send('GET /me')));
  expect(replies.map(({ body }) => body.id)).toEqual(
    callers.map(({ session }) => session?.user?.id),
  );
});
