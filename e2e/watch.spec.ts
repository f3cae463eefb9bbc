import { addDays, seoulDay } from '@csf/contract/time/seoul';
import { textsTo } from '@csf/server/testing/texts';
import type { Locator } from '@playwright/test';
import { button, dial } from './core/steps';
import { expect, expectAccessible, screenshot, test } from './support';

const life = { score: 824, niceLead: 37, loans: [] };
const STRANGERS_LOAN = { institutionId: 'k-bank', principal: 20_000_000, monthsAgo: 0, rate: 14 };

test.describe('over days', () => {
  test.use({ ownDemo: true, language: 'ko' });

  test("a stranger's loan is found while the app is closed", async ({ page, demo, openAs }) => {
    // With no chosen score, which would hold whatever the loans.
    const member = await demo.newMember({ choices: { life: { loans: [] } } });
    await member.call('POST /credit/refresh');
    await openAs(member, '/credit');
    const watch = page.getByRole('switch', { name: '신용 변동 알림' });
    await watch.click();
    await expect(watch).toBeChecked();
    await screenshot(page, 'watch-on');
    await page.goto('about:blank');

    await demo.control(`PATCH /people/${member.person.phone}`, {
      life: { loans: [STRANGERS_LOAN] },
    });
    await demo.advanceToNoon(addDays(seoulDay(new Date()), 2));
    await expect
      .poll(() => textsTo(demo, member), { timeout: 45_000 })
      .toEqual([expect.stringContaining('새 대출')]);

    await page.goto('/');
    await expect(page.getByText('내 명의로 새 대출이 등록됐어요')).toBeInViewport();
    await expect(page.getByText(/^케이뱅크 .* 2,000만 원/)).toBeVisible();
    await expect(page.getByText(/^NICE \d+점$/)).toBeInViewport();
    await expect(button(page, /^신용점수가 바뀌었어요.*KCB \d+ → \d+/)).toBeVisible();
    await expectAccessible(page);
    await screenshot(page, 'watch-found');

    await button(page, '내가 한 게 아니에요').click();
    await expect(button(page, /^금융감독원.*1332/)).toBeVisible();
    await expect(page.getByText('여신거래 안심차단')).toBeVisible();
    await expect(page.getByRole('checkbox', { name: /^케이뱅크/ })).toBeChecked();
    await expectAccessible(page);
    await screenshot(page, 'not-me');

    await page.goto('/');
    await expect(button(page, /명의도용 신고하기/)).toBeInViewport();
    await expect(page.getByText('내 명의로 새 대출이 등록됐어요')).toHaveCount(0);
    await screenshot(page, 'not-me-home');
    await button(page, /명의도용 신고하기/).click();
    await button(page, '조치를 마쳤어요').click();
    await expect(page).toHaveURL('/');
    await page.goto('/plan');
    await expect(page.getByText(/^케이뱅크 .* 기록이 지워졌는지 확인하기/)).toBeVisible();
    await screenshot(page, 'not-me-plan');
  });
});

test('with one bureau down, the other is still shown, with any month’s reasons', async ({
  page,
  demo,
  openAs,
}) => {
  const member = await demo.newMember({ choices: { life } });
  await member.call('POST /credit/refresh');
  await demo.control(`PUT /people/${member.person.phone}/score`, { score: 836 });
  await demo.setFault('bureau', { mode: 'down', only: '"bureau":"NICE"' });
  await openAs(member);
  await button(page, 'Refresh').click();
  await expect(dial(page)).toHaveAccessibleName('Credit score 836');
  await expect(page.getByText('NICE 861', { exact: true })).toBeInViewport();
  await expect(page.getByText(/^NICE did not answer/)).toBeInViewport();
  await expectAccessible(page);
  await screenshot(page, 'one-bureau-down');

  await page.getByRole('tab', { name: 'Credit' }).click();
  await page.getByRole('radio', { name: 'NICE 861' }).click();
  await expect(dial(page)).toHaveAccessibleName('Credit score 861');
  await screenshot(page, 'credit-nice');
  await page.getByRole('img', { name: /^Score history/ }).click({ position: { x: 44, y: 100 } });
  await expect(button(page, 'Previous month')).toBeDisabled();
  await button(page, 'Next month').click();
  await expectAccessible(page);
  await screenshot(page, 'credit-month');
});

test.describe('at 320 px with text at 200%', () => {
  test.use({ language: 'ko', viewport: { width: 320, height: 640 } });

  test('the second score and its move keep within the card’s margin', async ({
    page,
    demo,
    openAs,
  }) => {
    const member = await demo.newMember({ choices: { life } });
    await member.call('POST /credit/refresh');
    await demo.control(`PUT /people/${member.person.phone}/score`, { score: 700 });
    await member.call('POST /credit/refresh');
    const browser = await page.context().newCDPSession(page);
    await browser.send('Page.setFontSizes', { fontSizes: { standard: 32 } });
    await openAs(member);
    const rightOf = (part: Locator) => part.evaluate((each) => each.getBoundingClientRect().right);
    const move = await rightOf(page.getByText(/^-\d+$/));
    expect(move).toBeLessThanOrEqual(await rightOf(button(page, '점수 올리기')));
  });
});
