import type { MonthFlow, MonthFlows } from '@csf/contract/transactions/schemas';
import type { ReactElement } from 'react';
import { AsOf } from '@/components/base/AsOf';
import { Banner } from '@/components/base/Banner';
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

export function MonthFlowsCard({ current, previous, freshness }: MonthFlows): ReactElement {
  const text = useText(trendsText);
  const format = useFormat();
  const won = (sum: number | null): string => (sum === null ? text.unknown : format.won(sum));

  function gapsOf(flow: MonthFlow): string[] {
    const month = format.monthName(flow.month);
    if (flow.coverage === 'fetching') return [text.fetching(month)];
    if (flow.moneyOut === null) return [text.untold(month)];
    return [
      ...(flow.coverage === 'partial' ? [text.partial(month)] : []),
      ...(flow.unknownCardBills > 0 ? [text.unknownCard(month, won(flow.unknownCardBills))] : []),
    ];
  }
  const gaps = [...gapsOf(current), ...gapsOf(previous)];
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
      {gaps.length > 0 && <Banner tone="warning" message={gaps.join('\n')} />}
      <Divider />
      <Text variant="caption" color="muted">
        {current.isOver
          ? text.flowsNote
          : `${text.running(format.monthName(current.month))} ${text.flowsNote}`}
      </Text>
      <AsOf freshness={freshness} />
    </Card>
  );
}
