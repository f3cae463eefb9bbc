import type { Places } from '../place';

export type LoansParams = {
  Loans: undefined;
};

export const loansPlaces: Places<LoansParams> = {
  Loans: { path: 'loans' },
};
