import type { Home } from '@csf/contract/home/schemas';
import { useIsFocused } from '@react-navigation/native';
import type { QueryResult } from '@/components/base/States';
import { homeApi, useHomeQuery } from '@/services/api/home';
import { useOnline } from '@/hooks/useOnline';
import { useRefetchOnReturn } from '@/hooks/useRefetchOnReturn';

const POLL_MS = 1500;
const START_SECONDS = 10;

/** Home's one request, repeated while a raise is under way and the member is looking. */
export function useHome(): QueryResult<Home> {
  const isFocused = useIsFocused();
  const isOnline = useOnline();
  const isRaising = Boolean(homeApi.endpoints.home.useQueryState().data?.openRaise);
  const query = useHomeQuery(undefined, {
    pollingInterval: isRaising && isFocused && isOnline ? POLL_MS : 0,
    skipPollingIfUnfocused: true,
    // The store sends this request as it opens, before anything is drawn.
    refetchOnMountOrArgChange: START_SECONDS,
  });
  useRefetchOnReturn(query.refetch);
  return query;
}
