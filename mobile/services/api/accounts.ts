import type { Account } from '@csf/contract/accounts/schemas';
import type { ReplyOf } from '@csf/contract/client';
import type { Link } from '@csf/contract/links/schemas';
import { api } from './api';
import { routeMutation, routePages, routeQuery } from './endpoints';
import { everyPage } from './every-page';

export interface Holdings extends Omit<ReplyOf<'GET /accounts'>, 'items' | 'nextCursor'> {
  links: Link[];
  accounts: Account[];
}

export const accountsApi = api.injectEndpoints({
  endpoints: (build) => ({
    holdings: build.query<Holdings, void>({
      providesTags: ['Assets'],
      query: () => async (client, options) => {
        // Links first: accounts read after a link says "not syncing" are that sync's own.
        const links = await everyPage((query) => client.call('GET /links', { query }, options));
        const { items, totals, otherLoans, questions } = await everyPage((query) =>
          client.call('GET /accounts', { query }, options),
        );
        return { links: links.items, accounts: items, totals, otherLoans, questions };
      },
    }),
    account: routeQuery(build, 'GET /accounts/:id', { providesTags: ['Assets'] }),
    accountHistory: routePages(build, 'GET /accounts/:id/transactions', {
      providesTags: ['Assets'],
    }),
    excludeAccount: routeMutation(build, 'PATCH /accounts/:id', { invalidatesTags: ['Assets'] }),
    addAccount: routeMutation(build, 'POST /accounts', { invalidatesTags: ['Assets'] }),
    changeAccount: routeMutation(build, 'PUT /accounts/:id', { invalidatesTags: ['Assets'] }),
    deleteTypedAccount: routeMutation(build, 'DELETE /accounts/:id', {
      invalidatesTags: ['Assets'],
    }),
    takeAccountApart: routeMutation(build, 'DELETE /accounts/:id/pairing', {
      invalidatesTags: ['Assets'],
    }),
    answerPairing: routeMutation(build, 'PUT /accounts/pairing', { invalidatesTags: ['Assets'] }),
  }),
});

export const {
  useHoldingsQuery,
  useAccountQuery,
  useAccountHistoryInfiniteQuery,
  useExcludeAccountMutation,
  useAddAccountMutation,
  useChangeAccountMutation,
  useDeleteTypedAccountMutation,
  useAnswerPairingMutation,
  useTakeAccountApartMutation,
} = accountsApi;
