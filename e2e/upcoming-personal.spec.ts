import { readFile } from 'node:fs/promises';
import { addBusinessDays, businessDayOnOrBefore } from '@csf/contract/time/business-days';
import { addDays, seoulDay } from '@csf/contract/time/seoul';
import { expect, screenshot, test } from './support/personal';

test('Upcoming works from typed entries, and saves a calendar', async ({ page, owner, openAs }) => {
  const today = seoulDay(new Date());
  await openAs(owner, '/upcoming');
  await expect(page.getByText('We have found no due dates')).toBeVisible();
  await screenshot(page, 'upcoming-empty');

  await owner.call('POST /accounts', {
    body: { name: 'Everyday', kind: 'deposit', balance: 180_000 },
  });
  const terms = {
    kind: 'credit',
    principal: 9_000_000,
    outstanding: 6_000_000,
    startDate: '2026-01-05',
    monthlyPayment: 500_000,
  };
  await owner.call('POST /loans', {
    body: { ...terms, name: 'Car loan', nextDueDate: addBusinessDays(today, 5) },
  });
  await page.reload();
  await page
    .getByRole('button', { name: /Car loan/ })
    .first()
    .click();
  await page.getByRole('combobox', { name: 'Paying account' }).selectOption({ label: 'Everyday' });
  await page.getByRole('button', { name: 'Save', exact: true }).click();
  await expect(page.getByText(/₩320(,000|K) short on/)).toBeVisible();
  await expect(page.getByRole('switch')).toHaveCount(0);
  await screenshot(page, 'upcoming-personal');

  const download = page.waitForEvent('download');
  await page.getByRole('button', { name: 'Save due dates as a calendar file' }).click();
  expect(await readFile(await (await download).path(), 'utf8')).toContain('SUMMARY:Car loan due');

  const missed = businessDayOnOrBefore(addDays(today, -15));
  const late = await owner.call('POST /loans', {
    body: { ...terms, name: 'Family loan', nextDueDate: missed },
  });
  await page.goto(`/upcoming/late/${late.id}`);
  await expect(page.getByText(/other lenders may have been told/)).toBeVisible();
  await screenshot(page, 'late-en');
  await page.getByRole('button', { name: 'I have paid: change the due date' }).click();
  await expect(page).toHaveURL(/loans\/entry/);
});
