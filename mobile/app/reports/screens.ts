import type { Screens } from '@/navigation/types';

export const reportsScreens = {} satisfies Screens;
