import { useEffect, useEffectEvent } from 'react';
import { useFailureToast } from '@/hooks/useFailureToast';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { refreshLinks, refreshOldLinks } from '@/store/link-refresh';

interface LinkRefresh {
  /** Reads the member's links again, and shows a failure. */
  run: () => Promise<void>;
  isRunning: boolean;
}

/** Given the time of a screen's linked figures, it also refreshes old ones as the screen opens. */
export function useLinkRefresh(lastSyncAt?: string | null): LinkRefresh {
  const dispatch = useAppDispatch();
  const toastFailure = useFailureToast();
  const isRunning = useAppSelector(({ linkRefresh }) => linkRefresh.isRunning);
  const isLinked = Boolean(lastSyncAt);
  const refreshIfOld = useEffectEvent(() => dispatch(refreshOldLinks(lastSyncAt)));
  useEffect(() => {
    if (isLinked) refreshIfOld();
  }, [isLinked]);
  return { run: () => dispatch(refreshLinks()).catch(toastFailure), isRunning };
}
