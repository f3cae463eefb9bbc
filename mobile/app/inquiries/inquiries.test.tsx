import { fireEvent, screen } from '@testing-library/react-native';
import { FakeClient } from '@/testing/fake-client';
import { NOW } from '@/testing/fixtures';
import { advance, renderScreen } from '@/testing/render';
import { aThread, onePage } from '@/testing/support';

const HOURS = { opensAt: '09:00', closesAt: '18:00', nextOpenAt: null };
const press = (name: string | RegExp) => fireEvent.press(screen.getByRole('button', { name }));

async function compose(client: FakeClient, message: string) {
  const rendered = await renderScreen('InquiryCompose', { client });
  fireEvent(screen.getByLabelText('Category'), 'valueChange', 'other');
  fireEvent.changeText(screen.getByLabelText('Your message'), message);
  return rendered;
}

test('an empty list invites a first inquiry, and says when support next opens', async () => {
  const client = new FakeClient()
    .reply('GET /inquiries', onePage())
    .reply('GET /inquiries/hours', { ...HOURS, nextOpenAt: '2027-02-10T00:00:00.000Z' });
  await renderScreen('Inquiries', { client });

  expect(await screen.findByText('No inquiries yet')).toBeOnTheScreen();
  expect(screen.getByText('Support is closed now and opens on Feb 10, 09:00.')).toBeOnTheScreen();
  expect(screen.getByText(/weekdays, 09:00–18:00/)).toBeOnTheScreen();
});

test('the text survives a send that times out, and the retry is the same request', async () => {
  const client = new FakeClient()
    .reply('POST /inquiries', aThread())
    .delay('POST /inquiries', 20_000);
  const { currentRoute } = await compose(client, 'Please help');
  press('Send');
  await advance(15_000);
  expect(screen.getByText('That took too long. Please try again.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Your message')).toHaveDisplayValue('Please help');

  client.delay('POST /inquiries', 0);
  press('Send');
  await advance(0);
  expect(currentRoute()).toMatchObject({ name: 'Inquiry', params: { id: 'inquiry-1' } });
  expect(client.requests('POST /inquiries')[1]).toEqual({
    body: { category: 'other', body: 'Please help' },
  });
  expect(new Set(client.idempotencyKeys('POST /inquiries')).size).toBe(1);
});

test('text past the limit is counted, kept and not sent', async () => {
  const { client } = await compose(new FakeClient(), '가'.repeat(2001));
  press('Send');

  expect(await screen.findByText('You can write up to 2,000 characters.')).toBeOnTheScreen();
  expect(screen.getByText('2,001 / 2,000')).toBeOnTheScreen();
  expect(client.requests('POST /inquiries')).toEqual([]);
});

test('a reply appears while the member watches the thread', async () => {
  const client = new FakeClient().reply('GET /inquiries/:id', aThread());
  await renderScreen('Inquiry', { client, params: { id: 'inquiry-1' }, language: 'ko' });
  expect(await screen.findByText('답변 대기')).toBeOnTheScreen();

  const reply = {
    id: 'reply-1',
    inquiryId: 'inquiry-1',
    agentId: null,
    body: '확인했어요',
    at: NOW,
  };
  client.reply('GET /inquiries/:id', aThread({ status: 'answered', replies: [reply] }));
  await advance(10_000);
  expect(await screen.findByText('확인했어요')).toBeOnTheScreen();
  expect(screen.getByText('답변 완료')).toBeOnTheScreen();

  const replies = [reply, { ...reply, id: 'reply-2', body: '하나 더 알려 드려요' }];
  client.reply('GET /inquiries/:id', aThread({ status: 'answered', replies }));
  await advance(10_000);
  expect(await screen.findByText('하나 더 알려 드려요')).toBeOnTheScreen();
});

test('a finished thread leads to a new inquiry', async () => {
  const client = new FakeClient().reply('GET /inquiries/:id', aThread({ status: 'closed' }));
  const { currentRoute } = await renderScreen('Inquiry', { client, params: { id: 'inquiry-1' } });
  fireEvent.press(await screen.findByRole('button', { name: 'Write a new inquiry' }));
  expect(currentRoute()).toMatchObject({ name: 'InquiryCompose' });
});

test('support closing while a member writes is shown', async () => {
  const client = new FakeClient().reply('GET /inquiries/hours', HOURS);
  await compose(client, 'Still writing');
  await screen.findByText(/weekdays, 09:00–18:00/);

  client.reply('GET /inquiries/hours', { ...HOURS, nextOpenAt: '2027-02-10T00:00:00.000Z' });
  await advance(60_000);
  expect(await screen.findByText(/Support is closed now/)).toBeOnTheScreen();
});

test('closing asks first', async () => {
  const closed = aThread({ status: 'closed' });
  const client = new FakeClient()
    .reply('GET /inquiries/:id', aThread())
    .reply('POST /inquiries/:id/close', closed);
  await renderScreen('Inquiry', { client, params: { id: 'inquiry-1' } });
  await screen.findByText('Awaiting reply');
  press('Close inquiry');
  expect(client.requests('POST /inquiries/:id/close')).toEqual([]);

  client.reply('GET /inquiries/:id', closed);
  press('Yes, close it');
  expect(await screen.findByText('Closed')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: 'Close inquiry' })).toBeNull();
});

test('what was being written is there again, until it is sent', async () => {
  const client = new FakeClient().reply('POST /inquiries', aThread());
  const { store } = await compose(client, 'Half written');
  screen.unmount();

  await renderScreen('InquiryCompose', { client, store });
  press('Send');
  await advance(100);
  expect(client.requests('POST /inquiries')).toEqual([
    { body: { category: 'other', body: 'Half written' } },
  ]);
  expect(store.getState().drafts.inquiry).toBeNull();
});
