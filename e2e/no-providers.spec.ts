import { addDays, addMonths, seoulDay } from '@csf/contract/time/seoul';
import { readSample } from '@csf/server/testing/statements/samples';
import { TYPED_LOAN, TYPED_SCORE } from '@csf/server/testing/whole/full-member';
import { button, field } from './core/steps';
import { expect, expectAccessible, screenshot, test } from './support/personal';

const WORDS = {
  ko: {
    loading: '불러오는 중',
    trouble:
      /여기서는 쓸 수 없는 기능이에요|페이지를 찾을 수 없어요|불러오지 못했어요|열 수 없어요|데모/,
    notPressed: /^(뒤로|로그아웃|한국어|English|기기 설정)|\.(co|or)\.kr|(112|1332)\D*$/,
    back: '뒤로',
    notOffered: '여기서는 쓸 수 없는 기능이에요',
    start: '처음으로',
    record: '제출 결과 기록하기',
    pension: '국민연금',
    date: '반영된 날',
    points: '오른 점수',
    score: '반영 후 신용점수',
    save: '저장하기',
    notice: /^가점이 곧 만료돼요/,
    warning: 'NICE 가점이 곧 만료돼요',
  },
  en: {
    loading: 'Loading',
    trouble: /not offered here|no screen at this address|did not load|cannot be opened|Demo/i,
    notPressed: /^(Back|Sign out|한국어|English|Device)|\.(co|or)\.kr|(112|1332)\D*$/,
    back: 'Back',
    notOffered: 'This is not offered here',
    start: 'Go to the start',
    record: 'Record a submission',
    pension: 'National pension',
    date: 'Date counted',
    points: 'Points gained',
    score: 'Score afterwards',
    save: 'Save',
    notice: /^Your bonus points expire soon/,
    warning: 'Your NICE bonus expires soon',
  },
};

const TABS = ['/', '/credit', '/assets', '/more'];
// Past these, a screen has only more rows of one list.
const BUTTONS_PRESSED = 12;

/** One record of a kind is enough. */
const screenOf = (path) => path.replace(/[\da-f]{8}-.*/, ':id');

async function addOwnMoney(owner) {
  const { fileName, bytes, password } = readSample('kakaobank-plain.xlsx');
  await owner.call('POST /imports', {
    body: { fileName, password: password ?? undefined, file: bytes.toString('base64') },
  });
  await owner.call('POST /loans', { body: TYPED_LOAN });
  await owner.call('POST /credit/scores', { body: TYPED_SCORE });
}

// The walk opens screens far faster than a person can.
test.use({ personalSettings: { MEMBER_REQUESTS_PER_MINUTE: '100000' } });

for (const [language, words] of Object.entries(WORDS)) {
  test.describe(language, () => {
    test.use({ language });

    test('with no providers, every screen that a tap reaches works and leads on', async ({
      page,
      owner,
      openAs,
    }) => {
      test.slow();
      const refusals = [];
      page.on('response', (reply) => {
        if (reply.status() === 409 || reply.status() >= 500) refusals.push(reply.url());
      });
      const main = page.getByRole('main');
      const heading = main.getByRole('heading', { level: 1 });
      const nextFrame = () => page.evaluate(() => new Promise(requestAnimationFrame));
      const here = () => new URL(page.url()).pathname;
      const waysOn = main
        .getByRole('button', { disabled: false })
        .and(page.locator(`:not([aria-label="${words.back}"])`));
      const buttons = waysOn.filter({ hasNotText: words.notPressed });

      async function settle() {
        await expect(heading).toBeVisible();
        await expect(main.getByRole('progressbar', { name: words.loading })).toHaveCount(0);
        await expect(main, here()).not.toContainText(words.trouble);
      }

      // One language meets the empty states, and the other the filled screens.
      if (language === 'en') await addOwnMoney(owner);
      await openAs(owner);
      const reached = new Set(TABS);
      for (const path of reached) {
        await page.goto(path);
        await settle();
        await expectAccessible(page);
        await screenshot(page, `bare-${language}${path.replaceAll('/', '-')}`);
        const title = await heading.innerText();
        const count = Math.min(await buttons.count(), BUTTONS_PRESSED);
        // A transaction that is no purchase has only its facts to show.
        if (screenOf(path) !== '/transactions/:id')
          expect.soft(await waysOn.count(), `ways on from ${path}`).toBeGreaterThan(0);
        for (let index = 0; index < count; index++) {
          await buttons.nth(index).click();
          await nextFrame();
          const isCovered = await page.getByRole('dialog').isVisible();
          if (!isCovered) await settle();
          if (![...reached].some((known) => screenOf(known) === screenOf(here())))
            reached.add(here());
          // Going back is far quicker than starting the app again, but it undoes only a step forward.
          const hasLeft = !isCovered && here() !== path;
          if (hasLeft) await page.goBack();
          await nextFrame();
          const isBack = hasLeft && here() === path && (await heading.allInnerTexts())[0] === title;
          if (!isBack) await page.goto(path);
          await expect(heading).toHaveText(title);
          await settle();
        }
      }
      expect([...reached]).toEqual(
        expect.arrayContaining(['/free-score', '/raise', '/record-raise', '/loans', '/settings']),
      );

      for (const path of ['/compare', '/link', '/inquiries/new', '/consents']) {
        await page.goto(path);
        await expect(main).toContainText(words.notOffered);
      }
      await screenshot(page, `bare-${language}-not-offered`);
      await expect(async () => {
        await button(page, words.start).click({ timeout: 2_000 });
        await expect(page).toHaveURL('/', { timeout: 5_000 });
      }).toPass({ timeout: 30_000 });

      await page.goto('/raise');
      await button(page, words.record).click();
      await page.getByRole('checkbox', { name: words.pension }).click();
      await field(page, words.date).fill(addDays(addMonths(seoulDay(new Date()), -6), 7));
      await field(page, words.points).fill('12');
      await field(page, words.score).fill('796');
      await button(page, words.save).click();
      await expect(page).toHaveURL('/raise');
      await button(page, words.back).click();
      await expect(main).toContainText('796');
      await screenshot(page, `bare-${language}-home-with-notice`);
      await button(page, words.notice).click();
      await expect(main).toContainText(words.warning);
      await expectAccessible(page);
      await screenshot(page, `bare-${language}-raise-lapsing`);
      expect(refusals).toEqual([]);
    });
  });
}
