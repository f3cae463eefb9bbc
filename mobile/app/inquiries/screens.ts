import type { Screens } from '@/navigation/types';
import { InquiriesScreen } from './InquiriesScreen';
import { InquiryComposeScreen } from './InquiryComposeScreen';
import { InquiryScreen } from './InquiryScreen';

export const inquiriesScreens = {
  Inquiries: InquiriesScreen,
  InquiryCompose: InquiryComposeScreen,
  Inquiry: InquiryScreen,
} satisfies Screens;
