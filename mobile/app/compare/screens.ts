import type { Screens } from '@/navigation/types';
import { CompareScreen } from './CompareScreen';
import { ComparisonScreen } from './ComparisonScreen';
import { RefinanceScreen } from './RefinanceScreen';

export const compareScreens = {
  Compare: CompareScreen,
  Comparison: ComparisonScreen,
  Refinance: RefinanceScreen,
} satisfies Screens;
