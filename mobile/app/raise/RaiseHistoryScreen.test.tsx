import { screen } from '@testing-library/react-native';
import { FakeClient } from '@/testing/fake-client';
import { aCountedItem, anEndedRaise, anOverview, withRaising } from '@/testing/fake-raise';
import { renderScreen } from '@/testing/render';

it('invites a first request', async () => {
  await renderScreen('RaiseHistory', { client: withRaising(new FakeClient()) });
  expect(await screen.findByText('Nothing sent yet')).toBeTruthy();
});

it('totals the points in force, and says why a lapse lowered the score', async () => {
  const lapsed = { bonus: 'lapsed', countedUntil: '2026-12-20' } as const;
  const items = [
    anEndedRaise([aCountedItem('income', { points: 2 })], { id: 'raise-2', automatic: true }),
    anEndedRaise([aCountedItem('pension', lapsed), aCountedItem('telecom', lapsed)]),
  ];
  const client = new FakeClient()
    .reply('GET /raise', { items, nextCursor: null })
    .reply('GET /raise/overview', anOverview({ pointsInForce: 2 }));
  await renderScreen('RaiseHistory', { client });

  expect(await screen.findByText('+2 points')).toBeTruthy();
  expect(screen.getByText('Jan 6, 2027 · KCB · Automatic renewal')).toBeTruthy();
  expect(
    screen.getByText(/expired after Dec 20, 2026, which took 10 points off your score/),
  ).toBeTruthy();
});

it('says that a first score ended with its bonus, and not that it fell', async () => {
  const scoreMove = { before: null, after: { score: 712, grade: 5 }, otherChange: 0 };
  const items = [anEndedRaise([aCountedItem('pension', { bonus: 'lapsed' })], { scoreMove })];
  const client = withRaising(new FakeClient()).reply('GET /raise', { items, nextCursor: null });
  await renderScreen('RaiseHistory', { client });

  expect(await screen.findByText(/A score that rests on these records alone ends/)).toBeTruthy();
});
