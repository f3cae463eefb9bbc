import { addMonths, seoulDay } from '@csf/contract/time/seoul';
import { button, field } from './core/steps';
import { expect, expectAccessible, screenshot, test } from './support/personal';

test('with no provider, a typed score and loans give a plan in directions and won', async ({
  page,
  owner,
  openAs,
}) => {
  const today = seoulDay(new Date());
  const loan = { principal: '700만', outstanding: '620만', startDate: addMonths(today, -12) };
  await owner.call('POST /credit/scores', { body: { bureau: 'KCB', score: 720, date: today } });
  await owner.call('POST /loans', {
    body: { ...loan, name: '카드론', kind: 'card_loan', rate: 16 },
  });
  await owner.call('POST /loans', {
    body: { ...loan, name: '저축은행 대출', kind: 'credit', rate: 13 },
  });
  await openAs(owner);
  await expect(button(page, /^Refinance 카드론/)).toContainText('Helps your score');

  await button(page, 'See all 3').click();
  await expect(
    page.getByText('Moving pays at 15.99% or less, and each point of rate saves ₩62,000 a year'),
  ).toBeVisible();
  await expect(page.getByText(/^Est\./)).toHaveCount(0);
  await expectAccessible(page);
  await screenshot(page, 'plan-personal');

  await button(page, 'Look at refinancing, Refinance 카드론').click();
  await field(page, 'New rate (% a year)').fill('5.82%');
  await button(page, 'Calculate').click();
  await expect(page.getByText('16% → 5.82%, saves ₩630,000 a year')).toBeVisible();
  await expectAccessible(page);
  await screenshot(page, 'plan-personal-offer');

  await button(page, 'Back').click();
  await expect(page.getByText('16% → 5.82%. That is the rate you entered.')).toBeVisible();
  await button(page, /^Send records/).click();
  await expect(page).toHaveURL(/\/raise/);
});
