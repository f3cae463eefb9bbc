import type { Screens } from '@/navigation/types';

export const compareScreens = {} satisfies Screens;
