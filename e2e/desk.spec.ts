import { button, dropSample, field } from './core/steps';
import { expect, expectAccessible, screenshot, test } from './support/personal';
import { DESK, PHONE } from './support/phone';

test.use(DESK);

test('at a desk: a dropped file, two panes, the rail and the keyboard', async ({
  page,
  owner,
  openAs,
}) => {
  const tab = (name) => page.getByRole('tab', { name });
  const titles = page.getByRole('heading', { level: 1 });
  const rail = page.getByRole('navigation');
  await openAs(owner);
  await expect(page.getByRole('tablist')).toHaveAttribute('aria-orientation', 'vertical');

  await test.step('a file dropped on Home leads to the import', async () => {
    await dropSample(page, 'kb-business.csv', 'desk-drop');
    await expect(page.getByText('22 new transactions found')).toBeVisible();
    await tab('Assets').click();
    await expect(page.getByRole('dialog')).toBeVisible();
    await page.keyboard.press('Escape');
    await button(page, 'Save').click();
    await expect(page.getByText('22 transactions imported')).toBeVisible();
  });

  await test.step('Enter saves a form', async () => {
    await tab('Assets').click();
    await button(page, 'Add').press('Enter');
    await button(page, /^Enter an account/).press('Enter');
    await field(page, 'Name').fill('Piggy bank');
    await field(page, 'Kind').selectOption('other');
    await page.getByRole('textbox', { name: /^Amount/ }).fill('5만');
    await page.keyboard.press('Enter');
    await expect(page).toHaveURL('/assets');
  });

  await test.step('an account opens beside Assets, by a tap and by its address', async () => {
    await button(page, /^Piggy bank/).click();
    await expect(titles).toHaveText(['Assets', 'Piggy bank']);
    await expect(page).toHaveURL(/\/accounts\//);
    await page.goBack();
    await expect(titles).toHaveText(['Assets']);
    await page.goForward();
    await expect(titles).toHaveText(['Assets', 'Piggy bank']);
    await page.reload();
    await expect(titles).toHaveText(['Assets', 'Piggy bank']);
    await expect(tab('Assets')).toHaveAttribute('aria-selected', 'true');
    await expectAccessible(page);
  });

  await test.step('a search outlives its rows being opened, and a resize', async () => {
    await rail.getByRole('button', { name: 'Search' }).click();
    const query = field(page, 'Text, amount or date');
    await query.fill(' ');
    const rows = page.getByRole('main').first().getByRole('button', { name: /₩/ });
    await rows.nth(0).click();
    await rows.nth(1).click();
    await expect(titles).toHaveText(['Search', 'Transaction']);
    await expect(rows.nth(1)).toHaveAttribute('aria-current', 'true');
    await screenshot(page, 'desk-search');

    await page.setViewportSize(PHONE.viewport);
    await expect(titles).toHaveText(['Transaction']);
    await expect(rail).toHaveCount(0);
    await button(page, 'Back').click();
    await expect(page).toHaveURL('/transactions');
    await page.setViewportSize(DESK.viewport);
    await expect(query).toHaveValue(' ');
  });

  await test.step('the keyboard reaches only what is shown, with a ring', async () => {
    await tab('Credit').click();
    await tab('More').press('Enter');
    await expect(titles).toHaveText(['More']);
    await rail.getByRole('button', { name: 'Settings' }).focus();
    await page.keyboard.press('Tab');
    const focused = page.locator(':focus');
    await expect(focused).toContainText('Settings');
    await expect(focused).toHaveCSS('outline-width', '2px');
  });
});

test('Back from a tab that a screen opened leads to that screen', async ({
  page,
  owner,
  openAs,
}) => {
  const title = page.getByRole('heading', { level: 1 });
  await openAs(owner, '/plan');
  await button(page, 'Open Credit').click();
  await expect(title).toHaveText('Credit');
  await expect(page).toHaveURL('/credit');
  await page.goBack();
  await expect(title).toHaveText('My credit plan');
  await expect(page).toHaveURL('/plan');
});
