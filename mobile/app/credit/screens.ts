import type { Screens } from '@/navigation/types';
import { CreditScreen } from './CreditScreen';
import { FreeScoreScreen } from './FreeScoreScreen';
import { RecordScoreScreen } from './RecordScoreScreen';

export const creditScreens = {
  Credit: CreditScreen,
  FreeScore: FreeScoreScreen,
  RecordScore: RecordScoreScreen,
} satisfies Screens;
