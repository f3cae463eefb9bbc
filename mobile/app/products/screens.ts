import type { Screens } from '@/navigation/types';

export const productsScreens = {} satisfies Screens;
