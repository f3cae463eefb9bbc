import { standingsOfRecorded } from '@csf/contract/raise/recorded';
import { recordedRaiseInput, type RecordedRaiseFacts } from '@csf/contract/raise/recorded-schemas';
import { screen } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { FakeClient } from '@/testing/fake-client';
import { NO_PROVIDERS } from '@/testing/fixtures';
import { renderScreen } from '@/testing/render';
import { press, type } from '@/testing/steps';

const LAPSING: RecordedRaiseFacts = {
  id: 'old',
  bureau: 'KCB',
  items: ['pension', 'telecom'],
  date: '2026-07-15',
  points: 9,
  score: null,
};

function open(...known: RecordedRaiseFacts[]) {
  const kept = new Map(known.map((raise) => [raise.id, raise]));
  const standings = () => standingsOfRecorded([...kept.values()], '2027-01-06');
  function save(id: string, body: unknown) {
    const raise = { id, ...recordedRaiseInput.parse(body) };
    kept.set(id, raise);
    return { ...raise, state: 'counted' as const, bonus: null };
  }
  const client = new FakeClient()
    .handle('GET /raise/recorded', () => ({ items: standings() }))
    .handle('POST /raise/recorded', ({ body }) => save('new', body))
    .handle('PUT /raise/recorded/:id', ({ params, body }) => save(params.id, body))
    .handle('DELETE /raise/recorded/:id', ({ params }) => {
      kept.delete(params.id);
      return { ok: true };
    });
  const offering = { ...NO_PROVIDERS, providers: ['identity' as const, 'bureau' as const] };
  return renderScreen('Raise', { client, preferences: { offering } });
}

test('without a records provider it leads to each bureau, and records the result', async () => {
  const openURL = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  const { currentRoute } = await open();
  await press(/AllCredit/);
  expect(openURL).toHaveBeenCalledWith('https://www.allcredit.co.kr');

  await press('Record a submission');
  await press('Save');
  expect(screen.getByText('Choose at least one item to send.')).toBeOnTheScreen();
  await press('National pension', 'checkbox');
  type({ 'Points gained': '+12', 'Score afterwards': '796점' });
  await press('Save');
  expect(currentRoute()?.name).toBe('Raise');
  expect(screen.getByText('NICE · +12 points · Score 796')).toBeOnTheScreen();
  expect(screen.getByText(/^Counted until about .*Jul.* 2027/)).toBeOnTheScreen();
  expect(screen.getByText(/^Entered by you/)).toBeOnTheScreen();
});

test('a bonus about to lapse is warned of, until it is recorded as submitted again', async () => {
  const { client } = await open(LAPSING);
  expect(screen.getByText('Your KCB bonus expires soon')).toBeOnTheScreen();
  await press('Record the new submission');
  await press('Save');
  expect(client.requests('POST /raise/recorded')).toMatchObject([
    { body: { bureau: 'KCB', items: ['pension', 'telecom'], date: '2027-01-06', points: null } },
  ]);
  expect(screen.queryByText('Your KCB bonus expires soon')).toBeNull();
  expect(screen.getByText('Submitted again since')).toBeOnTheScreen();
});

test('a record can be corrected, and deleted', async () => {
  const { currentRoute } = await open(LAPSING);
  await press(/KCB · \+9 points/);
  type({ 'Date counted': '20260615' });
  await press('Save');
  expect(screen.getByText('Your KCB bonus has probably expired')).toBeOnTheScreen();

  await press(/KCB · \+9 points/);
  await press('Delete this record');
  await press('Delete');
  expect(currentRoute()?.name).toBe('Raise');
  expect(screen.queryByText('Your submissions')).toBeNull();
});
