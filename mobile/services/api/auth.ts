import { api } from './api';
import { routeMutation, routeQuery } from './endpoints';

const authApi = api.injectEndpoints({
  endpoints: (build) => ({
    signUp: routeMutation(build, 'POST /auth/sign-up'),
    signIn: routeMutation(build, 'POST /auth/sign-in'),
    confirmSignIn: routeMutation(build, 'POST /auth/sign-in/confirm'),
    verification: routeQuery(build, 'GET /auth/verify', { providesTags: ['Transient'] }),
    sendCode: routeMutation(build, 'POST /auth/verify/start'),
    sendResetCode: routeMutation(build, 'POST /auth/reset/start'),
    resetPassword: routeMutation(build, 'POST /auth/reset/confirm'),
  }),
});

export const {
  useSignUpMutation,
  useSignInMutation,
  useConfirmSignInMutation,
  useVerificationQuery,
  useSendCodeMutation,
  useSendResetCodeMutation,
  useResetPasswordMutation,
} = authApi;
