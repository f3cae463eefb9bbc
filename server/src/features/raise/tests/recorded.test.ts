import { seoulInstant } from '@csf/contract/time/seoul';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { type Harness, startHarness } from '../../../../testing/harness';

const RAISE = { bureau: 'NICE', items: ['pension', 'telecom'], date: '2027-03-10', points: 12 };

let harness: Harness;
beforeAll(async () => {
  harness = await startHarness({ providers: [] });
});
afterAll(() => harness.close());

const record = (owner, changes = {}) =>
  owner.call('POST /raise/recorded', { body: { ...RAISE, ...changes } });
const noticesOf = async (owner) =>
  (await owner.call('GET /home')).notices.map(({ kind, date }) => `${kind} ${date}`);
const scoreOf = async (owner) => (await owner.call('GET /home')).credit.latest?.score;

async function sweepOn(day: string) {
  harness.advance(seoulInstant(day, '12:00:00').getTime() - harness.context.clock.now().getTime());
  await harness.runSweeps();
}

test("a raise is read as typed, and its score follows it as the member's own word", async () => {
  const owner = await harness.newOwner();
  const raise = await record(owner, { date: '2027. 3. 10.', points: '+12점', score: ' 796' });
  expect(raise).toMatchObject({
    ...RAISE,
    score: 796,
    state: 'counted',
    bonus: { countedUntil: '2027-09-09' },
  });
  expect(await scoreOf(owner)).toBe(796);
  expect((await owner.call('GET /credit/snapshots')).items).toEqual([]);

  const params = { id: raise.id };
  await owner.call('PUT /raise/recorded/:id', { params, body: { ...RAISE, score: 769 } });
  expect((await owner.call('GET /raise/recorded')).items).toMatchObject([{ score: 769 }]);
  expect(await scoreOf(owner)).toBe(769);

  await owner.call('DELETE /raise/recorded/:id', { params });
  expect((await owner.call('GET /raise/recorded')).items).toEqual([]);
  expect(await scoreOf(owner)).toBeUndefined();
});

test('bad input names its field and stores nothing', async () => {
  const owner = await harness.newOwner();
  for (const [changes, code] of [
    [{ date: '2027-03-11' }, 'day_future'],
    [{ date: '2027-02-30' }, 'day_invalid'],
    [{ items: [] }, 'raise_items_empty'],
    [{ points: -3 }, 'raise_points_invalid'],
    [{ score: 1001 }, 'score_invalid'],
  ]) {
    const { status, body } = await owner.send('POST /raise/recorded', {
      body: { ...RAISE, ...changes },
    });
    expect([status, body.code, body.field]).toEqual([400, code, Object.keys(changes)[0]]);
  }
  expect((await owner.call('GET /raise/recorded')).items).toEqual([]);
});

test('one that lapsed long ago gives no notice, and one about to lapse gives it at once', async () => {
  const owner = await harness.newOwner();
  await record(owner, { date: '2026-01-05', bureau: 'KCB' });
  const { id } = await record(owner, { date: '2026-09-20' });
  expect(await noticesOf(owner)).toEqual(['bonus_lapsing 2027-03-19']);
  expect((await owner.call('GET /home')).notices).toMatchObject([{ isEstimate: true }]);
  await owner.call('DELETE /raise/recorded/:id', { params: { id } });
  expect(await noticesOf(owner)).toEqual([]);
});

test('a notice warns once, another tells of the lapse, and a new raise ends it', async () => {
  const owner = await harness.newOwner();
  const params = { id: (await record(owner)).id };
  await sweepOn('2027-08-26');
  expect(await noticesOf(owner)).toEqual([]);
  await sweepOn('2027-08-27');
  const correct = (points: number) =>
    owner.call('PUT /raise/recorded/:id', { params, body: { ...RAISE, points } });
  await correct(13);
  expect(await noticesOf(owner)).toEqual(['bonus_lapsing 2027-09-09']);

  const [{ id }] = (await owner.call('GET /home')).notices;
  await owner.call('DELETE /notices/:id', { params: { id } });
  await correct(14);
  await sweepOn('2027-09-09');
  expect(await noticesOf(owner)).toEqual([]);
  await sweepOn('2027-09-10');
  await correct(15);
  expect(await noticesOf(owner)).toEqual(['bonus_lapsed 2027-09-09']);

  await record(owner, { date: '2027-09-10', points: '' });
  expect(await noticesOf(owner)).toEqual([]);
  // A server that was off for the whole of the warning still tells of the lapse.
  await sweepOn('2028-04-01');
  expect(await noticesOf(owner)).toEqual(['bonus_lapsed 2028-03-09']);
});
