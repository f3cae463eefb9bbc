import { afterAll, afterEach, beforeAll, expect, test } from 'vitest';
import type { TestMember } from '../../../testing/client';
import { type Harness, startHarness } from '../../../testing/harness';
import { withMember } from '../../platform/members/member';
import { softInquiry } from '../../providers/bureau';
import { recordDecidedScore, recordReport } from './service';

let harness: Harness;
beforeAll(async () => {
  harness = await startHarness({ settings: { BOTH_BUREAUS: 'true' } });
});
const setBureau = (bureau: string, mode: string) =>
  harness.control('PUT /faults/bureau', { mode, only: `"bureau":"${bureau}"` });
afterEach(async () => {
  await setBureau('KCB', 'ok');
  await setBureau('NICE', 'ok');
});
afterAll(() => harness.close());

const life = { score: 831, niceLead: 40, loans: [{ principal: 9_000_000 }], cards: [{}] };
const newMember = () => harness.newMember({ choices: { life } });
const bureausOf = async (member: TestMember) => (await member.call('GET /home')).credit.bureaus;

test('each bureau has its own score, grade, change and snapshots, and a loan counts once', async () => {
  const member = await newMember();
  await member.call('POST /credit/refresh');
  await harness.control(`PUT /people/${member.person.phone}/score`, { score: 860, bureau: 'NICE' });
  expect(await member.call('POST /credit/refresh')).toMatchObject({ bureau: 'KCB', change: 0 });

  const credit = await member.call('GET /credit');
  expect(credit).toMatchObject({
    latest: { bureau: 'KCB', score: 831 },
    snapshots: [{ score: 831 }, { score: 831 }],
    loans: [{ principal: 9_000_000 }],
    cards: [{ kind: 'credit' }],
    bureaus: [
      { bureau: 'KCB', latest: { score: 831, grade: 4, change: 0 }, delay: null },
      { bureau: 'NICE', latest: { score: 860, grade: 3, change: -11 }, delay: null },
    ],
  });
  const scoresIn = async (query: { bureau?: 'NICE' }) =>
    (await member.call('GET /credit/snapshots', { query })).items.map(({ score }) => score);
  expect(await scoresIn({})).toEqual([831, 831]);
  expect(await scoresIn({ bureau: 'NICE' })).toEqual([860, 871]);
});

test.each([
  ['down', 'failed'],
  ['slow', 'fetching'],
])('with the second bureau %s, its score says why it is old until a retry', async (mode, kind) => {
  const member = await newMember();
  await member.call('POST /credit/refresh');
  await setBureau('NICE', mode);
  expect(await member.call('POST /credit/refresh')).toMatchObject({ score: 831, change: 0 });
  expect(await bureausOf(member)).toMatchObject([
    { delay: null },
    { delay: { kind }, latest: { score: 871, change: null, freshness: { gaps: [{ kind }] } } },
  ]);

  await setBureau('NICE', 'ok');
  await harness.runJobs();
  expect((await bureausOf(member))[1]).toMatchObject({
    delay: null,
    latest: { change: 0, freshness: { gaps: [] } },
  });
});

test('with the main bureau down, the check fails and the other score is still kept', async () => {
  const member = await newMember();
  await setBureau('KCB', 'down');
  expect((await member.send('POST /credit/refresh')).status).toBe(502);
  expect((await member.call('GET /home')).credit).toMatchObject({
    latest: null,
    bureaus: [
      { latest: null, delay: { kind: 'failed' } },
      { latest: { score: 871 }, delay: null },
    ],
  });
  expect((await member.call('GET /plan')).score).toEqual({ bureau: 'NICE', score: 871 });
});

test('while the main bureau hangs, the other score can already be read', async () => {
  const member = await newMember();
  await setBureau('KCB', 'slow');
  const leaving = new AbortController();
  const checking = fetch(`${harness.url}/api/v1/credit/refresh`, {
    method: 'POST',
    headers: { authorization: `Bearer ${member.session.accessToken}` },
    signal: leaving.signal,
  });
  await expect
    .poll(() => bureausOf(member), { timeout: 10_000 })
    .toMatchObject([{ latest: null, delay: null }, { latest: { score: 871 } }]);
  leaving.abort();
  await expect(checking).rejects.toThrow();
});

test('a typed score stands for its own bureau only until that bureau answers', async () => {
  const member = await newMember();
  const body = { bureau: 'NICE', score: 702, date: '2027-03-01' } as const;
  await member.call('POST /credit/scores', { body });
  await setBureau('NICE', 'down');
  await member.call('POST /credit/refresh');
  expect(await bureausOf(member)).toMatchObject([
    { latest: { score: 831, cause: 'check' } },
    { latest: { score: 702, cause: 'typed' } },
  ]);
});

test('the file that follows a decided score does not repeat its snapshot', async () => {
  const member = await newMember();
  const { context } = harness;
  const { ci } = harness.sandbox.world.people.require(member.person.phone);
  const report = await softInquiry(context, ci, undefined, 'NICE');
  await withMember(context, member.id, async (tx, locked) => {
    const decided = { bureau: 'NICE', score: 871, cause: 'raise' } as const;
    const completes = await recordDecidedScore(context, tx, locked, decided);
    await recordReport(context, tx, locked, report, 'raise', { completes });
  });
  expect(await member.call('GET /credit')).toMatchObject({
    loans: [{ principal: 9_000_000 }],
    bureaus: [{ snapshots: [] }, { snapshots: [{ score: 871, cause: 'raise' }] }],
  });
});
