import { api } from './api';
import { routeQuery } from './endpoints';

const loansApi = api.injectEndpoints({
  endpoints: (build) => ({
    loans: routeQuery(build, 'GET /loans', { providesTags: ['Credit', 'Assets'] }),
  }),
});

export const { useLoansQuery } = loansApi;
