import { expect, type Locator, type Page } from '@playwright/test';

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
