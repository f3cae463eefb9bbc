import { api } from './api';
import { routeMutation, routePages, routeQuery } from './endpoints';

// The plan and the standings follow the score, so whatever refreshes `Credit` refreshes them.
const raiseApi = api.enhanceEndpoints({ addTagTypes: ['Raise'] }).injectEndpoints({
  endpoints: (build) => ({
    raiseOverview: routeQuery(build, 'GET /raise/overview', { providesTags: ['Raise', 'Credit'] }),
    raiseHistory: routePages(build, 'GET /raise', { providesTags: ['Raise', 'Credit'] }),
    raiseRequest: routeQuery(build, 'GET /raise/:id'),
    startRaise: routeMutation(build, 'POST /raise', { invalidatesTags: ['Raise', 'Home'] }),
    stopRenewal: routeMutation(build, 'DELETE /raise/renewal', {
      invalidatesTags: ['Raise', 'Home'],
    }),
    recordedRaises: routeQuery(build, 'GET /raise/recorded', { providesTags: ['Raise'] }),
    recordRaise: routeMutation(build, 'POST /raise/recorded', {
      invalidatesTags: ['Raise', 'Credit'],
    }),
    correctRaise: routeMutation(build, 'PUT /raise/recorded/:id', {
      invalidatesTags: ['Raise', 'Credit'],
    }),
    deleteRaise: routeMutation(build, 'DELETE /raise/recorded/:id', {
      invalidatesTags: ['Raise', 'Credit'],
    }),
  }),
});

export const {
  useRaiseOverviewQuery,
  useRaiseHistoryInfiniteQuery,
  useRaiseRequestQuery,
  useStartRaiseMutation,
  useStopRenewalMutation,
  useRecordedRaisesQuery,
  useRecordRaiseMutation,
  useCorrectRaiseMutation,
  useDeleteRaiseMutation,
} = raiseApi;
