import type { Screens } from '@/navigation/types';

export const inquiriesScreens = {} satisfies Screens;
