import { addDays, addMonths, DAY_MS, MINUTE_MS, seoulDay } from '@csf/contract/time/seoul';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, it } from 'vitest';
import { type Harness, startHarness } from '../../../../testing/harness';
import { type Customer, newCustomer } from '../../../../testing/links';
import { booksOfBank, booksOfMember, purchasesIn } from '../../../../testing/links-ledger';
import type { Db } from '../../../platform/db/database';
import { runJob } from '../../../platform/jobs/run-job';

const RUNS = Number(process.env.LINK_PROPERTY_RUNS ?? 16);
const ACCOUNTS = ['333300000001', '333300000002'];
const FAULTS = [
  '50001',
  '50003',
  '50007',
  '50008',
  '42901',
  '40101',
  '40004',
  'loop',
  'empty',
  'malformed',
];

const amount = fc.constantFrom(4_500, -4_500, 1_000, -1_000, 73);
const daysAgo = fc.oneof(fc.nat(5), fc.nat(25));
const step = fc.oneof(
  fc.record({
    do: fc.constant('pay'),
    asset: fc.constantFrom(...ACCOUNTS),
    amounts: fc.array(amount, { minLength: 1, maxLength: 6 }),
    daysAgo,
    numbered: fc.boolean(),
  }),
  fc.record({
    do: fc.constant('buy'),
    twins: fc.integer({ min: 1, max: 2 }),
    daysAgo,
    abroad: fc.constantFrom(undefined, { amount: 16 }, { amount: 16, wonKnown: false }),
    amount: fc.constantFrom(20_000, 20_000, -8_000),
  }),
  fc.record({
    do: fc.constant('post late'),
    asset: fc.constantFrom(...ACCOUNTS),
    daysAgo: fc.integer({ min: 32, max: 90 }),
  }),
  fc.record({
    do: fc.constant('reverse and repeat'),
    asset: fc.constantFrom(...ACCOUNTS),
    daysAgo,
  }),
  fc.record({ do: fc.constantFrom('withdraw', 'restate', 'fix won'), which: fc.nat(20) }),
  fc.record({
    do: fc.constant('change'),
    which: fc.nat(20),
    amount: fc.constantFrom(undefined, 2_000, 24_000),
  }),
  fc.record({ do: fc.constant('wait'), minutes: fc.constantFrom(3, 700, 1_500, 11_000, 60_000) }),
  fc.record({ do: fc.constant('page'), size: fc.constantFrom(3, 7, 20, 500) }),
  fc.record({
    do: fc.constant('fail'),
    reply: fc.constantFrom(...FAULTS),
    path: fc.constantFrom('', 'transactions', 'approval'),
    after: fc.nat(5),
    times: fc.integer({ min: 1, max: 3 }),
  }),
  fc.record({ do: fc.constant('kill'), afterCommits: fc.nat(8) }),
  fc.record({ do: fc.constantFrom('sync', 'open', 'work', 'sweep', 'reconnect', 'lapse', 'end') }),
);
type Step = typeof step extends fc.Arbitrary<infer Value> ? Value : never;

let harness: Harness;
beforeAll(async () => {
  harness = await startHarness({
    settings: { HISTORY_BATCH_ROWS: '5', MEMBER_REQUESTS_PER_MINUTE: '100000' },
  });
});
afterAll(() => harness.close());

/** Runs the waiting jobs in a worker that dies in the middle of a transaction, with its work done but not committed. */
async function killWorker(afterCommits: number) {
  const { context } = harness;
  let commitsLeft = afterCommits;
  const dying: Db = Object.create(context.db);
  dying.transaction = (work) =>
    context.db.transaction(async (tx) => {
      const result = await work(tx);
      commitsLeft -= 1;
      if (commitsLeft < 0) throw new Error('killed');
      return result;
    });
  for (const job of await context.jobs.claim('bulk', 100, { evenIfNotDue: true })) {
    await runJob({ ...context, db: dying }, job, new AbortController().signal);
  }
}

function takeFrom<Item>(items: Item[], which: number): Item | undefined {
  return items.splice(which % (items.length || 1), 1)[0];
}

class Scenario {
  #changeable: string[] = [];
  #unpriced: string[] = [];
  /** Rows that no change has touched, and that are young enough for every sync to read again. */
  #recent: { number: string; isPurchase: boolean }[] = [];
  #serial = 0;

  constructor(readonly customer: Customer) {}

  async take(next: Step) {
    const { customer } = this;
    const ago = (days: number) =>
      new Date(harness.context.clock.now().getTime() - days * DAY_MS).toISOString();
    switch (next.do) {
      case 'pay': {
        const entries = next.amounts.map((won) => ({
          amount: won,
          at: ago(next.daysAgo),
          numbered: next.numbered,
        }));
        const number = next.numbered ? `N${(this.#serial += 1)}` : undefined;
        if (number && entries.length === 1) this.#recent.push({ number, isPurchase: false });
        const [only] = entries;
        const rows = entries.length === 1 ? [{ ...only, number }] : entries;
        return customer.bank('POST /entries', { asset: next.asset, entries: rows });
      }
      case 'post late': {
        // Always money in, since two old changes that cancel out leave no trace in the balances.
        const entries = [{ amount: 100_001, at: ago(next.daysAgo) }];
        return customer.bank('POST /entries', { asset: next.asset, entries });
      }
      case 'reverse and repeat': {
        const row = { at: ago(next.daysAgo), number: `R${(this.#serial += 1)}` };
        const entries = [-5_000, 5_000, -5_000].map((won) => ({ ...row, amount: won }));
        return customer.bank('POST /entries', { asset: next.asset, entries });
      }
      case 'withdraw':
      case 'restate': {
        const row = takeFrom(this.#recent, next.which);
        if (!row) return;
        const { number, isPurchase } = row;
        this.#changeable = this.#changeable.filter((other) => other !== number);
        return next.do === 'restate' && isPurchase
          ? customer.bank('POST /restate', { approvalNumber: number, amount: 22_000 })
          : customer.bank('POST /withdraw', { number });
      }
      case 'fix won': {
        const approvalNumber = takeFrom(this.#unpriced, next.which);
        return approvalNumber && customer.bank('POST /restate', { approvalNumber, wonKnown: true });
      }
      case 'buy': {
        const approvalNumber = String(1_000 + (this.#serial += 1));
        const abroad = next.amount > 0 ? next.abroad : undefined;
        if (abroad && 'wonKnown' in abroad) this.#unpriced.push(approvalNumber);
        else if (next.twins === 1 && next.amount > 0) {
          this.#changeable.push(approvalNumber);
          this.#recent.push({ number: approvalNumber, isPurchase: true });
        }
        const purchase = { amount: next.amount, at: ago(next.daysAgo), approvalNumber, abroad };
        return customer.bank('POST /purchases', { purchases: Array(next.twins).fill(purchase) });
      }
      case 'change': {
        const approvalNumber = takeFrom(this.#changeable, next.which);
        this.#recent = this.#recent.filter(({ number }) => number !== approvalNumber);
        return (
          approvalNumber &&
          customer.bank('POST /purchase-change', { approvalNumber, amount: next.amount })
        );
      }
      case 'wait':
        if (next.minutes > 700) this.#recent = [];
        return harness.advance(next.minutes * MINUTE_MS);
      case 'page':
        return customer.bank('PUT /page-size', { size: next.size });
      case 'fail':
        return customer.misbehave(next);
      case 'kill':
        await customer.member.call('POST /links/sync');
        return killWorker(next.afterCommits);
      case 'sync':
        return Promise.all([customer.sync(), harness.runJobs()]);
      case 'open':
        return customer.member.call('POST /links/sync');
      case 'work':
        return harness.runJobs();
      case 'sweep':
        return harness.runSweeps().then(() => harness.runJobs());
      case 'reconnect':
        // An ordered fault may refuse it, which is one more thing to recover from.
        return customer.member.send('POST /links', {
          body: { institutionId: customer.institutionId, approvalId: await customer.approve() },
        });
      case 'lapse':
        return customer.bank('POST /expire-tokens');
      case 'end':
        return customer.bank('POST /end-consent');
    }
  }

  /** The bank recovers, and the member opens the app and does what it asks of them. */
  async settle() {
    const { customer } = this;
    await customer.misbehave();
    await harness.runJobs();
    const { status, pendingIndustries } = await customer.sync();
    await harness.runJobs();
    if (status === 'expired' || pendingIndustries.length > 0) await customer.link();
    await harness.runJobs();
  }
}

async function expectEqualLedgers(customer: Customer, since: string) {
  const ledger = await customer.ledger();
  expect(await customer.detail()).toMatchObject({ status: 'active', syncing: false });
  expect(await booksOfMember(customer)).toEqual(booksOfBank(ledger, since));

  const ours = [];
  const today = seoulDay(harness.context.clock.now());
  for (let day = `${since.slice(0, 7)}-01`; day <= today; day = addMonths(day, 1)) {
    ours.push(...(await purchasesIn(customer, day.slice(0, 7))));
  }
  const theirs = ledger.cards
    .flatMap(({ purchases }) => purchases)
    .filter(({ at }) => seoulDay(at) >= since)
    .map(
      ({ at, netAmount, abroad }) =>
        `${at.slice(0, 19)} ${abroad?.wonKnown === false ? 0 : netAmount}`,
    );
  expect(ours.map(({ postedAt, amount: won }) => `${postedAt.slice(0, 19)} ${won}`).sort()).toEqual(
    theirs.sort(),
  );
}

const aYearBack = () => addDays(addMonths(seoulDay(harness.context.clock.now()), -12), 1);

it.each(['kakaobank', 'k-bank', 'toss-bank'])(
  "equals %s's own ledger for a whole generated life",
  async (institutionId) => {
    const customer = await newCustomer(harness, undefined, institutionId);
    const since = aYearBack();
    await customer.link();
    await harness.runJobs();
    harness.advance(45 * DAY_MS);
    await new Scenario(customer).settle();
    await expectEqualLedgers(customer, since);
    await customer.unlink();
  },
);

it("equals the bank's own ledger after any mix of later changes, syncs, page sizes, faults, kills and reconnects", async () => {
  const institution = fc.constantFrom('kakaobank', 'k-bank', 'toss-bank');
  const property = fc.asyncProperty(
    institution,
    fc.array(step, { minLength: 16, maxLength: 40, size: 'max' }),
    async (institutionId, steps) => {
      // Old enough to span many pages, and recent enough to stay within the year that banks give.
      const at = (index: number) =>
        new Date(harness.context.clock.now().getTime() - (index >> 1) * 3 * DAY_MS).toISOString();
      const rows = Array.from({ length: 24 }, (_, index) => ({ amount: 500, at: at(index) }));
      const held = {
        accounts: ACCOUNTS.map((number) => ({ number, name: number, entries: rows })),
        cards: [{ purchases: rows }],
      };
      const scenario = new Scenario(await newCustomer(harness, held, institutionId));
      const since = aYearBack();
      await scenario.customer.link();
      for (const next of steps) await scenario.take(next);
      await scenario.settle();
      await expectEqualLedgers(scenario.customer, since);
      await scenario.customer.unlink();
      await harness.runJobs();
      expect(await scenario.customer.liveTokens()).toBe(0);
    },
  );
  await fc.assert(property, { seed: 20270310, numRuns: RUNS, endOnFailure: true });
}, 0);
