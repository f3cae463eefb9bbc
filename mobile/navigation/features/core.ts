import type { Places } from '../place';

export type CoreParams = {
  Welcome: undefined;
  Verify: undefined;
  Consents: undefined;
  SignIn: undefined;
  SignUp: undefined;
  ResetPassword: undefined;
  Document: { name: 'terms' | 'privacy' };
  NotFound: undefined;
};

export const corePlaces: Places<CoreParams> = {
  Welcome: { path: 'welcome', audience: 'guest' },
  Verify: { path: 'verify', audience: 'unverified' },
  Consents: { path: 'consents', audience: 'verified' },
  SignIn: { path: 'sign-in', audience: 'guest' },
  SignUp: { path: 'sign-up', audience: 'guest' },
  ResetPassword: { path: 'reset-password', audience: 'guest' },
  Document: { path: 'documents/:name', audience: 'anyone' },
  NotFound: { path: '*', audience: 'anyone' },
};
