import type { Screens } from '@/navigation/types';

export const recommendScreens = {} satisfies Screens;
