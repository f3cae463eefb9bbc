import type { Screens } from '@/navigation/types';

export const rateCutScreens = {} satisfies Screens;
