// Keeps the app's own files, so that it opens offline. API replies never pass through here: the
// app stores those itself, encrypted.
const CACHE = 'app-files';
const PAGE = '/';
const PAGE_WAIT_MS = 3000;
/** These have a hash in their name, so a stored copy is never out of date. A screen has no dot. */
const HASHED = /^\/(_expo|assets)\/.*\./;
const SERVER_PATHS = /^\/(api\/|health|metrics|openapi\.json)/;

async function hashedFile(path) {
  const cache = await caches.open(CACHE);
  const stored = await cache.match(path, { ignoreVary: true });
  if (stored) return stored;
  const response = await fetch(path);
  if (response.ok) await cache.put(path, response.clone());
  return response;
}

/** The server's page while it answers, so that an update arrives at once. */
async function page(request) {
  const stored = await caches.match(PAGE, { ignoreVary: true });
  if (!stored) return fetch(request);
  const fresh = fetch(request).then(
    (response) => (response.status < 500 ? response : stored),
    () => stored,
  );
  return Promise.race([fresh, new Promise((resolve) => setTimeout(resolve, PAGE_WAIT_MS, stored))]);
}

/** Stores the page with the files that it runs on, and only then drops an older version's. */
async function keep(urls) {
  const paths = urls.map((url) => new URL(url).pathname).filter((path) => HASHED.test(path));
  const response = await fetch(PAGE);
  const scripts = (await response.clone().text()).match(/\/_expo\/[^"]+/g);
  // A tab that was opened before an update must not pair its files with the new page.
  if (!response.ok || !scripts?.every((script) => paths.includes(script))) return;

  await Promise.all(paths.map(hashedFile));
  const cache = await caches.open(CACHE);
  await cache.put(PAGE, response);
  for (const request of await cache.keys()) {
    const { pathname } = new URL(request.url);
    if (pathname.startsWith('/_expo/') && !paths.includes(pathname)) await cache.delete(request);
  }
}

self.addEventListener('install', () => self.skipWaiting());
self.addEventListener('activate', (event) => event.waitUntil(self.clients.claim()));
self.addEventListener('message', (event) => event.waitUntil(keep(event.data)));

self.addEventListener('fetch', (event) => {
  const { origin, pathname } = new URL(event.request.url);
  if (origin !== location.origin || event.request.method !== 'GET') return;
  if (HASHED.test(pathname)) event.respondWith(hashedFile(pathname));
  else if (event.request.mode === 'navigate' && !SERVER_PATHS.test(pathname)) {
    event.respondWith(page(event.request));
  }
});
