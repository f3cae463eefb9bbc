import type { ApiClient, CallOptions } from '@csf/contract/client';
import { createAction } from '@reduxjs/toolkit';
import type { BaseQueryFn } from '@reduxjs/toolkit/query';
import { toFailure, type Failure } from '@/services/http/failure';
import { selectLanguage } from '@/store/device';
import type { AppDispatch, AppThunk } from '@/store/store';

type Call = (client: ApiClient, options: CallOptions) => Promise<unknown>;
type Outcome = { data: unknown } | { error: Failure };

export type BaseQuery = BaseQueryFn<Call, unknown, Failure, { erases?: boolean }>;

/** The server has erased something of the member's, which an earlier reply may still hold. */
export const recordsErased = createAction('cache/recordsErased');

function perform(call: Call, signal: AbortSignal): AppThunk<Promise<Outcome>> {
  return async (_dispatch, getState, { client }) => {
    try {
      return { data: await call(client, { signal }) };
    } catch (error) {
      return { error: toFailure(error, selectLanguage(getState())) };
    }
  };
}

export const baseQuery: BaseQuery = async (call, context, options) => {
  const dispatch: AppDispatch = context.dispatch;
  const outcome = await dispatch(perform(call, context.signal));
  if (options?.erases && 'data' in outcome) dispatch(recordsErased());
  return outcome;
};
