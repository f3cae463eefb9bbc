import { routes } from '@csf/contract/routes';
import { DAY_MS } from '@csf/contract/time/seoul';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { approve } from '../testing/approvals/approve';
import { TestClient } from '../testing/client';
import { type Harness, startHarness } from '../testing/harness';
import { follow, raise, startRaise, STEADY_WORKER } from '../testing/raise/helpers';

let before: Harness;
let after: Harness;
beforeAll(async () => {
  before = await startHarness();
  after = await startHarness({
    after: before,
    providers: ['identity'],
    settings: { SUPPORT_AGENTS: 'false', MYDATA_ORG_CODE: '', MYDATA_CLIENT_ID: '' },
  });
});
afterAll(() => after.close().then(before.close));

test('an operator with identity and a bureau checks scores, and asks no approval it cannot use', async () => {
  const small = await startHarness({ after: before, providers: ['identity', 'bureau'] });
  const member = await small.newMember({ choices: { life: { score: 812 } } });
  expect(await member.call('POST /credit/refresh')).toMatchObject({ score: 812 });
  expect(await member.call('GET /home')).toMatchObject({
    providers: ['identity', 'bureau'],
    hasAgents: true,
  });
  const refusalOf = async (body) => (await member.send('POST /approvals', { body })).body;
  expect(await refusalOf({ purpose: 'raise', items: ['pension'] })).toMatchObject({
    code: 'not_offered',
    need: 'records',
  });
  expect(await refusalOf({ purpose: 'link', institutionIds: ['kakaobank'] })).toMatchObject({
    code: 'not_offered',
    need: 'mydata',
  });
  await small.close();
});

test('once providers are removed, work under way ends, none is called, and all still opens', async () => {
  const earlier = await before.newMember({ choices: STEADY_WORKER });
  await earlier.call('POST /credit/refresh');
  await raise(before, earlier, ['pension']);
  const institutionId = 'kakaobank';
  const approvalId = await approve(before, earlier, {
    purpose: 'link',
    institutionIds: [institutionId],
  });
  const link = await earlier.call('POST /links', { body: { institutionId, approvalId } });
  const underWay = await startRaise(before, earlier, ['telecom']);
  const { assets, credit } = await earlier.call('GET /home');

  const member = new TestClient(after.url, earlier.session, earlier.credentials);
  for (const days of [0, 8, 400]) {
    after.advance(days * DAY_MS);
    await after.runSweeps();
    await after.runJobs();
  }
  expect(await after.stepJobs()).toBe(0);
  expect((await follow(member, underWay)).status).toBe('rejected');
  expect(await member.call('GET /home')).toMatchObject({
    hasAgents: false,
    openRaise: null,
    credit: { latest: { score: credit.latest.score } },
    assets: { deposit: assets.deposit },
  });
  for (const [key, { needs }] of Object.entries(routes)) {
    if (needs || !key.startsWith('GET ') || key === 'GET /export') continue;
    expect((await member.send(key, { params: { id: link.id } })).status, key).toBeLessThan(500);
  }
  await member.call('DELETE /links/:id', { params: { id: link.id } });
  await member.call('DELETE /me');
  await after.runJobs();
  expect((await after.context.metrics.providers.get()).values).toEqual([]);
});
