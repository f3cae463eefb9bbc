import type { Screens } from '@/navigation/types';
import { LateScreen } from './LateScreen';
import { UpcomingScreen } from './UpcomingScreen';

export const upcomingScreens = { Upcoming: UpcomingScreen, Late: LateScreen } satisfies Screens;
