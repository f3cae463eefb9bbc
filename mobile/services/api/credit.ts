import { api } from './api';
import { routeMutation, routePages, routeQuery } from './endpoints';

export const creditApi = api.injectEndpoints({
  endpoints: (build) => ({
    credit: routeQuery(build, 'GET /credit', { providesTags: ['Credit', 'Assets'] }),
    snapshots: routePages(build, 'GET /credit/snapshots', { providesTags: ['Credit'] }),
    // When the main bureau fails, the other may still have answered.
    checkScore: routeMutation(build, 'POST /credit/refresh', {
      invalidatesTags: ['Credit', 'Assets'],
    }),
    setWatch: routeMutation(build, 'PUT /credit/watch', { invalidatesTags: ['Credit'] }),
    dispute: routeMutation(build, 'PUT /credit/disputes/:id', { invalidatesTags: ['Credit'] }),
    dropDispute: routeMutation(build, 'DELETE /credit/disputes/:id', {
      invalidatesTags: ['Credit'],
    }),
    addScore: routeMutation(build, 'POST /credit/scores', { invalidatesTags: ['Credit'] }),
    changeScore: routeMutation(build, 'PUT /credit/scores/:id', { invalidatesTags: ['Credit'] }),
    deleteScore: routeMutation(build, 'DELETE /credit/scores/:id', { invalidatesTags: ['Credit'] }),
  }),
});

export const {
  useCreditQuery,
  useSnapshotsInfiniteQuery,
  useCheckScoreMutation,
  useSetWatchMutation,
  useDisputeMutation,
  useDropDisputeMutation,
  useAddScoreMutation,
  useChangeScoreMutation,
  useDeleteScoreMutation,
} = creditApi;
