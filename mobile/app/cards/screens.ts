import type { Screens } from '@/navigation/types';

export const cardsScreens = {} satisfies Screens;
