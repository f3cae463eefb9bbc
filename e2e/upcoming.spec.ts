import { addBusinessDays } from '@csf/contract/time/business-days';
import { addDays, addMonths, weekday } from '@csf/contract/time/seoul';
import { Customer } from '@csf/server/testing/links';
import { until } from '@csf/server/testing/whole/until';
import { expect, expectAccessible, screenshot, test } from './support';

const NUMBER = '3333000011112';

/** The second Tuesday of November next year: no holiday or month's end is near it. */
function plainDay(): string {
  let day = `${new Date().getFullYear() + 1}-11-08`;
  while (weekday(day) !== 2) day = addDays(day, 1);
  return day;
}
const TODAY = plainDay();

test.use({ ownDemo: true });
test.beforeEach(({ demo }) => demo.advanceToNoon(TODAY));

async function link(customer: Customer): Promise<void> {
  await customer.link();
  await until(
    () => customer.detail(),
    ({ syncing }) => !syncing,
  );
}

/** In each of the last three months, on the day that next comes this many days from now. */
function monthly(memo: string, amount: number, inDays: number): object[] {
  const next = addDays(TODAY, inDays);
  return [-3, -2, -1].map((months) => ({
    memo,
    amount,
    at: `${addMonths(next, months)}T10:00:00+09:00`,
  }));
}

const WORDS = {
  ko: {
    short: /에 32만 원 부족해요/,
    open: '나갈 돈 보기',
    moved: '입금했다면 다시 확인하기',
    amount: '금액',
    save: '저장하기',
    rent: '650,000원',
  },
  en: {
    short: /₩320(,000|K) short on/,
    open: 'See what is due',
    moved: 'I have moved it: check again',
    amount: 'Amount',
    save: 'Save',
    rent: '₩650,000',
  },
};

for (const language of ['ko', 'en'] as const) {
  test.describe(language, () => {
    test.use({ language });

    test('a shortfall is warned of, and then covered', async ({ page, demo, openAs }) => {
      const words = WORDS[language];
      const member = await demo.newMember();
      const [bank, issuer] = [
        new Customer(demo, member),
        new Customer(demo, member, 'shinhan-card'),
      ];
      const nextDueOn = addBusinessDays(TODAY, 2);
      const once = {
        memo: '이사 비용',
        amount: -5_400_000,
        at: `${addDays(TODAY, -2)}T10:00:00+09:00`,
      };
      const entries = [
        ...monthly('한빛상사 급여', 2_400_000, 12),
        ...monthly('월세', -600_000, 14),
        once,
      ];
      const paidFrom = { institutionId: 'kakaobank', number: NUMBER };
      await bank.bank('PUT /holdings', {
        accounts: [
          { number: NUMBER, opening: 680_000, entries },
          { name: '세이프박스', opening: 2_000_000 },
        ],
        loans: [
          {
            principal: 24_000_000,
            outstanding: 12_000_000,
            rate: 0,
            nextDueOn,
            maturesOn: addMonths(nextDueOn, 11),
            paidFrom,
          },
        ],
      });
      await issuer.bank('PUT /holdings', {
        cards: [{ type: 'credit', name: '생활 카드', purchases: monthly('', 210_000, 3) }],
      });
      await link(bank);
      await link(issuer);

      await openAs(member, '/');
      await expect(page.getByText(words.short)).toBeVisible();
      await expect(page.getByText(/세이프박스/)).toBeVisible();
      await screenshot(page, `shortfall-home-${language}`);
      await page.getByRole('button', { name: words.open }).click();
      await expect(page.getByRole('button', { name: words.moved })).toBeVisible();
      await expectAccessible(page);
      await screenshot(page, `upcoming-${language}`);

      await page.getByRole('button', { name: /월세/ }).first().click();
      await page.getByLabel(words.amount, { exact: true }).fill('65만');
      await screenshot(page, `upcoming-item-${language}`);
      await page.getByRole('button', { name: words.save, exact: true }).click();
      await expect(page.getByText(words.rent).first()).toBeVisible();
      if (language === 'en') return;

      await bank.bank('POST /entries', { entries: [{ amount: 320_000, memo: '세이프박스' }] });
      await demo.advanceClock(61_000);
      await page.getByRole('button', { name: words.moved }).click();
      await expect(page.getByRole('button', { name: words.moved })).toBeHidden();
      await page.getByRole('switch').scrollIntoViewIfNeeded();
      await screenshot(page, 'upcoming-covered-ko');
      await page.goBack();
      await expect(page.getByText(words.short)).toBeHidden();
    });
  });
}

test.describe('a late loan', () => {
  test.use({ language: 'ko' });

  test('is told differently on days 1, 4 and 32', async ({ page, demo, openAs }) => {
    const due = addDays(TODAY, -1);
    const loans = [
      {
        institutionId: 'kakaobank',
        principal: 12_000_000,
        startDate: addMonths(due, -6),
        daysPastDue: 1,
      },
    ];
    const member = await demo.newMember({ choices: { life: { loans, mainBankId: 'kakaobank' } } });
    await link(new Customer(demo, member));
    const shown = (text: string | RegExp) => page.getByText(text).filter({ visible: true });

    await openAs(member, '/');
    await expect(page.getByRole('alert')).toContainText('다른 금융사에 알려지지 않아요');
    await screenshot(page, 'late-home');
    await page.getByRole('button', { name: '해결 방법 보기' }).click();
    await expect(shown('1영업일 (1일)')).toBeVisible();
    await expect(shown('낼 수 있는 계좌')).toBeVisible();
    await expect(page.getByRole('button', { name: /금리|대출 비교/ })).toHaveCount(0);
    await expectAccessible(page);
    await screenshot(page, 'late-day-1');

    await demo.advanceToNoon(addBusinessDays(due, 4));
    await page.reload();
    await expect(shown(/오늘 꼭 내 주세요/)).toBeVisible();
    await expect(shown('신속채무조정')).toBeVisible();
    await screenshot(page, 'late-day-4');

    await demo.advanceToNoon(addDays(due, 32));
    await member.call('POST /links/sync');
    await until(
      () => member.call('GET /links'),
      ({ items }) => !items[0]?.syncing,
    );
    await page.reload();
    await expect(shown('사전채무조정')).toBeVisible();
    await expect(shown('밀린 금액 (2회분, 예상)')).toBeVisible();
    await expect(page.getByRole('button', { name: /1600-5500/ })).toBeVisible();
    await screenshot(page, 'late-day-32');
  });
});
