import { readFile } from 'node:fs/promises';
import { samplePath } from '@csf/server/testing/statements/samples';
import { expect, type Locator, type Page } from '@playwright/test';
import { screenshot } from '../support/screenshot';
import { vaultEntry } from './storage';

export function button(page: Page, name: string | RegExp): Locator {
  return page.getByRole('button', { name, exact: true });
}

export function field(page: Page, label: string): Locator {
  return page.getByLabel(label, { exact: true }).filter({ visible: true });
}

export function dial(page: Page): Locator {
  return page.getByRole('img', { name: /^Credit score \d+$/ });
}

export async function askForCode(
  page: Page,
  person: Record<'name' | 'birthDate' | 'phone', string>,
): Promise<void> {
  await field(page, 'Name').fill(person.name);
  await field(page, 'Birth date').fill(person.birthDate);
  await field(page, 'Mobile number').fill(person.phone);
  await button(page, 'Send code').click();
}

export async function enterCode(page: Page, code: string): Promise<void> {
  await field(page, 'Code').fill(code);
  await button(page, 'Confirm').click();
}

export async function signOut(page: Page): Promise<void> {
  await page.getByRole('tab', { name: 'More' }).click();
  await button(page, /^Settings/).click();
  await button(page, /^Sign out/).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await expect(page).toHaveURL('/welcome');
}

export async function readyForOffline(page: Page): Promise<void> {
  await expect
    .poll(() => page.evaluate(async () => Boolean(await caches.match('/', { ignoreVary: true }))))
    .toBe(true);
}

/** Waits until the device has stored the credit screen's reply with this score. */
export async function scoreIsStored(page: Page, score: number): Promise<void> {
  const replies = { 'credit(undefined)': { entry: { data: { latest: { score } } } } };
  await expect.poll(() => vaultEntry(page, 'cache')).toMatchObject({ replies });
}

export async function dropSample(page: Page, name: string, picture: string): Promise<void> {
  const dataTransfer = await page.evaluateHandle(
    (bytes) => {
      const transfer = new DataTransfer();
      transfer.items.add(new File([new Uint8Array(bytes)], '거래내역.csv'));
      return transfer;
    },
    [...(await readFile(samplePath(name)))],
  );
  // A browser repeats `dragover` while the file is held, and the app listens only once it has loaded.
  await expect
    .poll(async () => {
      await page.dispatchEvent('body', 'dragover', { dataTransfer });
      return page.getByText('Drop the files to read them').isVisible();
    })
    .toBe(true);
  await screenshot(page, picture);
  await page.dispatchEvent('body', 'drop', { dataTransfer });
}
