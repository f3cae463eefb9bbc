import { allScreens } from './all-screens';
import type { AllScreens, FrameParts } from './types';

/** Undefined while the screens are on their way, which happens only in a browser. */
export function useScreens(): (AllScreens & FrameParts) | 'failed' | undefined {
  return allScreens;
}

export async function fetchScreens(): Promise<void> {}
