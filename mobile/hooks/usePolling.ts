import { useIsFocused } from '@react-navigation/native';
import { useEffect, useEffectEvent } from 'react';
import type { QueryResult } from '@/components/base/States';
import { usePane } from '@/navigation/panes';
import { isFailure, isRefusal } from '@/services/http/failure';
import { useAppDispatch } from '@/store/hooks';
import { poll, type Pace } from '@/store/polling';

/** Reads a query again while it waits for something and its screen is in front. A refusal ends it. */
export function usePolling(
  { error, refetch }: Pick<QueryResult, 'error' | 'refetch'>,
  pace: Pace,
  isWaiting: boolean | undefined,
): void {
  const dispatch = useAppDispatch();
  const { side } = usePane();
  const isShown = useIsFocused() || side === 'list';
  const isPolling = isShown && isWaiting && !(isFailure(error) && isRefusal(error));
  const readAgain = useEffectEvent(async () => {
    await refetch();
    return false;
  });
  useEffect(() => {
    if (!isPolling) return undefined;
    const polling = new AbortController();
    void dispatch(poll(pace, () => readAgain(), polling.signal));
    return () => polling.abort();
  }, [dispatch, pace, isPolling]);
}
