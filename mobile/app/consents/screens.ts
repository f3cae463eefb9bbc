import type { Screens } from '@/navigation/types';
import { ConsentHistoryScreen } from './ConsentHistoryScreen';
import { ConsentsScreen } from './ConsentsScreen';
import { DocumentScreen } from './DocumentScreen';

export const consentsScreens = {
  ConsentHistory: ConsentHistoryScreen,
  Consents: ConsentsScreen,
  Document: DocumentScreen,
} satisfies Screens;
