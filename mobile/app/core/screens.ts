import type { Screens } from '@/navigation/types';

export const coreScreens = {} satisfies Screens;
