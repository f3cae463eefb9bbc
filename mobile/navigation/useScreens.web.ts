import { useSyncExternalStore } from 'react';
import type { Screens } from './types';

// Everything past Welcome and Home is one script. Metro would load what several scripts share up
// front, and React.lazy would hold a loaded screen back behind its fallback.
let screens: Screens | 'failed' | undefined;
const listeners = new Set<() => void>();

function settle(outcome: Screens | 'failed'): void {
  screens = outcome;
  listeners.forEach((listener) => listener());
}

function subscribe(listener: () => void): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

export function useScreens(): Screens | 'failed' | undefined {
  return useSyncExternalStore(subscribe, () => screens);
}

export function fetchScreens(): Promise<void> {
  return import('./all-screens').then(
    ({ allScreens }) => settle(allScreens),
    () => settle('failed'),
  );
}
