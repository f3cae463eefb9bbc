import { total } from '@csf/contract/sums';
import type { Upcoming, UpcomingItem } from '@csf/contract/upcoming/schemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { AsOf } from '@/components/base/AsOf';
import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { Fact } from '@/components/base/Row';
import { EmptyState } from '@/components/base/States';
import { Total } from '@/components/cards/Total';
import { useLinkRefresh } from '@/hooks/accounts/useLinkRefresh';
import { useFormat } from '@/hooks/useFormat';
import { useOffering } from '@/hooks/useOffering';
import { useText } from '@/hooks/useText';
import { upcomingText } from './words';

function NothingDue(): ReactElement {
  const text = useText(upcomingText);
  const { navigate } = useNavigation();
  const { canOpen } = useOffering();
  const action = canOpen('LinkConsent')
    ? { label: text.openAssets, onPress: () => navigate('Tabs', { screen: 'Assets' }) }
    : { label: text.importFiles, onPress: () => navigate('Import') };
  return (
    <EmptyState icon="calendar" title={text.none} message={text.noneHelp}>
      <Button {...action} />
      <Button variant="text" label={text.addLoan} onPress={() => navigate('LoanForm')} />
    </EmptyState>
  );
}

export function ScheduleTotal({ to, items, income, freshness }: Upcoming): ReactElement {
  const text = useText(upcomingText);
  const format = useFormat();
  const recheck = useLinkRefresh();
  if (items.length + income.length === 0) return <NothingDue />;
  const sum = (list: UpcomingItem[]): number => total(list.map(({ amount }) => amount ?? 0));
  const payments = items.filter(({ isOwnTransfer }) => !isOwnTransfer);
  const label = payments.some(({ isEstimate }) => isEstimate) ? text.aboutToPay : text.toPay;
  return (
    <Card gap="sm">
      <Total label={label(format.shortDay(to))} won={sum(payments)}>
        <AsOf
          freshness={freshness}
          renew={{ link: recheck.run }}
          isRefreshing={recheck.isRunning}
        />
      </Total>
      {income.length > 0 && <Fact label={text.toReceive} value={format.won(sum(income))} />}
    </Card>
  );
}
