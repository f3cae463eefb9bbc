import type { Institution } from '@csf/contract/institutions/schemas';
import { api } from './api';
import { routeMutation, routeQuery } from './endpoints';
import { everyPage } from './every-page';

const linksApi = api.injectEndpoints({
  endpoints: (build) => ({
    // The whole directory is small, and having it makes search answer on each key.
    institutions: build.query<Institution[], void>({
      query: () => async (client, options) => {
        const all = await everyPage((query) =>
          client.call('GET /institutions', { query }, options),
        );
        return all.items;
      },
    }),
    link: routeQuery(build, 'GET /links/:id', { providesTags: ['Assets'] }),
    bankPage: routeMutation(build, 'POST /links/bank-page'),
    createLink: routeMutation(build, 'POST /links', { invalidatesTags: ['Assets'] }),
    syncLink: routeMutation(build, 'POST /links/:id/sync', { invalidatesTags: ['Assets'] }),
    unlink: routeMutation(build, 'DELETE /links/:id', { invalidatesTags: ['Assets'] }),
  }),
});

export const {
  useInstitutionsQuery,
  useLinkQuery,
  useBankPageMutation,
  useCreateLinkMutation,
  useSyncLinkMutation,
  useUnlinkMutation,
} = linksApi;
