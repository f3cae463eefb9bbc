import type { Screens } from '@/navigation/types';
import { LinkConsentScreen } from './LinkConsentScreen';
import { LinkInstitutionScreen } from './LinkInstitutionScreen';
import { LinkReturnScreen } from './LinkReturnScreen';
import { LinkScreen } from './LinkScreen';

export const linksScreens = {
  LinkInstitution: LinkInstitutionScreen,
  LinkConsent: LinkConsentScreen,
  LinkReturn: LinkReturnScreen,
  Link: LinkScreen,
} satisfies Screens;
