import type { Places } from '../place';

export type InquiriesParams = {
  Inquiries: undefined;
  InquiryCompose: undefined;
  Inquiry: { id: string };
};

export const inquiriesPlaces: Places<InquiriesParams> = {
  Inquiries: { path: 'inquiries' },
  InquiryCompose: { path: 'inquiries/new' },
  Inquiry: { path: 'inquiries/:id' },
};
