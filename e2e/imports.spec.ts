import { samplePath } from '@csf/server/testing/statements/samples';
import { button, dropSample, field } from './core/steps';
import { expect, expectAccessible, screenshot, ROUTED, test } from './support/personal';

const WORDS = {
  start: { ko: '내 파일로 시작하기', en: 'Start with my files' },
  kakaobank: { ko: /^카카오뱅크/, en: /^KakaoBank/ },
  pick: { ko: '파일 선택', en: 'Choose files' },
  password: { ko: '파일 비밀번호', en: 'File password' },
  open: { ko: '파일 열기', en: 'Open the file' },
  wrong: { ko: '비밀번호가 맞지 않아요', en: 'That password is wrong' },
  // 28, 32 and 21 of the banks', and the 25 of Banksalad's 53 that are not KakaoBank's.
  found: { ko: '새 거래 106건을 찾았어요', en: '106 new transactions found' },
  details: { ko: '자세히 보기', en: 'Show details' },
  save: { ko: '파일 4개 저장하기', en: 'Save 4 files' },
  saved: { ko: '거래 106건을 가져왔어요', en: '106 transactions imported' },
  toHome: { ko: '홈에서 보기', en: 'See it on Home' },
  debts: { ko: /9,326만 400원|93,260,400원/, en: /93,260,400/ },
  undo: { ko: 'banksalad.zip 되돌리기', en: 'Undo banksalad.zip' },
  confirmUndo: { ko: '되돌리기', en: 'Undo the import' },
  undone: { ko: '가져오기를 되돌렸어요', en: 'The import was undone' },
};

async function choose(page, trigger, names) {
  const chooser = page.waitForEvent('filechooser');
  await trigger.click();
  await (await chooser).setFiles(names.map(samplePath));
}

for (const language of ['ko', 'en']) {
  test.describe(language, () => {
    test.use({ language });

    test("three banks' files and Banksalad's give Home its score and debts", async ({
      page,
      owner,
      openAs,
    }) => {
      const words = Object.fromEntries(
        Object.entries(WORDS).map(([key, both]) => [key, both[language]]),
      );
      const sheet = page.getByRole('dialog');
      const inspect = async (name) => {
        await expectAccessible(page);
        await screenshot(page, `import-${language}-${name}`);
      };
      const open = async (password) => {
        await field(page, words.password).fill(password);
        await button(page, words.open).click();
      };

      await openAs(owner, '/');
      await expect(button(page, words.start)).toBeVisible();
      await inspect('invitation');
      await button(page, words.start).click();
      await button(page, words.kakaobank).click();
      await inspect('guide');
      await choose(page, button(sheet, words.pick), [
        'kakaobank.xlsx',
        'tossbank.xlsx',
        'kbank.xlsx',
        'banksalad.zip',
      ]);

      await open('000000');
      await expect(sheet.getByText(words.wrong)).toBeVisible();
      await inspect('password');
      await open('871123');
      await expect(sheet.getByText('banksalad.zip')).toBeVisible();
      await open('4821');
      await expect(page.getByText(words.found)).toBeVisible();
      await inspect('preview');
      await button(page.getByRole('group', { name: 'banksalad.zip' }), words.details).click();
      await page.getByText('직장인 신용대출').scrollIntoViewIfNeeded();
      await inspect('details');
      expect((await owner.call('GET /imports')).items).toEqual([]);

      await button(page, words.save).click();
      await expect(page.getByText(words.saved)).toBeVisible();
      await inspect('saved');
      await button(page, words.toHome).click();
      await expect(page.getByRole('img', { name: /784/ })).toBeVisible();
      await expect(page.getByText(words.debts)).toBeVisible();
      await inspect('home');
      // The bank's 28 rows, which Banksalad has too, and Banksalad's 11 later ones.
      const accounts = await owner.call('GET /accounts');
      const kakaobank = accounts.items.filter(({ institutionId }) => institutionId === 'kakaobank');
      expect(kakaobank.map(({ history }) => history.transactionCount)).toEqual([39]);

      await page.goto('/import');
      await expect(button(page, words.pick)).toBeVisible();
      await inspect('sources');
      await button(page, words.undo).scrollIntoViewIfNeeded();
      await inspect('list');
      await button(page, words.undo).click();
      await button(sheet, words.confirmUndo).click();
      await expect(page.getByText(words.undone)).toBeVisible();
      expect((await owner.call('GET /home')).credit.latest).toBeNull();
    });
  });
}

test.describe(() => {
  test.use(ROUTED);

  test('a dropped file is read, and a save whose reply is lost is stored once', async ({
    page,
    owner,
    openAs,
  }) => {
    await openAs(owner, '/import');
    await expect(button(page, 'Choose files')).toBeVisible();
    await dropSample(page, 'kb-business.csv', 'import-drop');
    await expect(page.getByText('22 new transactions found')).toBeVisible();
    await screenshot(page, 'import-one-file');

    const loseReply = async (route) => {
      await route.fetch();
      await route.abort();
    };
    await page.route('**/api/v1/imports', loseReply, { times: 1 });
    await button(page, 'Save').click();
    await expect(page.getByText('We could not confirm that it was saved')).toBeVisible();
    await screenshot(page, 'import-reply-lost');
    await button(page, 'Save').click();
    await expect(page.getByText('22 transactions imported')).toBeVisible();
    expect((await owner.call('GET /imports')).items).toHaveLength(1);
  });
});
