import { isRequestOpen } from '@csf/contract/raise/outcomes';
import type { RaiseRequest } from '@csf/contract/raise/schemas';
import { useIsFocused } from '@react-navigation/native';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import type { QueryResult } from '@/components/base/States';
import { api } from '@/services/api/api';
import { useRaiseRequestQuery, useRaiseRequestState } from '@/services/api/raise';
import { useAppDispatch } from '@/store/hooks';
import { useOnline } from '@/hooks/useOnline';

export const POLL_MS = 500;

/** A request, asked for again while it is open and in view. Each bureau's result refreshes whatever shows the score. */
export function useFollowedRaise(id: string | null): QueryResult<RaiseRequest> {
  const dispatch = useAppDispatch();
  const isFocused = useIsFocused();
  const isOnline = useOnline();
  const request = id === null ? skipToken : { params: { id } };
  const results = useRaiseRequestState(request).currentData?.bureaus ?? [];
  const endedCount = results.filter(({ status }) => !isRequestOpen(status)).length;
  const isOpen = endedCount < results.length;

  useEffect(() => {
    if (endedCount > 0) dispatch(api.util.invalidateTags(['Credit']));
  }, [dispatch, endedCount]);

  return useRaiseRequestQuery(request, {
    pollingInterval: isOpen && isFocused && isOnline ? POLL_MS : 0,
    skipPollingIfUnfocused: true,
  });
}
