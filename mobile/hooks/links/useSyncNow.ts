import type { LinkDetail } from '@csf/contract/links/schemas';
import { showToast } from '@/components/base/Toast';
import { linkText } from '@/components/links/link-words';
import { unreadNames } from '@/components/links/unread';
import { useFailureToast } from '@/hooks/useFailureToast';
import { useText } from '@/hooks/useText';
import { useSyncLinkMutation } from '@/services/api/links';
import { serverNow } from '@/services/clock';

/** How far our idea of the server's time may be out. */
const CLOCK_SLACK_MS = 5000;

interface SyncNow {
  refresh: () => Promise<void>;
  isRefreshing: boolean;
}

/** Refreshes one link, and says what came of it: new balances, no answer yet, or what failed. */
export function useSyncNow(id: string, shown: LinkDetail | undefined): SyncNow {
  const text = useText(linkText);
  const toastFailure = useFailureToast();
  const [sync, { isLoading }] = useSyncLinkMutation();

  function report(link: LinkDetail, askedAt: number): void {
    const isRead =
      link.lastSyncAt !== shown?.lastSyncAt &&
      Date.parse(link.lastSyncAt) > askedAt - CLOCK_SLACK_MS;
    const unread = unreadNames(link, 'balance');
    if (link.status === 'expired') showToast(text.expired, 'danger');
    else if (link.status === 'failed')
      showToast(text.failures[link.failure ?? 'unavailable'], 'danger');
    else if (link.syncing && !isRead) showToast(text.stillWorking, 'neutral');
    else if (unread.length > 0) showToast(text.unread(unread), 'danger');
    else showToast(text.refreshed);
  }

  async function refresh(): Promise<void> {
    const askedAt = serverNow();
    await sync({ params: { id } })
      .unwrap()
      .then((link) => report(link, askedAt), toastFailure);
  }

  return { refresh, isRefreshing: isLoading };
}
