import { fetchScreens } from '@/navigation/useScreens';

const SETTLE_MS = 300;

/** Tells the service worker which files this version runs on. */
async function prepareForOffline(): Promise<void> {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  const urls = performance.getEntriesByType('resource').map((entry) => entry.name);
  await navigator.serviceWorker.register('/service-worker.js');
  (await navigator.serviceWorker.ready).active?.postMessage(urls);
}

/** What the first screen does not need waits until it has been drawn. */
export function onFirstScreen(): void {
  setTimeout(() => {
    // A browser that refuses service workers still runs the app, only not offline.
    Promise.all([fetchScreens(), document.fonts.ready])
      .then(prepareForOffline)
      .catch(() => undefined);
  }, SETTLE_MS);
}
