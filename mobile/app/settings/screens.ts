import type { Screens } from '@/navigation/types';

export const settingsScreens = {} satisfies Screens;
