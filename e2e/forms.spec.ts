import { expect, test } from './support';

test('closing the tab asks before it drops typed text', async ({ page, demo, openAs }) => {
  await openAs(await demo.newMember(), '/inquiries/new');
  const box = page.getByRole('textbox');
  await box.click();
  await box.pressSequentially('A draft');

  const asking = page.waitForEvent('dialog');
  await page.close({ runBeforeUnload: true });
  const dialog = await asking;
  expect(dialog.type()).toBe('beforeunload');
  await dialog.dismiss();
  await expect(box).toHaveValue('A draft');
});
