import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '@/components/base/Button';
import { EmptyState } from '@/components/base/States';
import { ImportButton } from '@/components/imports/ImportButton';
import { useOffering } from '@/hooks/useOffering';
import { useText } from '@/hooks/useText';
import { cardsText } from './words';

export function NoCards({ message }: { message?: string }): ReactElement {
  const text = useText(cardsText);
  const { navigate } = useNavigation();
  const canLink = useOffering().canOpen('LinkInstitution');
  const link = { label: text.link, needsNetwork: true, onPress: () => navigate('LinkInstitution') };
  return (
    <EmptyState
      icon="card"
      title={canLink ? text.noCards : text.nothingYet}
      message={canLink ? (message ?? text.noCardsHelp) : text.importHelp}
    >
      {canLink && <Button {...link} />}
      <ImportButton />
    </EmptyState>
  );
}
