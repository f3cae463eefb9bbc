import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '@/components/base/Button';
import { useOffering } from '@/hooks/useOffering';
import { useText } from '@/hooks/useText';
import { invitationText } from './invitation-words';

/** For an empty state. It stands back where an institution can be linked instead. */
export function ImportButton(): ReactElement {
  const text = useText(invitationText);
  const navigation = useNavigation();
  const canLink = useOffering().canOpen('LinkInstitution');
  return (
    <Button
      variant={canLink ? 'text' : 'primary'}
      icon="document-attach"
      label={text.action}
      onPress={() => navigation.navigate('Import')}
    />
  );
}
