import type { AssetTotals } from '@csf/contract/home/schemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Card } from '@/components/base/Card';
import { useLinkRefresh } from '@/hooks/accounts/useLinkRefresh';
import { useFailureToast } from '@/hooks/useFailureToast';
import { useText } from '@/hooks/useText';
import { AccountsInvitation } from './AccountsInvitation';
import { Totals } from './Totals';
import { totalsText } from './totals-words';

export function AssetTotalsCard({ assets }: { assets: AssetTotals | null }): ReactElement {
  const text = useText(totalsText);
  const navigation = useNavigation();
  const toastFailure = useFailureToast();
  const { refresh, isRefreshing } = useLinkRefresh();
  const seeAll = {
    label: text.seeAll,
    onPress: () => navigation.navigate('Tabs', { screen: 'Assets' }),
  };
  const renew = { link: () => void refresh().catch(toastFailure) };
  return (
    <Card title={text.title} action={assets ? seeAll : undefined}>
      {assets && <Totals totals={assets} isRefreshing={isRefreshing} renew={renew} />}
      {!assets?.accountCount && <AccountsInvitation />}
    </Card>
  );
}
