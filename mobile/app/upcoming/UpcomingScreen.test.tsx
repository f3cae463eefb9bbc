import type { Upcoming } from '@csf/contract/upcoming/schemas';
import { fireEvent, screen } from '@testing-library/react-native';
import { FakeClient } from '@/testing/fake-client';
import { renderScreen } from '@/testing/render';

const freshness = { sources: ['file' as const], asOf: '2026-01-31T14:59:59.000Z', gaps: [] };
const account = { id: 'main', name: '생활통장', institutionId: null, maskedNumber: '****1112' };
const rent = { id: 'rent', kind: 'recurring' as const, name: '월세', institutionId: null };

function show(changes: Partial<Upcoming>): ReturnType<typeof renderScreen> {
  const paid = { date: '2027-03-26', dayOfMonth: 26, amount: 600_000, accountId: 'main' };
  const client = new FakeClient()
    .reply('PATCH /upcoming/items/:id', { ok: true })
    .reply('GET /upcoming', {
      from: '2027-03-10',
      to: '2027-04-14',
      items: [{ ...rent, ...paid, isEstimate: true, basis: 'history', isOwnTransfer: false }],
      accounts: [{ ...account, balance: 100_000, lowest: null, dailySpending: 0, freshness }],
      income: [],
      shortfalls: [],
      late: [],
      undated: [],
      dismissed: [],
      withoutBills: [],
      freshness,
      wantsTexts: false,
      ...changes,
    });
  return renderScreen('Upcoming', { client });
}

test('an old balance is said to be no ground for a projection', async () => {
  await show({});
  expect(await screen.findByText(/we cannot say whether it is enough/)).toBeOnTheScreen();
  expect(screen.queryByText(/At its lowest/)).toBeNull();
});

test('a link without bills says what a new consent adds, and leads to it', async () => {
  const { currentRoute } = await show({ withoutBills: ['shinhan-card'] });
  expect(await screen.findByText('We cannot see bills from Shinhan Card yet')).toBeOnTheScreen();
  fireEvent.press(screen.getByRole('button', { name: 'Consent again' }));
  expect(currentRoute()).toMatchObject({
    name: 'LinkConsent',
    params: { institutions: 'shinhan-card' },
  });
});
