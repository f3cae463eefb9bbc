import { createAction } from '@reduxjs/toolkit';
import {
  createApi,
  type CombinedState,
  type EndpointDefinitions,
} from '@reduxjs/toolkit/query/react';
import { baseQuery } from './base-query';

const DAY_SECONDS = 24 * 60 * 60;

export type ApiState = CombinedState<EndpointDefinitions, string, 'api'>;
export const cacheRestored = createAction<ApiState>('cache/restored');

/** Features inject their endpoints, and add tags of their own with `enhanceEndpoints`. */
export const api = createApi({
  baseQuery,
  // `Assets` marks whatever derives from linked data. A reply tagged `Transient` is never stored.
  tagTypes: ['Home', 'Credit', 'Assets', 'Me', 'Transient'],
  // A screen shows its last reply at once, and asks again.
  keepUnusedDataFor: DAY_SECONDS,
  refetchOnMountOrArgChange: true,
  refetchOnReconnect: true,
  refetchOnFocus: true,
  extractRehydrationInfo: (action) => (cacheRestored.match(action) ? action.payload : undefined),
  endpoints: () => ({}),
});
