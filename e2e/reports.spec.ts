import { expect, expectAccessible, screenshot, test } from './support';
import { DESK } from './support/phone';

test.use({ language: 'ko' });

const life = {
  loans: [
    {
      institutionId: 'k-bank',
      principal: 10_000_000,
      outstanding: 4_000_000,
      rate: 8,
      daysPastDue: 3,
    },
  ],
  cards: [{ limit: 5_000_000, usualUse: 500_000 }],
  score: 684,
  frozen: true,
};
const NOTE = '연체만 정리하면 금방 좋아질 거예요.';
const ADDRESS = `https://help.example/${'a'.repeat(120)}`;

test('a member requests a report, an agent edits and publishes it, and the member reads it', async ({
  page,
  demo,
  openAs,
  openElsewhere,
}) => {
  const member = await demo.newMember({ choices: { life } });
  await member.call('POST /credit/refresh');
  await openAs(member, '/reports');
  await expect(page.getByText('내 신용을 상담원이 분석해 드려요')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'reports-empty');
  await page.getByRole('button', { name: '리포트 신청' }).click();
  await page.getByRole('button', { name: /신청 완료/ }).click();
  await expect(page.getByText('상담원이 리포트를 준비하고 있어요')).toBeVisible();

  const desk = await openElsewhere(await demo.agent(), '/agent', DESK);
  await desk.getByRole('radio', { name: '리포트' }).click();
  await desk
    .getByRole('button', { name: /신청 완료/ })
    .last()
    .click();
  await expect(desk.getByLabel('요인 1 이름')).toHaveValue('연체');
  await expectAccessible(desk);
  await screenshot(desk, 'agent-report');
  await desk.getByLabel('상담원 한마디 (선택)').fill(NOTE);
  await desk.getByRole('button', { name: '팁 추가' }).click();
  await desk
    .getByRole('textbox', { name: /^팁 \d+$/ })
    .last()
    .fill(ADDRESS);
  await desk.getByRole('button', { name: '초안 저장' }).click();
  await expect(page.getByRole('main').getByText('작성 중')).toBeVisible();
  await expect(page.getByText(NOTE)).toBeHidden();

  await desk.getByRole('button', { name: '발행', exact: true }).click();
  await desk.getByRole('button', { name: '발행하기' }).click();
  await expect(page.getByText(NOTE)).toBeVisible();
  await expect(page.getByText(/케이뱅크 신용대출 연체 해결하기. 3일 밀렸어요/)).toBeVisible();
  await page.getByText(ADDRESS).scrollIntoViewIfNeeded();
  const tip = await page.getByText(ADDRESS).boundingBox();
  expect(tip && tip.x + tip.width).toBeLessThan(page.viewportSize()?.width ?? 0);
  await expectAccessible(page);
  await screenshot(page, 'report');

  await page.getByRole('button', { name: '뒤로' }).click();
  await expect(page.getByRole('button', { name: '리포트 신청' })).toBeEnabled();
  await screenshot(page, 'reports');
});
