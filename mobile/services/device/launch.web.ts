import { fetchScreens } from '@/navigation/useScreens';

const SETTLE_MS = 300;

/** What the first screen does not need waits until it has been drawn. */
export function onFirstScreen(): void {
  setTimeout(fetchScreens, SETTLE_MS);
}
