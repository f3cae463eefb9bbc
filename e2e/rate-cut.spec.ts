import { seoulDay, shiftMonth } from '@csf/contract/time/seoul';
import { expect, expectAccessible, screenshot, test } from './support';

// Never a month's last day, whose own score would be the starting one.
const startDate = `${shiftMonth(seoulDay(new Date()).slice(0, 7), -14)}-10`;
const TAKEN_AT_700 = {
  creditMonths: 60,
  loans: [{ kind: 'credit', startDate }],
  pastScores: [{ monthsAgo: 15, score: 700 }],
  frozen: true,
};

test('acceptance 8: Rate-cut diagnosis', async ({ page, demo, openAs }) => {
  const member = await demo.newMember({ choices: { life: { ...TAKEN_AT_700, score: 760 } } });
  await member.call('POST /credit/refresh');
  await openAs(member, '/loans');
  await page.getByRole('button', { name: /^Check for a rate cut/ }).click();
  await expect(page.getByText(/within 10 business days/)).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('button', { name: 'Run the diagnosis' }).click();

  await expect(page.getByRole('heading', { name: 'Likely', exact: true })).toBeVisible();
  await expect(page.getByText('700 → 760')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'rate-cut');
});

test.describe('in Korean', () => {
  test.use({ language: 'ko' });

  test('a rise in income is likely from 10%', async ({ page, demo, openAs }) => {
    const member = await demo.newMember({ choices: { life: { ...TAKEN_AT_700, score: 700 } } });
    await member.call('POST /credit/refresh');
    await openAs(member, '/rate-cut');
    await page.getByRole('checkbox', { name: '소득이 늘었어요' }).click();
    for (const [rise, result] of Object.entries({ '9.9%': '가능성 있음', '10%': '가능성 높음' })) {
      await page.getByLabel('소득 증가율 (%)').fill(rise);
      await page.getByRole('button', { name: '진단하기', exact: true }).click();
      await expect(page.getByRole('heading', { name: result })).toBeVisible();
      await page.getByRole('button', { name: '다시 진단하기' }).click();
    }
    await expect(page.getByRole('button', { name: /^가능성/ })).toHaveCount(2);
    await expectAccessible(page);
  });
});
