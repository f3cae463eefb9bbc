import type { Page } from '@playwright/test';
import { button, dial, readyForOffline, scoreIsStored } from './core/steps';
import { vaultEntry } from './core/storage';
import { linkAlready } from './links/steps';
import { expect, screenshot, ROUTED, test } from './support';

const life = { score: 760, frozen: true, loans: [{ institutionId: 'kakaobank', monthsAgo: 14 }] };
const READ_AHEAD = ['credit', 'accounts', 'loans', 'cards', 'cards/transactions'];

function readAhead(page: Page): Promise<unknown> {
  return Promise.all(
    READ_AHEAD.map((path) =>
      page.waitForEvent(
        'requestfinished',
        (sent) => new URL(sent.url()).pathname === `/api/v1/${path}`,
      ),
    ),
  );
}

test('after a reopening and a refresh, the main screens open offline, visited or not', async ({
  page,
  context,
  demo,
  openAs,
}) => {
  const member = await demo.newMember({ choices: { life } });
  await member.call('PUT /consents', { body: { mydata: true } });
  await member.call('POST /credit/refresh');
  await linkAlready(demo, member, ['kakaobank']);
  await openAs(member, '/credit');
  await expect(dial(page)).toHaveAccessibleName('Credit score 760');
  await readyForOffline(page);

  await page.goto('/');
  await expect(dial(page)).toHaveAccessibleName('Credit score 760');
  await demo.control(`PUT /people/${member.person.phone}/score`, { score: 777 });
  await expect(button(page, 'Refresh')).toBeEnabled();
  await Promise.all([readAhead(page), button(page, 'Refresh').click()]);
  await scoreIsStored(page, 777);
  for (const endpoint of ['holdings', 'loans', 'cards', 'cardTransactions']) {
    await expect
      .poll(async () => JSON.stringify(await vaultEntry(page, 'cache')))
      .toContain(`"endpointName":"${endpoint}"`);
  }
  await page.getByRole('tab', { name: 'More' }).click();
  await expect(page.getByText(member.credentials.email)).toBeVisible();
  await screenshot(page, 'more');

  await context.setOffline(true);
  for (const [path, shown] of [
    ['/credit', dial(page).and(page.getByLabel('Credit score 777'))],
    ['/assets', page.getByText('KakaoBank')],
    ['/loans', page.getByText('Repaid', { exact: true })],
    ['/spending', button(page, 'Previous month')],
  ] as const) {
    await page.goto(path);
    await expect(page.getByText(/You are offline · last updated/)).toBeVisible();
    await expect(shown.first()).toBeVisible();
    await screenshot(page, `offline-${path.slice(1)}`);
  }
});

test.describe(() => {
  test.use(ROUTED);

  test('a screen that had not arrived when the connection went says so, and opens on its return', async ({
    page,
    context,
    demo,
    openAs,
  }) => {
    const lateScript = '**/all-screens-*.js';
    await context.route(lateScript, (route) => route.abort());
    await openAs(await demo.newMember());
    await expect(button(page, 'Check my score')).toBeVisible();
    await context.setOffline(true);
    await page.getByRole('tab', { name: 'More' }).click();
    await expect(
      page.getByText(/^You went offline before the whole app had arrived/),
    ).toBeVisible();
    await screenshot(page, 'offline-too-soon');

    await context.unroute(lateScript);
    await context.setOffline(false);
    await expect(button(page, /^Settings/)).toBeVisible();
  });

  test('icons whose font had not arrived are drawn once the connection returns', async ({
    page,
    context,
    demo,
    openAs,
  }) => {
    const fontStates = () => page.evaluate(() => [...document.fonts].map(({ status }) => status));
    await context.route('**/*.ttf', (route) => route.abort());
    await openAs(await demo.newMember());
    // The other screens are asked for once the font has come or failed.
    await page.waitForFunction(() =>
      performance.getEntriesByType('resource').some(({ name }) => name.includes('all-screens')),
    );
    await context.setOffline(true);
    expect(await fontStates()).not.toContain('loaded');

    await context.unroute('**/*.ttf');
    await context.setOffline(false);
    await expect.poll(fontStates).toEqual(['loaded']);
  });
});
