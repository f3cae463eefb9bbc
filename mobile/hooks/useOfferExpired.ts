import { isExpired } from '@csf/contract/compare/rules';
import type { Offer } from '@csf/contract/compare/schemas';
import { useCallback, useSyncExternalStore } from 'react';
import { serverNow } from '@/services/clock';

const TICK_MS = 1000;

/** True once the server has said so, or the time has come: a cached offer expires offline too. */
export function useOfferExpired(offer: Offer): boolean {
  const subscribe = useCallback(
    (onTick: () => void) => {
      const timer = offer.expired ? undefined : setInterval(onTick, TICK_MS);
      return () => clearInterval(timer);
    },
    [offer.expired],
  );
  return useSyncExternalStore(
    subscribe,
    () => offer.expired || isExpired(offer, new Date(serverNow())),
  );
}
