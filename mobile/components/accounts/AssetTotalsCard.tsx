import type { AssetTotals } from '@csf/contract/home/schemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '@/components/base/Button';
import { Card } from '@/components/base/Card';
import { Text } from '@/components/base/Text';
import { ImportButton } from '@/components/imports/ImportButton';
import { useLinkRefresh } from '@/hooks/accounts/useLinkRefresh';
import { useOffering } from '@/hooks/useOffering';
import { useText } from '@/hooks/useText';
import { Totals } from './Totals';
import { totalsText } from './totals-words';

export function AssetTotalsCard({ assets }: { assets: AssetTotals | null }): ReactElement {
  const text = useText(totalsText);
  const navigation = useNavigation();
  const { canOpen } = useOffering();
  const { isRefreshing } = useLinkRefresh(assets);

  if (!assets) {
    return (
      <Card title={text.title}>
        <Text variant="small" color="muted">
          {canOpen('LinkInstitution') ? text.linkHelp : text.importHelp}
        </Text>
        {canOpen('LinkInstitution') && (
          <Button
            variant="secondary"
            icon="link"
            label={text.link}
            needsNetwork
            onPress={() => navigation.navigate('LinkInstitution')}
          />
        )}
        <ImportButton />
      </Card>
    );
  }
  const seeAll = (): void => navigation.navigate('Tabs', { screen: 'Assets' });
  return (
    <Card title={text.title} action={{ label: text.seeAll, onPress: seeAll }}>
      <Totals totals={assets} isRefreshing={isRefreshing} />
    </Card>
  );
}
