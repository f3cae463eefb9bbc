import type { Comparison } from '@csf/contract/compare/schemas';
import type { ReactElement } from 'react';
import { Card } from '@/components/base/Card';
import { Fact, Row } from '@/components/base/Row';
import { Text } from '@/components/base/Text';
import { useOpenLink } from '@/hooks/useOpenLink';
import { useText } from '@/hooks/useText';
import { compareText } from './words';

/** For a member whom every lender declined: why, and where to turn that is not a loan shark. */
export function DeclineHelp({ declines }: Pick<Comparison, 'declines'>): ReactElement {
  const text = useText(compareText);
  const openLink = useOpenLink();
  const helplines = [
    { name: text.inclusiveFinance, help: text.inclusiveFinanceHelp, phone: '1397' },
    { name: text.creditRecovery, help: text.creditRecoveryHelp, phone: '1600-5500' },
  ];
  return (
    <>
      <Card title={text.whyDeclined}>
        {declines.map(({ reason, count }) => (
          <Fact key={reason} label={text.reasons[reason]} value={text.lenderCount(count)} />
        ))}
      </Card>
      <Card title={text.counsellingTitle}>
        <Text variant="small" color="muted">
          {text.counselling}
        </Text>
        {helplines.map(({ name, help, phone }) => (
          <Row
            key={phone}
            icon="call"
            title={name}
            subtitle={`${help} · ${phone}`}
            onPress={() => openLink(`tel:${phone}`)}
          />
        ))}
      </Card>
    </>
  );
}
