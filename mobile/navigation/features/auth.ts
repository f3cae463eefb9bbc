import type { Places } from '../place';

export type AuthParams = {
  Verify: undefined;
  SignIn: undefined;
  SignUp: undefined;
  ResetPassword: undefined;
};

export const authPlaces: Places<AuthParams> = {
  Verify: { path: 'verify', audience: 'unverified' },
  SignIn: { path: 'sign-in', audience: 'guest' },
  SignUp: { path: 'sign-up', audience: 'guest' },
  ResetPassword: { path: 'reset-password', audience: 'guest' },
};
