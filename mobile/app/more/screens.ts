import type { Screens } from '@/navigation/types';
import { MoreScreen } from './MoreScreen';

export const moreScreens = { More: MoreScreen } satisfies Screens;
