import type { Screens } from '@/navigation/types';
import { CardFormScreen } from './CardFormScreen';
import { SpendingScreen } from './SpendingScreen';

export const cardsScreens = {
  Spending: SpendingScreen,
  CardForm: CardFormScreen,
} satisfies Screens;
