import { join } from 'node:path';
import type { Page } from '@playwright/test';

/** With `SCREENSHOTS=DIR`, saves the page as DIR/NAME.png. Without it, does nothing. */
export async function screenshot(page: Page, name: string): Promise<void> {
  const folder = process.env.SCREENSHOTS;
  if (folder) await page.screenshot({ path: join(folder, `${name}.png`), animations: 'disabled' });
}
