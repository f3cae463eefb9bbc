import { offers } from '@csf/contract/config/offering';
import type { Home } from '@csf/contract/home/schemas';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/base/States';
import { useText } from '@/hooks/useText';
import { invitationText } from './invitation-words';

/** Leads Home while nothing is known, unless one tap on a bureau is the quicker start. */
export function ImportInvitation({ home }: { home: Home }): ReactElement | null {
  const text = useText(invitationText);
  const navigation = useNavigation();
  if (home.assets || home.credit.latest || offers(home, 'bureau')) return null;
  return (
    <EmptyState
      icon="document-attach"
      title={text.title}
      message={text.message}
      action={{ label: text.start, onPress: () => navigation.navigate('Import') }}
    />
  );
}
