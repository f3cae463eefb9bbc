import { expect, expectAccessible, screenshot, test } from './support';

test('acceptance 7: Failed vehicle valuation', async ({ demo, page, openAs }) => {
  const member = await demo.newMember();
  await openAs(member, '/valuation');
  await demo.setFault('valuation', { mode: 'down' });
  await page.getByLabel('Plate number').fill('123 가 4567');
  await page.getByRole('button', { name: 'Get an estimate' }).click();
  await expect(page.getByRole('alert')).toContainText('We could not reach the institution');
  await screenshot(page, 'valuation-down');
  await expect(page.getByText('No valuations yet')).toBeVisible();
  expect((await member.call('GET /valuations')).items).toEqual([]);
  await expectAccessible(page);

  await demo.clearFaults();
  await page.getByRole('button', { name: 'Get an estimate' }).click();
  await expect(page.getByText('123가4567', { exact: true })).toBeVisible();
  await screenshot(page, 'valuation-vehicle');
});

test.describe('in Korean', () => {
  test.use({ language: 'ko' });

  test('a home is picked from the search, valued and deleted', async ({ demo, page, openAs }) => {
    const member = await demo.newMember();
    await openAs(member, '/valuation');
    await page.getByRole('radio', { name: '부동산' }).click();
    const address = page.getByLabel('주소', { exact: true });
    await address.fill('공덕 한빛아파트');
    await address.press('Enter');
    await expect(page.getByText('조회할 집을 선택해 주세요')).toBeVisible();
    await expectAccessible(page);
    await screenshot(page, 'valuation-search-ko');

    await address.fill('마포대로 137, 101동 1203호');
    await address.press('Enter');
    await page.getByRole('button', { name: /마포대로 137/ }).click();
    await expect(page.getByText('기준일')).toBeVisible();
    await expectAccessible(page);
    await screenshot(page, 'valuation-property-ko');

    await page.getByRole('button', { name: '서울특별시 마포구 마포대로 137 삭제' }).click();
    await page.getByRole('button', { name: '삭제하기' }).click();
    await expect(page.getByText('아직 조회한 시세가 없어요')).toBeVisible();
    expect((await member.call('GET /valuations')).items).toEqual([]);
  });
});
