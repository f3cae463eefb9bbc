import type { Screens } from '@/navigation/types';
import { RaiseHistoryScreen } from './RaiseHistoryScreen';
import { RaiseRequestScreen } from './RaiseRequestScreen';
import { RaiseScreen } from './RaiseScreen';
import { RecordRaiseScreen } from './RecordRaiseScreen';

export const raiseScreens = {
  Raise: RaiseScreen,
  RaiseRequest: RaiseRequestScreen,
  RaiseHistory: RaiseHistoryScreen,
  RecordRaise: RecordRaiseScreen,
} satisfies Screens;
