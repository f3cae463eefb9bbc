import type { Screens } from '@/navigation/types';
import { ConsentsScreen } from './ConsentsScreen';
import { CreditScreen } from './CreditScreen';
import { DocumentScreen } from './DocumentScreen';
import { MoreScreen } from './MoreScreen';
import { NotFoundScreen } from './NotFoundScreen';
import { ResetPasswordScreen } from './ResetPasswordScreen';
import { SignInScreen } from './SignInScreen';
import { SignUpScreen } from './SignUpScreen';
import { VerifyScreen } from './VerifyScreen';

/** The navigator holds Welcome and Home itself, so that they are in the first script. */
export const coreScreens = {
  SignIn: SignInScreen,
  SignUp: SignUpScreen,
  ResetPassword: ResetPasswordScreen,
  Verify: VerifyScreen,
  Consents: ConsentsScreen,
  Document: DocumentScreen,
  Credit: CreditScreen,
  More: MoreScreen,
  NotFound: NotFoundScreen,
} satisfies Screens;
