import { button, dial, readyForOffline, scoreIsStored } from './core/steps';
import { expect, expectAccessible, screenshot, ROUTED, test } from './support';

const at812 = { choices: { life: { score: 812, frozen: true } } };

test('acceptance 1: Score lookup', async ({ page, demo, openAs }) => {
  await openAs(await demo.newMember(at812));
  await expect(button(page, /Link accounts/)).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'home-empty');

  await button(page, 'Check my score').click();
  await expect(dial(page)).toHaveAccessibleName('Credit score 812');
  await expect(page.getByText('Grade 4')).toBeVisible();
  await expect(page.getByText('first check', { exact: true })).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'home');
});

test('acceptance 2: Repeat lookup', async ({ page, demo, openAs }) => {
  const member = await demo.newMember(at812);
  await openAs(member, '/credit');
  await button(page, 'Check my score').click();
  await expect(button(page, /^Refresh in \d+ s$/)).toBeDisabled();

  await demo.control(`PUT /people/${member.person.phone}/score`, { score: 835 });
  await button(page, 'Refresh').click();
  await expect(dial(page)).toHaveAccessibleName('Credit score 835');
  await expect(page.getByText('+23 since last check')).toBeVisible();
  const { items } = await member.call('GET /credit/snapshots');
  expect(items.map(({ score }) => score)).toEqual([835, 812]);
  await expectAccessible(page);
  await screenshot(page, 'credit');

  await button(page, 'All checks').click();
  await expect(page.getByRole('dialog').getByText(/You checked/)).toHaveCount(2);
  await expectAccessible(page);
  await screenshot(page, 'checks');
});

for (const mode of ['down', 'slow'] as const) {
  test(`with the bureau ${mode}, the member is told to retry and nothing is stored`, async ({
    page,
    demo,
    openAs,
  }) => {
    const member = await demo.newMember(at812);
    await openAs(member);
    await demo.setFault('bureau', { mode });
    await button(page, 'Check my score').click();
    await expect(page.getByRole('alert')).toContainText('try again', { timeout: 30_000 });
    await screenshot(page, `bureau-${mode}`);
    expect((await member.call('GET /credit/snapshots')).items).toEqual([]);

    await demo.clearFaults();
    await button(page, 'Check my score').click();
    await expect(dial(page)).toBeVisible();
    expect((await member.call('GET /credit/snapshots')).items).toHaveLength(1);
  });
}

test('the app starts offline with its last data, and refresh waits for the connection', async ({
  page,
  context,
  demo,
  openAs,
}) => {
  const member = await demo.newMember(at812);
  await member.call('POST /credit/refresh');
  await openAs(member);
  await page.getByRole('tab', { name: 'Credit' }).click();
  await expect(page.getByRole('heading', { name: 'Score history' })).toBeVisible();
  await readyForOffline(page);
  await scoreIsStored(page, 812);

  await context.setOffline(true);
  await page.reload();
  await expect(dial(page)).toHaveAccessibleName('Credit score 812');
  await expect(page.getByText(/You are offline · last updated \w+ \d+, \d\d:\d\d/)).toBeVisible();
  await expect(button(page, 'Refresh')).toBeDisabled();
  await expectAccessible(page);
  await screenshot(page, 'offline');

  await context.setOffline(false);
  await expect(button(page, 'Refresh')).toBeEnabled();
});

test.describe(() => {
  test.use(ROUTED);

  test('one request fills Home', async ({ page, demo, openAs }) => {
    const member = await demo.newMember(at812);
    await openAs(member);
    await expect(button(page, 'Check my score')).toBeVisible();
    await member.call('POST /credit/refresh');
    await page.route(/\/api\/v1\/(?!home$)/, (route) => route.abort());
    await page.reload();
    await expect(dial(page)).toHaveAccessibleName('Credit score 812');
  });
});

test('a member with no credit file is told why, and no snapshot is stored', async ({
  page,
  demo,
  openAs,
}) => {
  const member = await demo.newMember({ choices: { life: { creditMonths: null } } });
  await openAs(member);
  await button(page, 'Check my score').click();
  await expect(page.getByText('What builds a credit file')).toBeVisible();
  expect((await member.call('GET /credit/snapshots')).items).toEqual([]);
  await expectAccessible(page);
  await screenshot(page, 'unscored');
});

test.describe('in Korean and the dark', () => {
  test.use({ language: 'ko', colorScheme: 'dark' });

  test('a fictional person is one tap away, overdue alert and all', async ({ page }) => {
    await page.goto('/');
    await expectAccessible(page);
    await button(page, /박도윤/).click();
    await expect(page.getByRole('alert')).toContainText('3일 연체');
    await expectAccessible(page);
    await screenshot(page, 'home-dark');
    await page.getByRole('tab', { name: '전체' }).click();
    await expect(button(page, /^대출 비교/)).toBeVisible();
    await expectAccessible(page);
    await screenshot(page, 'more-dark');

    await page.goto('/no-such-screen');
    await button(page, '처음으로').click();
    await expect(page.getByRole('heading', { name: '내 신용점수' })).toBeVisible();
  });
});
