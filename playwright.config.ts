import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { PHONE } from './e2e/support/phone';
import { chromiumOptions } from './scripts/chromium';

export default defineConfig({
  testDir: 'e2e',
  testMatch: '*.spec.ts',
  // A worker runs both a browser and a demo.
  workers: Math.min(4, Math.ceil(availableParallelism() / 2)),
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
