import type { Screens } from '@/navigation/types';

export const linksScreens = {} satisfies Screens;
