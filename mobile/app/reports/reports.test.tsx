import { fireEvent, screen } from '@testing-library/react-native';
import { FakeClient } from '@/testing/fake-client';
import { renderScreen } from '@/testing/render';
import { aReport, onePage } from '@/testing/support';

const requestButton = () => screen.getByRole('button', { name: 'Request report' });

async function openEmptyList(client: FakeClient) {
  const rendered = await renderScreen('Reports', {
    client: client.reply('GET /reports', onePage()),
  });
  await screen.findByText('Have an agent go through your credit');
  return rendered;
}

test('a request joins the list, and no second one can be made while it is open', async () => {
  const { client } = await openEmptyList(new FakeClient().reply('POST /reports', aReport()));
  client.reply('GET /reports', onePage(aReport()));
  fireEvent.press(requestButton());

  expect(await screen.findByText('Requested')).toBeOnTheScreen();
  expect(requestButton()).toBeDisabled();
});

test("a request made meanwhile on another device gets the server's words, and shows up", async () => {
  const { client } = await openEmptyList(
    new FakeClient().refuse('POST /reports', 'report_already_open'),
  );
  client.reply('GET /reports', onePage(aReport({ status: 'drafting' })));
  fireEvent.press(requestButton());

  expect(await screen.findByText(/A report is already being prepared/)).toBeOnTheScreen();
  expect(await screen.findByText('Drafting')).toBeOnTheScreen();
});

test('offline, a report cannot be requested', async () => {
  const { goOffline } = await openEmptyList(new FakeClient());
  goOffline();
  expect(requestButton()).toBeDisabled();
});

test("a published report shows its factors, its tips and the agent's note", async () => {
  const client = new FakeClient().reply(
    'GET /reports/:id',
    aReport({ status: 'published', agentNote: 'Keep going.' }),
  );
  await renderScreen('Report', { client, params: { id: 'report-1' } });

  for (const words of [
    'Score 684 · grade 6',
    'Card use',
    'Hurts',
    'Pay the bill early.',
    'Keep going.',
  ]) {
    expect(await screen.findByText(words)).toBeOnTheScreen();
  }
});
