import type { ReactElement } from 'react';
import { QueryState } from '@/components/base/States';
import { useTrends } from '@/hooks/transactions/useTrends';
import { MonthFlowsCard } from './MonthFlowsCard';
import { NetWorthCard } from './NetWorthCard';

/** Net worth and the latest month, for the room beside Assets, which says how to renew them. */
export function TrendCards(): ReactElement {
  const { flows, trend } = useTrends();
  return (
    <>
      <QueryState query={trend}>{(reply) => <NetWorthCard {...reply} />}</QueryState>
      <QueryState query={flows}>{(reply) => <MonthFlowsCard {...reply} brief="all" />}</QueryState>
    </>
  );
}
