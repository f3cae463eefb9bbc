import type { Diagnosis } from '@csf/contract/rate-cut/schemas';
import { fireEvent, screen } from '@testing-library/react-native';
import { FakeClient } from '@/testing/fake-client';
import { aLoan, aLoanList, NOW } from '@/testing/fixtures';
import { advance, renderScreen } from '@/testing/render';

const likely: Diagnosis = {
  id: 'diagnosis-1',
  userId: 'member-1',
  loanId: 'loan-1',
  loanName: '신용대출',
  institutionName: '카카오뱅크',
  changes: [],
  incomeRisePercent: null,
  startScore: 700,
  currentScore: 760,
  result: 'likely',
  reasons: ['score_rose_enough'],
  cautions: [],
  answerBy: '2027-01-20',
  createdAt: NOW,
};

function clientWith(changes: Partial<Diagnosis> = {}, loanIds = ['loan-1', 'loan-2']) {
  return new FakeClient()
    .reply('GET /loans', aLoanList(loanIds.map((id) => aLoan({ id }))))
    .reply('GET /rate-cut', { items: [], nextCursor: null })
    .reply('POST /rate-cut', { ...likely, ...changes });
}

async function press(role: string, name: string) {
  fireEvent.press(await screen.findByRole(role, { name }));
  await advance(0);
}

const tick = (name: string) => press('checkbox', name);
const run = () => press('button', 'Run the diagnosis');

test('the chosen loan and changes are sent, and the result gives its reasons and deadline', async () => {
  const client = clientWith();
  await renderScreen('RateCut', { client, params: { loanId: 'loan-2' } });
  await tick('My income went up');
  fireEvent.changeText(screen.getByLabelText('Rise in income (%)'), '12.5%');
  await tick('I was promoted');
  await run();
  expect(await screen.findByText('Likely')).toBeOnTheScreen();
  expect(screen.getByText('700 → 760')).toBeOnTheScreen();
  expect(screen.getByText(/answered by Jan 20/)).toBeOnTheScreen();
  expect(client.requests('POST /rate-cut')).toEqual([
    { body: { loanId: 'loan-2', changes: ['income_up', 'promotion'], incomeRisePercent: 12.5 } },
  ]);
});

test('a bad percentage is refused beside its field, and unticking drops it', async () => {
  const { client } = await renderScreen('RateCut', { client: clientWith() });
  await tick('My income went up');
  fireEvent.changeText(screen.getByLabelText('Rise in income (%)'), '300만원');
  await run();
  expect(await screen.findByText(/percentage from 0 to 1,000/)).toBeOnTheScreen();
  expect(screen.getByDisplayValue('300만원')).toBeOnTheScreen();
  await tick('My income went up');
  await run();
  await screen.findByText('Likely');
  expect(client.requests('POST /rate-cut')).toEqual([{ body: { loanId: 'loan-1', changes: [] } }]);
});

test('a loan that the law leaves out says so, and is not sent to its lender', async () => {
  await renderScreen('RateCut', { client: clientWith({ cautions: ['excluded_loan'] }) });
  await run();
  expect(await screen.findByText(/does not cover policy loans/)).toBeOnTheScreen();
  expect(screen.queryByText(/answered by|Raise (my|your) score/)).toBeNull();
  expect(screen.getByRole('button', { name: 'Compare loans' })).toBeOnTheScreen();
});

test('a loan whose lender has no name leaves no gap in the words', async () => {
  await renderScreen('RateCut', { client: clientWith({ institutionName: '' }) });
  await run();
  expect(await screen.findByText(/at a branch of your lender\./)).toBeOnTheScreen();
  expect(screen.getByText('신용대출')).toBeOnTheScreen();
});

test('in arrears it does not lead to raising', async () => {
  const client = clientWith({ result: 'unlikely', cautions: ['overdue'] });
  await renderScreen('RateCut', { client });
  await run();
  await screen.findByText('Unlikely');
  expect(screen.queryByRole('button', { name: 'Raise my score' })).toBeNull();
});

test('with no change and no score it leads to raising, and shows no score of 0', async () => {
  const client = clientWith({
    result: 'unlikely',
    reasons: ['no_change', 'score_unknown'],
    startScore: null,
  });
  await renderScreen('RateCut', { client });
  await run();
  expect(await screen.findByRole('button', { name: 'Raise my score' })).toBeOnTheScreen();
  expect(screen.queryByText(/→|Nothing has improved/)).toBeNull();
});

test('a time-out asks for a retry and keeps the answers', async () => {
  await renderScreen('RateCut', { client: clientWith().delay('POST /rate-cut', 20_000) });
  await tick('I was promoted');
  await run();
  await advance(15_500);
  expect(await screen.findByText(/try again/i)).toBeOnTheScreen();
  expect(screen.getByRole('checkbox', { name: 'I was promoted' })).toBeChecked();
});

test('a member with no loan still reads of the right, and can open a past result', async () => {
  const client = clientWith({}, []).reply('GET /rate-cut', { items: [likely], nextCursor: null });
  await renderScreen('RateCut', { client });
  expect(await screen.findByText('You have no loans to repay')).toBeOnTheScreen();
  expect(screen.getByText(/within 10 business days/)).toBeOnTheScreen();
  expect(screen.queryByText('Run the diagnosis')).toBeNull();
  fireEvent.press(await screen.findByText('Likely'));
  expect(await screen.findByText('700 → 760')).toBeOnTheScreen();
});

test('Back from a result returns to the answers', async () => {
  await renderScreen('RateCut', { client: clientWith() });
  await tick('I was promoted');
  await run();
  await screen.findByText('Likely');
  await press('button', 'Back');
  expect(screen.getByRole('checkbox', { name: 'I was promoted' })).toBeChecked();
});

test('a loan from a person is not offered, and the screen says why', async () => {
  const loans = aLoanList([aLoan({ kind: 'other', institutionId: null, institutionName: '' })]);
  await renderScreen('RateCut', { client: clientWith().reply('GET /loans', loans) });
  expect(await screen.findByText('No loan to ask about')).toBeOnTheScreen();
  expect(screen.queryByText('Run the diagnosis')).toBeNull();
});
