import type { Screens } from '@/navigation/types';
import { CreditScreen } from './CreditScreen';
import { FreeScoreScreen } from './FreeScoreScreen';
import { NotMeScreen } from './NotMeScreen';
import { RecordScoreScreen } from './RecordScoreScreen';

export const creditScreens = {
  Credit: CreditScreen,
  FreeScore: FreeScoreScreen,
  NotMe: NotMeScreen,
  RecordScore: RecordScoreScreen,
} satisfies Screens;
