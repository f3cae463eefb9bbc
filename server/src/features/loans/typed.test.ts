import type { ReportedLoan } from '@csf/contract/debts/report';
import { DAY_MS, seoulDay } from '@csf/contract/time/seoul';
import { afterAll, beforeAll, expect, test } from 'vitest';
import type { TestMember } from '../../../testing/client';
import { type Harness, startHarness } from '../../../testing/harness';
import { newId } from '../../platform/db/ids';
import { withMember } from '../../platform/members/member';
import { reportLoans } from '../debts/service';

let harness: Harness;
let member: TestMember;
beforeAll(async () => {
  harness = await startHarness();
  member = await harness.newMember();
});
afterAll(() => harness.close());

const LOAN = {
  name: '직장인 신용대출',
  kind: 'credit',
  principal: 15_000_000,
  outstanding: 9_260_400,
  rate: 5.4,
  startDate: '2025-03-10',
} as const;

const loansOf = async (who: TestMember) => (await who.call('GET /loans')).items;

/** As an import of Banksalad's export that ends today does. */
async function importLoan(who: TestMember, facts: Partial<ReportedLoan> = {}): Promise<void> {
  const { context } = harness;
  const asOf = context.clock.now().toISOString();
  const lender = { institutionId: 'kakaobank', institutionName: '카카오뱅크' };
  const loans = [{ ...LOAN, ...lender, id: newId(), asOf, ...facts }];
  const report = { sourceId: newId(), kind: 'app' as const, loans, wholeListAt: null, gaps: [] };
  await withMember(context, who.id, (tx, locked) => reportLoans(context, tx, locked, report));
}

test('a loan typed as people type is added, changed and deleted under one id', async () => {
  const { id } = await member.call('POST /loans', {
    body: {
      name: ' 직장인  신용대출 ',
      kind: 'credit',
      principal: '1,500만 원',
      outstanding: '9,260,400',
      rate: '연 5.4 %',
      startDate: '2025년 3월 10일',
      maturityDate: '',
    },
  });
  expect(await loansOf(member)).toMatchObject([
    { ...LOAN, id, source: 'typed', maturityDate: null, freshness: { sources: ['typed'] } },
  ]);

  const body = { ...LOAN, outstanding: 6_000_000, institutionId: 'k-bank' };
  await member.call('PUT /loans/:id', { params: { id }, body });
  expect(await loansOf(member)).toMatchObject([
    { id, repaymentRate: 60, institutionName: '케이뱅크' },
  ]);

  await member.call('DELETE /loans/:id', { params: { id } });
  expect(await loansOf(member)).toEqual([]);
});

test.each([
  [{ name: ' ' }, 'loan_name_length'],
  [{ kind: 'gift' }, 'loan_kind_unknown'],
  [{ principal: -1 }, 'amount_negative'],
  [{ outstanding: '9,260만' }, 'loan_owes_too_much'],
  [{ rate: '540%' }, 'loan_rate_invalid'],
  [{ startDate: '2025-02-30' }, 'day_invalid'],
  [{ startDate: '2031-01-01' }, 'day_future'],
  [{ maturityDate: '2024-01-01' }, 'loan_date_before_start'],
  [{ nextDueDate: '2029-01-01', maturityDate: '2028-01-01' }, 'loan_due_after_maturity'],
  [{ institutionId: 'no-such-bank' }, 'loan_lender_unknown'],
])('%j is refused as %s', async (wrong, code) => {
  const refusal = await member.send('POST /loans', { body: { ...LOAN, ...wrong } });
  expect(refusal).toMatchObject({ status: 400, body: { code, field: Object.keys(wrong)[0] } });
  expect(await loansOf(member)).toEqual([]);
});

test("a typed loan that the bureau lists counts once, and is then the bureau's to change", async () => {
  const { principal, startDate } = LOAN;
  const loans = [{ principal, startDate, outstanding: 9_000_000 }];
  const who = await harness.newMember({ choices: { life: { loans } } });
  const { id } = await who.call('POST /loans', { body: { ...LOAN, monthlyPayment: '45만' } });
  await who.call('POST /loans', { body: { ...LOAN, name: '가족', principal: 9_500_000 } });
  await who.call('POST /credit/refresh');
  expect(await loansOf(who)).toMatchObject([
    { name: '가족', source: 'typed' },
    { id, source: 'bureau', outstanding: 9_000_000, monthlyPayment: 450_000 },
  ]);

  await who.call('DELETE /loans/:id', { params: { id } });
  expect((await loansOf(who))[1]).toMatchObject({ id, monthlyPayment: null });
  expect(await who.send('DELETE /loans/:id', { params: { id } })).toMatchObject({
    status: 409,
    body: { code: 'loan_not_editable' },
  });
});

test("a file's loan can be corrected and closed, until a later file lists it", async () => {
  const who = await harness.newMember();
  await importLoan(who);
  await importLoan(who);
  const [{ id = '' } = {}, twin] = await loansOf(who);
  expect(twin).toBeUndefined();

  const corrected = {
    ...LOAN,
    outstanding: 8_000_000,
    startDate: '2024-01-02',
    principal: 9_900_000,
  };
  await who.call('PUT /loans/:id', { params: { id }, body: corrected });
  expect(await loansOf(who)).toMatchObject([{ ...corrected, id, source: 'typed' }]);

  await who.call('DELETE /loans/:id', { params: { id } });
  expect(await loansOf(who)).toEqual([]);

  harness.advance(DAY_MS);
  await importLoan(who, { outstanding: 7_000_000 });
  expect(await loansOf(who)).toMatchObject([{ id, outstanding: 7_000_000, source: 'file' }]);
  await who.call('DELETE /loans/:id', { params: { id } });
  expect(await loansOf(who)).toEqual([]);
});

test('a typed due date moves on by the month, and only one already past is an arrear', async () => {
  const who = await harness.newMember();
  await who.call('POST /loans', { body: { ...LOAN, nextDueDate: '2027-03-31' } });
  harness.advance(Date.parse('2027-07-15T03:00:00Z') - harness.context.clock.now().getTime());
  expect(await loansOf(who)).toMatchObject([
    { scheduledDueDate: '2027-07-31', nextDueDate: '2027-08-02', daysPastDue: 0 },
  ]);

  await who.call('POST /loans', { body: { ...LOAN, nextDueDate: '2027-07-13' } });
  expect((await who.call('GET /home')).overdueLoans).toMatchObject([
    { daysPastDue: 2, overdueIsEstimate: true },
  ]);
});

test('a rate cut is diagnosed from a typed loan and typed scores of one bureau', async () => {
  const who = await harness.newMember();
  const { id: loanId } = await who.call('POST /loans', { body: LOAN });
  for (const [bureau, score, date] of [
    ['KCB', 700, '2025-03-02'],
    ['NICE', 790, '2025-03-05'],
    ['KCB', 680, '2025-03-20'],
    ['KCB', 760, seoulDay(harness.context.clock.now())],
  ] as const) {
    await who.call('POST /credit/scores', { body: { bureau, score, date } });
  }
  expect(await who.call('POST /rate-cut', { body: { loanId } })).toMatchObject({
    startScore: 700,
    currentScore: 760,
    result: 'likely',
  });
});
