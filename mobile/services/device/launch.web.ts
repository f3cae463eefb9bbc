import { InteractionManager } from 'react-native';
import { fetchGlyphs } from '@/components/base/glyphs';
import { fetchScreens } from '@/navigation/useScreens';

const SETTLE_MS = 200;
const FRAME_MS = 16;

// Without a deadline, lists draw further rows only in idle time, which a busy browser may never give.
InteractionManager.setDeadline(FRAME_MS);

/** Tells the service worker which files this version runs on. */
async function prepareForOffline(): Promise<void> {
  if (__DEV__ || !('serviceWorker' in navigator)) return;
  const urls = performance.getEntriesByType('resource').map((entry) => entry.name);
  await navigator.serviceWorker.register('/service-worker.js');
  (await navigator.serviceWorker.ready).active?.postMessage(urls);
}

async function fetchTheRest(): Promise<void> {
  await fetchGlyphs();
  await new Promise((resolve) => setTimeout(resolve, SETTLE_MS));
  await fetchScreens();
  // A browser that refuses service workers still runs the app, only not offline.
  await prepareForOffline().catch(() => undefined);
}

/** What the first screen does not need waits until it has been drawn. */
export function onFirstScreen(): void {
  requestAnimationFrame(() => setTimeout(fetchTheRest));
  // The connection may have gone before it all arrived.
  window.addEventListener('online', fetchTheRest);
}
