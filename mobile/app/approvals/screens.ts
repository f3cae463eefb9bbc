import type { Screens } from '@/navigation/types';
import { CertificateSignInScreen } from './CertificateSignInScreen';

export const approvalsScreens = { CertificateSignIn: CertificateSignInScreen } satisfies Screens;
