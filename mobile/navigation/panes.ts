import { getStateFromPath } from '@react-navigation/native';
import { createContext, use } from 'react';
import { Dimensions } from 'react-native';
import { isWide } from '@/hooks/useIsWide';
import type { ScreenName } from './types';

/** Lists, and the screens that open beside them on a wide window. */
const DETAILS: Partial<Record<string, string[]>> = {
  Search: ['Transaction'],
  Assets: ['Account', 'Link', 'Transaction'],
  AgentConsole: ['AgentInquiry', 'AgentReport'],
} satisfies Partial<Record<ScreenName, ScreenName[]>>;

interface StackedRoute {
  name: string;
  params?: object;
  state?: { index?: number; routes: readonly StackedRoute[] };
}

/** A route's name or, for the tabs, that of the tab in front. */
export function screenOf({ name, params, state }: StackedRoute): string {
  if (name !== 'Tabs') return name;
  const asked = params && 'screen' in params ? String(params.screen) : 'Home';
  return state?.routes[state.index ?? 0]?.name ?? asked;
}

/** Where in a stack the list is whose details are all that lies above it, or -1. */
export function listIndexOf(routes: readonly StackedRoute[]): number {
  return routes.findLastIndex((route, index) => {
    const details = DETAILS[screenOf(route)];
    return details && routes.slice(index + 1).every(({ name }) => details.includes(name));
  });
}

/** On a wide window, a detail's address opens its list too. */
export const stateOfAddress: typeof getStateFromPath = (path, options) => {
  const state = getStateFromPath(path, options);
  const name = state?.routes[0]?.name ?? '';
  const list = Object.keys(DETAILS).find((each) => DETAILS[each]?.includes(name));
  if (!state || !list || !isWide(Dimensions.get('window'))) return state;
  const beneath =
    list === 'Assets' ? { name: 'Tabs', state: { routes: [{ name: list }] } } : { name: list };
  return { routes: [beneath, ...state.routes] };
};

export interface Pane {
  /** Left out where the screen has the window to itself. */
  side?: 'list' | 'detail';
  /** For a list: the row's screen that is open beside it. */
  opened?: { name: string; params?: { id?: string; view?: string } };
  /** For a list: puts this screen beside it in place of what is there, or nothing. */
  show?: (detail?: Pane['opened']) => void;
}

export const WHOLE_WINDOW: Pane = {};
export const PaneContext = createContext(WHOLE_WINDOW);

export function usePane(): Pane {
  return use(PaneContext);
}
