import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/base/States';
import { useText } from '@/hooks/useText';
import { invitationText } from './invitation-words';

export function ImportInvitation(): ReactElement {
  const text = useText(invitationText);
  const navigation = useNavigation();
  return (
    <EmptyState
      icon="document-attach"
      title={text.title}
      message={text.message}
      action={{ label: text.start, onPress: () => navigation.navigate('Import') }}
    />
  );
}
