import { useEffect, useEffectEvent } from 'react';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { refreshLinks, refreshOldLinks } from '@/store/link-refresh';

interface LinkRefresh {
  refresh: () => Promise<void>;
  isRefreshing: boolean;
}

/** Given the time of a screen's linked figures, it also refreshes old ones as the screen opens. */
export function useLinkRefresh(lastSyncAt?: string | null): LinkRefresh {
  const dispatch = useAppDispatch();
  const isRefreshing = useAppSelector(({ linkRefresh }) => linkRefresh.isRunning);
  const isLinked = Boolean(lastSyncAt);
  const refreshIfOld = useEffectEvent(() => dispatch(refreshOldLinks(lastSyncAt)));
  useEffect(() => {
    if (isLinked) refreshIfOld();
  }, [isLinked]);
  return { refresh: () => dispatch(refreshLinks()), isRefreshing };
}
