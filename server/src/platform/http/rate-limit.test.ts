import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { TestClient } from '../../../testing/client';
import { startHarness } from '../../../testing/harness';

let harness;
let stranger;
beforeAll(async () => {
  const settings = { ADDRESS_REQUESTS_PER_MINUTE: '3', MEMBER_REQUESTS_PER_MINUTE: '5' };
  harness = await startHarness({ settings });
  stranger = new TestClient(harness.url);
});
beforeEach(() => harness.advance(60_000 - (harness.context.clock.now().getTime() % 60_000)));
afterAll(() => harness.close());

async function statuses(count, route, body) {
  const replies = [];
  while (replies.length < count) replies.push((await stranger.send(route, { body })).status);
  return replies;
}

test("an address that is at its limits still serves members' sessions", async () => {
  const [unknown, tooMany] = [{ refreshToken: 'x'.repeat(43) }, 429];
  expect(await statuses(4, 'GET /config')).toEqual([200, 200, 200, tooMany]);
  expect(await statuses(4, 'POST /auth/refresh', unknown)).toEqual([401, 401, 401, tooMany]);
  expect(await statuses(4, 'POST /auth/sign-out', unknown)).toEqual([200, 200, 200, tooMany]);

  const { session, credentials } = await harness.newAccount();
  const own = { refreshToken: session.refreshToken };
  expect(await statuses(1, 'POST /auth/refresh', own)).toEqual([200]);
  expect(await statuses(1, 'POST /auth/sign-out', own)).toEqual([200]);
  expect(await statuses(1, 'POST /auth/sign-in', credentials)).toEqual([200]);
});

test('a refresh is limited by its session', async () => {
  const [busy, other] = [await harness.newAccount(), await harness.newAccount()];
  const refresh = (count, { session: { refreshToken } }) =>
    statuses(count, 'POST /auth/refresh', { refreshToken });
  expect(await refresh(6, busy)).toEqual([200, 200, 200, 200, 200, 429]);
  expect(await refresh(1, other)).toEqual([200]);
});
