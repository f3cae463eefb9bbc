import { api } from './api';
import { routePages } from './endpoints';

const productsApi = api.injectEndpoints({
  endpoints: (build) => ({
    products: routePages(build, 'GET /products', {
      // Searches are left out of the device's cache, where they would crowd out the member's data.
      providesTags: (_pages, _error, request) => (request?.query?.q ? ['Transient'] : ['Credit']),
    }),
  }),
});

export const { useProductsInfiniteQuery } = productsApi;
