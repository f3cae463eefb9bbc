import type { NetWorthTrend } from '@csf/contract/transactions/schemas';
import { useState, type ReactElement } from 'react';
import { AsOf } from '@/components/base/AsOf';
import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { Divider } from '@/components/base/Layout';
import { LineChart } from '@/components/base/LineChart';
import { Fact } from '@/components/base/Row';
import { Text } from '@/components/base/Text';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import { trendsText } from './words';

export function NetWorthCard({ months, leftOut, freshness }: NetWorthTrend): ReactElement {
  const text = useText(trendsText);
  const format = useFormat();
  const [showsMonths, setShowsMonths] = useState(false);
  const known = months.flatMap(({ month, netWorth }) =>
    netWorth === null ? [] : { month, netWorth },
  );
  const [first, last] = [known[0], known.at(-1)];
  if (!first || !last) {
    return (
      <Card title={text.netWorth}>
        <Text color="muted">{text.tooShort}</Text>
      </Card>
    );
  }

  const until =
    last.month === months.at(-1)?.month ? text.now : text.endOf(format.month(last.month));
  const summary = text.change(
    format.month(first.month),
    until,
    format.signedWon(last.netWorth - first.netWorth),
  );
  function axisLabel(won: number): string {
    const [size, unit] = text.units.find(([least]) => Math.abs(won) >= least) ?? [1, ''];
    return `${Number((won / size).toPrecision(5))}${unit}`;
  }
  return (
    <Card title={leftOut.length > 0 ? text.partOfNetWorth : text.netWorth} gap="sm">
      <Text variant="small">{summary}</Text>
      <AsOf freshness={freshness} brief="all" />
      <LineChart
        points={known.map(({ month, netWorth }) => ({
          label: format.monthName(month),
          value: netWorth,
        }))}
        summary={summary}
        formatValue={axisLabel}
        axisWidth={58}
      />
      {known.length < months.length && (
        <Text variant="caption" color="muted">
          {text.monthsMissing}
        </Text>
      )}
      {showsMonths &&
        [...known]
          .reverse()
          .map(({ month, netWorth }) => (
            <Fact key={month} label={format.month(month)} value={format.won(netWorth)} />
          ))}
      <Button
        variant="text"
        compact
        label={showsMonths ? text.hideMonths : text.showMonths}
        onPress={() => setShowsMonths(!showsMonths)}
      />
      {leftOut.length > 0 && (
        <>
          <Divider />
          <Text variant="small" weight="600">
            {text.leftOut}
          </Text>
          {leftOut.map(({ id, name, amount }) => (
            <Fact
              key={id}
              label={name}
              value={amount === null ? text.unknown : format.won(amount)}
            />
          ))}
        </>
      )}
    </Card>
  );
}
