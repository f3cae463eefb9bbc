import { DAY_MS } from '@csf/contract/time/seoul';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startHarness, type Harness } from '../../../testing/harness';
import { TYPED_LOAN } from '../../../testing/whole/full-member';

let harness: Harness;
beforeAll(async () => {
  harness = await startHarness();
});
afterAll(() => harness.close());

async function borrower(score: number, loan = {}) {
  const pastScores = [{ monthsAgo: 15, score: 700 }];
  const life = { loans: [{ monthsAgo: 14, ...loan }], creditMonths: 60, score, pastScores };
  const member = await harness.newMember({ choices: { life: { ...life, frozen: true } } });
  await member.call('POST /credit/refresh');
  const { items } = await member.call('GET /loans');
  return { member, loanId: items[0]!.id };
}

test.each([
  [760, 'likely'],
  [750, 'likely'],
  [749, 'possible'],
  [700, 'unlikely'],
])('a loan taken at 700 is, at %d, %s', async (score, result) => {
  const { member, loanId } = await borrower(score);
  expect(await member.call('POST /rate-cut', { body: { loanId } })).toMatchObject({
    result,
    startScore: 700,
    currentScore: score,
    cautions: [],
    answerBy: '2027-03-24',
  });
});

test('a rise in income counts from 10%, and each diagnosis is kept, newest first', async () => {
  const { member, loanId } = await borrower(700);
  for (const incomeRisePercent of ['9.9%', 10]) {
    await member.call('POST /rate-cut', {
      body: { loanId, changes: ['income_up'], incomeRisePercent },
    });
  }
  const first = await member.call('GET /rate-cut', { query: { limit: 1 } });
  const second = await member.call('GET /rate-cut', { query: { cursor: first.nextCursor! } });
  expect([...first.items, ...second.items]).toMatchObject([
    { result: 'likely', incomeRisePercent: 10, loanId },
    { result: 'possible', incomeRisePercent: 9.9, loanId },
  ]);
});

test("a loan older than the bureau's history has an unknown starting score, not 0", async () => {
  const life = { loans: [{ kind: 'mortgage', monthsAgo: 90, months: 360 }], creditMonths: 120 };
  const member = await harness.newMember({ choices: { life } });
  await member.call('POST /credit/refresh');
  const loanId = (await member.call('GET /loans')).items[0]!.id;
  expect(await member.call('POST /rate-cut', { body: { loanId } })).toMatchObject({
    result: 'unlikely',
    startScore: null,
    reasons: ['no_change', 'score_unknown'],
  });
});

test('an overdue policy loan says both beside its result', async () => {
  const { member, loanId } = await borrower(760, { kind: 'policy', daysPastDue: 3 });
  expect(await member.call('POST /rate-cut', { body: { loanId } })).toMatchObject({
    result: 'likely',
    cautions: ['overdue', 'excluded_loan'],
  });
});

test('a retry with the same key is one diagnosis', async () => {
  const { member, loanId } = await borrower(760);
  const headers = { 'idempotency-key': 'retry-of-one-diagnosis' };
  await member.call('POST /rate-cut', { body: { loanId } }, headers);
  await member.call('POST /rate-cut', { body: { loanId } }, headers);
  expect((await member.call('GET /rate-cut')).items).toHaveLength(1);
});

test("bad input names its field, another member's loan is not found, and neither is kept", async () => {
  const { member, loanId } = await borrower(760);
  const other = await harness.newMember();
  expect(
    await member.send('POST /rate-cut', { body: { loanId, incomeRisePercent: '많이' } }),
  ).toMatchObject({
    status: 400,
    body: { code: 'income_rise_invalid', field: 'incomeRisePercent' },
  });
  expect((await other.send('POST /rate-cut', { body: { loanId } })).status).toBe(404);
  expect((await member.call('GET /rate-cut')).items).toEqual([]);
  expect((await other.call('GET /rate-cut')).items).toEqual([]);
});

test('a snapshot taken on the day of the loan is its starting score', async () => {
  const life = { loans: [{ startDate: '2027-03-10' }], creditMonths: 60, score: 712 };
  const member = await harness.newMember({ choices: { life } });
  await member.call('POST /credit/refresh');
  harness.advance(2 * DAY_MS);
  await harness.control(`PUT /people/${member.person.phone}/score`, { score: 762 });
  await member.call('POST /credit/refresh');
  const loanId = (await member.call('GET /loans')).items[0]!.id;
  expect(await member.call('POST /rate-cut', { body: { loanId } })).toMatchObject({
    result: 'likely',
    startScore: 712,
    currentScore: 762,
  });
});

test('money borrowed from a person gives no right to a cut', async () => {
  const member = await harness.newMember();
  const { id: loanId } = await member.call('POST /loans', { body: TYPED_LOAN });
  expect(await member.send('POST /rate-cut', { body: { loanId } })).toMatchObject({
    status: 409,
    body: { code: 'loan_not_negotiable' },
  });
});
