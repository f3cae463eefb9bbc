import type { Account } from '@csf/contract/accounts/schemas';
import type { AssetTotals } from '@csf/contract/home/schemas';
import type { Link } from '@csf/contract/links/schemas';
import { api } from './api';
import { routeMutation, routePages, routeQuery } from './endpoints';
import { everyPage } from './every-page';

export interface Holdings {
  links: Link[];
  accounts: Account[];
  totals: AssetTotals | null;
}

export const accountsApi = api.injectEndpoints({
  endpoints: (build) => ({
    holdings: build.query<Holdings, void>({
      providesTags: ['Assets'],
      query: () => async (client, options) => {
        // Links first: accounts read after a link says "not syncing" are that sync's own.
        const links = await everyPage((query) => client.call('GET /links', { query }, options));
        const accounts = await everyPage((query) =>
          client.call('GET /accounts', { query }, options),
        );
        return { links: links.items, accounts: accounts.items, totals: accounts.totals };
      },
    }),
    account: routeQuery(build, 'GET /accounts/:id', { providesTags: ['Assets'] }),
    accountHistory: routePages(build, 'GET /accounts/:id/transactions', {
      providesTags: ['Assets'],
    }),
    excludeAccount: routeMutation(build, 'PATCH /accounts/:id', { invalidatesTags: ['Assets'] }),
  }),
});

export const {
  useHoldingsQuery,
  useAccountQuery,
  useAccountHistoryInfiniteQuery,
  useExcludeAccountMutation,
} = accountsApi;
