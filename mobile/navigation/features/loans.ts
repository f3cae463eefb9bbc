import type { Places } from '../place';

export type LoansParams = {
  Loans: undefined;
  LoanForm: { id?: string } | undefined;
};

export const loansPlaces: Places<LoansParams> = {
  Loans: { path: 'loans' },
  LoanForm: { path: 'loans/entry' },
};
