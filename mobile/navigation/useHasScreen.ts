import type { ScreenName } from './types';
import { useScreens } from './useScreens';

/** Lets a menu leave out an entry whose screen no feature registers. */
export function useHasScreen(): (name: ScreenName) => boolean {
  const screens = useScreens();
  return (name) => typeof screens !== 'object' || name in screens;
}
