import { everyPage, inFull } from '../../platform/export-part';
import { defineFeature } from '../../platform/feature';
import { closeInquiry, sendInquiry, supportHours } from './asking';
import { listInquiries } from './repository';
import { readThread } from './service';
import { inquirySettings } from './settings';
import { inquiries, inquiryReplies } from './tables';

export const inquiriesFeature = defineFeature({
  routes: {
    'GET /inquiries': ({ context, member }, { query }) => listInquiries(context, member, query),
    'POST /inquiries': (call, { body }) => sendInquiry(call, body),
    'GET /inquiries/hours': ({ context }) => supportHours(context),
    'GET /inquiries/:id': ({ context, member }, { params }) =>
      readThread(context.db, member, params.id),
    'POST /inquiries/:id/close': (call, { params }) => closeInquiry(call, params.id),
  },
  settings: [inquirySettings],
  exports: [
    {
      name: 'inquiries',
      tables: [inquiries, inquiryReplies],
      rows: (call) =>
        inFull(
          everyPage(call, (query) => listInquiries(call.context, call.member, query)),
          (id) => readThread(call.context.db, call.member, id),
        ),
    },
  ],
});
