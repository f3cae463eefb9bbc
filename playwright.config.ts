import { defineConfig } from '@playwright/test';
import { PHONE } from './e2e/support/phone';
import { chromiumOptions } from './scripts/chromium';
import { SIDE_BY_SIDE } from './scripts/side-by-side';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  workers: SIDE_BY_SIDE,
  forbidOnly: Boolean(process.env.CI),
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    ...PHONE,
    actionTimeout: 20_000,
    launchOptions: chromiumOptions(),
    screenshot: 'only-on-failure',
  },
});
