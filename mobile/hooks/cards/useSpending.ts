import type { CardTransaction, MonthOfCards } from '@csf/contract/cards/schemas';
import { seoulDay } from '@csf/contract/time/seoul';
import { useState } from 'react';
import type { Paging } from '@/components/base/Page';
import type { QueryResult } from '@/components/base/States';
import { useCardsQuery, useCardTransactionsInfiniteQuery } from '@/services/api/cards';
import { itemsOf } from '@/services/api/endpoints';
import { useRefetchWhileFetching } from '@/hooks/useRefetchWhileFetching';

export interface DayOfSpending {
  day: string;
  transactions: CardTransaction[];
}

interface Spending {
  cards: QueryResult<MonthOfCards>;
  transactions: QueryResult & Paging;
  days: DayOfSpending[];
  /** Undefined until the first reply, and for a member who has no card. */
  stepper?: { month: string; min: string; max: string; onChange: (month: string) => void };
  cardId: string | undefined;
  chooseCard: (cardId: string | undefined) => void;
  refresh: () => Promise<void>;
}

function byDay(newestFirst: CardTransaction[]): DayOfSpending[] {
  const days = new Map<string, CardTransaction[]>();
  for (const transaction of newestFirst) {
    const day = seoulDay(transaction.postedAt);
    days.set(day, [...(days.get(day) ?? []), transaction]);
  }
  return [...days].map(([day, transactions]) => ({ day, transactions }));
}

export function useSpending(): Spending {
  // No month means the server's present one, so a phone's wrong clock changes nothing.
  const [month, setMonth] = useState<string>();
  const [chosenId, chooseCard] = useState<string>();
  const cards = useCardsQuery({ query: { month } });
  // `data` outlives a change of month, which keeps the stepper in place while the next one loads.
  const latest = cards.data;
  const cardId = latest?.items.find(({ id }) => id === chosenId)?.id;
  const transactions = useCardTransactionsInfiniteQuery({ query: { month, cardId } });

  async function refresh(): Promise<void> {
    // In this order, so the rows are never older than totals that say the history is complete.
    await cards.refetch();
    await transactions.refetch();
  }
  useRefetchWhileFetching(cards, refresh);

  const hasHistory = latest && (latest.items.length > 0 || latest.firstMonth < latest.currentMonth);
  return {
    cards,
    transactions,
    days: cards.currentData ? byDay(itemsOf(transactions.currentData)) : [],
    stepper: hasHistory
      ? {
          month: month ?? latest.currentMonth,
          min: latest.firstMonth,
          max: latest.currentMonth,
          onChange: (next) => setMonth(next === latest.currentMonth ? undefined : next),
        }
      : undefined,
    cardId,
    chooseCard,
    refresh,
  };
}
