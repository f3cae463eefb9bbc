import type { Screens } from '@/navigation/types';

export const raiseScreens = {} satisfies Screens;
