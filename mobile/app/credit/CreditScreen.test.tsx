import { fireEvent, screen } from '@testing-library/react-native';
import { raiseMarkers } from '@/components/credit/raise-markers';
import { FakeClient } from '@/testing/fake-client';
import { aCreditDetail, aLoan, aScore, aSnapshot, NOW } from '@/testing/fixtures';
import { advance, renderScreen } from '@/testing/render';
import { button, press } from '@/testing/steps';

const detail = aCreditDetail({
  history: [
    { month: '2026-11', score: 790 },
    { month: '2026-12', score: 801 },
    { month: '2027-01', score: 812 },
  ],
  snapshots: [aSnapshot()],
  reasons: [{ code: 'new_loan', month: '2026-11', points: -14 }],
  loans: [aLoan({ daysPastDue: 3 })],
  cards: [
    {
      id: 'card',
      institutionId: null,
      institutionName: '신한카드',
      name: '생활 카드',
      kind: 'credit',
      limit: 5_000_000,
      used: 480_000,
      openedOn: null,
      source: 'bureau',
      maskedNumber: '',
      freshness: { sources: ['bureau'], asOf: '2027-01-06T03:00:00.000Z', gaps: [] },
    },
  ],
});

test('history, reasons, loans and cards are shown together', async () => {
  await renderScreen('Credit', { client: new FakeClient().reply('GET /credit', detail) });
  expect(
    await screen.findByLabelText('Score history: from 790 in Nov 2026 to 812 in Jan 2027'),
  ).toBeOnTheScreen();
  for (const words of [
    'KCB · as of Jan 5, 18:00',
    /no impact on your credit/,
    'Your debt grew',
    '-14',
    '₩4,000,000',
    'Overdue 3 days',
    'Limit ₩5 million',
  ]) {
    expect(screen.getByText(words)).toBeOnTheScreen();
  }
});

test('each month of the chart has its own reasons, and each bureau its own score', async () => {
  const nice = aCreditDetail({ latest: aScore({ bureau: 'NICE', score: 871, grade: 2 }) });
  const both = { ...detail, bureaus: [...detail.bureaus, ...nice.bureaus] };
  await renderScreen('Credit', { client: new FakeClient().reply('GET /credit', both) });
  await press('Next month');
  expect(screen.getByText('790 → 801')).toBeOnTheScreen();
  expect(screen.queryByText('Your debt grew')).toBeNull();

  await fireEvent.press(screen.getByRole('radio', { name: 'NICE 871' }));
  expect(screen.getByLabelText('Credit score 871')).toBeOnTheScreen();
  expect(screen.getByText('Grade 2')).toBeOnTheScreen();
});

test('a refresh counts 10 seconds down before the next', async () => {
  const client = new FakeClient()
    .reply('GET /credit', detail)
    .reply('POST /credit/refresh', { ...aScore({ fetchedAt: NOW }), status: 'scored' });
  await renderScreen('Credit', { client });
  await press('Refresh');
  await press('Refresh in 10 s');
  await advance(9000);
  expect(button('Refresh in 1 s')).toBeDisabled();
  expect(client.requests('POST /credit/refresh')).toHaveLength(1);

  await advance(1100);
  await press('Refresh');
  expect(new Set(client.idempotencyKeys('POST /credit/refresh')).size).toBe(2);
});

test('a thin file is explained, and never shown as a score of 0', async () => {
  const unscored = { reason: 'no_history', checkedAt: NOW } as const;
  await renderScreen('Credit', {
    client: new FakeClient().reply('GET /credit', aCreditDetail({ latest: null, unscored })),
  });
  expect(await screen.findByText('What builds a credit file')).toBeOnTheScreen();
  expect(screen.queryByLabelText(/^Credit score/)).toBeNull();
});

test('the list of checks follows its cursor', async () => {
  const client = new FakeClient()
    .reply('GET /credit', detail)
    .handle('GET /credit/snapshots', ({ query }) =>
      query?.cursor === 'next'
        ? { items: [aSnapshot({ id: 'older', score: 640 })], nextCursor: null }
        : { items: [aSnapshot()], nextCursor: 'next' },
    );
  await renderScreen('Credit', { client });
  await press('All checks');
  await press('Show more');
  expect(screen.getByText('640')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Show more' })).toBeNull();
});

test("a raise is marked with its gain, in its month by Seoul's clock", () => {
  const requests = [
    { pointsGained: null, finishedAt: null },
    { pointsGained: 4, finishedAt: '2027-01-05T03:00:00Z' },
    { pointsGained: 8, finishedAt: '2026-12-31T15:10:00Z' },
    { pointsGained: 0, finishedAt: '2026-11-02T03:00:00Z' },
  ];
  expect(raiseMarkers(requests)).toEqual({ '2027-01': '+12' });
});
