import type { Screens } from '@/navigation/types';
import { SpendingScreen } from './SpendingScreen';

export const cardsScreens = { Spending: SpendingScreen } satisfies Screens;
