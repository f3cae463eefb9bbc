import { routes } from '@csf/contract/routes';
import { addDays, DAY_MS, MINUTE_MS, seoulDay, seoulInstant } from '@csf/contract/time/seoul';
import { and, eq } from 'drizzle-orm';
import { afterAll, beforeAll, expect, test, vi } from 'vitest';
import { homeSummary } from '../src/features/home/summary';
import { REPLY_PART } from '../src/platform/summaries';
import { summaries } from '../src/platform/tables';
import { startHarness } from '../testing/harness';
import { STEADY_WORKER } from '../testing/raise/helpers';
import { fullMember, LOAN_REQUEST, TYPED_LOAN, TYPED_SCORE } from '../testing/whole/full-member';
import { samplesFor } from '../testing/whole/samples';

const ENDS_SESSION = ['DELETE /devices/:id', 'POST /auth/sign-out', 'DELETE /me'];

let harness;
let agent;
let busy;
let absent;
beforeAll(async () => {
  harness = await startHarness();
  agent = await harness.newAgent();
  [busy, absent] = await harness.withWorker(() =>
    Promise.all([fullMember(harness, agent), fullMember(harness, agent)]),
  );
});
afterAll(() => harness.close());

const now = () => harness.context.clock.now();
const replyOf = (member) => and(eq(summaries.memberId, member.id), eq(summaries.part, REPLY_PART));

/** Compares Home with one made from the tables alone, and leaves the stored one as it was. */
async function currentHome(member, occasion) {
  const { db } = harness.context;
  const own = eq(summaries.memberId, member.id);
  const served = await member.call('GET /home');
  const stored = await db.delete(summaries).where(own).returning();
  expect(stored.map(({ part }) => part)).toContain(REPLY_PART);
  expect(served, occasion).toEqual(await member.call('GET /home'));
  await db.delete(summaries).where(own);
  await db.insert(summaries).values(stored);
  return served;
}

test('Home is built once, and then sent as it was stored', async () => {
  const first = await busy.member.send('GET /home');
  const build = vi.spyOn(homeSummary, 'build');
  const second = await busy.member.send('GET /home');
  expect(build).not.toHaveBeenCalled();
  build.mockRestore();
  expect(second.body).toEqual(first.body);
  expect(second.headers.get('content-type')).toBe('application/json; charset=utf-8');
});

test('Home is current after every route, and after the jobs that it starts', async () => {
  const { member } = busy;
  for (const [route, sample] of Object.entries(samplesFor(busy))) {
    if (ENDS_SESSION.includes(route)) continue;
    await (routes[route].access === 'agent' ? agent : member).send(route, sample);
    await currentHome(member, route);
    while ((await harness.stepJobs()) > 0) {
      await currentHome(member, `a job of ${route}`);
      harness.advance(5_000);
    }
  }
});

test('a Home that a write overtook while it was being built is never sent', async () => {
  const { db } = harness.context;
  const member = await harness.newMember();
  await member.call('GET /home');
  const overtaken = await db.select().from(summaries).where(replyOf(member));
  await member.call('POST /credit/scores', { body: TYPED_SCORE });
  expect(await db.$count(summaries, replyOf(member))).toBe(0);

  await db.insert(summaries).values(overtaken);
  expect((await member.call('GET /home')).credit.latest.score).toBe(803);
});

test('a damaged Home is built again', async () => {
  const home = await busy.member.call('GET /home');
  const damage = { sealed: Buffer.alloc(40) };
  await harness.context.db.update(summaries).set(damage).where(replyOf(busy.member));
  expect(await busy.member.call('GET /home')).toEqual(home);
});

test.each([
  { settings: { SUPPORT_AGENTS: 'false' } },
  { settings: { STAGING: 'false' } },
  { settings: { BOTH_BUREAUS: 'true', BUREAU: 'NICE' } },
  { providers: ['identity'] },
])('Home is current on a server started with %j', async (options) => {
  const { id } = absent.member;
  const before = await absent.member.call('GET /home');
  const other = await startHarness({ after: harness, ...options });
  const there = Object.assign(other.stranger, { id, session: absent.member.session });
  expect(await currentHome(there, 'a restart').finally(other.close)).not.toEqual(before);
});

test("Home drops an offer's step at the moment that the offer ends", async () => {
  const loans = [{ kind: 'card_loan', principal: 7_000_000, rate: 16 }];
  const life = { ...STEADY_WORKER.life, annualIncome: 54_321_000, score: 720, loans };
  const member = await harness.newMember({ choices: { ...STEADY_WORKER, life } });
  await member.call('POST /credit/refresh');
  const [{ id: loanId, outstanding: amount }] = (await member.call('GET /loans')).items;
  const body = { ...LOAN_REQUEST, purpose: 'refinance', amount, loanId };
  const { offers } = await member.call('POST /compare', { body });
  await member.call('GET /plan');
  const ends = offers.map(({ expiresAt }) => Date.parse(expiresAt)).sort();

  const bases = [];
  for (const end of ends) {
    if (end < now().getTime()) continue;
    harness.advance(end - now().getTime() - MINUTE_MS);
    bases.push((await currentHome(member, 'before an end')).nextStep.rateBasis);
    harness.advance(10 * MINUTE_MS);
    bases.push((await currentHome(member, 'after it')).nextStep.rateBasis);
  }
  expect([bases[0], bases.at(-1)]).toEqual(['offer', null]);
});

test('Home is current as time passes, before the sweeps have run and after', async () => {
  const { member, ids } = absent;
  const nextDueDate = addDays(seoulDay(now()), 2);
  await member.call('POST /loans', { body: { ...TYPED_LOAN, nextDueDate } });
  const { consent } = await member.call('GET /links/:id', { params: { id: ids.link } });
  const midnight = seoulInstant(addDays(seoulDay(now()), 1)).getTime();
  const turns = [0, 2, 8, 40].map((days) => midnight + days * DAY_MS);

  for (const turn of [...turns, seoulInstant(addDays(consent.endsOn, 1)).getTime()]) {
    const when = new Date(turn).toISOString();
    harness.advance(turn - now().getTime() - MINUTE_MS);
    await currentHome(member, `just before ${when}`);
    harness.advance(2 * MINUTE_MS);
    await currentHome(member, `just after ${when}`);
    await harness.runSweeps();
    await currentHome(member, `the sweeps at ${when}`);
    await harness.runJobs(5);
    await currentHome(member, `their jobs at ${when}`);
  }
  expect((await member.call('GET /home')).assets.staleLinkCount).toBe(1);
});
