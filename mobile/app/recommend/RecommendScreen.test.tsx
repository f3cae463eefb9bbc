import type { Recommendation } from '@csf/contract/recommend/schemas';
import { fireEvent, screen } from '@testing-library/react-native';
import { FakeClient } from '@/testing/fake-client';
import { JUST_SYNCED } from '@/testing/links';
import { advance, renderScreen } from '@/testing/render';

const ready: Recommendation = {
  status: 'ready',
  nextCursor: null,
  months: ['2026-11', '2026-12'],
  monthlySpend: [{ category: 'cafe', amount: 200_000 }],
  unnamedSpend: 0,
  coverage: 'complete',
  freshness: JUST_SYNCED,
  items: [
    {
      id: 'credit-8',
      institutionId: 'kb-kookmin-card',
      institutionName: 'KB국민카드',
      name: '아침길 카드',
      kind: 'credit',
      annualFee: 8000,
      monthlyCap: 15_000,
      monthlyBenefit: 15_000,
      capped: true,
      working: [{ category: 'cafe', monthlySpend: 200_000, rate: 10, benefit: 20_000 }],
    },
  ],
};

const replying = (changes: Partial<Recommendation>) =>
  new FakeClient().reply('GET /cards/recommend', { ...ready, ...changes });

test('a card shows its working, its annual fee and that the cap applies', async () => {
  await renderScreen('Recommend', { client: replying({}) });
  expect(await screen.findByText('Cafés ₩200,000 × 10%')).toBeOnTheScreen();
  for (const text of ['₩20,000', '₩8,000', /more than the cap/, /Nov·Dec/]) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test.each([
  ['no_cards', 'Link a card', 'LinkInstitution'],
  ['no_spending', 'Link another card', 'LinkInstitution'],
  ['no_merchant_names', 'See linked institutions', 'Assets'],
] as const)('%s offers %j', async (status, name, destination) => {
  const client = replying({ status, items: [] });
  const { currentRoute } = await renderScreen('Recommend', { client });
  fireEvent.press(await screen.findByRole('button', { name }));
  await advance(0);
  expect(currentRoute()?.name).toBe(destination);
});

test('cards appear by themselves once the history has arrived', async () => {
  const client = replying({ status: 'fetching', coverage: 'fetching', items: [] });
  await renderScreen('Recommend', { client });
  await screen.findByText('Your card history is arriving');
  await advance(2500);
  client.reply('GET /cards/recommend', ready);
  await advance(2500);
  expect(await screen.findByText('아침길 카드')).toBeOnTheScreen();
});

test('a failure can be retried', async () => {
  const client = new FakeClient().refuse('GET /cards/recommend', 'provider_unavailable');
  await renderScreen('Recommend', { client });
  const retry = await screen.findByRole('button', { name: 'Try again' });
  client.reply('GET /cards/recommend', ready);
  fireEvent.press(retry);
  expect(await screen.findByText('아침길 카드')).toBeOnTheScreen();
});
