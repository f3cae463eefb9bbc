import type { Home } from '@csf/contract/home/schemas';
import type { QueryResult } from '@/components/base/States';
import { usePolling } from '@/hooks/usePolling';
import { useRefetchOnReturn } from '@/hooks/useRefetchOnReturn';
import { useHomeQuery } from '@/services/api/home';

const START_SECONDS = 10;

/** Home's one request, repeated while a raise is under way and the member is looking. */
export function useHome(): QueryResult<Home> {
  // The store sends this request as it opens, before anything is drawn.
  const query = useHomeQuery(undefined, { refetchOnMountOrArgChange: START_SECONDS });
  usePolling(query, 'raiseOnHome', Boolean(query.currentData?.openRaise));
  useRefetchOnReturn(query.refetch);
  return query;
}
