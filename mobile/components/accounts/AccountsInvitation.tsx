import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '@/components/base/Button';
import { Text } from '@/components/base/Text';
import { ImportButton } from '@/components/imports/ImportButton';
import { useOffering } from '@/hooks/useOffering';
import { useText } from '@/hooks/useText';
import { totalsText } from './totals-words';

/** For a card whose member has no account that we know of. */
export function AccountsInvitation(): ReactElement {
  const text = useText(totalsText);
  const navigation = useNavigation();
  const canLink = useOffering().canOpen('LinkInstitution');
  return (
    <>
      <Text variant="small" color="muted">
        {canLink ? text.linkHelp : text.importHelp}
      </Text>
      {canLink && (
        <Button
          variant="secondary"
          icon="link"
          label={text.link}
          needsNetwork
          onPress={() => navigation.navigate('LinkInstitution')}
        />
      )}
      <ImportButton />
    </>
  );
}
