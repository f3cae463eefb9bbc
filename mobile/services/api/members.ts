import { api } from './api';
import { routeMutation, routePages, routeQuery } from './endpoints';

/** The session's `user` follows these replies. */
export const membersApi = api.injectEndpoints({
  endpoints: (build) => ({
    me: routeQuery(build, 'GET /me'),
    confirmCode: routeMutation(build, 'POST /auth/verify/confirm'),
    changeEmail: routeMutation(build, 'POST /auth/email', { invalidatesTags: ['Home'] }),
    sendNumberCode: routeMutation(build, 'POST /auth/number/start'),
    confirmNumber: routeMutation(build, 'POST /auth/number/confirm', { invalidatesTags: ['Home'] }),
    saveConsents: routeMutation(build, 'PUT /consents', {
      invalidatesTags: (consents) => (consents ? ['Me', 'Assets'] : []),
    }),
    consentHistory: routePages(build, 'GET /consents/history', { providesTags: ['Me'] }),
  }),
});

export const {
  useMeQuery,
  useConfirmCodeMutation,
  useChangeEmailMutation,
  useSendNumberCodeMutation,
  useConfirmNumberMutation,
  useSaveConsentsMutation,
  useConsentHistoryInfiniteQuery,
} = membersApi;
