import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { type Harness, startHarness } from '../../../../testing/harness';
import {
  approveItems,
  follow,
  letBureauDecide,
  PAYMENT_ITEMS,
  raise,
  receivedByBureau,
  startRaise,
  STEADY_WORKER,
} from '../../../../testing/raise/helpers';
import { loadMember } from '../../../platform/members/member';
import { findRequest } from '../requests/repository';
import { raiseRecords } from '../tables';

let harness: Harness;
beforeAll(async () => {
  harness = await startHarness();
});
afterAll(() => harness.close());

const newWorker = () => harness.newMember({ choices: STEADY_WORKER });

describe('a request', () => {
  it('goes from submitted through processing to applied, with Home following it', async () => {
    const member = await newWorker();
    await member.call('POST /credit/refresh');
    const request = await startRaise(harness, member);
    expect(request).toMatchObject({
      status: 'submitted',
      items: PAYMENT_ITEMS,
      pointsGained: null,
    });

    await harness.stepJobs();
    expect(await follow(member, request)).toMatchObject({
      status: 'processing',
      progress: Array(3).fill({ status: 'reviewing', monthsFound: 36 }),
    });
    expect((await member.call('GET /home')).openRaise).toEqual({
      id: request.id,
      status: 'processing',
      itemCount: 3,
      finishedCount: 0,
    });

    await letBureauDecide(harness);
    expect(await follow(member, request)).toMatchObject({
      status: 'applied',
      pointsGained: 15,
      scoreMove: {
        before: { score: 760, grade: 5 },
        after: { score: 775, grade: 4 },
        otherChange: 0,
      },
      progress: [5, 6, 4].map((points) => ({
        status: 'applied',
        outcome: 'counted',
        points,
        countedUntil: '2027-09-09',
        retryOn: '2027-08-27',
        bonus: 'in_force',
      })),
    });
    expect(await member.call('GET /home')).toMatchObject({
      openRaise: null,
      notices: [{ kind: 'raise_finished', targetId: request.id }],
      credit: { latest: { score: 775, change: 15, cause: 'raise' } },
    });
  });

  it('never mixes its points with an unrelated fall', async () => {
    const member = await newWorker();
    await member.call('POST /credit/refresh');
    await harness.control(`PUT /people/${member.person.phone}/score`, { score: 720 });

    expect(await raise(harness, member)).toMatchObject({
      pointsGained: 15,
      scoreMove: { before: { score: 720 }, after: { score: 735 }, otherChange: -40 },
    });
  });

  it('keeps the consent under which it was sent', async () => {
    const member = await newWorker();
    const approvalId = await approveItems(harness, member, ['income']);
    const request = await member.call('POST /raise', { body: { items: ['income'], approvalId } });
    await letBureauDecide(harness);

    expect((await follow(member, request)).consent).toMatchObject({
      approvalId,
      bureau: 'KCB',
      method: 'app',
      validUntil: expect.stringMatching(/^2027-04-09T/),
      disclosures: [{ item: 'income', ko: { from: '국세청' } }],
    });
    const { db } = harness.context;
    const stored = await findRequest(
      db,
      await loadMember(harness.context, db, member.id),
      request.id,
    );
    expect(stored.consent.evidence).toBe('');
  });

  it('holds a raw record only until the bureau has it', async () => {
    const member = await newWorker();
    const held = () => harness.context.db.$count(raiseRecords);
    await harness.control('PUT /faults/bureau', { mode: 'down' });
    await startRaise(harness, member);
    await harness.stepJobs();
    expect(await held()).toBe(3);

    await harness.control('PUT /faults/bureau', { mode: 'ok' });
    await harness.stepJobs();
    expect(await held()).toBe(0);
    await letBureauDecide(harness);
  });

  it('is one at a time, even when two arrive together, and the loser keeps its approval', async () => {
    const member = await newWorker();
    const approvals = [
      await approveItems(harness, member, ['pension']),
      await approveItems(harness, member, ['pension']),
    ];
    const send = (approvalId: unknown) =>
      member.send('POST /raise', { body: { items: ['pension'], approvalId } });
    const replies = await Promise.all(approvals.map(send));

    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
    const loser = replies.findIndex(({ body }) => body.code === 'raise_already_open');
    await letBureauDecide(harness);
    expect((await send(approvals[loser])).status).toBe(200);
    await letBureauDecide(harness);
  });

  it('is stored once when it is sent again after a lost reply', async () => {
    const member = await newWorker();
    const body = {
      items: PAYMENT_ITEMS,
      approvalId: await approveItems(harness, member, PAYMENT_ITEMS),
    };
    const first = await member.call('POST /raise', { body }, { 'idempotency-key': 'once' });
    const second = await member.call('POST /raise', { body }, { 'idempotency-key': 'once' });
    await letBureauDecide(harness);

    expect(second.id).toBe(first.id);
    expect(await receivedByBureau(harness, member)).toHaveLength(3);
  });

  it('takes items in any order, and a repeated one once', async () => {
    const member = await newWorker();
    const approvalId = await approveItems(harness, member, ['pension', 'telecom']);
    const request = await member.call('POST /raise', {
      body: { items: ['telecom', 'pension', 'telecom'], approvalId },
    });
    await letBureauDecide(harness);

    expect(request.items).toEqual(['pension', 'telecom']);
  });

  it('is refused for bad items, or an approval that is not for it', async () => {
    const [member, other] = [await newWorker(), await newWorker()];
    const approvalId = await approveItems(harness, member, ['pension']);
    const standingId = await approveItems(harness, member, ['pension'], 'renewal');
    const codeFor = async (items: string[], id = approvalId, caller = member) =>
      (await caller.send('POST /raise', { body: { items, approvalId: id } })).body.code;

    expect(await codeFor([])).toBe('raise_items_empty');
    expect(await codeFor(['rent'])).toBe('raise_item_unknown');
    expect(await codeFor(['pension', 'income'])).toBe('approval_mismatch');
    expect(await codeFor(['pension'], standingId)).toBe('approval_mismatch');
    expect(await codeFor(['pension'], approvalId, other)).toBe('not_found');
    expect((await member.call('GET /raise')).items).toEqual([]);

    await member.call('POST /raise', { body: { items: ['pension'], approvalId } });
    await letBureauDecide(harness);
    expect(await codeFor(['pension'])).toBe('approval_spent');
  });

  it('is hidden from other members', async () => {
    const [member, other] = [await newWorker(), await newWorker()];
    const { id } = await raise(harness, member);

    expect((await other.send('GET /raise/:id', { params: { id } })).status).toBe(404);
    expect((await other.call('GET /raise')).items).toEqual([]);
  });

  it('sends nothing more once credit_query is withdrawn', async () => {
    const member = await newWorker();
    const request = await startRaise(harness, member);
    await member.call('PUT /consents', { body: { credit_query: false } });
    await harness.runJobs();
    await member.call('PUT /consents', { body: { credit_query: true } });

    expect(await receivedByBureau(harness, member)).toEqual([]);
    expect(await follow(member, request)).toMatchObject({
      status: 'rejected',
      progress: Array(3).fill({ status: 'failed', outcome: 'cancelled' }),
    });
  });
});

describe('the overview', () => {
  it('starts with everything able to help, and then shows what is counted', async () => {
    const member = await newWorker();
    expect(await member.call('GET /raise/overview')).toMatchObject({
      items: Array(4).fill({ state: 'never_sent', canHelp: true }),
      pointsInForce: 0,
      situation: 'unchecked',
      hasHistory: false,
      renewal: null,
    });

    await raise(harness, member);
    const overview = await member.call('GET /raise/overview');
    expect(overview.items.map(({ state }) => state)).toEqual([
      'counted',
      'counted',
      'counted',
      'never_sent',
    ]);
    expect(overview).toMatchObject({ pointsInForce: 15, hasHistory: true, hasLoan: true });
    expect(overview.plan.slice(-2)).toEqual([
      { kind: 'send_items', items: ['income'] },
      { kind: 'next_grade', grade: 3, points: 57 },
    ]);
  });

  it('puts arrears first', async () => {
    const member = await harness.newMember({
      choices: { life: { loans: [{ daysPastDue: 3 }], frozen: true } },
    });
    await member.call('POST /credit/refresh');
    const { situation, plan } = await member.call('GET /raise/overview');

    expect(situation).toBe('overdue');
    expect(plan[0]).toMatchObject({ kind: 'clear_arrears', daysPastDue: 3 });
  });
});
