import { addMonths, seoulDay } from '@csf/contract/time/seoul';
import { button, field } from './core/steps';
import { linkAlready } from './links/steps';
import { expect, expectAccessible, screenshot, test } from './support';

const LOANS = [
  {
    kind: 'card_loan',
    institutionId: 'shinhan-card',
    principal: 7_000_000,
    outstanding: 6_200_000,
    rate: 16,
    monthsAgo: 12,
  },
  {
    institutionId: 'ok-savings-bank',
    principal: 10_000_000,
    outstanding: 8_000_000,
    rate: 13,
    monthsAgo: 18,
  },
];
const LIFE = {
  score: 720,
  annualIncome: 48_000_000,
  creditMonths: 80,
  loans: LOANS,
  cards: [{ limit: 4_000_000, usualUse: 2_400_000 }],
};
const LENDERS = { all: { mode: 'answer', delayMs: 0 }, each: { kakaobank: { rate: 5.82 } } };
const PROFILE = { income: 48_000_000, employment: 'employee', housing: 'jeonse' } as const;

async function checkedMember(demo, life = LIFE) {
  const member = await demo.newMember({
    choices: { birthDate: '1998-05-01', life, traits: { lenders: LENDERS } },
  });
  await member.call('POST /credit/refresh');
  return member;
}

async function look(page, name) {
  await expectAccessible(page);
  await screenshot(page, name);
}

const shown = (page, text) => page.getByText(text).filter({ visible: true });

test('from Home to a refinancing hand-off, with nothing typed twice', async ({
  page,
  demo,
  openAs,
}) => {
  const member = await checkedMember(demo);
  await openAs(member);
  const step = button(page, /^Refinance Shinhan Card/);
  await expect(step).toContainText(/Est\. \+\d+ to \d+ points.*Saves ₩\d+0,000 a year/);
  await expect(step).toBeInViewport({ ratio: 1 });
  await look(page, 'plan-home');

  await step.click();
  await expect(field(page, 'Amount (won)')).toHaveValue('6,200,000');
  await field(page, 'Annual income (won)').fill('4800만');
  await field(page, 'Employment type').selectOption({ label: 'Employee' });
  await field(page, 'Housing type').selectOption({ label: 'Monthly rent' });
  await button(page, 'Compare offers').click();
  await expect(shown(page, '16% → 5.82%, saves ₩630,000 a year')).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Back').click();

  await button(page, /^See all \d/).click();
  await look(page, 'plan');
  await button(page, /^Look at refinancing, Refinance OK/).click();
  await expect(field(page, 'Amount (won)')).toHaveValue('8,000,000');
  await expect(field(page, 'Annual income (won)')).toHaveValue('48,000,000');
  await look(page, 'plan-compare');
  await button(page, 'Compare offers').click();
  await expect(shown(page, '13% → 5.82%, saves ₩520,000 a year')).toBeVisible();
  await expect(shown(page, /costs ₩.* more a year/)).toHaveCount(0);
  await expect(button(page, /^Show \d+ offers that save nothing/)).toBeVisible();
  await look(page, 'plan-offers');

  await button(page, 'Change the terms').click();
  await field(page, 'Prepayment fee (%)').fill('0');
  await look(page, 'plan-terms');
  await button(page, 'Save').click();
  await expect(shown(page, '13% → 5.82%, saves ₩570,000 a year')).toBeVisible();
  await button(page, 'See this offer').click();
  const opening = page.context().waitForEvent('page');
  await button(page, 'Apply with the lender').click();
  await expect((await opening).getByRole('main')).toContainText(/카카오뱅크[^]*5\.82%/);
});

test('a first-card goal shows the distance, and each published condition with its date', async ({
  page,
  demo,
  openAs,
}) => {
  const member = await checkedMember(demo, {
    ...LIFE,
    score: 610,
    creditMonths: 10,
    loans: [],
    cards: [],
  });
  await openAs(member, '/plan');
  await button(page, /^Set a goal/).click();
  await page.getByRole('radio', { name: /A first credit card/ }).click();
  await field(page, 'Annual income (won, optional)').fill('2,400만');
  await page.getByRole('radio', { name: '3 mo' }).click();
  await look(page, 'plan-goal');
  await button(page, 'Save').click();

  await expect(shown(page, '11 points to the KCB floor')).toBeVisible();
  await expect(shown(page, 'Yours is 610')).toHaveCount(2);
  await expect(shown(page, 'As published for Apr 2025')).toHaveCount(4);
  await expect(shown(page, 'Not met')).toHaveCount(2);
  await expect(shown(page, /^About ₩2 million after loan payments/)).toBeVisible();
  await expect(shown(page, /^Meeting them all does not guarantee approval/)).toBeVisible();
  await look(page, 'plan-first-card');
  await button(page, /^Send records/).click();
  await expect(page).toHaveURL(/\/raise\?items=health_insurance/);
});

test("a linked card's step opens its target, filled in", async ({ page, demo, openAs }) => {
  const cards = [{ institutionId: 'samsung-card', limit: 4_000_000, usualUse: 3_000_000 }];
  const member = await checkedMember(demo, { ...LIFE, loans: [], cards });
  await linkAlready(demo, member, ['samsung-card']);
  await openAs(member);
  await button(page, /^Bring card use under ₩1\.2 million/).click();
  await expect(page.getByRole('dialog').getByRole('textbox')).toHaveValue('1,200,000');
  await button(page, 'Save').click();
  await expect(page.getByRole('dialog')).toBeHidden();
});

test.describe('in Korean', () => {
  test.use({ language: 'ko' });

  test('a what-if, and a step that ticks itself off beside its estimate', async ({
    page,
    demo,
    openAs,
  }) => {
    const member = await checkedMember(demo);
    await member.call('PUT /plan/goal', {
      body: { kind: 'score', score: 850, date: addMonths(seoulDay(new Date()), 5) },
    });
    await openAs(member);
    await expect(button(page, /^신한카드 장기카드대출 갈아타기/)).toContainText(/예상 \+\d+~\d+점/);
    await look(page, 'plan-home-ko');
    await button(page, /^플랜 \d단계 보기/).click();
    await expect(shown(page, '130점 남았어요')).toBeVisible();
    await look(page, 'plan-ko');
    await button(page, /^계산 근거, OK저축은행/).click();
    await expect(shown(page, /^중도상환수수료 \(가정 1\.\d\d% × 남은 기간 50%\)/)).toBeVisible();
    await look(page, 'plan-working-ko');
    await button(page, '닫기').click();

    await button(page, /^점수 시뮬레이션/).click();
    await button(page, '계산하기').click();
    await expect(shown(page, /^7\d\d~\d+점 예상$/)).toBeVisible();
    await expect(shown(page, '1년에 99만 원 절약')).toBeVisible();
    await look(page, 'plan-what-if-ko');
    await field(page, '상황').selectOption({ label: '연체하면' });
    await button(page, '계산하기').click();
    await expect(shown(page, /^예상 \d+~\d+점 하락$/)).toBeVisible();
    await look(page, 'plan-what-if-late-ko');

    const { id, institutionName, principal, startDate } = (
      await member.call('GET /loans')
    ).items.find(({ rate }) => rate === 16);
    const comparison = await member.call('POST /compare', {
      body: { purpose: 'refinance', amount: 6_200_000, loanId: id, ...PROFILE },
    });
    await page.goto(`/compare/${comparison.id}`);
    await expect(shown(page, '16% → 5.82%, 1년에 63만 원 아껴요')).toBeVisible();
    await look(page, 'plan-offers-ko');

    const loan = { institution: institutionName, principal, start_date: startDate };
    const changes = [{ kind: 'move_loan', loan, amount: 6_200_000, lender: 'bank', rate: 5.82 }];
    await demo.control(`POST /people/${member.person.phone}/changes`, { changes });
    await member.call('POST /credit/refresh');
    await page.goto('/plan');
    const outcome = shown(page, /^예상 \+\d+~\d+점 → 실제 \+57점$/);
    await outcome.scrollIntoViewIfNeeded();
    await expect(shown(page, '73점 남았어요')).toBeVisible();
    await look(page, 'plan-done-ko');

    await button(page, '목표 변경').click();
    await page.getByRole('radio', { name: /전세대출/ }).click();
    await field(page, '전세 보증금(원, 선택)').fill('1억 8천');
    await button(page, '저장하기').click();
    await shown(page, '공개된 조건').scrollIntoViewIfNeeded();
    await expect(shown(page, '내 소득만 4,800만 원')).toBeVisible();
    await look(page, 'plan-jeonse-ko');
  });
});
