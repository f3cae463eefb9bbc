import type { Screens } from '@/navigation/types';

export const valuationsScreens = {} satisfies Screens;
