import type { Screens } from '@/navigation/types';
import { NoticesScreen } from './NoticesScreen';

export const noticesScreens = { Notices: NoticesScreen } satisfies Screens;
