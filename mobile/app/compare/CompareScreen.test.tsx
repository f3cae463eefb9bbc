import { fireEvent, screen } from '@testing-library/react-native';
import { FakeClient } from '@/testing/fake-client';
import { aComparison, anOffer, summaryOf } from '@/testing/offers';
import { advance, renderScreen } from '@/testing/render';

function clientWith(...saved: ReturnType<typeof aComparison>[]) {
  return new FakeClient()
    .reply('GET /compare', { items: saved.map(summaryOf), nextCursor: null })
    .reply('GET /compare/:id', aComparison())
    .reply('POST /compare', aComparison());
}

function fillIn(amount: string) {
  fireEvent.changeText(screen.getByLabelText('Amount (won)'), amount);
  fireEvent.changeText(screen.getByLabelText('Annual income (won)'), '1억 2천');
  fireEvent(screen.getByLabelText('Employment type'), 'valueChange', 'freelancer');
  fireEvent(screen.getByLabelText('Housing type'), 'valueChange', 'owned');
}

async function submit(waitMs = 100) {
  fireEvent.press(screen.getByRole('button', { name: 'Compare offers' }));
  await advance(waitMs);
}

it('reads the amounts back, sends them as won and opens the offers', async () => {
  const { client, currentRoute } = await renderScreen('Compare', { client: clientWith() });
  expect(screen.getByText('No impact on your credit')).toBeOnTheScreen();
  fillIn('500만원');
  expect(screen.getByText('₩5 million')).toBeOnTheScreen();
  expect(screen.getByText('₩120 million')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('radio', { name: '5 yr' }));
  await submit();

  expect(client.requests('POST /compare').map((request) => request.body)).toEqual([
    {
      purpose: 'living',
      amount: 5_000_000,
      income: 120_000_000,
      employment: 'freelancer',
      housing: 'owned',
      termMonths: 60,
    },
  ]);
  expect(currentRoute()).toMatchObject({ name: 'Comparison', params: { id: 'comparison-1' } });
});

it('names the cause beside each bad field, and keeps what was typed', async () => {
  const { client } = await renderScreen('Compare', { client: clientWith() });
  fireEvent.changeText(screen.getByLabelText('Amount (won)'), '3천');
  await submit();
  expect(screen.getAllByRole('alert').map((alert) => alert.props.children)).toEqual([
    'You can compare loans from ₩500,000 to ₩300,000,000.',
    'Enter an amount.',
    'Choose an employment type.',
    'Choose a housing type.',
  ]);
  expect(screen.getByLabelText('Amount (won)')).toHaveDisplayValue('3천');
  expect(client.requests('POST /compare')).toEqual([]);
});

it('says so when no lender answers, and stays on the filled form', async () => {
  const client = clientWith().refuse('POST /compare', 'no_lender_answered');
  const { currentRoute } = await renderScreen('Compare', { client });
  fillIn('1,000만');
  await submit();
  expect(screen.getByText(/No lender answered, and nothing was saved/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Amount (won)')).toHaveDisplayValue('1,000만');
  expect(currentRoute()?.name).toBe('Compare');
});

it('gives up after 15 seconds, and retries under the same key', async () => {
  const client = clientWith().delay('POST /compare', 20_000);
  await renderScreen('Compare', { client });
  fillIn('1,000만');
  await submit();
  expect(screen.getByRole('button', { name: 'Asking the lenders' })).toBeDisabled();
  await advance(15_000);
  await submit();
  const [first, second] = client.idempotencyKeys('POST /compare');
  expect(second).toEqual(expect.any(String));
  expect(second).toBe(first);
});

it('offline, disables submit and shows the cached offers with their time', async () => {
  const { goOffline } = await renderScreen('Compare', { client: clientWith(aComparison()) });
  await screen.findByText('KakaoBank');
  goOffline();
  expect(screen.getByRole('button', { name: 'Compare offers' })).toBeDisabled();
  expect(screen.getByText('5.00%')).toBeOnTheScreen();
  expect(screen.getByText('Compared Jan 6, 12:00')).toBeOnTheScreen();
});

it('lists a saved comparison by an offer that is still open', async () => {
  const offers = [anOffer({ expired: true }), anOffer({ id: 'offer-2', rate: 6.25 })];
  const older = aComparison({ id: 'comparison-2', offers });
  await renderScreen('Compare', { client: clientWith(aComparison(), older) });
  expect(await screen.findByText(/6\.25%/)).toBeOnTheScreen();
  expect(screen.queryByText(/expired/i)).toBeNull();
});
