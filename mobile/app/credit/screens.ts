import type { Screens } from '@/navigation/types';
import { CreditScreen } from './CreditScreen';

export const creditScreens = { Credit: CreditScreen } satisfies Screens;
