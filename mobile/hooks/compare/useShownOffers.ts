import { bestPick, type OfferPick } from '@csf/contract/compare/best-pick';
import { rankBySaving, type Saving } from '@csf/contract/compare/refinance/saving';
import type { Position } from '@csf/contract/compare/refinance/schemas';
import type { Comparison, Offer } from '@csf/contract/compare/schemas';
import { useMemo, useState } from 'react';
import { useOpenOffers } from './useOfferExpiry';

const NONE: Offer[] = [];

export interface ShownOffers {
  /** The open offer that saves the most. It is not among `listed`. */
  best?: { offer: Offer; saving: Saving };
  /** With no loan to replace, the best open offer. Nor is it among `listed`. */
  pick: OfferPick<Offer> | null;
  listed: Offer[];
  savesAny: boolean;
  dearerCount: number;
  isDearerShown: boolean;
  toggleDearer: () => void;
}

/** What is borrowed may be less than the limit, and less than the loan. */
function asLent(whole: Offer): { rate: number; limit: number; whole: Offer } {
  return { rate: whole.rate, limit: whole.principal, whole };
}

/** By rate or, against a loan that they would replace, by saving, with the dearer ones folded away. */
export function useShownOffers(
  comparison: Comparison | undefined,
  position: Position | null,
): ShownOffers {
  const { offers = NONE, amount = 0 } = comparison ?? {};
  const [isDearerShown, setDearerShown] = useState(false);
  const open = useOpenOffers(offers);
  const ranked = useMemo(
    () =>
      (position ? rankBySaving(position, offers.map(asLent)) : []).map(({ offer, saving }) => ({
        offer: offer.whole,
        saving,
      })),
    [position, offers],
  );
  const cheaper = ranked.filter(({ saving }) => saving.wonPerYear > 0);
  const best = cheaper.find(({ offer }) => open.includes(offer));
  const listed = (isDearerShown ? ranked : cheaper).flatMap((each) =>
    each === best ? [] : each.offer,
  );
  const pick = position ? null : bestPick(open, amount);
  return {
    best,
    pick,
    listed: position ? listed : offers.filter((offer) => offer !== pick?.offer),
    savesAny: cheaper.length > 0,
    dearerCount: ranked.length - cheaper.length,
    isDearerShown,
    toggleDearer: () => setDearerShown(!isDearerShown),
  };
}
