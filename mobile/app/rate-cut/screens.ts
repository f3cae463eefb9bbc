import type { Screens } from '@/navigation/types';
import { RateCutScreen } from './RateCutScreen';

export const rateCutScreens = { RateCut: RateCutScreen } satisfies Screens;
