import type { ReactElement } from 'react';
import { QueryState } from '@/components/base/States';
import { useRefetchWhileFetching } from '@/hooks/useRefetchWhileFetching';
import { useMonthFlowsQuery, useNetWorthTrendQuery } from '@/services/api/transactions';
import { MonthFlowsCard } from './MonthFlowsCard';
import { NetWorthCard } from './NetWorthCard';

/** Net worth and the latest month, for the room beside Assets. */
export function TrendCards(): ReactElement {
  const flows = useMonthFlowsQuery({ query: {} });
  const trend = useNetWorthTrendQuery();
  const reread = (): Promise<unknown> => Promise.all([flows.refetch(), trend.refetch()]);
  useRefetchWhileFetching({ ...flows, currentData: flows.currentData?.current }, reread);
  return (
    <>
      <QueryState query={trend}>{(reply) => <NetWorthCard {...reply} />}</QueryState>
      <QueryState query={flows}>{(reply) => <MonthFlowsCard {...reply} />}</QueryState>
    </>
  );
}
