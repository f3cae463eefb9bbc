import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { Button } from '@/components/base/Button';
import { useText } from '@/hooks/useText';
import { consentsText } from './words';

export function DocumentLink({ name }: { name: 'terms' | 'privacy' }): ReactElement {
  const label = useText(consentsText).documents[name];
  const navigation = useNavigation();
  return (
    <Button
      variant="text"
      compact
      label={label}
      onPress={() => navigation.navigate('Document', { name })}
    />
  );
}
