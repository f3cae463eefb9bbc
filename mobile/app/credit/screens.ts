import type { Screens } from '@/navigation/types';
import { CreditScreen } from './CreditScreen';
import { RecordScoreScreen } from './RecordScoreScreen';

export const creditScreens = {
  Credit: CreditScreen,
  RecordScore: RecordScoreScreen,
} satisfies Screens;
