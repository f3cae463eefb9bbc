import type { Loan } from '@csf/contract/loans/schemas';
import { screen } from '@testing-library/react-native';
import { FakeClient } from '@/testing/fake-client';
import { aLoan, aLoanList, NO_PROVIDERS, NOW } from '@/testing/fixtures';
import { renderScreen } from '@/testing/render';
import { press, type } from '@/testing/steps';

const TYPED = aLoan({ source: 'typed', freshness: { sources: ['typed'], asOf: NOW, gaps: [] } });
const FILED = aLoan({ source: 'file', freshness: { sources: ['app'], asOf: NOW, gaps: [] } });
const FIELDS = {
  Name: '차 할부',
  Borrowed: '1,500만',
  'Left to repay': '9 260 400',
  'Start date': '20250310',
};

function showLoans(loans: Loan[]) {
  const saved = { ...TYPED, repaymentRate: 60 };
  const client = new FakeClient()
    .reply('GET /loans', aLoanList(loans, false))
    .reply('POST /loans', saved)
    .reply('PUT /loans/:id', saved)
    .reply('DELETE /loans/:id', { ok: true });
  return renderScreen('Loans', { client, preferences: { offering: NO_PROVIDERS } });
}

test('with no bureau, an empty list leads to the form, and the saved loan is then listed', async () => {
  const { client } = await showLoans([]);
  await press('Add manually');
  type(FIELDS);
  client.reply('GET /loans', aLoanList([TYPED], false));
  await press('Save');
  expect(client.requests('POST /loans')).toMatchObject([
    {
      body: { principal: 15_000_000, outstanding: 9_260_400, rate: null, startDate: '2025-03-10' },
    },
  ]);
  expect(screen.getAllByText('Entered by you · as of Jan 6, 2027')).toHaveLength(2);
});

test('a refusal is shown, and what was typed stays', async () => {
  const { client, currentRoute } = await showLoans([]);
  await press('Add a loan');
  type({ ...FIELDS, 'Left to repay': '9,260만' });
  await press('Save');
  expect(screen.getByText(/far more than was borrowed/)).toBeOnTheScreen();

  client.refuse('POST /loans', 'too_many_loans');
  type(FIELDS);
  await press('Save');
  expect(screen.getByText(/100 loans by hand/)).toBeOnTheScreen();
  expect(currentRoute()).toMatchObject({ name: 'LoanForm' });
  expect(screen.getByDisplayValue('차 할부')).toBeOnTheScreen();
});

test('a change keeps the fields that were not touched', async () => {
  const { client } = await showLoans([TYPED]);
  await press(/^Edit/);
  type({ 'Left to repay': '350만' });
  await press('Save');
  expect(client.requests('PUT /loans/:id')).toMatchObject([
    {
      body: {
        outstanding: 3_500_000,
        rate: 5.2,
        institutionId: 'kakaobank',
        nextDueDate: '2027-01-10',
      },
    },
  ]);
});

test("a file's loan is marked as one, and can be closed", async () => {
  const { client, currentRoute } = await showLoans([FILED]);
  expect(await screen.findAllByText('Banksalad · as of Jan 6, 2027')).toHaveLength(2);
  await press(/^Edit/);
  await press('Mark as repaid');
  await press('It is repaid');
  expect(client.requests('DELETE /loans/:id')).toHaveLength(1);
  expect(currentRoute()).toMatchObject({ name: 'Loans' });
});

test("a bureau's loan has no Edit", async () => {
  await showLoans([aLoan()]);
  await screen.findByText('60.0%');
  expect(screen.queryByRole('button', { name: /^Edit/ })).toBeNull();
});
