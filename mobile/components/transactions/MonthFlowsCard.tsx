import type { MonthFlow, MonthFlows } from '@csf/contract/transactions/schemas';
import type { ReactElement } from 'react';
import { AsOf, type AsOfProps } from '@/components/base/AsOf';
import { Card } from '@/components/base/Card';
import { Divider } from '@/components/base/Layout';
import { Row } from '@/components/base/Row';
import { Text } from '@/components/base/Text';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import { trendsText } from './words';

const SUMS = [
  { name: 'moneyIn', icon: 'arrow-down', tone: 'primary' },
  { name: 'moneyOut', icon: 'arrow-up', tone: 'warning' },
  { name: 'regular', icon: 'repeat', tone: 'secondary' },
] as const;

export function MonthFlowsCard({
  current,
  previous,
  freshness,
  brief,
}: MonthFlows & Pick<AsOfProps, 'brief'>): ReactElement {
  const text = useText(trendsText);
  const format = useFormat();
  const won = (sum: number | null): string => (sum === null ? text.unknown : format.won(sum));

  function gapsOf(flow: MonthFlow): string[] {
    const month = format.monthName(flow.month);
    if (flow.coverage === 'fetching') return [text.fetching(month)];
    if (flow.moneyOut === null) return [text.untold(month)];
    return flow.unknownCardBills > 0 ? [text.unknownCard(month, won(flow.unknownCardBills))] : [];
  }
  const partial = [previous, current]
    .filter(({ coverage, moneyOut }) => coverage === 'partial' && moneyOut !== null)
    .map(({ month }) => format.monthName(month));
  const gaps = [
    ...(partial.length > 0 ? [text.partial(partial)] : []),
    ...gapsOf(current),
    ...gapsOf(previous),
  ];
  return (
    <Card title={text.flows} gap="sm">
      {SUMS.map(({ name, ...looks }) => (
        <Row
          key={name}
          {...looks}
          title={text[name]}
          value={won(current[name])}
          valueNote={`${format.monthName(previous.month)} ${won(previous[name])}`}
        />
      ))}
      {gaps.map((gap) => (
        <Text key={gap} variant="small" color="warning">
          {gap}
        </Text>
      ))}
      <Divider />
      <Text variant="caption" color="muted">
        {current.isOver
          ? text.flowsNote
          : `${text.running(format.monthName(current.month))} ${text.flowsNote}`}
      </Text>
      <AsOf freshness={freshness} brief={brief} />
    </Card>
  );
}
