import { api } from './api';
import { routeMutation, routePages, routeQuery } from './endpoints';

export const homeApi = api.injectEndpoints({
  endpoints: (build) => ({
    home: routeQuery(build, 'GET /home', { providesTags: ['Home', 'Credit', 'Assets'] }),
    notices: routePages(build, 'GET /notices', { providesTags: ['Home'] }),
    markRead: routeMutation(build, 'PUT /notices/read', {
      invalidatesTags: (reply) => (reply?.hadNotice ? ['Home'] : []),
    }),
    dismissNotice: routeMutation(build, 'DELETE /notices/:id', { invalidatesTags: ['Home'] }),
  }),
});

export const {
  useHomeQuery,
  useNoticesInfiniteQuery,
  useMarkReadMutation,
  useDismissNoticeMutation,
} = homeApi;
