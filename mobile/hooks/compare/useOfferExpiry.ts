import { isExpired } from '@csf/contract/compare/rules';
import type { Offer } from '@csf/contract/compare/schemas';
import { useSyncExternalStore } from 'react';
import { serverNow } from '@/services/clock';

const TICK_MS = 1000;

function everySecond(onTick: () => void): () => void {
  const timer = setInterval(onTick, TICK_MS);
  return () => clearInterval(timer);
}

/** The server has said so, or the time has come: a cached offer expires offline too. */
function hasExpired(offer: Offer): boolean {
  return offer.expired || isExpired(offer, new Date(serverNow()));
}

export function useOfferExpired(offer: Offer): boolean {
  return useSyncExternalStore(everySecond, () => hasExpired(offer));
}

/** The offers that can still be taken. */
export function useOpenOffers(offers: Offer[]): Offer[] {
  // A snapshot is compared by identity, so it is text and not a new list each time.
  const expiredIds = useSyncExternalStore(everySecond, () =>
    offers.flatMap((offer) => (hasExpired(offer) ? offer.id : [])).join(),
  );
  return offers.filter((offer) => !expiredIds.split(',').includes(offer.id));
}
