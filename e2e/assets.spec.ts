import { importSample } from '@csf/server/testing/imports';
import { button, field } from './core/steps';
import { institution, netWorth } from './links/steps';
import { expect, expectAccessible, screenshot, test } from './support/personal';

test('a typed deposit and card stand beside the files, and can be changed and deleted', async ({
  page,
  owner,
  openAs,
}) => {
  await openAs(owner, '/assets');
  await button(page, /^Add$/).click();
  await expect(button(page, /^Link an institution/)).toHaveCount(0);
  await expectAccessible(page);
  await button(page, /^Enter an account/).click();
  await field(page, 'Name').fill('Jeonse deposit');
  await page.getByLabel('Kind').selectOption('property');
  await field(page, 'Amount').fill('1억 5천');
  await expectAccessible(page);
  await screenshot(page, 'account-form');
  await button(page, 'Save').click();
  await expect(netWorth(page)).toHaveText('₩150 million');

  await button(page, /^Add$/).click();
  await button(page, /^Enter a credit card/).click();
  await page.getByLabel('Issuer').selectOption('shinhan-card');
  await field(page, 'Card name').fill('Everyday');
  await field(page, 'Limit').fill('500만');
  await field(page, 'Used').fill('1,200,000');
  await expectAccessible(page);
  await screenshot(page, 'card-form');
  await button(page, 'Save').click();
  await page.getByRole('tab', { name: 'Credit' }).click();
  await expect(button(page, /^Everyday/)).toContainText(/₩1,200,000.*Entered by you/);

  await importSample(owner, 'kakaobank.xlsx');
  await page.goto('/assets');
  await expectAccessible(page);
  await institution(page, 'KakaoBank').getByRole('button', { name: /File/ }).click();
  await expect(page.getByText(/^History covers/)).toBeVisible();
  await expect(page.getByRole('heading', { name: /day$/ }).first()).toBeVisible();
  await button(page, 'Back').click();

  await button(page, /^Jeonse deposit/).click();
  await button(page, 'Edit').click();
  await button(page, 'Delete asset').click();
  await button(page, /^Delete$/).click();
  await expect(page).toHaveURL(/\/assets$/);
  await expect(button(page, /^Jeonse deposit/)).toHaveCount(0);
});
