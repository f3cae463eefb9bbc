import type { Screens } from '@/navigation/types';
import { LoansScreen } from './LoansScreen';

export const loansScreens = { Loans: LoansScreen } satisfies Screens;
