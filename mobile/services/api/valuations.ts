import { api } from './api';
import { routeMutation, routePages } from './endpoints';

const valuationsApi = api.enhanceEndpoints({ addTagTypes: ['Valuations'] }).injectEndpoints({
  endpoints: (build) => ({
    valuations: routePages(build, 'GET /valuations', { providesTags: ['Valuations'] }),
    addresses: routePages(build, 'GET /addresses', { providesTags: ['Transient'] }),
    createValuation: routeMutation(build, 'POST /valuations', {
      invalidatesTags: (valuation) => (valuation ? ['Valuations'] : []),
    }),
    deleteValuation: routeMutation(build, 'DELETE /valuations/:id', {
      invalidatesTags: ['Valuations'],
    }),
  }),
});

export const {
  useValuationsInfiniteQuery,
  useAddressesInfiniteQuery,
  useCreateValuationMutation,
  useDeleteValuationMutation,
} = valuationsApi;
