import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '@/components/base/Button';
import { Stack } from '@/components/base/Layout';
import { EmptyState } from '@/components/base/States';
import { ImportButton } from '@/components/imports/ImportButton';
import { useOffering } from '@/hooks/useOffering';
import { useText } from '@/hooks/useText';
import { assetsText } from './assets-words';
import { totalsText } from './totals-words';

export function NoAssets(): ReactElement {
  const text = useText(assetsText);
  const { link, linkHelp, importHelp } = useText(totalsText);
  const { navigate } = useNavigation();
  const canLink = useOffering().canOpen('LinkInstitution');
  return (
    <EmptyState icon="wallet" title={text.empty} message={canLink ? linkHelp : importHelp}>
      <Stack gap="xs">
        {canLink && (
          <Button label={link} needsNetwork onPress={() => navigate('LinkInstitution')} />
        )}
        <ImportButton />
        <Button
          variant="text"
          icon="create"
          label={text.byHand}
          onPress={() => navigate('AccountForm')}
        />
      </Stack>
    </EmptyState>
  );
}
