import { REQUEST_TIMEOUT_MS, type ApiClient, type CallOptions } from '@csf/contract/client';
import type { ImportFile, ImportReply, ImportRequest } from '@csf/contract/imports/schemas';
import { api } from './api';
import { routeMutation, routePages } from './endpoints';

/** About 0.8 Mbit/s, at which the largest upload takes nearly five minutes. */
const SLOW_BYTES_PER_MS = 100;
const CHANGED = ['Imports', 'Assets', 'Credit', 'Home'] as const;

export type Upload = [ImportFile, ...ImportFile[]];

function send([first, ...others]: Upload, preview: boolean, idempotencyKey: string) {
  const body: ImportRequest = { ...first, preview, others };
  const timeLimitMs = [first, ...others].reduce(
    (sum, { file }) => sum + REQUEST_TIMEOUT_MS + file.length / SLOW_BYTES_PER_MS,
    0,
  );
  return (client: ApiClient, options: CallOptions) =>
    client.call('POST /imports', { body }, { ...options, idempotencyKey, timeLimitMs });
}

const importsApi = api.enhanceEndpoints({ addTagTypes: ['Imports'] }).injectEndpoints({
  endpoints: (build) => ({
    imports: routePages(build, 'GET /imports', { providesTags: ['Imports'] }),
    // With no key, since a preview stores nothing, and the files must not be kept for a retry.
    previewImport: build.mutation<ImportReply, Upload>({ query: (files) => send(files, true, '') }),
    // A failure refreshes too: the files may have been stored, and only the reply lost.
    saveImport: build.mutation<ImportReply, { files: Upload; key: string }>({
      query: ({ files, key }) => send(files, false, key),
      invalidatesTags: CHANGED,
    }),
    undoImport: routeMutation(build, 'DELETE /imports/:id', { invalidatesTags: CHANGED }),
  }),
});

export const {
  useImportsInfiniteQuery,
  usePreviewImportMutation,
  useSaveImportMutation,
  useUndoImportMutation,
} = importsApi;
