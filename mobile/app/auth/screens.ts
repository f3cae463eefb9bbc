import type { Screens } from '@/navigation/types';
import { ResetPasswordScreen } from './ResetPasswordScreen';
import { SignInScreen } from './SignInScreen';
import { SignUpScreen } from './SignUpScreen';
import { VerifyScreen } from './VerifyScreen';

export const authScreens = {
  SignIn: SignInScreen,
  SignUp: SignUpScreen,
  ResetPassword: ResetPasswordScreen,
  Verify: VerifyScreen,
} satisfies Screens;
