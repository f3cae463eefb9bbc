import type { TestMember } from '@csf/server/testing/client';
import type { Locator, Page } from '@playwright/test';
import { expect, expectAccessible, screenshot } from '../support';
import type { DemoSystem } from '../support/demo';

export const button = (within: Page | Locator, name: string | RegExp): Locator =>
  within.getByRole('button', { name, exact: true });
export const heading = (page: Page, name: string): Locator => page.getByRole('heading', { name });
export const shown = (within: Page | Locator, words: string | RegExp): Locator =>
  within.getByText(words).filter({ visible: true });
export const institution = (page: Page, name: string): Locator => page.getByRole('group', { name });
export const netWorth = (page: Page): Locator =>
  page.getByTestId('net-worth').filter({ visible: true }).last();

export async function look(page: Page, name: string): Promise<void> {
  await expectAccessible(page);
  await screenshot(page, `links-${name}`);
}

/** One of the sandbox's MyData controls, for this member at this institution. */
export function atBank<Reply>(
  demo: DemoSystem,
  member: TestMember,
  institutionId: string,
): (route: string, body?: object) => Promise<Reply> {
  const holder = { phone: member.person.phone, institutionId };
  return (route, body) => {
    const [method, path] = route.split(' ');
    return method === 'GET'
      ? demo.control(`GET /mydata${path}?${new URLSearchParams(holder)}`)
      : demo.control(`${method} /mydata${path}`, { ...holder, ...body });
  };
}

export async function liveTokens(demo: DemoSystem, member: TestMember): Promise<unknown[]> {
  const route = `GET /mydata/tokens?phone=${member.person.phone}`;
  return (await demo.control<{ items: unknown[] }>(route)).items;
}

/** Links through the API, for a journey that starts after that, and waits for the history. */
export async function linkAlready(
  demo: DemoSystem,
  member: TestMember,
  institutionIds: string[],
): Promise<void> {
  const approval = await member.call('POST /approvals', {
    body: { purpose: 'link', institutionIds },
  });
  await demo.approve(member.person.phone);
  const status = async (): Promise<string> =>
    (await member.call('GET /approvals/:id', { params: { id: approval.id } })).status;
  await expect.poll(status).toBe('approved');
  for (const institutionId of institutionIds) {
    await member.call('POST /links', { body: { institutionId, approvalId: approval.id } });
  }
  const isSyncing = async (): Promise<boolean> =>
    (await member.call('GET /links')).items.some((link) => link.syncing);
  await expect.poll(isSyncing, { timeout: 60_000 }).toBe(false);
}

export async function agree(page: Page): Promise<void> {
  await button(page, /^(Agree and continue|동의하고 인증하기)$/).click();
}

export async function approveInApp(
  page: Page,
  demo: DemoSystem,
  member: TestMember,
): Promise<void> {
  await agree(page);
  await button(page, /^(Approve in certificate app|인증서 앱으로 인증하기)$/).click();
  await expect(shown(page, /Time left|남은 시간/)).toBeVisible();
  await demo.approve(member.person.phone);
}

export async function signWithFile(
  page: Page,
  demo: DemoSystem,
  member: TestMember,
): Promise<void> {
  const { file, password } = await demo.control<{ file: string; password: string }>(
    'POST /certificates',
    { phone: member.person.phone },
  );
  await agree(page);
  await button(page, 'Use a certificate file').click();
  const choosing = page.waitForEvent('filechooser');
  await button(page, /Allow and choose a file|Choose certificate file/).click();
  const buffer = Buffer.from(file, 'base64');
  await (await choosing).setFiles({ name: 'mine.pfx', mimeType: 'application/x-pkcs12', buffer });
  await page.getByLabel('Certificate password', { exact: true }).fill(password);
  await button(page, 'Sign and continue').click();
}

/** Taps a button that opens a bank's own page, and returns that page. */
export async function openBankPage(page: Page, name: string): Promise<Page> {
  const opening = page.waitForEvent('popup');
  await button(page, name).click();
  const bankPage = await opening;
  await bankPage.getByLabel('6-digit PIN').waitFor();
  return bankPage;
}

export async function agreeAtBank(bankPage: Page): Promise<void> {
  await bankPage.getByLabel('6-digit PIN').fill('123456');
  const closing = bankPage.waitForEvent('close');
  await button(bankPage, 'Agree and link').click({ noWaitAfter: true });
  await closing;
}

export async function chooseBankPage(page: Page): Promise<void> {
  await page.getByRole('radio', { name: /^(Institution’s page|금융사 로그인)$/ }).click();
}

export async function signInAtBank(page: Page): Promise<void> {
  await chooseBankPage(page);
  await agreeAtBank(await openBankPage(page, 'Sign in at the institution'));
}

export async function unlink(page: Page, name: string): Promise<void> {
  await button(page, new RegExp(`^${name}`)).click();
  await button(page, 'Unlink').click();
  await button(page.getByRole('dialog'), 'Unlink').click();
  await expect(page).toHaveURL(/\/assets$/);
}
