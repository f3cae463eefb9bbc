import type { BrowserContextOptions } from '@playwright/test';

export const PHONE = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  timezoneId: 'Asia/Seoul',
} satisfies BrowserContextOptions;

/** A support agent's window. */
export const DESK = {
  viewport: { width: 1280, height: 900 },
  hasTouch: false,
} satisfies BrowserContextOptions;
