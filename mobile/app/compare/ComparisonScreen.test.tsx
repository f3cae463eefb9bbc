import { fireEvent, screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { FakeClient } from '@/testing/fake-client';
import { aComparison, anOffer } from '@/testing/offers';
import { advance, renderScreen } from '@/testing/render';

const openURL = jest.spyOn(Linking, 'openURL');
beforeEach(() => openURL.mockReset().mockResolvedValue(true));

async function open(comparison = aComparison(), client = new FakeClient()) {
  client
    .reply('GET /compare/:id', comparison)
    .reply('GET /compare', { items: [], nextCursor: null });
  const rendered = await renderScreen('Comparison', { client, params: { id: comparison.id } });
  await screen.findByText('Compared Jan 6, 12:00');
  return rendered;
}

async function press(name: string | RegExp) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advance(100);
}

it('shows each offer, and how many lenders declined or did not answer', async () => {
  await open(aComparison({ offers: [anOffer({ limit: 3_000_000 })] }));
  expect(screen.getByText(/1 made an offer, 60 declined and 3 did not answer/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /KakaoBank/ })).toHaveTextContent(
    /5\.00%.*Up to ₩3 million.*₩856,075 a month.*Less than you asked for/,
  );
});

it('puts the best pick on top with its reason, and picks again when it expires', async () => {
  const offers = [
    anOffer({ id: 'short', rate: 4, limit: 3_000_000 }),
    anOffer({ id: 'brief', rate: 5, limit: 10_000_000, expiresAt: '2027-01-06T03:00:10.000Z' }),
    anOffer({ id: 'dear', rate: 6, limit: 10_000_000, product: 'Dear loan' }),
  ];
  await open(aComparison({ offers }));
  expect(
    screen.getByText('The lowest rate of the 2 offers that cover all ₩10 million.'),
  ).toBeOnTheScreen();
  await advance(11_000);
  expect(screen.getByText('The only offer that covers all ₩10 million.')).toBeOnTheScreen();
  await press(/The only offer/);
  expect(screen.getByRole('heading', { name: 'KakaoBank Dear loan' })).toBeOnTheScreen();
});

it("hands an offer off to the lender's page", async () => {
  const url = 'https://lender.example/apply';
  const { client } = await open(
    aComparison(),
    new FakeClient().reply('POST /compare/:id/hand-off', { url }),
  );
  await press(/KakaoBank/);
  await press('Apply with the lender');
  expect(client.requests('POST /compare/:id/hand-off')).toEqual([
    { params: { id: 'comparison-1' }, body: { offerId: 'offer-1' } },
  ]);
  expect(openURL.mock.calls).toEqual([[url]]);
});

it('opens nothing when the hand-off is refused', async () => {
  await open(aComparison(), new FakeClient().refuse('POST /compare/:id/hand-off', 'offer_expired'));
  await press(/KakaoBank/);
  await press('Apply with the lender');
  expect(screen.getAllByText('This offer has expired. Compare again.')).not.toEqual([]);
  expect(openURL).not.toHaveBeenCalled();
});

it('greys an offer as it expires, and "Compare again" refills the form', async () => {
  const offers = [anOffer({ expiresAt: '2027-01-06T03:00:10.000Z' })];
  const { currentRoute } = await open(aComparison({ offers }));
  expect(screen.queryByText('Expired')).toBeNull();
  await advance(11_000);
  expect(screen.getByText('Expired')).toBeOnTheScreen();
  expect(screen.queryByText('Lowest rate')).toBeNull();
  expect(screen.queryByRole('button', { name: /KakaoBank/ })).toBeNull();

  await press('Compare again');
  expect(currentRoute()?.name).toBe('Compare');
  expect(screen.getByLabelText('Amount (won)')).toHaveDisplayValue('10,000,000');
  expect(screen.getByLabelText('Annual income (won)')).toHaveDisplayValue('42,000,000');
  expect(screen.getByRole('radio', { name: '1 yr' })).toBeChecked();
});

it('gives the reasons and public counselling when every lender declined', async () => {
  await open(aComparison({ offers: [] }));
  expect(screen.getByText('Score below their minimum')).toBeOnTheScreen();
  await press(/Credit Counseling/);
  expect(openURL.mock.calls).toEqual([['tel:1600-5500']]);
});

it('deletes after a question, and keeps no copy on the device', async () => {
  const client = new FakeClient()
    .reply('DELETE /compare/:id', { ok: true })
    .delay('DELETE /compare/:id', 50);
  const { store, currentRoute } = await open(aComparison(), client);
  await press('Delete this comparison');
  expect(client.requests('DELETE /compare/:id')).toEqual([]);
  await press('Delete');
  expect(currentRoute()?.name).toBe('Compare');
  expect(JSON.stringify(store.getState())).not.toContain('42000000');
});
