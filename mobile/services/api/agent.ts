import { api } from './api';
import { routeMutation, routePages, routeQuery } from './endpoints';

/** Other people's records are never stored on the device, nor kept once they leave the screen. */
const READ = { providesTags: ['Agent', 'Transient'], keepUnusedDataFor: 0 } as const;
const WRITE = { invalidatesTags: ['Agent'] } as const;

export const agentApi = api.enhanceEndpoints({ addTagTypes: ['Agent'] }).injectEndpoints({
  endpoints: (build) => ({
    inquiryQueue: routePages(build, 'GET /agent/inquiries', READ),
    agentInquiry: routeQuery(build, 'GET /agent/inquiries/:id', READ),
    sendReply: routeMutation(build, 'POST /agent/inquiries/:id/replies', WRITE),
    reportQueue: routePages(build, 'GET /agent/reports', READ),
    reportDraft: routeQuery(build, 'GET /agent/reports/:id', READ),
    saveReportDraft: routeMutation(build, 'PUT /agent/reports/:id', WRITE),
    publishReport: routeMutation(build, 'POST /agent/reports/:id/publish', WRITE),
  }),
});

export const {
  useInquiryQueueInfiniteQuery,
  useAgentInquiryQuery,
  useSendReplyMutation,
  useReportQueueInfiniteQuery,
  useReportDraftQuery,
  useSaveReportDraftMutation,
  usePublishReportMutation,
} = agentApi;
