import type { Screens } from '@/navigation/types';
import { ResetPasswordScreen } from './ResetPasswordScreen';
import { SetupScreen } from './SetupScreen';
import { SignInScreen } from './SignInScreen';
import { SignUpScreen } from './SignUpScreen';
import { VerifyScreen } from './VerifyScreen';

export const authScreens = {
  SignIn: SignInScreen,
  SignUp: SignUpScreen,
  ResetPassword: ResetPasswordScreen,
  Setup: SetupScreen,
  Verify: VerifyScreen,
} satisfies Screens;
