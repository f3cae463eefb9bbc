import { api } from './api';
import { routeMutation, routeQuery } from './endpoints';

export const homeApi = api.injectEndpoints({
  endpoints: (build) => ({
    home: routeQuery(build, 'GET /home', { providesTags: ['Home', 'Credit', 'Assets'] }),
    dismissNotice: routeMutation(build, 'DELETE /notices/:id', { invalidatesTags: ['Home'] }),
  }),
});

export const { useHomeQuery, useDismissNoticeMutation } = homeApi;
