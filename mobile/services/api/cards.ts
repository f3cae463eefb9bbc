import { api } from './api';
import { routeMutation, routePages, routeQuery } from './endpoints';

export const cardsApi = api.enhanceEndpoints({ addTagTypes: ['Targets'] }).injectEndpoints({
  endpoints: (build) => ({
    cards: routeQuery(build, 'GET /cards', { providesTags: ['Assets', 'Targets'] }),
    cardTransactions: routePages(build, 'GET /cards/transactions', { providesTags: ['Assets'] }),
    addCard: routeMutation(build, 'POST /cards', { invalidatesTags: ['Assets'] }),
    changeCard: routeMutation(build, 'PUT /cards/:id', { invalidatesTags: ['Assets'] }),
    deleteCard: routeMutation(build, 'DELETE /cards/:id', { invalidatesTags: ['Assets'] }),
    saveTarget: routeMutation(build, 'PATCH /cards/:id', {
      invalidatesTags: (card) => (card ? ['Targets'] : []),
    }),
  }),
});

export const {
  useCardsQuery,
  useCardTransactionsInfiniteQuery,
  useAddCardMutation,
  useChangeCardMutation,
  useDeleteCardMutation,
  useSaveTargetMutation,
} = cardsApi;
