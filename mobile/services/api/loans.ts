import { api } from './api';
import { routeMutation, routeQuery } from './endpoints';

export const loansApi = api.injectEndpoints({
  endpoints: (build) => ({
    loans: routeQuery(build, 'GET /loans', { providesTags: ['Credit', 'Assets'] }),
    addLoan: routeMutation(build, 'POST /loans', { invalidatesTags: ['Assets'] }),
    changeLoan: routeMutation(build, 'PUT /loans/:id', { invalidatesTags: ['Assets'] }),
    deleteLoan: routeMutation(build, 'DELETE /loans/:id', { invalidatesTags: ['Assets'] }),
  }),
});

export const { useLoansQuery, useAddLoanMutation, useChangeLoanMutation, useDeleteLoanMutation } =
  loansApi;
