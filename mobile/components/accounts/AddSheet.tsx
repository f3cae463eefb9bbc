import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Row } from '@/components/base/Row';
import { Sheet } from '@/components/base/Sheet';
import { useOffering } from '@/hooks/useOffering';
import { useText } from '@/hooks/useText';
import { assetsText } from './assets-words';

const WAYS = [
  { screen: 'LinkInstitution', icon: 'link', tone: 'primary' },
  { screen: 'Import', icon: 'document-attach', tone: 'primary' },
  { screen: 'AccountForm', icon: 'wallet', tone: 'success' },
  { screen: 'CardForm', icon: 'card', tone: 'secondary' },
  { screen: 'LoanForm', icon: 'cash', tone: 'warning' },
] as const;

export function AddSheet({
  visible,
  onClose,
}: {
  visible: boolean;
  onClose: () => void;
}): ReactElement {
  const text = useText(assetsText);
  const { navigate } = useNavigation();
  const { canOpen } = useOffering();
  return (
    <Sheet visible={visible} title={text.addTitle} onClose={onClose}>
      {WAYS.filter(({ screen }) => canOpen(screen)).map(({ screen, ...look }) => (
        <Row
          key={screen}
          {...look}
          title={text.ways[screen].title}
          subtitle={text.ways[screen].note}
          onPress={() => {
            onClose();
            navigate(screen);
          }}
        />
      ))}
    </Sheet>
  );
}
