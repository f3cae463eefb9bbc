import { fireEvent, screen } from '@testing-library/react-native';
import { pickReplies } from '@/store/cache';
import * as unload from '@/services/device/unload';
import { guardSetAside, textSetAside } from '@/store/drafts';
import { FakeClient } from '@/testing/fake-client';
import { aUser, NOW } from '@/testing/fixtures';
import { advance, renderScreen } from '@/testing/render';
import { aReport, aThread, onePage } from '@/testing/support';

const user = aUser({ isAgent: true });

async function press(name: string | RegExp) {
  fireEvent.press(await screen.findByRole('button', { name }));
  await advance(0);
}

/** A server that keeps one draft and refuses a save from an older revision. */
async function openEditor() {
  const server = { draft: aReport() };
  const client = new FakeClient()
    .handle('GET /agent/reports/:id', () => server.draft)
    .reply('POST /agent/reports/:id/publish', {
      id: 'report-1',
      status: 'published',
      publishedAt: NOW,
    });
  client.handle('PUT /agent/reports/:id', ({ body }) => {
    if (body.revision !== server.draft.revision) throw client.refusal('report_changed');
    server.draft = aReport({ ...body, status: 'drafting', revision: body.revision + 1 });
    return server.draft;
  });
  const { store } = await renderScreen('AgentReport', { client, user, params: { id: 'report-1' } });
  await screen.findByLabelText('Tip 1');
  return { client, server, store };
}

test('a member who is no agent is refused, and no queue is asked for', async () => {
  const { client } = await renderScreen('AgentConsole');
  expect(screen.getByText('Only support agents can open this.')).toBeOnTheScreen();
  expect(client.requests('GET /agent/inquiries')).toEqual([]);
});

test("members' records are not stored on an agent's device", async () => {
  const client = new FakeClient()
    .reply('GET /agent/inquiries', onePage(aThread()))
    .reply('GET /agent/inquiries/:id', aThread());
  const { store } = await renderScreen('AgentConsole', { client, user });
  await press(/Why did my score fall/);
  await screen.findByLabelText('Reply');

  expect(JSON.stringify(pickReplies(store.getState().api))).not.toContain('Why did my score fall');
});

test('a reply to an inquiry that was closed meanwhile is refused, and its text stays', async () => {
  const client = new FakeClient()
    .reply('GET /agent/inquiries/:id', aThread())
    .refuse('POST /agent/inquiries/:id/replies', 'inquiry_closed');
  await renderScreen('AgentInquiry', { client, user, params: { id: 'inquiry-1' } });
  fireEvent.changeText(await screen.findByLabelText('Reply'), 'A long answer');
  client.reply('GET /agent/inquiries/:id', aThread({ status: 'closed' }));
  await press('Send reply');

  expect(await screen.findByText('The member has closed this inquiry.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Reply')).toHaveDisplayValue('A long answer');
});

test('publishing saves the edits first, and publishes that revision', async () => {
  const { client, server } = await openEditor();
  await press('Remove tip 1');
  await press('Add a tip');
  fireEvent.changeText(screen.getByLabelText('Tip 2'), 'Check again in March.');
  await press('Publish');
  await press('Yes, publish it');

  expect(server.draft.tips).toEqual(['Send your records.', 'Check again in March.']);
  expect(client.requests('POST /agent/reports/:id/publish')).toEqual([
    { params: { id: 'report-1' }, body: { revision: 1 } },
  ]);
});

test('an empty factor is pointed out and nothing is saved', async () => {
  const { client } = await openEditor();
  await press('Add a factor');
  await press('Save draft');

  expect(await screen.findAllByText('Write something here.')).toHaveLength(2);
  expect(client.requests('PUT /agent/reports/:id')).toEqual([]);
});

test("after a colleague's save, their draft is loaded and this agent's text is still there", async () => {
  const { server } = await openEditor();
  server.draft = aReport({ revision: 1, status: 'drafting', agentNote: 'Theirs' });
  fireEvent.changeText(screen.getByLabelText('Your note (optional)'), 'Mine');
  await press('Save draft');
  await press('Load the latest draft');

  expect(screen.getByLabelText('Your note (optional)')).toHaveDisplayValue('Theirs');
  expect(screen.getByText('Mine')).toBeOnTheScreen();

  fireEvent.changeText(screen.getByLabelText('Your note (optional)'), 'Both');
  await press('Save draft');
  expect(server.draft).toMatchObject({ revision: 2, agentNote: 'Both' });
});

test('a save whose reply is lost blames no colleague, and the next save builds on it', async () => {
  const { client, server } = await openEditor();
  client.handle('PUT /agent/reports/:id', ({ body }) => {
    server.draft = aReport({ ...body, status: 'drafting', revision: body.revision + 1 });
    throw client.refusal('timeout');
  });
  for (const note of ['Mine', 'Mine, and more']) {
    fireEvent.changeText(screen.getByLabelText('Your note (optional)'), note);
    await press('Save draft');
    await advance(100);
    expect(screen.queryByText(/Another agent/)).toBeNull();
  }
  expect(server.draft).toMatchObject({ revision: 2, agentNote: 'Mine, and more' });
});

test('text set aside after a conflict is there when the agent comes back', async () => {
  const { client, server, store } = await openEditor();
  server.draft = aReport({ revision: 1, status: 'drafting', agentNote: 'Theirs' });
  fireEvent.changeText(screen.getByLabelText('Your note (optional)'), 'Mine');
  await press('Save draft');
  await press('Load the latest draft');
  screen.unmount();

  await renderScreen('AgentReport', { client, store, params: { id: 'report-1' } });
  expect(await screen.findByText('Mine')).toBeOnTheScreen();
});

test('closing the page is asked about only while text is set aside', async () => {
  const { store } = await openEditor();
  const release = jest.fn();
  const ask = jest.spyOn(unload, 'askBeforeUnload').mockReturnValue(release);
  guardSetAside(store);
  store.dispatch(
    textSetAside({ id: 'other', content: { factors: [], tips: [], agentNote: 'Mine' } }),
  );
  expect([ask.mock.calls.length, release.mock.calls.length]).toEqual([1, 0]);
  store.dispatch(textSetAside({ id: 'other' }));
  expect([ask.mock.calls.length, release.mock.calls.length]).toEqual([1, 1]);
  ask.mockRestore();
});

test('a reply names the replies that were read, and its retry is the same request', async () => {
  const reply = { id: 'reply-1', inquiryId: 'inquiry-1', agentId: null, body: 'Sent', at: NOW };
  const client = new FakeClient().reply('GET /agent/inquiries/:id', aThread());
  await renderScreen('AgentInquiry', { client, user, params: { id: 'inquiry-1' } });
  fireEvent.changeText(await screen.findByLabelText('Reply'), 'An answer');
  client.reply('GET /agent/inquiries/:id', aThread({ replies: [reply] }));
  for (const code of ['timeout', 'inquiry_changed', 'timeout'] as const) {
    client.refuse('POST /agent/inquiries/:id/replies', code);
    await press('Send reply');
    await advance(100);
  }
  const sent = client.requests('POST /agent/inquiries/:id/replies');
  expect(sent.map(({ body }) => body.repliesSeen)).toEqual([0, 0, 1]);
});

test('an inquiry that arrives joins the queue on screen', async () => {
  const client = new FakeClient().reply('GET /agent/inquiries', onePage());
  await renderScreen('AgentConsole', { client, user });
  await screen.findByText('Nothing is waiting');
  client.reply('GET /agent/inquiries', onePage(aThread()));
  await advance(10_000);
  expect(await screen.findByText('Why did my score fall?')).toBeOnTheScreen();
});
