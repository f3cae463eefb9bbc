import { defineFeature } from '../../platform/feature';
import { accessesTo } from './repository';
import {
  answerInquiry,
  inquiryQueue,
  openInquiry,
  openReport,
  publishReport,
  reportQueue,
  saveReport,
} from './console';
import { agentAccesses } from './tables';

export const agentFeature = defineFeature({
  routes: {
    'GET /agent/inquiries': (call, { query }) => inquiryQueue(call, query),
    'GET /agent/inquiries/:id': (call, { params }) => openInquiry(call, params.id),
    'POST /agent/inquiries/:id/replies': (call, { params, body }) =>
      answerInquiry(call, params.id, body),
    'GET /agent/reports': (call, { query }) => reportQueue(call, query),
    'GET /agent/reports/:id': (call, { params }) => openReport(call, params.id),
    'PUT /agent/reports/:id': (call, { params, body }) =>
      saveReport(call, { ...body, id: params.id }),
    'POST /agent/reports/:id/publish': (call, { params, body }) =>
      publishReport(call, { ...body, id: params.id }),
  },
  exports: [{ name: 'staffAccesses', tables: [agentAccesses], rows: accessesTo }],
});
