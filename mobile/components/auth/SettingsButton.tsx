import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { IconButton } from '@/components/base/Button';
import { useText } from '@/hooks/useText';
import { verifyText } from './words';

/** Before Home there is no More tab, yet signing out and deleting the account must stay in reach. */
export function SettingsButton(): ReactElement {
  const text = useText(verifyText);
  const navigation = useNavigation();
  return (
    <IconButton
      icon="settings"
      label={text.settings}
      onPress={() => navigation.navigate('Settings')}
    />
  );
}
