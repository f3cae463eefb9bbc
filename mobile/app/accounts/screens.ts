import type { Screens } from '@/navigation/types';

export const accountsScreens = {} satisfies Screens;
