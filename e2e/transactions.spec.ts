import { seoulDay } from '@csf/contract/time/seoul';
import { kakaobankCells } from '@csf/server/testing/statements/kakaobank';
import { workbookOf } from '@csf/server/testing/statements/write';
import { atBank, button, linkAlready, shown } from './links/steps';
import { expect, expectAccessible, screenshot, test } from './support';

const WORDS = {
  ko: {
    search: '거래 검색',
    query: '내용, 금액, 날짜',
    cafe: /^카페·간식/,
    education: '교육·도서',
    save: '저장하기',
    merchant: '이 가맹점 결제에 모두 적용돼요',
    filter: '기간·금액',
    trends: '수입·지출 흐름',
    trend: /추이$/,
    plan: '3개월 할부',
    back: '뒤로',
  },
  en: {
    search: 'Search',
    query: 'Text, amount or date',
    cafe: /^Cafés/,
    education: 'Education and books',
    save: 'Save',
    merchant: 'Your choice for this merchant',
    filter: 'Dates and amounts',
    trends: 'Trends',
    trend: /^(Trend of|Net worth trend)/,
    plan: '3 monthly instalments',
    back: 'Back',
  },
};

function todaysFileWith(merchant) {
  const lastDay = seoulDay(new Date());
  const row = [null, `${lastDay} 00:00:01`, '출금', '-5,000', '995,000', '체크카드', merchant, ''];
  const workbook = workbookOf({ 거래내역: [...kakaobankCells({ rows: 0, lastDay }), row] });
  return { fileName: 'kakaobank.xlsx', file: workbook.toString('base64') };
}

for (const [language, words] of Object.entries(WORDS)) {
  test.describe(language, () => {
    test.use({ language });

    test('a category chosen for a merchant survives a sync and an import', async ({
      page,
      demo,
      openAs,
    }) => {
      test.slow();
      async function look(name) {
        await expectAccessible(page);
        await screenshot(page, `transactions-${language}-${name}`);
      }
      const member = await demo.newMember({
        choices: { life: { loans: [{ institutionId: 'kakaobank', monthsAgo: 14 }] } },
      });
      const issuer = atBank(demo, member, 'shinhan-card');
      const merchant = '달빛서재 커피';
      const purchases = [
        { amount: 6_500, merchant },
        { amount: 1_000_000, merchant: '가상전자 성수점', instalments: 3 },
      ];
      await issuer('PUT /holdings', { cards: [{ name: '생활 카드', type: 'credit', purchases }] });
      await linkAlready(demo, member, ['shinhan-card', 'kakaobank']);

      await openAs(member, '/assets');
      await expect(button(page, words.trends)).toBeVisible();
      await look('assets');
      await button(page, words.search).click();
      await expect(button(page, /가상전자/)).toBeVisible();
      await look('search');
      await button(page, /가상전자/).click();
      await expect(shown(page, words.plan)).toBeVisible();
      await look('instalments');
      await button(page, words.back).click();
      await page.getByLabel(words.query).fill('ㄷㅂ ㅅㅈ');
      await expect(button(page, /가상전자/)).toBeHidden();
      await button(page, /달빛서재/).click();
      await button(page, words.cafe).click();
      await page.getByRole('radio', { name: words.education }).click();
      await page.getByRole('checkbox').click();
      await look('picker');
      await button(page, words.save).click();
      await expect(shown(page, words.merchant)).toBeVisible();

      await issuer('POST /purchases', { purchases: [{ amount: 7_000, merchant }] });
      await linkAlready(demo, member, ['shinhan-card']);
      await member.call('POST /imports', { body: todaysFileWith('(주)달빛서재커피') });
      await page.goto('/spending');
      const rows = button(page, /달빛서재/);
      await expect(rows).toHaveText(Array(3).fill(new RegExp(words.education)));
      await look('spending');

      await page.goto('/trends');
      await expect(page.getByRole('heading', { name: words.trend })).toBeVisible();
      await look('flows');
      await page
        .getByRole('heading', { name: words.trend })
        .evaluate((heading) => heading.scrollIntoView());
      await look('trend');
    });
  });
}
