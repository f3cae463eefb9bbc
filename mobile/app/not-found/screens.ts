import type { Screens } from '@/navigation/types';
import { NotFoundScreen } from './NotFoundScreen';

export const notFoundScreens = { NotFound: NotFoundScreen } satisfies Screens;
