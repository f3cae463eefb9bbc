import type { Loan } from '@csf/contract/loans/schemas';
import { fireEvent, screen } from '@testing-library/react-native';
import { FakeClient } from '@/testing/fake-client';
import { aLoan, aLoanList, aScore } from '@/testing/fixtures';
import { renderScreen } from '@/testing/render';

const show = (loans: Loan[], bureauChecked?: boolean) =>
  renderScreen('Loans', {
    client: new FakeClient().reply('GET /loans', aLoanList(loans, bureauChecked)),
  });

test('a loan in good standing shows its repayment rate and due date, and no badge', async () => {
  await show([aLoan()]);
  expect(await screen.findByText('60.0%')).toBeOnTheScreen();
  expect(screen.getByText('Jan 10, 2027')).toBeOnTheScreen();
  expect(screen.queryByText(/overdue/i)).toBeNull();
});

test.each([
  [false, 'Overdue 3 days'],
  [true, 'Overdue 3 days (estimate)'],
])('an overdue loan, estimated: %s, has the badge %j', async (overdueIsEstimate, badge) => {
  await show([aLoan({ daysPastDue: 3, overdueIsEstimate })]);
  expect(await screen.findByText(badge)).toBeOnTheScreen();
  expect(screen.getByText('1 loan is overdue')).toBeOnTheScreen();
});

test('an overdraft shows what is used of its limit', async () => {
  await show([aLoan({ kind: 'overdraft', nextDueDate: null })]);
  expect(await screen.findByText('Limit used')).toBeOnTheScreen();
  expect(screen.getByText('40.0%')).toBeOnTheScreen();
  expect(screen.queryByText('Repaid')).toBeNull();
});

test('before a score check it claims nothing, and one tap finds the loans', async () => {
  const { client } = await show([], false);
  const check = await screen.findByRole('button', { name: 'Check my score' });
  client.reply('POST /credit/refresh', { ...aScore(), status: 'scored' });
  client.reply('GET /loans', aLoanList([aLoan()]));
  fireEvent.press(check);
  expect(await screen.findByText('60.0%')).toBeOnTheScreen();
});

test('after a check, no loans means none', async () => {
  await show([]);
  expect(await screen.findByText('You have no loans to repay')).toBeOnTheScreen();
});

test('a loan leads to its own diagnosis', async () => {
  const { currentRoute } = await show([aLoan()]);
  fireEvent.press(await screen.findByRole('button', { name: /^Check for a rate cut/ }));
  await screen.findByText('Run the diagnosis');
  expect(currentRoute()).toMatchObject({ name: 'RateCut', params: { loanId: 'loan-1' } });
});

test('a loan whose principal is unknown shows no repayment rate', async () => {
  await show([aLoan({ principal: 4_000_000, isPrincipalKnown: false })]);
  expect(await screen.findByText('Outstanding')).toBeOnTheScreen();
  expect(screen.queryByText(/%$|Borrowed/)).toBeNull();
});

test('the total is as old as its oldest loan, and a loan that could not be updated says so', async () => {
  const gaps = [{ kind: 'expired' as const, linkId: 'link', institutionId: 'k-bank' }];
  const freshness = { sources: ['link' as const], asOf: '2026-10-28T03:00:00.000Z', gaps };
  await show([aLoan(), aLoan({ id: 'old', source: 'link', freshness })]);
  expect(await screen.findByText(/oldest part as of Oct 28, 2026/)).toBeOnTheScreen();
  expect(screen.getAllByText('A link has expired')).toHaveLength(2);
  expect(screen.getByRole('button', { name: 'Reconnect' })).toBeOnTheScreen();
});

test('a typed balance that has grown old leads to its own form', async () => {
  const freshness = { sources: ['typed' as const], asOf: '2026-07-01T03:00:00.000Z', gaps: [] };
  const { currentRoute } = await show([aLoan(), aLoan({ id: 'old', source: 'typed', freshness })]);
  fireEvent.press(await screen.findByRole('button', { name: 'Update it' }));
  await screen.findByText('Edit loan');
  expect(currentRoute()).toMatchObject({ name: 'LoanForm', params: { id: 'old' } });
});

test('a rate that rounds to 100.0% has what is left beside it', async () => {
  await show([aLoan({ principal: 30_000_000, outstanding: 10_000 })]);
  expect(await screen.findByText('100.0% · ₩10,000 left')).toBeOnTheScreen();
});

test('two loans of one name are told apart by their starts', async () => {
  await show([aLoan({ startDate: '2024-03-02' }), aLoan({ id: 'twin', startDate: '2026-08-20' })]);
  expect(await screen.findByText(/Since Mar 2, 2024/)).toBeOnTheScreen();
  expect(screen.getByText(/Since Aug 20, 2026/)).toBeOnTheScreen();
});

test.each<[string, Partial<Loan>]>([
  ['from a person', { kind: 'other', institutionId: null, institutionName: '' }],
  ['that a stranger took', { dispute: 'open' }],
])('a loan %s has no rate cut and no refinancing', async (_name, changes) => {
  await show([aLoan({ ...changes, id: 'loan-2', name: 'Other' }), aLoan()]);
  expect(await screen.findAllByRole('button', { name: /, 신용대출$/ })).toHaveLength(2);
  expect(
    screen.queryByRole('button', { name: /^(Check for a rate cut|Refinanc).*, Other$/ }),
  ).toBeNull();
});
