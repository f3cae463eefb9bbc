import { z } from 'zod';
import { inquiry, inquiryThread, replyInput } from '../inquiries/schemas';
import { reportContentInput, reportDraft, reportRequest, revision } from '../reports/schemas';
import { idParams, pageOf, type RouteTable } from '../route';
import { publishReceipt, queueQuery, replyReceipt } from './schemas';

export const agentRoutes = {
  'GET /agent/inquiries': {
    summary: 'Open inquiries, oldest first; with view=done, answered and closed ones, newest first',
    access: 'agent',
    query: queueQuery,
    reply: pageOf(inquiry),
  },
  'GET /agent/inquiries/:id': {
    summary: "A member's inquiry and its replies",
    access: 'agent',
    params: idParams,
    reply: inquiryThread,
  },
  'POST /agent/inquiries/:id/replies': {
    summary: 'Reply to an inquiry',
    access: 'agent',
    params: idParams,
    body: replyInput,
    reply: replyReceipt,
  },
  'GET /agent/reports': {
    summary: 'Open report requests, oldest first; with view=done, published ones, newest first',
    access: 'agent',
    query: queueQuery,
    reply: pageOf(reportRequest),
  },
  'GET /agent/reports/:id': {
    summary: 'A report request with its draft',
    access: 'agent',
    params: idParams,
    reply: reportDraft,
  },
  'PUT /agent/reports/:id': {
    summary: 'Save a draft, unless it has changed since the given revision',
    access: 'agent',
    params: idParams,
    body: reportContentInput.extend({ revision }),
    reply: reportDraft,
  },
  'POST /agent/reports/:id/publish': {
    summary: 'Publish the given revision of a draft',
    access: 'agent',
    params: idParams,
    body: z.object({ revision }),
    reply: publishReceipt,
  },
} satisfies RouteTable;
