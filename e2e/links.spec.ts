import {
  agreeAtBank,
  approveInApp,
  atBank,
  button,
  chooseBankPage,
  heading,
  institution,
  linkAlready,
  liveTokens,
  look,
  netWorth,
  openBankPage,
  shown,
  signInAtBank,
  signWithFile,
  unlink,
} from './links/steps';
import { expect, screenshot, test } from './support';

const WAYS = [
  { id: 'kakaobank', name: 'KakaoBank', way: 'the certificate app', authenticate: approveInApp },
  { id: 'k-bank', name: 'K bank', way: 'a certificate file', authenticate: signWithFile },
  { id: 'toss-bank', name: 'Toss Bank', way: 'its own page', authenticate: signInAtBank },
];

for (const { id, name, way, authenticate } of WAYS) {
  test(`${name} links by ${way}, expires, reconnects and unlinks`, async ({
    page,
    demo,
    openAs,
  }) => {
    const member = await demo.newMember();
    const bank = atBank(demo, member, id);
    await bank('PUT /holdings', {
      accounts: [{ name: 'Everyday', opening: 500_000, entries: [{ amount: -4_500 }] }],
      loans: [{ name: 'Small loan', principal: 1_000_000, outstanding: 300_000 }],
      cards: [{ name: 'Debit card' }],
    });
    await openAs(member);
    await button(page, 'Link accounts').click();
    await page.getByRole('checkbox', { name: new RegExp(`^${name}`) }).click();
    await button(page, 'Link 1 institution').click();
    await authenticate(page, demo, member);

    await expect(heading(page, '1 institution linked')).toBeVisible();
    await expect(shown(page, '1 transaction')).toBeVisible();
    if (id === 'toss-bank') await agreeAtBank(await openBankPage(page, 'Link the cards too'));
    await expect(shown(page, '2 accounts · 1 card')).toBeVisible();
    await button(page, 'See my assets').click();
    await expect(netWorth(page)).toHaveText('₩195,500');
    const accountIds = async () => (await member.call('GET /accounts')).items.map((it) => it.id);
    const idsAtFirst = await accountIds();

    await bank('POST /end-consent');
    await bank('POST /entries', { entries: [{ amount: 100_000 }] });
    await button(page, 'Refresh').click();
    await expect(button(page, 'Reconnect')).toBeVisible();
    await expect(netWorth(page)).toHaveText('₩195,500');
    await look(page, `expired-${id}`);

    await button(page, 'Reconnect').click();
    await authenticate(page, demo, member);
    await expect(shown(page, '2 transactions')).toBeVisible();
    await button(page, 'See my assets').click();
    await expect(netWorth(page)).toHaveText('₩295,500');
    await expect(button(page, 'Reconnect')).toHaveCount(0);
    expect(await accountIds()).toEqual(idsAtFirst);

    await unlink(page, name);
    await expect(heading(page, 'All your money in one place')).toBeVisible();
    await expect.poll(() => liveTokens(demo, member)).toEqual([]);
  });
}

test('acceptance 11: Unlinking', async ({ page, demo, openAs }) => {
  const member = await demo.newMember();
  const hold = (id: string, name: string, opening: number) =>
    atBank(demo, member, id)('PUT /holdings', { accounts: [{ name, opening }] });
  await hold('kakaobank', 'Salary account', 700_000);
  await hold('k-bank', 'Spare account', 55_000);
  await linkAlready(demo, member, ['kakaobank', 'k-bank']);
  await openAs(member, '/assets');
  await expect(netWorth(page)).toHaveText('₩755,000');
  await expect(shown(page, 'Salary account')).toBeVisible();

  await unlink(page, 'KakaoBank');

  await expect(netWorth(page)).toHaveText('₩55,000');
  await expect(page.getByText('Salary account')).toHaveCount(0);
  await expect(shown(page, 'Spare account')).toBeVisible();
  await page.getByRole('tab', { name: 'Home' }).click();
  await expect(netWorth(page)).toHaveText('₩55,000');
});

test('one approval gives each institution its own outcome', async ({ page, demo, openAs }) => {
  const member = await demo.newMember({ consents: { mydata: false } });
  const kBank = atBank(demo, member, 'k-bank');
  await kBank('PUT /replies', { rules: [{ reply: '50008' }] });
  await openAs(member, '/link');
  await page.getByRole('checkbox', { name: /^KakaoBank/ }).click();
  await page.getByRole('checkbox', { name: /^K bank/ }).click();
  await look(page, 'choose');
  await page.getByLabel('Find an institution').fill('ㅈㅈㅇㅎ');
  await page.getByRole('checkbox', { name: /^Jeju Bank/ }).click();
  await button(page, 'Link 3 institutions').click();
  await expect(button(page, 'Agree and continue')).toBeDisabled();
  await look(page, 'consent');
  await button(page, 'Agree to MyData').click();
  await approveInApp(page, demo, member);

  await expect(heading(page, '1 institution linked')).toBeVisible();
  await expect(institution(page, 'K bank')).toContainText('under maintenance');
  await expect(institution(page, 'Jeju Bank')).toContainText('You hold no account or card here');
  await institution(page, 'Jeju Bank').scrollIntoViewIfNeeded();
  await look(page, 'outcomes');

  await kBank('PUT /replies', { rules: [] });
  await button(page, 'Try again').click();
  await expect(heading(page, '2 institutions linked')).toBeVisible();
});

test("cancelling on the bank's page leaves nothing behind", async ({ page, demo, openAs }) => {
  const member = await demo.newMember();
  await openAs(member, '/link/consent?institutions=kakaobank');
  await chooseBankPage(page);
  await look(page, 'way');
  const bankPage = await openBankPage(page, 'Sign in at the institution');
  await look(bankPage, 'bank-page');
  await button(bankPage, 'Cancel').click({ noWaitAfter: true });

  await expect(shown(page, 'Linking was cancelled. Nothing was saved.')).toBeVisible();
  await expect(button(page, 'Sign in at the institution')).toBeEnabled();
  expect((await member.call('GET /links')).items).toEqual([]);
  expect(await liveTokens(demo, member)).toEqual([]);
});

test('a bank that hangs gives a retry message and no link', async ({ page, demo, openAs }) => {
  const member = await demo.newMember();
  await atBank(demo, member, 'kakaobank')('PUT /replies', { rules: [{ reply: 'hang' }] });
  await openAs(member, '/link/consent?institutions=kakaobank');
  await approveInApp(page, demo, member);

  await expect(button(page, 'Try again')).toBeVisible({ timeout: 60_000 });
  expect((await member.call('GET /links')).items).toEqual([]);

  await page.goto('/');
  const notice = page.getByRole('button', { name: /^KakaoBank: We could not link it/ });
  await notice.scrollIntoViewIfNeeded();
  await screenshot(page, 'link-failed-notice');
  await notice.click();
  await expect(page).toHaveURL('/link/consent?institutions=kakaobank');
});

test('a refresh at a bank that hangs or fails one account never claims to be up to date', async ({
  page,
  demo,
  openAs,
}) => {
  const member = await demo.newMember();
  const bank = atBank(demo, member, 'kakaobank');
  const accounts = [
    { number: '333300000001', name: 'Everyday', opening: 100_000 },
    { number: '333300000002', name: 'Spare', opening: 7_000 },
  ];
  await bank('PUT /holdings', { accounts });
  await linkAlready(demo, member, ['kakaobank']);
  const [link] = (await member.call('GET /links')).items;
  await openAs(member, `/links/${link?.id}`);
  await expect(shown(page, '₩100,000').first()).toBeVisible();

  await bank('PUT /replies', { rules: [{ reply: 'malformed', asset: '333300000002' }] });
  await button(page, 'Refresh').click();
  await expect(shown(page, 'Spare could not be updated')).toHaveCount(2);
  await look(page, 'one-unread');

  await bank('POST /entries', { entries: [{ amount: 11_000 }] });
  await bank('PUT /replies', { rules: [{ reply: 'hang' }] });
  await button(page, 'Refresh').click();
  await expect(shown(page, /Still updating|is not answering/).first()).toBeVisible({
    timeout: 30_000,
  });
  await expect(shown(page, /up to date/i)).toHaveCount(0);
  await expect(shown(page, '₩100,000').first()).toBeVisible();
  await look(page, 'hanging');
});

test('a failing bank keeps its figures, and so does going offline', async ({
  page,
  context,
  demo,
  openAs,
}) => {
  const member = await demo.newMember();
  const bank = atBank(demo, member, 'kakaobank');
  await bank('PUT /holdings', { accounts: [{ opening: 123_400 }] });
  await linkAlready(demo, member, ['kakaobank']);
  await openAs(member, '/assets');
  await bank('PUT /replies', { rules: [{ reply: '50008' }] });
  await button(page, 'Refresh').click();

  await expect(shown(page, 'The institution is under maintenance')).toBeVisible();
  await expect(button(page, 'Reconnect')).toHaveCount(0);
  await context.setOffline(true);
  await expect(shown(page, /You are offline · last updated/).last()).toBeVisible();
  await expect(netWorth(page)).toHaveText('₩123,400');
  await expect(button(page, /^Add$/)).toBeDisabled();
  await expect(button(page, 'Refresh')).toBeDisabled();
  await look(page, 'offline');
});

test('a long history scrolls to its first row, a page at a time', async ({
  page,
  demo,
  openAs,
}) => {
  const member = await demo.newMember();
  const entries = Array.from({ length: 240 }, (_, index) => ({ amount: 1, memo: `Row ${index}` }));
  await atBank(demo, member, 'kakaobank')('PUT /holdings', { accounts: [{ entries }] });
  await linkAlready(demo, member, ['kakaobank']);
  const [account] = (await member.call('GET /accounts')).items;
  // A busy browser may never find idle time.
  await page.addInitScript(() => void (window.requestIdleCallback = () => 1));
  await openAs(member, `/accounts/${account?.id}`);
  await expect(shown(page, 'Row 239')).toBeVisible();

  await page.mouse.move(200, 600);
  await expect(async () => {
    await page.mouse.wheel(0, 3000);
    await expect(shown(page, /^Row 0$/)).toBeVisible({ timeout: 300 });
  }).toPass({ timeout: 60_000, intervals: [50] });
  await expect.poll(() => page.getByText(/^Row \d+$/).count()).toBeLessThan(240);
});

test.describe('in Korean', () => {
  test.use({ language: 'ko' });

  test('the three banks link at once, with their own products', async ({ page, demo, openAs }) => {
    const emergencyLoan = { kind: 'overdraft', name: '비상금대출', institutionId: 'kakaobank' };
    const loans = [{ ...emergencyLoan, principal: 3_000_000, outstanding: 1_200_000 }];
    const member = await demo.newMember({ choices: { life: { loans, mainBankId: 'kakaobank' } } });
    await openAs(member, '/link');
    await button(page, '모두 선택').click();
    await look(page, 'ko-1-choose');
    await button(page, '3곳 연결하기').click();
    await look(page, 'ko-2-consent');
    await approveInApp(page, demo, member);
    await expect(heading(page, '3곳을 연결했어요')).toBeVisible();
    await screenshot(page, 'links-ko-3-outcomes');
    await expect(shown(page, /내역 (대기|가져오는) 중/)).toHaveCount(0, { timeout: 60_000 });
    await button(page, '내 자산 보기').click();

    await expect(button(page, /^비상금대출.*1,200,000원/)).toHaveCount(1);
    await expect(button(page, /^플러스박스/)).toHaveCount(2);
    await expect(button(page, /^외화통장.*(\$|¥)/)).toHaveCount(1);
    await look(page, 'ko-4-assets');
    await button(page, /^26주적금/).click();
    await expect(shown(page, /26주 중 \d+주 성공/).last()).toBeVisible();
    await look(page, 'ko-5-weekly');
    await button(page, '뒤로').click();
    await expect.soft(button(page, /^26주적금/)).toBeInViewport();
    await screenshot(page, 'links-ko-6-assets-below');

    const before = (await member.call('GET /accounts')).totals?.deposit ?? 0;
    await button(page, /^모임통장/).click();
    await page.getByRole('switch', { name: '합계에서 빼기' }).click();
    await expect(page.getByRole('switch', { name: '합계에서 빼기' })).toBeChecked();
    await button(page, '이전 달').click();
    await expect(shown(page, '을지로 고깃집')).toBeVisible();
    await look(page, 'ko-7-group');
    const { items, totals } = await member.call('GET /accounts');
    expect(totals?.deposit).toBe(before - (items.find((it) => it.excluded)?.balance ?? NaN));

    await button(page, '뒤로').click();
    await button(page, /^토스뱅크.*업데이트/).click();
    await expect(shown(page, '토스뱅크 체크카드')).toBeVisible();
    await look(page, 'ko-8-link');
  });
});
