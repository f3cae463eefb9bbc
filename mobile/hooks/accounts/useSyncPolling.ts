import { SYNC_POLL_MS } from '@/services/api/link-refresh';
import { useOnline } from '@/hooks/useOnline';

/** Options that make a query ask again for as long as a sync is filling in its reply. */
export function useSyncPolling(isSyncing: boolean | undefined): { pollingInterval: number } {
  return { pollingInterval: useOnline() && isSyncing ? SYNC_POLL_MS : 0 };
}
