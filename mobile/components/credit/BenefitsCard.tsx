import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Card } from '@/components/base/Card';
import { Row } from '@/components/base/Row';
import { useOffering } from '@/hooks/useOffering';
import { useText } from '@/hooks/useText';
import { creditText } from './words';

export function BenefitsCard(): ReactElement {
  const text = useText(creditText);
  const navigation = useNavigation();
  const { canOpen } = useOffering();
  const compare = (): void => navigation.navigate('Compare');
  return (
    <Card title={text.benefits} gap="sm">
      {canOpen('Compare') && (
        <>
          <Row
            icon="trending-down"
            title={text.newLoans}
            subtitle={text.newLoansNote}
            onPress={compare}
          />
          <Row
            icon="swap-horizontal"
            title={text.refinance}
            subtitle={text.refinanceNote}
            onPress={compare}
          />
        </>
      )}
      <Row
        icon="cut"
        title={text.rateCut}
        subtitle={text.rateCutNote}
        onPress={() => navigation.navigate('RateCut')}
      />
    </Card>
  );
}
