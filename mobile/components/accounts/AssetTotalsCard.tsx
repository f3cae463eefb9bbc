import type { AssetTotals } from '@csf/contract/home/schemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Card } from '@/components/base/Card';
import { useLinkRefresh } from '@/hooks/accounts/useLinkRefresh';
import { useText } from '@/hooks/useText';
import { AccountsInvitation } from './AccountsInvitation';
import { Totals } from './Totals';
import { totalsText } from './totals-words';

export function AssetTotalsCard({ assets }: { assets: AssetTotals | null }): ReactElement {
  const text = useText(totalsText);
  const navigation = useNavigation();
  const { run, isRunning } = useLinkRefresh();
  const seeAll = {
    label: text.seeAll,
    onPress: () => navigation.navigate('Tabs', { screen: 'Assets' }),
  };
  return (
    <Card title={text.title} action={assets ? seeAll : undefined}>
      {assets && <Totals totals={assets} isRefreshing={isRunning} renew={{ link: run }} />}
      {!assets?.accountCount && <AccountsInvitation />}
    </Card>
  );
}
