import { api } from './api';
import { routeMutation, routePages } from './endpoints';

const rateCutApi = api.enhanceEndpoints({ addTagTypes: ['Diagnoses'] }).injectEndpoints({
  endpoints: (build) => ({
    diagnoses: routePages(build, 'GET /rate-cut', { providesTags: ['Diagnoses'] }),
    diagnose: routeMutation(build, 'POST /rate-cut', {
      invalidatesTags: (diagnosis) => (diagnosis ? ['Diagnoses'] : []),
    }),
  }),
});

export const { useDiagnosesInfiniteQuery, useDiagnoseMutation } = rateCutApi;
