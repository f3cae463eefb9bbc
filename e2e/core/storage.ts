import { readdir, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import type { Page } from '@playwright/test';

interface BrowserStorage {
  /** Everything that the origin stores, with bytes read as UTF-8. */
  text: string;
  vaultEntries: number;
  hasExtractableKey: boolean;
}

export function readBrowserStorage(page: Page): Promise<BrowserStorage> {
  return page.evaluate(async () => {
    const settled = <Result>(request: IDBRequest<Result>): Promise<Result> =>
      new Promise((resolve) => request.addEventListener('success', () => resolve(request.result)));

    const values: unknown[] = [];
    for (const { name = '' } of await indexedDB.databases()) {
      const database = await settled(indexedDB.open(name));
      for (const store of Array.from(database.objectStoreNames)) {
        values.push(...(await settled(database.transaction(store).objectStore(store).getAll())));
      }
      database.close();
    }
    const cachedUrls: string[] = [];
    for (const name of await caches.keys()) {
      cachedUrls.push(...(await (await caches.open(name)).keys()).map((request) => request.url));
    }
    const everything = [
      values,
      cachedUrls,
      { ...localStorage },
      { ...sessionStorage },
      document.cookie,
    ];
    return {
      text: JSON.stringify(everything, (_key, value) =>
        value instanceof ArrayBuffer ? new TextDecoder().decode(value) : value,
      ),
      vaultEntries: values.length,
      hasExtractableKey: values.some((value) => value instanceof CryptoKey && value.extractable),
    };
  });
}

/** An entry of the app's vault, opened. It is written a moment after the screen shows it. */
export function vaultEntry(page: Page, name: string): Promise<unknown> {
  return page.evaluate(async (entry) => {
    const settled = <Result>(request: IDBRequest<Result>): Promise<Result> =>
      new Promise((resolve) => request.addEventListener('success', () => resolve(request.result)));

    const database = await settled(indexedDB.open('keyval-store'));
    const store = database.transaction('keyval').objectStore('keyval');
    const [key, sealed] = await Promise.all(['key', entry].map((each) => settled(store.get(each))));
    database.close();
    if (!sealed) return null;
    const bytes = await crypto.subtle.decrypt({ name: 'AES-GCM', iv: sealed.iv }, key, sealed.data);
    return JSON.parse(new TextDecoder().decode(bytes));
  }, name);
}

/** The files of a data folder that hold any of these texts. The sandbox plays outsiders, so its own are left out. */
export async function filesHolding(folder: string, secrets: string[]): Promise<string[]> {
  const found: string[] = [];
  for (const entry of await readdir(folder, { recursive: true, withFileTypes: true })) {
    const path = join(entry.parentPath, entry.name);
    if (!entry.isFile() || path.startsWith(join(folder, 'sandbox'))) continue;
    // The running database removes files of its own.
    const content = await readFile(path).catch((error) =>
      error.code === 'ENOENT' ? '' : Promise.reject(error),
    );
    if (secrets.some((secret) => content.includes(secret))) found.push(path);
  }
  return found;
}
