import type { Screens } from '@/navigation/types';
import { ValuationScreen } from './ValuationScreen';

export const valuationsScreens = { Valuation: ValuationScreen } satisfies Screens;
