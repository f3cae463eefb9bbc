import type { Language } from '@csf/contract/language';
import { expect, type Locator, type Page } from '@playwright/test';
import { expectAccessible, screenshot } from '../support';
import { PATHS, SHEETS, wordsOf } from './app';
import { brokenWords, foreignText, overflowing, watchOwnData } from './inspect';
import type { View } from './views';

const TALLEST_PICTURE = 2600;

/** Opens screens by their addresses and sheets by the buttons named, so it never leaves the app. */
export class Tour {
  readonly language: Language;
  readonly ownData: Set<string>;
  readonly #screens = new Set<string>();
  readonly #sheets = new Set<string>();

  constructor(
    readonly page: Page,
    readonly view: View,
  ) {
    this.language = view.options.language;
    this.ownData = watchOwnData(page);
  }

  async start(): Promise<void> {
    const browser = await this.page.context().newCDPSession(this.page);
    await browser.send('Page.setFontSizes', { fontSizes: { standard: this.view.fontSize } });
    await this.page.goto('/');
    await expect(this.page).toHaveURL('/welcome');
  }

  words(file: string, path: string, ...args: string[]): string {
    return wordsOf(this.language, file, path, ...args);
  }

  /** The button of the screen in front whose name starts so. */
  button(start: string | RegExp): Locator {
    const name =
      typeof start === 'string' ? new RegExp(`^${start.replace(/[.*+?()[\]]/g, '\\$&')}`) : start;
    return this.page.getByRole('main').last().getByRole('button', { name }).first();
  }

  /** As the browser's Back does, which keeps the app running. */
  async go(name: string, params: Record<string, string> = {}): Promise<void> {
    const rest = new URLSearchParams(params);
    const path = PATHS[name].replace('*', 'nowhere').replace(/:(\w+)/, (_, key) => {
      rest.delete(key);
      return params[key];
    });
    await this.page.evaluate(
      async (address) => {
        history.replaceState(null, '', address);
        dispatchEvent(new PopStateEvent('popstate'));
        await new Promise(requestAnimationFrame);
      },
      `/${path}${rest.size ? `?${rest}` : ''}`,
    );
  }

  async screen(name: string, params?: Record<string, string>, picture = name): Promise<void> {
    await this.go(name, params);
    await this.inspect(picture);
    const path = PATHS[name].replace('*', 'nowhere').replace(/:\w+/, '[^/]+');
    expect.soft(new URL(this.page.url()).pathname, name).toMatch(new RegExp(`^/${path}$`));
    this.#screens.add(name);
  }

  /** Presses the opener, if one is given, looks at the sheet and closes it by the keyboard. */
  async sheet(name: string, opener?: string | RegExp | Locator): Promise<void> {
    const isName = typeof opener === 'string' || opener instanceof RegExp;
    await (isName ? this.button(opener) : opener)?.click();
    const dialog = this.page.getByRole('dialog');
    await expect(dialog, name).toBeVisible();
    await this.inspect(`sheet-${name}`);
    await this.page.keyboard.press('Escape');
    await expect(dialog, name).toBeHidden();
    this.#sheets.add(name);
  }

  async inspect(name: string): Promise<void> {
    const { page, language, ownData } = this;
    const [loading, ...troubles] = ['loading', 'loadFailed', 'crashed', 'refused'].map((key) =>
      this.words('base/words', `baseText.${key}`),
    );
    await expect(page.getByRole('heading', { level: 1 }).last()).not.toHaveText(loading);
    await expect(page.locator(`[aria-label="${loading}"]:visible`), name).toHaveCount(0);
    await expectAccessible(page);
    const shown = await page.locator('body').innerText();
    const faults = {
      trouble: troubles.filter((words) => shown.includes(words)),
      foreign: await foreignText(page, language, ownData),
      overflowing: await overflowing(page),
      broken: await brokenWords(page),
    };
    expect.soft(faults, name).toEqual({ trouble: [], foreign: [], overflowing: [], broken: [] });
    if (process.env.SCREENSHOTS) await this.#picture(name);
  }

  /** A phone's picture is made tall enough to show what would scroll. */
  async #picture(name: string): Promise<void> {
    const { viewport, hasTouch } = this.view.options;
    const hidden = await this.page.evaluate(() => {
      const scrolls = [...document.querySelectorAll('div[tabindex="0"]:not([role])')];
      const front = scrolls.findLast((each) => each.checkVisibility());
      return front ? front.scrollHeight - front.clientHeight : 0;
    });
    const height = Math.min(viewport.height + hidden, TALLEST_PICTURE);
    if (hasTouch) await this.page.setViewportSize({ ...viewport, height });
    await screenshot(this.page, `${this.view.name}/${name}`);
    await this.page.setViewportSize(viewport);
  }

  unvisited(): { screens: string[]; sheets: string[] } {
    return {
      screens: Object.keys(PATHS).filter((name) => !this.#screens.has(name)),
      sheets: SHEETS.filter((name) => !this.#sheets.has(name)),
    };
  }
}
