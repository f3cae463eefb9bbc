import { expect, expectAccessible, screenshot, test } from './support';

test('the language and a permission outlast a reload', async ({ page, demo, openAs }) => {
  await openAs(await demo.newMember(), '/settings');
  await expect(page.getByRole('switch', { name: 'Certificate sign-in' })).toBeEnabled();
  await expectAccessible(page);
  await screenshot(page, 'settings-en');
  await page.getByRole('radio', { name: '한국어' }).click();
  await screenshot(page, 'settings-ko');
  await page.getByRole('button', { name: /권한/ }).click();
  await page.getByRole('switch', { name: '저장공간' }).click();
  await expectAccessible(page);
  await screenshot(page, 'permissions');

  await expect
    .poll(() => page.evaluate(() => localStorage.getItem('preferences')))
    .toContain('"storage":"granted"');
  await page.reload();
  await expect(page.getByRole('switch', { name: '저장공간' })).toBeChecked();
});

test('a new password ends the other sessions and keeps this one', async ({
  page,
  demo,
  openAs,
  openElsewhere,
}) => {
  const member = await demo.newMember();
  const other = await openElsewhere(member);
  await openAs(member, '/settings');
  await page.getByRole('button', { name: /Change password/ }).click();
  await page.getByLabel('Current password').fill(member.credentials.password);
  await page.getByLabel('New password', { exact: true }).fill('another long passphrase');
  await expectAccessible(page);
  await screenshot(page, 'password');
  await page.getByRole('button', { name: 'Save new password' }).click();
  await expect(page).toHaveURL('/settings');

  await other.reload();
  await expect(other).toHaveURL('/welcome');
  await page.goto('/inquiries');
  await expect(page.getByText('No inquiries yet')).toBeVisible();
});

test('after deleting the account, the same person signs up afresh', async ({
  page,
  demo,
  openAs,
}) => {
  const member = await demo.newMember();
  await member.call('POST /credit/refresh');
  await openAs(member, '/settings');
  await page.getByRole('button', { name: 'Delete account' }).click();
  await expect(page.getByText('What happens when you delete it')).toBeVisible();
  await screenshot(page, 'delete-account');
  await page.getByRole('button', { name: 'Delete account' }).click();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Erase everything' }).click();
  await expect(page).toHaveURL('/welcome');

  expect((await member.send('GET /me')).status).toBe(401);
  const again = await demo.newMember({ person: member.person });
  expect((await again.call('GET /credit')).snapshots).toEqual([]);
});
