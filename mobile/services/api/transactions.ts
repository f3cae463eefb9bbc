import { api } from './api';
import { routeMutation, routePages, routeQuery } from './endpoints';

const transactionsApi = api.injectEndpoints({
  endpoints: (build) => ({
    // A search for every few letters typed would push the other screens off the device.
    transactionSearch: routePages(build, 'GET /transactions', {
      providesTags: ['Assets', 'Transient'],
      keepUnusedDataFor: 60,
    }),
    transaction: routeQuery(build, 'GET /transactions/:id', { providesTags: ['Assets'] }),
    monthFlows: routeQuery(build, 'GET /transactions/month', { providesTags: ['Assets'] }),
    netWorthTrend: routeQuery(build, 'GET /transactions/net-worth', { providesTags: ['Assets'] }),
    changeCategory: routeMutation(build, 'PUT /transactions/:id/category', {
      invalidatesTags: ['Assets'],
    }),
  }),
});

export const {
  useTransactionSearchInfiniteQuery,
  useTransactionQuery,
  useMonthFlowsQuery,
  useNetWorthTrendQuery,
  useChangeCategoryMutation,
} = transactionsApi;
