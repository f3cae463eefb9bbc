import type { Gap } from '@csf/contract/freshness/schemas';
import { groupBy } from '@csf/contract/group-by';
import { seoulDay } from '@csf/contract/time/seoul';
import type { SearchFilter, Transaction } from '@csf/contract/transactions/schemas';
import { useState } from 'react';
import type { Paging } from '@/components/base/Page';
import type { QueryResult } from '@/components/base/States';
import { useSettledText } from '@/hooks/useSettledText';
import { gapsOf, itemsOf } from '@/services/api/endpoints';
import { useTransactionSearchInfiniteQuery } from '@/services/api/transactions';

export type Range = Omit<SearchFilter, 'q'>;

export interface FoundOnDay {
  day: string;
  rows: Transaction[];
}

interface Search {
  typed: string;
  type: (text: string) => void;
  range: Range;
  setRange: (range: Range) => void;
  isNarrowed: boolean;
  query: QueryResult & Paging;
  days: FoundOnDay[];
  gaps: Gap[];
}

export function hasBounds(range: Range): boolean {
  return Object.values(range).some((bound) => bound !== undefined);
}

export function useSearch(): Search {
  const [typed, type] = useState('');
  const q = useSettledText(typed);
  const [range, setRange] = useState<Range>({});

  const query = useTransactionSearchInfiniteQuery({ query: { q: q || undefined, ...range } });
  const byDay = groupBy(itemsOf(query.currentData), ({ postedAt }) => seoulDay(postedAt));
  const days = [...byDay].map(([day, rows]) => ({ day, rows }));
  return {
    typed,
    type,
    range,
    setRange,
    isNarrowed: q !== '' || hasBounds(range),
    query,
    days,
    gaps: gapsOf(query.currentData),
  };
}
