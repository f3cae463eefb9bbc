import type { Places } from '../place';

export type InquiriesParams = {
  Inquiries: undefined;
  InquiryCompose: undefined;
  Inquiry: { id: string };
};

export const inquiriesPlaces: Places<InquiriesParams> = {
  Inquiries: { path: 'inquiries', needs: ['agents'] },
  InquiryCompose: { path: 'inquiries/new', needs: ['agents'] },
  Inquiry: { path: 'inquiries/:id' },
};
