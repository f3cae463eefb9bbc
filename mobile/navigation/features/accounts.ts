import type { Places } from '../place';

export type AccountsParams = {
  Account: { id: string };
};

export const accountsPlaces: Places<AccountsParams> = {
  Account: { path: 'accounts/:id' },
};
