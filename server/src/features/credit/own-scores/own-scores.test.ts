import { afterAll, beforeAll, expect, test } from 'vitest';
import type { TestMember } from '../../../../testing/client';
import { type Harness, startHarness } from '../../../../testing/harness';
import { withMember } from '../../../platform/members/member';
import { forgetScores, recordScore } from './record';

let harness: Harness;
beforeAll(async () => {
  harness = await startHarness();
});
afterAll(() => harness.close());

const SCORE = { bureau: 'KCB', score: 784, date: '2027-03-02' } as const;

const record = (member: TestMember, changes: object = {}) =>
  member.call('POST /credit/scores', { body: { ...SCORE, ...changes } });
const standingOf = async (member: TestMember) => (await member.call('GET /home')).credit;

test("typed scores give the latest, the change and one bureau's chart, and no snapshot", async () => {
  const member = await harness.newMember();
  await record(member, { bureau: ' kcb', score: '784점', date: '2027. 3. 2.' });
  await record(member);
  await record(member, { score: 770, date: '2026-12-20' });
  await record(member, { score: 760, date: '2026-12-01' });
  await record(member, { bureau: 'NICE', score: 820, date: '2027-02-01' });

  const standing = await standingOf(member);
  expect(standing).toMatchObject({
    latest: {
      score: 784,
      grade: 4,
      change: 14,
      cause: 'typed',
      freshness: { sources: ['typed'], asOf: '2027-03-01T15:00:00.000Z' },
    },
    history: [
      { month: '2026-12', score: 770 },
      { month: '2027-03', score: 784 },
    ],
  });
  const detail = await member.call('GET /credit');
  expect(detail).toMatchObject({ ...standing, snapshots: [] });
  expect(detail.ownScores).toHaveLength(4);
});

test('a typed score can be changed and deleted', async () => {
  const member = await harness.newMember();
  const params = { id: (await record(member)).id };
  await member.call('PUT /credit/scores/:id', { params, body: { ...SCORE, score: 748 } });
  expect((await standingOf(member)).latest).toMatchObject({ ...params, score: 748, change: null });
  await member.call('DELETE /credit/scores/:id', { params });
  expect(await standingOf(member)).toMatchObject({ latest: null, unscored: null, history: [] });
});

test.each([
  [{ bureau: 'FICO' }, 'bureau_unknown'],
  [{ score: 1001 }, 'score_invalid'],
  [{ score: 78.4 }, 'score_invalid'],
  [{ date: '2027-03-11' }, 'day_future'],
  [{ date: '1927-03-01' }, 'score_date_too_old'],
])('%j is refused as %s', async (wrong, code) => {
  const member = await harness.newMember();
  expect(await member.send('POST /credit/scores', { body: { ...SCORE, ...wrong } })).toMatchObject({
    status: 400,
    body: { code, field: Object.keys(wrong)[0] },
  });
});

test("a report never rests on a typed score, and a bureau's check takes its place", async () => {
  const member = await harness.newMember({ choices: { life: { score: 700 } } });
  await record(member);
  expect((await member.call('POST /reports')).basis).toMatchObject({ score: 700 });

  await record(member, { score: 990, date: '2027-03-10' });
  const { latest, history } = await standingOf(member);
  expect(latest).toMatchObject({ score: 700, cause: 'check', change: null });
  expect(history.at(-1)).toEqual({ month: '2027-03', score: 700 });
});

test('an imported score says so, cannot be changed, and goes with its import', async () => {
  const { context } = harness;
  const member = await harness.newMember();
  await withMember(context, member.id, (tx, locked) =>
    recordScore(context, tx, locked, { ...SCORE, sourceId: 'export', kind: 'app' }),
  );
  const { latest } = await standingOf(member);
  expect(latest).toMatchObject({ score: 784, cause: 'imported', freshness: { sources: ['app'] } });
  const request = { params: { id: latest!.id }, body: SCORE };
  expect((await member.send('PUT /credit/scores/:id', request)).status).toBe(409);

  await withMember(context, member.id, (tx, locked) => forgetScores(context, tx, locked, 'export'));
  expect((await standingOf(member)).latest).toBeNull();
});
