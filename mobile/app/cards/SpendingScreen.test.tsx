import type { Card, CardTransaction, MonthOfCards } from '@csf/contract/cards/schemas';
import { targetProgress } from '@csf/contract/cards/spending';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { FlatList, RefreshControl } from 'react-native';
import { FakeClient } from '@/testing/fake-client';
import { JUST_SYNCED } from '@/testing/links';
import { advance, renderScreen } from '@/testing/render';

const card: Card = {
  id: 'card-1',
  linkId: 'link-1',
  linkStatus: 'active',
  institutionId: 'kakaobank',
  institutionName: '카카오뱅크',
  name: '체크카드',
  maskedNumber: '536510******1234',
  kind: 'debit',
  closed: false,
  monthlyTarget: null,
  spent: 150_000,
  progress: null,
  covered: [{ from: '2026-01-07', to: '2027-01-06' }],
  freshness: JUST_SYNCED,
};

const coffee: CardTransaction = {
  id: 'purchase-1',
  cardId: 'card-1',
  postedAt: '2027-01-04T15:10:00.000Z',
  hasTime: true,
  amount: 4500,
  originalAmount: 4500,
  status: 'approved',
  foreign: null,
  merchant: '스타벅스',
  category: 'cafe',
};

function aMonth(changes: Partial<MonthOfCards> = {}): MonthOfCards {
  return {
    items: [card],
    nextCursor: null,
    month: '2027-01',
    firstMonth: '2026-12',
    currentMonth: '2027-01',
    spent: 150_000,
    categories: [{ category: 'cafe', amount: 150_000 }],
    coverage: 'complete',
    ...changes,
  };
}

function clientWith(first: Partial<Card> = {}, items = [coffee]) {
  let current = { ...card, ...first };
  return new FakeClient()
    .handle('GET /cards', ({ query }) =>
      aMonth({ items: [current], month: query?.month ?? '2027-01' }),
    )
    .reply('GET /cards/transactions', { items, nextCursor: null })
    .handle('PATCH /cards/:id', ({ body }) => {
      const monthlyTarget = body.monthlyTarget === null ? null : Number(body.monthlyTarget);
      const progress = monthlyTarget && targetProgress(card.spent, monthlyTarget);
      current = { ...current, monthlyTarget, progress };
      return current;
    });
}

async function press(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await advance(0);
}

const bar = () => screen.queryByRole('progressbar', { name: 'Target for 체크카드' });

async function enterTarget(text: string) {
  await press(/^Set a target/);
  fireEvent.changeText(screen.getByLabelText('Monthly target'), text);
  await press('Save');
}

test('a target typed in words becomes a bar', async () => {
  const { client } = await renderScreen('Spending', { client: clientWith() });
  expect(bar()).toBeNull();
  await enterTarget('50만원');
  expect(await screen.findByText('30% of ₩500,000')).toBeOnTheScreen();
  expect(bar()).toHaveAccessibilityValue({ now: 30 });
  expect(client.requests('PATCH /cards/:id')).toEqual([
    { params: { id: 'card-1' }, body: { monthlyTarget: 500_000 } },
  ]);
});

test('a target out of range says so, keeps the text and sends nothing', async () => {
  const { client } = await renderScreen('Spending', { client: clientWith() });
  await enterTarget('1억 1원');
  expect(await screen.findByText('A target is from ₩1 to ₩100,000,000.')).toBeOnTheScreen();
  expect(screen.getByDisplayValue('1억 1원')).toBeOnTheScreen();
  expect(client.requests('PATCH /cards/:id')).toEqual([]);
});

test('a failed save is shown, and keeps the text', async () => {
  await renderScreen('Spending', { client: clientWith().refuse('PATCH /cards/:id', 'timeout') });
  await enterTarget('500000');
  expect(await screen.findAllByText(/nothing was saved/)).not.toHaveLength(0);
  expect(screen.getByDisplayValue('500000')).toBeOnTheScreen();
});

test('past the target it says by how much, and the target can be removed', async () => {
  await renderScreen('Spending', { client: clientWith({ monthlyTarget: 100_000, progress: 150 }) });
  expect(await screen.findByText('150% of ₩100,000')).toBeOnTheScreen();
  expect(screen.getByText('₩50,000 over')).toBeOnTheScreen();
  await press(/^Edit target/);
  await press('Remove the target');
  expect(await screen.findByText('Set a target')).toBeOnTheScreen();
});

test('purchases show on their Seoul day, with cancellations and dollars marked', async () => {
  const dollars = { currency: 'USD', amount: 100 };
  const client = clientWith({}, [
    { ...coffee, amount: 0, status: 'cancelled' },
    { ...coffee, id: 'abroad', merchant: null, amount: 0, originalAmount: 0, foreign: dollars },
  ]);
  await renderScreen('Spending', { client });
  expect(await screen.findByText('Jan 5')).toBeOnTheScreen();
  for (const text of ['Cancelled · was ₩4,500', 'Merchant not shared', '$100.00']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
});

test('the stepper runs from the first month to this one', async () => {
  const { client } = await renderScreen('Spending', { client: clientWith() });
  expect(await screen.findByRole('button', { name: 'Next month' })).toBeDisabled();
  await press('Previous month');
  expect(await screen.findByText('Spent in Dec')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Previous month' })).toBeDisabled();
  expect(client.requests('GET /cards/transactions').at(-1)?.query?.month).toBe('2026-12');
});

test('a history that is arriving fills in by itself, and then the asking stops', async () => {
  const client = clientWith({}, []).reply('GET /cards', aMonth({ coverage: 'fetching' }));
  await renderScreen('Spending', { client });
  expect(await screen.findByText(/still arriving/)).toBeOnTheScreen();
  client.reply('GET /cards', aMonth());
  client.reply('GET /cards/transactions', { items: [coffee], nextCursor: null });
  await advance(2500);
  expect(await screen.findByText('스타벅스')).toBeOnTheScreen();
  await advance(20_000);
  expect(client.requests('GET /cards')).toHaveLength(2);
});

test('an expired link offers to reconnect', async () => {
  const gaps = [{ kind: 'expired' as const, linkId: 'link-1', institutionId: 'kakaobank' }];
  const client = clientWith({ linkStatus: 'expired', freshness: { ...JUST_SYNCED, gaps } });
  const { currentRoute } = await renderScreen('Spending', { client });
  await press('Reconnect');
  expect(currentRoute()).toMatchObject({
    name: 'LinkConsent',
    params: { institutions: 'kakaobank' },
  });
});

test('offline, the figures stay and the target cannot be changed', async () => {
  const { goOffline } = await renderScreen('Spending', { client: clientWith() });
  await screen.findByText('스타벅스');
  goOffline();
  expect(screen.getByText(/last updated/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: /^Set a target/ })).toBeDisabled();
});

test('a member with no cards is led to link one', async () => {
  const none = aMonth({ items: [], firstMonth: '2027-01', spent: 0, categories: [] });
  const client = clientWith({}, []).reply('GET /cards', none);
  const { currentRoute } = await renderScreen('Spending', { client, language: 'ko' });
  await press('카드 연결하기');
  expect(currentRoute()?.name).toBe('LinkInstitution');
});

test('opening and pulling ask the issuer, and the total has its time', async () => {
  const freshness = { ...JUST_SYNCED, asOf: '2027-01-05T03:00:00.000Z' };
  const client = clientWith({ freshness }).reply('POST /links/sync', {
    items: [],
    nextCursor: null,
  });
  await renderScreen('Spending', { client });
  await advance(100);
  expect(await screen.findByText('Linked · as of Jan 5, 12:00')).toBeOnTheScreen();
  expect(client.requests('POST /links/sync')).toHaveLength(1);
  act(() => void screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  await advance(100);
  expect(client.requests('POST /links/sync')).toHaveLength(2);
});

test('files that end in December open there, and January is not called ₩0', async () => {
  const filed: Card = {
    ...card,
    linkId: null,
    linkStatus: null,
    covered: [{ from: '2026-12-01', to: '2026-12-20' }],
    freshness: { sources: ['file'], asOf: '2026-12-20T14:59:59.000Z', gaps: [] },
  };
  const client = clientWith({}, []).handle('GET /cards', ({ query }) => {
    const spent = query?.month ? 150_000 : 0;
    const month = query?.month ?? '2027-01';
    return aMonth({ items: [{ ...filed, spent }], month, spent, coverage: 'partial' });
  });
  await renderScreen('Spending', { client });
  expect(await screen.findByText('Spent in Dec')).toBeOnTheScreen();
  await press('Next month');
  expect(await screen.findByText('History covers Dec 1, 2026 to Dec 20, 2026')).toBeOnTheScreen();
  expect(screen.queryByText('₩0')).toBeNull();
  expect(screen.getByRole('button', { name: 'Import a newer file' })).toBeEnabled();
});

test('two cards of one name are told apart by their endings', async () => {
  const twin = { ...card, id: 'card-2', maskedNumber: '536510******9876' };
  await renderScreen('Spending', {
    client: clientWith().reply('GET /cards', aMonth({ items: [card, twin] })),
  });
  expect(await screen.findByText('KakaoBank · Debit · 9876')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Set a target, 체크카드 (1234)' })).toBeEnabled();
});

test('a card that was joined can be taken apart', async () => {
  const client = clientWith({ isJoined: true }).reply('DELETE /accounts/:id/pairing', { ok: true });
  await renderScreen('Spending', { client });
  await press('These are not one card');
  await advance(100);
  expect(client.requests('DELETE /accounts/:id/pairing')).toEqual([{ params: { id: 'card-1' } }]);
});

test('another month starts a new list, at its top', async () => {
  await renderScreen('Spending', { client: clientWith() });
  await screen.findByText('스타벅스');
  const before: unknown = screen.UNSAFE_getByType(FlatList).instance;
  await press('Previous month');
  expect(screen.UNSAFE_getByType(FlatList).instance === before).toBe(false);
});
