import { api } from './api';
import { routeMutation, routeQuery } from './endpoints';

const approvalsApi = api.enhanceEndpoints({ addTagTypes: ['CertificateSignIn'] }).injectEndpoints({
  endpoints: (build) => ({
    askApproval: routeMutation(build, 'POST /approvals'),
    approval: routeQuery(build, 'GET /approvals/:id', {
      providesTags: ['Transient'],
      keepUnusedDataFor: 0,
    }),
    cancelApproval: routeMutation(build, 'DELETE /approvals/:id'),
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
