import type { Screens } from '@/navigation/types';
import { RaiseHistoryScreen } from './RaiseHistoryScreen';
import { RaiseRequestScreen } from './RaiseRequestScreen';
import { RaiseScreen } from './RaiseScreen';

export const raiseScreens = {
  Raise: RaiseScreen,
  RaiseRequest: RaiseRequestScreen,
  RaiseHistory: RaiseHistoryScreen,
} satisfies Screens;
