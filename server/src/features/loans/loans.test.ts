import { afterAll, beforeAll, expect, test } from 'vitest';
import { startHarness, type Harness } from '../../../testing/harness';
import { Customer, newCustomer } from '../../../testing/links';

let harness: Harness;
beforeAll(async () => {
  harness = await startHarness({ startAt: new Date('2027-03-10T03:00:00Z') });
});
afterAll(() => harness.close());

const LATE_LOAN = {
  institutionId: 'k-bank',
  principal: 10_000_000,
  outstanding: 4_000_000,
  daysPastDue: 3,
};

test('an empty list says whether the bureau has been asked', async () => {
  const member = await harness.newMember({ choices: { life: { creditMonths: null } } });
  expect(await member.call('GET /loans')).toMatchObject({ items: [], bureauChecked: false });
  await member.call('POST /credit/refresh');
  expect(await member.call('GET /loans')).toMatchObject({ items: [], bureauChecked: true });
});

test('an overdue loan that only the bureau knows is in the manager, on Home and in Credit', async () => {
  const member = await harness.newMember({ choices: { life: { loans: [LATE_LOAN] } } });
  await member.call('POST /credit/refresh');
  const late = { daysPastDue: 3, overdueIsEstimate: false, source: 'bureau' };
  expect(await member.call('GET /loans')).toMatchObject({
    items: [{ ...late, repaymentRate: 60 }],
    outstanding: 4_000_000,
  });
  expect((await member.call('GET /home')).overdueLoans).toMatchObject([late]);
  expect((await member.call('GET /credit')).loans).toMatchObject([late]);
});

test('a loan stays one loan, under one id, through linking, a new check and unlinking', async () => {
  const member = await harness.newMember({ choices: { life: { loans: [LATE_LOAN] } } });
  const customer = new Customer(harness, member, 'k-bank');
  await member.call('POST /credit/refresh');
  const { id } = (await member.call('GET /loans')).items[0]!;

  await customer.link();
  await member.call('POST /credit/refresh');
  expect((await member.call('GET /loans')).items).toMatchObject([
    { id, source: 'both', daysPastDue: 3, overdueIsEstimate: false, repaymentRate: 60 },
  ]);

  await customer.unlink();
  expect((await member.call('GET /loans')).items).toMatchObject([{ id, source: 'bureau' }]);
});

test('every kind of loan and card that both sides know is paired, and none is taken for late', async () => {
  const loans = [
    { kind: 'credit', institutionId: 'kakaobank' },
    { kind: 'overdraft', institutionId: 'kakaobank' },
    { kind: 'mortgage', institutionId: 'kakaobank' },
    { kind: 'jeonse', institutionId: 'kakaobank' },
    { kind: 'policy', institutionId: 'kakaobank' },
    { kind: 'deposit_secured', institutionId: 'kakaobank' },
    { kind: 'card_loan', institutionId: 'shinhan-card' },
  ].map((loan) => ({ ...loan, monthsAgo: 5 }));
  const cards = [{ institutionId: 'shinhan-card' }, { institutionId: 'shinhan-card' }];
  const member = await harness.newMember({ choices: { life: { loans, cards } } });
  await member.call('POST /credit/refresh');
  await new Customer(harness, member, 'kakaobank').link();
  await new Customer(harness, member, 'shinhan-card').link();
  await harness.runJobs();

  const credit = await member.call('GET /credit');
  expect(credit.loans.map(({ kind }) => kind).sort()).toEqual(loans.map(({ kind }) => kind).sort());
  for (const loan of credit.loans) expect(loan).toMatchObject({ source: 'both', daysPastDue: 0 });
  expect(credit.cards.filter(({ kind }) => kind === 'credit')).toMatchObject([
    { source: 'both' },
    { source: 'both' },
  ]);
});

test('with no score, an unpaid due date gives an estimate, counted from the next business day', async () => {
  const loan = { principal: 5_000_000, outstanding: 5_100_000, nextDueOn: '2027-02-27' };
  const customer = await newCustomer(harness, { loans: [loan] });
  await customer.link();
  const estimated = { daysPastDue: 8, overdueIsEstimate: true, nextDueDate: '2027-03-02' };
  const { items } = await customer.member.call('GET /loans');
  expect(items).toMatchObject([{ ...estimated, source: 'link', repaymentRate: 0 }]);
  expect((await customer.member.call('GET /home')).overdueLoans).toMatchObject([estimated]);
  expect(
    await customer.member.call('POST /rate-cut', { body: { loanId: items[0]!.id } }),
  ).toMatchObject({ result: 'unlikely', currentScore: null, cautions: ['overdue'] });
});

test("an overdraft's debt counts once", async () => {
  const account = { opening: -1_200_000, overdraftLimit: 3_000_000 };
  const customer = await newCustomer(harness, { accounts: [account] });
  await customer.link();
  expect(await customer.member.call('GET /loans')).toMatchObject({
    items: [{ kind: 'overdraft', principal: 3_000_000, outstanding: 1_200_000 }],
    outstanding: 1_200_000,
  });
});
