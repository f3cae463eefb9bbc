import type { Language } from '@csf/contract/language';
import type { TestClient } from '@csf/server/testing/client';
import { expect, type Page } from '@playwright/test';

const WORDS = {
  ko: { email: '이메일', password: '비밀번호', signIn: '로그인' },
  en: { email: 'Email', password: 'Password', signIn: 'Sign in' },
};

/** Signs in through the app's own form, and then opens `path`. */
export async function signIn(
  page: Page,
  language: Language,
  who: TestClient,
  path = '/',
): Promise<void> {
  if (!who.credentials) throw new Error('That client has no email and password.');
  const words = WORDS[language];
  await page.goto('/sign-in');
  await page.getByLabel(words.email, { exact: true }).fill(who.credentials.email);
  await page.getByLabel(words.password, { exact: true }).fill(who.credentials.password);
  await page.getByRole('button', { name: words.signIn, exact: true }).click();
  await expect(page).not.toHaveURL(/\/sign-in/);
  if (path !== '/') await page.goto(path);
}
