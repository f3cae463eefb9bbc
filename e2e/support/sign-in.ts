import type { Language } from '@csf/contract/language';
import type { TestClient } from '@csf/server/testing/client';
import { expect, type Page } from '@playwright/test';

const WORDS = {
  ko: {
    email: '이메일',
    password: '비밀번호',
    signIn: '로그인',
    code: '인증번호',
    confirm: '확인',
  },
  en: { email: 'Email', password: 'Password', signIn: 'Sign in', code: 'Code', confirm: 'Confirm' },
};

/** Signs in through the app's own form, as the client's own device, and then opens `path`. */
export async function signIn(
  page: Page,
  language: Language,
  who: TestClient,
  path = '/',
): Promise<void> {
  if (!who.credentials) throw new Error('That client has no email and password.');
  const words = WORDS[language];
  await page.goto('/sign-in');
  const { deviceToken = '' } = who.credentials;
  await page.evaluate((token) => localStorage.setItem('device-token', token), deviceToken);
  await page.getByLabel(words.email, { exact: true }).fill(who.credentials.email);
  await page.getByLabel(words.password, { exact: true }).fill(who.credentials.password);
  await page.getByRole('button', { name: words.signIn, exact: true }).click();
  // An agent is asked for the code on a known device too.
  if (who.readCode && who.session?.user.isAgent) {
    const code = page.getByLabel(words.code, { exact: true });
    await code.waitFor();
    await code.fill(await who.readCode());
    await page.getByRole('button', { name: words.confirm, exact: true }).click();
  }
  await expect(page).not.toHaveURL(/\/sign-in/);
  if (path !== '/') await page.goto(path);
}
