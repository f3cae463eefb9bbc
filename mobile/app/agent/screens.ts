import type { Screens } from '@/navigation/types';

export const agentScreens = {} satisfies Screens;
