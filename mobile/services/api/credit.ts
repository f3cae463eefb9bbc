import { api } from './api';
import { routeMutation, routePages, routeQuery } from './endpoints';

export const creditApi = api.injectEndpoints({
  endpoints: (build) => ({
    credit: routeQuery(build, 'GET /credit', { providesTags: ['Credit', 'Assets'] }),
    snapshots: routePages(build, 'GET /credit/snapshots', { providesTags: ['Credit'] }),
    checkScore: routeMutation(build, 'POST /credit/refresh', {
      invalidatesTags: (outcome) => (outcome ? ['Credit'] : []),
    }),
  }),
});

export const { useCreditQuery, useSnapshotsInfiniteQuery, useCheckScoreMutation } = creditApi;
