// npx tsx scripts/screenshots.ts [ko|en], after a build. It writes the pictures in docs/images.
import { join } from 'node:path';
import type { Language } from '@csf/contract/language';
import { TestMember } from '@csf/server/testing/client';
import { chromium, expect, type Page } from '@playwright/test';
import { linkAlready } from '../e2e/links/steps';
import { send } from '../e2e/raise/steps';
import { DemoSystem } from '../e2e/support/demo';
import { PHONE } from '../e2e/support/phone';
import { signIn } from '../e2e/support/sign-in';
import { chromiumOptions, ensureChromium } from './chromium';
import { ROOT } from './paths';
import { runScript } from './run';

const LOCALES: Record<Language, string> = { ko: 'ko-KR', en: 'en-US' };

async function save(page: Page, name: string): Promise<void> {
  await page.waitForLoadState('networkidle');
  await page.waitForFunction(() =>
    Array.from(document.fonts).some((font) => font.status === 'loaded'),
  );
  await expect(page.getByRole('progressbar', { name: /^(Loading|불러오는 중)$/ })).toHaveCount(0);
  await page.screenshot({ path: join(ROOT, 'docs/images', `${name}.png`), animations: 'disabled' });
}

async function firstFictionalPerson(demo: DemoSystem): Promise<TestMember> {
  const [person] = (await demo.stranger.call('GET /config')).demo?.people ?? [];
  if (!person) throw new Error('The demo offers no fictional person.');
  const { email, password, deviceToken } = person;
  const credentials = { email, password, deviceToken };
  const session = await demo.stranger.call('POST /auth/sign-in', { body: credentials });
  const { birthDate, phone } = session.user;
  const details = { name: person.name, birthDate: birthDate ?? '', phone: phone ?? '' };
  return Object.assign(new TestMember(demo, session, details), { credentials });
}

async function takeAll(page: Page, demo: DemoSystem, language: Language): Promise<void> {
  await page.goto('/');
  await save(page, 'welcome');

  const member = await firstFictionalPerson(demo);
  await signIn(page, language, member, '/raise');
  await save(page, 'raise');
  await send(page, demo, member);
  await page
    .getByRole('img', { name: /^(Credit score|신용점수) \d+/ })
    .waitFor({ timeout: 120_000 });
  await save(page, 'raise-result');

  await page.goto('/link');
  await save(page, 'link');
  await member.call('PUT /consents', { body: { mydata: true } });
  await linkAlready(demo, member, ['kakaobank', 'k-bank', 'toss-bank']);
  for (const name of ['assets', 'spending', 'credit', 'plan']) {
    await page.goto(`/${name}`);
    await save(page, name);
  }
  await page.goto('/');
  await save(page, 'home');
  await page.emulateMedia({ colorScheme: 'dark' });
  await page.reload();
  await save(page, 'home-dark');

  await page.emulateMedia({ colorScheme: 'light' });
  await page.setViewportSize({ width: 1280, height: 800 });
  await page.goto('/assets');
  await save(page, 'desk');
}

await runScript(async ([wanted]) => {
  const language = wanted === 'ko' ? 'ko' : 'en';
  await ensureChromium();
  const demo = await DemoSystem.start();
  const browser = await chromium.launch(chromiumOptions());
  try {
    const page = await browser.newPage({ ...PHONE, baseURL: demo.url, locale: LOCALES[language] });
    await takeAll(page, demo, language);
  } finally {
    await browser.close();
    await demo.process.stop();
  }
});
