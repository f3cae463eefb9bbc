import { api } from './api';
import { routeMutation, routePages, routeQuery } from './endpoints';

export const cardsApi = api.enhanceEndpoints({ addTagTypes: ['Targets'] }).injectEndpoints({
  endpoints: (build) => ({
    cards: routeQuery(build, 'GET /cards', { providesTags: ['Assets', 'Targets'] }),
    cardTransactions: routePages(build, 'GET /cards/transactions', { providesTags: ['Assets'] }),
    saveTarget: routeMutation(build, 'PATCH /cards/:id', {
      invalidatesTags: (card) => (card ? ['Targets'] : []),
    }),
  }),
});

export const { useCardsQuery, useCardTransactionsInfiniteQuery, useSaveTargetMutation } = cardsApi;
