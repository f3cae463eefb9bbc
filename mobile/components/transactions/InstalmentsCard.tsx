import { instalmentParts } from '@csf/contract/transactions/instalments';
import type { ReactElement } from 'react';
import { Card } from '@/components/base/Card';
import { Fact } from '@/components/base/Row';
import { Text } from '@/components/base/Text';
import { useFormat } from '@/hooks/useFormat';
import { useText } from '@/hooks/useText';
import { transactionText } from './words';

export function InstalmentsCard({
  price,
  months,
}: {
  price: number;
  months: number;
}): ReactElement {
  const text = useText(transactionText);
  const { won } = useFormat();
  const { first, later } = instalmentParts(price, months);
  return (
    <Card title={text.instalments(months)}>
      <Fact label={text.firstBill} value={won(first)} />
      <Fact
        label={text.laterBills(months)}
        value={months > 2 ? text.each(won(later)) : won(later)}
      />
      <Text variant="small" color="muted">
        {text.instalmentsNote}
      </Text>
    </Card>
  );
}
