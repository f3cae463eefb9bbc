import type { Screens } from '@/navigation/types';
import { ConsentsScreen } from './ConsentsScreen';
import { DocumentScreen } from './DocumentScreen';

export const consentsScreens = {
  Consents: ConsentsScreen,
  Document: DocumentScreen,
} satisfies Screens;
