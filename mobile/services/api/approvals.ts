import { api } from './api';
import { routeMutation, routeQuery } from './endpoints';

/** What going ahead with an approval can change. */
export const APPROVAL_CHANGES = ['Home', 'Credit', 'Assets'] as const;

export const approvalsApi = api
  .enhanceEndpoints({ addTagTypes: ['CertificateSignIn'] })
  .injectEndpoints({
    endpoints: (build) => ({
      askApproval: routeMutation(build, 'POST /approvals'),
      approval: routeQuery(build, 'GET /approvals/:id', {
        providesTags: ['Transient'],
        keepUnusedDataFor: 0,
      }),
      // The server may have gone ahead just before.
      cancelApproval: routeMutation(build, 'DELETE /approvals/:id', {
        invalidatesTags: APPROVAL_CHANGES,
      }),
      presentCertificate: routeMutation(build, 'POST /auth/cert'),
      certificateSignIn: routeQuery(build, 'GET /auth/cert/sign-in', {
        providesTags: ['CertificateSignIn'],
      }),
      setCertificateSignIn: routeMutation(build, 'PUT /auth/cert/sign-in', {
        invalidatesTags: ['CertificateSignIn'],
      }),
    }),
  });

export const {
  useAskApprovalMutation,
  useApprovalQuery,
  useCancelApprovalMutation,
  usePresentCertificateMutation,
  useCertificateSignInQuery,
  useSetCertificateSignInMutation,
} = approvalsApi;
