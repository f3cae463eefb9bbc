import { routes } from '@csf/contract/routes';
import { DAY_MS, MINUTE_MS } from '@csf/contract/time/seoul';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { seedDemoCatalogue } from '../src/features/products/catalogue/import';
import { TEST_PASSWORD, TEST_SETUP_CODE, TestClient } from '../testing/client';
import { type Harness, startHarness } from '../testing/harness';

let harness: Harness;
beforeAll(async () => {
  harness = await startHarness({ providers: [] });
});
afterAll(() => harness.close());

const signUp = (email: string, setupCode?: string) =>
  harness.stranger.send('POST /auth/sign-up', {
    body: { email, password: TEST_PASSWORD, setupCode },
  });

test('one account is made, with the code alone, and set-up opens again once it is deleted', async () => {
  const nothing = { providers: [], hasAgents: false, hasProducts: false };
  expect(await harness.stranger.call('GET /config')).toMatchObject({
    ...nothing,
    needsSetup: true,
  });
  for (const code of [undefined, '', 'guess']) {
    expect((await signUp('me@example.com', code)).body.code).toBe('setup_code_wrong');
  }

  const tries = await Promise.all(
    ['a', 'b', 'c'].map((name) => signUp(`${name}@example.com`, ` ${TEST_SETUP_CODE}\n`)),
  );
  expect(tries.map(({ status }) => status).sort()).toEqual([200, 409, 409]);
  expect((await harness.stranger.call('GET /config')).needsSetup).toBe(false);

  const owner = new TestClient(harness.url, tries.find(({ status }) => status === 200).body);
  expect(await owner.call('GET /home')).toMatchObject({
    ...nothing,
    user: { name: null, phone: null, birthDate: null },
  });
  await owner.call('DELETE /me');
  expect((await harness.stranger.call('GET /config')).needsSetup).toBe(true);
});

test('the account outlives the sweep of unverified accounts', async () => {
  const owner = await harness.newOwner();
  harness.advance(400 * DAY_MS);
  await harness.runSweeps();
  expect((await owner.call('GET /me')).id).toBe(owner.id);
});

test('a route is refused when it needs what is absent, and no other read fails', async () => {
  const owner = await harness.newOwner();
  const params = { id: owner.id, name: 'terms' };
  for (const [key, { needs }] of Object.entries(routes)) {
    if (needs) {
      const { status, body } = await owner.send(key, { params });
      expect([key, status, body.code]).toEqual([key, 409, 'not_offered']);
    } else if (key.startsWith('GET ') && key !== 'GET /export') {
      expect((await owner.send(key, { params })).status, key).toBeLessThan(500);
    }
  }
});

test('a loaded catalogue is offered, and an age limit is a condition where no age is known', async () => {
  const owner = await harness.newOwner();
  await seedDemoCatalogue(harness.context);
  harness.advance(MINUTE_MS);
  expect((await owner.call('GET /home')).hasProducts).toBe(true);
  const { items } = await owner.call('GET /products', { query: { kind: 'savings', limit: 100 } });
  const eligibilities = new Set(items.map(({ eligibility }) => eligibility));
  expect(eligibilities).toContain('conditional');
  expect(eligibilities).not.toContain('outside_age');
});
