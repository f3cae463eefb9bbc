import { openingMonth } from '@csf/contract/cards/known';
import type { CardTransaction, MonthOfCards } from '@csf/contract/cards/schemas';
import { groupBy } from '@csf/contract/group-by';
import { seoulDay } from '@csf/contract/time/seoul';
import { useEffect, useState } from 'react';
import type { Paging } from '@/components/base/Page';
import type { QueryResult } from '@/components/base/States';
import { useCardsQuery, useCardTransactionsInfiniteQuery } from '@/services/api/cards';
import { gapsOf, itemsOf } from '@/services/api/endpoints';
import { useLinkRefresh } from '@/hooks/accounts/useLinkRefresh';
import { usePolling } from '@/hooks/usePolling';

export interface DayOfSpending {
  day: string;
  transactions: CardTransaction[];
}

interface Spending {
  cards: QueryResult<MonthOfCards>;
  transactions: QueryResult & Paging;
  days: DayOfSpending[];
  /** Undefined until the first reply, and for a member who has no card. */
  stepper?: { month: string; min: string; max: string };
  chooseMonth: (month: string) => void;
  cardId: string | undefined;
  chooseCard: (cardId: string | undefined) => void;
  /** Asks the issuers. */
  refresh: () => Promise<unknown>;
  isRefreshing: boolean;
}

function byDay(newestFirst: CardTransaction[]): DayOfSpending[] {
  const days = groupBy(newestFirst, ({ postedAt }) => seoulDay(postedAt));
  return [...days].map(([day, transactions]) => ({ day, transactions }));
}

/** Of the working link that was asked longest ago. Null when no card has one. */
function lastSyncOf({ items }: MonthOfCards): string | null {
  const linked = items.filter(
    ({ closed, linkStatus }) => !closed && linkStatus && linkStatus !== 'expired',
  );
  return linked.flatMap(({ freshness }) => freshness.asOf ?? []).sort()[0] ?? null;
}

export function useSpending(): Spending {
  const [chosenMonth, chooseMonth] = useState<string>();
  const [chosenId, chooseCard] = useState<string>();
  // No month means the server's present one, so a phone's wrong clock changes nothing.
  const present = useCardsQuery({ query: {} }).currentData;
  const shownMonth = chosenMonth ?? (present && (openingMonth(present) ?? present.currentMonth));
  const month = shownMonth === present?.currentMonth ? undefined : shownMonth;
  const cards = useCardsQuery({ query: { month } });
  const cardId = cards.data?.items.find(({ id }) => id === chosenId)?.id;
  const transactions = useCardTransactionsInfiniteQuery({ query: { month, cardId } });
  // Reading the rows can find a lost day, which totals made earlier do not know of.
  const isContradicted =
    gapsOf(transactions.currentData).length > 0 && cards.currentData?.coverage === 'complete';
  const { refetch } = cards;
  useEffect(() => {
    if (isContradicted) void refetch();
  }, [isContradicted, refetch]);
  const lastSyncAt = present ? lastSyncOf(present) : null;
  const issuers = useLinkRefresh(lastSyncAt);

  async function reread(): Promise<void> {
    // In this order, so the rows are never older than totals that say the history is complete.
    await cards.refetch();
    await transactions.refetch();
  }
  usePolling({ ...cards, refetch: reread }, 'history', cards.currentData?.coverage === 'fetching');

  const hasHistory =
    present && (present.items.length > 0 || present.firstMonth < present.currentMonth);
  return {
    cards,
    transactions,
    days: cards.currentData ? byDay(itemsOf(transactions.currentData)) : [],
    stepper:
      hasHistory && shownMonth
        ? { month: shownMonth, min: present.firstMonth, max: present.currentMonth }
        : undefined,
    chooseMonth,
    cardId,
    chooseCard,
    refresh: lastSyncAt ? issuers.run : reread,
    isRefreshing: issuers.isRunning,
  };
}
