import { api } from './api';
import { routeMutation, routePages, routeQuery } from './endpoints';

const inquiriesApi = api.enhanceEndpoints({ addTagTypes: ['Inquiries'] }).injectEndpoints({
  endpoints: (build) => ({
    inquiries: routePages(build, 'GET /inquiries', { providesTags: ['Inquiries'] }),
    inquiry: routeQuery(build, 'GET /inquiries/:id', { providesTags: ['Inquiries'] }),
    supportHours: routeQuery(build, 'GET /inquiries/hours', { providesTags: ['Transient'] }),
    sendInquiry: routeMutation(build, 'POST /inquiries', { invalidatesTags: ['Inquiries'] }),
    closeInquiry: routeMutation(build, 'POST /inquiries/:id/close', {
      invalidatesTags: ['Inquiries'],
    }),
  }),
});

export const {
  useInquiriesInfiniteQuery,
  useInquiryQuery,
  useSupportHoursQuery,
  useSendInquiryMutation,
  useCloseInquiryMutation,
} = inquiriesApi;
