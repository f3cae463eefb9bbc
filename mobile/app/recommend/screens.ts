import type { Screens } from '@/navigation/types';
import { RecommendScreen } from './RecommendScreen';

export const recommendScreens = { Recommend: RecommendScreen } satisfies Screens;
