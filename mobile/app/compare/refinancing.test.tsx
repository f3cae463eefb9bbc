import { fireEvent, screen } from '@testing-library/react-native';
import { FakeClient } from '@/testing/fake-client';
import { aLoan } from '@/testing/fixtures';
import { aComparison, anOffer } from '@/testing/offers';
import { advance, renderScreen } from '@/testing/render';

const profile = { income: 48_000_000, employment: 'employee', housing: 'jeonse' } as const;
const refinancing = {
  loan: aLoan({ outstanding: 10_000_000, rate: 13 }),
  ownTerms: {},
  position: {
    outstanding: 10_000_000,
    rate: 13,
    monthsLeft: 20,
    method: null,
    feeRate: 1.2,
    isFeeAssumed: true,
    feeShare: 0.5,
  },
  obstacle: null,
  mayWaitUntil: null,
  average: { rate: 7, band: '701-800', asOf: '2026-12' },
  profile,
  comparisonId: null,
} as const;

function aClient() {
  return new FakeClient()
    .reply('GET /refinance/:id', refinancing)
    .reply('GET /compare/profile', profile)
    .reply('GET /compare', { items: [], nextCursor: null });
}

async function press(name: string) {
  fireEvent.press(screen.getByRole('button', { name }));
  await advance(100);
}

it('compares for a loan with nothing typed', async () => {
  const client = aClient().reply('POST /compare', aComparison());
  await renderScreen('Compare', { client, params: { loanId: 'loan-1' } });
  await screen.findByText(/^We assumed 1\.2%/);
  await press('Compare offers');
  expect(client.requests('POST /compare')).toEqual([
    {
      body: {
        purpose: 'refinance',
        amount: 10_000_000,
        termMonths: 24,
        loanId: 'loan-1',
        ...profile,
      },
    },
  ]);
});

it('picks the open offer that saves the most, and folds away those that save nothing', async () => {
  const offers = [
    anOffer({ id: 'gone', rate: 3, expired: true }),
    anOffer({ id: 'small', rate: 4, limit: 1_000_000, principal: 1_000_000 }),
    anOffer({ id: 'whole', rate: 7, product: '통째 대출' }),
    anOffer({ id: 'dear', rate: 12.9 }),
  ];
  const client = aClient().reply('GET /compare/:id', aComparison({ offers, loanId: 'loan-1' }));
  await renderScreen('Comparison', { client, params: { id: 'comparison-1' } });
  await screen.findByText('Saves the most');
  expect(screen.getByText('Moves only ₩1 million of it')).toBeOnTheScreen();
  expect(screen.queryByText(/more a year/)).toBeNull();
  await press('Show 1 offer that saves nothing');
  expect(screen.getByText('13% → 12.9%, costs ₩50,000 more a year')).toBeOnTheScreen();
  await press('See this offer');
  expect(screen.getByText('KakaoBank 통째 대출')).toBeOnTheScreen();
});

it('labels the average as no offer, and refuses an illegal rate beside its field', async () => {
  const client = aClient();
  await renderScreen('Refinance', { client, params: { loanId: 'loan-1' } });
  await screen.findByText('13% → 7%, saves ₩540,000 a year');
  expect(screen.getByText(/701-800 in Dec 2026\. It is not an offer/)).toBeOnTheScreen();
  fireEvent.changeText(screen.getByLabelText('New rate (% a year)'), '24');
  await press('Calculate');
  expect(screen.getByText(/The legal maximum is 20%/)).toBeOnTheScreen();
  expect(client.requests('PUT /refinance/:id')).toEqual([]);
});
