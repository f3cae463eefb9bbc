import type { RaiseItem } from '@csf/contract/raise/items';
import { DAY_MS, MINUTE_MS } from '@csf/contract/time/seoul';
import { afterEach, beforeEach, describe, expect, it } from 'vitest';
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
import { textsTo } from '../../../../testing/texts';

// A raise on 10 March 2027 earns 15 points.
const RENEWABLE_FROM = '2027-08-27';
const COUNTED_UNTIL = '2027-09-09';

let harness: Harness;
let member: TestMember;
let first: { id: string };

beforeEach(async () => {
  harness = await startHarness();
  member = await harness.newMember({ choices: STEADY_WORKER });
  first = await raise(harness, member);
});
afterEach(() => harness.close());

const overview = () => member.call('GET /raise/overview');
const history = async () => (await member.call('GET /raise')).items;

async function notices() {
  const home = await member.call('GET /home');
  return home.notices.filter(({ kind }) => kind !== 'raise_finished');
}

async function turnOnRenewal(items: RaiseItem[] = PAYMENT_ITEMS) {
  const approvalId = await approveItems(harness, member, items, 'renewal');
  return member.call('PUT /raise/renewal', { body: { approvalId } });
}

describe('without automatic renewal', () => {
  it('a notice comes once, two weeks before the lapse, and nothing is sent', async () => {
    await moveTo(harness, RENEWABLE_FROM, -1);
    expect(await notices()).toEqual([]);

    await moveTo(harness, RENEWABLE_FROM);
    const [notice] = await notices();
    expect(notice).toMatchObject({
      kind: 'bonus_lapsing',
      targetId: first.id,
      date: COUNTED_UNTIL,
    });
    expect((await overview()).items.slice(0, 3)).toMatchObject(
      Array(3).fill({ state: 'renewable', canHelp: true }),
    );
    await harness.runJobs();
    expect(await textsTo(harness, member)).toEqual([expect.stringContaining('가점이 곧 만료돼요')]);

    await member.call('DELETE /notices/:id', { params: { id: String(notice?.id) } });
    await moveTo(harness, COUNTED_UNTIL);
    expect(await notices()).toEqual([]);
    expect(await history()).toHaveLength(1);
    expect((await overview()).pointsInForce).toBe(15);
  });

  it('renewing by hand keeps the points and clears the notice', async () => {
    await moveTo(harness, RENEWABLE_FROM);
    expect(await raise(harness, member)).toMatchObject({
      status: 'applied',
      pointsGained: 0,
      progress: [5, 6, 4].map((bonusPoints) => ({
        outcome: 'renewed',
        bonusPoints,
        countedUntil: '2028-02-26',
      })),
    });
    expect(await notices()).toEqual([]);
    expect((await follow(member, first)).progress).toMatchObject(
      Array(3).fill({ bonus: 'replaced' }),
    );
  });

  it('a lapse lowers the score, and the history says that this is why', async () => {
    await moveTo(harness, COUNTED_UNTIL, 1);
    await harness.runSweeps();
    await harness.runJobs();

    const { snapshots, reasons } = await member.call('GET /credit');
    expect(snapshots.map(({ cause }) => cause)).toEqual(['lapse', 'raise']);
    expect(snapshots[0]?.score).toBe(760);
    expect(reasons).toContainEqual({ code: 'bonus_lapsed', month: '2027-09', points: -15 });
    expect((await follow(member, first)).progress).toMatchObject(
      Array(3).fill({ bonus: 'lapsed' }),
    );
    expect(await notices()).toMatchObject([{ kind: 'bonus_lapsed', targetId: first.id }]);
    expect(await overview()).toMatchObject({
      pointsInForce: 0,
      items: Array(4).fill({ canHelp: true }),
    });
  });
});

describe('automatic renewal', () => {
  it('renews once, with no further approval, and the score never dips', async () => {
    await turnOnRenewal();
    await moveTo(harness, RENEWABLE_FROM);
    await Promise.all([harness.runSweeps(), harness.runSweeps()]);
    await letBureauDecide(harness);
    await moveTo(harness, COUNTED_UNTIL, 1);

    expect(await history()).toMatchObject([
      { automatic: true, status: 'applied', progress: Array(3).fill({ outcome: 'renewed' }) },
      { automatic: false },
    ]);
    expect(await notices()).toEqual([]);
    expect(await member.call('POST /credit/refresh')).toMatchObject({ score: 775 });
  });

  it('waits with the background work until the member looks at it', async () => {
    await turnOnRenewal();
    await moveTo(harness, RENEWABLE_FROM);
    const [renewal] = await history();
    const awaited = () => harness.context.jobs.size('quick');
    expect(await awaited()).toBe(0);
    await follow(member, renewal);
    await follow(member, renewal);
    expect(await awaited()).toBe(3);

    await letBureauDecide(harness);
    expect((await follow(member, renewal)).status).toBe('applied');
    expect((await receivedByBureau(harness, member)).map(({ deliveries }) => deliveries)).toEqual(
      Array(6).fill(1),
    );
  });

  it('sends only what its approval covers, and warns of the rest', async () => {
    await turnOnRenewal(['pension', 'income']);
    await moveTo(harness, RENEWABLE_FROM);
    await letBureauDecide(harness);

    expect((await history())[0]?.items).toEqual(['pension']);
    expect(await notices()).toMatchObject([{ kind: 'bonus_lapsing' }]);
  });

  it('does not happen after credit_query is withdrawn, even once it is granted again', async () => {
    await turnOnRenewal();
    await member.call('PUT /consents', { body: { credit_query: false } });
    await moveTo(harness, RENEWABLE_FROM);
    await letBureauDecide(harness);
    await member.call('PUT /consents', { body: { credit_query: true } });
    await moveTo(harness, RENEWABLE_FROM, 1);
    await letBureauDecide(harness);

    expect(await receivedByBureau(harness, member)).toHaveLength(3);
    expect(await history()).toHaveLength(1);
    expect((await overview()).renewal).toBeNull();
  });

  it('asks the bureau nothing at a lapse while consent is withdrawn', async () => {
    await member.call('PUT /consents', { body: { credit_query: false } });
    await moveTo(harness, COUNTED_UNTIL, 1);
    await harness.runJobs();
    await member.call('PUT /consents', { body: { credit_query: true } });

    expect((await member.call('GET /credit')).snapshots).toHaveLength(1);
  });

  it('stops at once when turned off, even with its request under way', async () => {
    await turnOnRenewal();
    await moveTo(harness, RENEWABLE_FROM);
    await member.call('DELETE /raise/renewal');
    await letBureauDecide(harness);
    await moveTo(harness, RENEWABLE_FROM, 1);

    expect(await receivedByBureau(harness, member)).toHaveLength(3);
    expect(await history()).toMatchObject([{ automatic: true, status: 'rejected' }, {}]);
    expect(await notices()).toMatchObject([{ kind: 'bonus_lapsing' }]);
  });

  it('warns after a failed try, and tries again the next day', async () => {
    await turnOnRenewal();
    await harness.control('PUT /faults/records', { mode: 'down' });
    await moveTo(harness, RENEWABLE_FROM);
    await harness.stepJobs();
    harness.advance(30 * MINUTE_MS);
    await harness.runJobs();
    await harness.runSweeps();
    expect(await history()).toMatchObject([{ status: 'rejected' }, {}]);

    await harness.control('PUT /faults/records', { mode: 'ok' });
    await moveTo(harness, RENEWABLE_FROM, 1);
    expect(await notices()).toMatchObject([{ kind: 'bonus_lapsing' }]);
    await letBureauDecide(harness);
    expect(await history()).toMatchObject([{ status: 'applied' }, {}, {}]);
    expect(await notices()).toEqual([]);
  });

  it('gives no warning while the bureau is still reviewing the renewal', async () => {
    await turnOnRenewal();
    await harness.control('PUT /raising', { decisionMs: 3 * DAY_MS });
    await moveTo(harness, RENEWABLE_FROM);
    await harness.stepJobs();
    await moveTo(harness, RENEWABLE_FROM, 1);

    expect(await history()).toMatchObject([{ status: 'processing' }, {}]);
    expect(await notices()).toEqual([]);
  });

  it('does not repeat a try that the bureau rejected', async () => {
    await turnOnRenewal(['pension']);
    await harness.control(`PATCH /people/${member.person.phone}`, {
      traits: { records: { pension: { lateMonthsAgo: -3 } } },
    });
    for (const day of [0, 1, 2]) {
      await moveTo(harness, RENEWABLE_FROM, day);
      await letBureauDecide(harness);
    }

    expect(await history()).toMatchObject([
      { progress: [{ outcome: 'late_payment', retryOn: '2028-01-01' }] },
      {},
    ]);
  });

  it('earns the bonus again when the whole window was missed', async () => {
    await turnOnRenewal();
    await moveTo(harness, COUNTED_UNTIL, 20);
    await letBureauDecide(harness);

    expect((await history())[0]).toMatchObject({ automatic: true, pointsGained: 15 });
    expect((await overview()).pointsInForce).toBe(15);
    expect(await notices()).toEqual([]);
  });

  it('resumes after an outage that outlasts the bonus', async () => {
    await turnOnRenewal();
    await harness.control('PUT /faults/records', { mode: 'down' });
    await moveTo(harness, COUNTED_UNTIL, 1);
    await harness.stepJobs();
    harness.advance(30 * MINUTE_MS);
    await harness.runJobs();
    expect((await overview()).pointsInForce).toBe(0);

    await harness.control('PUT /faults/records', { mode: 'ok' });
    await moveTo(harness, COUNTED_UNTIL, 2);
    await letBureauDecide(harness);
    expect((await overview()).pointsInForce).toBe(15);
  });

  it('resumes once arrears that outlast the bonus are cleared, with the app never opened', async () => {
    const live = (loans: object[]) =>
      harness.control(`PATCH /people/${member.person.phone}`, { life: { loans } });
    async function pass(daysAfterLapse: number) {
      await moveTo(harness, COUNTED_UNTIL, daysAfterLapse);
      await letBureauDecide(harness);
    }
    await turnOnRenewal();
    await live([{ daysPastDue: 12 }]);
    for (const day of [1, 2, 3]) await pass(day);
    expect(await history()).toMatchObject([
      { progress: Array(3).fill({ outcome: 'overdue' }) },
      {},
    ]);
    expect((await overview()).plan.map(({ kind }) => kind)).not.toContain('send_items');

    await live([]);
    for (const day of [4, 5]) await pass(day);
    expect(await history()).toMatchObject([{ automatic: true, status: 'applied' }, {}, {}]);
  });

  it('ends after a year, and says so', async () => {
    expect((await turnOnRenewal()).approvedUntil).toMatch(/^2028-03-09T/);
    await moveTo(harness, '2028-03-10');

    expect((await overview()).renewal).toBeNull();
    expect(await history()).toHaveLength(1);
    expect(await notices()).toContainEqual(expect.objectContaining({ kind: 'renewal_ended' }));
  });

  it('rests on no ordinary approval, and on none that was turned off', async () => {
    const turnOn = async (approvalId: string) =>
      (await member.send('PUT /raise/renewal', { body: { approvalId } })).body.code;
    expect(await turnOn(await approveItems(harness, member, PAYMENT_ITEMS))).toBe(
      'approval_mismatch',
    );

    const standingId = await approveItems(harness, member, PAYMENT_ITEMS, 'renewal');
    expect([await turnOn(standingId), await turnOn(standingId)]).toEqual([undefined, undefined]);
    await member.call('DELETE /raise/renewal');
    expect(await turnOn(standingId)).toBe('approval_spent');
  });
});
