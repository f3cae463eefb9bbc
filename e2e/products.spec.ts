import { expect, expectAccessible, screenshot, test } from './support';

test('products are searched, filtered and matched to the score', async ({ demo, page, openAs }) => {
  const member = await demo.newMember({
    choices: { birthDate: '1980-05-05', life: { score: 900 } },
  });
  await member.call('POST /credit/refresh');
  await openAs(member, '/products');
  await expect(page.getByText('104 found')).toBeVisible();
  await expect(page.getByRole('button', { name: /after tax.*Demo data/ }).first()).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'products-deposits');

  await page.getByRole('button', { name: 'Filter' }).click();
  await page.getByLabel('Amount to deposit (won)').fill('1억 2천');
  await page.getByLabel('Kind of institution').selectOption({ label: 'Savings banks' });
  await expectAccessible(page);
  await screenshot(page, 'products-filter');
  await page.getByRole('button', { name: 'Apply' }).click();
  await expect(page.getByText('79 found')).toBeVisible();

  await page.getByRole('radio', { name: 'Loans' }).click();
  await page.getByLabel('Institution or product').fill('kakao');
  await expect(page.getByText('2 found')).toBeVisible();
  await expect(page.getByText('scores of 801 to 900; yours is 900')).toBeVisible();
  await expect(page.getByRole('button', { name: /KakaoBank.*your score band/ })).toHaveCount(2);
  await expectAccessible(page);
  await screenshot(page, 'products-loans');
});

test.describe('in Korean', () => {
  test.use({ language: 'ko' });

  test('a young member with no score sees youth plans and average loan rates', async ({
    demo,
    page,
    openAs,
  }) => {
    await openAs(await demo.newMember({ choices: { birthDate: '2005-05-05' } }), '/products');
    await page.getByRole('radio', { name: '적금' }).click();
    const youthPlan = page.getByRole('button', { name: /청년 첫걸음적금/ }).first();
    await expect(youthPlan).toBeVisible();
    await screenshot(page, 'products-savings-ko');
    await youthPlan.click();
    await expect(page.getByText('만 19세~만 34세 실명의 개인')).toBeVisible();
    await expectAccessible(page);
    await screenshot(page, 'products-detail-ko');

    await page.getByRole('button', { name: '닫기' }).click();
    await page.getByRole('radio', { name: '대출' }).click();
    await expect(page.getByText('신용점수가 없어 전체 평균 금리를 보여 드려요')).toBeVisible();
    await screenshot(page, 'products-loans-ko');
  });
});
