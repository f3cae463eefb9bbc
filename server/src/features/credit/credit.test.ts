import { subscribe, unsubscribe } from 'node:diagnostics_channel';
import { afterAll, afterEach, beforeAll, expect, onTestFinished, test } from 'vitest';
import { startHarness } from '../../../testing/harness';
import { withChanged } from '../../../testing/with-changed';
import { loadMember, withMember } from '../../platform/members/member';
import { softInquiry } from '../../providers/bureau';
import { checkScore } from './checks/live';
import { recordReport } from './checks/record';

let harness;
beforeAll(async () => {
  harness = await startHarness();
});
afterEach(() => harness.control('PUT /faults/bureau', { mode: 'ok' }));
afterAll(() => harness.close());

const snapshotsOf = async (member) => (await member.call('GET /credit')).snapshots;

test('before the first check there is no score', async () => {
  const member = await harness.newMember();
  expect(await member.call('GET /home')).toMatchObject({
    credit: { latest: null, unscored: null, history: [] },
    overdueLoans: [],
    assets: null,
    demoData: true,
  });
});

test('a first check has no change, and the next is the difference between the two', async () => {
  const member = await harness.newMember({ choices: { life: { score: 831 } } });
  expect(await member.call('POST /credit/refresh')).toMatchObject({
    status: 'scored',
    score: 831,
    grade: 4,
    bureau: 'KCB',
    change: null,
  });

  await harness.control(`PUT /people/${member.person.phone}/score`, { score: 819 });
  expect(await member.call('POST /credit/refresh')).toMatchObject({ score: 819, change: -12 });
  expect((await snapshotsOf(member)).map((snapshot) => snapshot.score)).toEqual([819, 831]);
  expect((await member.call('GET /home')).credit.latest).toMatchObject({ score: 819, change: -12 });
});

test('a member with no credit file is told so, and no snapshot is stored', async () => {
  const member = await harness.newMember({ choices: { life: { creditMonths: null } } });
  expect(await member.call('POST /credit/refresh')).toMatchObject({
    status: 'unscored',
    reason: 'no_history',
  });
  expect(await member.call('GET /credit')).toMatchObject({
    latest: null,
    unscored: { reason: 'no_history' },
    snapshots: [],
  });
});

test('an overdue loan is a Home alert, and keeps its id from one check to the next', async () => {
  const loans = [
    { institutionId: 'k-bank', principal: 10_000_000, outstanding: 4_000_000, daysPastDue: 3 },
  ];
  const member = await harness.newMember({ choices: { life: { loans, frozen: true } } });
  await member.call('POST /credit/refresh');
  const { overdueLoans } = await member.call('GET /home');
  expect(overdueLoans).toMatchObject([{ ...loans[0], institutionNameEn: 'K bank' }]);

  await member.call('POST /credit/refresh');
  expect((await member.call('GET /credit')).loans.map((loan) => loan.id)).toEqual([
    overdueLoans[0].id,
  ]);
});

test.each([
  ['down', {}, 502, 'provider_unavailable'],
  ['slow', { REQUEST_DEADLINE_MS: 1000 }, 504, 'timeout'],
])(
  'with the bureau %s, the member is told to retry and nothing is stored',
  async (mode, limits, status, code) => {
    const member = await harness.newMember();
    await harness.control('PUT /faults/bureau', { mode });
    const reply = await withChanged(harness.context.settings, limits, () =>
      member.send('POST /credit/refresh'),
    );
    expect(reply).toMatchObject({
      status,
      body: { code, message: expect.stringContaining('try again') },
    });

    await harness.control('PUT /faults/bureau', { mode: 'ok' });
    await harness.runJobs();
    expect(await snapshotsOf(member)).toEqual([]);
  },
);

test('one Idempotency-Key makes one snapshot, however the retries overlap', async () => {
  const member = await harness.newMember();
  const check = () => member.call('POST /credit/refresh', {}, { 'idempotency-key': 'one tap' });
  const replies = [...(await Promise.all([check(), check(), check()])), await check()];
  expect(new Set(replies.map((reply) => reply.id)).size).toBe(1);
  expect(await snapshotsOf(member)).toHaveLength(1);

  const other = await harness.newMember();
  expect(
    (await other.call('POST /credit/refresh', {}, { 'idempotency-key': 'one tap' })).userId,
  ).toBe(other.id);
});

test('snapshots page newest first, with none lost or repeated', async () => {
  const member = await harness.newMember();
  const made = await Promise.all([1, 2, 3, 4, 5].map(() => member.call('POST /credit/refresh')));
  const first = await member.call('GET /credit/snapshots', { query: { limit: 3 } });
  const second = await member.call('GET /credit/snapshots', {
    query: { limit: 3, cursor: first.nextCursor },
  });

  const newestFirst = made.toSorted((a, b) => b.fetchedAt.localeCompare(a.fetchedAt));
  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(
    newestFirst.map(({ id }) => id),
  );
  expect(second.nextCursor).toBeNull();
  expect(made.filter((snapshot) => snapshot.change === null)).toHaveLength(1);
});

test('withdrawing the credit consent stops checks, and the history keeps both changes', async () => {
  const member = await harness.newMember({ consents: { mydata: false } });
  await member.call('PUT /consents', { body: { credit_query: false } });
  expect(await member.send('POST /credit/refresh')).toMatchObject({
    status: 403,
    body: { code: 'consent_required', consent: 'credit_query' },
  });
  expect((await member.call('GET /consents/history')).items).toMatchObject([
    { type: 'credit_query', granted: false },
    { type: 'credit_query', granted: true },
    { type: 'required_terms', granted: true },
  ]);
});

test('a check that a raise overtook does not undo the raise', async () => {
  const member = await harness.newMember({ choices: { life: { score: 700 } } });
  const { context } = harness;
  const account = await loadMember(context, context.db, member.id);
  const raised = { ...(await softInquiry(context, account.identity.ci)), score: 712 };
  const commit = (work) => {
    harness.advance(1000);
    return withMember(context, member.id, async (tx, locked) => {
      await recordReport(context, tx, locked, raised, 'raise');
      return work(tx, locked);
    });
  };
  expect(await checkScore({ context, member: account, commit })).toMatchObject({ score: 712 });
  expect(await snapshotsOf(member)).toMatchObject([{ score: 712, cause: 'raise' }]);
});

test('a check whose caller gave up is not stored when the bureau answers after all', async () => {
  const member = await harness.newMember();
  await harness.control('PUT /faults/bureau', { mode: 'slow', delayMs: 1000 });
  const headers = {
    authorization: `Bearer ${member.session.accessToken}`,
    'x-request-id': 'gave-up-on',
  };
  const leaving = new AbortController();
  const leaveOnceAsked = ({ request }) => request.url.includes('soft-inquiries') && leaving.abort();
  subscribe('http.server.request.start', leaveOnceAsked);
  onTestFinished(() => void unsubscribe('http.server.request.start', leaveOnceAsked));
  const abandoned = fetch(`${harness.url}/api/v1/credit/refresh`, {
    method: 'POST',
    headers,
    signal: leaving.signal,
  });
  await expect(abandoned).rejects.toMatchObject({ name: 'AbortError' });
  await expect.poll(() => harness.logs.join()).toContain('gave-up-on');
  expect(await snapshotsOf(member)).toEqual([]);
});
