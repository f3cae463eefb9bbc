import type { Coverage } from '@csf/contract/cards/schemas';
import { useEffect, useEffectEvent } from 'react';
import type { QueryResult } from '@/components/base/States';
import { useOnline } from './useOnline';

const PAUSE_MS = 2000;

/** Asks again, a pause after each reply, while the cards' history is still arriving. */
export function useRefetchWhileFetching(
  query: QueryResult<{ coverage: Coverage }>,
  refetch: () => unknown = query.refetch,
): void {
  const isWaiting = useOnline() && query.currentData?.coverage === 'fetching' && !query.isFetching;
  const askAgain = useEffectEvent(refetch);
  useEffect(() => {
    if (!isWaiting) return;
    const timer = setTimeout(() => askAgain(), PAUSE_MS);
    return () => clearTimeout(timer);
  }, [isWaiting, query.fulfilledTimeStamp]);
}
