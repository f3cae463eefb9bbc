import type { Language } from '@csf/contract/language';
import type { TestClient } from '@csf/server/testing/client';
import { fillStore } from '@csf/server/testing/migrated';
import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Page,
} from '@playwright/test';
import { SHORT_LIVED } from '../../scripts/short-lived';
import { DemoSystem } from './demo';
import { openSignedIn } from './signed-in';

export { expect } from '@playwright/test';
export { expectAccessible } from './accessibility';
export { screenshot } from './screenshot';

/** For a test that routes requests: a service worker that takes over can hide them from it. */
export const ROUTED = { serviceWorkers: 'block' } as const;

const LOCALES: Record<Language, string> = { ko: 'ko-KR', en: 'en-US' };
const START_LIMIT_MS = 240_000;
const QUICKLY = { nodeFlags: SHORT_LIVED, prepare: fillStore };

interface Options {
  /** The device's language. */
  language: Language;
  /**
   * Gives each test a demo of its own, as one that moves the clock or restarts needs.
   * An object holds settings for it.
   */
  ownDemo: boolean | NodeJS.ProcessEnv;
  /** Starts the test's own server on an empty folder, and not on a copy of a migrated database. */
  firstStart: boolean;
}

interface Fixtures {
  demo: DemoSystem;
  /** Signs `page` in and opens a path. */
  openAs: (who: TestClient, path?: string) => Promise<void>;
  /** The same in a second browser, which shares nothing with the first. */
  openElsewhere: (who: TestClient, path?: string, options?: BrowserContextOptions) => Promise<Page>;
  /** Uncaught errors of every page. Any that is left at the end fails the test. */
  pageErrors: Error[];
}

interface WorkerFixtures {
  sharedDemo: () => Promise<DemoSystem>;
}

export const test = base.extend<Options & Fixtures, WorkerFixtures>({
  language: ['en', { option: true }],
  ownDemo: [false, { option: true }],
  firstStart: [false, { option: true }],
  locale: ({ language }, use) => use(LOCALES[language]),
  baseURL: ({ demo }, use) => use(demo.url),

  sharedDemo: [
    async ({}, use) => {
      let started: DemoSystem | undefined;
      await use(async () => (started ??= await DemoSystem.start({}, QUICKLY)));
      await started?.process.stop();
    },
    { scope: 'worker' },
  ],

  demo: [
    async ({ ownDemo, firstStart, sharedDemo }, use, testInfo) => {
      const settings = typeof ownDemo === 'object' ? ownDemo : {};
      const demo = await (ownDemo
        ? DemoSystem.start(settings, firstStart ? { nodeFlags: SHORT_LIVED } : QUICKLY)
        : sharedDemo());
      demo.seedPeople(testInfo.testId);
      await use(demo);
      if (testInfo.status !== testInfo.expectedStatus) {
        await testInfo.attach('demo output', { body: demo.process.output().slice(-4000) });
      }
      await (ownDemo ? demo.process.stop() : demo.clearFaults());
    },
    { timeout: START_LIMIT_MS },
  ],

  pageErrors: async ({}, use) => {
    const errors: Error[] = [];
    await use(errors);
    expect(errors, 'uncaught errors in the page').toEqual([]);
  },

  context: async ({ context, pageErrors }, use) => {
    context.on('weberror', (webError) => pageErrors.push(webError.error()));
    await use(context);
  },

  openAs: ({ page }, use) => use((who, path) => openSignedIn(page, who, path)),

  openElsewhere: async ({ browser, pageErrors }, use) => {
    const opened: BrowserContext[] = [];
    await use(async (who, path, options) => {
      const context = await browser.newContext(options);
      opened.push(context);
      context.on('weberror', (webError) => pageErrors.push(webError.error()));
      const page = await context.newPage();
      await openSignedIn(page, who, path);
      return page;
    });
    for (const context of opened) await context.close();
  },
});
