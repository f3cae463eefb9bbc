import { DAY_MS } from '@csf/contract/time/seoul';
import type { Page } from '@playwright/test';
import { expect, expectAccessible, screenshot, test } from './support';
import type { DemoSystem } from './support/demo';

const body = {
  purpose: 'car',
  amount: 20_000_000,
  income: 48_000_000,
  employment: 'employee',
  housing: 'jeonse',
} as const;

function borrower(demo: DemoSystem, life: object = { score: 850, loans: [] }) {
  const lenders = {
    all: { mode: 'answer', delayMs: 0, validForMs: DAY_MS },
    each: { kakaobank: { rate: 3.5 }, 'k-bank': { mode: 'down' } },
  };
  return demo.newMember({ choices: { life, traits: { lenders } } });
}

const button = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true });

test("compare, apply on the lender's page, and delete", async ({ demo, page, openAs }) => {
  const member = await borrower(demo);
  await openAs(member, '/compare');
  await page.getByLabel('Amount (won)').fill('2천만원');
  await expect(page.getByText('₩20 million')).toBeVisible();
  await page.getByLabel('Annual income (won)').fill('48,000,000');
  await page.getByLabel('Employment type').selectOption({ label: 'Employee' });
  await page.getByLabel('Housing type').selectOption({ label: 'Monthly rent' });
  await expectAccessible(page);
  await screenshot(page, 'compare-form');
  await button(page, 'Compare offers').click();

  await expect(page.getByText('63 made an offer, 0 declined and 1 did not answer')).toBeVisible();
  await expect(page.getByRole('button', { name: /Up to/ }).first()).toContainText(
    /KakaoBank.*3\.50%.*₩586,042 a month/,
  );
  await expectAccessible(page);
  await screenshot(page, 'compare-offers');
  await button(page, /^KakaoBank/).click();
  await expectAccessible(page);
  const opening = page.context().waitForEvent('page');
  await button(page, 'Apply with the lender').click();
  const lenderPage = await opening;
  await expect(lenderPage.getByRole('main')).toContainText(/카카오뱅크[^]*3\.50%/);
  await expectAccessible(lenderPage);
  await screenshot(lenderPage, 'compare-lender');
  await lenderPage.close();
  await screenshot(page, 'compare-offer');

  await button(page, 'Close').click();
  await button(page, 'Delete this comparison').click();
  await button(page, 'Delete').click();
  await expect(page).toHaveURL(/\/compare$/);
  await expect(page.getByText('Saved comparisons')).toBeHidden();
  expect((await member.call('GET /compare')).items).toEqual([]);
});

test('acceptance 5: Offline compare', async ({ demo, page, openAs }) => {
  const member = await borrower(demo);
  await member.call('POST /compare', { body });
  await openAs(member, '/compare');
  await expect(page.getByText('Saved comparisons')).toBeVisible();
  await button(page, 'Back').click();

  await page.context().setOffline(true);
  await page.getByRole('tab', { name: 'More' }).click();
  await button(page, /^Loan compar/).click();
  await expect(button(page, 'Compare offers')).toBeDisabled();
  await expect(
    page.getByRole('main').getByText(/offline · last updated \w+ \d+, \d\d:\d\d/),
  ).toBeVisible();
  await expect(button(page, /Compared \w+ \d+, \d\d:\d\d.*KakaoBank.*3\.50%/)).toBeInViewport();
  await expectAccessible(page);
  await screenshot(page, 'compare-offline');
});

test.describe('a day later', () => {
  test.use({ ownDemo: true });

  test('acceptance 12: Expired offer', async ({ demo, page, openAs }) => {
    const member = await borrower(demo);
    const { id } = await member.call('POST /compare', { body });
    await openAs(member, `/compare/${id}`);
    const rate = page.getByText('3.50%', { exact: true });
    await expect(rate).toHaveCSS('color', 'rgb(0, 85, 204)');

    await demo.advanceClock(DAY_MS);
    await page.reload();
    await expect(page.getByText('Expired').first()).toBeVisible();
    await expect(rate).toHaveCSS('color', 'rgb(98, 98, 119)');
    await expect(button(page, /^KakaoBank/)).toHaveCount(0);
    await expectAccessible(page);
    await screenshot(page, 'compare-expired');

    await button(page, 'Compare again').first().click();
    await expect(page.getByLabel('Amount (won)')).toHaveValue('20,000,000');
    await expect(page.getByLabel('Purpose')).toHaveValue('car');
    await expect(page.getByText('No impact on your credit')).toBeInViewport();
    await button(page, 'Compare offers').click();
    await expect(button(page, /^KakaoBank/)).toBeVisible();
  });
});

test.describe('in Korean', () => {
  test.use({ language: 'ko' });

  test('a member whom all decline is told why, and where to get help', async ({
    demo,
    page,
    openAs,
  }) => {
    await openAs(await borrower(demo, { loans: [{ daysPastDue: 3 }] }), '/compare');
    await page.getByLabel('필요한 금액(원)').fill('500만원');
    await page.getByLabel('연 소득(원)').fill('3500');
    await button(page, '내 조건 비교하기').click();
    await expect(page.getByText('연 소득은 10만 원부터')).toBeVisible();
    await screenshot(page, 'compare-errors-ko');

    await page.getByLabel('연 소득(원)').fill('3500만');
    await page.getByLabel('직업 형태').selectOption({ label: '개인사업자' });
    await page.getByLabel('주거 형태').selectOption({ label: '월세' });
    await button(page, '내 조건 비교하기').click();
    await expect(page.getByText('연체 중인 대출이 있음')).toBeVisible();
    await expect(button(page, /서민금융진흥원.*1397/)).toBeVisible();
    await expectAccessible(page);
    await screenshot(page, 'compare-declined-ko');
  });
});
