import type { AssetTotals } from '@csf/contract/home/schemas';
import { useEffect, useEffectEvent } from 'react';
import { AppState } from 'react-native';
import { useOffering } from '@/hooks/useOffering';
import { useRefreshLinksMutation } from '@/services/api/link-refresh';
import { serverNow } from '@/services/clock';
import { useOnline } from '@/hooks/useOnline';

const FRESH_MS = 60_000;

interface LinkRefresh {
  refresh: () => Promise<unknown>;
  isRefreshing: boolean;
}

/**
 * Banks allow background syncs only weekly, so fresh figures come from asking when the app opens
 * or comes back. Home, Assets and Spending share one refresh.
 */
export function useLinkRefresh(
  totals: Pick<AssetTotals, 'lastSyncAt'> | null | undefined,
): LinkRefresh {
  const [refresh, last] = useRefreshLinksMutation({ fixedCacheKey: 'link refresh' });
  const { has } = useOffering();
  const canRefresh = useOnline() && has('mydata') && Boolean(totals?.lastSyncAt);

  const refreshIfStale = useEffectEvent(() => {
    const isFresh = serverNow() - Date.parse(totals?.lastSyncAt ?? '') < FRESH_MS;
    const justAsked = Date.now() - (last.startedTimeStamp ?? 0) < FRESH_MS;
    if (!isFresh && !justAsked) void refresh();
  });

  useEffect(() => {
    if (!canRefresh) return;
    refreshIfStale();
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') refreshIfStale();
    });
    return () => subscription.remove();
  }, [canRefresh]);

  return { refresh: async () => has('mydata') && refresh().unwrap(), isRefreshing: last.isLoading };
}
