import type { Places } from '../place';

export type TransactionsParams = {
  Search: undefined;
  Transaction: { id: string };
  Trends: undefined;
};

export const transactionsPlaces: Places<TransactionsParams> = {
  Search: { path: 'transactions' },
  Transaction: { path: 'transactions/:id' },
  Trends: { path: 'trends' },
};
