import type { Places } from '../place';

export type ApprovalsParams = {
  CertificateSignIn: undefined;
};

export const approvalsPlaces: Places<ApprovalsParams> = {
  CertificateSignIn: { path: 'sign-in/certificate', audience: 'guest', needs: ['identity'] },
};
