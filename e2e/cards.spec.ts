import { newCustomer } from '@csf/server/testing/links';
import { expect, expectAccessible, screenshot, test } from './support';

test('acceptance 4: Missing target', async ({ page, demo, openAs }) => {
  const purchases = [{ amount: 150_000, merchant: '이마트 왕십리점' }];
  const customer = await newCustomer(demo, { cards: [{ name: '생활비 카드', purchases }] });
  await customer.link();
  await openAs(customer.member, '/spending');
  const bar = page.getByRole('progressbar', { name: 'Target for 생활비 카드' });
  await expect(page.getByText('이마트 왕십리점')).toBeVisible();
  await expect(bar).toBeHidden();

  await page.getByRole('button', { name: /^Set a target/ }).click();
  await page.getByLabel('Monthly target').fill('500000');
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(bar).toHaveAttribute('aria-valuenow', '30');
  await page.reload();
  await expect(page.getByText('30% of ₩500,000')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'spending');
});

test("a debit card's spending leads to three recommended cards", async ({ page, demo, openAs }) => {
  const customer = await newCustomer(demo);
  await customer.link();
  await openAs(customer.member, '/spending');
  await page.getByRole('button', { name: 'Cards that suit my spending' }).click();
  await expect(page.getByText('Estimated monthly benefit')).toHaveCount(3);
  await expectAccessible(page);
  await screenshot(page, 'recommend');
});

test('a member with no links is told what to link', async ({ page, demo, openAs }) => {
  await openAs(await demo.newMember());
  for (const path of ['/spending', '/recommend']) {
    await page.goto(path);
    await expect(page.getByRole('button', { name: 'Link a card' })).toBeVisible();
    await expectAccessible(page);
  }
});
