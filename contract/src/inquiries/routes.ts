import { idParams, pageOf, pageQuery, type RouteTable } from '../route';
import { inquiry, inquiryInput, inquiryThread, supportHours } from './schemas';

export const inquiriesRoutes = {
  'GET /inquiries': {
    summary: "The member's inquiries, newest first",
    access: 'member',
    query: pageQuery,
    reply: pageOf(inquiry),
  },
  'POST /inquiries': {
    summary: 'Send an inquiry to support',
    access: 'member',
    needs: ['agents'],
    body: inquiryInput,
    reply: inquiryThread,
  },
  'GET /inquiries/hours': {
    summary: 'When support replies, and when it next opens',
    access: 'member',
    reply: supportHours,
  },
  'GET /inquiries/:id': {
    summary: 'An inquiry and its replies',
    access: 'member',
    params: idParams,
    reply: inquiryThread,
  },
  'POST /inquiries/:id/close': {
    summary: 'Close an inquiry',
    access: 'member',
    params: idParams,
    reply: inquiryThread,
  },
} satisfies RouteTable;
