import { signInFully, type TestClient } from '@csf/server/testing/client';
import type { Page } from '@playwright/test';

/** Runs in the page. It writes the first release's form of storage, which the app must always open. */
async function store(given: { deviceToken: string; sealed: object }): Promise<void> {
  localStorage.setItem('device-token', given.deviceToken);
  const name = 'AES-GCM';
  const key = await crypto.subtle.generateKey({ name, length: 256 }, false, ['encrypt', 'decrypt']);
  const values: Record<string, unknown> = { key };
  for (const [entry, value] of Object.entries(given.sealed)) {
    const iv = crypto.getRandomValues(new Uint8Array(12));
    const bytes = new TextEncoder().encode(JSON.stringify(value));
    values[entry] = { iv, data: await crypto.subtle.encrypt({ name, iv }, key, bytes) };
  }

  const opening = indexedDB.open('keyval-store');
  opening.onupgradeneeded = () => opening.result.createObjectStore('keyval');
  await new Promise((resolve) => (opening.onsuccess = resolve));
  const writing = opening.result.transaction('keyval', 'readwrite');
  for (const [entry, value] of Object.entries(values))
    writing.objectStore('keyval').put(value, entry);
  await new Promise((resolve) => (writing.oncomplete = resolve));
  opening.result.close();
}

/** Opens `path` with a new session already stored, which spares a start of the app and its form. */
export async function openSignedIn(page: Page, who: TestClient, path = '/'): Promise<void> {
  if (!who.credentials) throw new Error('That client has no email and password.');
  const session = await signInFully(who.url, who.credentials, who.readCode);
  const { user, accessToken, refreshToken } = session;
  await page.goto('/health');
  await page.evaluate(store, {
    deviceToken: session.deviceToken ?? who.credentials.deviceToken ?? '',
    sealed: {
      tokens: { memberId: user.id, accessToken, refreshToken },
      cache: { version: 1, user, replies: {} },
    },
  });
  await page.goto(path);
}
