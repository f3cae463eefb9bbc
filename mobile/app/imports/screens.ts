import type { Screens } from '@/navigation/types';
import { ImportScreen } from './ImportScreen';

export const importsScreens = { Import: ImportScreen } satisfies Screens;
