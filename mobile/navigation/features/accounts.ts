import type { Places } from '../place';

export type AccountsParams = {
  Account: { id: string };
  AccountForm: { id?: string } | undefined;
};

export const accountsPlaces: Places<AccountsParams> = {
  Account: { path: 'accounts/:id' },
  AccountForm: { path: 'assets/entry' },
};
