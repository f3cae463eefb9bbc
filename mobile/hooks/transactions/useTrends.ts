import type { MonthFlows, NetWorthTrend } from '@csf/contract/transactions/schemas';
import type { QueryResult } from '@/components/base/States';
import { usePolling } from '@/hooks/usePolling';
import { useMonthFlowsQuery, useNetWorthTrendQuery } from '@/services/api/transactions';

interface Trends {
  flows: QueryResult<MonthFlows> & { data?: MonthFlows };
  trend: QueryResult<NetWorthTrend>;
  reread: () => Promise<unknown>;
}

/** A month's flows, the latest unless given, and net worth. Both follow a history that is arriving. */
export function useTrends(month?: string): Trends {
  const flows = useMonthFlowsQuery({ query: { month } });
  const trend = useNetWorthTrendQuery();
  const reread = (): Promise<unknown> => Promise.all([flows.refetch(), trend.refetch()]);
  const isFilling = flows.currentData?.current.coverage === 'fetching';
  usePolling({ ...flows, refetch: reread }, 'history', isFilling);
  return { flows, trend, reread };
}
