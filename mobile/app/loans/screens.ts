import type { Screens } from '@/navigation/types';

export const loansScreens = {} satisfies Screens;
