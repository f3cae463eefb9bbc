import { readFileSync } from 'node:fs';
import { importSample } from '@csf/server/testing/imports';
import { unzip } from '@csf/server/testing/unzip';
import { expect, expectAccessible, screenshot, test } from './support';

test('a member downloads their data from Settings, in the language of the app', async ({
  page,
  demo,
  openAs,
}) => {
  const member = await demo.newMember();
  const { rows } = await importSample(member, 'kbank.xlsx');
  await openAs(member, '/settings');
  await page.getByRole('button', { name: /Download my data/ }).scrollIntoViewIfNeeded();
  await screenshot(page, 'export-en');
  await page.getByRole('radio', { name: '한국어' }).click();

  const downloading = page.waitForEvent('download');
  await page.getByRole('button', { name: /내 데이터 내려받기/ }).click();
  const download = await downloading;
  await expect(page.getByText(/파일을 내려받았어요/)).toBeVisible();
  await screenshot(page, 'export-ko');
  await expectAccessible(page);

  expect(download.suggestedFilename()).toMatch(/^credit-score-finance-[\d-]+\.zip$/);
  const files = await unzip(readFileSync(await download.path()));
  expect(files['transactions.csv']).toMatch(/^\uFEFF날짜,시각,금융사,/);
  expect(JSON.parse(files['data.json']).transactions).toHaveLength(rows);
});
