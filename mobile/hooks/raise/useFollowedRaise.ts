import { isRequestOpen } from '@csf/contract/raise/outcomes';
import type { RaiseRequest } from '@csf/contract/raise/schemas';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect } from 'react';
import type { QueryResult } from '@/components/base/States';
import { api } from '@/services/api/api';
import { useRaiseRequestQuery } from '@/services/api/raise';
import { useAppDispatch } from '@/store/hooks';
import { usePolling } from '@/hooks/usePolling';

/** A request, asked for again while it is open and in view. Each bureau's result refreshes whatever shows the score. */
export function useFollowedRaise(id: string | null): QueryResult<RaiseRequest> {
  const dispatch = useAppDispatch();
  const query = useRaiseRequestQuery(id === null ? skipToken : { params: { id } });
  const results = query.currentData?.bureaus ?? [];
  const endedCount = results.filter(({ status }) => !isRequestOpen(status)).length;
  usePolling(query, 'raise', endedCount < results.length);

  useEffect(() => {
    if (endedCount > 0) dispatch(api.util.invalidateTags(['Credit']));
  }, [dispatch, endedCount]);

  return query;
}
