import { button, dial, field } from './core/steps';
import { expect, expectAccessible, screenshot, test } from './support/personal';

test('with no provider, a typed score and a typed loan are kept, used, changed and deleted', async ({
  page,
  owner,
  openAs,
}) => {
  await owner.call('POST /credit/scores', {
    body: { bureau: 'KCB', score: 720, date: '2025-03-01' },
  });
  await openAs(owner, '/credit');
  await button(page, 'Record a score').click();
  await field(page, 'Score').fill('784');
  await expectAccessible(page);
  await screenshot(page, 'record-score');
  await button(page, 'Save').click();
  await expect(dial(page)).toHaveAccessibleName('Credit score 784');
  await expect(page.getByText('+64 since your last record')).toBeVisible();
  await expect(page.getByText(/no impact/i)).toHaveCount(0);

  await button(page, 'Add a loan').click();
  await field(page, 'Name').fill('Car loan');
  await field(page, 'Borrowed').fill('1,500만');
  await field(page, 'Left to repay').fill('6,000,000');
  await field(page, 'Yearly rate (%)').fill('5.4');
  await field(page, 'Start date').fill('20990310');
  await button(page, 'Save').click();
  await expect(page.getByText('That date is in the future.')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'loan-form');
  await field(page, 'Start date').fill('25.3.10');
  await button(page, 'Save').click();

  await button(page, 'Manage').click();
  await expect(page.getByText('60.0%')).toBeVisible();
  await expect(
    page
      .getByText(/^Entered by you · as of/)
      .filter({ visible: true })
      .last(),
  ).toBeVisible();
  await screenshot(page, 'typed-loan');
  await button(page, /^Check for a rate cut/).click();
  await button(page, 'Run the diagnosis').click();
  await expect(page.getByText(/720.*784/).first()).toBeVisible();

  await page.goto('/loans');
  await button(page, /^Edit/).click();
  await field(page, 'Left to repay').fill('300만');
  await button(page, 'Save').click();
  await expect(page.getByText('80.0%')).toBeVisible();

  await button(page, /^Edit/).click();
  await button(page, 'Delete this loan').click();
  await button(page, 'Delete').click();
  await expect(page.getByText('No loans added yet', { exact: true })).toBeVisible();
});
