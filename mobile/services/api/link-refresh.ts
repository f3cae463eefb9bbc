import { api } from './api';

export const SYNC_POLL_MS = 1000;
const MOST_POLLS = 30;

// Apart from the other link calls, because Home needs it in the browser's first script.
const linkRefreshApi = api.injectEndpoints({
  endpoints: (build) => ({
    /** Ends when the syncs do, so that whatever shows linked data is then read again. */
    refreshLinks: build.mutation<null, void>({
      invalidatesTags: ['Assets'],
      query: () => async (client, options) => {
        let links = await client.call('POST /links/sync', {}, options);
        for (let poll = 0; poll < MOST_POLLS && links.items.some((it) => it.syncing); poll += 1) {
          await new Promise((resolve) => setTimeout(resolve, SYNC_POLL_MS));
          links = await client.call('GET /links', { query: { limit: 100 } }, options);
        }
        return null;
      },
    }),
  }),
});

export const { useRefreshLinksMutation } = linkRefreshApi;
