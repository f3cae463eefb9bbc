import type { Screens } from '@/navigation/types';
import { NotFound } from '@/navigation/NotFound';

export const notFoundScreens = { NotFound } satisfies Screens;
