import type { Notice } from '@csf/contract/notices/schemas';
import { screen } from '@testing-library/react-native';
import { FakeClient } from '@/testing/fake-client';
import { aHome, NOW } from '@/testing/fixtures';
import { advance, renderScreen } from '@/testing/render';
import { press } from '@/testing/steps';
import { aReport, aThread } from '@/testing/support';

function aNotice(id: string, kind: Notice['kind'] = 'inquiry_answered'): Notice {
  return { id, kind, targetId: id, date: null, createdAt: NOW };
}

test('the notices that Home has no room for are reached from it, page by page', async () => {
  const notices = ['1', '2', '3', '4', '5', '6'].map((id) => aNotice(id));
  const client = new FakeClient()
    .reply('GET /home', aHome({ notices, noticeCount: 21 }))
    .handle('GET /notices', ({ query }) =>
      query?.cursor
        ? { items: [aNotice('21', 'report_published')], nextCursor: null }
        : { items: notices, nextCursor: 'next' },
    );
  await renderScreen('Home', { client });
  await press('See all 21 notices');
  await press('Show more');
  expect(await screen.findByText('Your credit report is ready')).toBeOnTheScreen();
});

test('a notice names its bank or its bureaus', async () => {
  const notices: Notice[] = [
    { ...aNotice('1', 'link_expired'), institutionName: '케이뱅크', institutionNameEn: 'K bank' },
    { ...aNotice('2', 'bonus_lapsed'), date: '2027-01-05', bureaus: ['NICE'] },
  ];
  await renderScreen('Home', { client: new FakeClient().reply('GET /home', aHome({ notices })) });
  expect(await screen.findByText(/^K bank: The link has expired/)).toBeOnTheScreen();
  expect(screen.getByText('NICE · End date: Jan 5, 2027')).toBeOnTheScreen();
});

test('a reply that arrives while its thread is open is marked read', async () => {
  const client = new FakeClient().reply('GET /inquiries/:id', aThread());
  await renderScreen('Inquiry', { client, params: { id: 'inquiry-1' } });
  await screen.findByText('Awaiting reply');
  expect(client.requests('PUT /notices/read')).toEqual([]);

  const reply = { id: 'reply-1', inquiryId: 'inquiry-1', agentId: null, body: 'Here', at: NOW };
  client.reply('GET /inquiries/:id', aThread({ status: 'answered', replies: [reply] }));
  await advance(10_000);
  await screen.findByText('Here');
  expect(client.requests('PUT /notices/read')).toEqual([{ body: { targetId: 'inquiry-1' } }]);
});

test('a published report is marked read however it was opened', async () => {
  const report = aReport({ status: 'published', publishedAt: NOW });
  const client = new FakeClient().reply('GET /reports/:id', report);
  await renderScreen('Report', { client, params: { id: 'report-1' } });
  await screen.findByText('Card use');
  expect(client.requests('PUT /notices/read')).toEqual([{ body: { targetId: 'report-1' } }]);
});
