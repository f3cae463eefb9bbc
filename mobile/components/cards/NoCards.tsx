import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { EmptyState } from '@/components/base/States';
import { useOffering } from '@/hooks/useOffering';
import { useText } from '@/hooks/useText';
import { cardsText } from './words';

export function NoCards({ message }: { message?: string }): ReactElement {
  const text = useText(cardsText);
  const { navigate } = useNavigation();
  const { canOpen } = useOffering();
  const link = { label: text.link, needsNetwork: true, onPress: () => navigate('LinkInstitution') };
  return (
    <EmptyState
      icon="card"
      title={text.noCards}
      message={message ?? text.noCardsHelp}
      action={canOpen('LinkInstitution') ? link : undefined}
    />
  );
}
