import type { OwnScore } from '@csf/contract/credit/schemas';
import { screen } from '@testing-library/react-native';
import { FakeClient } from '@/testing/fake-client';
import { aCreditDetail, aHome, aScore, NO_PROVIDERS } from '@/testing/fixtures';
import { renderScreen } from '@/testing/render';
import { press, type } from '@/testing/steps';

const TYPED: OwnScore = {
  id: 'own',
  bureau: 'KCB',
  score: 784,
  date: '2027-01-05',
  source: 'typed',
};

async function showCredit(own: OwnScore) {
  const cause = own.source === 'typed' ? 'typed' : 'imported';
  const detail = aCreditDetail({
    latest: aScore({ score: own.score, cause, change: 12 }),
    ownScores: [own],
  });
  const client = new FakeClient()
    .reply('GET /home', aHome(NO_PROVIDERS))
    .reply('GET /credit', detail)
    .reply('POST /credit/scores', own)
    .reply('PUT /credit/scores/:id', own)
    .reply('DELETE /credit/scores/:id', { ok: true });
  return renderScreen('Credit', { client, preferences: { offering: NO_PROVIDERS } });
}

test("a typed score is shown as the member's own word, and claims nothing of a bureau", async () => {
  await showCredit(TYPED);
  expect(await screen.findByText('KCB · Jan 5, 2027 · entered by you')).toBeOnTheScreen();
  expect(screen.getByText('+12 since your last record')).toBeOnTheScreen();
  expect(
    screen.queryByText(/no impact|last check|All checks|Nothing has moved|You have no/),
  ).toBeNull();
});

test('a score is sent as it was typed, cleaned, and the form closes', async () => {
  const { client, currentRoute } = await showCredit(TYPED);
  await press('Record a score');
  await press('NICE', 'radio');
  type({ Score: '8O1' });
  await press('Save');
  expect(screen.getByText('A score is a whole number from 1 to 1,000.')).toBeOnTheScreen();

  type({ Score: ' 801점', 'Day you saw it': '27.1.4' });
  await press('Save');
  expect(client.requests('POST /credit/scores')).toMatchObject([
    { body: { bureau: 'NICE', score: 801, date: '2027-01-04' } },
  ]);
  expect(currentRoute()).toMatchObject({ name: 'Credit' });
});

test('a typed score opens filled in, and can be changed', async () => {
  const { client } = await showCredit(TYPED);
  await press(/Entered by you/);
  type({ Score: '748' });
  await press('Save');
  expect(client.requests('PUT /credit/scores/:id')).toMatchObject([
    { params: { id: 'own' }, body: { bureau: 'KCB', score: 748, date: '2027-01-05' } },
  ]);
});

test("a file's score can only be deleted, after a question", async () => {
  const { client, currentRoute } = await showCredit({ ...TYPED, source: 'app' });
  await press(/From a file/);
  expect(screen.queryByRole('button', { name: 'Save' })).toBeNull();
  await press('Delete this score');
  expect(client.requests('DELETE /credit/scores/:id')).toEqual([]);
  await press('Delete');
  expect(client.requests('DELETE /credit/scores/:id')).toHaveLength(1);
  expect(currentRoute()).toMatchObject({ name: 'Credit' });
});
