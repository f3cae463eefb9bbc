import type { Screens } from '@/navigation/types';

export const approvalsScreens = {} satisfies Screens;
