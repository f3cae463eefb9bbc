import type { Screens } from '@/navigation/types';
import { LoanFormScreen } from './LoanFormScreen';
import { LoansScreen } from './LoansScreen';

export const loansScreens = { Loans: LoansScreen, LoanForm: LoanFormScreen } satisfies Screens;
