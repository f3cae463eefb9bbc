import { api } from './api';
import { routeMutation, routePages, routeQuery } from './endpoints';

const reportsApi = api.enhanceEndpoints({ addTagTypes: ['Reports'] }).injectEndpoints({
  endpoints: (build) => ({
    reports: routePages(build, 'GET /reports', { providesTags: ['Reports'] }),
    report: routeQuery(build, 'GET /reports/:id', { providesTags: ['Reports'] }),
    requestReport: routeMutation(build, 'POST /reports', { invalidatesTags: ['Reports'] }),
  }),
});

export const { useReportsInfiniteQuery, useReportQuery, useRequestReportMutation } = reportsApi;
