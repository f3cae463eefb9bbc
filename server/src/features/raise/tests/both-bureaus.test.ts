import { MINUTE_MS } from '@csf/contract/time/seoul';
import { afterEach, beforeEach, expect, it } from 'vitest';
import type { TestMember } from '../../../../testing/client';
import { type Harness, startHarness } from '../../../../testing/harness';
import {
  approveItems,
  follow,
  letBureauDecide,
  moveTo,
  PAYMENT_ITEMS,
  raise,
  receivedByBureau,
  STEADY_WORKER,
} from '../../../../testing/raise/helpers';

// For a raise on 10 March 2027.
const RENEWABLE_FROM = '2027-08-27';
const COUNTED_UNTIL = '2027-09-09';

let harness: Harness;
let member: TestMember;
beforeEach(async () => {
  harness = await startHarness({ settings: { BOTH_BUREAUS: 'true' } });
  member = await harness.newMember({
    choices: { ...STEADY_WORKER, life: { ...STEADY_WORKER.life, niceLead: 40 } },
  });
});
afterEach(() => harness.close());

const setBureau = (bureau: string, mode: string) =>
  harness.control('PUT /faults/bureau', { mode, only: `"bureau":"${bureau}"` });
const history = async () => (await member.call('GET /raise')).items;
const noticeKinds = async () => (await member.call('GET /notices')).items.map(({ kind }) => kind);
const pointsInForce = async () =>
  (await member.call('GET /raise/overview')).bureaus.map((each) => each.pointsInForce);
const scores = async () =>
  (await member.call('GET /credit')).bureaus.map(({ latest }) => latest?.score);

it('one approval gains at each bureau, and one standing approval renews at each', async () => {
  expect(await raise(harness, member)).toMatchObject({
    pointsGained: 15,
    scoreMove: { after: { score: 775 } },
    consent: { bureau: 'KCB', bureaus: ['KCB', 'NICE'] },
    bureaus: [
      { bureau: 'KCB', pointsGained: 15, scoreMove: { after: { score: 775 } } },
      { bureau: 'NICE', pointsGained: 15, scoreMove: { after: { score: 815 } } },
    ],
  });
  expect([await scores(), await noticeKinds()]).toEqual([[775, 815], ['raise_finished']]);

  const approvalId = await approveItems(harness, member, PAYMENT_ITEMS, 'renewal');
  await member.call('PUT /raise/renewal', { body: { approvalId } });
  await moveTo(harness, RENEWABLE_FROM);
  await letBureauDecide(harness);
  await moveTo(harness, COUNTED_UNTIL, 1);
  expect(await history()).toMatchObject([{ automatic: true, bureaus: [{}, {}] }, {}]);
  expect(await pointsInForce()).toEqual([15, 15]);
});

it("the second bureau's outage holds up neither the result nor the next request", async () => {
  await setBureau('NICE', 'down');
  const first = await raise(harness, member, ['pension']);
  expect(first).toMatchObject({ status: 'applied', bureaus: [{}, { status: 'processing' }] });
  expect((await member.call('GET /home')).openRaise).toBeNull();

  const second = await raise(harness, member, ['pension', 'telecom']);
  expect(second.bureaus[1]?.progress).toMatchObject([{ item: 'telecom' }]);
  await setBureau('NICE', 'ok');
  await letBureauDecide(harness);
  expect((await follow(member, first)).bureaus[1]).toMatchObject({ pointsGained: 6 });
  expect(await pointsInForce()).toEqual([10, 10]);
});

it("the main bureau's outage hides nothing of the other's, and each bonus keeps its own dates", async () => {
  await setBureau('KCB', 'down');
  expect(await raise(harness, member)).toMatchObject({
    status: 'processing',
    bureaus: [{}, { status: 'applied', pointsGained: 15 }],
  });
  expect([await scores(), await noticeKinds()]).toEqual([[undefined, 815], ['raise_finished']]);
  harness.advance(30 * MINUTE_MS);
  await harness.runJobs(3);
  await setBureau('KCB', 'ok');

  await moveTo(harness, '2027-04-10');
  expect((await raise(harness, member)).bureaus).toMatchObject([
    { pointsGained: 15 },
    { progress: Array(3).fill({ outcome: 'already_counted' }) },
  ]);
  await moveTo(harness, COUNTED_UNTIL, 1);
  await harness.runJobs();
  expect([await pointsInForce(), await scores()]).toEqual([
    [15, 0],
    [775, 800],
  ]);
  expect((await member.call('GET /notices')).items).toContainEqual(
    expect.objectContaining({ kind: 'bonus_lapsed', bureaus: ['NICE'] }),
  );
});

it('bonuses that lapse together give one notice, which names both bureaus', async () => {
  await raise(harness, member);
  await moveTo(harness, RENEWABLE_FROM);
  expect((await member.call('GET /notices')).items).toMatchObject([
    { kind: 'bonus_lapsing', date: COUNTED_UNTIL, bureaus: ['KCB', 'NICE'] },
  ]);
});

it('an approval that names one bureau sends nothing to the other', async () => {
  await raise(harness, member);
  const { settings } = harness.context;
  settings.BOTH_BUREAUS = false;
  const raiseId = await approveItems(harness, member, ['income']);
  const renewalId = await approveItems(harness, member, PAYMENT_ITEMS, 'renewal');
  settings.BOTH_BUREAUS = true;

  await member.call('POST /raise', { body: { items: ['income'], approvalId: raiseId } });
  await letBureauDecide(harness);
  expect(
    await member.call('PUT /raise/renewal', { body: { approvalId: renewalId } }),
  ).toMatchObject({ bureaus: ['KCB'] });
  await moveTo(harness, RENEWABLE_FROM);
  await letBureauDecide(harness);

  expect(await receivedByBureau(harness, member, 'KCB')).toHaveLength(7);
  expect(await receivedByBureau(harness, member, 'NICE')).toHaveLength(3);
  const { items: notices } = await member.call('GET /notices');
  expect(notices).toContainEqual(
    expect.objectContaining({ kind: 'bonus_lapsing', targetId: (await history()).at(-1)?.id }),
  );
});
