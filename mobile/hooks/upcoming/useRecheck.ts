import { useFailureToast } from '@/hooks/useFailureToast';
import { useLinkRefresh } from '@/hooks/accounts/useLinkRefresh';

/** Reads the member's links again, as after they have moved money. */
export function useRecheck(): { run: () => void; isRunning: boolean } {
  const { refresh, isRefreshing } = useLinkRefresh();
  const toastFailure = useFailureToast();
  return { run: () => void refresh().catch(toastFailure), isRunning: isRefreshing };
}
