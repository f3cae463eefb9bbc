// This shows the wiring, from the step that is shown to the gain in the sandbox. It says nothing
// of how well a real bureau estimates.
import { factsOfFile } from '@csf/contract/plan/facts';
import { briefOf, proposalsOf, rank, scenariosOf } from '@csf/contract/plan/plan';
import { RAISE_ITEMS } from '@csf/contract/raise/items';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startHarness } from '../../../testing/harness';
import { softInquiry } from '../../providers/bureau';
import { askWhatIf } from '../../providers/bureau/what-if';
import { bankRatesOf } from '../products/service';
import { seedDemoCatalogue } from '../products/catalogue/import';
import { policyOf } from './settings';

const PEOPLE = 200;
const NEVER_SENT = RAISE_ITEMS.map((item) => ({
  item,
  state: 'never_sent',
  canHelp: true,
  countedUntil: null,
}));

const loan = fc.record({
  ordinary: fc.constantFrom(
    { kind: 'credit' },
    { kind: 'card_loan' },
    { kind: 'credit', institutionId: 'ok-savings-bank', rate: 13 },
    { kind: 'credit', institutionId: 'sbi-savings-bank', rate: 9.5 },
    { kind: 'overdraft' },
    { kind: 'mortgage' },
    { kind: 'auto' },
  ),
  daysPastDue: fc.constantFrom(3, 20, 100, ...Array(25).fill(0)),
});
const life = fc.record({
  score: fc.integer({ min: 550, max: 950 }),
  creditMonths: fc.integer({ min: 12, max: 200 }),
  loans: fc.array(
    loan.map(({ ordinary, daysPastDue }) => ({ ...ordinary, daysPastDue })),
    { maxLength: 3 },
  ),
  cards: fc.array(
    fc.record({ usualUse: fc.integer({ min: 1, max: 45 }).map((each) => each * 100_000) }),
    { maxLength: 2 },
  ),
});

let harness;
beforeAll(async () => {
  harness = await startHarness();
  await seedDemoCatalogue(harness.context);
  await harness.control('PUT /raising', { decisionMs: 0 });
});
afterAll(() => harness.close());

async function planOf({ ci }) {
  const { context } = harness;
  const now = context.clock.now();
  const report = await softInquiry(context, ci);
  const identified = (held) => held.map((each) => ({ ...each, id: each.reference }));
  const file = {
    latest: { bureau: 'KCB', score: report.score, fetchedAt: now.toISOString() },
    unscored: null,
    history: report.history,
    loans: identified(report.loans),
    cards: identified(report.cards),
  };
  const bankRates = await bankRatesOf(context);
  const facts = factsOfFile(file, {
    now,
    policy: policyOf(context),
    records: NEVER_SENT,
    renewal: null,
    bankRates,
  });
  const proposals = proposalsOf(facts);
  const scenarios = scenariosOf(proposals);
  const answers = await askWhatIf(context, { ci, bureau: 'KCB', scenarios });
  const pointsOf = ([change]) => answers[scenarios.findIndex(([first]) => first === change)];
  return {
    score: report.score,
    loans: file.loans,
    steps: rank(proposals, facts, pointsOf).map(briefOf),
  };
}

/** What someone who read the step would do. A rate cut leaves the file as it is. */
function deedOf({ kind, loanId, amount, items }, loans) {
  const held = loans.find(({ id }) => id === loanId);
  const loan = held && {
    institution: held.institutionName,
    principal: held.principal,
    start_date: held.startDate,
  };
  return {
    clear_arrears: { kind, loan },
    refinance: { kind: 'move_loan', loan, amount, lender: 'bank', rate: null },
    cut_card_use: { kind: 'card_use', amount },
    send_records: { kind, records: items },
  }[kind];
}

/** Each step is carried out by a twin with the same life, so that it starts from the same file. */
async function gainsOf(choices) {
  const { score, loans, steps } = await planOf(await harness.control('POST /people', choices));
  const gains = [];
  for (const step of steps.filter((each) => deedOf(each, loans))) {
    const { phone } = await harness.newPerson(choices);
    const after = await harness.control(`POST /people/${phone}/changes`, {
      changes: [deedOf(step, loans)],
    });
    gains.push({ ...step, gain: after.score - score });
  }
  return gains;
}

test(`the first step gains what was estimated, and no other gains more, for ${PEOPLE} people`, async () => {
  const firsts = [];
  for (const [index, chosen] of fc.sample(life, { seed: 12, numRuns: PEOPLE }).entries()) {
    const steps = await gainsOf({ seed: `plan ${index}`, life: chosen });
    const [first, ...others] = steps;
    firsts.push(first);
    for (const { points } of steps) {
      expect(points.high - points.low).toBeLessThanOrEqual(
        Math.max(20, (points.low + points.high) / 4),
      );
    }
    if (first.kind === 'clear_arrears') continue;
    for (const { gain } of others) expect(gain).toBeLessThanOrEqual(first.points.high);
  }
  const inRange = firsts.filter(({ gain, points }) => gain >= points.low && gain <= points.high);
  expect(inRange.length).toBeGreaterThanOrEqual(PEOPLE * 0.9);
  expect(new Set(firsts.map(({ kind }) => kind)).size).toBe(4);
}, 240_000);
