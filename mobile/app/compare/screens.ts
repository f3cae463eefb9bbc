import type { Screens } from '@/navigation/types';
import { CompareScreen } from './CompareScreen';
import { ComparisonScreen } from './ComparisonScreen';

export const compareScreens = {
  Compare: CompareScreen,
  Comparison: ComparisonScreen,
} satisfies Screens;
