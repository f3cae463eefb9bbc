import { allScreens } from './all-screens';
import type { Screens } from './types';

/** Undefined while the screens are on their way, which happens only in a browser. */
export function useScreens(): Screens | 'failed' | undefined {
  return allScreens;
}

export async function fetchScreens(): Promise<void> {}
