import { useState, type ReactElement } from 'react';
import { MonthStepper } from '@/components/base/MonthStepper';
import { Page } from '@/components/base/Page';
import { QueryState } from '@/components/base/States';
import { MonthFlowsCard } from '@/components/transactions/MonthFlowsCard';
import { NetWorthCard } from '@/components/transactions/NetWorthCard';
import { trendsText } from '@/components/transactions/words';
import { useTrends } from '@/hooks/transactions/useTrends';
import { useText } from '@/hooks/useText';

export function TrendsScreen(): ReactElement {
  const [month, setMonth] = useState<string>();
  const { flows, trend, reread } = useTrends(month);
  // `data` outlives a change of month, which keeps the stepper in place while the next one loads.
  const stepper = flows.data && (
    <MonthStepper
      month={month ?? flows.data.current.month}
      min={flows.data.firstMonth}
      max={flows.data.currentMonth}
      onChange={setMonth}
    />
  );
  return (
    <Page title={useText(trendsText).title} below={stepper} query={flows} onRefresh={reread}>
      <QueryState query={flows}>{(reply) => <MonthFlowsCard {...reply} />}</QueryState>
      <QueryState query={trend}>{(reply) => <NetWorthCard {...reply} />}</QueryState>
    </Page>
  );
}
