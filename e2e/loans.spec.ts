import { expect, expectAccessible, screenshot, test } from './support';

test('acceptance 3: Overdue loan', async ({ page, demo, openAs }) => {
  const loans = [{ principal: 10_000_000, outstanding: 4_000_000, daysPastDue: 3 }];
  const member = await demo.newMember({ choices: { life: { loans, frozen: true } } });
  await openAs(member, '/loans');
  const check = page.getByRole('button', { name: 'Check my score' });
  await expect(check).toBeVisible();
  await expectAccessible(page);
  await check.click();

  await expect(page.getByText('60.0%')).toBeVisible();
  await expect(page.getByText('Overdue 3 days', { exact: true })).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'loans');

  await page.goto('/');
  await expect(page.getByText(/overdue/i).first()).toBeVisible();
});
