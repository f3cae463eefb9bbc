import { api } from './api';
import { routeMutation, routePages, routeQuery } from './endpoints';

export const compareApi = api
  .enhanceEndpoints({ addTagTypes: ['Comparisons', 'Comparison'] })
  .injectEndpoints({
    endpoints: (build) => ({
      comparisons: routePages(build, 'GET /compare', { providesTags: ['Comparisons'] }),
      comparison: routeQuery(build, 'GET /compare/:id', {
        providesTags: (_comparison, _error, { params }) => [{ type: 'Comparison', id: params.id }],
      }),
      borrowerProfile: routeQuery(build, 'GET /compare/profile', { providesTags: ['Comparisons'] }),
      refinancing: routeQuery(build, 'GET /refinance/:id', {
        providesTags: ['Home', 'Credit', 'Assets'],
      }),
      keepTerms: routeMutation(build, 'PUT /refinance/:id', { invalidatesTags: ['Home'] }),
      compareLoans: routeMutation(build, 'POST /compare', {
        invalidatesTags: (comparison) => (comparison ? ['Comparisons', 'Home'] : []),
      }),
      deleteComparison: routeMutation(build, 'DELETE /compare/:id', {
        invalidatesTags: (_done, _error, { params }) => [
          'Comparisons',
          'Home',
          { type: 'Comparison', id: params.id },
        ],
      }),
      handOff: routeMutation(build, 'POST /compare/:id/hand-off', {
        invalidatesTags: (_page, error, { params }) =>
          error?.code === 'offer_expired' ? [{ type: 'Comparison', id: params.id }] : [],
      }),
    }),
  });

export const {
  useComparisonsInfiniteQuery,
  useComparisonQuery,
  useBorrowerProfileQuery,
  useRefinancingQuery,
  useKeepTermsMutation,
  useCompareLoansMutation,
  useDeleteComparisonMutation,
  useHandOffMutation,
} = compareApi;
