import { helpfulAnywhere } from '@csf/contract/raise/by-bureau';
import { inItemOrder, type RaiseItem, toggleItem } from '@csf/contract/raise/items';
import type { RaiseOverview, RaiseRequest } from '@csf/contract/raise/schemas';
import { skipToken } from '@reduxjs/toolkit/query';
import { useState } from 'react';
import type { RaiseParams } from '@/navigation/features/raise';
import { useRaiseRequestQuery } from '@/services/api/raise';

interface RaiseChoice {
  selected: RaiseItem[];
  /** The request whose bonus a notice led the member here to renew. */
  earlier: RaiseRequest | undefined;
  choose: (items: RaiseItem[]) => void;
  toggle: (item: RaiseItem) => void;
}

/**
 * Whatever can help starts selected, unless a link names items or a request to renew. In arrears
 * nothing is likely to, so the member picks for themselves.
 */
export function useRaiseChoice(
  overview: RaiseOverview | undefined,
  params: RaiseParams['Raise'],
): RaiseChoice {
  const [chosen, setChosen] = useState<RaiseItem[]>();
  const earlier = useRaiseRequestQuery(
    params?.renew ? { params: { id: params.renew } } : skipToken,
  );
  const helpful = overview?.situation === 'overdue' ? [] : helpfulAnywhere(overview?.bureaus ?? []);
  const named = inItemOrder(params?.items?.split(',') ?? []);
  const earned = earlier.currentData?.bureaus
    .flatMap(({ progress }) => progress)
    .filter(({ bonus }) => bonus !== null);
  const toRenew = earned && helpful.filter((item) => earned.some((each) => each.item === item));
  const selected = chosen ?? (named.length > 0 ? named : (toRenew ?? helpful));

  return {
    selected,
    earlier: earlier.currentData,
    choose: setChosen,
    toggle: (item) => setChosen(toggleItem(selected, item)),
  };
}
