import { randomUUID } from 'node:crypto';
import { setTimeout as delay } from 'node:timers/promises';
import { RAISE_ITEMS, type RaiseItem } from '@csf/contract/raise/items';
import { isRequestOpen } from '@csf/contract/raise/outcomes';
import type { BureauResult } from '@csf/contract/raise/schemas';
import { randomFrom, type Random } from '@csf/sandbox/core/random';
import pLimit from 'p-limit';
import type { TestMember } from '../client';
import { type KillableServer, startKillableServer } from '../killable';
import { until } from '../whole/until';
import { receivedByBureau, STEADY_WORKER } from './helpers';

export interface FaultRunOptions {
  requests: number;
  kills: number;
  seed: number;
  /** A PostgreSQL server, or null for PGlite. */
  databaseUrl?: string | null;
}

export interface FaultRunResult {
  finished: number;
  kills: number;
  submissions: number;
  /** Submissions that reached the bureau more than once, which shows that the faults bit. */
  redelivered: number;
  /** Every broken promise, in words. */
  problems: string[];
}

interface Case {
  member: TestMember;
  items: RaiseItem[];
  /** True when the server is left to spend the approval. */
  proceed: boolean;
}

const MEMBERS_AT_ONCE = 25;
const LIVES = [
  STEADY_WORKER,
  STEADY_WORKER,
  {
    ...STEADY_WORKER,
    traits: { records: { telecom: { absent: 'budget_carrier' }, pension: { lateMonthsAgo: 2 } } },
  },
  { ...STEADY_WORKER, traits: { raising: { countedElsewhere: ['pension'] } } },
  { life: { loans: [{ daysPastDue: 12 }], frozen: true } },
  { life: { creditMonths: null } },
];

async function newCase(server: KillableServer, random: Random): Promise<Case> {
  const first = random.pick(RAISE_ITEMS);
  const items = RAISE_ITEMS.filter((item) => item === first || random.chance(0.7));
  const member = await server.newMember({
    choices: { ...random.pick(LIVES), seed: random.digits(9) },
  });
  return { member, items, proceed: random.chance(0.5) };
}

async function carryOut(server: KillableServer, { member, items, proceed }: Case): Promise<void> {
  const headers = { 'idempotency-key': randomUUID() };
  const { id: approvalId } = await until(() =>
    member.call('POST /approvals', { body: { purpose: 'raise', items, proceed } }, headers),
  );
  await server.control('POST /approve', { phone: member.person.phone });
  if (!proceed) {
    const again = { 'idempotency-key': approvalId };
    await until(() => member.call('POST /raise', { body: { items, approvalId } }, again));
  }
  await until(
    () => member.call('GET /raise'),
    ({ items: [request] }) =>
      request?.bureaus.every(({ status }) => !isRequestOpen(status)) === true,
  );
}

async function auditBureau(
  server: KillableServer,
  member: TestMember,
  { bureau, status, progress, pointsGained }: BureauResult,
  result: FaultRunResult,
): Promise<Record<string, boolean>> {
  const received = await receivedByBureau(server, member, bureau);
  const granted = received.reduce((total, { decision }) => total + decision.points, 0);
  const owedSnapshots = status === 'applied' ? 1 : 0;
  const snapshots = await until(
    () => member.call('GET /credit/snapshots', { query: { bureau } }),
    ({ items }) => items.length >= owedSnapshots,
  );
  const outcomeOf = (kind: RaiseItem): unknown =>
    progress.find(({ item }) => item === kind)?.outcome;
  result.submissions += received.length;
  result.redelivered += received.filter(({ deliveries }) => deliveries > 1).length;
  return {
    [`${bureau} judged each record once`]:
      new Set(received.map(({ kind }) => kind)).size === received.length,
    [`each outcome is ${bureau}'s`]: received.every(
      ({ kind, decision }) => outcomeOf(kind) === decision.result,
    ),
    [`the points are ${bureau}'s`]: (pointsGained ?? 0) === granted,
    [`no item was given up at ${bureau}`]: progress.every((item) => item.status !== 'failed'),
    [`an applied request has one snapshot at ${bureau}`]: snapshots.items.length === owedSnapshots,
  };
}

async function audit(
  server: KillableServer,
  { member }: Case,
  result: FaultRunResult,
): Promise<void> {
  const { items: requests } = await member.call('GET /raise');
  const [request] = requests;
  const home = await member.call('GET /home');
  const promises = {
    'one request is stored': requests.length === 1,
    'it went to both bureaus': request?.bureaus.length === 2,
    'Home shows one notice and no progress': home.notices.length === 1 && home.openRaise === null,
  };
  for (const each of request?.bureaus ?? []) {
    Object.assign(promises, await auditBureau(server, member, each, result));
  }
  for (const [promise, isKept] of Object.entries(promises)) {
    if (!isKept) result.problems.push(`Request ${request?.id} breaks this: ${promise}`);
  }
}

/**
 * Sends requests to both bureaus while both providers fail and lose replies, and the server is killed. The seed fixes
 * the people, the items, the providers' draws and the kill points; the operating system, the timing.
 */
export async function runWithFaults({
  requests,
  kills,
  seed,
  databaseUrl,
}: FaultRunOptions): Promise<FaultRunResult> {
  const random = randomFrom('raise faults', seed);
  const result: FaultRunResult = {
    finished: 0,
    kills: 0,
    submissions: 0,
    redelivered: 0,
    problems: [],
  };
  const server = await startKillableServer({ databaseUrl, settings: { BOTH_BUREAUS: 'true' } });
  try {
    const cases: Case[] = [];
    for (let count = 0; count < requests; count += 1) cases.push(await newCase(server, random));
    await server.control('PUT /raising', { decisionMs: 800 });
    for (const provider of ['records', 'bureau']) {
      await server.control(`PUT /faults/${provider}`, { mode: 'flaky', seed });
    }

    const limit = pLimit(MEMBERS_AT_ONCE);
    const traffic = cases.map(async (each) => {
      await limit(carryOut, server, each);
      result.finished += 1;
    });
    const killing = (async (): Promise<void> => {
      for (; result.kills < kills; result.kills += 1) {
        // Spread by progress, so that the kills meet open requests on a machine of any speed.
        const due = Math.floor((result.kills * requests * 0.9) / kills);
        await until(async () => result.finished >= due, Boolean);
        await delay(random.int(20, 900));
        await server.crash();
      }
    })();
    await Promise.all([...traffic, killing]);

    await server.control('PUT /faults/bureau', { mode: 'ok' });
    await Promise.all(cases.map((each) => limit(audit, server, each, result)));
    return result;
  } finally {
    await server.close();
  }
}
