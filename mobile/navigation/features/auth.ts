import type { Places } from '../place';

export type AuthParams = {
  Verify: undefined;
  SignIn: undefined;
  SignUp: undefined;
  ResetPassword: undefined;
  Setup: { code?: string } | undefined;
};

export const authPlaces: Places<AuthParams> = {
  Verify: { path: 'verify', audience: 'unverified' },
  SignIn: { path: 'sign-in', audience: 'guest' },
  SignUp: { path: 'sign-up', audience: 'guest', needs: ['identity'] },
  ResetPassword: { path: 'reset-password', audience: 'guest' },
  Setup: { path: 'setup', audience: 'anyone' },
};
