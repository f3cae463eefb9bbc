import type { Notice } from '@csf/contract/notices/schemas';
import { fireEvent, screen } from '@testing-library/react-native';
import { FakeClient } from '@/testing/fake-client';
import {
  aCreditDetail,
  aHome,
  aLoan,
  anOverview,
  aScore,
  NO_PROVIDERS,
  NOW,
} from '@/testing/fixtures';
import { advance, renderScreen } from '@/testing/render';
import { button, press } from '@/testing/steps';

const scored = (change: number | null = null) => aHome({ credit: anOverview(aScore({ change })) });

function withBureau() {
  const client = new FakeClient().reply('GET /home', aHome());
  return client.handle('POST /credit/refresh', () => {
    client.reply('GET /home', scored());
    return { ...aScore({ fetchedAt: NOW }), status: 'scored' };
  });
}

test('the first check shows a score, a grade and "first check"', async () => {
  await renderScreen('Home', { client: withBureau() });
  await press('Check my score');
  expect(await screen.findByLabelText('Credit score 812')).toBeOnTheScreen();
  expect(screen.getByText('Grade 4')).toBeOnTheScreen();
  expect(screen.getByText('first check')).toBeOnTheScreen();
});

test.each([
  [12, '+12 since last check'],
  [-7, '-7 since last check'],
  [0, 'No change since last check'],
])('a change of %i reads "%s"', async (change, words) => {
  await renderScreen('Home', { client: new FakeClient().reply('GET /home', scored(change)) });
  expect(await screen.findByText(words)).toBeOnTheScreen();
});

test('opening the app checks a score that is over a day old, once even if that fails', async () => {
  const credit = anOverview(aScore({ fetchedAt: '2027-01-05T02:00:00.000Z' }));
  const client = new FakeClient()
    .reply('GET /home', aHome({ credit }))
    .refuse('POST /credit/refresh', 'provider_unavailable');
  await renderScreen('Home', { client });
  await screen.findByLabelText('Credit score 812');
  await advance(5000);
  await advance(5000);
  expect(client.requests('POST /credit/refresh')).toHaveLength(1);
});

test('a bureau that did not answer says so, and never "no change"', async () => {
  const gaps = [{ kind: 'failed', linkId: null, institutionId: null } as const];
  const latest = aScore({ change: 0, freshness: { ...aScore().freshness, gaps } });
  const credit = anOverview(latest, aScore({ bureau: 'NICE', score: 871 }));
  for (const main of credit.bureaus.slice(0, 1)) main.delay = { kind: 'failed', askedAt: NOW };
  await renderScreen('Home', { client: new FakeClient().reply('GET /home', aHome({ credit })) });
  expect(await screen.findByText(/^KCB did not answer/)).toBeOnTheScreen();
  expect(screen.getByText('NICE 871')).toBeOnTheScreen();
  expect(screen.queryByText(/No change/)).toBeNull();
});

test('a check is given up at 15 seconds, and its retry carries the same key', async () => {
  const client = withBureau().delay('POST /credit/refresh', 20_000);
  await renderScreen('Home', { client });
  await press('Check my score');
  await advance(14_800);
  expect(button('Checking your score')).toBeDisabled();
  await advance(200);
  expect(screen.getByText('That took too long. Please try again.')).toBeOnTheScreen();

  client.delay('POST /credit/refresh', 0);
  await press('Check my score');
  const [first, retry] = client.idempotencyKeys('POST /credit/refresh');
  expect(first).toEqual(expect.any(String));
  expect(retry).toBe(first);
});

test("a refusal shows the server's words", async () => {
  await renderScreen('Home', {
    client: withBureau().refuse('POST /credit/refresh', 'rate_limited'),
  });
  await press('Check my score');
  expect(screen.getByText('Too many requests. Try again in a moment.')).toBeOnTheScreen();
});

test('offline, the last data stays with its time and refresh is off', async () => {
  const { goOffline } = await renderScreen('Home', {
    client: new FakeClient().reply('GET /home', scored()),
  });
  await screen.findByLabelText('Credit score 812');
  goOffline();
  expect(screen.getByText('You are offline · last updated Jan 6, 12:00')).toBeOnTheScreen();
  expect(button('Refresh')).toBeDisabled();
});

test('a failed load can be tried again', async () => {
  const client = new FakeClient().refuse('GET /home', 'service_unavailable');
  await renderScreen('Home', { client });
  client.reply('GET /home', scored());
  await press('Try again');
  expect(screen.getByLabelText('Credit score 812')).toBeOnTheScreen();
});

test('a refused session leads to Welcome', async () => {
  const { currentRoute } = await renderScreen('Home', {
    client: new FakeClient().refuse('GET /home', 'unauthenticated'),
  });
  await screen.findByRole('button', { name: 'Sign up' });
  expect(currentRoute()?.name).toBe('Welcome');
});

test('an overdue loan raises an alert that leads to what to do, in place of raising', async () => {
  const home = aHome({ overdueLoans: [aLoan({ daysPastDue: 3, overdueIsEstimate: true })] });
  const { currentRoute } = await renderScreen('Home', {
    client: new FakeClient().reply('GET /home', home),
    language: 'ko',
  });
  expect(await screen.findByText('카카오뱅크 신용대출 3일 연체 (추정)')).toBeOnTheScreen();
  expect(screen.queryByRole('button', { name: '점수 올리기' })).toBeNull();
  await press('해결 방법 보기');
  expect(currentRoute()?.name).toBe('Late');
});

test.each<[Notice['kind'], RegExp, string, object | undefined, number]>([
  ['raise_finished', /^Your credit-raising result/, 'RaiseRequest', { id: 'target' }, 1],
  ['bonus_lapsing', /^Your bonus points expire soon/, 'Raise', { renew: 'target' }, 0],
  ['bonus_lapsed', /^Your bonus points have expired/, 'Raise', { renew: 'target' }, 0],
  ['renewal_ended', /^Automatic renewal/, 'Raise', undefined, 0],
  ['link_expiring', /^The link expires soon/, 'Link', { id: 'target' }, 0],
  ['link_expired', /^The link has expired/, 'Link', { id: 'target' }, 0],
  ['inquiry_answered', /^Your inquiry/, 'Inquiry', { id: 'target' }, 1],
  ['report_published', /^Your credit report/, 'Report', { id: 'target' }, 1],
])('a %s notice opens what it is about', async (kind, words, name, params, dismissals) => {
  const notices = [{ id: 'notice', kind, targetId: 'target', date: null, createdAt: NOW }];
  const client = new FakeClient()
    .reply('GET /home', aHome({ notices }))
    .reply('DELETE /notices/:id', { ok: true });
  const { currentRoute } = await renderScreen('Home', { client });
  await press(words);
  expect([currentRoute()?.name, currentRoute()?.params]).toEqual([name, params]);
  expect(client.requests('DELETE /notices/:id')).toHaveLength(dismissals);
});

test('Home asks again while a raise is open, and stops once it ends', async () => {
  const openRaise = { id: 'raise', status: 'processing', itemCount: 2, finishedCount: 1 } as const;
  const client = new FakeClient().reply('GET /home', { ...scored(), openRaise });
  await renderScreen('Home', { client });
  await screen.findByText('first check');
  client.reply('GET /home', scored(15));
  expect(await screen.findByText('+15 since last check')).toBeOnTheScreen();
  await advance(10_000);
  expect(client.requests('GET /home')).toHaveLength(2);
});

test('with no provider and nothing known, files are asked for once', async () => {
  await renderScreen('Home', { client: new FakeClient().reply('GET /home', aHome(NO_PROVIDERS)) });
  expect(await screen.findAllByRole('button', { name: /files/ })).toHaveLength(1);
});

test('"not me" is sent with one tap, and unticking the loan takes it back', async () => {
  const holding = { id: 'loan-1', name: '신용대출', amount: 10_000_000, since: null };
  const notice = { id: 'n', kind: 'new_loan', targetId: 't', date: null, createdAt: NOW } as const;
  const client = new FakeClient()
    .reply('GET /home', aHome({ notices: [{ ...notice, holding }] }))
    .reply('GET /credit', aCreditDetail({ loans: [aLoan({ dispute: 'open' })] }))
    .reply('PUT /credit/disputes/:id', { ok: true })
    .reply('DELETE /credit/disputes/:id', { ok: true });
  await renderScreen('Home', { client });
  await press('This was not me');
  const params = { id: 'loan-1' };
  expect(client.requests('PUT /credit/disputes/:id')).toEqual([
    { params, body: { state: 'open' } },
  ]);

  client.reply('GET /credit', aCreditDetail({ loans: [aLoan()] }));
  fireEvent.press(
    await screen.findByRole('checkbox', { name: 'KakaoBank 신용대출', checked: true }),
  );
  expect(await screen.findByRole('checkbox', { checked: false })).toBeOnTheScreen();
  expect(client.requests('DELETE /credit/disputes/:id')).toEqual([{ params }]);
});

test('"not me" closes the alert of a loan that is no longer listed', async () => {
  const holding = { id: 'loan-1', name: '신용대출', amount: 10_000_000, since: null };
  const notice = { id: 'n', kind: 'new_loan', targetId: 't', date: null, createdAt: NOW } as const;
  const client = new FakeClient()
    .reply('GET /home', aHome({ notices: [{ ...notice, holding }] }))
    .reply('GET /credit', aCreditDetail())
    .refuse('PUT /credit/disputes/:id', 'not_found')
    .reply('DELETE /notices/:id', { ok: true });
  await renderScreen('Home', { client });
  await press('This was not me');
  await advance(1000);
  expect(client.requests('DELETE /notices/:id')).toEqual([{ params: { id: 'n' } }]);
});
